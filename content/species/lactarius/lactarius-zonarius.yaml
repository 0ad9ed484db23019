id: lactarius-zonarius
edition: full
sciName: Lactarius zonarius
authority: "(Bull.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Agaricus zonarius, Lactarius scrobipes]
commonNames:
  en: [Ringed Milkcap]
  fr: [Lactaire zoné]
  it: []
  de: [Schöner Zonen-Milchling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 692
fruitingMonths: [7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Very acrid, and liable to cause stomach upset."
  fr: "Très âcre, il peut provoquer des troubles digestifs."
description:
  en: >-
    Numerous ochre-orange rings pattern the cream to yellowish cap, which is 5 to 13 cm wide, funnel-shaped and finely downy at the edge when young. The crowded gills are cream, then ochre. The short, hard stem is sometimes pitted. The milk is white, unchanging and very acrid, and the smell fruity. It grows with oaks on clay or chalk.
  fr: >-
    De nombreux cercles ocre orangé ornent le chapeau crème à jaunâtre, de 5 à 13 cm, en entonnoir, finement duveteux au bord dans la jeunesse. Les lames serrées sont crème puis ocre. Le pied, court et dur, est parfois scrobiculé. Le lait est blanc, immuable, très âcre, et l’odeur fruitée. Il pousse sous les chênes, sur argile ou calcaire.
summary:
  en: ["Yellowish cap with many orange rings", "Unchanging white milk", "Short stem, under oak"]
  fr: ["Chapeau jaunâtre à nombreux cercles orangés", "Lait blanc immuable", "Pied court, sous chênes"]
lookAlikes:
  - id: lactarius-deliciosus
    distinguishingFeature:
      en: "Orange milk and green stains, under pine."
      fr: "Un lait orange et des taches vertes, sous pins."
    reverseFeature:
      en: "White milk and cream gills, under oak."
      fr: "Un lait blanc et des lames crème, sous chênes."
traits:
  hymenophore: [gills]
  cap-color: [yellow, orange, light-brown, white]
  host-tree: [oak, hornbeam]
  cap-surface: [zoned, viscid, dry]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-color: [white, yellow]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [yellow]
  smell: [fruity]
  cap-margin: [plain]
  flesh-color-change: [none, pink-red]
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
  cap-shape: [funnel, convex]
  stipe-surface: [smooth, pitted]
morphology:
  form: gilled
  cap: { shape: funnel, diameter: 9, colors: ['#d8ac68', '#e8d4a0'], features: [inrolled], zones: '#c88840' }
  hymenophore: { color: '#ead6a8', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded }
  stipe: { height: 3.8, width: 2, colors: ['#ece0c0'] }
