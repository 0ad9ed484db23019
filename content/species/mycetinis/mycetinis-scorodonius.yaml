id: mycetinis-scorodonius
edition: full
sciName: Mycetinis scorodonius
authority: "(Fr.) A.W. Wilson & Desjardin"
family: Omphalotaceae
order: Agaricales
synonyms: [Marasmius scorodonius, Marasmius alliatus, Marasmius rubi]
commonNames:
  en: [Vampire’s Bane]
  fr: [Marasme alliacé]
  it: []
  de: [Echter Knoblauchschwindling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, wikipedia-mycomorphbox]
franceRecordCount: 99
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "The caps, cooked or dried, serve as a garlic-flavoured seasoning. Many tiny brown mushrooms resemble it, and some are poisonous."
  fr: "Les chapeaux, cuits ou séchés, servent de condiment aillé. Beaucoup de petits champignons bruns lui ressemblent, dont certains toxiques."
description:
  en: >-
    This small parachute smells strongly of garlic. Its thin, wrinkled cap, 1 to 2.5 cm wide, is pinkish tan and fades to cream, with whitish gills beneath. The wiry stem is hairless and polished, pale at the top and dark red-brown below. It grows in troops on needles, twigs and dead grass in dry, open conifer woods and on heaths, in summer and autumn.
  fr: >-
    Petit marasme à forte odeur d’ail. Le chapeau, de 1 à 2,5 cm, mince et ridé, est brun carné puis crème ; les lames sont blanchâtres. Pied corné, glabre et luisant, pâle au sommet, brun-rouge sombre plus bas. Il vient en troupes sur aiguilles, brindilles et herbes mortes, dans les bois de conifères secs et clairs et les landes, en été et en automne.
summary:
  en: ["Strong smell of garlic", "Shiny, hairless red-brown stem", "Small, wrinkled tan cap"]
  fr: ["Forte odeur d’ail", "Pied brun-rouge glabre et luisant", "Petit chapeau chamois ridé"]
lookAlikes:
  - id: gymnopus-perforans
    distinguishingFeature:
      en: "A dull, velvety black stem and a smell of rotten cabbage."
      fr: "Un pied noir, mat et velouté, et une odeur de chou pourri."
    reverseFeature:
      en: "A polished red-brown stem and a garlic smell."
      fr: "Un pied brun-rouge luisant et une odeur d’ail."
  - id: galerina-marginata
    distinguishingFeature:
      en: "Brown spores, a silky stem and no garlic smell; the ring can vanish and young gills are pale."
      fr: "Une sporée brune, un pied soyeux, aucune odeur d’ail ; l’anneau peut disparaître et les jeunes lames sont pâles."
    reverseFeature:
      en: "White spores, a polished wiry stem and a strong garlic smell."
      fr: "Une sporée blanche, un pied corné et luisant, une forte odeur d’ail."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, white, pink]
  host-tree: [spruce, pine, larch, grassland, oak, beech]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [brown, red, black]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [leathery, fleshy]
  gill-color: [white]
  gill-attachment: [attached, free]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex]
  cap-margin: [plain, striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [garlic]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 1.9, colors: ['#b8885e','#dcc2a0'], features: [wrinkled] }
  hymenophore: { color: '#ece4d2', attachment: notched, spacing: medium }
  stipe: { height: 4, width: 0.15, colors: ['#cc9c6a','#7e3a20','#44221a'] }
