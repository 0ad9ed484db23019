id: inocybe-petiginosa
edition: full
sciName: Inocybe petiginosa
authority: "(Fr.) Gillet"
family: Inocybaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Scurfy Fibrecap]
  fr: [Inocybe calleux, Inocybe à chapeau zoné]
  it: []
  de: ["Graugezonter Risspilz", "Zwerg-Risspilz"]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 440
fruitingMonths: [7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Tiny and suspect: the whole genus is listed as poisonous because of muscarine."
  fr: "Minuscule et suspect : le genre entier est classé toxique en raison de la muscarine."
description:
  en: >-
    One of the smallest fibrecaps, with a cap of only 0.5 to 2 cm. Its brown centre is ringed by a hoary, greyish-white felt, which makes it look two-toned. The gills are yellowish, then brown, and the thread-like, red-brown stem is finely powdered throughout. It grows in troops on bare or mossy soil under beech and oak, in summer and autumn.
  fr: >-
    L’un des plus petits inocybes : son chapeau ne mesure que 0,5 à 2 cm. Le centre brun est cerné d’un feutrage blanc grisâtre qui le rend bicolore. Lames jaunâtres puis brunes ; pied filiforme, brun-roux, entièrement pruineux. En troupes sur la terre nue ou moussue, sous hêtres et chênes, en été et en automne.
summary:
  en: ["Tiny cap, brown with a hoary rim", "Yellowish gills", "Thin red-brown stem"]
  fr: ["Chapeau minuscule, brun à pourtour givré", "Lames jaunâtres", "Pied brun-roux très fin"]
lookAlikes:
  - id: flammulaster-carpophilus
    distinguishingFeature:
      en: "A pale, grainy cap, on beech husks and leaves."
      fr: "Un chapeau pâle et granuleux, sur cupules et feuilles de hêtre."
    reverseFeature:
      en: "A dark-centred, felted cap, on soil."
      fr: "Un chapeau feutré à centre sombre, sur la terre."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, gray, dark-brown, white]
  host-tree: [beech, oak, hornbeam, chestnut]
  flesh-color: [white, brown, yellow]
  cap-surface: [hairy, scaly, fibrous]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [brown, red, orange]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [yellow, brown]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild, foul]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 1.3, colors: ['#8c7258', '#c2b8a6'], disc: '#664630', scales: '#dad4c6' }
  hymenophore: { color: '#bfa462', attachment: notched, spacing: medium }
  stipe: { height: 2.6, width: 0.15, colors: ['#b88a5c', '#96623e'] }
