id: cystoderma-carcharias
edition: full
sciName: Cystoderma carcharias
authority: "(Pers.) Fayod"
family: Agaricaceae
order: Agaricales
synonyms: [Lepiota carcharias]
commonNames:
  en: [Pearly Powdercap]
  fr: [Cystoderme à dents de requin, Cystoderme dents-de-requin, Cystoderme requin]
  it: []
  de: [Starkriechender Körnchenschirmling, Stinkender Körnchenschirmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 622
fruitingMonths: [9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Its musty smell and thin flesh make it unfit to eat."
  fr: "Son odeur de moisi et sa chair mince le rendent impropre à la consommation."
description:
  en: "The powdery cap, 3 to 6 cm across, is off-white to pinkish grey, with a low boss and a toothed fringe. The white gills are attached. The stem is smooth above a lasting, upward-flaring ring and granular below it. The smell is strong, dusty and earthy. It grows in autumn among moss and needles in coniferous woods, particularly under upland spruce."
  fr: "Chapeau de 3 à 6 cm, poudré, blanc sale à gris rosé, un peu mamelonné, à marge denticulée. Lames blanches, adnées. Le pied est lisse au-dessus d’un anneau persistant, évasé en entonnoir, et granuleux au-dessous. Odeur forte, de poussière et de terre. En automne, parmi les mousses et les aiguilles des bois de conifères, notamment sous les épicéas de montagne."
summary:
  en: ["Powdery pinkish-grey cap", "Flaring ring", "Dusty smell"]
  fr: ["Chapeau poudré gris rosé", "Anneau évasé", "Odeur de poussière"]
traits:
  hymenophore: [gills]
  cap-color: [pink, white, gray, light-brown]
  host-tree: [spruce, pine, larch, beech, grassland]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry, scaly]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [present]
  stipe-color: [white, red, gray]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [scaly, smooth]
  smell: [foul, chemical]
  spore-print: [white]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 4.5, colors: ['#c8aca0', '#e6d8d0'], features: [granular, fringed] }
  hymenophore: { color: '#f3f0e4', attachment: adnate, spacing: crowded }
  stipe: { height: 6, width: 0.6, colors: ['#eee8de', '#dccac0'], ring: sheath, scales: '#ccb4a8' }
