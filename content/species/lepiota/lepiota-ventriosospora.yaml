id: lepiota-ventriosospora
edition: full
sciName: Lepiota ventriosospora
authority: "D.A. Reid"
family: Agaricaceae
order: Agaricales
synonyms: [Lepiota fusispora, Lepiota magnispora]
commonNames:
  en: ["Yellowfoot Dapperling"]
  fr: [Lépiote à flocons jaunes]
  it: []
  de: [Gelbwolliger Schirmling, Gelbflockiger Wollstiel-Schirmling, Gelbschuppiger Wollstiel-Schirmling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas]
franceRecordCount: 836
fruitingMonths: [8,9,10,11]
edibility: toxic
edibilityNote:
  en: "Rated poisonous, and easily confused with dapperlings that contain amatoxins."
  fr: "Classée toxique, elle se confond aisément avec des lépiotes à amatoxines."
description:
  en: "Warm colours mark this woolly dapperling: the cap, 4 to 8 cm across, has a red-brown centre and ochre-orange scales on a yellowish ground. The gills are white to cream. Yellow tufts hang from the cap edge and sheathe the stem, whose base is often rusty. It grows in needle or leaf litter in autumn. Its very long spores, seen under a microscope, confirm it."
  fr: "Lépiote laineuse aux teintes chaudes : le chapeau, de 4 à 8 cm, a un centre brun-roux et des squames ocre orangé sur fond jaunâtre. Lames blanches à crème. Des flocons jaunes pendent à la marge et gainent le pied, dont la base est souvent roussâtre. En automne, dans la litière d’aiguilles ou de feuilles. Ses très longues spores la confirment au microscope."
summary:
  en: ["Ochre-orange scales", "Yellow wool on the stem", "No true ring"]
  fr: ["Squames ocre orangé", "Flocons jaunes sur le pied", "Pas de véritable anneau"]
lookAlikes:
  - id: macrolepiota-mastoidea
    isExpertOnly: true
    distinguishingFeature:
      en: "A pointed brown nipple, and a tall, finely speckled stem with a movable ring."
      fr: "Un mamelon brun pointu et un long pied finement moucheté, à anneau mobile."
    reverseFeature:
      en: "A stem clothed in yellow wool, with no true ring."
      fr: "Un pied gainé de flocons jaunes, sans véritable anneau."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, yellow, orange, dark-brown]
  host-tree: [spruce, pine, larch, oak, beech, chestnut, hornbeam, birch]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [scaly, dry, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [central]
  stipe-ring: [cobweb, absent, present]
  stipe-color: [yellow, white, brown, orange]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [scaly, banded]
  smell: [mild, chemical, fruity]
  spore-print: [white]
  ring-type: [narrow]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 6, colors: ['#dab670', '#ecdcac'], disc: '#8e5228', scales: '#be8440', features: [fringed] }
  hymenophore: { color: '#f2edda', attachment: free, spacing: crowded }
  stipe: { height: 8.5, width: 0.7, colors: ['#eee4c8'], ring: zone, ringColor: '#e2c878', scales: '#dcba60' }
