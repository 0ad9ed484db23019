id: cantharellus-cibarius
edition: full
sciName: Cantharellus cibarius
authority: "Fr."
family: Cantharellaceae
order: Cantharellales
synonyms: [Cantharellus edulis, Cantharellus rufipes, Cantharellus vulgaris]
commonNames:
  en: [Chanterelle, Golden Chanterelle]
  fr: [Girolle, Chanterelle commune]
  it: ["Gallinaccio", "Finferlo"]
  de: [Pfifferling, Eierschwammerl, Eierschwamm]
  es: ["Rebozuelo", "Chantarela"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 2611
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "An excellent edible, eaten cooked. Check every specimen for blunt ridges and pale flesh: the poisonous Omphalotus and the deadly webcaps have true gills."
  fr: "Excellent comestible, à cuire. Vérifiez sur chaque exemplaire les plis obtus et la chair pâle : les Omphalotus toxiques et les cortinaires mortels ont de vraies lames."
description:
  en: >-
    Egg yellow all over, with a fleshy cap of 3 to 10 cm that becomes a shallow, wavy funnel. Underneath are blunt, forked ridges rather than gills, running well down a solid, tapering stem. The flesh is whitish to pale yellow, tears into fibres and smells of apricots. It grows on the ground in mossy, acid woods, under conifers or broadleaved trees, from June to autumn.
  fr: >-
    Entièrement jaune d’œuf, la girolle a un chapeau charnu de 3 à 10 cm, qui se creuse en entonnoir sinueux. Le dessous porte des plis obtus et fourchus, longuement décurrents sur un pied plein, atténué à la base. La chair, blanchâtre à jaune pâle, fibreuse, sent l’abricot. Elle pousse au sol dans les bois moussus et acides, de feuillus comme de conifères, de juin à l’automne.
summary:
  en: ["Egg yellow all over", "Blunt, forked ridges running down a solid stem", "Pale flesh smelling of apricots"]
  fr: ["Entièrement jaune d’œuf", "Plis obtus et fourchus, décurrents sur un pied plein", "Chair pâle à odeur d’abricot"]
lookAlikes:
  - id: cantharellus-pallens
    distinguishingFeature:
      en: "A stouter build and a whitish bloom on the cap."
      fr: "Un port plus trapu et une pruine blanchâtre sur le chapeau."
    reverseFeature:
      en: "An evenly egg-yellow cap with no bloom."
      fr: "Un chapeau uniformément jaune d’œuf, sans pruine."
  - id: hydnum-repandum
    distinguishingFeature:
      en: "Brittle spines under the cap."
      fr: "Des aiguillons fragiles sous le chapeau."
    reverseFeature:
      en: "Forked ridges under the cap."
      fr: "Des plis fourchus sous le chapeau."
traits:
  hymenophore: [ridges]
  cap-color: [yellow, orange]
  host-tree: [spruce, pine, beech, oak, birch, chestnut, hornbeam]
  flesh-color: [white, yellow]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [cap-and-stem]
  cap-surface: [dry]
  stipe-position: [central]
morphology: { form: gilled, cap: { shape: funnel, diameter: 7, colors: ['#e3a52e', '#ecb843'], features: [wavy, inrolled] }, hymenophore: { kind: ridges, color: '#ecb844', attachment: decurrent }, stipe: { height: 4.5, width: 1.5, colors: ['#ebbb4e', '#eed081'], shape: tapering }, flesh: { color: '#f3e6bc' } }
