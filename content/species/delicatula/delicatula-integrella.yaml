id: delicatula-integrella
edition: full
sciName: Delicatula integrella
authority: "(Pers.) Fayod"
family: Tricholomataceae
order: Agaricales
synonyms: [Delicatula bagnolensis]
commonNames:
  en: []
  fr: [Mycène délicate]
  it: []
  de: [Weißer Adernabeling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 430
fruitingMonths: [5, 6, 7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "So minute and watery that it has no food value."
  fr: "Si menue et aqueuse qu’elle n’a aucune valeur alimentaire."
description:
  en: >-
    Pure white and translucent, this fragile species has a cap of only 0.3 to 1.5 cm, bell-shaped and then flat or dimpled, with an uneven edge. The gills are reduced to shallow, often forked veins that may stop short of the rim. Its glassy stem has a tiny, downy bulb. It grows in troops on rotten stumps and wet debris in shady, marshy woods.
  fr: >-
    D’un blanc pur et translucide, cette espèce fragile porte un chapeau de 0,3 à 1,5 cm seulement, campanulé puis plan ou ombiliqué, à bord irrégulier. Les lames se réduisent à des veines basses, souvent fourchues, n’atteignant pas toujours la marge. Pied hyalin, à petit bulbe duveteux. En troupes sur souches pourries et débris mouillés, dans les bois ombragés et marécageux.
summary:
  en: ["Tiny, translucent white cap", "Gills reduced to veins", "On wet, rotten wood"]
  fr: ["Minuscule chapeau blanc translucide", "Lames réduites à des veines", "Sur bois pourri humide"]
lookAlikes:
  - id: hemimycena-lactea
    distinguishingFeature:
      en: "Well-formed gills and a chalk-white cap, on conifer needles."
      fr: "Des lames bien formées et un chapeau blanc de craie, sur aiguilles."
    reverseFeature:
      en: "Vein-like gills and a translucent cap, on wet wood."
      fr: "Des lames en veines et un chapeau translucide, sur bois mouillé."
traits:
  hymenophore: [gills, ridges]
  cap-color: [white]
  host-tree: [alder, other-broadleaf, beech, oak, birch]
  cap-surface: [dry]
  cap-diameter: [under-6]
  gill-color: [white]
  gill-spacing: [distant]
  smell: [mild]
  stipe-color: [white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  gill-attachment: [attached, decurrent]
  cap-shape: [convex, bell, funnel]
  stipe-width: [under-3]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [wood, soil]
  clustering: [single, tufted]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [striate, plain]
  stipe-surface: [smooth]
  growth-form: [cap-and-stem]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 0.8, colors: ['#f0efe8'], features: [striate,wavy] }
  hymenophore: { kind: ridges, color: '#efeee6', attachment: subdecurrent, spacing: distant }
  stipe: { height: 2, width: 0.08, colors: ['#ecebe4'], mycelium: '#f4f2ec' }
