id: russula-cuprea
edition: full
sciName: Russula cuprea
authority: "Krombh."
family: Russulaceae
order: Russulales
synonyms: [Russula gigasperma, Russula urens, Russula vinosopurpurea]
commonNames:
  en: []
  fr: [Russule cuivrée, Russule brûlante, Russule lie-de-vin]
  it: []
  de: [Großsporiger Kupfer-Täubling, Purpurfleckiger Täubling, Scharfer Kupfer-Täubling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 307
fruitingMonths: [6, 7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Very acrid and likely to irritate the stomach; not for eating."
  fr: "Très âcre et probablement irritante : à ne pas consommer."
description:
  en: >-
    The shiny cap, 4 to 9 cm across, varies from copper and wine brown to olive, and has a furrowed edge when mature. Its gills become an intense orange-yellow. The stem is white and rather fragile, and the flesh burning hot. It grows under oak, hornbeam and beech on clay or chalk. A microscope is needed to tell it from related species.
  fr: >-
    Le chapeau brillant, de 4 à 9 cm, varie du cuivré et du brun vineux à l’olive ; sa marge est cannelée à maturité. Les lames prennent un jaune orangé intense. Le pied est blanc, assez fragile, et la chair brûlante. Elle pousse sous chênes, charmes et hêtres, sur argile ou calcaire. Le microscope est nécessaire pour la distinguer des espèces voisines.
summary:
  en: ["Coppery cap with a furrowed edge", "Intense orange-yellow gills", "Broadleaved woods on chalk"]
  fr: ["Chapeau cuivré à marge cannelée", "Lames jaune orangé intense", "Feuillus sur calcaire"]
lookAlikes:
  - id: russula-decipiens
    distinguishingFeature:
      en: "A fleshier, wine-pink cap with a cream centre."
      fr: "Un chapeau plus charnu, rose vineux à centre crème."
    reverseFeature:
      en: "A thinner, coppery cap with a furrowed edge."
      fr: "Un chapeau plus mince, cuivré, à marge cannelée."
traits:
  hymenophore: [gills]
  cap-color: [red, dark-brown, purple, olive, orange]
  host-tree: [oak, hornbeam, beech]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white]
  stipe-width: [over-10, 3-to-10]
  gill-color: [yellow, orange]
  spore-print: [yellow]
  smell: [mild, fruity]
  cap-margin: [striate, plain]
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
  cap: { shape: depressed, diameter: 6, colors: ['#7c5030', '#984c3c'], features: [viscid, striate] }
  hymenophore: { color: '#e4b050', attachment: adnate, hasEqualGills: true }
  stipe: { height: 5.5, width: 1.3, colors: ['#f0ece0'] }
