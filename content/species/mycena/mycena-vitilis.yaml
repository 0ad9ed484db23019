id: mycena-vitilis
edition: full
sciName: Mycena vitilis
authority: "(Fr.) Quél."
family: Mycenaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Snapping Bonnet]
  fr: [Mycène à pied ferme, Mycène à pied raide]
  it: []
  de: [Zäher Faden-Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 1939
fruitingMonths: [9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Nothing but a thin cap on a gristly stem; not eaten."
  fr: "Un mince chapeau sur un pied cartilagineux : ne se consomme pas."
description:
  en: >-
    The long, thin stem of this bonnet is shiny and surprisingly tough, and parts with an audible snap when pulled. The cap, 1 to 2 cm wide, is conical, then flatter with a small boss, pale grey-brown and lined. The gills are whitish and there is no notable smell. It grows singly from twigs buried in broadleaf litter, especially under oak, in autumn and early winter.
  fr: >-
    Le pied de cette mycène, long, fin et luisant, est étonnamment tenace et se rompt avec un bruit sec quand on l’étire. Chapeau de 1 à 2 cm, conique puis étalé et un peu mamelonné, gris-brun pâle, strié. Lames blanchâtres ; pas d’odeur notable. Elle naît isolément de brindilles enfouies dans la litière des feuillus, des chênes surtout, en automne et au début de l’hiver.
summary:
  en: ["Long, shiny stem that snaps", "Small, pale grey-brown cap", "Singly on buried twigs"]
  fr: ["Long pied luisant qui casse net", "Petit chapeau gris-brun pâle", "Isolée sur brindilles enfouies"]
traits:
  hymenophore: [gills]
  cap-color: [light-brown, gray, white]
  host-tree: [oak, beech, hornbeam, chestnut, birch, other-broadleaf, alder, poplar]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [gray, brown, white]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, gray]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell, umbonate]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 1.5, colors: ['#86765e','#b4a894','#d8d0c2'], features: [striate] }
  hymenophore: { color: '#e6e2d8', attachment: notched, spacing: medium }
  stipe: { height: 8.5, width: 0.14, colors: ['#d6d0c4','#988a76'] }
