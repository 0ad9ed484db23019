id: omphalotus-illudens
edition: full
sciName: Omphalotus illudens
authority: "(Schwein.) Bresinsky & Besl"
family: Omphalotaceae
order: Agaricales
synonyms: []
commonNames:
  en: ["Jack O’Lantern"]
  fr: ["Faux clitocybe lumineux", "Clitocybe lumineux"]
  it: []
  de: [Orangefarbener Ölbaumtrichterling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 94
fruitingMonths: [7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Its illudins cause severe vomiting and cramps, usually within three hours. Cooking does not make it edible."
  fr: "Ses illudines provoquent de forts vomissements et des crampes, en général dans les trois heures. La cuisson ne le rend pas comestible."
description:
  en: >-
    Large, bright yellow-orange tufts appear at the foot of oaks and sweet chestnuts, or from their buried roots, in summer and autumn. Each cap is 6 to 18 cm wide, flat then funnel-shaped, often keeping a small central boss. The crowded, sharp-edged gills run down a long, tapering stem. The stringy flesh is yellow-orange right through, and fresh gills can give off a faint green glow at night.
  fr: >-
    Grosses touffes jaune orangé vif, en été et en automne, au pied des chênes et des châtaigniers ou sur leurs racines enterrées. Le chapeau, de 6 à 18 cm, plat puis creusé, garde souvent un petit mamelon. Lames serrées, minces, très décurrentes sur un long pied fuselé. La chair, filandreuse, est jaune orangé à cœur ; les lames fraîches peuvent émettre la nuit une faible lueur verte.
summary:
  en: ["Large, bright orange tufts at the foot of trees", "Crowded true gills running down the stem", "Flesh yellow-orange throughout"]
  fr: ["Grosses touffes orange vif au pied des arbres", "Vraies lames serrées et décurrentes", "Chair jaune orangé à cœur"]
lookAlikes:
  - id: laetiporus-sulphureus
    distinguishingFeature:
      en: "Stemless brackets with tiny yellow pores beneath."
      fr: "Des consoles sans pied, à minuscules pores jaunes dessous."
    reverseFeature:
      en: "Gills running down a distinct stem."
      fr: "Des lames décurrentes sur un pied bien formé."
  - id: cantharellus-cibarius
    distinguishingFeature:
      en: "Thick, vein-like ridges and pale flesh, never in large tufts on wood."
      fr: "Des plis épais et une chair pâle, jamais en grosses touffes sur le bois."
    reverseFeature:
      en: "Blade-like gills and yellow-orange flesh, in tufts on stumps or roots."
      fr: "Des lames minces et une chair jaune orangé, en touffes sur souches ou racines."
  - id: pleurotus-ostreatus
    distinguishingFeature:
      en: "White flesh, pale gills and a very short side stem."
      fr: "Une chair blanche, des lames pâles et un pied latéral très court."
    reverseFeature:
      en: "Bright orange all over, with long, tapering stems."
      fr: "Entièrement orange vif, à longs pieds fuselés."
  - id: hygrophoropsis-aurantiaca
    distinguishingFeature:
      en: "A small, suede-like cap and regularly forked gills, on conifer litter."
      fr: "Un petit chapeau feutré et des lames régulièrement fourchues, sur litière de conifères."
    reverseFeature:
      en: "Big, smooth caps tufted at the foot of broadleaf trees."
      fr: "De grands chapeaux lisses, en touffes au pied des feuillus."
traits:
  hymenophore: [gills]
  cap-color: [orange, yellow, light-brown]
  host-tree: [oak, chestnut, other-broadleaf, beech, hornbeam]
  flesh-color-change: [none]
  flesh-color: [yellow, orange-red]
  cap-surface: [dry, fibrous]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central, lateral-or-absent]
  stipe-ring: [absent]
  stipe-color: [orange, yellow]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid]
  substrate: [wood, soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-color: [orange, yellow]
  gill-attachment: [decurrent]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [funnel, convex, umbonate]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild, foul, fruity]
  spore-print: [white, yellow]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 11, colors: ['#d47a1e','#e59428','#eaa432'], features: [inrolled, wavy] }
  hymenophore: { color: '#eaa230', attachment: decurrent, spacing: crowded }
  stipe: { height: 12, width: 1.6, colors: ['#e6a236','#c9832c'], shape: tapering }
  flesh: { color: '#ebb654' }
