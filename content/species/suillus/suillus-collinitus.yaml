id: suillus-collinitus
edition: lite
sciName: Suillus collinitus
authority: "(Fr.) Kuntze"
family: Suillaceae
order: Boletales
synonyms: ["Suillus fluryi", "Suillus roseobasis"]
commonNames:
  en: []
  fr: ["Bolet à base rose", "Bolet à mycélium rose"]
  it: []
  de: [Ringloser Butterpilz, Ringloser Butter-Röhrling, Rosafüßiger Körnchen-Röhrling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 583
fruitingMonths: [9,10,11,12]
edibility: edible
edibilityNote:
  en: "A mediocre edible, to be peeled and well cooked. Like the Weeping Bolete, it can be strongly laxative."
  fr: "Comestible médiocre, à peler et à bien cuire. Comme le Bolet granuleux, il peut être fortement laxatif."
description:
  en: >-
    A ringless pine bolete with a slimy cap of 5–11 cm, chestnut to dark brown and streaked with darker radial fibres
    under the slime. The small pores are yellow, later olive-yellow, and seldom weep. The stem is lemon-yellow at the
    top, dotted with red-brown, and flushed pink at the base, where the mycelium is pink as well. The pale yellow
    flesh does not change when cut. The smell is faint. It grows under two-needled pines on chalky soil, in autumn and
    early winter, and is particularly common in the south.
  fr: >-
    Bolet sans anneau, au chapeau visqueux de 5 à 11 cm, châtain à brun sombre, vergeté de fibrilles radiales plus
    foncées sous le mucus. Pores petits, jaunes puis jaune olivacé, rarement larmoyants. Le pied, jaune citron au
    sommet et ponctué de brun-roux, est lavé de rose à la base, où le mycélium est rose lui aussi. Chair jaune pâle,
    immuable à la coupe. Odeur faible. Sous les pins à deux aiguilles, sur sol calcaire, en automne et au début de
    l’hiver ; particulièrement commun dans le Midi.
summary:
  en: ["Slimy brown cap with dark radial streaks", "Dotted stem without a ring", "Pink stem base and mycelium"]
  fr: ["Chapeau brun visqueux, vergeté de sombre", "Pied ponctué, sans anneau", "Base du pied et mycélium roses"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: suillus-granulatus
    distinguishingFeature:
      en: "An unstreaked, more orange cap, milky droplets and white mycelium."
      fr: "Un chapeau plus roux, non vergeté, des gouttelettes laiteuses et un mycélium blanc."
    reverseFeature:
      en: "A darker, streaked cap and pink mycelium."
      fr: "Un chapeau plus sombre, vergeté, et un mycélium rose."
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, light-brown]
  pore-color: [yellow, olive]
  pore-bruising: [none]
  stipe-ornament: [dots]
  host-tree: [pine]
  flesh-color-change: [none]
  flesh-color: [yellow, white]
  pore-size: [fine, wide]
  cap-surface: [viscid, dry, fibrous]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-ring: [absent]
  stipe-color: [yellow, brown, yellow-and-red]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same, wine-red, brown]
  clustering: [single, tufted]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  stipe-ornament-color: [brown, red]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [mediterranean, lowland, mountain-or-north]
  cap-shade: [deep]
morphology:
  cap: { diameter: 8.5, heightRatio: 0.52, waviness: 0.75, colors: ['#563422', '#6e462a', '#8e653c'], mottleColor: '#946c44', viscidity: 0.9, fibrils: 0.95 }
  hymenophore: { kind: pores, youngColor: '#eedc6c', color: '#dcc250', marginColor: '#e4ce5e', tubeColor: '#cdb640', poreSize: 0.075, angularity: 0.5, bulge: 0.05 }
  stipe: { height: 5.8, radii: [0.85, 0.82, 0.85, 0.9, 0.8], colors: ['#ecd862', '#e6d282', '#d4b488', '#d69c94'], dots: { color: '#8a4c30', spacing: 0.09, start: 0, end: 0.8, coverage: 0.4 }, myceliumColor: '#e6aaa8' }
  flesh: { color: '#f3eab8', pigments: [{ zone: aboveTubes, color: '#eedc6c', strength: 0.7 }, { zone: base, color: '#cf9084', strength: 0.7 }], changes: [] }
