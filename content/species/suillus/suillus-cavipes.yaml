id: suillus-cavipes
edition: lite
sciName: Suillus cavipes
referenceName: Boletinus cavipes
authority: "(Klotzsch : Fr.) A.H. Sm. & Thiers"
family: Suillaceae
order: Boletales
synonyms: [Boletinus cavipes, Boletus cavipes]
commonNames:
  en: [Hollow Bolete]
  fr: ["Bolet à pied creux", "Bolet à pied caverneux"]
  it: []
  de: [Hohlfuß-Röhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 112
fruitingMonths: [7,8,9,10]
edibility: edible
edibilityNote:
  en: "Edible once well cooked, but of modest quality. It is scarce in the lowlands and better left there."
  fr: "Comestible une fois bien cuit, mais de qualité modeste. Rare en plaine, il mérite d’y être épargné."
description:
  en: >-
    The dry cap, 5–12 cm wide, is shaggy with felted scales, cinnamon to dark red-brown or, in one form, golden
    yellow, and often has a small central hump. The very wide, angular pores are stretched radially and run down the
    stem; they are pale yellow, later olive. The brownish stem is hollow even when young, and bears a woolly white
    ring that wears away. The soft, whitish to pale yellow flesh does not change. The smell is faint. It grows only
    with larch, mainly in the mountains, from summer to autumn.
  fr: >-
    Chapeau sec de 5 à 12 cm, pelucheux et méchuleux, cannelle à brun-rouge sombre, jaune d’or chez une de ses formes,
    souvent un peu mamelonné. Les pores, très amples et anguleux, étirés dans le sens du rayon, sont décurrents, jaune
    pâle puis olivacés. Le pied brunâtre, creux dès la jeunesse, porte un anneau blanc floconneux qui finit par
    s’effacer. Chair molle, blanchâtre à jaune pâle, immuable. Odeur faible. Il ne vient que sous les mélèzes, surtout
    en montagne, de l’été à l’automne.
summary:
  en: ["Dry, shaggy brown cap", "Very wide, radially stretched pores", "Hollow stem with a woolly ring", "With larch"]
  fr: ["Chapeau brun, sec et pelucheux", "Pores très amples, étirés radialement", "Pied creux à anneau floconneux", "Sous mélèzes"]
hasNoKnownToxicLookAlike: true
lookAlikes: []
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, light-brown, orange, yellow, red]
  pore-color: [yellow, olive]
  pore-bruising: [none]
  stipe-ornament: [plain, reticulum]
  host-tree: [larch]
  flesh-color-change: [none]
  flesh-color: [white, yellow]
  pore-size: [wide]
  cap-surface: [scaly, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-ring: [present, absent]
  stipe-color: [brown, yellow]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow]
  stipe-base-flesh: [same]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  stipe-ornament-color: [yellow, brown]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [mountain-or-north, lowland]
  cap-shade: [deep]
  reticulum-mesh: [coarse, fine]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 8, heightRatio: 0.44, waviness: 0.8, colors: ['#6c3c22', '#86502a', '#a06a38'], mottleColor: '#a87440', rimColor: '#e0d0ac', velvet: 0.9, fibrils: 0.6, scales: { color: '#5c321c', size: 0.22, relief: 0.55 } }
  hymenophore: { kind: pores, youngColor: '#ece08c', color: '#cdbe58', marginColor: '#dccd6c', tubeColor: '#bcb04c', poreSize: 0.22, angularity: 1, bulge: 0.01, isDecurrent: true }
  stipe: { height: 6.5, radii: [0.8, 0.75, 0.82, 0.95, 0.85], colors: ['#dcc868', '#ac7c44', '#96643a'], streaks: { color: '#74462a', strength: 0.5 }, ring: { position: 0.24, length: 0.5, flare: 0.15, color: '#eee6d2', edgeColor: '#cdb890' }, isHollow: true }
  flesh: { color: '#f2eac2', pigments: [], changes: [] }
