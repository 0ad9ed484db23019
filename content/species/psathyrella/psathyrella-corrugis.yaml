id: psathyrella-corrugis
edition: full
sciName: Psathyrella corrugis
authority: "(Pers.) Konrad & Maubl."
family: Psathyrellaceae
order: Agaricales
synonyms: [Drosophila ochracea, Drosophila polycystis, Psathyrella atrolaminata, Psathyrella caudata, Psathyrella gracilis, Psathyrella ochracea]
commonNames:
  en: [Red Edge Brittlestem]
  fr: [Psathyrelle gracile, Psathyrelle ridée]
  it: []
  de: [Rotschneidiger Mürbling, Rotschneidiger Faserling, Geschwänzter Mürbling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 445
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Insubstantial, and not rated by the lists consulted."
  fr: "Sans consistance, et non évaluée par les listes consultées."
description:
  en: >-
    A slender brittlestem whose bell-shaped cap, 1 to 4 cm wide, is brown and lined when moist, then dries wrinkled and pale, often with a pink flush. The grey to blackish gills usually have a fine red line along the edge. The long white stem ends in a short, hairy root. It troops on twiggy litter and woodchips. A microscope is needed for certainty.
  fr: >-
    Psathyrelle élancée dont le chapeau campanulé, de 1 à 4 cm, brun et strié à l’état imbu, devient ridé et pâle en séchant, souvent nuancé de rose. Les lames grises à noirâtres ont d’ordinaire l’arête soulignée de rouge. Le long pied blanc finit en courte racine poilue. En troupes sur brindilles et copeaux. Le microscope est nécessaire pour conclure.
summary:
  en: ["Wrinkled cap drying pinkish", "Dark gills with a red edge", "Long, rooting white stem"]
  fr: ["Chapeau ridé, rosé au sec", "Lames sombres à arête rouge", "Long pied blanc radicant"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, dark-brown, pink, gray, white]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, grassland]
  flesh-color: [white, brown]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [white]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [brittle]
  gill-color: [black, gray, brown]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [bell, convex]
  cap-margin: [striate, plain]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 2.4, colors: ['#b8946c', '#c8ac98'], features: [wrinkled, hygrophanous] }
  hymenophore: { color: '#564a4a', attachment: adnate, spacing: medium, edgeColor: '#a8605c' }
  stipe: { height: 9, width: 0.2, colors: ['#f0ece4'] }
