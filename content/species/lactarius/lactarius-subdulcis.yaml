id: lactarius-subdulcis
edition: full
sciName: Lactarius subdulcis
authority: "(Pers.) Gray"
family: Russulaceae
order: Russulales
synonyms: [Agaricus subdulcis]
commonNames:
  en: [Mild Milkcap]
  fr: [Lactaire douceâtre, Lactaire à lait presque doux, Lactaire caoutchouc]
  it: []
  de: [Süßlicher Milchling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1723
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Mild, then bitter; only one list consulted rates it edible, and it has many look-alikes."
  fr: "Doux puis amer ; une seule liste consultée le dit comestible, et ses sosies sont nombreux."
description:
  en: >-
    A modest milkcap with a matt, unzoned cap 3 to 7 cm wide, reddish brown fading to leather buff. The gills are whitish, then pinkish buff. The stem is pale above and darker below, with tawny hairs at the base. Its plentiful milk stays white, even on a tissue, and the smell is faintly rubbery. It is very common under beech.
  fr: >-
    Lactaire discret à chapeau mat, non zoné, de 3 à 7 cm, brun-roux pâlissant en beige cuir. Les lames sont blanchâtres puis beige rosé. Le pied, pâle en haut et plus sombre en bas, porte des poils fauves à la base. Le lait abondant reste blanc, même sur un mouchoir, et l’odeur rappelle un peu le caoutchouc. Il est très commun sous les hêtres.
summary:
  en: ["Matt, unzoned buff-brown cap", "Milk that stays white", "Under beech"]
  fr: ["Chapeau brun-beige mat, non zoné", "Lait restant blanc", "Sous hêtres"]
lookAlikes:
  - id: lactarius-tabidus
    distinguishingFeature:
      en: "A wrinkled, more orange cap and milk that yellows on a tissue."
      fr: "Un chapeau ridé, plus orangé, et un lait jaunissant sur un mouchoir."
    reverseFeature:
      en: "Milk that stays white, under beech."
      fr: "Un lait immuable, sous hêtres."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, red, dark-brown]
  host-tree: [beech, oak, hornbeam]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [brown]
  stipe-width: [3-to-10, over-10]
  gill-color: [white, pink, yellow]
  spore-print: [white]
  smell: [mild, foul]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white, brown]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex, umbonate]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 5, colors: ['#986444', '#c09c78'] }
  hymenophore: { color: '#e8d0b0', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded }
  stipe: { height: 5, width: 0.9, colors: ['#d4b490', '#9c6440'] }
