id: pluteus-umbrosus
edition: full
sciName: Pluteus umbrosus
authority: "(Pers.) P. Kumm."
family: Pluteaceae
order: Agaricales
synonyms: []
commonNames:
  en: ["Velvet Shield"]
  fr: [Plutée ombré]
  it: []
  de: [Schwarzsamtiger Dachpilz]
  es: []
references: [dgfm-taxref, fongibase, fungid, taxref-v18]
franceRecordCount: 237
fruitingMonths: [7,8,9,10,11]
edibility: unknown
edibilityNote:
  en: "An uncommon species that no consulted source rates."
  fr: "Espèce peu commune, qu’aucune source consultée n’évalue."
description:
  en: "Dark, velvety veins branch out from the centre of the brown cap, 4 to 9 cm across, like a river system on a map. The edge is finely fringed. The free gills turn pink and have dark brown edges, and the pale stem is dotted all over with small brown scales. It grows on large, well-rotted logs of broadleaved trees, especially beech, elm, ash and poplar."
  fr: "Des veines sombres et veloutées se ramifient depuis le centre du chapeau brun, de 4 à 9 cm, comme un réseau de rivières. La marge est finement frangée. Les lames, libres, rosissent et ont l’arête brun foncé ; le pied, pâle, est entièrement ponctué de squamules brunes. Sur les gros troncs très décomposés de feuillus, surtout hêtres, ormes, frênes et peupliers."
summary:
  en: ["Velvety cap with dark veins", "Brown-edged pink gills", "Brown-dotted stem"]
  fr: ["Chapeau velouté à veines sombres", "Lames roses à arête brune", "Pied ponctué de brun"]
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown]
  host-tree: [beech, other-broadleaf, poplar, alder, oak]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry, hairy, scaly, fibrous]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [brown, white]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [pink, white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [scaly, velvety]
  smell: [mild, spicy, radish]
  spore-print: [pink]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 6.5, colors: ['#4c3422', '#967650'], fibrils: '#3c281a', features: [velvety, wrinkled] }
  hymenophore: { color: '#d8b09c', edgeColor: '#98745c', attachment: free, spacing: crowded }
  stipe: { height: 6.5, width: 0.8, colors: ['#d8c8ac'], scales: '#6c4e34' }
