id: agaricus-moelleri
edition: full
sciName: Agaricus moelleri
authority: "Wasser"
family: Agaricaceae
order: Agaricales
synonyms: [Agaricus meleagris, Agaricus praeclaresquamosus]
commonNames:
  en: [Inky Mushroom]
  fr: [Agaric pintade, Psalliote pintade]
  it: []
  de: [Perlhuhn-Karbol-Egerling, Perlhuhnegerling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 401
fruitingMonths: [8,9,10,11,12]
edibility: toxic
edibilityNote:
  en: "Causes vomiting, cramps and diarrhoea within a few hours, like the yellow stainer."
  fr: "Provoque vomissements, crampes et diarrhées en quelques heures, comme l’agaric jaunissant."
description:
  en: "Tiny soot-grey scales speckle the whitish cap, 5 to 14 cm across, and merge into a dark centre. The gills stay pink for a long time before turning blackish brown. The smooth white stem has a large ring and a small bulb, which turns bright yellow when cut and later brownish. It smells of ink. Groups appear in autumn on rich soil in broadleaved woods, parks and hedges."
  fr: "Chapeau de 5 à 14 cm, blanchâtre, moucheté de fines squames gris de suie, confluentes en un centre sombre. Lames longtemps roses, puis brun-noir. Le pied, blanc et lisse, porte un ample anneau et un petit bulbe qui devient jaune vif à la coupe avant de brunir. Odeur d’encre. En groupes à l’automne, sur sol riche, dans les bois de feuillus, les parcs et les haies."
summary:
  en: ["Fine soot-grey scales", "Bulb yellowing when cut", "Smell of ink"]
  fr: ["Fines squames gris de suie", "Bulbe jaunissant à la coupe", "Odeur d’encre"]
lookAlikes:
  - id: agaricus-sylvaticus
    distinguishingFeature:
      en: "Brown scales and flesh that turns red."
      fr: "Des squames brunes et une chair rougissante."
    reverseFeature:
      en: "Sooty grey scales, a yellowing base and an inky smell."
      fr: "Des squames gris de suie, une base jaunissante et une odeur d’encre."
  - id: agaricus-augustus
    distinguishingFeature:
      en: "Golden-brown scales, a fleecy stem and an almond smell."
      fr: "Des squames brun doré, un pied floconneux, une odeur d’amande."
    reverseFeature:
      en: "Sooty grey scales, a yellowing base and an inky smell."
      fr: "Des squames gris de suie, une base jaunissante et une odeur d’encre."
  - id: agaricus-langei
    distinguishingFeature:
      en: "Rusty brown scales and flesh that turns blood red."
      fr: "Des squames brun-roux et une chair devenant rouge sang."
    reverseFeature:
      en: "Sooty grey scales, a yellowing base and an inky smell."
      fr: "Des squames gris de suie, une base jaunissante et une odeur d’encre."
  - id: agaricus-impudicus
    distinguishingFeature:
      en: "Broader brown scales and no yellowing."
      fr: "Des squames brunes plus larges et aucun jaunissement."
    reverseFeature:
      en: "Sooty grey scales, a yellowing base and an inky smell."
      fr: "Des squames gris de suie, une base jaunissante et une odeur d’encre."
  - id: agaricus-campestris
    isExpertOnly: true
    distinguishingFeature:
      en: "A short, tapering stem that never yellows, and gills pink from the start."
      fr: "Un pied court, atténué, jamais jaunissant, et des lames roses dès le début."
    reverseFeature:
      en: "Fine sooty scales, a large ring, a yellowing bulb and an inky smell."
      fr: "De fines squames gris de suie, un ample anneau, un bulbe jaunissant, une odeur d’encre."
  - id: coprinus-comatus
    isExpertOnly: true
    distinguishingFeature:
      en: "A tall, shaggy, cylindrical cap that dissolves into ink."
      fr: "Un haut chapeau cylindrique et méchuleux, qui se liquéfie en encre."
    reverseFeature:
      en: "Fine sooty scales, a ring, a yellowing bulb and an inky smell."
      fr: "De fines squames gris de suie, un anneau, un bulbe jaunissant, une odeur d’encre."
traits:
  hymenophore: [gills]
  cap-color: [gray, white, dark-brown, light-brown, black]
  host-tree: [oak, beech, chestnut, hornbeam, birch, other-broadleaf, poplar, alder, grassland, spruce, pine]
  flesh-color-change: [yellow, none]
  flesh-color: [white, yellow]
  cap-surface: [scaly, fibrous, dry]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white, yellow, brown]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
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
  cap: { shape: convex, diameter: 9, colors: ['#b8b2a8', '#e8e4da'], disc: '#46403c', scales: '#625a54' }
  hymenophore: { color: '#b08880', youngColor: '#e8cac4', attachment: free, spacing: crowded }
  stipe: { height: 10, width: 1.3, colors: ['#f0ece0'], shape: bulb, ring: skirt }
  flesh: { change: '#ecce34', changeZone: base }
