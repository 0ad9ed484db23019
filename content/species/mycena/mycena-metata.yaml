id: mycena-metata
edition: full
sciName: Mycena metata
authority: "(Fr.) P. Kumm."
family: Mycenaceae
order: Agaricales
synonyms: [Mycena phyllogena]
commonNames:
  en: []
  fr: [Mycène conique]
  it: []
  de: [Kegeliger Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, wikipedia-mycomorphbox]
franceRecordCount: 284
fruitingMonths: [9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Tiny and iodine-scented, with no food value."
  fr: "Minuscule, à odeur d’iode, sans valeur alimentaire."
description:
  en: >-
    A late bonnet that forms troops on conifer needles, and sometimes in leaf litter. The conical cap, 1 to 2 cm wide, is beige with a flesh-pink flush, especially at the centre, and fades as it dries. The whitish gills also turn pinkish. The stem is thin, smooth and grey-brown. It smells of iodine on drying. Only a microscope separates it surely from the Iodine Bonnet.
  fr: >-
    Mycène tardive, en troupes sur les aiguilles de conifères, parfois dans les feuilles mortes. Chapeau conique de 1 à 2 cm, beige lavé d’incarnat, surtout au centre, pâlissant par le sec. Les lames, blanchâtres, rosissent elles aussi. Pied mince, lisse, gris-brun. Elle sent l’iode en séchant. Seul le microscope la sépare sûrement de Mycena filopes.
summary:
  en: ["Beige cone flushed with pink", "Iodine smell on drying", "In troops on needles"]
  fr: ["Cône beige lavé de rose", "Odeur d’iode en séchant", "En troupes sur les aiguilles"]
traits:
  hymenophore: [gills]
  cap-color: [light-brown, pink, gray]
  host-tree: [spruce, pine, larch, beech, oak, birch]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [gray, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, pink]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [chemical, mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 1.5, colors: ['#9c7c6a','#bea896','#dcd0c0'], features: [striate, hygrophanous] }
  hymenophore: { color: '#e6dad2', attachment: notched, spacing: medium }
  stipe: { height: 6, width: 0.13, colors: ['#ccc0b2','#968472'] }
