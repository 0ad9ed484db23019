id: collybiopsis-quercophila
edition: full
sciName: Collybiopsis quercophila
authority: "(Pouzar) R.H. Petersen"
family: Tricholomataceae
order: Agaricales
synonyms: [Gymnopus quercophilus, Marasmius quercophilus, Setulipes quercophilus]
commonNames:
  en: [Oak-leaf Pinwheel]
  fr: [Collybie des feuilles de chêne]
  it: []
  de: [Gedrängtblättriger Schwindling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 416
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "A few millimetres of membrane on a wiry stem: nothing to eat."
  fr: "Quelques millimètres de membrane sur un pied filiforme : rien à manger."
description:
  en: >-
    This tiny parachute grows directly on fallen oak leaves, sometimes chestnut or beech, which it bleaches in patches. The grooved cap, rarely over 1 cm wide, is whitish with a pinkish-brown centre. Its pale gills join the stem without forming a collar. The thread-like stem is pale above, red-brown below and minutely downy. It has no smell and appears after rain in summer and autumn.
  fr: >-
    Ce minuscule marasme naît directement sur les feuilles mortes de chêne, parfois de châtaignier ou de hêtre, qu’il décolore par plages. Chapeau sillonné dépassant rarement 1 cm, blanchâtre à centre brun rosé. Les lames, pâles, rejoignent le pied sans former de collarium. Pied filiforme, clair en haut, brun-roux en bas, finement pruineux. Inodore, il paraît après les pluies d’été et d’automne.
summary:
  en: ["Tiny pale cap with a brownish centre", "Thread-like, red-brown stem", "On fallen oak leaves"]
  fr: ["Minuscule chapeau pâle à centre brunâtre", "Pied filiforme brun-roux", "Sur feuilles mortes de chêne"]
lookAlikes:
  - id: collybiopsis-ramealis
    distinguishingFeature:
      en: "A short, curved, scurfy stem, on twigs."
      fr: "Un pied court, courbé, furfuracé, sur brindilles."
    reverseFeature:
      en: "A long, thread-like stem, on dead leaves."
      fr: "Un long pied filiforme, sur feuilles mortes."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown, pink]
  host-tree: [oak, chestnut, beech]
  cap-surface: [dry]
  cap-diameter: [under-6]
  gill-color: [white]
  gill-spacing: [distant]
  smell: [mild]
  stipe-color: [brown, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-attachment: [attached]
  cap-shape: [convex]
  stipe-width: [under-3]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [leathery, fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [striate]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 0.8, colors: ['#b8927a','#e4d6c4','#eee6d8'], features: [grooved] }
  hymenophore: { color: '#eee7d8', attachment: adnate, spacing: distant }
  stipe: { height: 2.3, width: 0.06, colors: ['#e0d0b8','#a0704e','#74462e'] }
