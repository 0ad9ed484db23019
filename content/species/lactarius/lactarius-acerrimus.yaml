id: lactarius-acerrimus
edition: full
sciName: Lactarius acerrimus
authority: "Britzelm."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Two spored Milkcap]
  fr: [Lactaire à lames interveinées]
  it: []
  de: [Queradriger Milchling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 365
fruitingMonths: [7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Extremely acrid, like the milkcaps that upset the stomach."
  fr: "Extrêmement âcre, comme les lactaires responsables de troubles digestifs."
description:
  en: >-
    The irregular, often lobed cap, 6 to 14 cm wide, is yellowish ochre with faint zones. Its pinkish-cream gills are crinkled and joined by cross-veins near the very short stem. The white milk is unchanging and burning hot, and the flesh smells fruity. It grows with oaks on chalk or clay, often in parks. Its two-spored basidia are unusual in the genus.
  fr: >-
    Le chapeau irrégulier, souvent lobé, de 6 à 14 cm, est ocre jaunâtre, vaguement zoné. Les lames crème rosé sont crispées et reliées par des veines près du pied très court. Le lait blanc, immuable, est brûlant, et la chair a une odeur fruitée. Il vient sous les chênes, sur calcaire ou argile, souvent dans les parcs. Ses basides bisporiques sont exceptionnelles dans le genre.
summary:
  en: ["Lobed, faintly zoned ochre cap", "Gills crinkled near the stem", "Very short stem, under oak"]
  fr: ["Chapeau ocre lobé, peu zoné", "Lames crispées près du pied", "Pied très court, sous chênes"]
lookAlikes:
  - id: lactarius-zonarius
    distinguishingFeature:
      en: "Clearer orange zones and gills without cross-veins."
      fr: "Des zones orangées plus nettes et des lames non interveinées."
    reverseFeature:
      en: "Gills crinkled and joined near the stem."
      fr: "Des lames crispées et anastomosées près du pied."
traits:
  hymenophore: [gills]
  cap-color: [yellow, light-brown]
  host-tree: [oak]
  cap-surface: [zoned, viscid, dry]
  cap-diameter: [6-to-12, over-12]
  stipe-color: [white, yellow]
  stipe-width: [over-10]
  gill-color: [white, yellow, pink]
  spore-print: [yellow]
  smell: [fruity]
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
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded, distant]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [smooth, pitted]
morphology:
  form: gilled
  cap: { shape: funnel, diameter: 10, colors: ['#d0ac64', '#e0c88c'], features: [wavy, inrolled], zones: '#c49c58' }
  hymenophore: { color: '#e8d0a8', attachment: subdecurrent, latex: '#f6f3ea' }
  stipe: { height: 4.7, width: 2.2, colors: ['#e8dcbc'] }
