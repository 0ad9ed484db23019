id: agaricus-augustus
edition: full
sciName: Agaricus augustus
authority: "Fr."
family: Agaricaceae
order: Agaricales
synonyms: [Agaricus peronatus, Agaricus perrarus]
commonNames:
  en: [The Prince]
  fr: [Agaric auguste, Agaric impérial, Psalliote impériale]
  it: []
  de: [Riesen-Egerling, Riesen-Champignon, Braunschuppiger Riesen-Champignon]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 376
fruitingMonths: [6,7,8,9,10,11]
edibility: edible
edibilityNote:
  en: "An excellent edible when cooked, but it concentrates cadmium, so keep it for occasional meals and avoid roadsides. Leave any whose gills are still pale, as they are in deadly amanitas."
  fr: "Excellent comestible cuit, mais il concentre le cadmium : consommez-le rarement et évitez les bords de route. Laissez tout sujet aux lames encore pâles, comme celles des amanites mortelles."
description:
  en: "Golden-brown, fibrous scales lie in rings on a yellowish cap that can reach 25 cm. The gills stay pale for a long time and finally turn dark brown. The tall stem, deeply set in the soil, is fleecy below a large hanging ring. The surface bruises yellow and the flesh smells of bitter almonds. It fruits from summer in parks and open woods, especially near conifers."
  fr: "Des squames fibrilleuses brun doré se disposent en cercles sur un chapeau jaunâtre pouvant atteindre 25 cm. Lames longtemps pâles, enfin brun foncé. Le pied, haut et profondément enterré, est floconneux sous un grand anneau pendant. La surface jaunit au frottement et la chair sent l’amande amère. Dès l’été, dans les parcs et les bois clairs, notamment près des conifères."
summary:
  en: ["Large cap with golden-brown scales", "Fleecy stem and large ring", "Almond smell"]
  fr: ["Grand chapeau à squames brun doré", "Pied floconneux à grand anneau", "Odeur d’amande amère"]
lookAlikes:
  - id: lepiota-aspera
    distinguishingFeature:
      en: "Pointed warts, gills that stay white and a rubbery smell."
      fr: "Des verrues pointues, des lames restant blanches, une odeur de caoutchouc."
    reverseFeature:
      en: "Flat scales, darkening gills and an almond smell."
      fr: "Des squames plates, des lames brunissantes, une odeur d’amande."
  - id: agaricus-bresadolanus
    isExpertOnly: true
    distinguishingFeature:
      en: "A swollen, slightly yellowing base with a root-like cord, and a thin ring; it can smell faintly of aniseed."
      fr: "Une base renflée, un peu jaunissante, à cordon mycélien, et un anneau mince ; il peut sentir faiblement l’anis."
    reverseFeature:
      en: "A large cap with golden-brown scales, a fleecy stem and an almond smell."
      fr: "Un grand chapeau à squames brun doré, un pied floconneux, une odeur d’amande."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, yellow, dark-brown, orange]
  host-tree: [spruce, pine, larch, oak, beech, chestnut, hornbeam, birch, other-broadleaf, grassland]
  flesh-color-change: [none, yellow]
  flesh-color: [white]
  cap-surface: [scaly, fibrous]
  cap-diameter: [over-12, 6-to-12]
  stipe-position: [central]
  stipe-ring: [present]
  stipe-color: [white, yellow]
  stipe-shape: [cylindrical, swollen, rooting]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [gray, white, pink, brown, black]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, bell]
  cap-margin: [plain]
  stipe-width: [over-10]
  stipe-surface: [scaly, smooth]
  smell: [aniseed]
  spore-print: [black, brown]
  ring-type: [skirt, narrow, sliding]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 17, colors: ['#cfa862', '#e8d6a4'], disc: '#865628', scales: '#a06c32' }
  hymenophore: { color: '#8c6c5e', youngColor: '#e4d8cc', attachment: free, spacing: crowded }
  stipe: { height: 15, width: 2.8, colors: ['#f0ead8'], shape: club, ring: skirt, scales: '#dfd0ac' }
