id: disciotis-venosa
edition: full
sciName: Disciotis venosa
authority: "(Pers.) Arnould"
family: Morchellaceae
order: Pezizales
synonyms: [Discina venosa, Peziza venosa, Disciotis reticulata]
commonNames:
  en: [Bleach Cup, Veined Cup]
  fr: ["Pézize veinée", "Oreille de cochon"]
  it: []
  de: [Morchelbecherling, Aderiger Scheibenbecherling, Aderbecherling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 313
fruitingMonths: [3, 4, 5]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Poisonous raw, but a good edible once thoroughly cooked, when the smell of bleach disappears. Leave any that lacks this smell when fresh or grows on conifer wood: it may be Gyromitra ancilis, a false morel."
  fr: "Toxique crue, mais bon comestible après une cuisson complète, qui fait disparaître l’odeur de Javel. Laissez tout sujet frais dépourvu de cette odeur ou venant sur bois de conifère : ce peut être un gyromitre, Gyromitra ancilis."
description:
  en: >-
    A large cup, 5 to 15 cm or more across, that soon spreads flat on the ground. The brown inner face is puckered into radiating veins; the outside is whitish and scurfy, gathered into a short, ribbed base. The thick, brittle flesh smells clearly of bleach when broken. It grows in spring on rich, damp, chalky soil under ash, in the same places as morels.
  fr: >-
    Grande coupe de 5 à 15 cm ou plus, bientôt étalée sur le sol. La face interne, brune, est plissée de veines rayonnantes ; l’extérieur, blanchâtre et furfuracé, se resserre en une courte base côtelée. La chair épaisse et cassante sent nettement l’eau de Javel à la cassure. Elle pousse au printemps sur les sols calcaires riches et frais, sous les frênes, dans les mêmes stations que les morilles.
summary:
  en: ["Large brown cup with raised veins", "Smell of bleach", "On the ground in spring"]
  fr: ["Grande coupe brune à veines saillantes", "Odeur d’eau de Javel", "Au sol, au printemps"]
lookAlikes:
  - id: peziza-varia
    distinguishingFeature:
      en: "A smooth inside and no smell of bleach, on rotten wood."
      fr: "Un intérieur lisse, sans odeur de Javel, sur bois pourri."
    reverseFeature:
      en: "A veined inside and a smell of bleach, on soil."
      fr: "Un intérieur veiné et une odeur de Javel, au sol."
traits:
  hymenophore: [smooth]
  cap-color: [light-brown, dark-brown]
  host-tree: [other-broadleaf, poplar, hornbeam, beech]
  flesh-color: [white, brown]
  cap-diameter: [6-to-12, over-12, under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  growth-form: [cup]
morphology: { form: cup, shape: saucer, width: 11, innerColor: '#8a5e36', outerColor: '#e0d4ba', wrinkles: 1, waviness: 0.8, flesh: { color: '#e2d4b8' } }
