id: russula-graveolens
edition: full
sciName: Russula graveolens
authority: "Romell"
family: Russulaceae
order: Russulales
synonyms: [Russula brevis, Russula cretata, Russula purpurata, Russula purpurissata]
commonNames:
  en: [Oldcrab Brittlegill]
  fr: [Russule malodorante, Russule pourpre, Russule à cicatrices]
  it: []
  de: [Violettlicher Heringstäubling, Fleischvioletter Heringstäubling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 552
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Mild and eaten locally like the Crab Brittlegill, but unrated in the lists consulted."
  fr: "Douce et consommée localement comme la russule écrevisse, mais absente des listes consultées."
description:
  en: >-
    This oak-wood member of the crab-scented group has a matt cap 5 to 10 cm wide, wine brown, purple or partly olive. The gills are cream to ochre. The white stem turns brown with handling, and the flesh smells more and more of shellfish as it ages, turning green with iron salts. Several close forms can only be separated with a microscope.
  fr: >-
    Cette russule des chênaies, du groupe à odeur de crustacés, a un chapeau mat de 5 à 10 cm, brun vineux, pourpre ou en partie olive. Les lames sont crème à ocre. Le pied blanc brunit à la manipulation ; la chair, de plus en plus odorante avec l’âge, verdit au sulfate de fer. Plusieurs formes voisines ne se séparent qu’au microscope.
summary:
  en: ["Matt wine-brown cap", "White stem bruising brown", "Shellfish smell, under oak"]
  fr: ["Chapeau brun vineux mat", "Pied blanc brunissant", "Odeur de crustacés, sous chênes"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [purple, dark-brown, red, olive, light-brown]
  host-tree: [oak, beech, chestnut]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, brown]
  stipe-width: [over-10]
  gill-color: [yellow, white]
  spore-print: [yellow]
  smell: [fishy, mild]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white, brown]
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
  cap: { shape: depressed, diameter: 7.5, colors: ['#54382c', '#844848'], features: [velvety] }
  hymenophore: { color: '#e4d09c', attachment: adnate, hasEqualGills: true }
  stipe: { height: 5.5, width: 1.9, colors: ['#eee8d8', '#ccb48c'] }
  flesh: { change: '#c4a478' }
