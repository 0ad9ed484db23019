id: lepiota-subincarnata
edition: full
sciName: Lepiota subincarnata
authority: "J.E. Lange"
family: Agaricaceae
order: Agaricales
synonyms: [Lepiota josserandii]
commonNames:
  en: [Fatal Dapperling]
  fr: ["Lépiote de Josserand"]
  it: []
  de: [Braunrosa Schirmling, Fleischfarbener Schirmling, Weinrötlicher Schirmpilz]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 488
fruitingMonths: [7, 8, 9, 10, 11, 12]
edibility: deadly
edibilityNote:
  en: "Its amatoxins cause fatal liver failure, with no symptoms for the first 6 to 24 hours. Any ingestion is an emergency."
  fr: "Ses amatoxines provoquent une hépatite mortelle, sans aucun signe durant 6 à 24 heures. Toute ingestion est une urgence."
description:
  en: "A small dapperling, 2 to 8 cm across, with a felty, pinkish-brown cap that breaks into fine concentric scales towards the edge. The free gills are white to cream. Pinkish woolly bands cross the stem below an indistinct ring zone. The smell is sweetish, a little like mandarin. It turns up in gardens, lawns, flower beds and rich woods, and can be confirmed only with a microscope."
  fr: "Petite lépiote de 2 à 8 cm, à chapeau feutré, brun rosé, rompu vers la marge en fines squames concentriques. Lames libres, blanches à crème. Des guirlandes laineuses rosâtres ornent le pied sous une zone annulaire indistincte. Odeur douceâtre, rappelant un peu la mandarine. Elle vient dans les jardins, les pelouses, les massifs et les bois riches ; seul le microscope permet de la confirmer."
summary:
  en: ["Small pinkish-brown, felty cap", "Pink woolly bands on the stem", "Sweetish smell"]
  fr: ["Petit chapeau feutré brun rosé", "Guirlandes rosâtres sur le pied", "Odeur douceâtre"]
lookAlikes:
  - id: marasmius-oreades
    distinguishingFeature:
      en: "A smooth tan cap, distant gills and a stem that twists without breaking."
      fr: "Un chapeau lisse, des lames espacées, un pied qui se tord sans casser."
    reverseFeature:
      en: "A small, pinkish, scaly cap, crowded gills and a fragile stem with woolly bands."
      fr: "Un petit chapeau rosâtre squamuleux, des lames serrées, un pied fragile à guirlandes."
  - id: macrolepiota-mastoidea
    isExpertOnly: true
    distinguishingFeature:
      en: "A much taller stem with a thick, movable ring."
      fr: "Un pied bien plus haut, à anneau épais et mobile."
    reverseFeature:
      en: "A small, pinkish, scaly cap, crowded gills and a fragile stem with woolly bands."
      fr: "Un petit chapeau rosâtre squamuleux, des lames serrées, un pied fragile à guirlandes."
  - id: chlorophyllum-olivieri
    distinguishingFeature:
      en: "A large, shaggy, grey-brown cap and a smooth stem with a movable double ring."
      fr: "Un grand chapeau gris-brun pelucheux et un pied lisse à anneau double mobile."
    reverseFeature:
      en: "A small, pinkish cap and a short stem with woolly bands instead of a ring."
      fr: "Un petit chapeau rosâtre et un pied court à guirlandes laineuses, sans véritable anneau."
  - id: macrolepiota-excoriata
    isExpertOnly: true
    distinguishingFeature:
      en: "A cream cap with its skin torn in a star, and a smooth, whitish, ringed stem."
      fr: "Un chapeau crème excorié en étoile et un pied lisse, blanchâtre, annelé."
    reverseFeature:
      en: "A small, pinkish cap and a short stem with woolly bands instead of a ring."
      fr: "Un petit chapeau rosâtre et un pied court à guirlandes laineuses, sans véritable anneau."
  - id: macrolepiota-procera
    distinguishingFeature:
      en: "A cap over 10 cm on a very tall snakeskin stem with a sliding double ring."
      fr: "Un chapeau de plus de 10 cm, un très long pied chiné à anneau double coulissant."
    reverseFeature:
      en: "A small, pinkish cap and a short stem with woolly bands instead of a ring."
      fr: "Un petit chapeau rosâtre et un pied court à guirlandes laineuses, sans véritable anneau."
traits:
  hymenophore: [gills]
  cap-color: [pink, light-brown, red, white, dark-brown, orange]
  host-tree: [grassland, other-broadleaf, poplar, alder, oak, beech, chestnut, hornbeam, birch, spruce, pine]
  flesh-color-change: [none, pink-red]
  flesh-color: [white, orange-red]
  cap-surface: [scaly, dry, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [central]
  stipe-ring: [absent, cobweb, present]
  stipe-color: [white, red, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex, bell, funnel]
  cap-margin: [plain]
  stipe-width: [3-to-10, under-3, over-10]
  stipe-surface: [banded, scaly, smooth]
  smell: [fruity, mild]
  spore-print: [white]
  ring-type: [narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 3.6, colors: ['#d6b69e', '#eddfd0'], disc: '#986850', scales: '#ac8268' }
  hymenophore: { color: '#f2eddf', attachment: free, spacing: crowded }
  stipe: { height: 4.5, width: 0.5, colors: ['#eee2d6', '#dab8a8'], ring: zone, ringColor: '#c09080', bands: '#bb9680' }
