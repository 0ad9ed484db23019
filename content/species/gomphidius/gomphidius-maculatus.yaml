id: gomphidius-maculatus
edition: full
sciName: Gomphidius maculatus
authority: "(Scop.) Fr."
family: Gomphidiaceae
order: Boletales
synonyms: [Leucogomphidius maculatus]
commonNames:
  en: [Larch Spike]
  fr: [Gomphide taché, Gomphide maculé]
  it: []
  de: [Fleckender Schmierling, Gefleckter Schmierling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 93
fruitingMonths: [7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "Edible cooked and peeled, but mediocre and uncommon."
  fr: "Comestible cuit et pelé, mais médiocre et peu commun."
description:
  en: >-
    Found only with larch, mostly in the mountains, this spike has a slimy, pale pinkish-beige cap of 3 to 7 cm that becomes blotched. The thick, spaced gills run down the stem, bruise rusty red and turn grey with age. The whitish stem is flecked with wine-red to blackish spots and is yellow at the very base. Cut flesh reddens.
  fr: >-
    Lié au mélèze, surtout en montagne, ce gomphide a un chapeau visqueux de 3 à 7 cm, beige carné pâle, se maculant avec l’âge. Lames épaisses, espacées et décurrentes, tachées de roux au toucher, puis grises. Le pied blanchâtre est moucheté de rouge vineux à noirâtre, jaune à l’extrême base. La chair rougit à la coupe.
summary:
  en: ["Slimy, blotched beige cap", "Stem flecked wine red", "Under larch"]
  fr: ["Chapeau beige visqueux et maculé", "Pied moucheté de vineux", "Sous les mélèzes"]
hasNoKnownToxicLookAlike: true
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [pink-red]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, white, pink, gray]
  host-tree: [larch]
  flesh-color: [white, orange-red, yellow]
  cap-surface: [viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [absent]
  stipe-color: [white, red, yellow, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [gray, white, black]
  gill-attachment: [decurrent]
  gill-spacing: [distant]
  cap-shape: [convex, funnel]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [scaly, smooth]
  smell: [mild]
  spore-print: [black]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 5, colors: ['#bb9a7c', '#d2baa0'], spots: '#7a4a3c', features: [viscid] }
  hymenophore: { color: '#b8b0a6', attachment: decurrent, spacing: distant, spots: '#96523e' }
  stipe: { height: 7, width: 1, colors: ['#ece4d6', '#dcc8b4', '#dcbc48'], scales: '#843c36' }
  flesh: { color: '#ece4d6', change: '#cc8e80' }
