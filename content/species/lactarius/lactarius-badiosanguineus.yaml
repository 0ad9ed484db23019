id: lactarius-badiosanguineus
edition: full
sciName: Lactarius badiosanguineus
authority: "Kühner & Romagn."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: []
  fr: [Lactaire rouge sombre]
  it: []
  de: [Orangeblättriger Milchling, Braunroter Milchling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 459
fruitingMonths: [8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Bitterish, and not rated by the lists consulted."
  fr: "Un peu amer, et non évalué par les listes consultées."
description:
  en: >-
    The lustrous cap, 3 to 8 cm wide, is a deep mahogany to blood-brown, nearly black in the middle, where there is often a small point. Its ochre gills take on reddish tones, and the stem is red-brown. The white milk may yellow faintly on a tissue. It grows among moss in damp mountain forests of spruce and fir.
  fr: >-
    Le chapeau lustré, de 3 à 8 cm, est acajou foncé à brun sanguin, presque noir au centre, où pointe souvent une papille. Les lames ocre prennent des tons roussâtres et le pied est brun-rouge. Le lait blanc peut jaunir faiblement sur un mouchoir. Il pousse parmi les mousses, dans les pessières et sapinières humides de montagne.
summary:
  en: ["Lustrous mahogany cap", "Reddish-ochre gills", "Mountain spruce woods"]
  fr: ["Chapeau acajou lustré", "Lames ocre roussâtre", "Pessières de montagne"]
lookAlikes:
  - id: lactarius-rufus
    distinguishingFeature:
      en: "A dry, matt, paler brick-red cap."
      fr: "Un chapeau sec et mat, d’un roux plus clair."
    reverseFeature:
      en: "A dark, lustrous cap."
      fr: "Un chapeau sombre et lustré."
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, red]
  host-tree: [spruce]
  cap-surface: [dry, viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [brown, red, orange]
  stipe-width: [3-to-10, over-10]
  gill-color: [yellow, orange]
  spore-print: [white, yellow]
  smell: [mild]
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
  cap-shape: [funnel, umbonate, convex]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: papillate, diameter: 5.5, colors: ['#401814', '#7c2c1c'], features: [viscid] }
  hymenophore: { color: '#dcac78', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded }
  stipe: { height: 5.5, width: 1, colors: ['#a85434', '#8c3c24'] }
