id: cystodermella-cinnabarina
edition: full
sciName: Cystodermella cinnabarina
authority: "(Alb. & Schwein.) Harmaja"
family: Agaricaceae
order: Agaricales
synonyms: [Cystoderma cinnabarinum, Cystoderma terrei, Cystoderma terryi, Cystodermella terryi]
commonNames:
  en: ["Cinnabar Powdercap"]
  fr: ["Cystoderme rouge cinabre"]
  it: []
  de: [Zinnoberroter Körnchenschirmling, Zinnoberbrauner Körnchenschirmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 245
fruitingMonths: [8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Its edibility is not established, and it can be confused with reddish dapperlings that contain amatoxins."
  fr: "Sa comestibilité n’est pas établie, et il peut être confondu avec des lépiotes rousses à amatoxines."
description:
  en: "A brick-red to orange-red coat of granules covers the fairly fleshy cap, 3 to 8 cm across. The gills are white to cream and narrowly attached. The stem is pale at the top and clad in reddish granular scales below a faint ring zone. The smell is slight. It is uncommon, mostly in conifer litter; a microscope is needed to separate it from other reddish powdercaps."
  fr: "Un revêtement granuleux rouge brique à rouge orangé couvre le chapeau, assez charnu, de 3 à 8 cm. Lames blanches à crème, étroitement adnées. Le pied, pâle au sommet, est garni de squamules granuleuses rousses sous une zone annulaire peu marquée. Odeur faible. Peu commun, surtout dans la litière de conifères ; le microscope est nécessaire pour le séparer des autres cystodermes roux."
summary:
  en: ["Granular brick-red cap", "Attached white gills", "Reddish granules on the stem"]
  fr: ["Chapeau granuleux rouge brique", "Lames blanches adnées", "Pied à granulations rousses"]
traits:
  hymenophore: [gills]
  cap-color: [red, orange]
  host-tree: [pine, spruce, beech, oak]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry, scaly]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [central]
  stipe-ring: [absent, cobweb, present]
  stipe-color: [orange, red, white]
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
  stipe-width: [3-to-10, over-10]
  stipe-surface: [scaly]
  smell: [mild, mealy]
  spore-print: [white]
  ring-type: [narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5.5, colors: ['#a8401e', '#c86432'], features: [granular, fringed] }
  hymenophore: { color: '#f2eddc', attachment: notched, spacing: crowded }
  stipe: { height: 5, width: 0.9, colors: ['#eee0cc', '#dcac84'], shape: club, ring: zone, ringColor: '#c0683a', scales: '#bc5c30' }
