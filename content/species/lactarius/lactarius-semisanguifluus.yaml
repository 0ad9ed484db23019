id: lactarius-semisanguifluus
edition: full
sciName: Lactarius semisanguifluus
authority: "R. Heim & Leclair"
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: []
  fr: [Lactaire semi-sanguin]
  it: []
  de: [Spangrüner Kiefern-Reizker]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, taxref-v18]
franceRecordCount: 322
fruitingMonths: [9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "A good edible when cooked, despite its green stains."
  fr: "Bon comestible une fois cuit, malgré ses taches vertes."
description:
  en: >-
    Carrot orange when it first appears, the milk turns wine red in five to ten minutes. The cap, 4 to 9 cm wide, begins pale orange with thin zones but soon becomes largely verdigris green. The gills are orange and the short stem has few, small pits. It grows in autumn with pines, especially Scots pine, in grassy places on chalky soil.
  fr: >-
    Orange carotte à l’émission, le lait vire au rouge vineux en cinq à dix minutes. Le chapeau, de 4 à 9 cm, d’abord orangé pâle et finement zoné, est bientôt envahi de vert-de-gris. Les lames sont orange et le pied court n’a que de rares petites fossettes. Il pousse en automne sous les pins, surtout sylvestres, dans l’herbe, en terrain calcaire.
summary:
  en: ["Orange milk, wine red within ten minutes", "Cap largely turning green", "Under pines"]
  fr: ["Lait orange, vineux en dix minutes", "Chapeau envahi de vert", "Sous les pins"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [orange, olive]
  host-tree: [pine]
  cap-surface: [zoned, viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [orange, green]
  stipe-width: [over-10]
  gill-color: [orange]
  spore-print: [white, yellow]
  smell: [fruity, mild]
  cap-margin: [plain]
  flesh-color-change: [pink-red]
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
  stipe-surface: [smooth, pitted]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 7, colors: ['#809878', '#c8a074', '#dca878'], zones: '#70886c' }
  hymenophore: { color: '#e09c5c', attachment: subdecurrent, latex: '#e0681c', spacing: crowded }
  stipe: { height: 4.5, width: 1.7, colors: ['#e0a474'] }
  flesh: { color: '#f0cf9e', change: '#983038' }
