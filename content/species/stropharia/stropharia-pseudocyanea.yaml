id: stropharia-pseudocyanea
edition: full
sciName: Stropharia pseudocyanea
authority: "(Desm.) Morgan"
family: Strophariaceae
order: Agaricales
synonyms: [Agaricus pseudocyanea, Stropharia albocyanea, Stropharia ochrocyanea]
commonNames:
  en: [Peppery Roundhead]
  fr: ["Strophaire blanc bleuté"]
  it: []
  de: [Bläulicher Träuschling, Weißblauer Träuschling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 248
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Not rated by the lists consulted; a close relative is suspected of being poisonous."
  fr: "Non évaluée par les listes consultées ; une proche parente est soupçonnée de toxicité."
description:
  en: >-
    A slender roundhead of damp, unimproved grassland, known by its smell of freshly ground pepper. The slimy cap, 1.5 to 4 cm wide, is pale blue-green and fades to cream. The gills turn from pale fawn to purplish brown. The soft, thin, bluish stem has only a slight ring zone. It appears in autumn, half hidden in long grass.
  fr: >-
    Strophaire grêle des prairies naturelles humides, reconnaissable à son odeur de poivre fraîchement moulu. Chapeau visqueux de 1,5 à 4 cm, bleu-vert pâle, se décolorant en crème. Lames beiges puis brun violacé. Le pied mince, mou et bleuté ne porte qu’une faible zone annulaire. Elle paraît en automne, à demi cachée dans les hautes herbes.
summary:
  en: ["Small, pale blue-green cap", "Smell of ground pepper", "In damp grass"]
  fr: ["Petit chapeau bleu-vert pâle", "Odeur de poivre moulu", "Dans l’herbe humide"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [blue, olive, white, yellow]
  host-tree: [grassland]
  flesh-color: [white]
  cap-surface: [viscid]
  cap-diameter: [under-6]
  stipe-ring: [cobweb, present, absent]
  stipe-color: [green, purple, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, gray, purple]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth, scaly]
  smell: [spicy]
  spore-print: [black, brown]
  ring-type: [narrow]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 2.6, colors: ['#d0d0a4', '#a4c8c0', '#c6dcd6'], features: [viscid] }
  hymenophore: { color: '#9c8880', attachment: adnate, spacing: medium }
  stipe: { height: 6, width: 0.35, colors: ['#d4e2dc', '#b0ccc6'], ring: zone, ringColor: '#8c7a74' }
