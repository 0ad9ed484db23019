id: amanita-pantherina
edition: full
sciName: Amanita pantherina
authority: "(DC.) Krombh."
family: Amanitaceae
order: Agaricales
synonyms: [Amanita umbrina]
commonNames:
  en: [Panthercap]
  fr: [Amanite panthère]
  it: ["Tignosa bruna"]
  de: [Pantherpilz]
  es: [Amanita pantera]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 1914
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Causes severe pantherina syndrome within 30 minutes to 3 hours: confusion, agitation, convulsions and sometimes coma. Deaths are rare but known."
  fr: "Provoque un syndrome panthérinien sévère en 30 minutes à 3 heures : confusion, agitation, convulsions, parfois coma. Les décès sont rares mais connus."
description:
  en: "Small, pure white warts dot the brown cap, 5 to 12 cm across, until rain washes them off; the edge is usually lined. Gills and flesh are white and never redden. The stem has a thin, ungrooved ring that often slips or vanishes, and a bulb with a neat gutter-like rim, topped by one or two slanting bands. It grows under broadleaved trees and conifers in summer and autumn."
  fr: "Chapeau de 5 à 12 cm, brun, à marge ordinairement striée, semé de petits flocons blanc pur que la pluie peut emporter. Lames et chair blanches, jamais rougissantes. Le pied porte un anneau mince, non strié, souvent bas ou fugace, et un bulbe à bourrelet net, surmonté d’un ou deux bracelets obliques. Sous feuillus comme sous conifères, en été et en automne."
summary:
  en: ["Brown cap with pure white warts", "Lined cap edge", "Ungrooved ring", "Bulb with a gutter-like rim"]
  fr: ["Chapeau brun à flocons blanc pur", "Marge striée", "Anneau non strié", "Bulbe à bourrelet net"]
lookAlikes:
  - id: amanita-rubescens
    isExpertOnly: true
    distinguishingFeature:
      en: "Wine-red stains in wounds, a grooved ring and an unrimmed bulb."
      fr: "Des blessures vineuses, un anneau strié et un bulbe sans bourrelet."
    reverseFeature:
      en: "Pure white warts, an ungrooved ring, a rimmed bulb and flesh that never reddens."
      fr: "Des flocons blanc pur, un anneau lisse, un bulbe à bourrelet, une chair immuable."
  - id: amanita-excelsa
    distinguishingFeature:
      en: "Grey patches, an unlined cap edge and a grooved ring."
      fr: "Des plaques grises, une marge lisse et un anneau strié."
    reverseFeature:
      en: "Pure white warts, an ungrooved ring, a rimmed bulb and flesh that never reddens."
      fr: "Des flocons blanc pur, un anneau lisse, un bulbe à bourrelet, une chair immuable."
  - id: macrolepiota-procera
    distinguishingFeature:
      en: "Attached brown scales, a snakeskin stem and a sliding ring."
      fr: "Des écailles brunes adhérentes, un pied chiné et un anneau coulissant."
    reverseFeature:
      en: "White warts that rub off, and a white stem with a rimmed bulb."
      fr: "Des flocons blancs détersiles et un pied blanc à bulbe marginé."
  - id: amanita-vaginata
    isExpertOnly: true
    distinguishingFeature:
      en: "A tall sac, no bulb and never a ring."
      fr: "Une haute volve en gaine, ni bulbe ni anneau."
    reverseFeature:
      en: "A bulb with a gutter-like rim; the cap edge is lined too, and the white warts and the ring can be lost."
      fr: "Un bulbe à bourrelet net ; la marge du chapeau est striée elle aussi, et les flocons blancs comme l’anneau peuvent disparaître."
  - id: amanita-crocea
    isExpertOnly: true
    distinguishingFeature:
      en: "An orange-zigzagged stem in a tall sac, with no bulb."
      fr: "Un pied chiné d’orange, sans bulbe, dans une haute volve."
    reverseFeature:
      en: "A brown cap with pure white warts, and a gutter-rimmed bulb."
      fr: "Un chapeau brun à flocons blanc pur et un bulbe à bourrelet net."
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown, gray, yellow, olive]
  host-tree: [oak, beech, chestnut, hornbeam, birch, spruce, pine, larch, other-broadleaf, poplar, cistus]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [warty, viscid, dry]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free, attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [rimmed-bulb, sac]
  cap-shape: [convex, bell]
  cap-margin: [striate, plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth, scaly]
  smell: [mild, radish]
  spore-print: [white]
  ring-type: [skirt, narrow, sliding]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 9, colors: ['#5e452c', '#80633f', '#a58a60'], warts: '#f5f2e8', features: [striate] }
  hymenophore: { color: '#f3f0e4', attachment: free, spacing: crowded }
  stipe: { height: 10, width: 1.4, colors: ['#f0ece0'], shape: bulb, ring: skirt, volva: collar }
