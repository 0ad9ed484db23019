id: psathyrella-multipedata
edition: full
sciName: Psathyrella multipedata
authority: "(Peck) A.H. Sm."
family: Psathyrellaceae
order: Agaricales
synonyms: [Britzelmayria multipedata, Drosophila multipedata, Psathyra multissima, Psathyra fasciculata, Psathyra stipatissima, Psathyrella stipatissima]
commonNames:
  en: [Clustered Brittlestem]
  fr: [Psathyrelle en touffes, Psathyrelle cespiteuse]
  it: []
  de: [Büscheliger Faserling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 384
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Its edibility is not established."
  fr: "Sa comestibilité n’est pas établie."
description:
  en: >-
    Dozens of thin white stems rise from one shared, rooting base, forming a tight bundle. The conical caps, 1 to 3 cm wide, are grey-brown to tan, lined when moist and cream when dry. The gills turn from pale grey to dark purple-brown. It grows in autumn from rich or clay soil and buried wood, in parks and along grassy paths.
  fr: >-
    Des dizaines de pieds blancs et grêles naissent d’une même base radicante et forment un faisceau serré. Chapeaux coniques de 1 à 3 cm, gris-brun à fauves, striés à l’état imbu, crème au sec. Lames gris pâle puis brun pourpré sombre. En automne sur sol riche ou argileux et bois enfoui, dans les parcs et le long des chemins herbeux.
summary:
  en: ["Dozens of stems from one base", "Small conical grey-brown caps", "On the ground"]
  fr: ["Des dizaines de pieds sur une même base", "Petits chapeaux coniques gris-brun", "Au sol"]
lookAlikes:
  - id: psathyrella-piluliformis
    distinguishingFeature:
      en: "Broader, rounded caps and thicker stems, on stumps."
      fr: "Des chapeaux arrondis plus larges et des pieds plus épais, sur souches."
    reverseFeature:
      en: "Narrow caps on long, bundled stems, on the ground."
      fr: "Des chapeaux étroits sur de longs pieds en faisceau, au sol."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, gray, dark-brown, white]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, grassland]
  flesh-color: [white, brown]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [white]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [tufted]
  flesh-texture: [brittle]
  gill-color: [black, gray, brown]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [bell]
  cap-margin: [striate, plain]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 1.8, colors: ['#b08c5c', '#9c8468'], features: [striate, hygrophanous] }
  hymenophore: { color: '#5e4e4c', attachment: adnate, spacing: crowded }
  stipe: { height: 9, width: 0.25, colors: ['#f0ece4'] }
