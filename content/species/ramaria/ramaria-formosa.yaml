id: ramaria-formosa
edition: full
sciName: Ramaria formosa
authority: "(Pers.) Quél."
family: Gomphaceae
order: Gomphales
synonyms: [Clavaria formosa, Clavariella formosa, Corallium formosum, Merisma formosum]
commonNames:
  en: [Salmon coral]
  fr: ["Clavaire élégante", "Clavaire jolie", "Ramaire jolie"]
  it: []
  de: [Dreifarbige Koralle, Schöne Koralle]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 308
fruitingMonths: [6, 7, 8, 9, 10]
edibility: toxic
edibilityNote:
  en: "A strong purgative: colic, vomiting and diarrhoea begin within a few hours."
  fr: "Fortement purgative : coliques, vomissements et diarrhées surviennent en quelques heures."
description:
  en: >-
    A large coral, 8 to 20 cm tall, in three colours when young: a whitish trunk, upright salmon-pink branches and lemon-yellow tips. With age it turns uniformly ochre and can no longer be told from its relatives without a microscope. The white flesh becomes chalky and crumbly as it dries. It grows on the ground under beech and oak in summer and autumn.
  fr: >-
    Grande ramaire de 8 à 20 cm, tricolore dans la jeunesse : tronc blanchâtre, rameaux dressés rose saumon et pointes jaune citron. Avec l’âge, elle devient uniformément ocre et ne se distingue plus de ses voisines sans microscope. La chair blanche devient crayeuse et friable en séchant. Elle pousse au sol sous les hêtres et les chênes, en été et en automne.
summary:
  en: ["Salmon-pink branches", "Lemon-yellow tips", "Thick, whitish trunk"]
  fr: ["Rameaux rose saumon", "Pointes jaune citron", "Tronc épais, blanchâtre"]
lookAlikes:
  - id: ramaria-flava
    distinguishingFeature:
      en: "Sulphur-yellow branches with no pink."
      fr: "Des rameaux jaune soufre, sans rose."
    reverseFeature:
      en: "Salmon branches with yellow tips."
      fr: "Des rameaux saumon à pointes jaunes."
  - id: sparassis-crispa
    distinguishingFeature:
      en: "Flat, curled, cream lobes at the foot of a pine."
      fr: "Des lobes crème, aplatis et crépus, au pied d’un pin."
    reverseFeature:
      en: "Round, upright, salmon branches."
      fr: "Des rameaux cylindriques, dressés, saumon."
traits:
  hymenophore: [smooth]
  cap-color: [pink, orange, yellow, light-brown]
  host-tree: [beech, oak, chestnut, hornbeam]
  flesh-color: [white]
  cap-diameter: [6-to-12, over-12]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy, brittle]
  growth-form: [coral]
  coral-branching: [branches]
morphology: { form: coral, shape: bushy, height: 14, width: 13, colors: ['#ecdfca', '#e3a07c', '#e5a276'], tipColor: '#e6cb62', flesh: { color: '#eee4d2' } }
