id: lactarius-pallidus
edition: full
sciName: Lactarius pallidus
authority: "Pers."
family: Russulaceae
order: Russulales
synonyms: [Lactarius carneoisabellinus, Lactarius nominabilis]
commonNames:
  en: [Pale Milkcap]
  fr: [Lactaire pâle]
  it: []
  de: [Fleischblasser Milchling]
  es: [Níscalo pálido]
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 994
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Somewhat acrid; only one list consulted rates it edible."
  fr: "Un peu âcre ; une seule liste consultée le dit comestible."
description:
  en: >-
    Cap, gills and stem are all a pale pinkish buff. The fleshy cap, 5 to 12 cm across, is smooth, unzoned and very slimy in wet weather, shining when dry. The gills stain slightly ochre, and the stout stem becomes hollow. The white milk does not change and is mild to slowly acrid. It grows in leaf litter under beech.
  fr: >-
    Chapeau, lames et pied sont tous d’un beige carné pâle. Le chapeau charnu, de 5 à 12 cm, lisse et non zoné, est très visqueux par temps humide, luisant par temps sec. Les lames se tachent un peu d’ocre et le pied robuste se creuse. Le lait blanc, immuable, est doux à tardivement âcre. Il pousse dans la litière des hêtraies.
summary:
  en: ["Pale pinkish buff all over", "Slimy, unzoned cap", "Under beech"]
  fr: ["Entièrement beige carné pâle", "Chapeau visqueux non zoné", "Sous hêtres"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [light-brown, pink, white]
  host-tree: [beech]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, brown]
  stipe-width: [over-10]
  gill-color: [white, yellow, pink]
  spore-print: [yellow, white]
  smell: [mild, fruity]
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
  cap: { shape: depressed, diameter: 8.5, colors: ['#d4b490', '#e4ccb0'], features: [viscid] }
  hymenophore: { color: '#ecdab8', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded }
  stipe: { height: 5.5, width: 1.9, colors: ['#e6d4b8'] }
