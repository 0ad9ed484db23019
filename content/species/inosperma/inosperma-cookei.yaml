id: inosperma-cookei
edition: full
sciName: Inosperma cookei
authority: "(Bres.) Matheny & Esteve-Rav."
family: Inocybaceae
order: Agaricales
synonyms: [Inocybe cookei]
commonNames:
  en: [Straw Fibrecap]
  fr: [Inocybe de Cooke, Inocybe à odeur de miel]
  it: []
  de: ["Knolliger Risspilz", "Strohgelber Risspilz"]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 791
fruitingMonths: [7, 8, 9, 10]
edibility: toxic
edibilityNote:
  en: "Listed as poisonous like the other fibrecaps, and very close in looks to species rich in muscarine."
  fr: "Classé toxique comme les autres inocybes, et d’aspect très proche d’espèces riches en muscarine."
description:
  en: >-
    The straw-yellow cap, 2 to 5 cm wide, is conical and then bossed, with silky radial fibres that part at the edge. The stem is whitish to straw, unpowdered, and sits on a neat rimmed bulb. Fresh specimens smell of honey. The gills pass from pale grey to ochre-brown. It is frequent under broadleaf trees, less so under conifers, in summer and autumn.
  fr: >-
    Chapeau jaune paille de 2 à 5 cm, conique puis mamelonné, à fibrilles radiales soyeuses s’écartant au bord. Le pied blanchâtre à paille, non pruineux, repose sur un bulbe nettement marginé. Les exemplaires frais sentent le miel. Lames gris pâle puis brun ocré. Fréquent sous feuillus, plus rare sous conifères, en été et en automne.
summary:
  en: ["Straw-yellow fibrous cap", "Rimmed bulb", "Smell of honey"]
  fr: ["Chapeau jaune paille fibrilleux", "Bulbe marginé", "Odeur de miel"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [rimmed-bulb]
  cap-color: [yellow, light-brown]
  host-tree: [beech, oak, hornbeam, birch, chestnut, spruce, pine]
  flesh-color: [white, yellow]
  cap-surface: [fibrous, cracked]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [white, yellow]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, gray, white, yellow]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [umbonate, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [fruity, mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 3.8, colors: ['#c49e52', '#d8bc76'], fibrils: '#b08c44' }
  hymenophore: { color: '#b6a278', attachment: notched, spacing: crowded }
  stipe: { height: 5.5, width: 0.6, colors: ['#ece2c4', '#dfcb96', '#eee8d8'], shape: rimmed-bulb }
