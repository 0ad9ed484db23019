id: cortinarius-orellanus
edition: full
sciName: Cortinarius orellanus
authority: "Fr."
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Fool’s Webcap]
  fr: [Cortinaire couleur de rocou, Cortinaire à couleur de rocou, Cortinaire des montagnes]
  it: []
  de: [Orangefuchsiger Raukopf, Orangefuchsiger Schleierling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 412
fruitingMonths: [8, 9, 10, 11]
edibility: deadly
edibilityNote:
  en: "Orellanine destroys the kidneys, and cooking does not remove it. Thirst, nausea and back pain begin only 2 days to 3 weeks after the meal: seek emergency care without waiting for symptoms."
  fr: "L’orellanine détruit les reins et résiste à la cuisson. Soif, nausées et douleurs lombaires n’apparaissent que 2 jours à 3 semaines après le repas : consultez en urgence sans attendre les symptômes."
description:
  en: "The dry, finely felted cap, 3 to 8 cm across, is fox-red to orange-brown, with a low, blunt boss. Thick, widely spaced gills turn from orange-ochre to rust. The golden-yellow stem narrows downwards and has reddish fibres but no belts; its cobweb veil soon vanishes. Smelling faintly of radish, it grows under oak and chestnut on warm, acid soils in autumn."
  fr: "Chapeau de 3 à 8 cm, sec, finement feutré, fauve orangé à roux, à mamelon bas et obtus. Lames épaisses, espacées, ocre orangé puis rouille vif. Le pied, jaune doré, atténué vers le bas, est rayé de fibrilles rousses mais sans guirlandes ; la cortine disparaît vite. Odeur faible de radis. En automne sous chênes et châtaigniers, sur sol acide et chaud."
summary:
  en: ["Dry, felted, fox-red cap", "Thick, widely spaced rust-orange gills", "Yellow tapering stem without belts"]
  fr: ["Chapeau sec, feutré, roux orangé", "Lames épaisses, espacées, rouille orangé", "Pied jaune atténué, sans guirlandes"]
lookAlikes:
  - id: cantharellus-cibarius
    distinguishingFeature:
      en: "Blunt, forked yellow ridges running down the stem."
      fr: "Des plis jaunes, obtus et fourchus, décurrents."
    reverseFeature:
      en: "True rust-coloured gills that stop at the stem."
      fr: "De vraies lames rouille, non décurrentes."
  - id: cantharellus-tubaeformis
    distinguishingFeature:
      en: "A pierced cap, greyish ridges and a hollow stem."
      fr: "Un chapeau percé, des plis grisâtres et un pied creux."
    reverseFeature:
      en: "A domed cap, true rusty gills and a solid stem."
      fr: "Un chapeau bombé, de vraies lames rouille et un pied plein."
  - id: craterellus-lutescens
    distinguishingFeature:
      en: "A thin, hollow trumpet, almost smooth beneath."
      fr: "Une trompette mince et creuse, presque lisse dessous."
    reverseFeature:
      en: "Deep, true gills and a solid stem."
      fr: "De vraies lames larges et un pied plein."
  - id: chroogomphus-rutilus
    distinguishingFeature:
      en: "Gills running down the stem and blackening, under pines."
      fr: "Des lames décurrentes et noircissantes, sous les pins."
    reverseFeature:
      en: "A dry cap and rusty gills that do not run down the stem."
      fr: "Un chapeau sec et des lames rouille, non décurrentes."
  - id: cortinarius-rubellus
    distinguishingFeature:
      en: "A pointed cap and yellow belts on the stem, with conifers."
      fr: "Un chapeau pointu et un pied à guirlandes jaunes, sous conifères."
    reverseFeature:
      en: "A blunt cap and an unbelted stem, with broadleaved trees."
      fr: "Un chapeau obtus et un pied sans guirlandes, sous feuillus."
  - id: laccaria-laccata
    distinguishingFeature:
      en: "Pinkish gills dusted with white spores, and no veil."
      fr: "Des lames rosées, poudrées de spores blanches, sans cortine."
    reverseFeature:
      en: "Rust-orange gills, rusty spores and a yellow stem."
      fr: "Des lames rouille orangé, une sporée rouille et un pied jaune."
  - id: phylloporus-pelletieri
    distinguishingFeature:
      en: "Golden gills joined by cross-veins and running down the stem."
      fr: "Des lames jaune d’or, anastomosées et décurrentes."
    reverseFeature:
      en: "Rust-orange gills that stop at the stem."
      fr: "Des lames rouille orangé, non décurrentes."
    isExpertOnly: true
  - id: cantharellus-pallens
    distinguishingFeature:
      en: "A whitish bloom, and blunt, forked yellow ridges running far down the stem."
      fr: "Une pruine blanchâtre et des plis jaunes, obtus et fourchus, longuement décurrents."
    reverseFeature:
      en: "A tawny cap and true, rust-coloured gills."
      fr: "Un chapeau fauve et de vraies lames rouille."
  - id: cantharellus-amethysteus
    distinguishingFeature:
      en: "Lilac scales on yellow, and blunt, forked ridges running far down the stem."
      fr: "Des écailles lilas sur fond jaune et des plis obtus, fourchus, longuement décurrents."
    reverseFeature:
      en: "A tawny cap and true, rust-coloured gills."
      fr: "Un chapeau fauve et de vraies lames rouille."
  - id: armillaria-mellea
    distinguishingFeature:
      en: "Tiny scales at the cap centre, whitish gills, a thick ring and white spores."
      fr: "De fines mèches au centre du chapeau, des lames blanchâtres, un anneau épais et une sporée blanche."
    reverseFeature:
      en: "Thick rusty gills, rusty spores and no ring."
      fr: "Des lames épaisses et rouille, une sporée rouille, pas d’anneau."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent, cobweb]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-attachment: [attached, decurrent]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [orange, light-brown, red, dark-brown]
  host-tree: [oak, beech, chestnut, hornbeam, birch, pine]
  flesh-color: [yellow, white, brown, orange-red]
  cap-surface: [dry, fibrous, scaly]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow, orange, brown]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid]
  gill-color: [orange, brown, yellow]
  gill-spacing: [distant]
  cap-shape: [convex, umbonate, bell]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [radish, mild]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 6, colors: ['#9c4a20', '#b5622a', '#c47a38'], features: [velvety], scales: '#9a4a22' }
  hymenophore: { color: '#b5622a', attachment: notched, spacing: distant, youngColor: '#cf8a3c' }
  stipe: { height: 7, width: 1.2, colors: ['#dcb45a', '#cf9a48', '#b06c30'], shape: tapering, fibrils: '#a85c28', ring: cortina }
  flesh: { color: '#e2c682' }
