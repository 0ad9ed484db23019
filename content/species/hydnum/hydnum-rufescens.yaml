id: hydnum-rufescens
edition: full
sciName: Hydnum rufescens
authority: "Pers."
family: Hydnaceae
order: Cantharellales
synonyms: [Hydnum carnosum]
commonNames:
  en: [Terracotta Hedgehog]
  fr: [Pied de mouton roussâtre, Pied-de-mouton roux, Pied-de-mouton rougissant]
  it: []
  de: [Rotgelber Stoppelpilz, Rötlicher Semmelstoppelpilz, Rostgelber Semmelstoppelpilz]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets, wikidata]
franceRecordCount: 2007
fruitingMonths: [8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible well cooked, though thinner and less prized than the wood hedgehog."
  fr: "Comestible bien cuit, mais plus mince et moins estimé que le pied de mouton."
description:
  en: >-
    A slender hedgehog with a terracotta to orange-brown cap of 2 to 7 cm, fairly regular and sometimes dimpled. The fragile, pale salmon spines do not run down the slim, nearly central stem. The brittle cream flesh turns orange where broken. It grows in troops in mossy conifer and broadleaved woods in autumn. The name covers several close species that only a microscope or DNA separates.
  fr: >-
    Hydne élancé, à chapeau roux orangé ou terre cuite de 2 à 7 cm, assez régulier, parfois ombiliqué. Les aiguillons fragiles, saumon pâle, ne descendent pas sur le pied grêle et presque central. La chair crème, cassante, devient orangée à la cassure. Il vient en troupes, en automne, dans les bois moussus de conifères et de feuillus. Ce nom couvre plusieurs espèces voisines, que seuls le microscope ou l’ADN séparent.
summary:
  en: ["Small orange-brown cap", "Salmon spines that stop at the stem", "Slim, pale stem"]
  fr: ["Petit chapeau roux orangé", "Aiguillons saumonés non décurrents", "Pied grêle et pâle"]
hasNoKnownToxicLookAlike: true
traits:
  hymenophore: [spines]
  cap-color: [orange, light-brown]
  host-tree: [spruce, beech, oak, pine, chestnut, birch]
  flesh-color: [white, yellow, orange-red]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle, fleshy]
  growth-form: [cap-and-stem]
  cap-surface: [dry]
  stipe-position: [central]
morphology: { form: gilled, cap: { shape: flat, diameter: 5, colors: ['#c87c3c', '#dc9c5c'], features: [wavy, velvety] }, hymenophore: { kind: spines, color: '#ecc89c', attachment: adnate }, stipe: { height: 5, width: 1, colors: ['#eedcbc'] }, flesh: { color: '#f0e2c6', change: '#e6b878' } }
