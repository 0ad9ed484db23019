id: guepinia-helvelloides
edition: full
sciName: Guepinia helvelloides
authority: "(DC.) Fr."
family: Incertae sedis
order: Auriculariales
synonyms: [Tremiscus helvelloides, Phlogiotis helvelloides, Guepinia rufa, Gyrocephalus rufus]
commonNames:
  en: [Apricot Jelly, Salmon Salad]
  fr: ["Guépinie en helvelle"]
  it: []
  de: [Fleischroter Gallerttrichterling, Fleischroter Gallerttrichter, Rötlicher Gallerttrichter]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 578
fruitingMonths: [7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "Edible but bland, used mostly for its colour. It is local, so pick sparingly."
  fr: "Comestible mais fade, utilisée surtout pour sa couleur. Localisée, elle se cueille avec modération."
description:
  en: >-
    A translucent, salmon-pink to orange-red tongue, 3 to 10 cm tall, rolled into a funnel that is split down one side. The outer face is smooth or faintly veined and narrows into a paler base. The flesh is firmly gelatinous and has no smell. It grows in groups on damp, chalky ground over buried conifer wood, often beside mountain tracks, in summer and autumn.
  fr: >-
    Langue translucide, rose saumon à rouge orangé, haute de 3 à 10 cm, enroulée en cornet fendu sur un côté. La face externe, lisse ou faiblement veinée, se rétrécit en une base plus pâle. La chair est gélatineuse, ferme et inodore. Elle pousse en groupes sur les sols calcaires frais, sur du bois de conifère enfoui, souvent au bord des chemins de montagne, en été et en automne.
summary:
  en: ["Salmon-pink, split funnel", "Translucent, gelatinous flesh", "On chalky ground under conifers"]
  fr: ["Cornet fendu rose saumon", "Chair gélatineuse translucide", "Sur sol calcaire, sous conifères"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: otidea-onotica
    distinguishingFeature:
      en: "Brittle, opaque, ochre-yellow ears."
      fr: "Des oreilles jaune ocre, opaques et cassantes."
    reverseFeature:
      en: "Rubbery, translucent, salmon flesh."
      fr: "Une chair saumon, élastique et translucide."
traits:
  hymenophore: [smooth]
  cap-color: [pink, orange, red]
  host-tree: [spruce, pine]
  flesh-color: [orange-red]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil, wood]
  clustering: [tufted, single]
  flesh-texture: [gelatinous]
  growth-form: [cup, cap-and-stem]
morphology: { form: cup, shape: split, width: 4.5, innerColor: '#dc6e48', outerColor: '#e48c6c', gloss: 0.6, stipe: { length: 2, width: 1, color: '#e8b498' }, flesh: { color: '#e49474' } }
