id: cortinarius-caninus
edition: full
sciName: Cortinarius caninus
authority: "(Fr.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Sericeocybe canina]
commonNames:
  en: [Canine webcap]
  fr: [Cortinaire à collier de chien, Cortinaire des chiens, Cortinaire à collier]
  it: []
  de: [Rostbrauner Dickfuß]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, wikidata]
franceRecordCount: 238
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Its edibility is not established, and it is hard to tell from other brown webcaps. Do not eat."
  fr: "Sa comestibilité n’est pas établie et il se distingue mal d’autres cortinaires bruns. Ne pas consommer."
description:
  en: "A thin, slanting brown line around the upper stem, like a dog’s collar, is the feature to look for. The dry, matt cap is 4 to 9 cm wide and soon a warm reddish brown. The gills lose their lilac tint early, as does the top of the pale, club-shaped stem. It grows in groups at the grassy edges of spruce woods."
  fr: "Une fine ligne brune oblique, ceignant le haut du pied comme un collier de chien, est le caractère à chercher. Chapeau de 4 à 9 cm, sec, mat, vite d’un brun-roux chaud. Les lames perdent tôt leur teinte lilas, de même que le sommet du pied pâle et clavé. Il vient en groupes aux lisières herbeuses des pessières."
summary:
  en: ["Thin brown collar on the stem", "Dry reddish-brown cap", "Lilac young gills"]
  fr: ["Fin collier brun sur le pied", "Chapeau sec brun-roux", "Jeunes lames lilas"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, present, absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [light-brown, orange, gray]
  host-tree: [spruce, pine, birch]
  flesh-color: [white, purple]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, brown, purple]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [brown, purple]
  gill-spacing: [crowded, distant]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [banded, smooth]
  smell: [mild]
  ring-type: [narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7, colors: ['#9c6c40', '#ac8458', '#b49c7c'] }
  hymenophore: { color: '#a0785c', attachment: notched, youngColor: '#ac9cb4' }
  stipe: { height: 9, width: 1.3, colors: ['#c4b8c8', '#d8ccb8', '#ccbca0'], shape: club, ring: zone, ringColor: '#86603c' }
  flesh: { color: '#e0d6c4' }
