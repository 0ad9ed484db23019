id: russula-risigallina
edition: full
sciName: Russula risigallina
authority: "(Batsch) Sacc."
family: Russulaceae
order: Russulales
synonyms: [Russula armeniaca, Russula chamaeleontina, Russula luteoalba, Russula luteorosella, Russula minutalis, Russula ochraceoalba]
commonNames:
  en: [Golden Brittlegill]
  fr: [Russule caméléon]
  it: []
  de: [Wechselfarbiger Dotter-Täubling, Ockerfarbiger Aprikosen-Täubling, Wechselfarbiger Täubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1523
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Mild, but small and not rated by the lists consulted."
  fr: "Douce, mais petite et non évaluée par les listes consultées."
description:
  en: >-
    A little chameleon, whose matt cap of 3 to 6 cm may be yellow, apricot, pink or red, often with a yellow centre and a rosy rim. The gills turn a rich orange-yellow, against a fragile white stem. When it begins to wither, the mild flesh smells of roses. It is common from summer in broadleaved woods, less so under conifers.
  fr: >-
    Petit caméléon dont le chapeau mat, de 3 à 6 cm, peut être jaune, abricot, rose ou rouge, souvent jaune au centre et rosé au bord. Les lames deviennent d’un beau jaune orangé, sur un pied blanc et fragile. Lorsqu’elle commence à se flétrir, la chair douce sent la rose. Commune dès l’été sous les feuillus, elle l’est moins sous les conifères.
summary:
  en: ["Small matt yellow to red cap", "Orange-yellow gills", "Rose scent when withering"]
  fr: ["Petit chapeau mat, jaune à rouge", "Lames jaune orangé", "Odeur de rose en se flétrissant"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [orange, yellow, red, pink]
  host-tree: [beech, oak, hornbeam, spruce]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-color: [white]
  stipe-width: [3-to-10, over-10]
  gill-color: [yellow, orange]
  spore-print: [yellow]
  smell: [mild, fruity]
  cap-margin: [plain, striate]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 4.5, colors: ['#e4bc4c', '#e0904c', '#d46c58'] }
  hymenophore: { color: '#e8b458', attachment: adnate, hasEqualGills: true }
  stipe: { height: 4.5, width: 0.9, colors: ['#f0ece0'] }
