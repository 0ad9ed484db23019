id: agaricus-bisporus
edition: full
sciName: Agaricus bisporus
authority: "(J.E. Lange) Imbach"
family: Agaricaceae
order: Agaricales
synonyms: [Agaricus brunnescens, Agaricus hortensis]
commonNames:
  en: ["Cultivated Mushroom", "Button Mushroom"]
  fr: ["Champignon de Paris", "Champignon de couche"]
  it: [Prataiolo]
  de: ["Zweisporiger Champignon", "Zucht-Champignon"]
  es: ["Champiñón cultivado", "Seta de París"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 225
fruitingMonths: [3, 4, 5, 6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "The familiar shop mushroom, best cooked. Wild ones must be dug up whole and checked against deadly white Amanitas and the Yellow Stainer."
  fr: "Le champignon des étals, meilleur cuit. Les sujets sauvages doivent être déterrés entiers et distingués des amanites blanches mortelles et de l’agaric jaunissant."
description:
  en: >-
    In the wild the cap, 5 to 12 cm wide, is usually brown with flat, fibrous scales; white forms dominate cultivation. The free gills turn from pink to chocolate. The short white stem has a thick ring and no volva, and the firm flesh reddens slightly when cut. It grows on compost, manured ground and under cypresses from spring to autumn. Its two-spored basidia need a microscope.
  fr: >-
    À l’état sauvage, le chapeau, de 5 à 12 cm, est d’ordinaire brun, à squames fibrilleuses apprimées ; les formes blanches dominent en culture. Lames libres, roses puis chocolat. Pied court, blanc, à anneau épais, sans volve. La chair, ferme, rosit à la coupe. Il vient sur compost, terre fumée et sous les cyprès, du printemps à l’automne. Ses basides bisporiques ne se voient qu’au microscope.
summary:
  en: ["Free gills, pink then chocolate", "Thick ring and no volva", "Flesh reddening slightly", "On compost and manured soil"]
  fr: ["Lames libres, roses puis chocolat", "Anneau épais, pas de volve", "Chair un peu rosissante", "Sur compost et terre fumée"]
lookAlikes:
  - id: agaricus-xanthodermus
    isExpertOnly: true
    distinguishingFeature:
      en: "A usually bulbous base that turns chrome yellow when cut, and a smell of ink; old ones may neither yellow nor smell."
      fr: "Une base d’ordinaire bulbeuse, jaune de chrome à la coupe, et une odeur d’encre ; jaunissement et odeur peuvent manquer chez les vieux sujets."
    reverseFeature:
      en: "Flesh that turns faintly pink, and a pleasant smell."
      fr: "Une chair faiblement rosissante et une odeur agréable."
  - id: amanita-phalloides
    distinguishingFeature:
      en: "Gills that stay white, and a sac at the stem base."
      fr: "Des lames toujours blanches et une volve en sac."
    reverseFeature:
      en: "Pink then chocolate gills, and no sac."
      fr: "Des lames roses puis chocolat, sans volve."
  - id: amanita-virosa
    distinguishingFeature:
      en: "White gills, a shaggy stem and a sac at its base."
      fr: "Des lames blanches, un pied pelucheux et une volve en sac."
    reverseFeature:
      en: "Gills darkening to chocolate, and a bare stem base."
      fr: "Des lames devenant chocolat et une base du pied nue."
  - id: amanita-verna
    distinguishingFeature:
      en: "Pure white gills and a bulb enclosed in a sac."
      fr: "Des lames blanc pur et un bulbe enveloppé d’une volve."
    reverseFeature:
      en: "Pink to dark brown gills, with no sac."
      fr: "Des lames roses à brun sombre, sans volve."
  - id: agaricus-bresadolanus
    isExpertOnly: true
    distinguishingFeature:
      en: "A swollen, slightly yellowing base with a root-like cord, and a thin ring; its flesh too can redden a little."
      fr: "Une base renflée, un peu jaunissante, à cordon mycélien, et un anneau mince ; sa chair aussi peut rougir un peu."
    reverseFeature:
      en: "An even stem with a thick ring, no yellowing and no cord: dig up the whole base."
      fr: "Un pied égal, à anneau épais, sans jaunissement ni cordon : déterrez la base entière."
  - id: agaricus-campestris
    distinguishingFeature:
      en: "A thin, fleeting ring and a tapering stem, in pasture."
      fr: "Un anneau mince et fugace, un pied atténué, dans les prés."
    reverseFeature:
      en: "A thick, lasting ring, on composted ground."
      fr: "Un anneau épais et persistant, sur terrain enrichi."
  - id: agaricus-moelleri
    distinguishingFeature:
      en: "Fine sooty-grey scales, a yellowing stem base and an inky smell."
      fr: "De fines mèches gris de suie, une base du pied jaunissante et une odeur d’encre."
    reverseFeature:
      en: "Brown scales, faintly reddening flesh and a pleasant smell."
      fr: "Des squames brunes, une chair un peu rosissante et une odeur agréable."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  cap-color: [light-brown, white, dark-brown]
  host-tree: [grassland, other-broadleaf]
  flesh-color-change: [pink-red, none]
  flesh-color: [white]
  cap-surface: [scaly, dry, fibrous]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [present]
  stipe-color: [white]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil, dung]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [pink, black, brown]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex]
  cap-margin: [plain]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black, brown]
  ring-type: [skirt, narrow, sliding]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8, colors: ['#a8865e','#d8c6aa'], scales: '#8e6a48', features: [fringed] }
  hymenophore: { color: '#5e4036', attachment: free, spacing: crowded, youngColor: '#d8a8a0' }
  stipe: { height: 5, width: 1.9, colors: ['#eee8dc'], ring: band }
  flesh: { color: '#f0ebe0', change: '#e2bcae' }
