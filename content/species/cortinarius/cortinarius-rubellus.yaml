id: cortinarius-rubellus
edition: full
sciName: Cortinarius rubellus
authority: "Cooke"
family: Cortinariaceae
order: Agaricales
synonyms: [Cortinarius speciosissimus, Cortinarius orellanoides]
commonNames:
  en: [Deadly Webcap]
  fr: [Cortinaire très joli, Cortinaire roux]
  it: []
  de: [Spitzgebuckelter Raukopf, Spitzbuckeliger Orange-Schleierling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 398
fruitingMonths: [7, 8, 9, 10, 11]
edibility: deadly
edibilityNote:
  en: "Contains orellanine, which causes irreversible kidney failure even after cooking. Symptoms are delayed by 2 days to 3 weeks: seek emergency care at once after any suspect meal."
  fr: "Contient de l’orellanine, cause d’insuffisance rénale irréversible, même après cuisson. Les symptômes tardent de 2 jours à 3 semaines : consultez en urgence après tout repas suspect."
description:
  en: "Conical at first, the dry, tawny-orange cap spreads to 3 to 8 cm and usually keeps a sharp point. The gills are broad, thick and widely spaced, ochre then rusty. Pale yellow zigzag belts, sometimes faint, cross the orange-brown stem, which often thickens below. It smells of radish and grows from summer in wet, mossy spruce and pine woods with bilberry, often right among trumpet chanterelles."
  fr: "D’abord conique, le chapeau de 3 à 8 cm, sec et fauve orangé, garde d’ordinaire un mamelon aigu. Lames larges, épaisses, espacées, ocre puis rouille. Des guirlandes jaune pâle, parfois discrètes, zèbrent le pied roux, souvent épaissi en bas. Odeur de radis. Il pousse dès l’été dans les pessières et pinèdes humides à mousses et myrtilles, souvent au milieu des chanterelles en tube."
summary:
  en: ["Pointed, dry, tawny-orange cap", "Yellowish zigzag belts on the stem", "Widely spaced rusty gills", "In mossy, acid conifer woods"]
  fr: ["Chapeau pointu, sec, fauve orangé", "Guirlandes jaunâtres sur le pied", "Lames rouille espacées", "Sous conifères moussus, en sol acide"]
lookAlikes:
  - id: cantharellus-tubaeformis
    distinguishingFeature:
      en: "A pierced cap, and greyish forked ridges running down the stem."
      fr: "Un chapeau percé et des plis grisâtres fourchus, décurrents."
    reverseFeature:
      en: "An unpierced, usually pointed cap and true rusty gills; its stem can be hollow too."
      fr: "Un chapeau non percé, d’ordinaire pointu, et de vraies lames rouille ; son pied peut être creux lui aussi."
  - id: craterellus-lutescens
    distinguishingFeature:
      en: "A hollow trumpet with a barely veined underside."
      fr: "Une trompette creuse, à peine veinée dessous."
    reverseFeature:
      en: "A pointed cap with deep, true gills."
      fr: "Un chapeau pointu à vraies lames larges."
  - id: cantharellus-cibarius
    distinguishingFeature:
      en: "Egg-yellow all over, with ridges running down the stem."
      fr: "Une teinte jaune d’œuf et des plis décurrents."
    reverseFeature:
      en: "A tawny, pointed cap and true rusty gills."
      fr: "Un chapeau fauve pointu et de vraies lames rouille."
  - id: chroogomphus-rutilus
    distinguishingFeature:
      en: "Gills that run far down the stem and blacken."
      fr: "Des lames très décurrentes, noircissantes."
    reverseFeature:
      en: "A dry, felted cap and rusty gills that stop at the stem."
      fr: "Un chapeau sec, feutré, et des lames rouille non décurrentes."
  - id: cortinarius-limonius
    distinguishingFeature:
      en: "A rounder, brighter orange cap that dries yellow."
      fr: "Un chapeau plus arrondi, orange vif, jaunissant au sec."
    reverseFeature:
      en: "A pointed, felted cap that hardly fades."
      fr: "Un chapeau pointu, feutré, ne pâlissant guère."
  - id: phylloporus-pelletieri
    distinguishingFeature:
      en: "A flat, velvety cap and golden, cross-veined gills."
      fr: "Un chapeau plat velouté et des lames dorées anastomosées."
    reverseFeature:
      en: "A pointed cap, rusty gills and a belted stem."
      fr: "Un chapeau pointu, des lames rouille et un pied zébré."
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
  - id: cantharellus-friesii
    distinguishingFeature:
      en: "Shallow, forked ridges running down the stem."
      fr: "Des plis bas et fourchus, décurrents."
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
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [orange, light-brown, red, dark-brown]
  host-tree: [spruce, pine, birch, beech]
  flesh-color: [yellow, brown, orange-red, white]
  cap-surface: [dry, fibrous, scaly]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [orange, brown, yellow]
  stipe-shape: [cylindrical, swollen, rooting]
  stipe-interior: [solid, hollow]
  gill-color: [brown, orange, yellow]
  gill-spacing: [distant]
  cap-shape: [umbonate, bell, convex]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [banded, smooth]
  smell: [radish, mild]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 5.5, colors: ['#9a4c20', '#b3652c', '#c27c3c'], features: [velvety] }
  hymenophore: { color: '#a85c2a', attachment: notched, spacing: distant, youngColor: '#c48440' }
  stipe: { height: 9, width: 1.1, colors: ['#cc9450', '#b66e32', '#a45c2a'], shape: club, features: [belted], bands: '#dcbc68', ring: cortina }
  flesh: { color: '#dcb878' }
