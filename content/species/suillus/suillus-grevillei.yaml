id: suillus-grevillei
edition: lite
sciName: Suillus grevillei
authority: "(Klotzsch) Singer"
family: Suillaceae
order: Boletales
synonyms: [Boletus grevillei, Suillus elegans, Suillus flavus]
commonNames:
  en: ["Larch Bolete", "Greville’s Bolete"]
  fr: [Bolet élégant]
  it: [Laricino]
  de: [Goldröhrling, Goldgelber Lärchen-Röhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 652
fruitingMonths: [6,7,8,9,10,11]
edibility: edible
edibilityNote:
  en: "Edible when young, peeled of its slimy skin and well cooked. It is soft, and laxative for some people."
  fr: "Comestible jeune, débarrassé de sa cuticule visqueuse et bien cuit. Il est mou, et laxatif pour certaines personnes."
description:
  en: >-
    The very slimy cap, 4–12 cm wide, is golden yellow to orange, occasionally red-brown, and stays glossy when dry.
    The small lemon-yellow pores are covered at first by a veil and bruise cinnamon. The yellow stem is streaked with
    rusty brown below a whitish-yellow ring that flattens with age; a faint net may show above it. The yellow flesh is
    unchanging or turns slightly pinkish, rarely greenish at the base. The smell is faint. It follows larch
    everywhere, from mountain forests to lowland plantations and parks, often in troops, through summer and autumn.
  fr: >-
    Chapeau très visqueux de 4 à 12 cm, jaune d’or à orangé, parfois brun-rouge, restant brillant par temps sec. Les
    petits pores jaune citron, d’abord masqués par un voile, se tachent de cannelle au toucher. Pied jaune, parfois
    finement réticulé au sommet, rayé de brun-roux sous un anneau blanc jaunâtre qui s’affaisse avec l’âge. Chair
    jaune, immuable ou un peu rosissante, rarement verdissante à la base. Odeur faible. Il suit le mélèze partout, des
    forêts de montagne aux plantations et aux parcs de plaine, souvent en troupes, en été et en automne.
summary:
  en: ["Slimy golden to orange cap", "Small yellow pores bruising cinnamon", "Pale ring on a yellow stem", "With larch"]
  fr: ["Chapeau visqueux doré à orangé", "Petits pores jaunes tachés de cannelle au toucher", "Anneau pâle sur un pied jaune", "Sous mélèzes"]
hasNoKnownToxicLookAlike: true
lookAlikes: []
traits:
  hymenophore: [pores]
  cap-color: [yellow, orange, light-brown, red, dark-brown]
  pore-color: [yellow, olive, brown]
  pore-bruising: [brown]
  stipe-ornament: [plain, reticulum, dots]
  host-tree: [larch]
  flesh-color-change: [none, pink-red, weak-blue]
  flesh-color: [yellow]
  pore-size: [fine]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-ring: [present, absent]
  stipe-color: [yellow, brown, orange]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [same, brown, blue-green]
  clustering: [single, tufted]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  stipe-ornament-color: [yellow, brown]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [mountain-or-north, lowland]
  cap-shade: [deep]
  reticulum-mesh: [fine]
  stipe-structure: [uniform]
  flesh-change-zone: [stipe]
morphology:
  cap: { diameter: 8, heightRatio: 0.56, waviness: 0.5, colors: ['#cc7c22', '#dc9a2c', '#e8bc44'], mottleColor: '#e2aa3a', viscidity: 1 }
  hymenophore: { kind: pores, youngColor: '#f2e068', color: '#e8cc48', marginColor: '#eed858', tubeColor: '#dcc03c', bruiseColor: '#a87444', poreSize: 0.062, angularity: 0.5, bulge: 0.04 }
  stipe: { height: 8, radii: [0.8, 0.82, 0.88, 0.98, 0.92], colors: ['#ecd04e', '#dcae44', '#bc8438'], streaks: { color: '#a8622a', strength: 0.55 }, ring: { position: 0.22, length: 0.6, flare: 0.2, color: '#f2e8bc', edgeColor: '#dcc068' } }
  flesh: { color: '#f2e290', pigments: [{ zone: stipe, color: '#ecce58', strength: 0.65 }], changes: [{ zone: cap, color: '#e8c0a0', strength: 0.3 }] }
