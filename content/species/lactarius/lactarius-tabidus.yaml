id: lactarius-tabidus
edition: full
sciName: Lactarius tabidus
authority: "Fr."
family: Russulaceae
order: Russulales
synonyms: [Lactarius thejogalus]
commonNames:
  en: [Birch Milkcap]
  fr: [Lactaire chiffonné, Lactaire dépérissant]
  it: []
  de: [Flatter-Milchling, Milder Schwefel-Milchling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 2215
fruitingMonths: [7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Thin-fleshed and slightly acrid, of no value as food."
  fr: "Peu charnu et un peu âcre, sans valeur alimentaire."
description:
  en: >-
    The thin cap, 2 to 5 cm across, is dull orange-brown, drying to pale ochre, and is typically puckered around a small central pimple. Gills and stem are of similar, paler shades. The rather scanty white milk turns yellow on a tissue in under a minute. It grows in troops on damp, acid ground, especially with birch and among moss.
  fr: >-
    Le chapeau mince, de 2 à 5 cm, brun orangé terne, ocre pâle en séchant, est typiquement chiffonné autour d’une petite papille. Lames et pied ont des teintes voisines, plus claires. Le lait blanc, assez rare, jaunit sur un mouchoir en moins d’une minute. Il pousse en troupes sur sol acide et humide, surtout avec les bouleaux et parmi les mousses.
summary:
  en: ["Small, puckered orange-brown cap", "Milk yellowing on a tissue", "Damp birch woods"]
  fr: ["Petit chapeau brun orangé, chiffonné", "Lait jaunissant sur un mouchoir", "Boulaies humides"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [orange, light-brown]
  host-tree: [birch, spruce, oak, beech, pine, alder]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-color: [orange, brown]
  stipe-width: [3-to-10]
  gill-color: [white, yellow, pink]
  spore-print: [white]
  smell: [mild]
  cap-margin: [plain, striate]
  flesh-color-change: [none, yellow]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded, distant]
  latex: [white]
  volva: [none]
  cap-shape: [umbonate, funnel, convex]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: papillate, diameter: 3.8, colors: ['#b06c3c', '#d09c68'], features: [wrinkled] }
  hymenophore: { color: '#e8c89c', attachment: subdecurrent, latex: '#f6f3ea' }
  stipe: { height: 4.5, width: 0.7, colors: ['#d4a06c', '#b87848'] }
