id: cortinarius-salor
edition: full
sciName: Cortinarius salor
authority: "Fr."
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Flamboyant webcap]
  fr: [Cortinaire couleur de mer]
  it: []
  de: [Blauer Schleimkopf, Blauer Schleimfuß]
  es: []
references: [dgfm-taxref, fongibase, fungid, svampeatlas]
franceRecordCount: 414
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "No edibility rating exists for this slimy violet webcap. Do not eat."
  fr: "Aucun classement alimentaire n’existe pour ce cortinaire violet et visqueux. Ne pas consommer."
description:
  en: "Fresh caps are a vivid blue-violet under a thick layer of slime, 4 to 9 cm wide, and fade to ochre from the centre. The lilac gills become rusty brown. The club-shaped stem is pale violet and slimy up to the cobweb zone, and the whitish flesh has no notable smell. It grows under beech, oak or spruce, preferring lime-rich soil."
  fr: "Frais, le chapeau de 4 à 9 cm est d’un bleu-violet vif sous une épaisse viscosité, puis se décolore en ocre par le centre. Les lames lilas deviennent brun rouille. Le pied clavé, violet pâle, est visqueux jusqu’à la cortine ; chair blanchâtre, sans odeur notable. Il pousse sous hêtres, chênes ou épicéas, de préférence sur calcaire."
summary:
  en: ["Very slimy blue-violet cap", "Slimy club-shaped stem"]
  fr: ["Chapeau bleu-violet très visqueux", "Pied clavé visqueux"]
lookAlikes:
  - id: lepista-nuda
    distinguishingFeature:
      en: "A dry stem without veil, and pale pinkish spores."
      fr: "Un pied sec sans cortine et une sporée rosâtre."
    reverseFeature:
      en: "A slimy cap and stem, and rusty spores."
      fr: "Un chapeau et un pied visqueux, une sporée rouille."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [purple, blue, yellow, light-brown, gray]
  host-tree: [oak, beech, chestnut, hornbeam, spruce]
  flesh-color: [white, purple]
  cap-surface: [viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [purple, white]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  gill-color: [purple, brown]
  gill-spacing: [crowded, distant]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 6.5, colors: ['#a498a4', '#8880c4', '#9890d0'], features: [viscid] }
  hymenophore: { color: '#9c8088', attachment: adnate, youngColor: '#a094cc' }
  stipe: { height: 8, width: 1.2, colors: ['#c0b8dc', '#d8d4dc'], shape: club, features: [viscid], ring: cortina }
  flesh: { color: '#e4e0e0' }
