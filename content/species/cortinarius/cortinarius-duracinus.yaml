id: cortinarius-duracinus
edition: full
sciName: Cortinarius duracinus
authority: "Fr."
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: []
  fr: [Cortinaire à pied dur]
  it: []
  de: [Spindeliger Wasserkopf, Wurzelnder Wasserkopf]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 266
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Unrated, and too like other brown webcaps to be considered as food. Do not eat."
  fr: "Non classé, et trop semblable à d’autres cortinaires bruns pour être envisagé en cuisine. Ne pas consommer."
description:
  en: "Dig it up to see the stiff, white, spindle-shaped stem tapering to a root. The smooth, bossed cap of 3 to 8 cm is red-brown when soaked and dries to a very pale ochre. The gills are cinnamon, the veil scanty and the smell weak. It grows in small groups under beech, oak or spruce, and belongs to a complex requiring microscopy."
  fr: "Il faut le déterrer pour voir son pied blanc, rigide, en fuseau radicant. Le chapeau lisse et mamelonné, de 3 à 8 cm, brun-roux une fois imbu, devient ocre très pâle en séchant. Lames cannelle, voile maigre, odeur faible. Il pousse en petits groupes sous hêtres, chênes ou épicéas et appartient à un complexe qui relève du microscope."
summary:
  en: ["Stiff, white, rooting stem", "Brown cap drying very pale"]
  fr: ["Pied blanc, rigide et radicant", "Chapeau brun devenant très pâle au sec"]
lookAlikes:
  - id: cortinarius-hinnuleus
    distinguishingFeature:
      en: "A brown stem with a white girdle, and an earthy smell."
      fr: "Un pied brun à bracelet blanc et une odeur terreuse."
    reverseFeature:
      en: "A plain white, rooting stem."
      fr: "Un pied blanc uni, radicant."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [light-brown, dark-brown, yellow, orange]
  host-tree: [oak, beech, chestnut, hornbeam, spruce, pine]
  flesh-color: [white, brown]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white]
  stipe-shape: [rooting]
  stipe-interior: [solid, hollow]
  gill-color: [brown]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, convex, bell]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [mild, radish]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 5.5, colors: ['#ccb088', '#a87448', '#986038'], features: [hygrophanous] }
  hymenophore: { color: '#a87848', attachment: adnate }
  stipe: { height: 8, width: 1.1, colors: ['#f0ece0', '#e8e0d0'], shape: rooting, ring: cortina }
  flesh: { color: '#e4d8c0' }
