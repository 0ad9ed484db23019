id: russula-nitida
edition: full
sciName: Russula nitida
authority: "(Pers.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Russula betulina, Russula schoeffeli, Russula venosa]
commonNames:
  en: [Purple Swamp Brittlegill]
  fr: [Russule brillante des bouleaux, Russule brillante, Russule luisante]
  it: []
  de: [Milder Glanztäubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 506
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Mild but insubstantial, and not rated by the lists consulted."
  fr: "Douce mais inconsistante, et non évaluée par les listes consultées."
description:
  en: >-
    The glossy cap, 3 to 6 cm across, is wine red to purple, often fading, and strongly furrowed at the edge. Its spaced gills ripen straw yellow. The slender, fragile stem is usually flushed with pink. The flesh is mild and has no notable smell. It grows only with birch, in damp or boggy places and often in sphagnum.
  fr: >-
    Le chapeau brillant, de 3 à 6 cm, rouge vineux à pourpre, souvent pâlissant, est fortement cannelé au bord. Les lames espacées deviennent jaune paille. Le pied, élancé et fragile, est d’ordinaire lavé de rose. La chair est douce, sans odeur notable. Elle ne pousse qu’avec les bouleaux, dans les lieux humides ou tourbeux, souvent parmi les sphaignes.
summary:
  en: ["Glossy, furrowed wine-red cap", "Slender pink-flushed stem", "Wet birch woods"]
  fr: ["Chapeau vineux brillant et cannelé", "Pied élancé lavé de rose", "Boulaies humides"]
lookAlikes:
  - id: russula-betularum
    distinguishingFeature:
      en: "A pale pink cap, white gills and a white stem."
      fr: "Un chapeau rose pâle, des lames et un pied blancs."
    reverseFeature:
      en: "A wine-red cap and yellow gills."
      fr: "Un chapeau vineux et des lames jaunes."
traits:
  hymenophore: [gills]
  cap-color: [purple, red, pink]
  host-tree: [birch]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6]
  stipe-color: [white, red]
  stipe-width: [3-to-10, over-10]
  gill-color: [yellow, white]
  spore-print: [yellow]
  smell: [mild]
  cap-margin: [striate]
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
  cap: { shape: depressed, diameter: 4.8, colors: ['#602838', '#9c4858'], features: [viscid, striate] }
  hymenophore: { color: '#e8d498', attachment: adnate, hasEqualGills: true }
  stipe: { height: 6, width: 1.1, colors: ['#f0ece0', '#e4b4b8'] }
