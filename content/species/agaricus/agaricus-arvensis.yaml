id: agaricus-arvensis
edition: full
sciName: Agaricus arvensis
authority: "Schaeff."
family: Agaricaceae
order: Agaricales
synonyms: [Agaricus amanitiformis, Agaricus leucotrichus]
commonNames:
  en: [Horse Mushroom]
  fr: ["Agaric des jachères", "Boule-de-neige"]
  it: []
  de: [Weißer Anis-Champignon, Schafchampignon, Schafegerling]
  es: [Bola de nieve]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 501
fruitingMonths: [5,6,7,8,9,10,11]
edibility: edible
edibilityNote:
  en: "Good cooked, in moderation because it accumulates cadmium. Buttons have pale gills and are dangerously like white amanitas."
  fr: "Bon comestible cuit, à consommer avec modération car il accumule le cadmium. Les jeunes, à lames pâles, ressemblent dangereusement aux amanites blanches."
description:
  en: "A large white mushroom, 8 to 20 cm across, whose smooth cap slowly takes on brassy yellow tones with age or handling. The gills start greyish white and pass through dull pink to chocolate. The underside of the big ring is split like a cogwheel. The club-shaped base has no sac and does not turn chrome yellow inside. It smells of aniseed and grows in pastures and parks, often in rings."
  fr: "Grand agaric blanc de 8 à 20 cm, dont le chapeau lisse jaunit lentement avec l’âge ou au toucher. Lames d’abord blanc grisâtre, puis rose terne, enfin chocolat. L’ample anneau est doublé d’une roue dentée. La base, en massue et sans volve, ne vire pas au jaune de chrome à la coupe. Odeur anisée. Dans les pâtures et les parcs, souvent en cercles."
summary:
  en: ["Large white cap, slowly yellowing", "Cogwheel under the ring", "Aniseed smell, in grass"]
  fr: ["Grand chapeau blanc jaunissant lentement", "Anneau à roue dentée", "Odeur anisée, dans l’herbe"]
lookAlikes:
  - id: agaricus-crocodilinus
    distinguishingFeature:
      en: "A stouter, fleecy stem and often a cracked cap."
      fr: "Un pied plus épais, floconneux, et un chapeau souvent craquelé."
    reverseFeature:
      en: "A smoother, taller stem and a lasting aniseed smell."
      fr: "Un pied plus lisse, plus élancé, et une odeur anisée durable."
  - id: agaricus-bresadolanus
    isExpertOnly: true
    distinguishingFeature:
      en: "A swollen, slightly yellowing base with a root-like cord, and a thin ring; it can smell faintly of aniseed."
      fr: "Une base renflée, un peu jaunissante, à cordon mycélien, et un anneau mince ; il peut sentir faiblement l’anis."
    reverseFeature:
      en: "A large ring with a cogwheel underneath, and a clear aniseed smell."
      fr: "Un ample anneau à roue dentée et une nette odeur d’anis."
traits:
  hymenophore: [gills]
  cap-color: [white, yellow]
  host-tree: [grassland, other-broadleaf, spruce, oak]
  flesh-color-change: [none, yellow]
  flesh-color: [white]
  cap-surface: [dry, scaly, cracked]
  cap-diameter: [over-12, 6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [present]
  stipe-color: [white, yellow]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [gray, pink, white, brown, black]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, bell]
  cap-margin: [plain]
  stipe-width: [over-10]
  stipe-surface: [smooth, scaly]
  smell: [aniseed]
  spore-print: [black, brown]
  ring-type: [skirt, narrow, sliding]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 13, colors: ['#e8dcb4', '#f2eee2'] }
  hymenophore: { color: '#9c7a70', youngColor: '#e2d6ce', attachment: free, spacing: crowded }
  stipe: { height: 11, width: 2.3, colors: ['#f0ece0'], shape: club, ring: double }
