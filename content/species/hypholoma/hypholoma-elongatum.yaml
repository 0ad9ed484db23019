id: hypholoma-elongatum
edition: full
sciName: Hypholoma elongatum
authority: "(Pers.) Ricken"
family: Strophariaceae
order: Agaricales
synonyms: [Hypholoma elongatipes, Naematoloma elongatipes, Naematoloma elongatum, Psilocybe elongata, Psilocybe gilletii]
commonNames:
  en: [Sphagnum Brownie]
  fr: [Hypholome à long pied, Hypholome étiré]
  it: []
  de: [Torfmoos-Schwefelkopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 299
fruitingMonths: [6, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Slight and unrated; poisonous bells grow in the same moss."
  fr: "Grêle et non évalué ; des galères toxiques poussent dans les mêmes mousses."
description:
  en: >-
    A bog species that grows scattered in sphagnum and haircap moss. The honey-yellow cap, 1 to 2 cm wide, takes on an olive tint and is faintly lined when moist. The gills are pale, then grey-brown with a lilac cast. The very long, thin stem is pale at the top and tawny below. Similar moss dwellers are separated with a microscope.
  fr: >-
    Espèce des tourbières, dispersée dans les sphaignes et les polytrics. Le chapeau jaune miel, de 1 à 2 cm, se nuance d’olive et est faiblement strié à l’état imbu. Lames pâles puis gris-brun à reflet lilacin. Pied très long et grêle, pâle au sommet, fauve vers le bas. Les espèces muscicoles voisines se séparent au microscope.
summary:
  en: ["Small honey-yellow cap", "Very long stem, tawny below", "In bog moss"]
  fr: ["Petit chapeau jaune miel", "Très long pied à base fauve", "Dans les sphaignes"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [yellow, olive, light-brown]
  host-tree: [birch, pine, spruce, grassland]
  flesh-color: [yellow, white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [yellow, brown, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [gray, brown, white, yellow]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  cap-shape: [convex, bell]
  cap-margin: [striate, plain]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black, brown]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 1.6, colors: ['#cca850', '#d8cc88'], features: [striate] }
  hymenophore: { color: '#a09684', attachment: adnate, spacing: medium }
  stipe: { height: 8.5, width: 0.2, colors: ['#e8e0b8', '#c8a05c', '#a06e38'] }
