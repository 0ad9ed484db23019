id: agaricus-semotus
edition: full
sciName: Agaricus semotus
authority: "Fr."
family: Agaricaceae
order: Agaricales
synonyms: [Agaricus rubelloides, Psalliota rubella]
commonNames:
  en: [Rosy Wood Mushroom]
  fr: [Agaric solitaire, Agaric nain, Psalliote solitaire]
  it: []
  de: [Weinrötlicher Zwergchampignon]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 675
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Reports of its edibility conflict, and while its gills are pale it can be confused with deadly small dapperlings."
  fr: "Sa comestibilité est controversée et, tant que ses lames sont pâles, il peut être confondu avec de petites lépiotes mortelles."
description:
  en: "One of the smallest of its genus, with a whitish cap of 2 to 5 cm streaked lilac-pink at the centre and yellowing with age. The pale gills become greyish pink, then brown. The slim stem has a fragile ring and a small bulb that stains yellow. It smells of aniseed or almond. Found in woods and grassy clearings, it belongs to a group that needs a microscope."
  fr: "L’un des plus petits agarics, à chapeau blanchâtre de 2 à 5 cm, fibrillé de rose lilas au centre et jaunissant avec l’âge. Lames pâles, puis gris rosé, enfin brunes. Le pied, grêle, porte un anneau fragile et un petit bulbe qui se tache de jaune. Odeur d’anis ou d’amande. Hôte des bois et des clairières herbeuses, il appartient à un groupe qui exige le microscope."
summary:
  en: ["Small cap with a lilac-pink centre", "Yellowing bulb", "Aniseed smell"]
  fr: ["Petit chapeau à centre rose lilas", "Bulbe jaunissant", "Odeur anisée"]
lookAlikes:
  - id: lepiota-subincarnata
    distinguishingFeature:
      en: "Gills that stay white, and woolly bands on the stem."
      fr: "Des lames restant blanches et un pied à guirlandes laineuses."
    reverseFeature:
      en: "Gills that turn brown, and an aniseed smell."
      fr: "Des lames brunissantes et une odeur anisée."
traits:
  hymenophore: [gills]
  cap-color: [white, pink, purple, yellow, light-brown]
  host-tree: [oak, beech, chestnut, hornbeam, birch, spruce, pine, grassland]
  flesh-color-change: [yellow, none]
  flesh-color: [white]
  cap-surface: [fibrous, dry, scaly]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white, yellow]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [gray, pink, white, brown, black]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [aniseed]
  spore-print: [black, brown]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 3.8, colors: ['#ac8080', '#e4d4cc', '#f0ece0'], fibrils: '#b48c8c' }
  hymenophore: { color: '#9c7e74', youngColor: '#e0d2cc', attachment: free, spacing: crowded }
  stipe: { height: 4.8, width: 0.55, colors: ['#f0ece0', '#e6cc84'], shape: bulb, ring: band }
