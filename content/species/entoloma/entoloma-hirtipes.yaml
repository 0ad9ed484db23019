id: entoloma-hirtipes
edition: full
sciName: Entoloma hirtipes
authority: "(Schumach.) M.M. Moser"
family: Entolomataceae
order: Agaricales
synonyms: [Rhodophyllus hirtipes, Entoloma kuehnerianum, Entoloma mammosum, Nolanea acceptanda]
commonNames:
  en: []
  fr: [Entolome à pied hérissé, Entolome à pied hirsute]
  it: []
  de: [Gebrechlicher Glöckling, Traniger Glöckling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets]
franceRecordCount: 432
fruitingMonths: [1, 2, 3, 4, 5, 6, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Rated inedible, and easily confused with the poisonous spring pinkgill."
  fr: "Classé non comestible, et facile à confondre avec l’entolome printanier, toxique."
description:
  en: "Tall and fragile, it carries a conical, sepia-brown cap of 3 to 7 cm with a small nipple, drying silky and paler. The gills become brownish pink. The straight, finely streaked stem can exceed 10 cm and has white, bristly down at the base. It smells of fish oil or cucumber, and grows in woods on lime-rich soil, in spring and autumn."
  fr: "Haut et fragile, il porte un chapeau conique brun sépia de 3 à 7 cm, papillé, soyeux et plus pâle au sec. Les lames deviennent rose brunâtre. Le pied droit, finement rayé, peut dépasser 10 cm et se hérisse de blanc à la base. Odeur d’huile de poisson ou de concombre. Dans les bois sur calcaire, au printemps et en automne."
summary:
  en: ["Conical brown cap on a tall stem", "White down at the base", "Smell of fish oil"]
  fr: ["Chapeau conique brun sur un haut pied", "Base hérissée de blanc", "Odeur d’huile de poisson"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached, free]
  latex: [none]
  volva: [none]
  cap-margin: [striate, plain]
  spore-print: [pink]
  cap-color: [dark-brown, light-brown, gray]
  host-tree: [spruce, pine, oak, beech, chestnut, hornbeam, other-broadleaf]
  flesh-color: [brown, gray]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [brown, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  gill-color: [pink, brown, white]
  gill-spacing: [crowded, distant]
  cap-shape: [bell, umbonate]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [fishy, mealy]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 4.5, colors: ['#4c3c2c', '#6c5840', '#8c785c'], features: [hygrophanous, striate] }
  hymenophore: { color: '#c4a08c', attachment: notched }
  stipe: { height: 11, width: 0.5, colors: ['#988870', '#80705c'], fibrils: '#c8c0b0', mycelium: '#f0ece0' }
  flesh: { color: '#a89880' }
