id: lactarius-sanguifluus
edition: full
sciName: Lactarius sanguifluus
authority: "(Paulet) Fr."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Bloody Milkcap]
  fr: [Lactaire sanguin, Safrané sanguin]
  it: []
  de: [Blutreizker, Weinroter Kiefern-Blutreizker, Weinroter Kiefernreizker]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 281
fruitingMonths: [9, 10, 11]
edibility: edible
edibilityNote:
  en: "Often judged the best of the milkcaps, grilled or fried. It may redden the urine."
  fr: "Souvent jugé le meilleur des lactaires, grillé ou poêlé. Il peut rougir l’urine."
description:
  en: >-
    The milk is blood red to wine red from the moment of cutting. The fleshy cap, 5 to 12 cm wide, is a dull, greyish orange, weakly zoned and stained green with age. Its gills have a distinctive wine-pink cast, shared by the short, pitted stem. It is a southern species of warm pine woods on limestone, fruiting after the autumn rains.
  fr: >-
    Le lait est rouge sang à vineux dès la coupe. Le chapeau charnu, de 5 à 12 cm, orangé terne et grisâtre, peu zoné, se tache de vert avec l’âge. Les lames ont un reflet rose vineux caractéristique, que l’on retrouve sur le pied court et scrobiculé. Espèce méridionale des pinèdes chaudes sur calcaire, il fructifie après les pluies d’automne.
summary:
  en: ["Milk wine red from the start", "Wine-pink gills", "Warm pine woods"]
  fr: ["Lait d’emblée rouge vineux", "Lames rose vineux", "Pinèdes chaudes"]
lookAlikes:
  - id: lactarius-semisanguifluus
    distinguishingFeature:
      en: "Milk that is orange for the first few minutes."
      fr: "Un lait orange pendant les premières minutes."
    reverseFeature:
      en: "Milk that is wine red at once."
      fr: "Un lait aussitôt rouge vineux."
traits:
  hymenophore: [gills]
  cap-color: [orange, pink, olive, light-brown]
  host-tree: [pine]
  cap-surface: [dry, viscid, zoned]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [red, orange, purple]
  stipe-width: [over-10]
  gill-color: [pink, orange, red, purple]
  spore-print: [white, yellow]
  smell: [fruity, mild]
  cap-margin: [plain]
  flesh-color-change: [none, pink-red]
  flesh-color: [orange-red, white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded]
  latex: [orange-red]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [pitted, smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 8.5, colors: ['#c89468', '#d8b090'], features: [inrolled], mottle: '#8c9c7c' }
  hymenophore: { color: '#c88c7c', attachment: subdecurrent, latex: '#841c28', spacing: crowded }
  stipe: { height: 4, width: 2.1, colors: ['#d4a898'], pits: '#a85850' }
  flesh: { color: '#e4c0a8', change: '#983038' }
