id: inocybe-praetervisa
edition: full
sciName: Inocybe praetervisa
authority: "Quél."
family: Inocybaceae
order: Agaricales
synonyms: [Astrosporina praetervisa]
commonNames:
  en: []
  fr: [Inocybe méconnu, Inocybe à pied blanc]
  it: []
  de: ["Zapfensporiger Risspilz"]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 311
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Causes muscarine poisoning within 2 hours. Severe poisoning is possible: the Danish list rates it deadly."
  fr: "Provoque un syndrome muscarinien dans les 2 heures. Une intoxication grave est possible : la liste danoise le classe mortel."
description:
  en: >-
    The ochre-yellow cap, 3 to 6 cm wide, is conical and then bossed, with radial fibres that split at the edge. The whitish stem yellows with age, is powdered for most of its length and has a rimmed bulb. The gills are pale grey, then clay brown. It grows under beech, other broadleaf trees and conifers. Its knobbly spores must be checked under a microscope.
  fr: >-
    Chapeau jaune ocre de 3 à 6 cm, conique puis mamelonné, à fibrilles radiales se fendillant au bord. Le pied blanchâtre, jaunissant avec l’âge, est pruineux sur presque toute sa longueur et porte un bulbe marginé. Lames gris pâle puis argile. Sous hêtres, autres feuillus et conifères. Ses spores bosselées doivent être vérifiées au microscope.
summary:
  en: ["Ochre fibrous cap", "Powdered straw stem with a rimmed bulb"]
  fr: ["Chapeau ocre fibrilleux", "Pied paille pruineux à bulbe marginé"]
lookAlikes:
  - id: inosperma-cookei
    distinguishingFeature:
      en: "An unpowdered stem and a smell of honey."
      fr: "Un pied non pruineux et une odeur de miel."
    reverseFeature:
      en: "A powdered stem and a faint spermatic smell."
      fr: "Un pied pruineux et une faible odeur spermatique."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [rimmed-bulb]
  cap-color: [yellow, light-brown]
  host-tree: [beech, oak, hornbeam, birch, spruce, pine]
  flesh-color: [white]
  cap-surface: [fibrous, cracked]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [white, yellow]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, gray, white]
  gill-attachment: [attached, free]
  gill-spacing: [crowded]
  cap-shape: [umbonate, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [foul, mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 4.2, colors: ['#a87e42', '#c6a462'], fibrils: '#94703a' }
  hymenophore: { color: '#ab9a7c', attachment: notched, spacing: crowded }
  stipe: { height: 5.5, width: 0.6, colors: ['#eee6cf', '#dfcc9c'], shape: rimmed-bulb }
