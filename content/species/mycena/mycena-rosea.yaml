id: mycena-rosea
edition: full
sciName: Mycena rosea
authority: "(Bull.) Gramberg"
family: Mycenaceae
order: Agaricales
synonyms: [Prunulus roseus]
commonNames:
  en: [Rosy Bonnet]
  fr: ["Mycène rose"]
  it: []
  de: [Rosa Rettich-Helmling, Rosafarbener Rettich-Helmling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 3033
fruitingMonths: [9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Poisonous: causes stomach upset and muscarine-like symptoms such as sweating, usually within two hours."
  fr: "Toxique : provoque des troubles digestifs et des signes muscariniens, dont des sueurs, en général dans les deux heures."
description:
  en: >-
    One of the largest bonnets, with a clear pink cap 3 to 7 cm wide, bell-shaped and then spreading around a broad, often cream boss. The margin is lined when damp. Broad white to pale pink gills are notched at a whitish, hollow stem that thickens towards the base. It smells of radish and grows in troops in autumn leaf litter, especially under beech on chalky soil.
  fr: >-
    L’une des plus grandes mycènes : chapeau de 3 à 7 cm, rose tendre, en cloche puis étalé autour d’un large mamelon souvent crème, à marge striée par l’humidité. Lames larges, échancrées, blanches à rosées. Le pied, blanchâtre et creux, s’épaissit vers la base. Odeur de radis. Elle vient en troupes dans les feuilles mortes, en automne, surtout en hêtraie calcaire.
summary:
  en: ["Clear pink cap with a broad boss", "Whitish, club-shaped stem", "Smell of radish"]
  fr: ["Chapeau rose tendre à large mamelon", "Pied blanchâtre en massue", "Odeur de radis"]
lookAlikes:
  - id: laccaria-laccata
    distinguishingFeature:
      en: "Thick, flesh-pink gills and a tough, red-brown stem, with no radish smell."
      fr: "Des lames épaisses, carnées, et un pied roux tenace, sans odeur de radis."
    reverseFeature:
      en: "A fragile whitish stem, pale gills and a radish smell."
      fr: "Un pied blanchâtre fragile, des lames pâles et une odeur de radis."
  - id: laccaria-amethystina
    distinguishingFeature:
      en: "Thick violet gills and a wiry, violet, fibrous stem."
      fr: "Des lames violettes épaisses et un pied violet, fibreux et coriace."
    reverseFeature:
      en: "A pink cap, a whitish stem and a radish smell."
      fr: "Un chapeau rose, un pied blanchâtre et une odeur de radis."
traits:
  hymenophore: [gills]
  cap-color: [pink, purple, white]
  host-tree: [beech, oak, hornbeam, chestnut, birch, other-broadleaf, alder, poplar, spruce, pine]
  flesh-color-change: [none]
  flesh-color: [white, orange-red]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, red]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy, brittle]
  gill-color: [white, pink]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, bell, convex]
  cap-margin: [striate, plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [radish]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 5, colors: ['#e2c4ae','#dc9fac','#e8bcc4'], features: [striate] }
  hymenophore: { color: '#eedfdf', attachment: notched, spacing: medium }
  stipe: { height: 8, width: 0.7, colors: ['#efe4e0','#e9dcd0'], shape: club }
