id: ramaria-aurea
edition: full
sciName: Ramaria aurea
authority: "(Schaeff.) Quél."
family: Gomphaceae
order: Gomphales
synonyms: [Clavaria aurea, Clavariella aurea, Corallium aurea]
commonNames:
  en: []
  fr: [Clavaire dorée]
  it: [Ditola dorata, Manina]
  de: [Goldgelbe Koralle]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 153
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Eaten in some regions, but the German list treats the whole genus as a cause of stomach poisoning, and yellow corals cannot be separated in the field."
  fr: "Consommée dans certaines régions, mais la liste allemande tient tout le genre pour responsable de troubles digestifs, et les ramaires jaunes ne se séparent pas sur le terrain."
description:
  en: >-
    A dense, cauliflower-like coral, 8 to 15 cm across, with short, golden to orange-yellow branches ending in blunt, double tips. The thick trunk is white below and yellow above. The flesh is white, marbled when wet, and does not stain. It grows under beech, mostly in the uplands, in summer and autumn. The name has been used for many yellow corals, which need a microscope.
  fr: >-
    Ramaire dense, en chou-fleur de 8 à 15 cm, à rameaux courts, jaune d’or à jaune orangé, terminés par deux pointes obtuses. Le tronc épais est blanc en bas, jaune en haut. La chair blanche, marbrée par temps humide, ne se tache pas. Elle pousse sous les hêtres, surtout en montagne, en été et en automne. Ce nom a servi à bien des ramaires jaunes, qui exigent le microscope.
summary:
  en: ["Dense, golden-yellow branches", "Thick trunk, white at the base", "Under beech"]
  fr: ["Rameaux denses, jaune d’or", "Tronc épais à base blanche", "Sous les hêtres"]
lookAlikes:
  - id: ramaria-formosa
    distinguishingFeature:
      en: "Salmon-pink branches under yellow tips when young."
      fr: "Des rameaux rose saumon sous des pointes jaunes, à l’état jeune."
    reverseFeature:
      en: "Evenly golden branches."
      fr: "Des rameaux uniformément dorés."
  - id: sparassis-crispa
    distinguishingFeature:
      en: "Cream, flattened, curly lobes."
      fr: "Des lobes crème, aplatis et frisés."
    reverseFeature:
      en: "Golden, round branches with pointed or blunt tips."
      fr: "Des rameaux dorés, cylindriques, terminés en pointes."
traits:
  hymenophore: [smooth]
  cap-color: [yellow, orange, light-brown]
  host-tree: [beech, spruce]
  flesh-color: [white]
  cap-diameter: [6-to-12, over-12]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy, brittle]
  growth-form: [coral]
  coral-branching: [branches]
morphology: { form: coral, shape: cauliflower, height: 10, width: 12, colors: ['#eee4c8', '#e6b248'], tipColor: '#e8b838', flesh: { color: '#f0ebdd' } }
