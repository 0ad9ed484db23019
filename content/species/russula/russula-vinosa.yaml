id: russula-vinosa
edition: full
sciName: Russula vinosa
authority: "Lindblad"
family: Russulaceae
order: Russulales
synonyms: [Russula obscura, Russula phoenix]
commonNames:
  en: [Darkening Brittlegill]
  fr: [Russule vineuse]
  it: [Russola vinosa]
  de: [Weinroter Graustieltäubling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 113
fruitingMonths: [7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "A good edible once cooked, although its flesh turns an unattractive grey."
  fr: "Bon comestible une fois cuit, bien que sa chair prenne un gris peu engageant."
description:
  en: >-
    The dull wine-red cap, 6 to 12 cm wide, has a faint bloom at the rim and often a browner centre. Its pale ochre gills blacken along the edges with age. The white stem and mild flesh may redden slightly when damaged, then go smoky grey. It is a northern and mountain species of acid, damp spruce and pine forests.
  fr: >-
    Le chapeau, de 6 à 12 cm, rouge vineux terne, est un peu pruineux au bord et souvent plus brun au centre. Les lames ocre pâle noircissent sur l’arête avec l’âge. Le pied blanc et la chair douce peuvent rosir à la blessure avant de virer au gris fumée. Espèce nordique et montagnarde des pessières et pinèdes acides et humides.
summary:
  en: ["Dull wine-red cap", "Stem and flesh turning grey", "Acid mountain conifer woods"]
  fr: ["Chapeau rouge vineux terne", "Pied et chair grisonnants", "Conifères de montagne sur sol acide"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [purple, red, dark-brown]
  host-tree: [spruce, pine, birch]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, gray]
  stipe-width: [over-10]
  gill-color: [yellow, white]
  spore-print: [yellow]
  smell: [mild]
  cap-margin: [plain]
  flesh-color-change: [gray-black, pink-red, none]
  flesh-color: [white, gray]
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
  cap: { shape: depressed, diameter: 9, colors: ['#5c3434', '#823844', '#98585c'] }
  hymenophore: { color: '#e6d49c', attachment: adnate, hasEqualGills: true }
  stipe: { height: 7, width: 2.2, colors: ['#ece8dc', '#bcbab4'] }
  flesh: { change: '#8c8884' }
