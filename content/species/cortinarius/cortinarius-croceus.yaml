id: cortinarius-croceus
edition: full
sciName: Cortinarius croceus
authority: "(Schaeff.) Gray"
family: Cortinariaceae
order: Agaricales
synonyms: [Dermocybe crocea, Cortinarius cinnamomeolutescens]
commonNames:
  en: [Saffron webcap]
  fr: [Dermocybe safran, Cortinaire jaune, Cortinaire safrané]
  it: []
  de: [Gelbblättriger Hautkopf, Safranblättriger Hautkopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 386
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Belongs to the anthraquinone-bearing webcaps, which are treated as poisonous to the gut."
  fr: "Appartient aux dermocybes à anthraquinones, considérés comme toxiques pour le tube digestif."
description:
  en: "Young gills of mustard to saffron yellow lie under a dry, finely fibrous, yellow-brown cap of 2 to 5 cm, which darkens in the middle. The thin stem is yellow with grey-brown veil threads, and the flesh is yellow with an olive cast. It is widespread under pine, spruce and birch on heaths and poor soils. Close relatives need a microscope."
  fr: "De jeunes lames jaune moutarde à safran garnissent un chapeau sec, fibrilleux, brun-jaune, de 2 à 5 cm, plus sombre au centre. Le pied mince est jaune, parcouru de fibrilles gris-brun, et la chair jaune tire sur l’olive. Répandu sous pins, épicéas et bouleaux, dans les landes et sur sols pauvres. Ses proches parents se distinguent au microscope."
summary:
  en: ["Saffron-yellow young gills", "Dry yellow-brown cap", "On poor soil with conifers"]
  fr: ["Jeunes lames jaune safran", "Chapeau sec brun-jaune", "Sur sol pauvre, sous conifères"]
lookAlikes:
  - id: cortinarius-cinnamomeoluteus
    distinguishingFeature:
      en: "A paler olive-yellow cap, in wet ground with willows."
      fr: "Un chapeau jaune olivacé plus pâle, en saulaie humide."
    reverseFeature:
      en: "A browner cap, mostly with conifers."
      fr: "Un chapeau plus brun, surtout sous conifères."
  - id: craterellus-lutescens
    distinguishingFeature:
      en: "A hollow trumpet, almost smooth beneath."
      fr: "Une trompette creuse, presque lisse dessous."
    reverseFeature:
      en: "A domed cap with crowded, true gills."
      fr: "Un chapeau bombé à vraies lames serrées."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [light-brown, yellow, dark-brown, olive]
  host-tree: [spruce, pine, birch]
  flesh-color: [yellow]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6]
  stipe-color: [yellow, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [yellow, orange, brown]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [radish, mild]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3.5, colors: ['#7c5428', '#9c7434', '#b89644'], fibrils: '#7a5628' }
  hymenophore: { color: '#c49632', attachment: notched, spacing: crowded, youngColor: '#dab434' }
  stipe: { height: 5.5, width: 0.5, colors: ['#d8c458', '#bca448'], fibrils: '#8c7444', ring: cortina }
  flesh: { color: '#d0c054' }
