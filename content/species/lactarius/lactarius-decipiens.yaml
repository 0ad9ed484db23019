id: lactarius-decipiens
edition: full
sciName: Lactarius decipiens
authority: "Quél."
family: Russulaceae
order: Russulales
synonyms: [Lactarius rubescens]
commonNames:
  en: []
  fr: [Lactaire trompeur]
  it: []
  de: [Schwefel-Milchling]
  es: []
references: [dgfm-taxref, fongibase, taxref-v18]
franceRecordCount: 521
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Acrid and bitter, and not rated by the lists consulted."
  fr: "Âcre et amer, et non évalué par les listes consultées."
description:
  en: >-
    The dry, unzoned cap, 3 to 6 cm wide, is pinkish buff to pale brick and often has a small point. Its gills are crowded and creamy pink, and the stem darkens towards the base. The white milk turns yellow within a minute or so. A clear smell of geranium leaves helps to name it. It grows under oak and hornbeam in warm woods.
  fr: >-
    Le chapeau sec, non zoné, de 3 à 6 cm, beige rosé à brique pâle, porte souvent une petite papille. Les lames sont serrées, crème rosé, et le pied fonce vers la base. Le lait blanc jaunit en une minute environ. Une nette odeur de pélargonium aide à le reconnaître. Il vient sous les chênes et les charmes, dans les bois chauds.
summary:
  en: ["Unzoned pinkish-buff cap", "White milk turning yellow", "Geranium smell"]
  fr: ["Chapeau beige rosé non zoné", "Lait blanc jaunissant", "Odeur de pélargonium"]
lookAlikes:
  - id: lactarius-chrysorrheus
    distinguishingFeature:
      en: "A zoned cap and no geranium smell."
      fr: "Un chapeau zoné et pas d’odeur de pélargonium."
    reverseFeature:
      en: "An unzoned cap and a geranium smell."
      fr: "Un chapeau non zoné et une odeur de pélargonium."
traits:
  hymenophore: [gills]
  cap-color: [pink, light-brown, orange]
  host-tree: [oak, hornbeam, beech]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-color: [brown, red, orange]
  stipe-width: [3-to-10]
  gill-color: [white, pink, yellow]
  spore-print: [white]
  smell: [spicy]
  cap-margin: [plain]
  flesh-color-change: [yellow, none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex, umbonate]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 4.5, colors: ['#c08c6c', '#d8ac90'] }
  hymenophore: { color: '#ecd4b4', attachment: subdecurrent, latex: '#f0e890', spacing: crowded }
  stipe: { height: 5, width: 0.8, colors: ['#d8b090', '#b07454'] }
  flesh: { change: '#ece090' }
