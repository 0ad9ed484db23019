id: hericium-cirrhatum
edition: full
sciName: Hericium cirrhatum
authority: "(Pers.) Nikol."
family: Hericiaceae
order: Russulales
synonyms: [Creolophus cirrhatus, Dryodon cirrhatus]
commonNames:
  en: ["Tiered Tooth"]
  fr: [Créolophe ondulé]
  it: []
  de: [Dorniger Stachelbart]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 121
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Only one list rates it edible, and it is scarce. Leave it on the tree."
  fr: "Une seule liste le dit comestible, et il est peu commun. Laissez-le sur l’arbre."
description:
  en: >-
    Thick, irregular, shell-shaped shelves, each 4 to 10 cm across, grow fused in tiers. They are white to cream, later ochre, roughened on top by short sterile bristles and hung beneath with spines about 1 cm long. The flesh is soft and whitish. It grows on dead or wounded beech, birch and other broadleaved trees, from summer to autumn, and does not last long.
  fr: >-
    D’épaisses consoles irrégulières, en coquille, de 4 à 10 cm chacune, se soudent en étages. Blanches à crème puis ocre, elles sont hérissées dessus de courtes pointes stériles et garnies dessous d’aiguillons d’environ 1 cm. La chair est tendre, blanchâtre. Il pousse sur les hêtres, bouleaux et autres feuillus morts ou blessés, de l’été à l’automne, et ne dure guère.
summary:
  en: ["Cream shelves in tiers", "Bristly top and spines beneath", "On broadleaved wood"]
  fr: ["Consoles crème étagées", "Dessus hérissé, aiguillons dessous", "Sur bois de feuillus"]
traits:
  hymenophore: [spines]
  cap-color: [white, yellow, light-brown]
  host-tree: [beech, birch, oak, poplar, other-broadleaf]
  flesh-color: [white]
  cap-diameter: [6-to-12, over-12, under-6]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [fleshy]
  growth-form: [bracket]
  cap-surface: [hairy, scaly, dry]
  stipe-position: [lateral-or-absent]
morphology: { form: bracket, shape: thick, width: 8, colors: ['#e4d4b0', '#eee6d0'], waviness: 0.8, surface: rough, hymenophore: { kind: spines, color: '#eee4cc' }, flesh: { color: '#f0ebdd' } }
