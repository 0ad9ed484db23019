id: lepiota-cristata
edition: full
sciName: Lepiota cristata
authority: "(Bolton) P. Kumm."
family: Agaricaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Stinking Dapperling]
  fr: ["Lépiote crêtée", "Lépiote puante"]
  it: []
  de: [Stink-Schirmling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 1940
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Suspected of causing stomach upset, and very like dapperlings that contain deadly amatoxins."
  fr: "Suspectée de causer des troubles digestifs, et très proche de lépiotes à amatoxines, mortelles."
description:
  en: "The commonest small dapperling has a white cap of 2 to 5 cm with a smooth red-brown eye and rings of matching scales. The gills are white and free. Its silky, hollow stem is flushed pinkish at the base and carries a small ring that often drops off. The smell, like rubber or coal gas, is distinctive. Troops appear in gardens, on verges and beside woodland paths."
  fr: "La plus commune des petites lépiotes a un chapeau blanc de 2 à 5 cm, à calotte lisse brun-roux entourée de squames concentriques de même teinte. Lames blanches et libres. Le pied, soyeux, creux, rosâtre à la base, porte un petit anneau souvent caduc. L’odeur, de caoutchouc ou de gaz, est caractéristique. En troupes dans les jardins, sur les talus et au bord des chemins forestiers."
summary:
  en: ["White cap with a red-brown eye", "Smooth stem with a small ring", "Rubbery smell"]
  fr: ["Chapeau blanc à calotte brun-roux", "Pied lisse à petit anneau", "Odeur de caoutchouc"]
lookAlikes:
  - id: lepiota-subincarnata
    distinguishingFeature:
      en: "Pinkish woolly bands on the stem, and a sweetish smell."
      fr: "Des guirlandes rosâtres sur le pied et une odeur douceâtre."
    reverseFeature:
      en: "A small cap, a thin, smooth stem and a rubbery smell."
      fr: "Un petit chapeau, un pied grêle et lisse, une odeur de caoutchouc."
  - id: macrolepiota-mastoidea
    distinguishingFeature:
      en: "A far larger cap and a thick, movable ring."
      fr: "Un chapeau bien plus grand et un anneau épais, mobile."
    reverseFeature:
      en: "A small cap, a thin, smooth stem and a rubbery smell."
      fr: "Un petit chapeau, un pied grêle et lisse, une odeur de caoutchouc."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown, orange, dark-brown, red]
  host-tree: [grassland, other-broadleaf, poplar, alder, oak, beech, chestnut, hornbeam, birch, spruce, pine, larch]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [scaly, dry, cracked]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white, red, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [chemical, foul]
  spore-print: [white]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3.5, colors: ['#eadfcc', '#f0ece0'], disc: '#80482a', scales: '#bd9468' }
  hymenophore: { color: '#f3f0e4', attachment: free, spacing: crowded }
  stipe: { height: 5, width: 0.35, colors: ['#f0ece0', '#dcc0b0'], ring: band }
