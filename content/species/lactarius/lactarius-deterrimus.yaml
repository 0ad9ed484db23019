id: lactarius-deterrimus
edition: full
sciName: Lactarius deterrimus
authority: "Gröger"
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [False Saffron Milkcap]
  fr: [Lactaire de l’épicéa, Lactaire sanguin de l’épicéa]
  it: []
  de: [Fichtenreizker, Fichten-Blutreizker]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1419
fruitingMonths: [7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked, a little bitter and often maggoty. It harmlessly reddens the urine."
  fr: "Comestible cuit, un peu amer et souvent véreux. Il rougit l’urine, sans conséquence."
description:
  en: >-
    The orange cap, 4 to 11 cm across, is only faintly zoned and soon blotched with green, sometimes all over after frost. Its orange milk darkens to wine red within about half an hour. The hollow stem is smooth, practically without pits, and often has a white band just below the gills. It is abundant under spruce, especially in young, grassy plantations.
  fr: >-
    Le chapeau orange, de 4 à 11 cm, à peine zoné, se tache vite de vert, parfois en entier après le gel. Le lait orange fonce jusqu’au rouge vineux en une demi-heure environ. Le pied creux, lisse, pratiquement sans fossettes, porte souvent un cerne blanc juste sous les lames. Il abonde sous les épicéas, surtout dans les jeunes plantations herbeuses.
summary:
  en: ["Orange milk slowly turning wine red", "Strongly greening cap", "Unpitted stem, under spruce"]
  fr: ["Lait orange lentement vineux", "Chapeau très verdissant", "Pied sans fossettes, sous épicéas"]
lookAlikes:
  - id: lactarius-salmonicolor
    distinguishingFeature:
      en: "A pitted stem and almost no green, under fir."
      fr: "Un pied à fossettes et presque pas de vert, sous sapins."
    reverseFeature:
      en: "Strong green stains, under spruce."
      fr: "Un fort verdissement, sous épicéas."
traits:
  hymenophore: [gills]
  cap-color: [orange, olive]
  host-tree: [spruce]
  cap-surface: [viscid, zoned, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [orange, green]
  stipe-width: [over-10]
  gill-color: [orange]
  spore-print: [white, yellow]
  smell: [fruity, mild]
  cap-margin: [plain]
  flesh-color-change: [none, pink-red]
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
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 8, colors: ['#d88c48', '#e4a464'], features: [viscid], mottle: '#6c8c68' }
  hymenophore: { color: '#e49c4c', attachment: subdecurrent, latex: '#e8701c', spacing: crowded, spots: '#70886c' }
  stipe: { height: 5.5, width: 1.7, colors: ['#ecd0a8', '#e09850', '#dc9450'] }
  flesh: { color: '#f0cf9e', change: '#b04830' }
