id: melanoleuca-grammopodia
edition: full
sciName: Melanoleuca grammopodia
authority: "(Bull.) Murrill"
family: Tricholomataceae
order: Agaricales
synonyms: [Melanoleuca polito-inaequalipes, Melanoleuca politoinequalipes, Melanoleuca pseudobrevipes, Melanoleuca subbrevipes]
commonNames:
  en: [Grooved Cavalier]
  fr: [Melanoleuca à pied strié, Tricholome à pied rayé]
  it: []
  de: [Rillstieliger Weichritterling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 321
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Sometimes eaten despite its unpleasant smell, but none of our sources rates it."
  fr: "Parfois consommé malgré son odeur déplaisante, il n’est évalué par aucune de nos sources."
description:
  en: >-
    A large cavalier with a smooth, grey-brown cap of 7 to 15 cm, flat or dished around a broad, darker boss. The crowded gills are whitish, then dingy cream. Its tall, stiff stem is strongly lined with brown fibres, often twisted, and swollen at the base. The smell is musty, likened to mice. It forms rings in pastures and grassy clearings; a microscope is needed to confirm it.
  fr: >-
    Grand Melanoleuca à chapeau lisse de 7 à 15 cm, gris-brun, plan ou creusé autour d’un large mamelon plus sombre. Lames serrées, blanchâtres puis crème sale. Le pied, haut et raide, renflé à la base, est fortement rayé de fibres brunes, souvent torsadées. Odeur de moisi ou de souris. En cercles dans les pâturages et les clairières herbeuses ; à confirmer au microscope.
summary:
  en: ["Wide, flat cap with a dark boss", "Tall, strongly lined stem", "Musty smell"]
  fr: ["Large chapeau plat à mamelon sombre", "Haut pied fortement rayé", "Odeur de moisi"]
lookAlikes:
  - id: melanoleuca-melaleuca
    distinguishingFeature:
      en: "A smaller, darker cap and little smell."
      fr: "Un chapeau plus petit, plus sombre, et peu d’odeur."
    reverseFeature:
      en: "A cap often over 10 cm, a grooved stem and a musty smell."
      fr: "Un chapeau dépassant souvent 10 cm, un pied rayé et une odeur de moisi."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, gray, dark-brown]
  host-tree: [grassland, beech, spruce, other-broadleaf]
  cap-surface: [dry]
  cap-diameter: [6-to-12, over-12]
  gill-color: [white, gray]
  gill-spacing: [crowded]
  smell: [foul, mild]
  stipe-color: [brown, gray]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-attachment: [attached, decurrent]
  cap-shape: [umbonate, convex, funnel]
  stipe-width: [over-10, 3-to-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 12, colors: ['#64523e','#8e7c66','#a6967e'] }
  hymenophore: { color: '#e4dcc8', attachment: notched, spacing: crowded }
  stipe: { height: 10.5, width: 1.4, colors: ['#b4a48c'], shape: club, fibrils: '#74624c', features: [grooved] }
