id: coprinopsis-picacea
edition: full
sciName: Coprinopsis picacea
authority: "(Bull.) Redhead, Vilgalys & Moncalvo"
family: Psathyrellaceae
order: Agaricales
synonyms: [Coprinus picaceus]
commonNames:
  en: [Magpie Inkcap]
  fr: [Coprin pie, Coprin noir et blanc]
  it: []
  de: [Specht-Tintling, Elstern-Tintling]
  es: [Coprino blanco y negro]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 980
fruitingMonths: [9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Can cause stomach upset, and is listed as reacting with alcohol."
  fr: "Peut causer des troubles digestifs, et figure parmi les espèces réagissant avec l’alcool."
description:
  en: >-
    The tall, egg-shaped cap starts all white; as it expands, its veil breaks into patches on a glossy, blackish-brown ground, like a magpie’s plumage. The cap, 5 to 10 cm high, becomes a bell and dissolves into ink. The white stem may reach 25 cm and has no ring. It smells unpleasantly of tar or mothballs, and grows singly in beech woods on chalky soil in autumn.
  fr: >-
    À mesure que grandit le haut chapeau ovoïde, d’abord tout blanc, son voile se rompt en plaques sur un fond brun-noir luisant, comme un plumage de pie. Haut de 5 à 10 cm, il s’ouvre en cloche puis se liquéfie. Le pied blanc, sans anneau, peut atteindre 25 cm. Odeur désagréable de bitume ou de naphtaline. Isolé dans les hêtraies calcaires, en automne.
summary:
  en: ["Blackish cap with white patches", "Tall white stem without a ring", "Dissolves into ink"]
  fr: ["Chapeau noirâtre à plaques blanches", "Long pied blanc sans anneau", "Se liquéfie en encre"]
lookAlikes:
  - id: coprinus-comatus
    distinguishingFeature:
      en: "A white cap with upturned scales, and a loose ring."
      fr: "Un chapeau blanc à mèches retroussées et un anneau mobile."
    reverseFeature:
      en: "A dark cap under a white veil that rubs off, and a tarry smell; buttons can be all white."
      fr: "Un chapeau sombre sous un voile blanc détachable, une odeur de bitume ; les jeunes sont parfois tout blancs."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [dark-brown, black, white, gray]
  host-tree: [beech, oak, hornbeam]
  flesh-color: [white, brown, gray]
  cap-surface: [warty, scaly, viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [absent]
  stipe-color: [white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [brittle, fleshy]
  gill-color: [black, white, gray, pink]
  gill-attachment: [free]
  gill-spacing: [crowded]
  cap-shape: [bell]
  cap-margin: [striate, plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth, scaly]
  smell: [chemical, foul]
  spore-print: [black]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 6, colors: ['#40322a', '#2e2624'], patches: '#ece7dc', features: [deliquescent] }
  hymenophore: { color: '#282424', attachment: free, spacing: crowded, youngColor: '#e6dcd6' }
  stipe: { height: 18, width: 1.2, colors: ['#f0ede4'], shape: club }
