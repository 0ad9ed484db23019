id: russula-versicolor
edition: full
sciName: Russula versicolor
authority: "Jul. Schäff."
family: Russulaceae
order: Russulales
synonyms: [Russula blackfordiae]
commonNames:
  en: [Variable Brittlegill]
  fr: [Russule versicolore]
  it: []
  de: [Vielfarbiger Täubling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 271
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Slightly acrid when young, small, and not rated by the lists consulted."
  fr: "Un peu âcre dans la jeunesse, petite, et non évaluée par les listes consultées."
description:
  en: >-
    True to its name, the cap of 3 to 6 cm mixes wine pink, violet, olive and cream, usually with a darker or greener centre. The margin becomes lined. Its gills ripen pale ochre, and the soft white stem yellows with age. It grows only with birch, often on lawns and roadsides. The narrow spores confirm it under a microscope.
  fr: >-
    Fidèle à son nom, le chapeau de 3 à 6 cm mêle rose vineux, violet, olive et crème, avec un centre d’ordinaire plus sombre ou plus vert. La marge devient striée. Les lames sont ocre pâle à maturité et le pied blanc, tendre, jaunit avec l’âge. Strictement liée aux bouleaux, elle fréquente pelouses et bords de routes. Ses spores étroites la confirment au microscope.
summary:
  en: ["Small cap of mixed pink and olive", "Yellowing stem", "Under birch"]
  fr: ["Petit chapeau panaché de rose et d’olive", "Pied jaunissant", "Sous bouleaux"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [purple, pink, olive, light-brown]
  host-tree: [birch]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6]
  stipe-color: [white, yellow]
  stipe-width: [3-to-10, over-10]
  gill-color: [yellow, white]
  spore-print: [yellow]
  smell: [mild, fruity]
  cap-margin: [striate, plain]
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
  cap: { shape: depressed, diameter: 4.5, colors: ['#70704c', '#9c6c74', '#b88c90'], features: [striate] }
  hymenophore: { color: '#e8d498', attachment: adnate, hasEqualGills: true }
  stipe: { height: 4, width: 1, colors: ['#f0ece0', '#e4d498'] }
