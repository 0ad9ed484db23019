id: tricholoma-squarrulosum
edition: full
sciName: Tricholoma squarrulosum
authority: "Bres."
family: Tricholomataceae
order: Agaricales
synonyms: []
commonNames:
  en: []
  fr: [Tricholome à pied écailleux]
  it: []
  de: [Schuppenstieliger Erd-Ritterling, Feinschuppiger Ritterling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets]
franceRecordCount: 285
fruitingMonths: [9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "Eaten cooked with the other small grey knights. Some poisonous relatives also have a scaly stem, so have it checked by an expert."
  fr: "Se consomme cuit, avec les autres petits-gris. Certains de leurs parents toxiques ont aussi le pied squamuleux ; faites-le contrôler par un expert."
description:
  en: >-
    Both cap and stem of this dark little knight are covered in blackish scales. The cap, 3 to 8 cm wide, has a woolly edge when young, and the greyish, notched gills are often black-dotted. The stem is usually a little swollen at the base. The flesh smells of ground pepper. It favours warm woods of oak, beech or pine on lime-rich soil.
  fr: >-
    Ce petit tricholome sombre est couvert de squamules noirâtres sur le pied comme sur le chapeau. Celui-ci, de 3 à 8 cm, a la marge laineuse dans la jeunesse ; les lames, grisâtres et échancrées, sont souvent pointillées de noir. Pied d’ordinaire un peu renflé à la base. Odeur de poivre moulu. Il affectionne les bois chauds de chênes, de hêtres ou de pins, sur calcaire.
summary:
  en: ["Blackish scales on both cap and stem", "Woolly cap edge", "Peppery smell"]
  fr: ["Squamules noirâtres sur le chapeau et le pied", "Marge laineuse", "Odeur poivrée"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [black, gray, dark-brown]
  host-tree: [oak, beech, pine, hornbeam, spruce]
  cap-surface: [scaly, hairy]
  cap-diameter: [under-6, 6-to-12]
  gill-color: [gray, white]
  gill-spacing: [crowded, distant]
  smell: [spicy, mealy, fruity]
  stipe-color: [gray, black, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  gill-attachment: [attached]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10, over-10]
  stipe-position: [central]
  flesh-color: [white, gray]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [scaly]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5, colors: ['#383432','#6e6862','#948e86'], scales: '#282524', scaleKind: erect, features: [fringed] }
  hymenophore: { color: '#d6d3ca', attachment: notched, edgeColor: '#aaa69e' }
  stipe: { height: 5, width: 1, colors: ['#c4c0b6','#a8a298'], shape: club, scales: '#3c3836' }
