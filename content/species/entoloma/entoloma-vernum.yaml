id: entoloma-vernum
edition: full
sciName: Entoloma vernum
authority: "S. Lundell"
family: Entolomataceae
order: Agaricales
synonyms: [Rhodophyllus vernus, Entoloma cucullatum, Rhodophyllus cucullatus]
commonNames:
  en: []
  fr: [Entolome printanier]
  it: []
  de: [Frühlings-Rötling, Frühlings-Giftrötling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 70
fruitingMonths: [3, 4, 5]
edibility: toxic
edibilityNote:
  en: "Causes gastrointestinal poisoning, with vomiting and diarrhoea within a few hours."
  fr: "Provoque un syndrome gastro-intestinal, avec vomissements et diarrhées en quelques heures."
description:
  en: "One of the first gilled mushrooms of spring, it has a conical, dark brown cap of 2 to 5 cm with a small nipple, drying silky and paler. The grey-brown gills become dirty pink. The slender, brittle stem is brown with whitish down at the foot, and there is almost no smell. It appears in grassy clearings and path edges, often on sand near conifers."
  fr: "Parmi les premiers champignons à lames du printemps, il porte un chapeau conique brun sombre de 2 à 5 cm, papillé, soyeux et plus pâle au sec. Les lames gris-brun deviennent rose sale. Pied grêle, cassant, brun, feutré de blanc à la base ; odeur presque nulle. Dans les clairières herbeuses et au bord des chemins, souvent sur sable près des conifères."
summary:
  en: ["Dark conical cap with a nipple", "Dirty pink gills", "In spring, almost odourless"]
  fr: ["Chapeau conique sombre, papillé", "Lames rose sale", "Printanier, presque inodore"]
lookAlikes:
  - id: entoloma-clypeatum
    distinguishingFeature:
      en: "A fleshy cap, a thick whitish stem and a floury smell."
      fr: "Un chapeau charnu, un pied blanchâtre épais et une odeur de farine."
    reverseFeature:
      en: "A thin brown stem and almost no smell."
      fr: "Un pied brun et grêle, presque sans odeur."
  - id: entoloma-hirtipes
    distinguishingFeature:
      en: "A taller stem and a smell of fish oil or cucumber."
      fr: "Un pied plus élancé et une odeur d’huile de poisson ou de concombre."
    reverseFeature:
      en: "A shorter stem and almost no smell."
      fr: "Un pied plus court et une odeur presque nulle."
  - id: marasmius-oreades
    distinguishingFeature:
      en: "A tough stem, and widely spaced cream gills."
      fr: "Un pied tenace et des lames crème espacées."
    reverseFeature:
      en: "A brittle stem and greyish gills that turn pink."
      fr: "Un pied cassant et des lames grisâtres rosissantes."
  - id: lepista-sordida
    distinguishingFeature:
      en: "A flat cap and lilac-tinted gills, mostly in autumn."
      fr: "Un chapeau plat et des lames lilacines, surtout en automne."
    reverseFeature:
      en: "A dark conical cap without lilac, in spring."
      fr: "Un chapeau conique sombre, sans lilas, au printemps."
    isExpertOnly: true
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
  host-tree: [grassland, spruce, pine, larch, oak, birch]
  flesh-color: [brown, gray, white]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6]
  stipe-color: [brown, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-color: [pink, gray, brown]
  gill-spacing: [crowded, distant]
  cap-shape: [bell, umbonate, convex]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: papillate, diameter: 3.5, colors: ['#403024', '#5c4834', '#786450'], features: [hygrophanous, striate] }
  hymenophore: { color: '#a88878', attachment: notched, youngColor: '#a09484' }
  stipe: { height: 5, width: 0.5, colors: ['#84725c', '#6c5a48'], mycelium: '#e8e4d8' }
  flesh: { color: '#a89882' }
