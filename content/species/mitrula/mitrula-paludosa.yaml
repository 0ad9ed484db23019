id: mitrula-paludosa
edition: full
sciName: Mitrula paludosa
authority: "Fr."
family: Sclerotiniaceae
order: Helotiales
synonyms: [Mitrula phalloides]
commonNames:
  en: [Bog Beacon]
  fr: [Mitrule des marais]
  it: []
  de: [Sumpf-Haubenpilz]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 346
fruitingMonths: [4, 5, 6, 7, 8]
edibility: unknown
edibilityNote:
  en: "A tiny marsh fungus that the lists consulted do not rate."
  fr: "Minuscule espèce des marais, non évaluée dans les listes consultées."
description:
  en: >-
    A smooth, shiny, egg-yellow to orange head, about 1 cm tall, stands on a translucent white stem of 2 to 4 cm, like a lit match. The flesh is soft and watery. It grows in troops on rotting leaves, needles and sphagnum lying in shallow, slow, acid water, in ditches, springs and boggy woods, from spring to summer, especially in the uplands.
  fr: >-
    Une tête lisse et luisante, jaune d’œuf à orangée, haute d’environ 1 cm, surmonte un pied blanc translucide de 2 à 4 cm, telle une allumette enflammée. La chair est molle et aqueuse. Elle pousse en troupes sur les feuilles, aiguilles et sphaignes pourrissant dans une eau acide, lente et peu profonde : fossés, sources et bois tourbeux, du printemps à l’été, surtout en montagne.
summary:
  en: ["Orange-yellow head on a white stem", "Standing in shallow water", "In spring and early summer"]
  fr: ["Tête jaune orangé sur pied blanc", "Les pieds dans l’eau", "Au printemps et en début d’été"]
lookAlikes:
  - id: spathularia-flavida
    distinguishingFeature:
      en: "A flat, fan-shaped head, on needle litter out of the water."
      fr: "Une tête plate en éventail, sur les aiguilles, hors de l’eau."
    reverseFeature:
      en: "An oval head, on debris lying in water."
      fr: "Une tête ovoïde, sur des débris immergés."
traits:
  hymenophore: [smooth]
  cap-color: [yellow, orange]
  host-tree: [spruce, alder, birch, pine, beech]
  flesh-color: [white, yellow]
  cap-diameter: [under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy, gelatinous]
  growth-form: [club]
morphology: { form: club, shape: oval-head, height: 4, width: 0.7, color: '#eaaa28', stipeColor: '#e8e4d6', gloss: 0.7, isHollow: true, flesh: { color: '#eedca0' } }
