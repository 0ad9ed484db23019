id: entoloma-nitidum
edition: full
sciName: Entoloma nitidum
authority: "Quél."
family: Entolomataceae
order: Agaricales
synonyms: [Entocybe nitida, Rhodophyllus nitidus]
commonNames:
  en: [Shining Pinkgill]
  fr: [Entolome brillant]
  it: []
  de: [Stahlblauer Rötling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 314
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Rated suspect, in a genus with many poisonous species. Do not eat."
  fr: "Jugé suspect, dans un genre riche en espèces toxiques. Ne pas consommer."
description:
  en: "Dark steel blue and silkily shining, the bossed cap measures 2 to 5 cm. The gills contrast with it, white at first and then pink. The slender, often twisted stem is the same blue, paling to a whitish, slightly rooting base. The flesh is white and the smell faint. It grows among mosses in damp, acid conifer and birch woods."
  fr: "D’un bleu d’acier sombre, luisant et soyeux, le chapeau mamelonné mesure 2 à 5 cm. Les lames tranchent, d’abord blanches puis roses. Le pied élancé, souvent torsadé, du même bleu, pâlit vers une base blanchâtre un peu radicante. Chair blanche, odeur faible. Il pousse parmi les mousses des bois acides et humides de conifères et de bouleaux."
summary:
  en: ["Shining steel-blue cap and stem", "Gills white, then pink", "In mossy conifer woods"]
  fr: ["Chapeau et pied bleu d’acier luisant", "Lames blanches puis roses", "Sous conifères moussus"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached, free]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [pink]
  cap-color: [blue, black, gray]
  host-tree: [spruce, pine, birch]
  flesh-color: [white]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6]
  stipe-color: [purple]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid, hollow]
  gill-color: [pink, white]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, bell, convex]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3.5, colors: ['#242c4c', '#344068', '#485480'], fibrils: '#202844' }
  hymenophore: { color: '#e4c4b8', attachment: notched, youngColor: '#eeeae0' }
  stipe: { height: 7.5, width: 0.45, colors: ['#485884', '#586894', '#dcdcd8'], fibrils: '#344068' }
