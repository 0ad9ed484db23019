id: lactarius-quietus
edition: full
sciName: Lactarius quietus
authority: "(Fr.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Agaricus quietus]
commonNames:
  en: [Oakbug Milkcap]
  fr: [Lactaire tranquille]
  it: []
  de: [Eichen-Milchling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 3258
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Bitterish and oily-smelling; no list consulted rates it edible."
  fr: "Un peu amer et d’odeur huileuse ; aucune liste consultée ne le dit comestible."
description:
  en: >-
    Abundant wherever there are oaks, it has a dry, dull reddish-brown cap 4 to 9 cm across, with faint darker zones or spots. The gills are pale, then cinnamon, and the stem darkens to wine brown at the base. The milk is cream rather than pure white. Its oily smell is traditionally likened to bugs or wet laundry.
  fr: >-
    Abondant partout où il y a des chênes, il a un chapeau sec de 4 à 9 cm, brun-roux terne, marqué de vagues zones ou taches plus sombres. Les lames sont pâles puis cannelle, et le pied fonce en brun vineux à la base. Le lait est crème plutôt que blanc pur. Son odeur huileuse est classiquement comparée à celle de la punaise ou du linge mouillé.
summary:
  en: ["Dull red-brown, faintly zoned cap", "Cream milk and an oily smell", "Under oak"]
  fr: ["Chapeau brun-roux terne, peu zoné", "Lait crème et odeur de punaise", "Sous chênes"]
lookAlikes:
  - id: lactarius-subdulcis
    distinguishingFeature:
      en: "An unzoned cap and pure white milk, under beech."
      fr: "Un chapeau non zoné et un lait blanc pur, sous hêtres."
    reverseFeature:
      en: "A faintly zoned cap and cream milk, under oak."
      fr: "Un chapeau un peu zoné et un lait crème, sous chênes."
  - id: lactarius-chrysorrheus
    distinguishingFeature:
      en: "A paler cap and milk that turns bright yellow."
      fr: "Un chapeau plus pâle et un lait virant au jaune vif."
    reverseFeature:
      en: "Cream milk that does not change."
      fr: "Un lait crème immuable."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, red, dark-brown]
  host-tree: [oak]
  cap-surface: [dry, zoned]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [brown, red]
  stipe-width: [over-10, 3-to-10]
  gill-color: [white, pink, brown]
  spore-print: [white, yellow]
  smell: [foul]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white, brown]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 6.5, colors: ['#946048', '#b08468'], zones: '#845038' }
  hymenophore: { color: '#e0c0a0', attachment: subdecurrent, latex: '#f6f1de', spacing: crowded }
  stipe: { height: 5.5, width: 1.2, colors: ['#b48464', '#7c4434'] }
