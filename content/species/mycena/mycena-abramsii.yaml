id: mycena-abramsii
edition: full
sciName: Mycena abramsii
authority: "(Murrill) Murrill"
family: Mycenaceae
order: Agaricales
synonyms: [Mycena praecox]
commonNames:
  en: []
  fr: [Mycène printanière]
  it: []
  de: [Voreilender Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 281
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Of unrecorded edibility, like most grey bonnets; do not eat."
  fr: "De comestibilité inconnue, comme la plupart des mycènes grises ; à ne pas consommer."
description:
  en: >-
    One of the earliest bonnets, appearing from spring onwards on mossy stumps and woody debris. The conical cap, 1 to 3 cm wide, is grey-brown, darker at the centre and lined. The gills are pale grey, and the smooth, fragile stem is watery when fresh. Any smell of bleach is usually weak. Only its long, cylindrical spores and other microscopic features confirm it.
  fr: >-
    C’est l’une des mycènes les plus précoces : elle paraît dès le printemps sur les souches moussues et les débris ligneux. Chapeau conique de 1 à 3 cm, strié, gris-brun à centre plus foncé. Lames gris pâle ; pied lisse, fragile, aqueux à l’état frais. L’odeur chlorée, si elle existe, reste faible. Seul le microscope la confirme, notamment par ses longues spores cylindriques.
summary:
  en: ["Conical grey-brown cap", "Fragile, watery stem", "On dead wood from spring"]
  fr: ["Chapeau conique gris-brun", "Pied fragile et aqueux", "Sur bois mort dès le printemps"]
lookAlikes:
  - id: mycena-stipata
    distinguishingFeature:
      en: "Dense tufts on conifer wood and a strong bleach smell."
      fr: "Des touffes denses sur bois de conifères et une forte odeur de Javel."
    reverseFeature:
      en: "Small groups, mostly on broadleaf wood, with a weak smell."
      fr: "De petits groupes, surtout sur feuillus, à odeur faible."
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, dark-brown]
  host-tree: [oak, beech, hornbeam, chestnut, birch, other-broadleaf, alder, poplar, spruce]
  flesh-color-change: [none]
  flesh-color: [white, gray]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [gray, brown, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood, soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [white, gray]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none, clear]
  volva: [none]
  cap-shape: [bell, umbonate]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild, chemical, radish]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 2.2, colors: ['#5e5246','#8e8474','#c2baaa'], features: [striate] }
  hymenophore: { color: '#d8d4ca', attachment: notched, spacing: medium }
  stipe: { height: 6, width: 0.2, colors: ['#c6c0b4','#8e8474'] }
