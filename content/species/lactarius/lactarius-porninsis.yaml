id: lactarius-porninsis
edition: full
sciName: Lactarius porninsis
authority: "Rolland"
family: Russulaceae
order: Russulales
synonyms: [Lactarius porninae]
commonNames:
  en: [Larch Milkcap]
  fr: [Lactaire des mélèzes, Lactaire du mélèze]
  it: []
  de: [Lärchen-Milchling, Lärchen-Reizker]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 130
fruitingMonths: [7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "Edible cooked, but modest, and some guides advise against it as it can upset the stomach. As its milk is white like that of the toxic milkcaps, it needs a careful identification."
  fr: "Comestible modeste, à cuire, que certains guides déconseillent car il peut être indigeste. Son lait étant blanc comme celui des lactaires toxiques, il exige une détermination soignée."
description:
  en: >-
    From above it resembles a Saffron Milkcap, with a sticky orange cap 4 to 10 cm wide, zoned towards a hairless edge. But its milk is white and unchanging, and nothing turns green. The gills are pale ochre and the stem is lighter than the cap. The slightly bitter flesh smells of orange peel or apples. It grows only with larch, mainly in the Alps.
  fr: >-
    De dessus, il imite le lactaire délicieux, avec son chapeau orange et visqueux de 4 à 10 cm, zoné vers une marge glabre. Mais son lait est blanc, immuable, et rien ne verdit. Les lames sont ocre pâle et le pied plus clair que le chapeau. La chair, un peu amère, sent l’écorce d’orange ou la pomme. Strictement lié au mélèze, surtout dans les Alpes.
summary:
  en: ["Zoned orange cap with white milk", "Smell of orange peel", "Under larch"]
  fr: ["Chapeau orange zoné à lait blanc", "Odeur d’écorce d’orange", "Sous mélèzes"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [orange, yellow]
  host-tree: [larch]
  cap-surface: [viscid, zoned, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [orange, white]
  stipe-width: [over-10, 3-to-10]
  gill-color: [yellow, white, orange]
  spore-print: [white, yellow]
  smell: [fruity]
  cap-margin: [plain]
  flesh-color-change: [none]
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
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 7, colors: ['#d8842c', '#e4a450'], features: [viscid], zones: '#cc7428' }
  hymenophore: { color: '#ecd098', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded }
  stipe: { height: 5, width: 1.5, colors: ['#ecc894'] }
