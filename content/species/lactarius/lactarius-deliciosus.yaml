id: lactarius-deliciosus
edition: full
sciName: Lactarius deliciosus
authority: "(L.) Gray"
family: Russulaceae
order: Russulales
synonyms: [Agaricus deliciosus, Lactarius lateritius, Lactarius pinicola]
commonNames:
  en: [Saffron Milkcap]
  fr: [Lactaire délicieux, Safrané]
  it: []
  de: [Echter Reizker, Edelreizker]
  es: [Níscalo, Mízcalo]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1247
fruitingMonths: [9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "A prized edible, best grilled or fried. It harmlessly colours the urine red."
  fr: "Comestible réputé, meilleur grillé ou poêlé. Il colore l’urine en rouge, sans conséquence."
description:
  en: >-
    The firm orange cap, 5 to 15 cm wide, has a frosted look and rings of darker spots. Its orange gills stain green where damaged and ooze carrot-coloured milk, which fades slowly without turning wine red. The short, hollowing stem is dotted with deep orange pits. The flesh smells fruity. It grows only with pines, often in grass on sandy or chalky soil.
  fr: >-
    Le chapeau ferme, de 5 à 15 cm, orangé et comme givré, est cerclé de taches plus foncées. Les lames orange verdissent aux blessures et laissent perler un lait carotte, qui pâlit lentement sans devenir vineux. Le pied court, vite creux, est semé de fossettes orange vif. Odeur fruitée. Il ne pousse que sous les pins, souvent dans l’herbe, sur sable ou calcaire.
summary:
  en: ["Carrot-orange milk", "Zoned orange cap", "Pitted stem, under pines"]
  fr: ["Lait orange carotte", "Chapeau orangé zoné", "Pied à fossettes, sous les pins"]
lookAlikes:
  - id: lactarius-deterrimus
    distinguishingFeature:
      en: "An unpitted stem and strong greening, under spruce."
      fr: "Un pied sans fossettes et un fort verdissement, sous épicéas."
    reverseFeature:
      en: "A pitted stem, under pine."
      fr: "Un pied à fossettes, sous pins."
traits:
  hymenophore: [gills]
  cap-color: [orange, olive]
  host-tree: [pine]
  cap-surface: [zoned, viscid, dry]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-color: [orange]
  stipe-width: [over-10]
  gill-color: [orange]
  spore-print: [white, yellow]
  smell: [fruity, mild]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [orange-red, white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded]
  latex: [orange-red]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [pitted]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 10, colors: ['#dc9a62', '#e6b184'], features: [inrolled], zones: '#c46c30' }
  hymenophore: { color: '#e59a48', attachment: subdecurrent, latex: '#e8701c', spacing: crowded, spots: '#7d9068' }
  stipe: { height: 4.5, width: 2, colors: ['#e8b385'], pits: '#d0702c' }
  flesh: { color: '#f0cf9e', change: '#e2802e' }
