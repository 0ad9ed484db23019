id: scleroderma-bovista
edition: full
sciName: Scleroderma bovista
authority: "Fr."
family: Sclerodermataceae
order: Boletales
synonyms: []
commonNames:
  en: [Potato Earthball]
  fr: [Scléroderme boviste]
  it: []
  de: [Gelbflockiger Hartbovist, Gelbflockiger Kartoffelbovist, Netzsporiger Kartoffelbovist]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 294
fruitingMonths: [6, 7, 8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Poisonous: earthballs cause vomiting and stomach pain soon after the meal."
  fr: "Toxique : les sclérodermes causent vomissements et maux de ventre peu après le repas."
description:
  en: >-
    Looking like a small potato, this earthball is 2 to 6 cm across, with a smooth or finely cracked skin, straw coloured to reddish grey-brown and about 1 mm thick. A short base binds the soil in a tuft of cords. The firm interior turns blackish with yellowish threads. It grows near broadleaved trees in parks, verges and sandy places. A microscope is needed to confirm its netted spores.
  fr: >-
    Semblable à une petite pomme de terre, ce scléroderme de 2 à 6 cm a une enveloppe lisse ou finement craquelée, paille à brun-gris roussâtre, épaisse d’environ 1 mm. Sa courte base agglomère la terre dans une touffe de cordons. La gléba ferme devient noirâtre, parcourue de filaments jaunâtres. Il vient près des feuillus, dans les parcs et les lieux sablonneux. Ses spores réticulées se vérifient au microscope.
summary:
  en: ["Smooth or finely cracked, potato-like ball", "Tuft of cords at the base", "Blackish inside, with yellowish threads"]
  fr: ["Boule lisse ou craquelée, en pomme de terre", "Touffe de cordons à la base", "Intérieur noirâtre à filaments jaunâtres"]
lookAlikes:
  - id: bovista-plumbea
    distinguishingFeature:
      en: "A light, soft white ball whose shell flakes off, in open turf."
      fr: "Une boule blanche, légère et molle, à coque caduque, en pelouse ouverte."
    reverseFeature:
      en: "A firm, heavy, brownish ball that is rooted and soon black inside."
      fr: "Une boule brunâtre, ferme et lourde, enracinée, vite noire dedans."
  - id: lycoperdon-perlatum
    distinguishingFeature:
      en: "A pear shape, conical warts and soft white flesh."
      fr: "Une forme de poire, des verrues coniques et une chair blanche molle."
    reverseFeature:
      en: "A smooth, tough skin and firm, blackening flesh."
      fr: "Une peau lisse et coriace, une chair ferme qui noircit."
    isExpertOnly: true
traits:
  hymenophore: [enclosed]
  cap-color: [light-brown, yellow, gray]
  host-tree: [oak, poplar, birch, beech, hornbeam, other-broadleaf]
  flesh-color: [gray, purple, brown, white]
  cap-diameter: [under-6]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [leathery, fleshy]
  growth-form: [ball]
morphology: { form: ball, shape: round, height: 3.6, width: 4.5, colors: ['#d2c08e', '#b49a6c'], ornament: cracks, ornamentColor: '#8c7050', skinThickness: 0.12, flesh: { color: '#342e30', veinColor: '#a8986a' } }
