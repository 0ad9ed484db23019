id: craterellus-cinereus
edition: full
sciName: Craterellus cinereus
authority: "(Pers.) Donk"
family: Cantharellaceae
order: Cantharellales
synonyms: [Cantharellus cinereus, Pseudocraterellus cinereus]
commonNames:
  en: [Ashen chanterelle, Black chanterelle]
  fr: [Chanterelle cendrée]
  it: []
  de: [Grauer Leistling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 545
fruitingMonths: [8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked, like the horn of plenty with which it is often gathered unnoticed."
  fr: "Comestible cuite, comme la trompette de la mort, avec laquelle on la récolte souvent sans le savoir."
description:
  en: >-
    The sooty brown to black cap, 2 to 5 cm across, is a thin, wavy funnel pierced at the centre. Its underside bears well-marked, forked, ash-grey ridges that stop on a dark, hollow stem. The grey flesh smells of plums. It grows in small tufts in the leaf litter of beech and oak woods in late summer and autumn, and is rather uncommon.
  fr: >-
    Le chapeau, brun fuligineux à noir, de 2 à 5 cm, forme un mince entonnoir ondulé, percé au centre. Le dessous porte des plis bien marqués, fourchus, gris cendré, qui s’arrêtent sur un pied sombre et creux. La chair grise sent la mirabelle. Assez peu commune, elle pousse en petites touffes dans la litière des hêtraies et des chênaies, en fin d’été et en automne.
summary:
  en: ["Sooty, pierced funnel", "Well-marked ash-grey ridges", "Smell of plums"]
  fr: ["Entonnoir fuligineux, percé", "Plis gris cendré bien marqués", "Odeur de mirabelle"]
hasNoKnownToxicLookAlike: true
traits:
  hymenophore: [ridges]
  cap-color: [black, dark-brown, gray]
  host-tree: [beech, oak, hornbeam, chestnut]
  flesh-color: [gray]
  cap-diameter: [under-6]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  growth-form: [cap-and-stem]
  cap-surface: [dry, scaly, fibrous]
  stipe-position: [central]
morphology: { form: gilled, cap: { shape: trumpet, diameter: 4, colors: ['#2c2624', '#483e38'], features: [wavy] }, hymenophore: { kind: ridges, color: '#9a9a9c', attachment: decurrent, spacing: distant }, stipe: { height: 5, width: 0.7, colors: ['#5c5652', '#3a3432'], shape: tapering }, flesh: { color: '#6c6864' } }
