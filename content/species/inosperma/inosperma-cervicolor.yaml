id: inosperma-cervicolor
edition: full
sciName: Inosperma cervicolor
authority: "(Pers.) Matheny & Esteve-Rav."
family: Inocybaceae
order: Agaricales
synonyms: [Inocybe cervicolor, Inocybe brunneovillosa]
commonNames:
  en: []
  fr: [Inocybe couleur de cerf]
  it: []
  de: ["Hirschbrauner Risspilz"]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 487
fruitingMonths: [7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Listed as poisonous with the rest of its genus, many of which cause muscarine poisoning."
  fr: "Classé toxique comme le reste de son genre, dont beaucoup d’espèces sont muscariniennes."
description:
  en: >-
    The fawn cap, 2 to 5 cm wide, is covered with darker, slightly upturned scales. The stem is long, firm and roughened by brown fibres. The flesh slowly reddens and has an unpleasant earthy smell, like a mouldy barrel. The gills are pale, then rusty brown with a white edge. It grows on chalky soil, most often under spruce or pine, also with beech.
  fr: >-
    Chapeau fauve de 2 à 5 cm, couvert de mèches plus sombres, un peu retroussées. Pied long, ferme, peluché de fibrilles brunes. La chair rougit lentement et dégage une odeur terreuse désagréable de tonneau moisi. Lames pâles puis brun rouillé, à arête blanche. En sol calcaire, le plus souvent sous épicéas ou pins, mais aussi sous hêtres.
summary:
  en: ["Fawn cap with darker scales", "Slowly reddening flesh", "Smell of a mouldy barrel"]
  fr: ["Chapeau fauve à mèches sombres", "Chair lentement rougissante", "Odeur de tonneau moisi"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [pink-red, none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, dark-brown]
  host-tree: [spruce, pine, beech, oak, hornbeam]
  flesh-color: [white, orange-red]
  cap-surface: [scaly, fibrous]
  cap-diameter: [under-6]
  stipe-ring: [absent, cobweb]
  stipe-color: [brown, white, red]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, white]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  cap-shape: [bell, umbonate, convex]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth, scaly]
  smell: [foul]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 3.4, colors: ['#8e6640', '#b08c60'], scales: '#664226' }
  hymenophore: { color: '#9c7c54', attachment: notched, spacing: medium, edgeColor: '#eae0cc' }
  stipe: { height: 7, width: 0.5, colors: ['#d2bc9c', '#a07c58'], fibrils: '#70492e' }
  flesh: { color: '#e8dcc8', change: '#cc9c8a' }
