id: inocybe-cincinnata
edition: full
sciName: Inocybe cincinnata
authority: "(Fr.) Quél."
family: Inocybaceae
order: Agaricales
synonyms: [Inocybe conformata, Inocybe phaeocomis]
commonNames:
  en: [Collared Fibrecap]
  fr: []
  it: []
  de: [Lilaspitziger Risspilz]
  es: []
references: [dgfm-taxref, fongibase, fungid]
franceRecordCount: 287
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Presumed to contain muscarine; sweating and blurred vision can begin within half an hour."
  fr: "Présumé contenir de la muscarine ; sueurs et troubles visuels peuvent débuter en une demi-heure."
description:
  en: >-
    A small dark fibrecap whose brown cap, 1 to 3 cm wide, bristles with little scales at the centre. The top of the stem is violet, inside as well, while the lower part is dotted with brown fibres. The gills are tinged lilac at first and often have a brown edge. It grows under broadleaf trees and conifers, and needs a microscope to be named with certainty.
  fr: >-
    Petit inocybe sombre dont le chapeau brun, de 1 à 3 cm, est hérissé de squamules au centre. Le sommet du pied est violet, jusque dans la chair, tandis que le bas est chiné de mèches brunes. Lames d’abord lilacines, à arête souvent brune. Sous feuillus et conifères ; le microscope est nécessaire pour le nommer avec certitude.
summary:
  en: ["Small, dark, scaly cap", "Violet stem top", "Brown flecks lower on the stem"]
  fr: ["Petit chapeau sombre squamuleux", "Sommet du pied violet", "Bas du pied chiné de brun"]
lookAlikes:
  - id: inocybe-griseolilacina
    distinguishingFeature:
      en: "A paler cap and a lilac stem with whitish fibres."
      fr: "Un chapeau plus pâle et un pied lilas à fibrilles blanchâtres."
    reverseFeature:
      en: "A dark cap and a brown-flecked stem."
      fr: "Un chapeau sombre et un pied chiné de brun."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [dark-brown, light-brown]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, spruce, pine, larch]
  flesh-color: [white, purple]
  cap-surface: [scaly, fibrous]
  cap-diameter: [under-6]
  stipe-ring: [absent, cobweb]
  stipe-color: [purple, brown, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, purple, gray]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [scaly, smooth]
  smell: [foul, mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 2.2, colors: ['#5a3e2c', '#82624a'], scales: '#402a1c' }
  hymenophore: { color: '#8e7460', attachment: notched, spacing: medium, edgeColor: '#5e4230' }
  stipe: { height: 3.8, width: 0.3, colors: ['#8e7ca4', '#a8968c', '#a08a70'], scales: '#684a34' }
