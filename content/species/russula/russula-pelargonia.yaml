id: russula-pelargonia
edition: full
sciName: Russula pelargonia
authority: "Niolle"
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Pelargonium Brittlegill]
  fr: [Russule à odeur de géranium, Russule à odeur de Pélargonium]
  it: []
  de: [Espen-Täubling, Geranien-Täubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 263
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Acrid and very small; not for eating."
  fr: "Âcre et très petite : à ne pas consommer."
description:
  en: >-
    Crushed geranium leaves are exactly what this small, fragile brittlegill smells of. Its cap, 2 to 5 cm across, is dull purple, greyish pink or partly olive, with a lined margin. The gills are cream, and the white stem greys slightly. The flesh is acrid. It favours aspen and other poplars on damp clay, and close relatives must be excluded with a microscope.
  fr: >-
    Cette petite russule fragile sent exactement la feuille de pélargonium froissée. Le chapeau, de 2 à 5 cm, pourpre terne, rose grisâtre ou en partie olive, est strié à la marge. Les lames sont crème et le pied blanc grisonne un peu. Chair âcre. Elle affectionne trembles et autres peupliers sur argile humide ; le microscope permet d’écarter ses proches parentes.
summary:
  en: ["Strong geranium smell", "Small dull purple cap", "Often under aspen"]
  fr: ["Forte odeur de pélargonium", "Petit chapeau pourpre terne", "Souvent sous trembles"]
lookAlikes:
  - id: russula-fragilis
    distinguishingFeature:
      en: "Toothed white gills and a smell of sweets."
      fr: "Des lames blanches denticulées et une odeur de bonbon."
    reverseFeature:
      en: "Cream gills and a geranium smell."
      fr: "Des lames crème et une odeur de pélargonium."
traits:
  hymenophore: [gills]
  cap-color: [purple, pink, olive, gray]
  host-tree: [poplar, oak, hornbeam]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6]
  stipe-color: [white, gray]
  stipe-width: [3-to-10]
  gill-color: [white]
  spore-print: [white, yellow]
  smell: [spicy]
  cap-margin: [striate]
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
  cap: { shape: depressed, diameter: 3.8, colors: ['#605048', '#946878'], features: [striate] }
  hymenophore: { color: '#eee4c4', attachment: adnate, hasEqualGills: true }
  stipe: { height: 4, width: 0.8, colors: ['#f0ece0', '#dcdad0'] }
