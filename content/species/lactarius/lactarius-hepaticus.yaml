id: lactarius-hepaticus
edition: full
sciName: Lactarius hepaticus
authority: "Plowr."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Liver Milkcap]
  fr: [Lactaire hépatique]
  it: []
  de: [Später Milchling, Leberbrauner Milchling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 582
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Bitter and acrid, and not rated by the lists consulted."
  fr: "Amer et âcre, et non évalué par les listes consultées."
description:
  en: >-
    The smooth, matt cap, 3 to 7 cm wide, is the dull brown of liver, sometimes with an olive cast and a small boss. The gills are pinkish buff and the stem reddish brown. A drop of its white milk turns yellow on a tissue within a minute or two. It forms large troops late in the year under pines on acid sand.
  fr: >-
    Le chapeau lisse et mat, de 3 à 7 cm, est d’un brun de foie terne, parfois nuancé d’olive et un peu mamelonné. Les lames sont beige rosé et le pied brun-roux. Une goutte de son lait blanc jaunit sur un mouchoir en une à deux minutes. Il forme de grandes troupes en arrière-saison, sous les pins, sur sable acide.
summary:
  en: ["Dull liver-brown cap", "Milk yellowing on a tissue", "Late, under pines"]
  fr: ["Chapeau brun de foie terne", "Lait jaunissant sur un mouchoir", "Tardif, sous les pins"]
lookAlikes:
  - id: lactarius-rufus
    distinguishingFeature:
      en: "A redder cap and milk that stays white."
      fr: "Un chapeau plus roux et un lait immuable."
    reverseFeature:
      en: "A liver-brown cap and yellowing milk."
      fr: "Un chapeau brun de foie et un lait jaunissant."
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown, red]
  host-tree: [pine, spruce]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [brown, red]
  stipe-width: [3-to-10]
  gill-color: [yellow, pink, white]
  spore-print: [white]
  smell: [mild]
  cap-margin: [plain, striate]
  flesh-color-change: [none, yellow]
  flesh-color: [white, brown]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded, distant]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex, umbonate]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: papillate, diameter: 5, colors: ['#58382c', '#805840'] }
  hymenophore: { color: '#d8b48c', attachment: subdecurrent, latex: '#f6f3ea' }
  stipe: { height: 4.8, width: 0.8, colors: ['#a87050', '#885034'] }
