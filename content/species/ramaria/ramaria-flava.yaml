id: ramaria-flava
edition: full
sciName: Ramaria flava
authority: "(Schaeff.) Quél."
family: Gomphaceae
order: Gomphales
synonyms: [Clavaria flava, Clavaria obtusissima, Ramaria obtusissima]
commonNames:
  en: []
  fr: ["Clavaire jaune", "Ramaire jaune"]
  it: []
  de: ["Schwefelgelbe Koralle"]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 161
fruitingMonths: [7, 8, 9, 10]
edibility: toxic
edibilityNote:
  en: "Locally eaten, and rated edible by one list, but it can be laxative, and the German list classes the whole genus as poisonous."
  fr: "Consommée localement et dite comestible par une liste, elle peut être laxative, et la liste allemande classe tout le genre comme toxique."
description:
  en: >-
    A large coral, 10 to 20 cm tall, with crowded, upright, sulphur to lemon-yellow branches that dull to ochre as the spores ripen. The stout, whitish trunk often shows reddish-brown stains with age. The flesh is white, soft and brittle. It grows on the ground in beech and mixed mountain woods in summer and autumn. Only a microscope separates it from several other yellow corals.
  fr: >-
    Grande ramaire de 10 à 20 cm, à rameaux serrés et dressés, jaune soufre à jaune citron, ternissant en ocre à la maturité des spores. Le tronc robuste et blanchâtre se tache souvent de brun rougeâtre avec l’âge. Chair blanche, tendre et cassante. Elle pousse au sol dans les hêtraies et les bois mêlés de montagne, en été et en automne. Seul le microscope la sépare de plusieurs autres ramaires jaunes.
summary:
  en: ["Tall, sulphur-yellow branches", "Whitish trunk staining reddish", "On the ground in upland woods"]
  fr: ["Hauts rameaux jaune soufre", "Tronc blanchâtre taché de rougeâtre", "Au sol, dans les bois de montagne"]
lookAlikes:
  - id: ramaria-aurea
    distinguishingFeature:
      en: "Shorter, denser, golden-orange branches."
      fr: "Des rameaux plus courts, plus denses, jaune d’or orangé."
    reverseFeature:
      en: "Longer, sulphur-yellow branches."
      fr: "Des rameaux plus longs, jaune soufre."
  - id: sparassis-crispa
    distinguishingFeature:
      en: "Ribbon-like, curled cream lobes."
      fr: "Des lobes crème, rubanés et crépus."
    reverseFeature:
      en: "Upright, round yellow branches."
      fr: "Des rameaux jaunes, cylindriques et dressés."
traits:
  hymenophore: [smooth]
  cap-color: [yellow, light-brown]
  host-tree: [beech, spruce, oak]
  flesh-color: [white]
  cap-diameter: [6-to-12, over-12]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy, brittle]
  growth-form: [coral]
  coral-branching: [branches]
morphology: { form: coral, shape: bushy, height: 14, width: 13, colors: ['#eae2cc', '#e6d272', '#e6d060'], tipColor: '#e8d654', flesh: { color: '#f0ebdd' } }
