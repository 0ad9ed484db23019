id: lactarius-albocarneus
edition: full
sciName: Lactarius albocarneus
authority: "Britzelm."
family: Russulaceae
order: Russulales
synonyms: [Lactarius glutinopallens]
commonNames:
  en: []
  fr: [Lactaire glutineux, Lactaire pâle et glutineux]
  it: []
  de: [Graublasser Milchling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 429
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Acrid and very slimy; it is not eaten."
  fr: "Âcre et très glutineux, il ne se consomme pas."
description:
  en: >-
    A thick layer of slime covers the pale cap, which is 3 to 8 cm wide, cream to pinkish or violet-tinged grey and without zones. The stem is sticky too and often rather long. The whitish gills yield an acrid white milk that slowly dries sulphur yellow. It grows under silver fir, sometimes spruce, in mountain forests on chalky soil.
  fr: >-
    Une épaisse couche de mucus couvre le chapeau pâle, de 3 à 8 cm, crème à gris rosé ou violeté, dépourvu de zones. Le pied, visqueux lui aussi, est souvent assez long. Les lames blanchâtres donnent un lait blanc et âcre qui sèche lentement en jaune soufre. Il pousse sous les sapins, parfois les épicéas, dans les forêts de montagne sur sol calcaire.
summary:
  en: ["Very slimy pale cap", "White milk slowly yellowing", "Under fir"]
  fr: ["Chapeau pâle très glutineux", "Lait blanc lentement jaunissant", "Sous sapins"]
lookAlikes:
  - id: lactarius-pallidus
    distinguishingFeature:
      en: "A pinkish-buff cap and milk that does not yellow, under beech."
      fr: "Un chapeau beige carné et un lait non jaunissant, sous hêtres."
    reverseFeature:
      en: "A greyer, slimier cap, under fir."
      fr: "Un chapeau plus gris et plus glutineux, sous sapins."
traits:
  hymenophore: [gills]
  cap-color: [white, gray, pink, light-brown]
  host-tree: [spruce]
  cap-surface: [viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [white, yellow]
  smell: [mild, fruity]
  cap-margin: [plain]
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
  cap-shape: [funnel, convex]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 6, colors: ['#ccbcac', '#e0d6c8'], features: [viscid] }
  hymenophore: { color: '#ece0c0', attachment: subdecurrent, latex: '#f6f3ea' }
  stipe: { height: 6, width: 1.4, colors: ['#e8e0cc'], features: [viscid] }
