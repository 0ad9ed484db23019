id: apioperdon-pyriforme
edition: full
sciName: Apioperdon pyriforme
authority: "(Schaeff.) Vizzini"
family: Lycoperdaceae
order: Agaricales
synonyms: [Lycoperdon pyriforme, Morganella pyriformis]
commonNames:
  en: [Stump Puffball, Pear-shaped Puffball]
  fr: [Vesse de loup en forme de poire]
  it: []
  de: [Birnenstäubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 1621
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Sometimes eaten young, but the lists consulted give it no rating. Do not eat it."
  fr: "Parfois consommée jeune, mais absente des listes consultées. Ne la mangez pas."
description:
  en: >-
    The common puffball of dead wood grows in crowded clusters on stumps, logs and buried roots. Each pear-shaped body is 2 to 5 cm tall, cream then tan, and finely granular before becoming smooth. Thick white cords run from the base. The interior turns from white to olive powder, while the sterile base stays white. It smells unpleasantly of gas and appears from late summer to autumn.
  fr: >-
    Cette vesse lignicole pousse en colonies serrées sur les souches, les troncs et les racines enterrées. Chaque poire, haute de 2 à 5 cm, crème puis fauve, est finement granuleuse avant de devenir lisse. D’épais cordons blancs partent de la base. La gléba blanche se change en poudre olive, tandis que la base stérile reste blanche. Odeur désagréable de gaz. De la fin de l’été à l’automne.
summary:
  en: ["Crowded little pears on dead wood", "Almost smooth tan skin", "White cords at the base"]
  fr: ["Petites poires serrées sur bois mort", "Peau fauve presque lisse", "Cordons blancs à la base"]
traits:
  hymenophore: [enclosed]
  cap-color: [light-brown, white]
  host-tree: [beech, oak, birch, other-broadleaf, hornbeam, spruce]
  flesh-color: [white, yellow, brown]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [fleshy]
  growth-form: [ball]
morphology: { form: ball, shape: pear, height: 4, width: 2.6, colors: ['#e6dcc4', '#d2b88c', '#b8946a'], ornament: granules, matureColor: '#77683c', flesh: { color: '#f2eee2' } }
