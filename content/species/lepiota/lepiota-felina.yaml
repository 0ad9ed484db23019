id: lepiota-felina
edition: full
sciName: Lepiota felina
authority: "(Pers.) P. Karst."
family: Agaricaceae
order: Agaricales
synonyms: []
commonNames:
  en: ["Cat Dapperling"]
  fr: [Lépiote féline]
  it: []
  de: [Schwarzschuppiger Schirmling, Schwarzschuppiger Schirmpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 475
fruitingMonths: [8,9,10,11]
edibility: toxic
edibilityNote:
  en: "Rated poisonous; no small dapperling should be eaten, as several destroy the liver."
  fr: "Classée toxique ; aucune petite lépiote ne doit être consommée, car plusieurs détruisent le foie."
description:
  en: "A neat little species, 2 to 4 cm across, with an almost black centre and small blackish scales that contrast sharply with the white ground. The gills are white and free. The slim stem has a membranous ring with a dark edge, and dark flecks near the base. The smell recalls cedar wood or geranium leaves. It grows mostly in the needle litter of spruce and pine."
  fr: "Élégante petite espèce de 2 à 4 cm, à calotte presque noire et à fines squames noirâtres tranchant sur le fond blanc. Lames blanches et libres. Le pied, grêle, porte un anneau membraneux bordé de sombre et quelques mouchetures vers la base. L’odeur rappelle le bois de cèdre ou le pélargonium. Elle pousse surtout dans la litière d’aiguilles des épicéas et des pins."
summary:
  en: ["Blackish scales on white", "Dark-edged ring", "Under conifers"]
  fr: ["Squames noirâtres sur fond blanc", "Anneau bordé de sombre", "Sous conifères"]
lookAlikes:
  - id: leucocoprinus-brebissonii
    distinguishingFeature:
      en: "A grooved cap edge and an all-white ring."
      fr: "Une marge sillonnée et un anneau tout blanc."
    reverseFeature:
      en: "An ungrooved edge and a dark-edged ring."
      fr: "Une marge non sillonnée et un anneau bordé de sombre."
traits:
  hymenophore: [gills]
  cap-color: [white, black, dark-brown, gray]
  host-tree: [spruce, pine, larch, beech, oak, birch]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [scaly, dry, cracked]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white, gray, brown]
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
  stipe-surface: [scaly, smooth]
  smell: [spicy, mild, foul]
  spore-print: [white]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3, colors: ['#e4ddce', '#f0ece0'], disc: '#2e2622', scales: '#40342c' }
  hymenophore: { color: '#f3f0e4', attachment: free, spacing: crowded }
  stipe: { height: 4.5, width: 0.35, colors: ['#eeeadc'], shape: club, ring: band, scales: '#5a4c42' }
