id: rhodocollybia-prolixa
edition: full
sciName: Rhodocollybia prolixa
authority: "(Fr.) Antonín & Noordel."
family: Omphalotaceae
order: Agaricales
synonyms: [Collybia prolixa]
commonNames:
  en: []
  fr: []
  it: []
  de: [Kerbblättriger Rübling]
  es: []
references: [dgfm-taxref, fongibase]
franceRecordCount: 722
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Its edibility is not established; do not eat."
  fr: "Sa comestibilité n’est pas établie ; à ne pas consommer."
description:
  en: >-
    The smooth cap, 4 to 9 cm wide, is a warm red-brown, broadly bossed and often wavy, and fades little as it dries. The crowded whitish gills have finely toothed edges and develop rusty spots. The pale, fibrous stem is grooved and frequently twisted, without a swollen base. It grows in small groups on conifer litter and very rotten stumps in late summer and autumn.
  fr: >-
    Chapeau lisse de 4 à 9 cm, d’un brun-roux chaud, largement mamelonné, souvent ondulé, pâlissant peu par le sec. Les lames, blanchâtres et serrées, à arête finement dentelée, se piquent de rouille. Le pied, pâle et fibreux, sillonné et fréquemment tordu, n’est pas renflé à la base. Elle vient par petits groupes sur la litière et les souches très pourries de conifères, en fin d’été et en automne.
summary:
  en: ["Warm red-brown cap", "Crowded gills with toothed edges", "Pale, twisted stem"]
  fr: ["Chapeau brun-roux chaud", "Lames serrées à arête dentelée", "Pied pâle et tordu"]
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown, red, orange]
  host-tree: [spruce, pine]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil, wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [attached, free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white, pink, yellow]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 6.5, colors: ['#803e22','#a8623a'], features: [wavy] }
  hymenophore: { color: '#ece2cc', attachment: notched, spacing: crowded, spots: '#b07448' }
  stipe: { height: 8, width: 0.9, colors: ['#e8dcc4','#c8a480'], features: [grooved] }
