id: mycena-sanguinolenta
edition: full
sciName: Mycena sanguinolenta
authority: "(Alb. & Schwein.) P. Kumm."
family: Mycenaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Bleeding Bonnet]
  fr: [Mycène sanguinolente, Mycène à lait rose]
  it: []
  de: [Purpurschneidiger Blut-Helmling, Kleiner Bluthelmling, Purpurschneidiger Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1019
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Too slight for food, and its edibility is unknown."
  fr: "Trop grêle pour la cuisine, et de comestibilité inconnue."
description:
  en: >-
    A delicate bonnet whose thread-like stem releases a drop of watery, wine-red juice when broken. The conical cap, 5 to 15 mm wide, is pinkish brown with a darker centre and reddish lines. The pale gills have a dark red-brown edge. It grows scattered among moss and needles, and also in leaf litter and on heaths, from early summer to autumn.
  fr: >-
    Mycène délicate dont le pied filiforme libère à la cassure une goutte de suc aqueux, rouge vineux. Chapeau conique de 5 à 15 mm, brun rosé, à centre plus sombre et stries rougeâtres. Les lames, pâles, ont l’arête brun-rouge foncé. Elle pousse dispersée parmi les mousses et les aiguilles, mais aussi dans les feuilles mortes et les landes, du début de l’été à l’automne.
summary:
  en: ["Watery red juice", "Dark red gill edges", "Slender, scattered on litter"]
  fr: ["Suc rouge aqueux", "Arête des lames rouge sombre", "Grêle, dispersée sur la litière"]
traits:
  hymenophore: [gills]
  cap-color: [light-brown, red, pink]
  host-tree: [spruce, pine, larch, beech, oak, birch]
  flesh-color-change: [none]
  flesh-color: [orange-red, white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [brown, red]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, pink]
  gill-attachment: [attached]
  gill-spacing: [distant]
  latex: [orange-red]
  volva: [none]
  cap-shape: [bell, umbonate]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild, radish]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 1.2, colors: ['#7c4438','#b08874','#d2b8a4'], features: [striate] }
  hymenophore: { color: '#e4d8ce', attachment: adnate, spacing: distant, edgeColor: '#742c2c', latex: '#963434' }
  stipe: { height: 5.5, width: 0.1, colors: ['#b8907e','#8e6050'], features: [bleeding] }
  flesh: { color: '#c8a090' }
