id: chlorophyllum-olivieri
edition: full
sciName: Chlorophyllum olivieri
authority: "(Barla) Vellinga"
family: Agaricaceae
order: Agaricales
synonyms: [Lepiota olivieri, Macrolepiota olivieri]
commonNames:
  en: [Conifer Parasol, Olive Shaggy Parasol]
  fr: []
  it: []
  de: [Olivbrauner Safranschirmling, Wald-Safranschirmling, Nadelwald-Safranschirmling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 4
fruitingMonths: [7,8,9,10,11]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Eaten only thoroughly cooked, and it still upsets some stomachs. Its poisonous garden relatives are very hard to tell from it."
  fr: "Ne se mange que bien cuite, et reste mal tolérée par certains. Ses proches parentes des jardins, toxiques, s’en distinguent très difficilement."
description:
  en: "The woodland shaggy parasol has a cap of 7 to 15 cm with grey-brown to olive-brown scales on a ground of nearly the same dull colour. The gills are white and free. The slender, smooth stem has a movable double ring and a rounded bulb. Every part turns orange, then red-brown, when damaged. It grows in troops in needle litter, particularly under spruce, and sometimes under broadleaved trees."
  fr: "Cette lépiote déguenillée forestière a un chapeau de 7 à 15 cm, à écailles gris-brun ou brun olivâtre sur un fond terne presque concolore. Lames blanches et libres. Le pied, élancé et lisse, porte un anneau double mobile et un bulbe arrondi. Tout le champignon devient orange, puis brun-rouge aux blessures. En troupes dans la litière d’aiguilles, surtout sous épicéas, parfois sous feuillus."
summary:
  en: ["Dull grey-brown, shaggy cap", "Smooth stem with a double ring", "Reddening flesh, under conifers"]
  fr: ["Chapeau pelucheux gris-brun terne", "Pied lisse à anneau double", "Chair rougissante, sous conifères"]
lookAlikes:
  - id: lepiota-aspera
    distinguishingFeature:
      en: "Pointed warts, a limp, hanging ring, flesh that stays white and an unpleasant smell."
      fr: "Des verrues pointues, un anneau mou et pendant, une chair restant blanche et une odeur désagréable."
    reverseFeature:
      en: "Flat, shaggy scales, a movable double ring and flesh that reddens when cut."
      fr: "Des écailles plates et pelucheuses, un anneau double mobile et une chair rougissant à la coupe."
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, olive, dark-brown]
  host-tree: [spruce, pine, larch, beech, oak]
  flesh-color-change: [pink-red]
  flesh-color: [white, orange-red]
  cap-surface: [scaly]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [present]
  stipe-color: [white, brown, gray]
  stipe-shape: [swollen]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
  ring-type: [sliding]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 11, colors: ['#a4967e', '#c0b5a0'], disc: '#62523e', scales: '#847660', scaleKind: shaggy }
  hymenophore: { color: '#ece5d2', attachment: free, spacing: crowded }
  stipe: { height: 14, width: 1.4, colors: ['#e2dac8', '#bcac96'], shape: bulb, ring: double }
  flesh: { change: '#d67c44' }
