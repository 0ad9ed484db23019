id: russula-queletii
edition: full
sciName: Russula queletii
authority: "Fr."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Fruity Brittlegill]
  fr: [Russule de Quélet, Russule à pied rouge groseille]
  it: []
  de: [Stachelbeer-Täubling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 1029
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Acrid and irritant, causing gastrointestinal upset within a few hours."
  fr: "Âcre et irritante, elle cause des troubles gastro-intestinaux en quelques heures."
description:
  en: >-
    A strong scent of stewed apples or gooseberries marks this rather fragile brittlegill. The cap, 4 to 8 cm across, is wine red to purple and fades with olive tints. The gills are whitish, then cream, and the whole stem is carmine beneath a pale bloom. The flesh is acrid. It forms troops under spruce, especially on chalky soils.
  fr: >-
    Une nette odeur de compote de pommes ou de groseille signale cette russule assez fragile. Le chapeau, de 4 à 8 cm, rouge vineux à pourpre, se décolore avec des tons olivâtres. Les lames sont blanchâtres puis crème, et tout le pied est carmin sous une pruine pâle. Chair âcre. Elle vient en troupes sous les épicéas, surtout en terrain calcaire.
summary:
  en: ["Wine-red cap and carmine stem", "Smell of stewed apples", "Under spruce"]
  fr: ["Chapeau vineux et pied carmin", "Odeur de compote de pommes", "Sous épicéas"]
lookAlikes:
  - id: russula-sardonia
    distinguishingFeature:
      en: "Lemon-yellow gills and hard flesh, under pine."
      fr: "Des lames citron et une chair dure, sous pins."
    reverseFeature:
      en: "Cream gills and softer flesh, under spruce."
      fr: "Des lames crème et une chair plus tendre, sous épicéas."
  - id: russula-xerampelina
    distinguishingFeature:
      en: "Browning flesh that smells of shellfish."
      fr: "Une chair brunissante à odeur de crustacés."
    reverseFeature:
      en: "A smell of stewed fruit."
      fr: "Une odeur de compote."
traits:
  hymenophore: [gills]
  cap-color: [purple, red, olive, yellow]
  host-tree: [spruce, pine]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [red, purple]
  stipe-width: [over-10, 3-to-10]
  gill-color: [white, yellow]
  spore-print: [yellow, white]
  smell: [fruity]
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
  cap: { shape: depressed, diameter: 6, colors: ['#4c2430', '#80304a', '#9a5464'], features: [viscid] }
  hymenophore: { color: '#ece2c0', attachment: adnate, hasEqualGills: true }
  stipe: { height: 6, width: 1.4, colors: ['#b85c74', '#a84860'] }
