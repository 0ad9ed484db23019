id: thelephora-anthocephala
edition: full
sciName: Thelephora anthocephala
authority: "(Bull.) Fr."
family: Thelephoraceae
order: Thelephorales
synonyms: [Phylacteria anthocephala, Merisma clavulare, Thelephora digitata]
commonNames:
  en: []
  fr: ["Théléphore à tête fleurie", "Théléphore à tête ramifiée"]
  it: []
  de: [Blumenartige Lederkoralle, Blumenartiger Erdwarzenpilz, Blumenartiger Warzenpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikidata]
franceRecordCount: 404
fruitingMonths: [7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Tough and wiry, with no rating in the lists consulted."
  fr: "Tenace et filandreux, non évalué dans les listes consultées."
description:
  en: >-
    A leathery little coral, 2 to 6 cm tall, whose short stalk divides into narrow, flattened branches. They are rusty to purplish brown, with whitish, toothed tips that open out like a flower. The brown flesh has no particular smell, unlike the stinking earthfan’s. It grows on the ground under beech, oak and other broadleaved trees, in summer and autumn.
  fr: >-
    Petit buisson coriace de 2 à 6 cm, dont le pied court se divise en rameaux étroits et aplatis. Rouille à brun pourpré, ils ont des extrémités blanchâtres et dentées, épanouies comme une fleur. La chair brune n’a pas d’odeur particulière, contrairement à celle du théléphore palmé. Il pousse au sol sous les hêtres, les chênes et d’autres feuillus, en été et en automne.
summary:
  en: ["Flattened, purple-brown branches", "Whitish, toothed tips", "Leathery and odourless"]
  fr: ["Rameaux aplatis brun pourpré", "Extrémités blanchâtres dentées", "Coriace et inodore"]
lookAlikes:
  - id: thelephora-penicillata
    distinguishingFeature:
      en: "Low, creeping tufts with long, brush-like white points."
      fr: "Des touffes basses et rampantes, à longues pointes blanches en pinceau."
    reverseFeature:
      en: "Upright, flattened branches on a stalk."
      fr: "Des rameaux aplatis, dressés sur un pied."
traits:
  hymenophore: [smooth]
  cap-color: [dark-brown, purple, gray, white]
  host-tree: [beech, oak, hornbeam, other-broadleaf]
  flesh-color: [brown]
  cap-diameter: [under-6]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [leathery]
  growth-form: [coral]
  coral-branching: [branches, leaves]
morphology: { form: coral, shape: crested, height: 4.5, width: 4, colors: ['#4c3630', '#6c5048', '#8c7468'], tipColor: '#e0d8cc', flesh: { color: '#64483c' } }
