id: marasmius-oreades
edition: full
sciName: Marasmius oreades
authority: "(Bolton) Fr."
family: Marasmiaceae
order: Agaricales
synonyms: [Collybia oreades, Agaricus caryophyllatus, Marasmius caryophylleus]
commonNames:
  en: ["Fairy Ring Champignon", "Fairy Ring Mushroom"]
  fr: [Faux mousseron, Marasme des oréades]
  it: ["Gambesecche"]
  de: [Nelken-Schwindling, Feldschwindling]
  es: ["Senderuela"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1452
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "The caps are good cooked or dried; the stems are too tough. Check every one, as poisonous white funnels and deadly small dapperlings grow in the same grass."
  fr: "Les chapeaux sont bons cuits ou séchés, les pieds trop coriaces. Vérifiez chaque exemplaire : clitocybes blancs toxiques et petites lépiotes mortelles partagent ses pelouses."
description:
  en: >-
    The smooth cap, 2 to 5 cm wide, has a broad boss and is tan when wet, drying to pale cream. Its thick, cream gills are widely spaced and never run down the stem. That stem is slim, ringless and so tough that it can be twisted without breaking. The smell recalls bitter almond. It forms rings in lawns and pastures from spring to autumn, reviving after rain.
  fr: >-
    Chapeau de 2 à 5 cm, lisse, à large mamelon, fauve clair par temps humide, crème en séchant. Les lames, épaisses et très espacées, crème, ne sont jamais décurrentes. Le pied, mince et sans anneau, est si tenace qu’on peut le tordre sans le rompre. Odeur d’amande amère. Il dessine des ronds de sorcière dans les pelouses et les prés, du printemps à l’automne, et revit après la pluie.
summary:
  en: ["Tan cap with a broad boss", "Widely spaced cream gills", "Tough stem that twists without breaking", "Rings in grass"]
  fr: ["Chapeau chamois à large mamelon", "Lames crème très espacées", "Pied tenace qui se tord sans casser", "En cercles dans l’herbe"]
lookAlikes:
  - id: gymnopus-dryophilus
    distinguishingFeature:
      en: "Very crowded gills and a hollow stem, in woodland."
      fr: "Des lames très serrées et un pied creux, en forêt."
    reverseFeature:
      en: "Widely spaced gills and a solid, tough stem, in grass."
      fr: "Des lames très espacées et un pied plein, tenace, dans l’herbe."
  - id: clitocybe-fragrans
    distinguishingFeature:
      en: "An aniseed smell, closer gills running slightly down a soft stem, and no boss."
      fr: "Une odeur d’anis, des lames plus serrées, un peu décurrentes, un pied mou et pas de mamelon."
    reverseFeature:
      en: "A bossed cap, widely spaced gills and a very tough stem."
      fr: "Un chapeau mamelonné, des lames très espacées et un pied très tenace."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  cap-color: [light-brown, white, yellow, orange]
  host-tree: [grassland]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy, leathery]
  gill-color: [white, yellow]
  gill-attachment: [attached, free]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain, striate]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [aniseed, mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3.8, colors: ['#bd915c','#d6b888','#e4d0aa'], features: [hygrophanous] }
  hymenophore: { color: '#e9dcbe', attachment: notched, spacing: distant }
  stipe: { height: 5.5, width: 0.4, colors: ['#e6d8b8','#d2ba90'] }
