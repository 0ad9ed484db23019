id: lactarius-acris
edition: full
sciName: Lactarius acris
authority: "(Bolton) Gray"
family: Russulaceae
order: Russulales
synonyms: [Agaricus acris, Lactarius pudibundus]
commonNames:
  en: [Raspberry Milkcap]
  fr: [Lactaire âcre]
  it: []
  de: [Rosaanlaufender Milchling, Rosaverfärbender Milchling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 339
fruitingMonths: [7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Very acrid, and not rated by the lists consulted."
  fr: "Très âcre, et non évalué par les listes consultées."
description:
  en: >-
    Its white milk turns bright pink within seconds, even on a knife blade, which no other European milkcap does so fast. The cap, 4 to 8 cm across, is pale buff to smoky brown, often marbled, and slimy when wet. The gills are ochre-cream and the tapering stem whitish. It is an uncommon species of beech woods on limestone.
  fr: >-
    Son lait blanc devient rose vif en quelques secondes, même isolé sur une lame de couteau, plus vite que chez tout autre lactaire européen. Le chapeau, de 4 à 8 cm, beige pâle à brun fumée, souvent marbré, est visqueux par temps humide. Les lames sont crème ochracé et le pied, atténué, blanchâtre. Espèce peu commune des hêtraies sur calcaire.
summary:
  en: ["White milk turning pink in seconds", "Sticky, marbled brown cap", "Beech on limestone"]
  fr: ["Lait blanc rosissant en quelques secondes", "Chapeau brun marbré, visqueux", "Hêtres sur calcaire"]
lookAlikes:
  - id: lactarius-fuliginosus
    distinguishingFeature:
      en: "A dry cap, a brown stem, and milk that reddens only on the flesh."
      fr: "Un chapeau sec, un pied brun et un lait ne rosissant que sur la chair."
    reverseFeature:
      en: "A sticky cap and milk that turns pink by itself."
      fr: "Un chapeau visqueux et un lait rosissant même isolé."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, gray, dark-brown, white]
  host-tree: [beech, oak]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white]
  stipe-width: [over-10]
  gill-color: [yellow, white]
  spore-print: [yellow]
  smell: [mild]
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
  latex: [white, orange-red]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 6.5, colors: ['#8c7458', '#b8a484'], features: [viscid], mottle: '#d8ccb0' }
  hymenophore: { color: '#e4cc9c', attachment: subdecurrent, latex: '#e88c94' }
  stipe: { height: 5.5, width: 1.4, colors: ['#ece4d0'] }
  flesh: { change: '#e08088' }
