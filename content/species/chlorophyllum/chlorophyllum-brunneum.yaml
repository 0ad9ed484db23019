id: chlorophyllum-brunneum
edition: full
sciName: Chlorophyllum brunneum
authority: "(Farl. & Burt) Vellinga"
family: Agaricaceae
order: Agaricales
synonyms: [Macrolepiota brunnea, Lepiota bohemica, Macrolepiota bohemica]
commonNames:
  en: ["Brown Parasol"]
  fr: [Lépiote des jardins, Lépiote vénéneuse, Lépiote déguenillée des jardins]
  it: []
  de: [Garten-Safranschirmling, Gerandetknolliger Garten-Safranschirmling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 337
fruitingMonths: [6,7,8,9,10,11,12]
edibility: toxic
edibilityNote:
  en: "Causes vomiting and diarrhoea within a few hours, even when cooked."
  fr: "Provoque vomissements et diarrhées en quelques heures, même cuite."
description:
  en: "The fleshy cap, 8 to 20 cm across, has large brown scales on a whitish ground. The free gills are white and bruise brownish. The stout stem is smooth, with no snakeskin pattern, a fairly simple thick ring and a big, abruptly rimmed bulb. Cut flesh turns orange, then reddish brown. It often grows in clumps on rich soil: compost heaps, gardens, parks and greenhouses."
  fr: "Chapeau charnu de 8 à 20 cm, à larges écailles brunes sur fond blanchâtre. Lames libres, blanches, brunissant au toucher. Le pied, robuste et lisse, jamais chiné, porte un anneau épais, assez simple, et un gros bulbe nettement marginé. La chair devient orange, puis brun-rouge à la coupe. Souvent en touffes sur sol riche : tas de compost, jardins, parcs et serres."
summary:
  en: ["Large brown scales on white", "Smooth stem with a rimmed bulb", "Flesh turning orange-red"]
  fr: ["Larges écailles brunes sur fond blanc", "Pied lisse à bulbe marginé", "Chair virant au rouge orangé"]
lookAlikes:
  - id: macrolepiota-procera
    distinguishingFeature:
      en: "A snakeskin stem and flesh that stays white."
      fr: "Un pied chiné et une chair immuable."
    reverseFeature:
      en: "Contrasting scales, a smooth stem with a rimmed bulb, and reddening flesh."
      fr: "Des écailles contrastées, un pied lisse à bulbe marginé et une chair rougissante."
  - id: chlorophyllum-olivieri
    isExpertOnly: true
    distinguishingFeature:
      en: "A dull grey-brown cap with little contrast, and a rounded bulb, in woodland."
      fr: "Un chapeau gris-brun terne, peu contrasté, et un bulbe arrondi, en forêt."
    reverseFeature:
      en: "Brown scales that stand out on a whitish ground, and an abruptly rimmed bulb; both have a smooth stem and reddening flesh."
      fr: "Des écailles brunes tranchant sur un fond blanchâtre et un bulbe nettement marginé ; les deux ont le pied lisse et la chair rougissante."
  - id: chlorophyllum-rachodes
    distinguishingFeature:
      en: "A double ring and a rounded bulb without a rim."
      fr: "Un anneau double et un bulbe arrondi, non marginé."
    reverseFeature:
      en: "A simpler ring and a rimmed bulb."
      fr: "Un anneau plus simple et un bulbe marginé."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown, dark-brown]
  host-tree: [grassland, other-broadleaf, oak, beech, chestnut, hornbeam, birch, pine, spruce, poplar]
  flesh-color-change: [pink-red]
  flesh-color: [white, orange-red]
  cap-surface: [scaly, cracked]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white, brown]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [white, brown]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [rimmed-bulb, none]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
  ring-type: [sliding, narrow, skirt]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 14, colors: ['#e0d4bc', '#efe8d8'], disc: '#6c442c', scales: '#80563a', scaleKind: coarse }
  hymenophore: { color: '#efe8d6', attachment: free, spacing: crowded }
  stipe: { height: 12, width: 2.1, colors: ['#ece4d4', '#c8b098'], shape: rimmed-bulb, ring: band }
  flesh: { change: '#d67c48' }
