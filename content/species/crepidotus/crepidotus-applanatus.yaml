id: crepidotus-applanatus
edition: full
sciName: Crepidotus applanatus
authority: "(Pers.) P. Kumm."
family: Inocybaceae
order: Agaricales
synonyms: []
commonNames:
  en: ["Flat Oysterling"]
  fr: ["Crépidote aplani"]
  it: []
  de: [Gerieftes Stummelfüßchen, Geriefter Krüppelfuß]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 477
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Of unknown edibility; thin, watery and easily taken for the poisonous Angel’s Wings."
  fr: "Comestibilité inconnue ; mince, aqueux et facile à confondre avec le pleurote en oreille, toxique."
description:
  en: >-
    The smooth, wedge- or petal-shaped caps, 1 to 4 cm wide, are attached sideways by a downy white point. Watery white and finely lined when moist, they become pale brownish with age. The narrow, very crowded gills turn from white to clay brown. It grows in tiers on well-rotted broadleaf logs, especially beech. Round, finely spiny spores confirm it under a microscope.
  fr: >-
    Les chapeaux lisses, en spatule ou en pétale, de 1 à 4 cm, sont fixés latéralement par un point blanc duveteux. D’un blanc aqueux et finement striés à l’état imbu, ils brunissent un peu avec l’âge. Lames étroites, très serrées, blanches puis argile. Étagé sur troncs de feuillus très pourris, surtout de hêtre. Ses spores rondes et finement épineuses le confirment au microscope.
summary:
  en: ["Smooth, watery white petal", "Very crowded gills turning brown", "On rotten logs"]
  fr: ["Pétale lisse, blanc aqueux", "Lames très serrées brunissantes", "Sur troncs pourris"]
lookAlikes:
  - id: pleurocybella-porrigens
    distinguishingFeature:
      en: "Gills that stay pure white, on conifer wood."
      fr: "Des lames restant blanc pur, sur bois de conifères."
    reverseFeature:
      en: "Gills turning clay brown."
      fr: "Des lames devenant argile."
  - id: crepidotus-mollis
    distinguishingFeature:
      en: "An elastic, jelly-like cap skin."
      fr: "Une cuticule gélatineuse et élastique."
    reverseFeature:
      en: "A cap with no jelly layer."
      fr: "Un chapeau sans couche gélatineuse."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [lateral-or-absent]
  latex: [none]
  cap-color: [white, light-brown]
  host-tree: [beech, oak, other-broadleaf, hornbeam, birch, poplar, spruce]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-color: [brown, white]
  gill-spacing: [crowded]
  smell: [mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: fan, diameter: 3, colors: ['#e9e3d4', '#dcd2bc'], features: [striate] }
  hymenophore: { color: '#bca686', attachment: decurrent, spacing: crowded }
