id: agaricus-bresadolanus
edition: full
sciName: Agaricus bresadolanus
authority: "Bohus"
family: Agaricaceae
order: Agaricales
synonyms: [Agaricus infidus, Agaricus radicatus, Agaricus romagnesii]
commonNames:
  en: []
  fr: [Psalliote radicante, Agaric de Bresadola, Agaric radicant]
  it: []
  de: [Wurzelnder Champignon]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 137
fruitingMonths: [5, 6, 7, 8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Causes stomach pain, vomiting and diarrhoea. It is picked by mistake for the field mushroom in parks and gardens."
  fr: "Provoque douleurs abdominales, vomissements et diarrhées. Il est ramassé par erreur pour le rosé des prés dans les parcs et les jardins."
description:
  en: "It looks like a field mushroom, with a whitish cap of 4 to 10 cm bearing faint grey-brown scales and gills that pass from pink to dark brown. The stem, however, has a swollen base that yellows a little and ends in a white, root-like cord. The ring is thin, the smell is slight and the cut flesh can redden a little. It grows in parks, gardens and trodden grass, often near false acacia."
  fr: "Il évoque un rosé des prés par son chapeau blanchâtre de 4 à 10 cm, à fines squames gris-brun, et ses lames roses puis brun foncé. Mais le pied a une base renflée, un peu jaunissante, prolongée par un cordon mycélien blanc. Anneau mince, odeur faible, chair parfois un peu rougissante. Il pousse dans les parcs, les jardins et les pelouses piétinées, souvent près des robiniers."
summary:
  en: ["Whitish cap with faint scales", "Root-like cord at the base", "In parks and gardens"]
  fr: ["Chapeau blanchâtre à fines squames", "Cordon mycélien à la base", "Parcs et jardins"]
lookAlikes:
  - id: agaricus-litoralis
    distinguishingFeature:
      en: "A stockier build, in dunes or dry pasture."
      fr: "Un port plus trapu, dans les dunes ou les pelouses sèches."
    reverseFeature:
      en: "A slimmer, club-shaped stem, on disturbed ground."
      fr: "Un pied plus grêle, en massue, sur sol rudéralisé."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown, gray]
  host-tree: [grassland, other-broadleaf, oak, poplar]
  flesh-color-change: [none, pink-red, yellow]
  flesh-color: [white]
  cap-surface: [fibrous, scaly, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white, yellow]
  stipe-shape: [swollen, rooting, cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [pink, gray, brown, black]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild, aniseed, chemical]
  spore-print: [black, brown]
  ring-type: [skirt, narrow, sliding]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7, colors: ['#c8baa4', '#ebe5d8'], scales: '#ad9c86' }
  hymenophore: { color: '#9c726a', youngColor: '#dfbcb6', attachment: free, spacing: crowded }
  stipe: { height: 6, width: 1.4, colors: ['#f0ece0', '#e6d8b0'], shape: club, ring: band, mycelium: '#f2eee4' }
