id: lepiota-pseudolilacea
edition: full
sciName: Lepiota pseudolilacea
authority: "Huijsman"
family: Agaricaceae
order: Agaricales
synonyms: [Lepiota pseudohelveola]
commonNames:
  en: []
  fr: []
  it: []
  de: [Violettbrauner Manschetten-Schirmling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, uib-bolets]
franceRecordCount: 269
fruitingMonths: [8,9,10,11,12]
edibility: deadly
edibilityNote:
  en: "One of the small dapperlings linked to amatoxin poisoning, which begins after 6 to 24 hours and can destroy the liver."
  fr: "L’une des petites lépiotes responsables du syndrome phalloïdien, qui débute après 6 à 24 heures et peut détruire le foie."
description:
  en: "The cap measures 2 to 5 cm and has a felty brown centre surrounded by small grey-brown or pinkish-brown scales. The gills are free and white. Unlike many of its relatives, it has a distinct, often slanting cuff-like ring, edged with brown underneath; the stem is pinkish brown below. It grows in grassy places, dunes and open woods in autumn, and needs a microscope for confirmation."
  fr: "Chapeau de 2 à 5 cm, à centre brun et feutré, entouré de petites squames gris-brun ou brun rosé. Lames libres et blanches. À la différence de bien des espèces voisines, elle possède un anneau net, en manchette souvent oblique, bordé de brun dessous ; le pied est brun rosé plus bas. En automne, dans les lieux herbeux, les dunes et les bois clairs. Le microscope est nécessaire."
summary:
  en: ["Small brown-scaled cap", "Slanting, brown-edged ring", "Pinkish-brown lower stem"]
  fr: ["Petit chapeau à squames brunes", "Anneau oblique bordé de brun", "Bas du pied brun rosé"]
lookAlikes:
  - id: macrolepiota-mastoidea
    distinguishingFeature:
      en: "A cap of 8 cm or more, and a tall stem with a movable ring."
      fr: "Un chapeau d’au moins 8 cm et un long pied à anneau mobile."
    reverseFeature:
      en: "A cap of about 5 cm at most, and a fixed, brown-edged ring."
      fr: "Un chapeau d’environ 5 cm au plus et un anneau fixe bordé de brun."
  - id: macrolepiota-excoriata
    isExpertOnly: true
    distinguishingFeature:
      en: "A cream cap with its skin torn in a star, and a smooth, whitish, ringed stem."
      fr: "Un chapeau crème excorié en étoile et un pied lisse, blanchâtre, annelé."
    reverseFeature:
      en: "A cap of about 5 cm at most, and a thin stem with a fixed, brown-edged ring."
      fr: "Un chapeau d’environ 5 cm au plus et un pied grêle à anneau fixe bordé de brun."
  - id: marasmius-oreades
    distinguishingFeature:
      en: "A smooth tan cap, widely spaced cream gills and a ringless stem that twists without breaking."
      fr: "Un chapeau fauve et lisse, des lames crème très espacées et un pied sans anneau qui se tord sans rompre."
    reverseFeature:
      en: "A scaly cap, crowded white gills and a fragile stem, usually with a brown-edged ring."
      fr: "Un chapeau écailleux, des lames blanches serrées et un pied fragile, ordinairement à anneau bordé de brun."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, dark-brown, pink, gray, purple, white]
  host-tree: [grassland, oak, beech, chestnut, hornbeam, birch, pine, spruce, other-broadleaf]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [scaly, dry, cracked]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [present, absent, cobweb]
  stipe-color: [white, brown, red]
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
  stipe-surface: [smooth, scaly, banded]
  smell: [mild, fruity]
  spore-print: [white]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3.5, colors: ['#c4a894', '#e8dccc'], disc: '#664838', scales: '#8c6a58' }
  hymenophore: { color: '#f2eddf', attachment: free, spacing: crowded }
  stipe: { height: 5, width: 0.45, colors: ['#ebded2', '#c4a090'], ring: band, ringColor: '#a08070' }
