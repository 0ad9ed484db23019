id: russula-decipiens
edition: full
sciName: Russula decipiens
authority: "(Singer) Bon"
family: Russulaceae
order: Russulales
synonyms: [Russula cristata, Russula deceptiva]
commonNames:
  en: []
  fr: [Russule trompeuse]
  it: []
  de: [Weinroter Dottertäubling]
  es: []
references: [dgfm-taxref, fongibase, taxref-v18]
franceRecordCount: 294
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Acrid, and not rated by the lists consulted."
  fr: "Âcre, et non évaluée par les listes consultées."
description:
  en: >-
    A fleshy brittlegill whose cap, 6 to 12 cm wide, is dull wine pink to brownish red, with a broad centre fading to ochre or cream. The gills ripen deep egg yellow. The white stem tends to turn slightly grey, and the flesh is moderately acrid. It grows in warm oak and hornbeam woods on clay or limestone, and needs microscopic confirmation.
  fr: >-
    Russule charnue dont le chapeau, de 6 à 12 cm, rose vineux terne à rouge brunâtre, se décolore largement en ocre ou en crème au centre. Les lames deviennent jaune d’œuf foncé. Le pied blanc tend à grisonner un peu et la chair est modérément âcre. Elle vient dans les chênaies-charmaies chaudes, sur argile ou calcaire, et se confirme au microscope.
summary:
  en: ["Wine-pink cap with a pale centre", "Egg-yellow gills", "Warm oak woods"]
  fr: ["Chapeau rose vineux à centre pâle", "Lames jaune d’œuf", "Chênaies chaudes"]
lookAlikes:
  - id: russula-maculata
    distinguishingFeature:
      en: "A brighter red-orange cap with rusty spots."
      fr: "Un chapeau rouge orangé plus vif, taché de rouille."
    reverseFeature:
      en: "A dull wine-pink cap with few spots."
      fr: "Un chapeau rose vineux terne, peu taché."
traits:
  hymenophore: [gills]
  cap-color: [red, pink, purple, light-brown]
  host-tree: [oak, hornbeam, beech]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12]
  stipe-color: [white, gray]
  stipe-width: [over-10]
  gill-color: [yellow]
  spore-print: [yellow]
  smell: [mild, fruity]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 8.5, colors: ['#d0b484', '#a86460', '#984c54'] }
  hymenophore: { color: '#e4b858', attachment: adnate, hasEqualGills: true }
  stipe: { height: 6, width: 2, colors: ['#f0ece0'] }
