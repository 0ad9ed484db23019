id: collybiopsis-confluens
edition: full
sciName: Collybiopsis confluens
authority: "(Pers.) R.H. Petersen"
family: Omphalotaceae
order: Agaricales
synonyms: [Agaricus confluens, Collybia confluens, Gymnopus confluens, Collybia ingrata, Marasmius archyropus]
commonNames:
  en: [Clustered Toughshank]
  fr: [Collybie confluente, Marasme confluent]
  it: []
  de: [Knopfstieliger Rübling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 1825
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Thin-fleshed, with tough stems, and of no value as food."
  fr: "Sans valeur alimentaire : la chair est infime et les pieds sont coriaces."
description:
  en: >-
    Dense tufts of thin, pinkish-buff caps, 2 to 4 cm wide and drying almost white, stand on long, darker stems. These are hollow, often flattened, and coated all over in fine greyish down. The narrow gills are extremely crowded. When the cap is pulled off, the stem ends in a small button. It forms rows and rings in leaf and needle litter from summer onwards.
  fr: >-
    Touffes denses de chapeaux minces de 2 à 4 cm, beige carné, presque blancs au sec, portés par de longs pieds plus sombres. Ceux-ci sont creux, souvent comprimés, entièrement couverts d’une fine pruine grisâtre. Lames étroites, extrêmement serrées. Le chapeau arraché, le pied se termine en petit bouton. En lignes et en cercles dans les feuilles et les aiguilles, dès l’été.
summary:
  en: ["Dense tufts in litter", "Long, downy, flattened stems", "Extremely crowded gills"]
  fr: ["Touffes denses dans la litière", "Longs pieds pruineux et comprimés", "Lames extrêmement serrées"]
lookAlikes:
  - id: collybiopsis-peronata
    distinguishingFeature:
      en: "Distant, yellowish gills and a shaggy yellow stem base."
      fr: "Des lames espacées, jaunâtres, et une base guêtrée de laine jaune."
    reverseFeature:
      en: "Very crowded gills and an evenly downy stem."
      fr: "Des lames très serrées et un pied uniformément pruineux."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, white, pink]
  host-tree: [beech, oak, spruce, hornbeam, birch, pine]
  cap-surface: [dry]
  cap-diameter: [under-6]
  gill-color: [white, pink]
  gill-spacing: [crowded]
  smell: [mild]
  stipe-color: [brown, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  gill-attachment: [attached, free]
  cap-shape: [convex, bell]
  stipe-width: [3-to-10, under-3]
  stipe-position: [central]
  flesh-color: [white, brown]
  flesh-color-change: [none]
  flesh-texture: [leathery, fleshy]
  substrate: [soil]
  clustering: [tufted]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain, striate]
  stipe-surface: [velvety]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 3, colors: ['#c4a688','#dcc8b0'], features: [hygrophanous] }
  hymenophore: { color: '#e2d2bc', attachment: notched, spacing: crowded }
  stipe: { height: 7.5, width: 0.38, colors: ['#b89c88','#967662'], features: [velvety], mycelium: '#ece6da' }
