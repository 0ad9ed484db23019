id: inocybe-flocculosa
edition: full
sciName: Inocybe flocculosa
authority: "Sacc."
family: Inocybaceae
order: Agaricales
synonyms: [Inocybe fulvidula]
commonNames:
  en: [Fleecy Fibrecap]
  fr: [Inocybe flocculeux]
  it: []
  de: [Flockiger Rißpilz]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 292
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Presumed to contain muscarine, which causes sweating, tears and vomiting within 2 hours."
  fr: "Présumé contenir de la muscarine, cause de sueurs, de larmoiement et de vomissements dans les 2 heures."
description:
  en: >-
    The ochre-brown to grey-brown cap, 2 to 4 cm wide, is fleecy with small flat scales around a low boss. A cobweb veil covers the young gills, which turn from beige to brown. The pale, bulbless stem is powdered at the top and wispy below. It is common along tracks in all kinds of woodland, but so variable that a microscope is essential.
  fr: >-
    Chapeau de 2 à 4 cm, brun ocré à gris-brun, laineux et finement méchuleux autour d’un mamelon bas. Une cortine voile les jeunes lames, beiges puis brunes. Pied pâle, sans bulbe, poudré au sommet et fibrillo-floconneux plus bas. Commun le long des chemins dans tous les types de bois, il est si variable que le microscope est indispensable.
summary:
  en: ["Fleecy brown cap", "Pale wispy stem without a bulb"]
  fr: ["Chapeau brun laineux", "Pied pâle floconneux, sans bulbe"]
lookAlikes:
  - id: tricholoma-terreum
    distinguishingFeature:
      en: "A mouse-grey cap, gills that never brown, white spores and little smell."
      fr: "Un chapeau gris souris, des lames jamais brunes, une sporée blanche et une odeur faible."
    reverseFeature:
      en: "Gills turning brown, and a spermatic smell."
      fr: "Des lames brunissantes et une odeur spermatique."
  - id: tricholoma-scalpturatum
    distinguishingFeature:
      en: "White gills that yellow with age, and a mealy smell."
      fr: "Des lames blanches jaunissant avec l’âge et une odeur de farine."
    reverseFeature:
      en: "Brown gills and spores, and a spermatic smell."
      fr: "Des lames et une sporée brunes, et une odeur spermatique."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, dark-brown, yellow, gray]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, spruce, pine, larch]
  flesh-color: [white]
  cap-surface: [scaly, fibrous, hairy]
  cap-diameter: [under-6]
  stipe-ring: [absent, cobweb]
  stipe-color: [white, brown, yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, gray, white, yellow]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth, scaly]
  smell: [foul, mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3, colors: ['#8a6842', '#ab8c60'], scales: '#765634' }
  hymenophore: { color: '#a8906a', attachment: notched, spacing: medium }
  stipe: { height: 4.5, width: 0.45, colors: ['#e6dcc4', '#ccb892'], fibrils: '#efe8d8' }
