id: mycena-capillaripes
edition: full
sciName: Mycena capillaripes
authority: "Peck"
family: Mycenaceae
order: Agaricales
synonyms: [Mycena langei]
commonNames:
  en: [Pinkedge Bonnet]
  fr: [Mycène à pied chevelu, Mycène à pied grêle]
  it: []
  de: [Rußiger Nitrat-Helmling, Haarstieliger Helmling, Filzstieliger Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 348
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Its edibility is unrecorded; do not eat."
  fr: "Sa comestibilité est inconnue ; à ne pas consommer."
description:
  en: >-
    Often in large troops on pine and spruce needles, this bonnet has a lined, grey-brown cap of 1 to 2 cm with a hint of pink. The pale grey gills are edged pinkish brown, and a lens shows tiny dots of the same colour on their faces. The stem is thin, smooth and fragile. Crushed, it smells of bleach. It fruits in autumn and early winter.
  fr: >-
    Souvent en grandes troupes sur les aiguilles de pins et d’épicéas, cette mycène a un chapeau strié de 1 à 2 cm, gris-brun nuancé de rose. Les lames, gris pâle, sont bordées de brun rosé, et la loupe révèle sur leurs faces de fins points de même teinte. Pied mince, lisse, fragile. Froissée, elle sent l’eau de Javel. Automne et début de l’hiver.
summary:
  en: ["Pinkish-brown gill edges", "Smell of bleach", "In troops on needles"]
  fr: ["Arête des lames brun rosé", "Odeur d’eau de Javel", "En troupes sur les aiguilles"]
lookAlikes:
  - id: mycena-rubromarginata
    distinguishingFeature:
      en: "No bleach smell; grows on conifer wood."
      fr: "Pas d’odeur de Javel ; pousse sur bois de conifères."
    reverseFeature:
      en: "A bleach smell and dotted gill faces, on litter."
      fr: "Une odeur de Javel et des lames ponctuées, sur la litière."
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, pink]
  host-tree: [pine, spruce, larch]
  flesh-color-change: [none]
  flesh-color: [white, gray]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [gray, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [gray, white, pink]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell, convex]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [chemical]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 1.4, colors: ['#76625a','#a6928a','#ccbeb6'], features: [striate] }
  hymenophore: { color: '#d4ccc6', attachment: adnate, spacing: medium, edgeColor: '#a86e68' }
  stipe: { height: 5, width: 0.12, colors: ['#bcb0a6','#94847a'] }
