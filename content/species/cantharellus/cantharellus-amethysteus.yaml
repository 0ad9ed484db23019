id: cantharellus-amethysteus
edition: full
sciName: Cantharellus amethysteus
authority: "(Quél.) Sacc."
family: Cantharellaceae
order: Cantharellales
synonyms: []
commonNames:
  en: [Amethyst Chanterelle]
  fr: [Girolle améthyste]
  it: []
  de: [Amethystpfifferling, Violettschuppiger Pfifferling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 623
fruitingMonths: [7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "As good cooked as the common chanterelle. The rusty stains that appear in the basket are normal."
  fr: "Aussi bonne cuite que la girolle commune. Les taches rousses qui apparaissent dans le panier sont normales."
description:
  en: >-
    The pale yellow cap, 3 to 8 cm across, carries a felt of tiny lilac to purple-brown scales, densest at the centre and sometimes worn away. Yellow, forked ridges run down the solid stem. The flesh is pale and fruity-smelling, and every part stains rusty after handling. It grows in summer and autumn under beech, oak and spruce, especially in hill country.
  fr: >-
    Le chapeau jaune pâle, de 3 à 8 cm, porte un feutrage de fines écailles lilas à brun violacé, plus dense au centre et parfois effacé. Des plis jaunes et fourchus descendent sur le pied plein. La chair est pâle, d’odeur fruitée, et tout le champignon roussit après manipulation. Elle vient en été et en automne sous hêtres, chênes et épicéas, surtout dans les régions de collines.
summary:
  en: ["Fine lilac scales on a yellow cap", "Forked yellow ridges", "Stains rusty"]
  fr: ["Fines écailles lilas sur fond jaune", "Plis jaunes fourchus", "Roussit nettement"]
lookAlikes:
  - id: cantharellus-cibarius
    distinguishingFeature:
      en: "A smooth, evenly yellow cap."
      fr: "Un chapeau lisse, d’un jaune uniforme."
    reverseFeature:
      en: "Fine lilac scales at the centre of the cap."
      fr: "De fines écailles lilas au centre du chapeau."
  - id: omphalotus-illudens
    distinguishingFeature:
      en: "Sharp, crowded gills and a smooth orange cap, tufted on wood."
      fr: "Des lames aiguës et serrées, un chapeau orange lisse, en touffes sur bois."
    reverseFeature:
      en: "Blunt ridges and lilac scales, on soil."
      fr: "Des plis obtus et des écailles lilas, au sol."
traits:
  hymenophore: [ridges]
  cap-color: [yellow, purple]
  host-tree: [beech, oak, spruce, chestnut, birch]
  flesh-color: [white, yellow]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [cap-and-stem]
  cap-surface: [scaly, dry]
  stipe-position: [central]
morphology: { form: gilled, cap: { shape: depressed, diameter: 6, colors: ['#b8908c', '#dfb866', '#eac660'], scales: '#96708a', features: [wavy, inrolled] }, hymenophore: { kind: ridges, color: '#ecc458', attachment: decurrent }, stipe: { height: 4, width: 1.4, colors: ['#ebc768', '#eed898'], shape: tapering }, flesh: { color: '#f3e8c4' } }
