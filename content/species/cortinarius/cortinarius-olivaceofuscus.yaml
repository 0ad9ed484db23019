id: cortinarius-olivaceofuscus
edition: full
sciName: Cortinarius olivaceofuscus
authority: "Kühner"
family: Cortinariaceae
order: Agaricales
synonyms: [Dermocybe olivaceofusca, Dermocybe schaefferi]
commonNames:
  en: []
  fr: [Dermocybe du charme, Cortinaire des charmes]
  it: []
  de: [Hainbuchen-Hautkopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 389
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Treated as poisonous, like the other slender webcaps with anthraquinone pigments."
  fr: "Considéré comme toxique, à l’instar des autres dermocybes à pigments anthraquinoniques."
description:
  en: "This slender, drab webcap has a dry, silky cap of 2 to 5 cm, olive-brown with a darker boss. Its gills are olive-yellow before they rust, and the thin stem is yellowish olive, browner below. The olive flesh smells faintly of radish. It is most typical of hornbeam woods on lime-rich soil, but also grows with beech, hazel and oak."
  fr: "Ce cortinaire grêle et terne porte un chapeau sec et soyeux de 2 à 5 cm, brun olive à mamelon plus sombre. Les lames sont jaune olive avant de rouiller ; le pied mince, olive jaunâtre, brunit vers le bas. Chair olivâtre, à faible odeur de radis. Typique des charmaies calcaires, il vient aussi sous hêtres, noisetiers et chênes."
summary:
  en: ["Small olive-brown bossed cap", "Olive-yellow gills", "Under hornbeam"]
  fr: ["Petit chapeau mamelonné brun olive", "Lames jaune olive", "Sous charmes"]
lookAlikes:
  - id: cortinarius-croceus
    distinguishingFeature:
      en: "Brighter saffron gills, with conifers on acid soil."
      fr: "Des lames safran plus vives, sous conifères en sol acide."
    reverseFeature:
      en: "Olive gills, with broadleaved trees on limestone."
      fr: "Des lames olive, sous feuillus en sol calcaire."
  - id: phylloporus-pelletieri
    distinguishingFeature:
      en: "Thick, golden, cross-veined gills running down the stem."
      fr: "D’épaisses lames dorées, anastomosées et décurrentes."
    reverseFeature:
      en: "Thin olive gills and a cobweb veil."
      fr: "De minces lames olive et une cortine."
    isExpertOnly: true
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
  cap-color: [olive, light-brown, dark-brown]
  host-tree: [hornbeam, beech, oak]
  flesh-color: [yellow, brown]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6]
  stipe-color: [yellow, green, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-color: [olive, yellow, brown]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, bell, convex]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [radish, mild]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3.5, colors: ['#54462a', '#74683a', '#8c8448'], fibrils: '#54482c' }
  hymenophore: { color: '#907834', attachment: notched, youngColor: '#a09c48' }
  stipe: { height: 5.5, width: 0.5, colors: ['#b4ac60', '#8c7c44'], ring: cortina }
  flesh: { color: '#a49c5c' }
