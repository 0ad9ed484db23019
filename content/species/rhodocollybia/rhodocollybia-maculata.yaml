id: rhodocollybia-maculata
edition: full
sciName: Rhodocollybia maculata
authority: "(Alb. & Schwein.) Singer"
family: Omphalotaceae
order: Agaricales
synonyms: [Collybia maculata, Agaricus maculatus]
commonNames:
  en: [Spotted Toughshank]
  fr: [Collybie maculée]
  it: []
  de: [Gefleckter Rübling, Gefleckter Rosasporrübling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1411
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Bitter and tough, even after cooking."
  fr: "Amère et coriace, même après cuisson."
description:
  en: >-
    A sturdy, creamy white mushroom that soon becomes freckled with rust on cap, gills and stem. The cap is 4 to 12 cm wide, convex, smooth and dry. The narrow gills are extremely crowded. The long, tough stem is lined lengthwise, often twisted, and tapers into a short root. It grows in groups or rings on acid soil, mainly under conifers and on heaths, in late summer and autumn.
  fr: >-
    Champignon robuste, blanc crème, bientôt moucheté de rouille sur le chapeau, les lames et le pied. Chapeau de 4 à 12 cm, convexe, lisse et sec. Lames étroites, extrêmement serrées. Le pied, long, tenace, strié en long et souvent torsadé, s’atténue en une courte racine. Elle vient en groupes ou en cercles sur sol acide, surtout sous conifères et dans les landes, en fin d’été et en automne.
summary:
  en: ["White cap freckled with rust", "Extremely crowded gills", "Tough, rooting stem"]
  fr: ["Chapeau blanc moucheté de rouille", "Lames extrêmement serrées", "Pied tenace et radicant"]
lookAlikes:
  - id: calocybe-gambosa
    distinguishingFeature:
      en: "A strong mealy smell and no rusty spots, in spring."
      fr: "Une forte odeur de farine, sans taches rouille, au printemps."
    reverseFeature:
      en: "Rusty spots and no mealy smell, in autumn."
      fr: "Des taches rouille, sans odeur de farine, en automne."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown]
  host-tree: [spruce, pine, larch, birch, beech, oak]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [attached, free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white, pink, yellow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8, colors: ['#e2d0b4','#eee8d8'], spots: '#a85e38' }
  hymenophore: { color: '#eee7d4', attachment: notched, spacing: crowded, spots: '#b4744c' }
  stipe: { height: 10, width: 1.3, colors: ['#eee8d8','#d8bc9c'], shape: rooting, features: [grooved] }
