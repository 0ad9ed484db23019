id: entoloma-rhodopolium
edition: full
sciName: Entoloma rhodopolium
authority: "(Fr.) P. Kumm."
family: Entolomataceae
order: Agaricales
synonyms: []
commonNames:
  en: [Wood Pinkgill]
  fr: [Entolome rose-gris, Entolome du hêtre]
  it: []
  de: [Niedergedrückter Rötling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 997
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Causes vomiting, diarrhoea and cramps within a few hours of the meal."
  fr: "Provoque vomissements, diarrhées et crampes dans les heures qui suivent le repas."
description:
  en: "The smooth, grey-beige cap, 4 to 10 cm across, flattens or sinks in the middle and dries paler with a silky shine. Whitish gills turn flesh pink. The long, silvery white stem soon hollows and snaps easily. The smell is faint or slightly floury. It is common in autumn in the litter of beech and other broadleaved woods; its relatives need a microscope."
  fr: "Chapeau de 4 à 10 cm, lisse, gris-beige, aplani ou déprimé, pâlissant et soyeux en séchant. Les lames blanchâtres deviennent rose chair. Le long pied blanc argenté, vite creux, casse facilement. Odeur faible ou un peu farineuse. Commun en automne dans la litière des hêtraies et autres bois feuillus ; les espèces voisines se séparent au microscope."
summary:
  en: ["Grey-beige cap drying paler", "Gills white, then pink", "Fragile, silvery stem"]
  fr: ["Chapeau gris-beige pâlissant", "Lames blanches puis roses", "Pied argenté fragile"]
lookAlikes:
  - id: entoloma-clypeatum
    distinguishingFeature:
      en: "A firmer, bossed cap, in spring under hawthorn or plum."
      fr: "Un chapeau plus ferme, mamelonné, au printemps sous rosacées."
    reverseFeature:
      en: "A fragile build, in autumn woods."
      fr: "Un port fragile, en forêt à l’automne."
  - id: lyophyllum-decastes
    distinguishingFeature:
      en: "Dense tufts, elastic flesh and white spores."
      fr: "Des touffes denses, une chair élastique et une sporée blanche."
    reverseFeature:
      en: "Fragile flesh and gills that turn pink."
      fr: "Une chair fragile et des lames rosissantes."
  - id: lepista-panaeolus
    distinguishingFeature:
      en: "A short stem and a fleshy, often spotted cap, in pasture."
      fr: "Un pied court et un chapeau charnu souvent guttulé, dans les prés."
    reverseFeature:
      en: "A long, fragile stem and a thin cap, in woods."
      fr: "Un long pied fragile et un chapeau mince, en forêt."
  - id: clitopilus-prunulus
    distinguishingFeature:
      en: "A matt white cap and gills running well down a short stem."
      fr: "Un chapeau blanc mat et des lames très décurrentes sur un pied court."
    reverseFeature:
      en: "A grey-beige cap and a long stem."
      fr: "Un chapeau gris-beige et un long pied."
  - id: lepista-sordida
    distinguishingFeature:
      en: "Lilac tints in the gills and stem, and very pale spores."
      fr: "Des lames et un pied teintés de lilas, à sporée très pâle."
    reverseFeature:
      en: "A silvery white stem and deep salmon spores."
      fr: "Un pied blanc argenté et une sporée saumon soutenu."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain, striate]
  spore-print: [pink]
  cap-color: [gray, light-brown, white]
  host-tree: [oak, beech, chestnut, hornbeam, birch, other-broadleaf]
  flesh-color: [white]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-color: [pink, white]
  gill-spacing: [crowded, distant]
  cap-shape: [convex, umbonate, funnel]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [mild, mealy, chemical]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 7, colors: ['#94846c', '#ac9e88', '#c0b6a2'], features: [hygrophanous, wavy] }
  hymenophore: { color: '#dcb4a0', attachment: adnate, youngColor: '#e8e0d4' }
  stipe: { height: 9, width: 1, colors: ['#eeeae0', '#e0dcd0'] }
