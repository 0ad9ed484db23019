id: leucocortinarius-bulbiger
edition: full
sciName: Leucocortinarius bulbiger
authority: "(Alb. & Schwein.) Singer"
family: Tricholomataceae
order: Agaricales
synonyms: [Cortinarius bulbiger, Tricholoma bulbigerum]
commonNames:
  en: [White Webcap]
  fr: [Leucocortinaire bulbeux, Cortinaire à spores blanches]
  it: []
  de: [Knolliger Schleierritterling, Schleierritterling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 348
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Some books call it edible, but our sources do not rate it, and it resembles poisonous webcaps and amanitas."
  fr: "Certains ouvrages le disent comestible, mais nos sources ne l’évaluent pas, et il ressemble à des cortinaires et à des amanites toxiques."
description:
  en: >-
    It has the build of a webcap, with a cobweb veil and a broad, flat-topped bulb, yet its crowded, notched gills stay whitish to pale clay and never turn rusty. The cap, 5 to 10 cm wide, is tawny to pinkish brown, often with white wisps of veil. The spore print is whitish. It is uncommon, mainly under spruce and pine on limestone in the uplands.
  fr: >-
    Il a le port d’un cortinaire, avec sa cortine et son large bulbe marginé, mais ses lames serrées, échancrées, restent blanchâtres à argilacé pâle, sans jamais rouiller. Chapeau de 5 à 10 cm, fauve à brun carné, souvent orné de lambeaux de voile blanc. Sporée blanchâtre. Peu commun, il vient surtout sous épicéas et pins, en moyenne montagne calcaire.
summary:
  en: ["Broad, rimmed bulb", "White cobweb veil", "Gills that never turn rusty"]
  fr: ["Large bulbe marginé", "Cortine blanche", "Lames ne rouillant jamais"]
lookAlikes:
  - id: cortinarius-multiformis
    distinguishingFeature:
      en: "Gills and veil that turn rusty with spores."
      fr: "Des lames et une cortine rouillées par les spores."
    reverseFeature:
      en: "Gills that stay pale, and a whitish spore print."
      fr: "Des lames restant pâles et une sporée blanchâtre."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, orange]
  host-tree: [spruce, pine, beech]
  cap-surface: [dry, viscid, warty]
  cap-diameter: [6-to-12, under-6]
  gill-color: [white, yellow]
  gill-spacing: [crowded]
  smell: [mild]
  stipe-color: [white, brown]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10, 3-to-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white, yellow]
  stipe-ring: [cobweb, absent]
  volva: [rimmed-bulb]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7.5, colors: ['#ac7c54','#c29870','#d0b08e'], features: [fringed] }
  hymenophore: { color: '#ebe0ca', attachment: notched, spacing: crowded }
  stipe: { height: 7, width: 1.2, colors: ['#eee8da','#e0d2ba'], shape: rimmed-bulb, ring: cortina, ringColor: '#e4dccb' }
