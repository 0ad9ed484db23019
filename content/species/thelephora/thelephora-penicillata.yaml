id: thelephora-penicillata
edition: full
sciName: Thelephora penicillata
authority: "(Pers.) Fr."
family: Thelephoraceae
order: Thelephorales
synonyms: []
commonNames:
  en: [Urchin Earthfan]
  fr: [Théléphore en pinceau]
  it: []
  de: [Weiße Lederkoralle, Weißer Warzenpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 254
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "A fibrous tuft of no food interest, unrated in the lists consulted."
  fr: "Touffe fibreuse sans intérêt alimentaire, non évaluée dans les listes consultées."
description:
  en: >-
    Low rosettes, 2 to 10 cm or more across, creep over moss and litter, encrusting whatever they meet. From a purple-brown base spread many narrow branches that fray into pointed, white, brush-like tips. The flesh is soft, fibrous and almost without smell. It grows on damp, acid ground under spruce and other conifers, and sometimes broadleaved trees, in summer and autumn.
  fr: >-
    Des rosettes basses, de 2 à 10 cm ou plus, rampent sur la mousse et la litière en incrustant ce qu’elles rencontrent. D’une base brun pourpré partent de nombreux rameaux étroits, effilochés en pointes blanches comme des pinceaux. La chair est molle, fibreuse, presque inodore. Il pousse sur les sols acides et humides, sous les épicéas et d’autres conifères, parfois sous feuillus, en été et en automne.
summary:
  en: ["Low, creeping rosette", "White, brush-like tips", "Purple-brown base"]
  fr: ["Rosette basse et rampante", "Pointes blanches en pinceau", "Base brun pourpré"]
lookAlikes:
  - id: thelephora-terrestris
    distinguishingFeature:
      en: "Broad brown fans with a short fringe."
      fr: "De larges éventails bruns, brièvement frangés."
    reverseFeature:
      en: "Narrow branches with long white points."
      fr: "Des rameaux étroits à longues pointes blanches."
traits:
  hymenophore: [smooth]
  cap-color: [white, purple, dark-brown]
  host-tree: [spruce, pine, beech, birch]
  flesh-color: [brown]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [tufted]
  flesh-texture: [leathery, fleshy]
  growth-form: [coral]
  coral-branching: [branches, leaves]
morphology: { form: coral, shape: crested, height: 4, width: 4.5, colors: ['#543c3c', '#8c7470', '#dcd4c8'], tipColor: '#eee8dc', flesh: { color: '#6c5048' } }
