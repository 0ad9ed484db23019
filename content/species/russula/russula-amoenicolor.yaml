id: russula-amoenicolor
edition: full
sciName: Russula amoenicolor
authority: "Romagn."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: []
  fr: [Russule panachée]
  it: []
  de: [Brätlings-Täubling]
  es: []
references: [dgfm-taxref, fongibase, taxref-v18]
franceRecordCount: 460
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Eaten locally around the Mediterranean, but not rated by the lists consulted."
  fr: "Consommée localement autour de la Méditerranée, mais non évaluée par les listes consultées."
description:
  en: >-
    Purple, brown and olive green run together on a dry, velvety cap 5 to 10 cm wide. The gills are cream to pale straw, and the firm stem is flushed with purplish pink. The mild flesh smells of cooked Jerusalem artichokes. It likes warmth, growing under oaks and pines mainly in the south and west. A microscope is needed to confirm it.
  fr: >-
    Pourpre, brun et vert olive se fondent sur un chapeau sec et velouté de 5 à 10 cm. Les lames sont crème à paille clair, et le pied ferme est lavé de rose pourpré. La chair douce sent le topinambour cuit. Thermophile, elle pousse sous les chênes et les pins, surtout dans le Midi et l’Ouest. Le microscope est nécessaire pour la confirmer.
summary:
  en: ["Velvety cap of purple and olive", "Pink-flushed stem", "Warm oak and pine woods"]
  fr: ["Chapeau velouté pourpre et olive", "Pied lavé de rose", "Chênaies et pinèdes chaudes"]
lookAlikes:
  - id: russula-amoena
    distinguishingFeature:
      en: "A smaller, carmine to violet cap."
      fr: "Un chapeau plus petit, carmin à violet."
    reverseFeature:
      en: "A larger cap mixed with olive."
      fr: "Un chapeau plus grand, mêlé d’olive."
traits:
  hymenophore: [gills]
  cap-color: [purple, olive, dark-brown, red]
  host-tree: [oak, pine, chestnut]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [red, purple, white]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [white, yellow]
  smell: [fishy, fruity]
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
  cap: { shape: depressed, diameter: 7.5, colors: ['#544830', '#68384c', '#80485c'], features: [velvety], mottle: '#687044' }
  hymenophore: { color: '#ecdeb0', attachment: adnate, hasEqualGills: true }
  stipe: { height: 5, width: 1.8, colors: ['#e4c8c8', '#c48ca0'] }
