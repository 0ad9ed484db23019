id: amanita-strobiliformis
edition: full
sciName: Amanita strobiliformis
authority: "(Paulet ex Vittad.) Bertill."
family: Amanitaceae
order: Agaricales
synonyms: [Agaricus strobiliformis, Lepidella strobiliformis, Amanita pellita]
commonNames:
  en: ["Warted Amanita"]
  fr: [Amanite solitaire, Amanite verruqueuse]
  it: []
  de: [Fransiger Wulstling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 421
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Listed as edible by some and as suspect by others, and confusable with white amanitas that damage the kidneys or liver. Do not eat it."
  fr: "Comestible pour les uns, suspecte pour les autres, elle se confond avec des amanites blanches toxiques pour le rein ou le foie. Ne la consommez pas."
description:
  en: "This heavy, whitish amanita reaches 20 cm across and carries thick, felty, pale grey plates. Soft shreds dangle from the cap edge, and the ring is like curd cheese, soon falling apart. The gills are white. The flaky stem ends in a deeply buried, rooting bulb with ridges but no sac. It grows on chalky soil with beech, oak and lime, often in parks and on verges."
  fr: "Lourde amanite blanchâtre atteignant 20 cm, couverte d’épaisses plaques feutrées gris pâle. Des lambeaux mous pendent à la marge et l’anneau, à consistance de fromage blanc, se désagrège vite. Lames blanches. Le pied floconneux finit en un bulbe radicant, profondément enterré, à bourrelets mais sans sac. Sur sol calcaire, sous hêtres, chênes et tilleuls, souvent dans les parcs et au bord des routes."
summary:
  en: ["Thick greyish plates on a white cap", "Creamy, crumbling ring", "Rooting bulb"]
  fr: ["Épaisses plaques grisâtres sur fond blanc", "Anneau crémeux, fugace", "Bulbe radicant"]
traits:
  hymenophore: [gills]
  cap-color: [white, gray]
  host-tree: [oak, beech, chestnut, hornbeam, birch, other-broadleaf, pine]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [warty, dry]
  cap-diameter: [over-12, 6-to-12]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white]
  stipe-shape: [rooting, swollen]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free, attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [rimmed-bulb, none]
  cap-shape: [convex, bell]
  cap-margin: [plain]
  stipe-width: [over-10]
  stipe-surface: [scaly]
  smell: [mild, radish]
  spore-print: [white]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 15, colors: ['#e4dfd0', '#f0ece0'], patches: '#c2bcae', features: [fringed] }
  hymenophore: { color: '#f3f0e4', attachment: free, spacing: crowded }
  stipe: { height: 15, width: 2.8, colors: ['#f0ece0'], shape: bulb, ring: band, volva: warts, scales: '#e2dccc' }
