id: russula-caerulea
edition: full
sciName: Russula caerulea
authority: "(Pers.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Russula amara, Russula amoenata, Russula coerulea]
commonNames:
  en: [Humpback Brittlegill]
  fr: [Russule mamelonnée, Russule amère]
  it: []
  de: [Buckel-Täubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 722
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Only one list consulted rates it edible; the cap skin is bitter."
  fr: "Une seule liste consultée la dit comestible ; sa cuticule est amère."
description:
  en: >-
    Almost alone among brittlegills, it keeps a distinct boss in the middle of its cap, which is 4 to 9 cm wide, glossy and dark violet to wine brown. The gills ripen ochre yellow. The white stem is fairly tall and slightly club-shaped, greying a little with age. The flesh is mild but the skin bitter. It grows only with pines.
  fr: >-
    Presque seule parmi les russules, elle garde un mamelon net au milieu de son chapeau de 4 à 9 cm, luisant, violet sombre à brun vineux. Les lames deviennent jaune ocre. Le pied blanc, assez élancé et un peu clavé, grisonne légèrement avec l’âge. La chair est douce, mais la cuticule amère. Elle ne pousse que sous les pins.
summary:
  en: ["Glossy violet cap with a boss", "Ochre gills", "White stem, under pines"]
  fr: ["Chapeau violet luisant, mamelonné", "Lames ocre", "Pied blanc, sous les pins"]
lookAlikes:
  - id: russula-sardonia
    distinguishingFeature:
      en: "A purple stem and lemon gills."
      fr: "Un pied violacé et des lames citron."
    reverseFeature:
      en: "A white stem and a marked boss."
      fr: "Un pied blanc et un mamelon marqué."
traits:
  hymenophore: [gills]
  cap-color: [purple, dark-brown]
  host-tree: [pine]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white]
  stipe-width: [over-10]
  gill-color: [yellow, white]
  spore-print: [yellow]
  smell: [mild, fruity]
  cap-margin: [plain, striate]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 6.5, colors: ['#381c2c', '#683850'], features: [viscid] }
  hymenophore: { color: '#e6cc88', attachment: adnate, hasEqualGills: true }
  stipe: { height: 7, width: 1.5, colors: ['#f0ece0'], shape: club }
