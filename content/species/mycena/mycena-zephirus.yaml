id: mycena-zephirus
edition: full
sciName: Mycena zephirus
authority: "(Fr.) P. Kumm."
family: Mycenaceae
order: Agaricales
synonyms: []
commonNames:
  en: []
  fr: [Mycène à teinte légère, Mycène zéphyr]
  it: []
  de: [Rostiger Helmling, Rostfleckiger Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 404
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Its edibility has not been established; do not eat."
  fr: "Sa comestibilité n’est pas établie ; à ne pas consommer."
description:
  en: >-
    A fairly large, pale bonnet that becomes blotched with rust as it ages. The cap, 2 to 4 cm wide, is whitish to beige with a pinkish-brown centre, and the white gills pick up the same red-brown stains. The fragile stem is finely flecked with white when young and darkens from the base. It grows in troops in mossy spruce and pine litter in autumn.
  fr: >-
    Assez grande mycène pâle qui se macule de rouille en vieillissant. Chapeau de 2 à 4 cm, blanchâtre à beige, à centre brun rosé ; les lames, blanches, prennent les mêmes taches brun-rouge. Le pied, fragile, finement floconneux dans la jeunesse, fonce à partir de la base. Elle pousse en troupes dans la litière moussue des épicéas et des pins, en automne.
summary:
  en: ["Pale cap blotched with rust", "Gills staining red-brown", "In conifer litter"]
  fr: ["Chapeau pâle maculé de rouille", "Lames tachées de brun-rouge", "Dans la litière de conifères"]
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown, pink, gray]
  host-tree: [spruce, pine, beech]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, gray, brown, red]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, pink, brown]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell, convex, umbonate]
  cap-margin: [striate]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild, radish]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 3, colors: ['#a8846c','#d2c0ac','#e6dece'], spots: '#96543a', features: [striate] }
  hymenophore: { color: '#ece6da', attachment: adnate, spacing: medium, spots: '#a4644a' }
  stipe: { height: 6, width: 0.28, colors: ['#e0d8cc','#a0806c'] }
