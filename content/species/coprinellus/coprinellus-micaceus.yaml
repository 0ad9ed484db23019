id: coprinellus-micaceus
edition: full
sciName: Coprinellus micaceus
authority: "(Bull.) Vilgalys, Hopple & Jacq. Johnson"
family: Psathyrellaceae
order: Agaricales
synonyms: [Coprinus micaceus]
commonNames:
  en: [Glistening Inkcap]
  fr: [Coprin micacé]
  it: []
  de: [Glimmertintling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 2121
fruitingMonths: [3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Some books call it edible, but the German list rates it poisonous for a possible reaction with alcohol."
  fr: "Parfois dit comestible, il est classé toxique par la liste allemande pour une possible réaction avec l’alcool."
description:
  en: >-
    The tawny, grooved cap, 2 to 4 cm wide, is egg-shaped and then bell-shaped. When young it sparkles with mica-like grains, which rain soon washes off. The gills pass from white to brown and black, and partly dissolve. The white stem is hollow and fragile. Dense tufts appear on broadleaf stumps and buried wood nearly all year. Close relatives differ under the microscope.
  fr: >-
    Chapeau fauve et sillonné de 2 à 4 cm, ovoïde puis campanulé. Jeune, il scintille de grains micacés que la pluie efface vite. Les lames passent du blanc au brun puis au noir et se liquéfient en partie. Pied blanc, creux et fragile. En touffes denses sur souches de feuillus et bois enfoui, presque toute l’année. Ses proches voisins se séparent au microscope.
summary:
  en: ["Tawny grooved bell", "Glistening grains when young", "Dense tufts on dead wood"]
  fr: ["Cloche fauve sillonnée", "Grains brillants dans la jeunesse", "Touffes denses sur bois mort"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, yellow, orange, gray]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, grassland]
  flesh-color: [white, brown]
  cap-surface: [dry, warty]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood, soil]
  clustering: [tufted]
  flesh-texture: [brittle]
  gill-color: [black, brown, white, gray]
  gill-attachment: [attached, free]
  gill-spacing: [crowded]
  cap-shape: [bell]
  cap-margin: [striate]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 3, colors: ['#ad6e2e', '#c99a52', '#b49c78'], features: [grooved, granular] }
  hymenophore: { color: '#463830', attachment: notched, spacing: crowded, youngColor: '#ebe4d6' }
  stipe: { height: 7, width: 0.4, colors: ['#f0ece2'] }
