id: russula-violeipes
edition: full
sciName: Russula violeipes
authority: "Quél."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Velvet Brittlegill]
  fr: [Russule à pied violet]
  it: []
  de: [Violettstieliger Pfirsichtäubling, Violettstieliger Täubling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 1154
fruitingMonths: [6, 7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "A good edible when cooked. Yellow-green caps call for a check that the stem has no ring or sac."
  fr: "Bon comestible une fois cuit. Sur les sujets jaune-vert, vérifiez l’absence d’anneau et de volve."
description:
  en: >-
    The dry, velvety cap, 4 to 9 cm wide, is lemon or greenish yellow, often clouded with purple like a peach and sometimes wholly wine-coloured. Its cream gills feel slightly greasy. The firm, powdery stem is usually flushed violet and narrows at the base. The mild flesh smells faintly of shellfish. It grows in summer on acid soil, mostly under beech and oak.
  fr: >-
    Le chapeau sec et velouté, de 4 à 9 cm, est jaune citron ou verdâtre, souvent nuagé de pourpre comme une pêche, parfois tout vineux. Les lames crème sont un peu grasses. Le pied, ferme, pruineux, atténué en bas, est d’ordinaire lavé de violet. La chair douce sent légèrement les crustacés. Elle pousse en été sur sol acide, surtout sous hêtres et chênes.
summary:
  en: ["Velvety yellow cap clouded with purple", "Violet-flushed stem", "Faint shellfish smell"]
  fr: ["Chapeau velouté jaune nuagé de pourpre", "Pied lavé de violet", "Légère odeur de crustacés"]
lookAlikes:
  - id: amanita-phalloides
    distinguishingFeature:
      en: "A silky cap, free white gills and a sac around the stem base."
      fr: "Un chapeau soyeux, des lames blanches libres et une volve en sac."
    reverseFeature:
      en: "A velvety cap and a brittle, tapering stem with no ring or sac."
      fr: "Un chapeau velouté, un pied cassant et atténué, sans anneau ni volve."
traits:
  hymenophore: [gills]
  cap-color: [yellow, purple, olive, red]
  host-tree: [beech, oak, chestnut, spruce, pine]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [purple, white, red]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [white, yellow]
  smell: [fishy, mild]
  cap-margin: [plain]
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
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7, colors: ['#d4c45c', '#ccbc6c'], features: [velvety], mottle: '#985c74' }
  hymenophore: { color: '#eee4bc', attachment: adnate, hasEqualGills: true, spacing: crowded }
  stipe: { height: 5.5, width: 1.8, colors: ['#ece4dc', '#a878a0'], shape: tapering }
