id: cortinarius-cinnamomeoluteus
edition: full
sciName: Cortinarius cinnamomeoluteus
authority: "P.D. Orton"
family: Cortinariaceae
order: Agaricales
synonyms: [Dermocybe cinnamomeolutea, Dermocybe saligna]
commonNames:
  en: []
  fr: []
  it: []
  de: [Gelbblättriger Hautkopf, Gelbblättriger Zimt-Hautkopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 347
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "One of the anthraquinone-bearing webcaps, all treated as poisonous to the gut."
  fr: "L’un des dermocybes à anthraquinones, tous considérés comme toxiques pour le tube digestif."
description:
  en: "This yellow webcap of wet ground has a dry, silky, bossed cap of 2 to 5 cm, olive-yellow at first and browner with age. The gills stay yellow for a long time before rusting. The stem is long, yellow and fibrous, and the flesh greenish yellow. It grows mainly with willows. Authors apply the name differently, and confirming it takes a microscope."
  fr: "Ce dermocybe jaune des lieux humides porte un chapeau sec, soyeux et mamelonné de 2 à 5 cm, jaune olivacé puis brunissant. Les lames restent longtemps jaunes avant de rouiller. Pied long, jaune, fibrilleux ; chair jaune verdâtre. Il vient surtout sous les saules. Le nom est diversement interprété selon les auteurs, et la détermination exige le microscope."
summary:
  en: ["Olive-yellow bossed cap", "Gills long remaining yellow", "On wet ground"]
  fr: ["Chapeau mamelonné jaune olivacé", "Lames longtemps jaunes", "En terrain humide"]
lookAlikes:
  - id: phylloporus-pelletieri
    distinguishingFeature:
      en: "A velvety red-brown cap and cross-veined gills running down the stem."
      fr: "Un chapeau velouté brun-rouge et des lames anastomosées, décurrentes."
    reverseFeature:
      en: "A silky yellow cap, a cobweb veil and separate gills."
      fr: "Un chapeau jaune soyeux, une cortine et des lames non anastomosées."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [yellow, light-brown, olive]
  host-tree: [other-broadleaf, alder, birch, spruce, pine]
  flesh-color: [yellow]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6]
  stipe-color: [yellow, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-color: [yellow, brown]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, convex, bell]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [radish, mild]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3.5, colors: ['#9c7c34', '#b89c40', '#ccb650'], fibrils: '#947634' }
  hymenophore: { color: '#c4a43c', attachment: notched, youngColor: '#d8c444' }
  stipe: { height: 7, width: 0.5, colors: ['#d8c860', '#bca84c'], ring: cortina }
  flesh: { color: '#d0c858' }
