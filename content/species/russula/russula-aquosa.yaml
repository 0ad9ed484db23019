id: russula-aquosa
edition: full
sciName: Russula aquosa
authority: "Leclair"
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Red swamp Brittlegill]
  fr: [Russule aqueuse]
  it: []
  de: [Wässriger Moor-Täubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 364
fruitingMonths: [8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Slightly acrid and related to the Sickener; not for eating."
  fr: "Un peu âcre et proche de la russule émétique : à ne pas consommer."
description:
  en: >-
    The thin, shiny cap, 3 to 7 cm across, is a lilac-tinged cherry red, often duller and browner in the middle. Its gills are dingy white. The long, slightly club-shaped stem looks waterlogged and breaks at a touch. The flesh is only moderately acrid. It grows in sphagnum and other wet moss under spruce, pine and birch.
  fr: >-
    Le chapeau mince et luisant, de 3 à 7 cm, est d’un rouge cerise teinté de lilas, souvent plus terne et plus brun au centre. Les lames sont blanc sale. Le pied, long, un peu clavé, paraît imbu d’eau et se rompt au moindre contact. Chair modérément âcre. Elle pousse dans les sphaignes et les mousses mouillées, sous épicéas, pins et bouleaux.
summary:
  en: ["Lilac-red cap", "Fragile, waterlogged stem", "In sphagnum"]
  fr: ["Chapeau rouge lilacin", "Pied fragile, imbu d’eau", "Dans les sphaignes"]
lookAlikes:
  - id: russula-emetica
    distinguishingFeature:
      en: "A pure, bright red cap."
      fr: "Un chapeau d’un rouge vif et pur."
    reverseFeature:
      en: "A lilac-red cap with a duller centre."
      fr: "Un chapeau rouge lilacin à centre terne."
traits:
  hymenophore: [gills]
  cap-color: [red, purple, pink]
  host-tree: [spruce, pine, birch]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, gray]
  stipe-width: [3-to-10, over-10]
  gill-color: [white]
  spore-print: [white]
  smell: [mild, fruity, radish]
  cap-margin: [striate, plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 5, colors: ['#844448', '#b85468'], features: [viscid, striate] }
  hymenophore: { color: '#ece8dc', attachment: adnate, hasEqualGills: true }
  stipe: { height: 6, width: 1.1, colors: ['#e8e6dc'], shape: club }
