id: tylopilus-felleus
edition: lite
sciName: Tylopilus felleus
authority: "(Bull.) P. Karst."
family: Boletaceae
order: Boletales
synonyms: [Boletus felleus]
commonNames:
  en: [Bitter Bolete]
  fr: ["Bolet amer", "Bolet de fiel", "Bolet chicotin"]
  it: ["Porcino del fiele"]
  de: [Gallenröhrling, Gemeiner Gallenröhrling]
  es: [Boleto amargo]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 670
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Intensely bitter, and cooking does not help: a single one ruins a whole dish and may upset the stomach."
  fr: "D’une amertume intense, qui résiste à la cuisson : un seul exemplaire gâte tout un plat et peut causer des troubles digestifs."
description:
  en: >-
    When young this bolete is a convincing double of a cep. The cap, 5 to 15 cm across, is matt and
    suede-like, honey to tan brown, sometimes with an olive cast. The pores begin white but turn pink as the
    spores ripen, bulge below the cap edge and bruise brownish. The club-shaped, ochre stem bears a coarse,
    raised brown net, darker than its background. The white flesh stays unchanged or turns faintly pink, and
    has little smell. It is common on acid soils under spruce and pine, also beech and oak, often on or beside
    rotten stumps, in summer and autumn.
  fr: >-
    Jeune, il imite un cèpe à s’y méprendre. Chapeau de 5 à 15 cm, mat, finement feutré, miel à brun chamois,
    parfois nuancé d’olivâtre. Les pores, d’abord blancs, rosissent à maturité, forment un coussin débordant
    et brunissent au toucher. Le pied, en massue, ochracé, porte un réseau brun grossier et saillant, plus
    sombre que le fond. Chair blanche, immuable ou à peine rosissante, d’odeur faible. Commun en été et en
    automne sur sol acide, sous épicéas et pins, aussi sous hêtres et chênes, souvent contre les souches
    pourries ou sur elles.
summary:
  en: ["Pores white, then pink", "Coarse, dark, raised net on the stem", "Matt tan cap", "White flesh that never turns blue"]
  fr: ["Pores blancs puis roses", "Gros réseau sombre en relief sur le pied", "Chapeau chamois, mat", "Chair blanche jamais bleuissante"]
lookAlikes:
  - id: boletus-edulis
    distinguishingFeature:
      en: "A fine white net, and pores that turn yellow and olive, never pink."
      fr: "Un fin réseau blanc et des pores qui jaunissent puis verdissent, jamais roses."
    reverseFeature:
      en: "Pores that turn pink, and a coarse, dark, raised net."
      fr: "Des pores rosissants et un réseau sombre, saillant, à grosses mailles."
  - id: boletus-reticulatus
    distinguishingFeature:
      en: "A finer, mostly pale net, and pores that turn yellow and olive."
      fr: "Un réseau plus fin, généralement pâle, et des pores qui jaunissent puis verdissent."
    reverseFeature:
      en: "Pores that turn pink, and a coarse, dark, raised net."
      fr: "Des pores rosissants et un réseau sombre, saillant, à grosses mailles."
  - id: boletus-aereus
    distinguishingFeature:
      en: "A blackish-brown cap, a very fine net, and pores that turn yellow."
      fr: "Un chapeau brun-noir, un réseau très fin et des pores jaunissant avec l’âge."
    reverseFeature:
      en: "Pores that turn pink, and a coarse, dark, raised net."
      fr: "Des pores rosissants et un réseau sombre, saillant, à grosses mailles."
  - id: boletus-pinophilus
    distinguishingFeature:
      en: "A wrinkled mahogany cap, a fine net, and pores that turn yellow."
      fr: "Un chapeau acajou ridé, un réseau fin et des pores jaunissant avec l’âge."
    reverseFeature:
      en: "Pores that turn pink, and a coarse, dark, raised net."
      fr: "Des pores rosissants et un réseau sombre, saillant, à grosses mailles."
  - id: imleria-badia
    distinguishingFeature:
      en: "Yellowish pores that bruise blue, and no net on the stem."
      fr: "Des pores jaunâtres bleuissants et un pied sans réseau."
    reverseFeature:
      en: "Pores that turn pink, and a coarse, dark, raised net."
      fr: "Des pores rosissants et un réseau sombre, saillant, à grosses mailles."
  - id: leccinum-scabrum
    distinguishingFeature:
      en: "A slender stem rough with small dark scales, and no net."
      fr: "Un pied élancé, hérissé de petites mèches sombres, sans réseau."
    reverseFeature:
      en: "Pores that turn pink, and a coarse, dark, raised net."
      fr: "Des pores rosissants et un réseau sombre, saillant, à grosses mailles."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, olive, dark-brown, yellow]
  pore-color: [pink, white]
  pore-bruising: [brown, none]
  stipe-ornament: [reticulum]
  host-tree: [spruce, pine, beech, oak, chestnut]
  flesh-color-change: [none, pink-red]
  flesh-color: [white]
  pore-size: [fine, wide]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [brown, yellow]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [conifer, broadleaf]
  stipe-ornament-color: [brown, black]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [deep, pale]
  reticulum-mesh: [coarse]
morphology:
  cap: { diameter: 11.5, heightRatio: 0.62, waviness: 0.75, colors: ['#9a7547', '#a27d4e', '#aa8656', '#b18f5f', '#b99a6c'], mottleColor: '#957a4c', velvet: 0.6, wrinkles: 0.15 }
  hymenophore: { kind: pores, youngColor: '#eee4da', color: '#e4beb1', marginColor: '#ead0c5', tubeColor: '#dcb7ad', bruiseColor: '#a5705a', poreSize: 0.075, angularity: 0.5, bulge: 0.14 }
  stipe: { height: 9.8, radii: [1.25, 1.4, 1.85, 2.3, 2.05], colors: ['#e2d0a8', '#d3b886', '#c9ab78', '#c2a474', '#d2c39e'], reticulum: { colors: ['#a58550', '#80592e', '#795530'], cellSize: 0.24, extent: 1.15, lineWidth: 0.18, relief: 1 } }
  flesh: { color: '#f2ecdf', pigments: [], changes: [{ zone: cap, color: '#ecd3c9', strength: 0.45 }] }
