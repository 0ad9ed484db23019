id: russula-cavipes
edition: full
sciName: Russula cavipes
authority: "Britzelm."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: []
  fr: [Russule à pied creux]
  it: []
  de: [Hohlstieliger Täubling]
  es: []
references: [dgfm-taxref, fongibase, taxref-v18]
franceRecordCount: 1007
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Acrid, like the brittlegills that cause stomach upsets."
  fr: "Âcre, comme les russules responsables de troubles digestifs."
description:
  en: >-
    A fragile species with a shiny cap of 3 to 7 cm in muddled shades of violet, greyish pink and olive. The rather spaced gills are whitish to cream. The white stem yellows from the base and soon becomes hollow. Its acrid flesh smells of geranium leaves and turns pink with ammonia. It grows in damp mountain woods under fir, sometimes spruce.
  fr: >-
    Espèce fragile à chapeau luisant de 3 à 7 cm, aux teintes brouillées de violet, de rose grisâtre et d’olive. Les lames, assez espacées, sont blanchâtres à crème. Le pied blanc jaunit depuis la base et se creuse vite. La chair âcre sent le pélargonium et rosit à l’ammoniaque. Elle pousse dans les bois humides de montagne, sous sapins, parfois épicéas.
summary:
  en: ["Violet and olive cap", "Hollow, yellowing stem", "Geranium smell, under fir"]
  fr: ["Chapeau violet et olive", "Pied creux jaunissant", "Odeur de pélargonium, sous sapins"]
lookAlikes:
  - id: russula-queletii
    distinguishingFeature:
      en: "A carmine stem."
      fr: "Un pied carmin."
    reverseFeature:
      en: "A white stem that yellows."
      fr: "Un pied blanc jaunissant."
traits:
  hymenophore: [gills]
  cap-color: [purple, olive, pink, gray]
  host-tree: [spruce]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, yellow]
  stipe-width: [over-10, 3-to-10]
  gill-color: [white]
  spore-print: [white]
  smell: [spicy, fruity]
  cap-margin: [striate, plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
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
  cap: { shape: depressed, diameter: 5, colors: ['#5c5840', '#8c6070', '#a8808c'], features: [viscid, striate] }
  hymenophore: { color: '#eee6cc', attachment: adnate, hasEqualGills: true }
  stipe: { height: 5, width: 1.2, colors: ['#f0ece0', '#e4d49c'] }
