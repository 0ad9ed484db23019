id: russula-lepida
edition: full
sciName: Russula lepida
authority: "Fr."
family: Russulaceae
order: Russulales
synonyms: [Russula lactea, Russula rosacea, Russula rosea]
commonNames:
  en: [Rosy Brittlegill]
  fr: [Russule jolie]
  it: []
  de: [Harter Zinnober-Täubling]
  es: [Coloradito]
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 2184
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Hard and slightly bitter; eaten by some, but unrated in the lists consulted."
  fr: "Dure et un peu amère ; parfois consommée, mais absente des listes consultées."
description:
  en: >-
    As hard as an unripe apple, this brittlegill has a dry, velvety cap 4 to 11 cm wide, vermilion to rose red and sometimes bleached in patches. The skin will not peel. The gills are pale cream and the stem is usually flushed pink. The flesh has a flavour of cedar pencils or menthol. It is common under beech and oak.
  fr: >-
    Dure comme une pomme verte, cette russule a un chapeau sec et velouté de 4 à 11 cm, vermillon à rouge rosé, parfois décoloré par plages. La cuticule ne se pèle pas. Les lames sont crème pâle et le pied est d’ordinaire lavé de rose. La chair a une saveur de bois de crayon ou de menthol. Elle est commune sous hêtres et chênes.
summary:
  en: ["Matt red cap that will not peel", "Very hard flesh", "Pink-flushed stem"]
  fr: ["Chapeau rouge mat, non pelable", "Chair très dure", "Pied lavé de rose"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [red, pink, white]
  host-tree: [beech, oak, chestnut, hornbeam]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [red, white]
  stipe-width: [over-10]
  gill-color: [white]
  spore-print: [white]
  smell: [mild]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8, colors: ['#c43838', '#d4585c'], features: [velvety] }
  hymenophore: { color: '#f0e8d0', attachment: adnate, hasEqualGills: true, spacing: crowded }
  stipe: { height: 5.5, width: 2.2, colors: ['#f0e4dc', '#e098a0'] }
