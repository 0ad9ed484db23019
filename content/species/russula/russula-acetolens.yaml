id: russula-acetolens
edition: full
sciName: Russula acetolens
authority: "Rauschert"
family: Russulaceae
order: Russulales
synonyms: [Russula lutea]
commonNames:
  en: []
  fr: [Russule vinaigrée]
  it: []
  de: [Dotter-Täubling]
  es: []
references: [dgfm-taxref, fongibase, taxref-v18]
franceRecordCount: 461
fruitingMonths: [6, 7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Mild, but small and rated by none of the lists consulted."
  fr: "Douce, mais petite et évaluée par aucune des listes consultées."
description:
  en: >-
    A small, fragile brittlegill with a shiny cap 3 to 6 cm across, lemon to egg yellow and without red tints. The gills become a rich orange-yellow, in contrast with the soft white stem. As it ages or dries, the mild flesh gives off a whiff of vinegar. It grows in broadleaved woods in summer and early autumn.
  fr: >-
    Petite russule fragile à chapeau brillant de 3 à 6 cm, jaune citron à jaune d’œuf, sans nuance rouge. Les lames deviennent d’un jaune orangé soutenu qui tranche sur le pied blanc et mou. En vieillissant ou en séchant, la chair douce exhale une odeur de vinaigre. Elle pousse sous les feuillus, en été et au début de l’automne.
summary:
  en: ["Small shiny yellow cap", "Orange-yellow gills", "Vinegar smell when old"]
  fr: ["Petit chapeau jaune brillant", "Lames jaune orangé", "Odeur de vinaigre avec l’âge"]
lookAlikes:
  - id: russula-risigallina
    distinguishingFeature:
      en: "A matt cap, often reddish, and a rose scent when old."
      fr: "Un chapeau mat, souvent rougeâtre, et une odeur de rose avec l’âge."
    reverseFeature:
      en: "A shiny, pure yellow cap and a vinegar smell."
      fr: "Un chapeau brillant, jaune pur, et une odeur vinaigrée."
traits:
  hymenophore: [gills]
  cap-color: [yellow]
  host-tree: [oak, beech, hornbeam, birch]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6]
  stipe-color: [white]
  stipe-width: [3-to-10, over-10]
  gill-color: [yellow, orange]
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
  cap: { shape: depressed, diameter: 4.5, colors: ['#e4b828', '#ecd04c'], features: [viscid] }
  hymenophore: { color: '#e8b858', attachment: adnate, hasEqualGills: true }
  stipe: { height: 4.5, width: 1, colors: ['#f0ece0'] }
