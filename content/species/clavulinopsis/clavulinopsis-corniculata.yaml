id: clavulinopsis-corniculata
edition: full
sciName: Clavulinopsis corniculata
authority: "(Schaeff.) Corner"
family: Clavariaceae
order: Agaricales
synonyms: [Clavaria corniculata, Ramariopsis corniculata, Clavaria fastigiata, Clavaria muscoides, Clavaria pratensis]
commonNames:
  en: ["Meadow Coral"]
  fr: [Clavaire cornue, Clavaire corniculée]
  it: []
  de: [Geweihförmige Wiesenkoralle, Gelbe Wiesenkoralle]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 485
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "A small grassland coral with no rating in the lists consulted."
  fr: "Petite clavaire des prés, non évaluée dans les listes consultées."
description:
  en: >-
    A small, egg-yellow to ochre coral, 2 to 8 cm tall, that forks two or three times into blunt tips curved like little horns. The base is paler and downy. The flesh is firm, dry to the touch and smells of flour when crushed. It grows among moss in unfertilised lawns and pastures, and sometimes under ash or hawthorn, in autumn and early winter.
  fr: >-
    Petite clavaire jaune d’œuf à ocre, haute de 2 à 8 cm, divisée deux ou trois fois en rameaux obtus, arqués comme de petites cornes. La base est plus pâle et duveteuse. La chair, ferme et sèche au toucher, sent la farine au froissement. Elle pousse parmi les mousses des pelouses et pâtures non amendées, parfois sous frênes ou aubépines, en automne et au début de l’hiver.
summary:
  en: ["Yellow coral with horn-like forks", "Smell of flour", "In mossy grass"]
  fr: ["Rameaux jaunes fourchus en cornes", "Odeur de farine", "Dans l’herbe moussue"]
lookAlikes:
  - id: calocera-viscosa
    distinguishingFeature:
      en: "Slippery, rubbery orange branches on conifer wood."
      fr: "Des rameaux orange, visqueux et élastiques, sur bois de conifères."
    reverseFeature:
      en: "Dry, breakable branches, on soil."
      fr: "Des rameaux secs et cassants, au sol."
traits:
  hymenophore: [smooth]
  cap-color: [yellow, light-brown]
  host-tree: [grassland, other-broadleaf]
  flesh-color: [yellow, white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy, brittle]
  growth-form: [coral]
  coral-branching: [branches]
morphology: { form: coral, shape: antler, height: 5, width: 3.5, colors: ['#dcc890', '#d8ac3c'], flesh: { color: '#e6d08c' } }
