id: pluteus-ephebeus
edition: full
sciName: Pluteus ephebeus
authority: "(Fr.) Gillet"
family: Pluteaceae
order: Agaricales
synonyms: [Pluteus murinus, Pluteus drepanophyllus, Pluteus lepiotoides, Pluteus pearsonii]
commonNames:
  en: ["Sooty Shield"]
  fr: []
  it: []
  de: [Graufilziger Dachpilz, Sepiabrauner Samt-Dachpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 315
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "No consulted source rates it, and on soil it can be mistaken for poisonous pinkgills or fibrecaps."
  fr: "Aucune source consultée ne l’évalue et, au sol, il peut être pris pour un entolome ou un inocybe toxique."
description:
  en: "The grey-brown to sooty cap, 3 to 8 cm across, is felty and splits into radial fibres and small scales that reveal white flesh. The gills are free and ripen pink. The whitish stem is streaked with grey and has no ring. The smell is slight. It grows in broadleaved woods and parks on rich soil, usually from buried wood, and is confirmed with a microscope."
  fr: "Chapeau de 3 à 8 cm, gris-brun à fuligineux, feutré, se rompant en fibrilles radiales et en squamules qui laissent voir la chair blanche. Lames libres, roses à maturité. Le pied, blanchâtre, rayé de gris, n’a pas d’anneau. Odeur faible. Dans les bois de feuillus et les parcs, sur sol riche, ordinairement à partir de bois enfoui ; à confirmer au microscope."
summary:
  en: ["Felty, splitting grey-brown cap", "Free pink gills", "Often on buried wood"]
  fr: ["Chapeau gris-brun feutré et fendillé", "Lames libres roses", "Souvent sur bois enfoui"]
traits:
  hymenophore: [gills]
  cap-color: [gray, dark-brown, light-brown]
  host-tree: [beech, oak, hornbeam, other-broadleaf, poplar, alder]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [fibrous, scaly, dry, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [pink, white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [pink]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5.5, colors: ['#4e463e', '#847a6e'], fibrils: '#443c34', features: [velvety] }
  hymenophore: { color: '#deb6a4', attachment: free, spacing: crowded }
  stipe: { height: 6, width: 0.65, colors: ['#e8e4da'], fibrils: '#948c80' }
