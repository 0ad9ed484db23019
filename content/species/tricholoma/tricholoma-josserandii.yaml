id: tricholoma-josserandii
edition: full
sciName: Tricholoma josserandii
authority: "Bon"
family: Tricholomataceae
order: Agaricales
synonyms: []
commonNames:
  en: []
  fr: [Tricholome de Josserand, Tricholome faux-prétentieux]
  it: []
  de: []
  es: []
references: [dgfm-taxref, fongibase, inaturalist, wikidata]
franceRecordCount: 34
fruitingMonths: [9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Causes vomiting and diarrhoea within a few hours. It is picked by mistake among edible grey knights."
  fr: "Provoque vomissements et diarrhées en quelques heures. Il est ramassé par erreur parmi les petits-gris."
description:
  en: >-
    The cap, 3 to 8 cm wide, is an even mouse grey to grey-brown, dry and silky or finely suede-like, without scales. Whitish, notched gills top a white stem that often tapers and may be flushed pinkish at the base. The smell is distinctive: rancid flour with a note of shield bug. It is uncommon, on acid soil under pines and broadleaved trees, chiefly in southern Europe.
  fr: >-
    Chapeau de 3 à 8 cm, d’un gris souris à gris-brun uniforme, sec, soyeux ou finement velouté, sans écailles. Lames blanchâtres, échancrées ; pied blanc, souvent atténué, parfois lavé de rosâtre à la base. L’odeur, caractéristique, mêle la farine rance et la punaise. Peu commun, sur sol acide, sous pins et feuillus, principalement dans le sud de l’Europe.
summary:
  en: ["Evenly grey, silky cap without scales", "Smell of rancid flour and shield bug", "White, often tapering stem"]
  fr: ["Chapeau gris uni, soyeux, sans écailles", "Odeur de farine rance et de punaise", "Pied blanc, souvent atténué"]
lookAlikes:
  - id: tricholoma-terreum
    distinguishingFeature:
      en: "A woolly-felted cap, greyish gills and almost no smell."
      fr: "Un chapeau feutré-laineux, des lames grisâtres et une odeur presque nulle."
    reverseFeature:
      en: "A smoother cap and an unpleasant, rancid smell."
      fr: "Un chapeau plus lisse et une odeur rance désagréable."
  - id: tricholoma-portentosum
    distinguishingFeature:
      en: "A sticky cap with black streaks, and yellow tints on the stem."
      fr: "Un chapeau viscidule vergeté de noir et un pied à reflets jaunes."
    reverseFeature:
      en: "A dry, even grey cap, no yellow, and a rancid smell."
      fr: "Un chapeau sec, gris uni, aucun jaune et une odeur rance."
  - id: tricholoma-orirubens
    distinguishingFeature:
      en: "Blackish scales, gills that slowly turn pink, and a honeyed smell."
      fr: "Des mèches noirâtres, des lames rosissant lentement et une odeur de miel."
    reverseFeature:
      en: "An even grey cap without scales, and a smell of rancid flour and shield bug."
      fr: "Un chapeau gris uni, sans écailles, et une odeur de farine rance et de punaise."
    isExpertOnly: true
  - id: tricholoma-scalpturatum
    distinguishingFeature:
      en: "A thin, dry, finely scaly greyish cap, and notched white gills that yellow only with age."
      fr: "Un chapeau grisâtre mince, sec, méchuleux, et des lames blanches échancrées, ne jaunissant qu’avec l’âge."
    reverseFeature:
      en: "An even grey cap without scales, and a smell of rancid flour and shield bug."
      fr: "Un chapeau gris uni, sans écailles, et une odeur de farine rance et de punaise."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown]
  host-tree: [pine, oak, chestnut, beech, spruce]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6, 6-to-12]
  gill-color: [white, gray]
  gill-spacing: [distant, crowded]
  smell: [foul, mealy]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid, hollow]
  gill-attachment: [attached]
  cap-shape: [umbonate, convex, bell]
  stipe-width: [over-10, 3-to-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 6, colors: ['#7e7870','#969088','#aaa59c'], features: [velvety,wavy] }
  hymenophore: { color: '#e8e5da', attachment: notched }
  stipe: { height: 6.5, width: 1.3, colors: ['#eeeae0','#e8e2d6','#dcc6ba'], shape: tapering }
