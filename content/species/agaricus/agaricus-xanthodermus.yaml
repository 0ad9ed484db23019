id: agaricus-xanthodermus
edition: full
sciName: Agaricus xanthodermus
authority: "Genev."
family: Agaricaceae
order: Agaricales
synonyms: [Agaricus pseudocretaceus]
commonNames:
  en: ["Yellow Stainer"]
  fr: ["Agaric jaunissant", "Psalliote jaunissante"]
  it: []
  de: [Karbol-Champignon, Gift-Egerling, Karbol-Egerling]
  es: [Champiñón amarillo]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 669
fruitingMonths: [6,7,8,9,10,11,12]
edibility: toxic
edibilityNote:
  en: "A frequent cause of cramps, vomiting and diarrhoea, usually within 3 hours. The inky smell grows stronger in the pan, and cooking does not remove the toxins."
  fr: "Cause fréquente de crampes, de vomissements et de diarrhées, en général dans les 3 heures. L’odeur d’encre s’accentue à la cuisson, qui ne détruit pas les toxines."
description:
  en: "The chalk-white cap, 5 to 15 cm across, is rather square-shouldered when young and may grey or crack in the sun. Rubbing it gives an instant yellow stain that later fades to brownish. The gills pass from whitish through pink to chocolate. Cut open, the bulbous stem base turns chrome yellow and smells of ink, though both signs can be weak. It grows in crowds in gardens, parks, hedges and pastures."
  fr: "Chapeau de 5 à 15 cm, blanc de craie, d’abord en tronc de cône, parfois grisâtre ou craquelé au soleil. Il jaunit aussitôt au frottement, puis la tache brunit. Lames blanchâtres, roses, enfin chocolat. À la coupe, la base bulbeuse du pied vire au jaune de chrome et sent l’encre, deux signes parfois discrets. En troupes dans les jardins, les parcs, les haies et les prés."
summary:
  en: ["Chrome yellow in the cut stem base", "Smell of ink", "White, square-shouldered cap"]
  fr: ["Base du pied jaune de chrome à la coupe", "Odeur d’encre", "Chapeau blanc en tronc de cône"]
lookAlikes:
  - id: agaricus-campestris
    isExpertOnly: true
    distinguishingFeature:
      en: "A tapering base that never turns yellow, and a thin ring."
      fr: "Une base atténuée, jamais jaunissante, et un anneau mince."
    reverseFeature:
      en: "A usually bulbous base that turns chrome yellow when cut, and a smell of ink; old ones may neither yellow nor smell."
      fr: "Une base d’ordinaire bulbeuse, jaune de chrome à la coupe, et une odeur d’encre ; jaunissement et odeur peuvent manquer chez les vieux sujets."
  - id: agaricus-arvensis
    distinguishingFeature:
      en: "An aniseed smell and slow yellowing that spares the flesh of the base."
      fr: "Une odeur d’anis et un jaunissement lent qui épargne la chair de la base."
    reverseFeature:
      en: "A usually bulbous base that turns chrome yellow when cut, and a smell of ink; old ones may neither yellow nor smell."
      fr: "Une base d’ordinaire bulbeuse, jaune de chrome à la coupe, et une odeur d’encre ; jaunissement et odeur peuvent manquer chez les vieux sujets."
  - id: agaricus-sylvicola
    distinguishingFeature:
      en: "An aniseed smell and lasting yellow stains on the surface only."
      fr: "Une odeur d’anis et un jaunissement durable, seulement en surface."
    reverseFeature:
      en: "A usually bulbous base that turns chrome yellow when cut, and a smell of ink; old ones may neither yellow nor smell."
      fr: "Une base d’ordinaire bulbeuse, jaune de chrome à la coupe, et une odeur d’encre ; jaunissement et odeur peuvent manquer chez les vieux sujets."
  - id: agaricus-essettei
    distinguishingFeature:
      en: "An aniseed smell, and no chrome yellow inside the bulb."
      fr: "Une odeur anisée et pas de jaune de chrome dans le bulbe."
    reverseFeature:
      en: "Instant chrome yellow in the cut stem base, and a smell of ink."
      fr: "Un jaune de chrome immédiat à la base du pied coupé, et une odeur d’encre."
  - id: agaricus-crocodilinus
    distinguishingFeature:
      en: "A very stout, fleecy stem whose flesh slowly turns pinkish."
      fr: "Un pied très épais, floconneux, à chair lentement rosée."
    reverseFeature:
      en: "Instant chrome yellow in the cut stem base, and a smell of ink."
      fr: "Un jaune de chrome immédiat à la base du pied coupé, et une odeur d’encre."
  - id: coprinus-comatus
    isExpertOnly: true
    distinguishingFeature:
      en: "A tall, shaggy, cylindrical cap that dissolves into ink."
      fr: "Un haut chapeau cylindrique et méchuleux, qui se liquéfie en encre."
    reverseFeature:
      en: "A smooth cap, a base that turns chrome yellow and an inky smell."
      fr: "Un chapeau lisse, une base virant au jaune de chrome, une odeur d’encre."
traits:
  hymenophore: [gills]
  cap-color: [white, gray, light-brown, yellow]
  host-tree: [grassland, other-broadleaf, oak, beech, chestnut, hornbeam, birch, poplar, pine, spruce]
  flesh-color-change: [yellow, none]
  flesh-color: [white, yellow]
  cap-surface: [dry, cracked, scaly, fibrous]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white, yellow]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [pink, white, gray, brown, black]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none, rimmed-bulb]
  cap-shape: [convex, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [chemical, mild]
  spore-print: [black, brown]
  ring-type: [skirt, narrow, sliding]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 10, colors: ['#e0dacc', '#f2efe6'], mottle: '#ece2a8' }
  hymenophore: { color: '#a87c76', youngColor: '#e8d0ca', attachment: free, spacing: crowded }
  stipe: { height: 10, width: 1.5, colors: ['#f0ece0', '#f0ece0', '#ead878'], shape: bulb, ring: skirt }
  flesh: { change: '#efcc1e', changeZone: base }
