id: amanita-vaginata
edition: full
sciName: Amanita vaginata
authority: "(Bull.) Lam."
family: Amanitaceae
order: Agaricales
synonyms: [Amanita adnata, Amanitopsis plumbea]
commonNames:
  en: ["Grisette"]
  fr: ["Amanite vaginée", "Grisette", "Amanite engainée"]
  it: []
  de: ["Grauer Scheidenstreifling"]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 1806
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Poisonous raw; edible only thoroughly cooked. Leave it to experts, since deadly amanitas can lose their ring."
  fr: "Toxique crue, comestible seulement bien cuite. À réserver aux experts, car les amanites mortelles peuvent perdre leur anneau."
description:
  en: "The thin, mouse-grey cap, 4 to 10 cm across, has a low central boss and an edge grooved like a comb. Its gills are white and free. The tall, fragile, hollow stem has neither ring nor bulb, and rises from a narrow white sheath. There is no particular smell. The name covers several close species, found mainly under broadleaved trees in summer and autumn and separated under the microscope."
  fr: "Chapeau mince de 4 à 10 cm, gris souris, un peu mamelonné, à marge cannelée comme un peigne. Lames blanches et libres. Le pied, élancé, creux et fragile, sans anneau ni bulbe, sort d’une volve blanche engainante. Pas d’odeur particulière. Ce nom recouvre plusieurs espèces voisines, qui viennent surtout sous feuillus en été et en automne et se séparent au microscope."
summary:
  en: ["Grey cap with a grooved edge", "No ring or bulb", "Narrow white sheath"]
  fr: ["Chapeau gris à marge cannelée", "Ni anneau ni bulbe", "Volve blanche engainante"]
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown]
  host-tree: [oak, beech, chestnut, hornbeam, birch, spruce, pine, poplar]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry, viscid, warty]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [sac]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [striate]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth, banded]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 7, colors: ['#6e6a64', '#98948c', '#b4b0a8'], features: [grooved] }
  hymenophore: { color: '#f3f0e6', attachment: free, spacing: crowded }
  stipe: { height: 13, width: 1.2, colors: ['#eeeae0'], volva: sheath }
