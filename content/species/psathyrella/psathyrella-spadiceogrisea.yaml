id: psathyrella-spadiceogrisea
edition: full
sciName: Psathyrella spadiceogrisea
authority: "(Schaeff.) Maire"
family: Psathyrellaceae
order: Agaricales
synonyms: [Drosophila spadiceogrisea, Psathyra spadiceogrisea, Psathyrella mammifera]
commonNames:
  en: [Spring Brittlestem]
  fr: [Psathyrelle grisâtre]
  it: []
  de: [Früher Faserling, Schmalblättriger Faserling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 500
fruitingMonths: [3, 4, 5, 6, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Edible according to the German list, but only a microscope tells it from other small brown species."
  fr: "Comestible selon la liste allemande, mais seul le microscope la distingue d’autres petites espèces brunes."
description:
  en: >-
    One of the first gilled mushrooms of spring. The cap, 2 to 6 cm wide, is conical and then flattened, date brown and lined when moist, pale greyish beige when dry. Its slight veil soon disappears. The gills turn from grey-brown to dark brown, and the white stem is hollow and brittle. It grows on soil and woody debris along paths in broadleaf woods.
  fr: >-
    L’un des premiers champignons à lames du printemps. Chapeau de 2 à 6 cm, conique puis aplani, brun datte et strié à l’état imbu, gris-beige pâle au sec. Son voile ténu disparaît vite. Lames gris-brun puis brun sombre ; pied blanc, creux et cassant. Sur la terre et les débris ligneux, le long des chemins des bois de feuillus.
summary:
  en: ["Brown cap drying greyish beige", "Brittle white stem", "Mainly in spring"]
  fr: ["Chapeau brun, gris-beige au sec", "Pied blanc cassant", "Surtout au printemps"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [dark-brown, light-brown, gray]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf]
  flesh-color: [white, brown]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [brittle]
  gill-color: [brown, black, gray]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [convex, bell, umbonate]
  cap-margin: [striate, plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 4, colors: ['#b8a080', '#82603f'], features: [striate, hygrophanous] }
  hymenophore: { color: '#66524a', attachment: adnate, spacing: crowded }
  stipe: { height: 7, width: 0.45, colors: ['#f0ece2'] }
