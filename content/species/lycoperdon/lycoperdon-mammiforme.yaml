id: lycoperdon-mammiforme
edition: full
sciName: Lycoperdon mammiforme
authority: "Pers."
family: Lycoperdaceae
order: Agaricales
synonyms: [Lycoperdon mammaeforme, Lycoperdon laxum]
commonNames:
  en: [Flaky puffball]
  fr: [Vesse de loup voilée]
  it: []
  de: [Flocken-Stäubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 275
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Uncommon and not regarded as food; leave it in place."
  fr: "Peu commune et sans valeur alimentaire ; laissez-la en place."
description:
  en: >-
    Young specimens, pear-shaped and 3 to 7 cm tall, are wrapped in a white, cottony veil. This breaks into large, soft flakes over a pinkish-buff skin and often lingers as a collar around the base. The top has a low nipple, where the pore opens. The white interior ripens chocolate brown. It grows in warm oak and beech woods on chalky soil, in late summer and autumn.
  fr: >-
    Les jeunes exemplaires, en poire de 3 à 7 cm de haut, sont enveloppés d’un voile blanc cotonneux. Celui-ci se rompt en larges flocons sur une peau beige rosé et persiste souvent en collerette vers la base. Le sommet porte un mamelon où s’ouvre le pore. La gléba blanche devient brun chocolat. Elle vient dans les chênaies et hêtraies chaudes, sur calcaire, en fin d’été et en automne.
summary:
  en: ["Large, cottony white flakes", "Pinkish-buff skin", "In woods on chalk"]
  fr: ["Larges flocons blancs cotonneux", "Peau beige rosé", "Dans les bois calcaires"]
lookAlikes:
  - id: lycoperdon-perlatum
    distinguishingFeature:
      en: "Small, firm conical warts."
      fr: "De petits aiguillons coniques et fermes."
    reverseFeature:
      en: "Broad, soft flakes on a pinkish ground."
      fr: "De larges flocons mous sur fond rosé."
traits:
  hymenophore: [enclosed]
  cap-color: [white, pink, light-brown]
  host-tree: [oak, beech, hornbeam]
  flesh-color: [white, yellow, brown]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [ball]
morphology: { form: ball, shape: pear, height: 5.5, width: 4.2, colors: ['#e6dac6', '#d8bca4'], ornament: scales, ornamentColor: '#f2eee2', matureColor: '#624a36', flesh: { color: '#f2eee2' } }
