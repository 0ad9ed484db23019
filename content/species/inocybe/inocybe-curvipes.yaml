id: inocybe-curvipes
edition: full
sciName: Inocybe curvipes
authority: "P. Karst."
family: Inocybaceae
order: Agaricales
synonyms: [Inocybe decipientoides, Inocybe globocystis, Inocybe lanuginella, Inocybe sericeopoda, Inocybe variabillima]
commonNames:
  en: []
  fr: []
  it: []
  de: ["Dickfüßiger Risspilz"]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 303
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "To be treated as a source of muscarine poisoning, like its relatives. It often grows where children play."
  fr: "À considérer comme responsable de syndrome muscarinien, comme ses voisins. Il pousse souvent là où jouent les enfants."
description:
  en: >-
    A dull brown fibrecap of parks, roadsides and disturbed ground, under poplar, willow, oak or planted conifers. The cap, 2 to 4 cm wide, has a darker, often pointed boss and breaks into flat fibrous scales. The stem, frequently bent, is pale above and browns from the base. The gills are greyish, then brown. Only its elongated, knobbly spores identify it, under a microscope.
  fr: >-
    Inocybe brun terne des parcs, bords de routes et sols remués, sous peupliers, saules, chênes ou conifères plantés. Le chapeau de 2 à 4 cm, à mamelon plus sombre et souvent pointu, se rompt en mèches apprimées. Pied fréquemment courbé, pâle en haut, brunissant depuis la base. Lames grisâtres puis brunes. Seul le microscope l’identifie, par ses spores bosselées et allongées.
summary:
  en: ["Brown cap with a dark boss", "Stem browning from the base", "Parks and roadsides"]
  fr: ["Chapeau brun à mamelon sombre", "Pied brunissant par la base", "Parcs et bords de routes"]
lookAlikes:
  - id: inocybe-lacera
    distinguishingFeature:
      en: "A more ragged cap, on bare sand; only the spores are decisive."
      fr: "Un chapeau plus déchiré, sur sable nu ; seules les spores tranchent."
    reverseFeature:
      en: "A sharper dark boss, on richer soil; only the spores are decisive."
      fr: "Un mamelon sombre plus aigu, sur sol plus riche ; seules les spores tranchent."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [dark-brown, light-brown]
  host-tree: [poplar, other-broadleaf, oak, birch, pine, spruce, alder, beech, grassland]
  flesh-color: [white, brown]
  cap-surface: [fibrous, scaly]
  cap-diameter: [under-6]
  stipe-ring: [absent, cobweb]
  stipe-color: [brown, white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, gray, white]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, bell, convex]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild, foul]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: papillate, diameter: 3.2, colors: ['#54392a', '#8a6844', '#9c7c56'], scales: '#634630' }
  hymenophore: { color: '#9c8462', attachment: notched, spacing: medium }
  stipe: { height: 4, width: 0.45, colors: ['#d2c0a2', '#96744e', '#604430'] }
