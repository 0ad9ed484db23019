id: lactarius-chrysorrheus
edition: full
sciName: Lactarius chrysorrheus
authority: "Fr."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Yellowdrop Milkcap]
  fr: [Lactaire à lait jaunissant, Lactaire à lait jaune d’or]
  it: []
  de: [Goldflüssiger Milchling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 2359
fruitingMonths: [9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Bitter and acrid; it can cause vomiting and diarrhoea within a few hours."
  fr: "Amer et âcre, il peut causer vomissements et diarrhées en quelques heures."
description:
  en: >-
    Break a gill and the plentiful white milk turns sulphur yellow within seconds. The smooth cap, 4 to 8 cm across, is pale salmon to pinkish buff, with rings of darker, watery spots. The gills are crowded and creamy pink, and the stem is whitish, later flushed like the cap. It is common in autumn under oak and chestnut on acid soil.
  fr: >-
    À la cassure, le lait blanc, abondant, vire au jaune soufre en quelques secondes. Le chapeau lisse, de 4 à 8 cm, saumon pâle à beige rosé, porte des cercles de taches aqueuses plus foncées. Les lames sont serrées, crème rosé, et le pied blanchâtre prend ensuite la teinte du chapeau. Commun en automne sous chênes et châtaigniers, sur sol acide.
summary:
  en: ["White milk quickly turning sulphur yellow", "Pale salmon cap ringed with spots", "Under oak"]
  fr: ["Lait blanc vite jaune soufre", "Chapeau saumon pâle cerclé de taches", "Sous chênes"]
lookAlikes:
  - id: lactarius-deliciosus
    distinguishingFeature:
      en: "Milk that is orange from the start, and green stains."
      fr: "Un lait d’emblée orange et des taches vertes."
    reverseFeature:
      en: "White milk that turns yellow."
      fr: "Un lait blanc virant au jaune."
  - id: lactarius-sanguifluus
    distinguishingFeature:
      en: "Wine-red milk, under pine."
      fr: "Un lait rouge vineux, sous pins."
    reverseFeature:
      en: "White milk turning yellow, under oak."
      fr: "Un lait blanc jaunissant, sous chênes."
  - id: lactarius-semisanguifluus
    distinguishingFeature:
      en: "Orange milk turning wine red, and a greening cap."
      fr: "Un lait orange virant au vineux et un chapeau verdissant."
    reverseFeature:
      en: "White milk turning yellow, and no green."
      fr: "Un lait blanc jaunissant et aucune trace de vert."
traits:
  hymenophore: [gills]
  cap-color: [orange, pink, light-brown, yellow]
  host-tree: [oak, chestnut, beech]
  cap-surface: [zoned, dry, viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, red, orange]
  stipe-width: [over-10, 3-to-10]
  gill-color: [white, pink, yellow]
  spore-print: [white]
  smell: [mild]
  cap-margin: [plain]
  flesh-color-change: [yellow]
  flesh-color: [white, yellow]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 6, colors: ['#dca474', '#e8c49c'], zones: '#c48454' }
  hymenophore: { color: '#eedabc', attachment: subdecurrent, latex: '#ecdc48', spacing: crowded }
  stipe: { height: 5, width: 1.3, colors: ['#eee0cc', '#e0bc9c'] }
  flesh: { change: '#ecdc58' }
