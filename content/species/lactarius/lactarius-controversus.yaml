id: lactarius-controversus
edition: full
sciName: Lactarius controversus
authority: "Pers."
family: Russulaceae
order: Russulales
synonyms: [Lactarius albidoroseus, Lactarius lateripes, Lactarius populinus]
commonNames:
  en: [Blushing Milkcap]
  fr: [Lactaire des peupliers, Lactaire à plages roses, Lactaire renversé]
  it: []
  de: [Rosascheckiger Milchling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 923
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Very acrid and bitter, and hard on the stomach."
  fr: "Très âcre et amer, il est indigeste."
description:
  en: >-
    A very large, ivory-white milkcap whose sticky, funnel-shaped cap, 10 to 25 cm across, is blotched or faintly ringed with wine pink. The crowded gills are a distinctive salmon pink. The stem is short and tapering, and the abundant acrid milk stays white. It grows in grass under poplars and willows, including creeping willow in dune slacks.
  fr: >-
    Très grand lactaire blanc ivoire dont le chapeau visqueux, en entonnoir, de 10 à 25 cm, est taché ou vaguement cerclé de rose vineux. Les lames serrées sont d’un rose saumoné caractéristique. Le pied est court, atténué, et le lait, abondant et âcre, reste blanc. Il pousse dans l’herbe sous les peupliers et les saules, y compris le saule rampant des dunes.
summary:
  en: ["Large white cap blotched pink", "Crowded salmon-pink gills", "Under poplar or willow"]
  fr: ["Grand chapeau blanc taché de rose", "Lames serrées rose saumoné", "Sous peupliers ou saules"]
lookAlikes:
  - id: lactifluus-vellereus
    distinguishingFeature:
      en: "A dry, fleecy cap and spaced cream gills."
      fr: "Un chapeau sec, laineux, et des lames crème espacées."
    reverseFeature:
      en: "A sticky cap and crowded pink gills."
      fr: "Un chapeau visqueux et des lames roses serrées."
traits:
  hymenophore: [gills]
  cap-color: [white, pink]
  host-tree: [poplar, other-broadleaf]
  cap-surface: [viscid, dry, zoned]
  cap-diameter: [over-12, 6-to-12]
  stipe-color: [white]
  stipe-width: [over-10]
  gill-color: [pink]
  spore-print: [white, pink]
  smell: [mild, fruity]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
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
  cap: { shape: funnel, diameter: 17, colors: ['#e8dccc', '#f0eade'], features: [viscid, inrolled], mottle: '#d0949c' }
  hymenophore: { color: '#e8c0ac', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded }
  stipe: { height: 6, width: 3, colors: ['#f0ece0'], shape: tapering }
