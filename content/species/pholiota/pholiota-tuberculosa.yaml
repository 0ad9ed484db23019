id: pholiota-tuberculosa
edition: full
sciName: Pholiota tuberculosa
authority: "(Schaeff.) P. Kumm."
family: Strophariaceae
order: Agaricales
synonyms: [Dryophila tuberculosa, Pleuroflammula tuberculosa, Dryophila curvipes, Flammula multifolia, Pholiota curvipes, Pholiota multifolia]
commonNames:
  en: []
  fr: [Pholiote à pied arqué]
  it: []
  de: [Krummstieliger Schüppling, Rötender Schüppling, Krummstiel-Schüppling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 730
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Small and rather bitter; its edibility is not recorded."
  fr: "Petite et assez amère ; sa comestibilité n’est pas documentée."
description:
  en: >-
    A small scalycap of fallen broadleaf branches, alone or in twos and threes. The dry, golden to orange cap, 2 to 5 cm wide, bears small, flat, rusty scales. The gills are yellow, then rusty, with a pale edge. The short stem is curved, scaly below a fleeting veil zone and often swollen where it meets the wood. The flesh is yellow.
  fr: >-
    Petite pholiote des branches tombées de feuillus, isolée ou par deux ou trois. Le chapeau sec, jaune d’or à orangé, de 2 à 5 cm, porte de petites écailles rousses apprimées. Lames jaunes puis rouille, à arête pâle. Le pied court et arqué, écailleux sous une zone annulaire fugace, est souvent bulbilleux au contact du bois. Chair jaune.
summary:
  en: ["Small golden cap with flat scales", "Short, curved stem", "On fallen branches"]
  fr: ["Petit chapeau doré à écailles apprimées", "Pied court et arqué", "Sur branches tombées"]
lookAlikes:
  - id: pholiota-flammans
    distinguishingFeature:
      en: "Upturned pale yellow scales, on conifer wood."
      fr: "Des écailles jaune clair retroussées, sur conifères."
    reverseFeature:
      en: "Flat rusty scales, on broadleaf branches."
      fr: "Des écailles rousses apprimées, sur branches de feuillus."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [yellow, orange, light-brown]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf]
  flesh-color: [yellow]
  cap-surface: [scaly, dry]
  cap-diameter: [under-6]
  stipe-ring: [cobweb, absent]
  stipe-color: [yellow, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [yellow, brown]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [convex]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [scaly]
  smell: [mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 3.4, colors: ['#d08e2a', '#e2b83e'], scales: '#a85e22' }
  hymenophore: { color: '#c8a040', attachment: notched, spacing: medium }
  stipe: { height: 3, width: 0.45, colors: ['#e6cc5c', '#bc8434'], shape: club, scales: '#a86828' }
  flesh: { color: '#e8d266' }
