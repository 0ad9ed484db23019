id: lactarius-intermedius
edition: full
sciName: Lactarius intermedius
authority: "(Krombh.) Berk. & Broome"
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: []
  fr: [Lactaire des sapins]
  it: []
  de: [Grubiger Weißtannen-Milchling]
  es: []
references: [dgfm-taxref, fongibase, taxref-v18]
franceRecordCount: 399
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Acrid and very close to the toxic Lactarius scrobiculatus; not for eating."
  fr: "Âcre et très proche du lactaire à fossettes, toxique : à ne pas consommer."
description:
  en: >-
    This large milkcap of silver fir has a sticky, cream to pale yellow cap 7 to 15 cm wide, without clear zones and only downy at the inrolled edge. The gills are cream and crowded. Its short, stout stem is marked with yellowish pits. The acrid white milk quickly turns sulphur yellow. It grows in mountain forests on chalky soil.
  fr: >-
    Ce grand lactaire du sapin blanc a un chapeau visqueux de 7 à 15 cm, crème à jaune pâle, sans zones nettes et seulement duveteux sur sa marge enroulée. Les lames sont crème et serrées. Le pied, court et robuste, est marqué de fossettes jaunâtres. Le lait blanc, âcre, vire rapidement au jaune soufre. Il pousse dans les forêts de montagne, sur sol calcaire.
summary:
  en: ["Pale yellow, unzoned cap", "Pitted stem and yellowing milk", "Under fir"]
  fr: ["Chapeau jaune pâle non zoné", "Pied à fossettes et lait jaunissant", "Sous sapins"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [yellow, white]
  host-tree: [spruce]
  cap-surface: [viscid, dry, hairy]
  cap-diameter: [6-to-12, over-12]
  stipe-color: [white, yellow]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [white, yellow]
  smell: [fruity, mild]
  cap-margin: [plain]
  flesh-color-change: [yellow]
  flesh-color: [white, yellow]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [pitted]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 11, colors: ['#dcc478', '#e8dca4'], features: [viscid, inrolled] }
  hymenophore: { color: '#eee2bc', attachment: subdecurrent, latex: '#ecdc48', spacing: crowded }
  stipe: { height: 5.5, width: 2.7, colors: ['#eee6c8'], pits: '#d4b460' }
  flesh: { change: '#ecdc58' }
