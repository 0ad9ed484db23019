id: russula-turci
edition: full
sciName: Russula turci
authority: "Bres."
family: Russulaceae
order: Russulales
synonyms: [Russula murrillii]
commonNames:
  en: []
  fr: [Russule cocardée, Russule à odeur iodée]
  it: []
  de: [Jodoform-Täubling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1093
fruitingMonths: [8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked, though modest; discard the stem base, which smells of iodine."
  fr: "Comestible modeste, à cuire ; supprimez la base du pied, qui sent l’iode."
description:
  en: >-
    The cap, 4 to 9 cm wide, is wine-lilac to purple and dries matt, often with a darker ring around a sunken centre. Its gills ripen ochre. The white stem is soft with age and, at the very base, smells of iodoform, like an old pharmacy. The flesh is mild. It is mainly a pine species, also found with spruce, on poor soils.
  fr: >-
    Le chapeau, de 4 à 9 cm, lilas vineux à pourpre, devient mat en séchant et dessine souvent une cocarde sombre autour du centre déprimé. Les lames sont ocre à maturité. Le pied blanc s’amollit avec l’âge et sent l’iodoforme tout à la base, comme une vieille pharmacie. Chair douce. Elle vient surtout sous les pins, parfois les épicéas, sur sol pauvre.
summary:
  en: ["Matt purple cap with a darker ring", "Ochre gills", "Iodine smell at the stem base"]
  fr: ["Chapeau pourpre mat, à cocarde", "Lames ocre", "Odeur d’iode à la base du pied"]
lookAlikes:
  - id: russula-amethystina
    distinguishingFeature:
      en: "Yellow blotches on the cap, under fir and spruce; the spores decide."
      fr: "Des taches jaunes sur le chapeau, sous sapins et épicéas ; les spores tranchent."
    reverseFeature:
      en: "A dark-ringed cap, mostly under pine."
      fr: "Un chapeau cocardé, surtout sous pins."
traits:
  hymenophore: [gills]
  cap-color: [purple, red, dark-brown]
  host-tree: [pine, spruce]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white]
  stipe-width: [over-10]
  gill-color: [yellow, white]
  spore-print: [yellow]
  smell: [chemical, mild]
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
  cap: { shape: depressed, diameter: 6.5, colors: ['#443038', '#74445c', '#96687c'], features: [velvety] }
  hymenophore: { color: '#e4cc88', attachment: adnate, hasEqualGills: true }
  stipe: { height: 5, width: 1.6, colors: ['#f0ece0'] }
