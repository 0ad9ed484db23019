id: gymnopus-dryophilus
edition: full
sciName: Gymnopus dryophilus
authority: "(Bull.) Murrill"
family: Omphalotaceae
order: Agaricales
synonyms: [Collybia dryophila, Agaricus dryophilus]
commonNames:
  en: ["Russet Toughshank"]
  fr: [Collybie des chênes]
  it: []
  de: [Waldfreund-Rübling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 3716
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Sometimes eaten, but poor, and it gives some people stomach upsets. Not recommended."
  fr: "Parfois consommée, mais médiocre, et indigeste pour certains. Déconseillée."
description:
  en: >-
    One of the commonest woodland mushrooms from late spring to autumn. The thin, smooth cap, 2 to 6 cm wide, soon flattens and turns wavy; it is orange-tan when moist and dries to pale buff. The narrow gills are whitish and very crowded. The hollow, pliant stem is hairless and coloured like the cap, with white cords at the base. It grows under oaks and many other trees.
  fr: >-
    L’un des champignons forestiers les plus communs, de la fin du printemps à l’automne. Le chapeau, de 2 à 6 cm, mince et lisse, vite plat puis ondulé, est fauve orangé par temps humide, beige pâle en séchant. Lames étroites, blanchâtres, très serrées. Le pied, creux, souple, glabre et concolore, porte à la base des cordons blancs. Elle vient sous les chênes et bien d’autres arbres.
summary:
  en: ["Flat, russet cap drying pale", "Very crowded whitish gills", "Smooth, hollow, pliant stem"]
  fr: ["Chapeau plat, roux, pâlissant", "Lames blanchâtres très serrées", "Pied lisse, creux et souple"]
lookAlikes:
  - id: gymnopus-ocior
    distinguishingFeature:
      en: "A darker red-brown cap and often yellow gills."
      fr: "Un chapeau brun-rouge plus sombre et des lames souvent jaunes."
    reverseFeature:
      en: "A paler tan cap and whitish gills."
      fr: "Un chapeau fauve plus clair et des lames blanchâtres."
  - id: gymnopus-erythropus
    distinguishingFeature:
      en: "A dark red stem that contrasts with the pale cap."
      fr: "Un pied rouge sombre contrastant avec le chapeau pâle."
    reverseFeature:
      en: "A stem of the same tan as the cap."
      fr: "Un pied du même fauve que le chapeau."
  - id: rhodocollybia-butyracea
    distinguishingFeature:
      en: "A greasy, bossed cap and a club-shaped, streaked stem."
      fr: "Un chapeau gras, mamelonné, et un pied strié en massue."
    reverseFeature:
      en: "A dry, flat cap and a slim, smooth stem."
      fr: "Un chapeau sec et plat, un pied mince et lisse."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, orange, yellow, white]
  host-tree: [oak, beech, hornbeam, chestnut, birch, other-broadleaf, alder, poplar, spruce, pine, larch]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [brown, yellow, orange]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [attached, free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex]
  cap-margin: [plain, striate]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 4, colors: ['#b8803e','#d2a86c','#e2c89c'], features: [hygrophanous, wavy] }
  hymenophore: { color: '#eee6d0', attachment: notched, spacing: crowded }
  stipe: { height: 5.5, width: 0.35, colors: ['#e0c48c','#c08844'], mycelium: '#eee8dc' }
