id: russula-decolorans
edition: full
sciName: Russula decolorans
authority: "(Fr.) Fr."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Copper Brittlegill]
  fr: [Russule orangée grisonnante, Russule décolorante]
  it: []
  de: [Orangeroter Graustieltäubling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 234
fruitingMonths: [7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "A good edible once cooked, widely gathered in northern Europe."
  fr: "Bon comestible une fois cuit, très récolté en Europe du Nord."
description:
  en: >-
    Almost spherical at first, the cap opens to 5 to 11 cm and is apricot, copper or brick orange. The gills turn butter yellow. The long, firm, wrinkled stem starts white and goes grey, as does the mild flesh when cut or old. It belongs to northern and mountain forests of pine and spruce, among bilberry on acid or peaty soil.
  fr: >-
    Presque sphérique au début, le chapeau atteint 5 à 11 cm et se colore d’abricot, de cuivre ou d’orangé brique. Les lames deviennent jaune beurre. Le pied, long, ferme et ridé, d’abord blanc, grisonne tout comme la chair douce, à la coupe ou avec l’âge. Elle habite les pinèdes et pessières nordiques ou montagnardes, parmi les myrtilles, sur sol acide ou tourbeux.
summary:
  en: ["Coppery orange cap", "Long greying stem", "Among bilberry under conifers"]
  fr: ["Chapeau orangé cuivré", "Long pied grisonnant", "Dans les myrtilles sous conifères"]
lookAlikes:
  - id: russula-paludosa
    distinguishingFeature:
      en: "A redder cap and a pink-flushed stem that hardly greys."
      fr: "Un chapeau plus rouge et un pied rosé, à peine grisonnant."
    reverseFeature:
      en: "An orange cap and strongly greying flesh."
      fr: "Un chapeau orangé et une chair très grisonnante."
traits:
  hymenophore: [gills]
  cap-color: [orange, red, yellow]
  host-tree: [pine, spruce]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, gray]
  stipe-width: [over-10]
  gill-color: [yellow, white]
  spore-print: [yellow]
  smell: [mild]
  cap-margin: [plain, striate]
  flesh-color-change: [gray-black, none]
  flesh-color: [white, gray]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8, colors: ['#cc7c3c', '#d8703c'] }
  hymenophore: { color: '#ecdca4', attachment: adnate, hasEqualGills: true }
  stipe: { height: 9, width: 2, colors: ['#ece8dc', '#c4c2ba'] }
  flesh: { change: '#9c9a94' }
