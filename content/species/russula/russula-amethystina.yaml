id: russula-amethystina
edition: full
sciName: Russula amethystina
authority: "Quél."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: []
  fr: [Russule améthyste]
  it: []
  de: [Amethyst-Täubling]
  es: []
references: [dgfm-taxref, fongibase, taxref-v18]
franceRecordCount: 509
fruitingMonths: [7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Mild and eaten locally with its twin, Russula turci, but unrated in the lists consulted."
  fr: "Douce et consommée localement avec sa jumelle, Russula turci, mais absente des listes consultées."
description:
  en: >-
    The matt cap, 4 to 9 cm wide, is amethyst to wine-lilac and often develops yellow blotches where rainwater has stood. The gills ripen light ochre. The white stem may smell faintly of iodine at the base. It grows under fir and spruce in the mountains. Only the spores, seen under a microscope, separate it reliably from Russula turci.
  fr: >-
    Le chapeau mat, de 4 à 9 cm, améthyste à lilas vineux, se marque souvent de taches jaunes là où l’eau de pluie a séjourné. Les lames deviennent ocre clair. Le pied blanc peut sentir faiblement l’iode à la base. Elle pousse en montagne sous sapins et épicéas. Seules les spores, vues au microscope, la séparent sûrement de Russula turci.
summary:
  en: ["Matt violet cap with yellow blotches", "Ochre gills", "Mountain fir and spruce"]
  fr: ["Chapeau violet mat taché de jaune", "Lames ocre", "Sapins et épicéas de montagne"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [purple, red, yellow]
  host-tree: [spruce, pine]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white]
  stipe-width: [over-10]
  gill-color: [yellow, white]
  spore-print: [yellow]
  smell: [mild, chemical]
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
  cap: { shape: depressed, diameter: 6.5, colors: ['#64405c', '#906480'], features: [velvety], mottle: '#c4ac64' }
  hymenophore: { color: '#e6d08c', attachment: adnate, hasEqualGills: true }
  stipe: { height: 5, width: 1.6, colors: ['#f0ece0'] }
