id: lactarius-fulvissimus
edition: full
sciName: Lactarius fulvissimus
authority: "Romagn."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Tawny Milkcap]
  fr: [Lactaire fauve, Lactaire très fauve]
  it: []
  de: [Orangefuchsiger Milchling, Fuchsigbrauner Milchling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 680
fruitingMonths: [8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Mild, then unpleasant, and not rated by the lists consulted."
  fr: "Doux puis désagréable, et non évalué par les listes consultées."
description:
  en: >-
    A warm tawny-orange milkcap with a smooth cap 4 to 8 cm wide, redder brown at the sunken centre and paler towards the edge. The gills are cream, then orange-buff, and the stem darkens to brick below. Its white milk changes little. The smell is rubbery, like that of the Stinking Dapperling. It grows mostly under broadleaved trees on chalky soil.
  fr: >-
    Lactaire d’un fauve orangé chaud, à chapeau lisse de 4 à 8 cm, plus brun-roux au centre déprimé et plus pâle vers le bord. Les lames sont crème puis ocre orangé, et le pied fonce en brique vers le bas. Le lait blanc change peu. L’odeur, caoutchoutée, rappelle celle de la lépiote à crête. Il vient surtout sous feuillus, en sol calcaire.
summary:
  en: ["Tawny-orange cap, darker in the centre", "Rubbery smell", "Broadleaved woods on chalk"]
  fr: ["Chapeau fauve orangé à centre sombre", "Odeur de caoutchouc", "Feuillus sur calcaire"]
lookAlikes:
  - id: lactifluus-volemus
    distinguishingFeature:
      en: "A stout, velvety cap, floods of browning milk and a fishy smell."
      fr: "Un chapeau épais, velouté, un lait très abondant, brunissant, une odeur de poisson."
    reverseFeature:
      en: "A slighter build and milk that does not brown."
      fr: "Un port plus grêle et un lait non brunissant."
traits:
  hymenophore: [gills]
  cap-color: [orange, red, light-brown]
  host-tree: [beech, oak, hornbeam, other-broadleaf, spruce]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [orange, brown]
  stipe-width: [over-10, 3-to-10]
  gill-color: [yellow, white, orange]
  spore-print: [white, yellow]
  smell: [foul, chemical, mild]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white, orange-red]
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
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 6, colors: ['#9c4420', '#c87030', '#dc9850'] }
  hymenophore: { color: '#e8c490', attachment: subdecurrent, latex: '#f6f3ea' }
  stipe: { height: 5, width: 1.2, colors: ['#dca060', '#b06030'] }
