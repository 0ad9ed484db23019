id: sarcosphaera-coronaria
edition: full
sciName: Sarcosphaera coronaria
authority: "(Jacq. ex Cooke) Boud."
family: Pezizaceae
order: Pezizales
synonyms: [Sarcosphaera dargelasii, Sarcosphaera eximia]
commonNames:
  en: [Violet Crowncup, Pink crown]
  fr: [Pézize superbe, Pézize couronnée]
  it: []
  de: [Kronenbecherling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 136
fruitingMonths: [4, 5, 6, 7]
edibility: toxic
edibilityNote:
  en: "Severely poisonous raw, with a recorded death, and it concentrates arsenic, which cooking does not remove."
  fr: "Gravement toxique crue, avec un décès signalé ; elle concentre en outre l’arsenic, que la cuisson n’élimine pas."
description:
  en: >-
    It begins as a hollow, whitish ball buried in the soil, then splits at the top into pointed lobes, forming a crown 5 to 15 cm across. The smooth inside is violet, fading to lilac-brown. The white flesh is thick and very brittle. Groups push up through the litter in late spring, on chalky soil under pine, spruce or sometimes beech.
  fr: >-
    D’abord sphère creuse et blanchâtre enfouie dans le sol, elle se fend au sommet en lobes pointus et forme une couronne de 5 à 15 cm. L’intérieur, lisse, est violet puis brun lilacin. La chair blanche est épaisse et très cassante. Ses groupes soulèvent la litière à la fin du printemps, sur sol calcaire, sous les pins, les épicéas ou parfois les hêtres.
summary:
  en: ["Half-buried ball splitting into a crown", "Violet inside", "On chalk in spring"]
  fr: ["Sphère à demi enterrée s’ouvrant en couronne", "Intérieur violet", "Sur calcaire au printemps"]
lookAlikes:
  - id: disciotis-venosa
    distinguishingFeature:
      en: "An open brown cup with veins and a smell of bleach."
      fr: "Une coupe brune étalée, veinée, à odeur de Javel."
    reverseFeature:
      en: "A half-buried crown, smooth and violet inside."
      fr: "Une couronne à demi enterrée, lisse et violette dedans."
    isExpertOnly: true
  - id: geopora-sumneriana
    distinguishingFeature:
      en: "A hairy brown outside and a cream inside, under cedars."
      fr: "Un extérieur brun et poilu, un intérieur crème, sous les cèdres."
    reverseFeature:
      en: "A bare, whitish outside and a violet inside."
      fr: "Un extérieur blanchâtre et nu, un intérieur violet."
traits:
  hymenophore: [smooth]
  cap-color: [purple, white, pink, light-brown]
  host-tree: [pine, spruce, beech]
  flesh-color: [white]
  cap-diameter: [6-to-12, over-12, under-6]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [brittle]
  growth-form: [cup, star, ball]
morphology: { form: cup, shape: crown, width: 10, innerColor: '#9a7498', outerColor: '#e0d8c6', flesh: { color: '#eee8dc' } }
