id: agaricus-sylvicola
edition: full
sciName: Agaricus sylvicola
authority: "(Vittad.) Peck"
family: Agaricaceae
order: Agaricales
synonyms: [Agaricus silvicola]
commonNames:
  en: [Wood Mushroom]
  fr: [Agaric anisé, Agaric anisé des bois, Psalliote anisée des bois]
  it: [Prataiolo di bosco]
  de: [Dünnfleischiger Anis-Champignon]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1510
fruitingMonths: [7,8,9,10,11]
edibility: edible
edibilityNote:
  en: "Edible cooked, though it accumulates cadmium. It shares its woods with the deadly white amanitas, so never take one whose gills are still pale."
  fr: "Comestible cuit, bien qu’il accumule le cadmium. Il côtoie les amanites blanches mortelles : ne prenez jamais un sujet aux lames encore pâles."
description:
  en: "This slender woodland mushroom has a thin, silky, creamy white cap of 5 to 11 cm that bruises a lasting yellow. The gills remain pale greyish pink for some time, then darken to chocolate. A large, floppy ring hangs on the stem, whose base is slightly bulbous but has no sac. The flesh smells clearly of aniseed. It grows in the litter of broadleaved and coniferous woods."
  fr: "Agaric forestier élancé, à chapeau mince de 5 à 11 cm, soyeux, blanc crème, se tachant durablement de jaune. Les lames restent assez longtemps gris rosé pâle avant de devenir chocolat. Un anneau ample pend sur le pied, dont la base est un peu bulbeuse mais sans volve. Chair à nette odeur d’anis. Dans la litière des bois de feuillus et de conifères."
summary:
  en: ["Slender, white and yellowing", "Greyish-pink, then brown gills", "Aniseed smell, in woods"]
  fr: ["Élancé, blanc et jaunissant", "Lames gris rosé puis brunes", "Odeur d’anis, en forêt"]
lookAlikes:
  - id: agaricus-essettei
    distinguishingFeature:
      en: "An abrupt, flattened bulb and larger spores."
      fr: "Un bulbe abrupt, aplati, et des spores plus grandes."
    reverseFeature:
      en: "A more rounded bulb; a microscope is needed to be sure."
      fr: "Un bulbe plus arrondi ; le microscope seul permet de trancher."
  - id: agaricus-bresadolanus
    isExpertOnly: true
    distinguishingFeature:
      en: "A swollen, slightly yellowing base with a root-like cord, and a thin ring; it can smell faintly of aniseed."
      fr: "Une base renflée, un peu jaunissante, à cordon mycélien, et un anneau mince ; il peut sentir faiblement l’anis."
    reverseFeature:
      en: "A smooth, yellowing cap, a large, floppy ring and a clear aniseed smell."
      fr: "Un chapeau lisse, jaunissant, un anneau ample et une nette odeur d’anis."
traits:
  hymenophore: [gills]
  cap-color: [white, yellow]
  host-tree: [oak, beech, chestnut, hornbeam, birch, spruce, pine, larch, other-broadleaf]
  flesh-color-change: [none, yellow]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [present]
  stipe-color: [white, yellow]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [gray, pink, white, brown, black]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none, rimmed-bulb]
  cap-shape: [convex, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [aniseed]
  spore-print: [black, brown]
  ring-type: [skirt, narrow, sliding]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8, colors: ['#ebdfb0', '#f2eee0'] }
  hymenophore: { color: '#a4867c', youngColor: '#e4d6d0', attachment: free, spacing: crowded }
  stipe: { height: 9.5, width: 1.2, colors: ['#f0ece0'], shape: club, ring: skirt }
