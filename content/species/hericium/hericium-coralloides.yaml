id: hericium-coralloides
edition: full
sciName: Hericium coralloides
authority: "(Scop.) Pers."
family: Hericiaceae
order: Russulales
synonyms: [Hericium clathroides, Hericium ramosum]
commonNames:
  en: ["Coral Tooth"]
  fr: [Hydne rameux, Hydne coralloïde, Hydne corail]
  it: []
  de: [Ästiger Stachelbart]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 231
fruitingMonths: [8, 9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "Edible young and cooked, but rare and dependent on old forests: leave it in place."
  fr: "Comestible jeune et cuit, mais rare et lié aux vieilles forêts : laissez-le en place."
description:
  en: >-
    A white, coral-like mass, 10 to 30 cm wide, that branches repeatedly from a single base. Soft spines about 1 cm long hang in rows along the whole underside of each branch, like the teeth of a comb. It yellows and finally browns with age. It fruits in autumn on large dead trunks of beech, and sometimes ash, birch or poplar, in long-undisturbed woodland.
  fr: >-
    Masse blanche coralloïde de 10 à 30 cm, maintes fois ramifiée à partir d’une base unique. Des aiguillons mous, d’environ 1 cm, pendent en rangs tout le long des rameaux, comme les dents d’un peigne. L’ensemble jaunit puis brunit avec l’âge. Il fructifie en automne sur les gros troncs morts de hêtre, parfois de frêne, de bouleau ou de peuplier, dans les forêts anciennes.
summary:
  en: ["White, much-branched mass", "Short spines hanging in comb-like rows", "On dead broadleaf trunks"]
  fr: ["Masse blanche très ramifiée", "Aiguillons courts pendant en peigne", "Sur troncs morts de feuillus"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: hericium-flagellum
    distinguishingFeature:
      en: "Spines in tufts at the branch tips, on fir."
      fr: "Des aiguillons en bouquets au bout des rameaux, sur sapin."
    reverseFeature:
      en: "Spines all along the branches, on broadleaf wood."
      fr: "Des aiguillons tout le long des rameaux, sur feuillus."
  - id: hericium-erinaceus
    distinguishingFeature:
      en: "One unbranched cushion with long spines."
      fr: "Un coussin non ramifié à longs aiguillons."
    reverseFeature:
      en: "Open branches with short spines."
      fr: "Des rameaux aérés à aiguillons courts."
traits:
  hymenophore: [spines]
  cap-color: [white, yellow]
  host-tree: [beech, other-broadleaf, birch, poplar, oak]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [over-12, 6-to-12]
  stipe-position: [lateral-or-absent]
  substrate: [wood]
  clustering: [single, tufted]
  growth-form: [coral]
  flesh-texture: [fleshy, brittle]
  coral-branching: [hanging-spines, branches]
morphology: { form: spine-cluster, shape: branched, width: 20, spineLength: 0.9, colors: ['#f0eadb','#ebe0c6'], flesh: { color: '#f0ebdd' } }
