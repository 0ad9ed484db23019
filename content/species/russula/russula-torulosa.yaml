id: russula-torulosa
edition: full
sciName: Russula torulosa
authority: "Bres."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Brawny Brittlegill]
  fr: [Russule des pinèdes, Russule épaisse, Russule trapue]
  it: []
  de: [Wolfstäubling, Gedrungener Täubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 496
fruitingMonths: [9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Acrid, and liable to upset the stomach like its close relatives."
  fr: "Âcre, elle peut déranger l’estomac comme ses proches parentes."
description:
  en: >-
    A stocky brittlegill with a shiny, dark purple to wine-red cap 4 to 10 cm wide. The gills are cream, later pale ochre, never lemon yellow. Its short, thick stem is coloured violet-red under a light bloom. The firm, acrid flesh smells of raw apples. It grows with pines on chalky or sandy ground, especially near coasts and in the south.
  fr: >-
    Russule trapue à chapeau luisant de 4 à 10 cm, pourpre sombre à rouge vineux. Les lames sont crème puis ocre pâle, jamais jaune citron. Le pied, court et épais, est coloré de rouge violacé sous une légère pruine. La chair ferme et âcre sent la pomme crue. Elle pousse sous les pins, sur calcaire ou sable, surtout sur le littoral et dans le Midi.
summary:
  en: ["Shiny dark purple cap", "Short violet-red stem", "Apple smell, under pines"]
  fr: ["Chapeau pourpre sombre luisant", "Pied court rouge violacé", "Odeur de pomme, sous les pins"]
lookAlikes:
  - id: russula-sardonia
    distinguishingFeature:
      en: "Lemon-yellow gills and a longer stem."
      fr: "Des lames citron et un pied plus long."
    reverseFeature:
      en: "Cream gills and a short stem."
      fr: "Des lames crème et un pied court."
traits:
  hymenophore: [gills]
  cap-color: [purple, red]
  host-tree: [pine]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [purple, red]
  stipe-width: [over-10]
  gill-color: [white, yellow]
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
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7, colors: ['#401828', '#782844'], features: [viscid] }
  hymenophore: { color: '#ece0b8', attachment: adnate, hasEqualGills: true }
  stipe: { height: 4.2, width: 2.1, colors: ['#b06c88', '#9c5070'] }
