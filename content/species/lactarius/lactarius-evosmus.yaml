id: lactarius-evosmus
edition: full
sciName: Lactarius evosmus
authority: "Kühner & Romagn."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Fruity Milkcap]
  fr: [Lactaire à odeur de pomme]
  it: []
  de: [Blasser Zonen-Milchling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 310
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Very acrid despite its pleasant smell; it is not eaten."
  fr: "Très âcre malgré son odeur agréable, il ne se consomme pas."
description:
  en: >-
    A firm, pale milkcap that smells strongly of apples. The cap, 5 to 12 cm across, is cream to straw yellow with only faint zones and a hairless, inrolled edge. The gills are cream, later pinkish ochre, and the short stem is whitish and normally without pits. The white milk does not change. It grows with oak, poplar and willow on chalky soil.
  fr: >-
    Lactaire ferme et pâle, à forte odeur de pomme. Le chapeau, de 5 à 12 cm, crème à jaune paille, n’est que faiblement zoné, avec une marge enroulée et glabre. Les lames sont crème puis ocre rosé, et le pied court, blanchâtre, est normalement sans fossettes. Le lait blanc ne change pas. Il pousse sous chênes, peupliers et saules, sur sol calcaire.
summary:
  en: ["Pale, faintly zoned cap", "Strong apple smell", "Short stem without pits"]
  fr: ["Chapeau pâle à peine zoné", "Forte odeur de pomme", "Pied court sans fossettes"]
lookAlikes:
  - id: lactarius-zonarius
    distinguishingFeature:
      en: "A more orange, clearly zoned cap with a downy young edge."
      fr: "Un chapeau plus orangé, bien zoné, à marge d’abord duveteuse."
    reverseFeature:
      en: "A paler cap with a hairless edge."
      fr: "Un chapeau plus pâle, à marge glabre."
traits:
  hymenophore: [gills]
  cap-color: [yellow, white, light-brown]
  host-tree: [oak, poplar, other-broadleaf, beech]
  cap-surface: [zoned, viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white]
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
  gill-spacing: [crowded]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: funnel, diameter: 9, colors: ['#dcc48c', '#e8dcb4'], features: [inrolled], zones: '#d0b478' }
  hymenophore: { color: '#ead8b0', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded }
  stipe: { height: 4, width: 2, colors: ['#ece4cc'] }
