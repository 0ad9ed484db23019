id: pluteus-aurantiorugosus
edition: full
sciName: Pluteus aurantiorugosus
authority: "(Trog) Sacc."
family: Pluteaceae
order: Agaricales
synonyms: [Pluteus caloceps, Pluteus coccineus]
commonNames:
  en: ["Flame Shield"]
  fr: [Plutée orangé]
  it: []
  de: [Orangeroter Dachpilz, Scharlachroter Dachpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 94
fruitingMonths: [7,8,9,10,11]
edibility: unknown
edibilityNote:
  en: "A rare species that no consulted source rates; leave it in place."
  fr: "Espèce rare, qu’aucune source consultée n’évalue ; laissez-la en place."
description:
  en: "The scarlet to flame-orange cap, 2 to 5 cm across, fades to yellow at the edge and is often slightly wrinkled in the middle. The free gills are whitish, then pink. The stem is pale yellow, deepening to orange at the base. It has no distinct smell. This rare fungus grows on large rotting trunks and inside hollows of elm, poplar, ash and maple, often in riverside woods."
  fr: "Chapeau de 2 à 5 cm, écarlate à orange feu, pâlissant en jaune vers la marge, souvent un peu ridé au centre. Lames libres, blanchâtres puis roses. Le pied, jaune pâle, devient orangé à la base. Pas d’odeur notable. Ce champignon rare pousse sur les gros troncs pourrissants et dans les cavités d’ormes, de peupliers, de frênes et d’érables, souvent en forêt riveraine."
summary:
  en: ["Scarlet-orange cap", "Free pink gills", "On rotten trunks"]
  fr: ["Chapeau écarlate orangé", "Lames libres roses", "Sur troncs pourris"]
traits:
  hymenophore: [gills]
  cap-color: [orange, red, yellow]
  host-tree: [other-broadleaf, poplar, alder, beech, oak]
  flesh-color-change: [none]
  flesh-color: [white, yellow]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow, white, orange]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [pink, white, yellow]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain, striate]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [pink]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3.8, colors: ['#cc3418', '#e2621c', '#eb9a2c'], features: [wrinkled] }
  hymenophore: { color: '#e6c0aa', attachment: free, spacing: crowded }
  stipe: { height: 4.5, width: 0.5, colors: ['#f0e6c0', '#e8a848'] }
