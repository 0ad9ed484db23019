id: mycena-galopus
edition: full
sciName: Mycena galopus
authority: "(Pers.) P. Kumm."
family: Mycenaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Milking Bonnet]
  fr: [Mycène à pied laiteux, Mycène à lait blanc]
  it: []
  de: [Weißmilchender Helmling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 2482
fruitingMonths: [7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Too small and thin to be worth eating."
  fr: "Trop petite et trop mince pour être consommée."
description:
  en: >-
    An ordinary-looking bonnet until the stem is snapped and a drop of white milk appears; old or dry specimens may yield little. The bell-shaped, lined cap, 1 to 2 cm wide, is usually grey-brown with a darker centre, but pure white and blackish forms occur. The gills are whitish and the stem is grey. It is abundant in all kinds of woodland litter in summer and autumn.
  fr: >-
    Mycène banale jusqu’à ce qu’on en casse le pied : il y perle une goutte de lait blanc, rare chez les sujets vieux ou secs. Chapeau en cloche, strié, de 1 à 2 cm, d’ordinaire gris-brun à centre sombre, mais il existe des formes blanches et d’autres noirâtres. Lames blanchâtres, pied gris. Elle abonde dans toutes les litières forestières, en été et en automne.
summary:
  en: ["White milk from the broken stem", "Lined grey-brown bell", "In woodland litter"]
  fr: ["Lait blanc à la cassure du pied", "Cloche gris-brun striée", "Dans la litière des bois"]
lookAlikes:
  - id: mycena-leptocephala
    distinguishingFeature:
      en: "No milk, and a smell of bleach."
      fr: "Pas de lait et une odeur d’eau de Javel."
    reverseFeature:
      en: "White milk in the stem, and little smell."
      fr: "Un lait blanc dans le pied et peu d’odeur."
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, dark-brown, white, black]
  host-tree: [oak, beech, hornbeam, chestnut, birch, other-broadleaf, alder, poplar, spruce, pine, larch]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [gray, brown, white, black]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil, wood, burnt]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, gray]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [white, none]
  volva: [none]
  cap-shape: [bell, convex, umbonate]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild, radish]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 1.7, colors: ['#5e5042','#9c9280','#d0c8b8'], features: [striate] }
  hymenophore: { color: '#e4e0d6', attachment: notched, spacing: medium, latex: '#f4f2ea' }
  stipe: { height: 6.5, width: 0.17, colors: ['#c4bcb0','#7c7060'], mycelium: '#eee8dc', features: [bleeding] }
