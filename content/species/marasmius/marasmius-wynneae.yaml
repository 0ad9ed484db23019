id: marasmius-wynneae
edition: full
sciName: Marasmius wynneae
authority: "Berk. & Broome"
family: Marasmiaceae
order: Agaricales
synonyms: [Marasmius wynnei, Marasmius brunneopurpureus, Marasmius carpathicus, Marasmius globularis, Marasmius suaveolens]
commonNames:
  en: [Pearly Parachute]
  fr: [Marasme globuleux]
  it: []
  de: [Violettlicher Schwindling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 469
fruitingMonths: [9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Tough and thin-fleshed; not eaten."
  fr: "Coriace et peu charnu ; ne se consomme pas."
description:
  en: >-
    Small clusters of this parachute bind beech leaves together with their mycelium in autumn. The rounded cap, 2 to 5 cm wide, changes with age and weather from milky white to violet-grey, drying to cream. The gills are thick, pale and distant. The tough, finely powdery stem is whitish at the top and red-brown to almost black below. It smells faintly of hay or bitter almond.
  fr: >-
    Ce marasme vient en automne, en petites touffes dont le mycélium agglomère les feuilles de hêtre. Le chapeau, de 2 à 5 cm, d’abord globuleux, passe selon l’âge et le temps du blanc laiteux au gris violacé, puis au crème en séchant. Lames pâles, épaisses, espacées. Pied tenace, pruineux, blanchâtre en haut, brun-roux à presque noir en bas. Faible odeur de foin ou d’amande amère.
summary:
  en: ["White to violet-grey cap", "Distant gills", "Tough stem darkening downwards"]
  fr: ["Chapeau blanc à gris violacé", "Lames espacées", "Pied tenace, sombre vers le bas"]
lookAlikes:
  - id: marasmius-oreades
    distinguishingFeature:
      en: "A tan cap and an evenly pale stem, in grassland."
      fr: "Un chapeau chamois et un pied uniformément pâle, dans les prés."
    reverseFeature:
      en: "A greyish cap and a dark-based stem, in leaf litter."
      fr: "Un chapeau grisâtre et un pied à base sombre, dans les feuilles mortes."
traits:
  hymenophore: [gills]
  cap-color: [white, gray, purple, light-brown]
  host-tree: [beech, oak, hornbeam, other-broadleaf, spruce]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [brown, white, black]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy, leathery]
  gill-color: [white, gray]
  gill-attachment: [attached, free]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [bell, convex, umbonate]
  cap-margin: [striate, plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mild, aniseed]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 3.6, colors: ['#d6ccbc','#b4a8ae'], features: [striate, hygrophanous] }
  hymenophore: { color: '#e2dcd4', attachment: notched, spacing: distant }
  stipe: { height: 6, width: 0.35, colors: ['#e8e0d0','#a87448','#4e2e20'] }
