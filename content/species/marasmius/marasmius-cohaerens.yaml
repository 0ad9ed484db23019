id: marasmius-cohaerens
edition: full
sciName: Marasmius cohaerens
authority: "(Pers.) Cooke & Quél."
family: Marasmiaceae
order: Agaricales
synonyms: [Agaricus cohaerens, Mycena cohaerens, Marasmius ceratopus, Marasmius setulosus]
commonNames:
  en: [Bristled Parachute]
  fr: [Marasme à pied corné]
  it: []
  de: [Hornstieliger Schwindling, Hornstiel-Schwindling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 623
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Thin-fleshed with a horny stem, and not worth eating."
  fr: "Chair mince et pied corné : sans intérêt alimentaire."
description:
  en: >-
    The matt, suede-like cap, 1.5 to 3.5 cm wide, is pale leather brown. Its distant cream gills bear minute brown bristles, visible with a strong lens. Most striking is the stem, hard and polished like horn, grading from a whitish top through red-brown to an almost black base set in a pad of mycelium. It grows in beech litter, often a few together, in late summer and autumn.
  fr: >-
    Chapeau de 1,5 à 3,5 cm, mat, finement velouté, couleur de cuir clair. Les lames, crème et espacées, portent de minuscules soies brunes, visibles à la forte loupe. Le pied surtout frappe : dur et poli comme de la corne, blanchâtre au sommet, brun-rouge puis presque noir à la base, prise dans un feutrage. Il vient par petits groupes dans la litière de hêtre, en fin d’été et en automne.
summary:
  en: ["Polished, horn-like dark stem", "Matt, leather-brown cap", "Distant cream gills"]
  fr: ["Pied sombre, corné et luisant", "Chapeau mat, couleur de cuir", "Lames crème espacées"]
lookAlikes:
  - id: marasmius-wynneae
    distinguishingFeature:
      en: "A whitish to violet-grey cap and a dull, powdery stem."
      fr: "Un chapeau blanchâtre à gris violacé et un pied mat, pruineux."
    reverseFeature:
      en: "A tan cap and a glossy stem."
      fr: "Un chapeau chamois et un pied luisant."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, yellow]
  host-tree: [beech, oak, hornbeam, other-broadleaf, spruce]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [brown, red, black, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single, tufted]
  flesh-texture: [leathery, fleshy]
  gill-color: [white, yellow, brown]
  gill-attachment: [attached, free]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, bell, umbonate]
  cap-margin: [plain, striate]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 2.6, colors: ['#a87c50','#ceb08a'], features: [velvety] }
  hymenophore: { color: '#e2d2b0', attachment: notched, spacing: distant }
  stipe: { height: 7, width: 0.25, colors: ['#e6d8ba','#94502a','#36201a'], mycelium: '#dccca4' }
