id: paxillus-involutus
edition: full
sciName: Paxillus involutus
authority: "(Batsch) Fr."
family: Paxillaceae
order: Boletales
synonyms: []
commonNames:
  en: [Brown Rollrim]
  fr: ["Paxille enroulé"]
  it: []
  de: [Kahler Krempling, Verkahlender Krempling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 3749
fruitingMonths: [7, 8, 9, 10, 11]
edibility: deadly
edibilityNote:
  en: "Once widely eaten, it can suddenly trigger destruction of the red blood cells within a few hours, even well cooked and after years of uneventful meals. Raw, it also causes severe stomach upset."
  fr: "Jadis consommé, il peut déclencher en quelques heures une destruction des globules rouges, même bien cuit et après des années sans incident. Cru, il provoque aussi de violents troubles digestifs."
description:
  en: >-
    The ochre to olive-brown cap, 5 to 15 cm wide, sinks in the middle while its downy, ribbed edge stays rolled under. Crowded yellowish gills run down the short stem, bruise dark red-brown and slide off under a fingernail. The yellowish flesh browns and gives no milk. It is very common with birch and conifers on acid soil, from summer to late autumn, and has several near-identical relatives in parks.
  fr: >-
    Chapeau de 5 à 15 cm, ocre à brun olivâtre, déprimé, à marge feutrée, cannelée et longtemps enroulée. Les lames, serrées, jaunâtres et décurrentes, se tachent de brun-roux et se détachent sous l’ongle. Pied court ; chair jaunâtre brunissante, sans lait. Très commun sous bouleaux et conifères en sol acide, de l’été à la fin de l’automne ; plusieurs sosies fréquentent les parcs.
summary:
  en: ["Downy cap edge rolled under", "Gills running down the stem, bruising brown", "No milk"]
  fr: ["Marge feutrée et enroulée", "Lames décurrentes brunissant au toucher", "Pas de lait"]
lookAlikes:
  - id: lactarius-deliciosus
    distinguishingFeature:
      en: "Carrot-orange milk, a pitted stem and green stains."
      fr: "Un lait orange carotte, un pied à fossettes et des taches vertes."
    reverseFeature:
      en: "No milk, and gills that bruise brown and slide off."
      fr: "Pas de lait, et des lames brunissantes, séparables."
  - id: paxillus-rubicundulus
    distinguishingFeature:
      en: "A cap with flat scales and yellower gills, under alder only."
      fr: "Un chapeau à mèches apprimées et des lames plus jaunes, sous aulnes."
    reverseFeature:
      en: "A thicker, downy cap with a strongly rolled edge."
      fr: "Un chapeau plus épais, feutré, à marge très enroulée."
  - id: tapinella-atrotomentosa
    distinguishingFeature:
      en: "An off-centre stem in dark velvet, on conifer stumps."
      fr: "Un pied excentré à velours sombre, sur souches de conifères."
    reverseFeature:
      en: "A smooth central stem, usually on soil."
      fr: "Un pied central lisse, en général au sol."
  - id: phylloporus-pelletieri
    distinguishingFeature:
      en: "Thick, widely spaced, bright golden gills, and a cap edge that is not rolled under."
      fr: "Des lames épaisses, très espacées, d’un jaune d’or vif, et une marge non enroulée."
    reverseFeature:
      en: "Crowded, dull ochre gills that bruise brown, and a rolled edge; its gills too can be cross-veined near the stem."
      fr: "Des lames serrées, ocre terne, brunissant au toucher, et une marge enroulée ; ses lames aussi peuvent s’anastomoser près du pied."
  - id: lepista-flaccida
    distinguishingFeature:
      en: "A thin, bald cap, gills that do not bruise and white spores."
      fr: "Un chapeau mince et glabre, des lames immuables et une sporée blanche."
    reverseFeature:
      en: "A downy rolled edge, gills bruising brown and brown spores."
      fr: "Une marge feutrée enroulée, des lames brunissantes et une sporée brune."
traits:
  hymenophore: [gills]
  flesh-color-change: [none, pink-red]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, dark-brown, olive, yellow, orange]
  host-tree: [birch, spruce, pine, larch, oak, beech, chestnut, poplar, hornbeam, other-broadleaf, alder, grassland]
  flesh-color: [yellow, brown, white]
  cap-surface: [dry, viscid, hairy]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-ring: [absent]
  stipe-color: [brown, yellow, white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [yellow, brown, white, olive]
  gill-attachment: [decurrent]
  gill-spacing: [crowded]
  cap-shape: [funnel, convex, umbonate]
  cap-margin: [plain, striate]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild, fruity]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 10, colors: ['#80572f', '#97703e', '#ad8f58'], features: [inrolled, velvety] }
  hymenophore: { color: '#ba9c66', attachment: decurrent, spacing: crowded, spots: '#5e341a' }
  stipe: { height: 5.5, width: 1.8, colors: ['#b89a62', '#8a643c'] }
  flesh: { color: '#dcc488', change: '#b08050' }
