id: lactifluus-vellereus
edition: full
sciName: Lactifluus vellereus
authority: "(Fr.) Kuntze"
family: Russulaceae
order: Russulales
synonyms: [Agaricus vellereus, Lactarius vellereus]
commonNames:
  en: [Fleecy Milkcap]
  fr: [Lactaire velouté]
  it: []
  de: [Wolliger Milchling, Erdschieber]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 1911
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Hard and very acrid, and liable to cause stomach upset."
  fr: "Dur et très âcre, il peut provoquer des troubles digestifs."
description:
  en: >-
    A huge, hard, white funnel 10 to 25 cm wide, covered with a fine fleece and usually soiled with earth and leaves. The thick, cream gills are well spaced and run down a very short, velvety stem. The white milk is nearly mild by itself, though the flesh is very acrid. It grows in groups in broadleaved and mixed woods, lasting well into autumn.
  fr: >-
    Énorme entonnoir blanc et dur, de 10 à 25 cm, couvert d’une fine toison et d’ordinaire souillé de terre et de feuilles. Les lames crème, épaisses et espacées, descendent sur un pied très court et velouté. Le lait blanc, isolé, est presque doux, alors que la chair est très âcre. Il pousse en groupes dans les bois feuillus ou mêlés, jusque tard en automne.
summary:
  en: ["Huge fleecy white funnel", "Thick, spaced gills with white milk", "Very short stem"]
  fr: ["Énorme entonnoir blanc laineux", "Lames épaisses, espacées, à lait blanc", "Pied très court"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown]
  host-tree: [beech, oak, birch, spruce, hornbeam]
  cap-surface: [dry, hairy]
  cap-diameter: [over-12, 6-to-12]
  stipe-color: [white]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [white]
  smell: [mild]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [distant]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [velvety, smooth]
morphology:
  form: gilled
  cap: { shape: funnel, diameter: 19, colors: ['#e4dac0', '#f0ebdc'], features: [velvety, inrolled] }
  hymenophore: { color: '#ece0bc', attachment: subdecurrent, latex: '#f6f3ea', spacing: distant }
  stipe: { height: 6, width: 3.8, colors: ['#f0ece0'], features: [velvety] }
