id: inocybe-lanuginosa
edition: full
sciName: Inocybe lanuginosa
authority: "(Bull.) P. Kumm."
family: Inocybaceae
order: Agaricales
synonyms: [Inocybe ovatocystis]
commonNames:
  en: [Woolly Fibrecap]
  fr: [Inocybe laineux]
  it: []
  de: ["Wolliger Risspilz"]
  es: []
references: [dgfm-taxref, fongibase, fungid, svampeatlas]
franceRecordCount: 434
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Presumed to contain muscarine, which acts within 2 hours. Severe poisoning is possible: the Danish list rates it deadly."
  fr: "Présumé contenir de la muscarine, qui agit dans les 2 heures. Une intoxication grave est possible : la liste danoise le classe mortel."
description:
  en: >-
    The dark brown cap, 1 to 4 cm wide, is densely woolly, with small upright scales at the centre. The stem is clothed in the same brown wool below a paler top. Its gills turn from cream to cinnamon. Unusually for a fibrecap it often sits on very rotten conifer wood, in damp, mossy, acid woods. Close relatives can be excluded only with a microscope.
  fr: >-
    Chapeau brun sombre de 1 à 4 cm, densément laineux, hérissé au centre de petites écailles dressées. Le pied est vêtu de la même laine brune sous un sommet plus pâle. Lames crème puis cannelle. Fait rare chez un inocybe, il pousse souvent sur bois de conifère très pourri, en forêt acide, humide et moussue. Seul le microscope écarte ses proches voisins.
summary:
  en: ["Woolly brown cap with upright scales", "Woolly stem", "Often on rotten wood"]
  fr: ["Chapeau brun laineux et hérissé", "Pied laineux", "Souvent sur bois pourri"]
lookAlikes:
  - id: inocybe-lacera
    distinguishingFeature:
      en: "Flatter, torn scales and a merely fibrous stem."
      fr: "Des mèches couchées, déchirées, et un pied seulement fibrilleux."
    reverseFeature:
      en: "Upright scales and a woolly stem."
      fr: "Des écailles dressées et un pied laineux."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [dark-brown, light-brown]
  host-tree: [spruce, pine, birch, beech, oak, alder]
  flesh-color: [white, brown]
  cap-surface: [scaly, hairy]
  cap-diameter: [under-6]
  stipe-ring: [absent, cobweb]
  stipe-color: [brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, white]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [scaly]
  smell: [mild, foul]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 2.8, colors: ['#5c402a', '#7e5e40'], scales: '#45301e', scaleKind: erect }
  hymenophore: { color: '#a2825a', attachment: notched, spacing: medium }
  stipe: { height: 4.2, width: 0.45, colors: ['#bca07c', '#7c5c3e'], scales: '#563c26' }
