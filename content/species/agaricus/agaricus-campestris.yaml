id: agaricus-campestris
edition: full
sciName: Agaricus campestris
authority: "L."
family: Agaricaceae
order: Agaricales
synonyms: [Agaricus campester, Psalliota campestris]
commonNames:
  en: ["Field Mushroom"]
  fr: [Rosé des prés, Agaric des champs, Agaric champêtre]
  it: [Prataiolo]
  de: [Wiesen-Champignon, Feldegerling]
  es: ["Champiñón silvestre", "Champiñón de prado"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 992
fruitingMonths: [5,6,7,8,9,10,11]
edibility: edible
edibilityNote:
  en: "A good edible, cooked while fresh. Dig up and check every specimen: discard any with white gills, a sac, a swollen or yellowing base, or an inky smell."
  fr: "Bon comestible, à cuire bien frais. Déterrez et vérifiez chaque exemplaire : rejetez tout sujet à lames blanches, à volve, à base renflée ou jaunissante, ou à odeur d’encre."
description:
  en: "The silky white cap, 4 to 10 cm across, sometimes develops faint brownish scales. Even in buttons the gills are pink, and they ripen to chocolate. The short stem tapers at the base and has only a thin ring that soon wears away. The flesh blushes slightly, never turns chrome yellow, and smells pleasantly of mushroom. It forms troops and rings in grazed pasture after late summer rain."
  fr: "Chapeau de 4 à 10 cm, blanc et soyeux, parfois garni de fines méchules brunâtres. Les lames sont roses dès la jeunesse, puis chocolat. Le pied, court, atténué à la base, ne porte qu’un anneau mince et fugace. La chair rosit à peine, ne vire jamais au jaune de chrome et sent bon le champignon. En troupes ou en cercles dans les prés pâturés, après les pluies de fin d’été."
summary:
  en: ["Bright pink gills, later chocolate", "Short, tapering stem with a thin ring", "In pasture"]
  fr: ["Lames rose vif puis chocolat", "Pied court, atténué, à anneau mince", "Dans les prés pâturés"]
lookAlikes:
  - id: agaricus-bresadolanus
    isExpertOnly: true
    distinguishingFeature:
      en: "A swollen base with a root-like cord."
      fr: "Une base renflée, prolongée d’un cordon mycélien."
    reverseFeature:
      en: "A tapering base with no cord."
      fr: "Une base atténuée, sans cordon."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown]
  host-tree: [grassland]
  flesh-color-change: [none, pink-red]
  flesh-color: [white]
  cap-surface: [dry, fibrous, scaly]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [pink, brown, black]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth, scaly]
  smell: [mild]
  spore-print: [black, brown]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7.5, colors: ['#e8e0d0', '#f2eee4'], features: [fringed] }
  hymenophore: { color: '#b87470', youngColor: '#e4a4a2', attachment: free, spacing: crowded }
  stipe: { height: 5, width: 1.5, colors: ['#f0ece0'], shape: tapering, ring: band }
  flesh: { change: '#ecd4ca' }
