id: gymnopus-androsaceus
edition: full
sciName: Gymnopus androsaceus
authority: "(L.) Della Magg. & Trassin."
family: Omphalotaceae
order: Agaricales
synonyms: [Agaricus androsaceus, Marasmius androsaceus, Setulipes androsaceus, Androsaceus vulgaris]
commonNames:
  en: ["Horsehair Parachute", "Horsehair Fungus"]
  fr: [Marasme androsace]
  it: []
  de: [Rosshaar-Schwindling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist]
franceRecordCount: 707
fruitingMonths: [4, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Minute and wiry, of no use as food."
  fr: "Minuscule et filiforme, sans usage alimentaire."
description:
  en: >-
    The stem is just like a horsehair: black, shiny, tough and less than a millimetre thick. It carries a wrinkled, pinkish-brown cap of 4 to 10 mm with a darker centre. The distant gills are the same colour and join the stem directly. Black threads run through the litter around it. Odourless, it grows on needles, twigs and dead heather, mainly in summer and autumn.
  fr: >-
    Le pied a tout d’un crin de cheval : noir, luisant, tenace, épais de moins d’un millimètre. Il porte un chapeau ridé de 4 à 10 mm, brun rosé, plus foncé au centre. Les lames, espacées et concolores, s’insèrent directement sur le pied. Des filaments noirs parcourent la litière alentour. Inodore, il pousse sur les aiguilles, les brindilles et la bruyère morte, surtout en été et en automne.
summary:
  en: ["Shiny black, hair-like stem", "Wrinkled pinkish-brown cap", "No smell"]
  fr: ["Pied noir luisant, comme un crin", "Chapeau brun rosé ridé", "Aucune odeur"]
lookAlikes:
  - id: gymnopus-perforans
    distinguishingFeature:
      en: "A dull, velvety stem and a smell of rotten cabbage."
      fr: "Un pied mat et velouté, une odeur de chou pourri."
    reverseFeature:
      en: "A glossy stem and no smell."
      fr: "Un pied luisant et aucune odeur."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, pink, dark-brown]
  host-tree: [spruce, pine, larch, birch, oak]
  flesh-color-change: [none]
  flesh-color: [white, brown]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [black]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [leathery]
  gill-color: [pink, brown, white]
  gill-attachment: [attached]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 0.9, colors: ['#74483a','#b8927c'], features: [grooved] }
  hymenophore: { color: '#c4a490', attachment: adnate, spacing: distant }
  stipe: { height: 4, width: 0.05, colors: ['#3a2a24','#221e1c'] }
