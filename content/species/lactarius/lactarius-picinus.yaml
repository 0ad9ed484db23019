id: lactarius-picinus
edition: full
sciName: Lactarius picinus
authority: "Fr."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: []
  fr: [Lactaire couleur de poix]
  it: []
  de: [Pechschwarzer Milchling]
  es: []
references: [dgfm-lists, dgfm-taxref, inaturalist, svampeatlas]
franceRecordCount: 0
fruitingMonths: [8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Acrid; one list accepts it only after special preparation, so it is not counted as edible here."
  fr: "Âcre ; une liste ne l’admet qu’après préparation spéciale, il n’est donc pas tenu ici pour comestible."
description:
  en: >-
    The dry, velvety cap, 4 to 10 cm wide, is blackish brown, smooth and without a central point. Its crowded ochre gills stand out against the cap and the slightly paler brown stem. The milk is white and acrid, and the cut flesh slowly turns pinkish red. It grows under spruce and fir in the mountains, from late summer.
  fr: >-
    Le chapeau sec et velouté, de 4 à 10 cm, est brun-noir, uni et dépourvu de papille. Les lames ocre, serrées, tranchent sur le chapeau et sur le pied, d’un brun un peu plus clair. Le lait est blanc, âcre, et la chair coupée devient lentement rouge rosé. Il pousse en montagne sous les épicéas et les sapins, dès la fin de l’été.
summary:
  en: ["Velvety blackish-brown cap", "Flesh slowly turning pink", "Mountain spruce woods"]
  fr: ["Chapeau brun-noir velouté", "Chair lentement rosissante", "Pessières de montagne"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, black]
  host-tree: [spruce, pine]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [brown, gray]
  stipe-width: [over-10]
  gill-color: [yellow, white]
  spore-print: [yellow]
  smell: [mild, fruity]
  cap-margin: [plain]
  flesh-color-change: [pink-red]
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
  cap-shape: [convex, funnel]
  stipe-surface: [velvety, smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7, colors: ['#342820', '#504034'], features: [velvety] }
  hymenophore: { color: '#e0c48c', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded }
  stipe: { height: 5.5, width: 1.6, colors: ['#806c58', '#64503c'], features: [velvety] }
  flesh: { change: '#dc9484' }
