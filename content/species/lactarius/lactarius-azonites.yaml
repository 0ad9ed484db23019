id: lactarius-azonites
edition: full
sciName: Lactarius azonites
authority: "(Bull.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Agaricus azonites]
commonNames:
  en: []
  fr: [Lactaire à pied blanc]
  it: []
  de: [Rauchfarbener Milchling]
  es: [Lactario azonado]
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 815
fruitingMonths: [7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Slightly acrid, and not rated by the lists consulted."
  fr: "Un peu âcre, et non évalué par les listes consultées."
description:
  en: >-
    The dry, suede-like cap, 4 to 9 cm across, is smoky grey to milky coffee, often with paler clouds. It contrasts with an almost white stem. The ochre gills are rather spaced, irregular and often linked by veins. The milk is white, but the cut flesh turns coral pink in a few minutes. It grows mainly with oak on rich soils.
  fr: >-
    Le chapeau sec et velouté, de 4 à 9 cm, gris fumée à café au lait, est souvent nuagé de plus clair. Il contraste avec un pied presque blanc. Les lames ocre, assez espacées et irrégulières, sont souvent interveinées. Le lait est blanc, mais la chair coupée devient rose corail en quelques minutes. Il pousse surtout sous les chênes, en sol riche.
summary:
  en: ["Suede-like grey-brown cap", "Whitish stem", "Flesh turning coral pink"]
  fr: ["Chapeau gris-brun velouté", "Pied blanchâtre", "Chair devenant rose corail"]
lookAlikes:
  - id: lactarius-fuliginosus
    distinguishingFeature:
      en: "A stem as brown as the cap."
      fr: "Un pied aussi brun que le chapeau."
    reverseFeature:
      en: "A whitish stem and irregular gills."
      fr: "Un pied blanchâtre et des lames irrégulières."
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown]
  host-tree: [oak, hornbeam, beech]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white]
  stipe-width: [over-10]
  gill-color: [yellow, white]
  spore-print: [yellow]
  smell: [mild, fruity]
  cap-margin: [plain]
  flesh-color-change: [pink-red]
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
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 7, colors: ['#988874', '#b4a690'], features: [velvety] }
  hymenophore: { color: '#e0c48c', attachment: subdecurrent, latex: '#f6f3ea' }
  stipe: { height: 5, width: 1.4, colors: ['#eee8d8'] }
  flesh: { change: '#e49080' }
