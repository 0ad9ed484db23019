id: geopora-sumneriana
edition: full
sciName: Geopora sumneriana
authority: "(Cooke) M. Torre"
family: Pyronemataceae
order: Pezizales
synonyms: [Sepultaria sumneriana]
commonNames:
  en: [Cedar Cup]
  fr: [Pézize du cèdre]
  it: []
  de: [Zedern-Sandborstling, Eingesenkter Borstling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 300
fruitingMonths: [2, 3, 4, 5]
edibility: unknown
edibilityNote:
  en: "Reputed to be harmful raw, and unrated in the lists consulted. Do not eat it."
  fr: "Réputée toxique crue et non évaluée dans les listes consultées. Ne la consommez pas."
description:
  en: >-
    It develops underground as a hollow ball coated in long brown hairs, then breaks the surface and splits into a crown of five to eight lobes, 3 to 7 cm across. The smooth inside is cream to pale greyish beige, and the flesh is brittle. It grows in groups under cedars, occasionally yews, in parks and gardens from late winter to spring.
  fr: >-
    Elle se développe sous terre en une sphère creuse, vêtue de longs poils bruns, puis affleure et se fend en une couronne de cinq à huit lobes, large de 3 à 7 cm. L’intérieur lisse est crème à beige grisâtre, la chair cassante. Elle pousse en groupes sous les cèdres, parfois les ifs, dans les parcs et les jardins, de la fin de l’hiver au printemps.
summary:
  en: ["Sunken cup splitting into a crown", "Hairy brown outside, cream inside", "Under cedars in spring"]
  fr: ["Coupe enterrée s’ouvrant en couronne", "Brune et poilue dehors, crème dedans", "Sous les cèdres au printemps"]
traits:
  hymenophore: [smooth]
  cap-color: [white, light-brown, dark-brown]
  host-tree: [pine, spruce, larch]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  growth-form: [cup, star]
morphology: { form: cup, shape: crown, width: 5.5, innerColor: '#e4dac0', outerColor: '#805634', hairColor: '#5c3c24', flesh: { color: '#eee8d8' } }
