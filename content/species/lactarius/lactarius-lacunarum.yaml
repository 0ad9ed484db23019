id: lactarius-lacunarum
edition: full
sciName: Lactarius lacunarum
authority: "(Romagn.) J.E. Lange ex Hora"
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: []
  fr: [Lactaire des bourbiers]
  it: []
  de: [Pfützen-Milchling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 701
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Slightly acrid, and not rated by the lists consulted."
  fr: "Un peu âcre, et non évalué par les listes consultées."
description:
  en: >-
    Look for this milkcap on the mud of dried-out ponds and ditches, under willow, alder, birch, aspen or oak. Its smooth cap, 2 to 7 cm across, is orange-brown to brick and soon sunken. The gills are cream, then reddish ochre, and the stem matches the cap. The white milk slowly turns pale yellow on a tissue.
  fr: >-
    Ce lactaire se cherche sur la vase des mares et des fossés asséchés, sous saules, aulnes, bouleaux, trembles ou chênes. Le chapeau lisse, de 2 à 7 cm, brun orangé à brique, se déprime vite. Les lames sont crème puis ocre roussâtre, et le pied a la couleur du chapeau. Le lait blanc jaunit lentement et faiblement sur un mouchoir.
summary:
  en: ["Orange-brown cap", "Milk slowly yellowing", "In dried-out ponds and ditches"]
  fr: ["Chapeau brun orangé", "Lait lentement jaunissant", "Mares et fossés asséchés"]
lookAlikes:
  - id: lactarius-tabidus
    distinguishingFeature:
      en: "A paler cap, wrinkled around the centre."
      fr: "Un chapeau plus pâle, ridé autour du centre."
    reverseFeature:
      en: "A darker, smoother cap, on bare mud."
      fr: "Un chapeau plus foncé et plus lisse, sur la vase."
traits:
  hymenophore: [gills]
  cap-color: [orange, light-brown, red, dark-brown]
  host-tree: [other-broadleaf, oak, birch, poplar, alder]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [orange, brown]
  stipe-width: [3-to-10]
  gill-color: [white, yellow]
  spore-print: [white]
  smell: [mild, fruity]
  cap-margin: [plain, striate]
  flesh-color-change: [none, yellow]
  flesh-color: [white, brown]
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
  cap-shape: [funnel, convex, umbonate]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 4.5, colors: ['#984c28', '#bc7440'] }
  hymenophore: { color: '#e4c090', attachment: subdecurrent, latex: '#f6f3ea' }
  stipe: { height: 3.8, width: 0.8, colors: ['#c4844c', '#a86434'] }
