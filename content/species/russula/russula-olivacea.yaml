id: russula-olivacea
edition: full
sciName: Russula olivacea
authority: "(Schaeff.) Fr."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Olive Brittlegill]
  fr: [Russule olivacée]
  it: []
  de: [Rotstieliger Ledertäubling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 1150
fruitingMonths: [7, 8, 9, 10]
edibility: toxic
edibilityNote:
  en: "Lists disagree, and some people eat it well cooked, but it has caused severe gastrointestinal poisoning several hours after the meal, especially when undercooked."
  fr: "Les listes divergent et certains la mangent bien cuite, mais elle a causé de sévères gastro-entérites plusieurs heures après le repas, surtout mal cuite."
description:
  en: >-
    One of the largest brittlegills, with a hard, matt cap of 8 to 18 cm, olive at first, then wine red or mixed, and finely wrinkled in rings near the edge. The broad gills turn from cream to egg yellow. The thick stem is usually flushed pink, particularly at the very top, but can stay white. The flesh is mild and almost odourless. It grows with beech and spruce.
  fr: >-
    L’une des plus grandes russules, à chapeau dur et mat de 8 à 18 cm, d’abord olive, puis vineux ou panaché, finement ridé en cercles vers le bord. Les lames, larges, passent du crème au jaune d’œuf. Le pied, épais, est d’ordinaire lavé de rose, en particulier tout en haut, mais peut rester blanc. La chair est douce, presque inodore. Elle pousse sous les hêtres et les épicéas.
summary:
  en: ["Large matt cap, olive to wine", "Fine concentric wrinkles", "Yellow gills, stem pink at the top"]
  fr: ["Grand chapeau mat, olive à vineux", "Fines rides concentriques", "Lames jaunes, pied rose au sommet"]
lookAlikes:
  - id: russula-integra
    isExpertOnly: true
    distinguishingFeature:
      en: "A glossy cap and a wholly white stem."
      fr: "Un chapeau luisant et un pied tout blanc."
    reverseFeature:
      en: "A large, hard, matt cap finely wrinkled in rings, and cream gills turning egg yellow; the stem top is not always pink."
      fr: "Un grand chapeau dur et mat, finement ridé en cercles, des lames crème puis jaune d’œuf ; le sommet du pied n’est pas toujours rose."
  - id: russula-cyanoxantha
    distinguishingFeature:
      en: "White, flexible, greasy gills."
      fr: "Des lames blanches, souples et lardacées."
    reverseFeature:
      en: "Brittle gills, cream and then yellow."
      fr: "Des lames cassantes, crème puis jaunes."
  - id: russula-aurea
    isExpertOnly: true
    distinguishingFeature:
      en: "A red and gold cap, with bright yellow on the gill edges and under the skin."
      fr: "Un chapeau rouge et or, du jaune vif sur l’arête des lames et sous la cuticule."
    reverseFeature:
      en: "A large, hard, matt cap finely wrinkled in rings, and cream gills turning egg yellow; the stem top is not always pink."
      fr: "Un grand chapeau dur et mat, finement ridé en cercles, des lames crème puis jaune d’œuf ; le sommet du pied n’est pas toujours rose."
  - id: russula-decolorans
    isExpertOnly: true
    distinguishingFeature:
      en: "A coppery orange cap, and a white stem and flesh that turn grey."
      fr: "Un chapeau orangé cuivré, un pied et une chair blancs qui grisonnent."
    reverseFeature:
      en: "A large, hard, matt cap finely wrinkled in rings, and cream gills turning egg yellow; the stem top is not always pink."
      fr: "Un grand chapeau dur et mat, finement ridé en cercles, des lames crème puis jaune d’œuf ; le sommet du pied n’est pas toujours rose."
  - id: russula-grisea
    isExpertOnly: true
    distinguishingFeature:
      en: "A smaller, steel-grey cap and gills no darker than cream."
      fr: "Un chapeau plus petit, gris acier, et des lames restant crème."
    reverseFeature:
      en: "A large, hard, matt cap finely wrinkled in rings, and cream gills turning egg yellow; the stem top is not always pink."
      fr: "Un grand chapeau dur et mat, finement ridé en cercles, des lames crème puis jaune d’œuf ; le sommet du pied n’est pas toujours rose."
  - id: russula-mustelina
    isExpertOnly: true
    distinguishingFeature:
      en: "A smooth hazel-brown cap, cream gills and a hard stem with no pink or violet."
      fr: "Un chapeau lisse brun noisette, des lames crème et un pied dur, sans rose ni violet."
    reverseFeature:
      en: "A large, hard, matt cap finely wrinkled in rings, and cream gills turning egg yellow; the stem top is not always pink."
      fr: "Un grand chapeau dur et mat, finement ridé en cercles, des lames crème puis jaune d’œuf ; le sommet du pied n’est pas toujours rose."
  - id: russula-paludosa
    isExpertOnly: true
    distinguishingFeature:
      en: "A shiny, bright apple-red cap and pale butter-yellow gills, on peaty ground."
      fr: "Un chapeau brillant, rouge pomme vif, et des lames beurre pâle, sur sol tourbeux."
    reverseFeature:
      en: "A large, hard, matt cap finely wrinkled in rings, and cream gills turning egg yellow; the stem top is not always pink."
      fr: "Un grand chapeau dur et mat, finement ridé en cercles, des lames crème puis jaune d’œuf ; le sommet du pied n’est pas toujours rose."
  - id: russula-turci
    isExpertOnly: true
    distinguishingFeature:
      en: "A white stem smelling of iodine at the base."
      fr: "Un pied blanc à base sentant l’iode."
    reverseFeature:
      en: "A large, hard, matt cap finely wrinkled in rings, and cream gills turning egg yellow; the stem top is not always pink."
      fr: "Un grand chapeau dur et mat, finement ridé en cercles, des lames crème puis jaune d’œuf ; le sommet du pied n’est pas toujours rose."
  - id: russula-vinosa
    isExpertOnly: true
    distinguishingFeature:
      en: "A white stem and flesh that turn grey to black."
      fr: "Un pied et une chair blancs qui grisonnent puis noircissent."
    reverseFeature:
      en: "A large, hard, matt cap finely wrinkled in rings, and cream gills turning egg yellow; the stem top is not always pink."
      fr: "Un grand chapeau dur et mat, finement ridé en cercles, des lames crème puis jaune d’œuf ; le sommet du pied n’est pas toujours rose."
  - id: russula-violeipes
    isExpertOnly: true
    distinguishingFeature:
      en: "A velvety cap, often partly yellow, greasy cream gills and a faint shellfish smell."
      fr: "Un chapeau velouté, souvent en partie jaune, des lames crème un peu grasses et une légère odeur de crustacés."
    reverseFeature:
      en: "A large, hard, matt cap finely wrinkled in rings, and cream gills turning egg yellow; the stem top is not always pink."
      fr: "Un grand chapeau dur et mat, finement ridé en cercles, des lames crème puis jaune d’œuf ; le sommet du pied n’est pas toujours rose."
  - id: russula-xerampelina
    isExpertOnly: true
    distinguishingFeature:
      en: "A shellfish smell, and a red stem that bruises brown."
      fr: "Une odeur de crustacés et un pied rouge brunissant."
    reverseFeature:
      en: "A large, hard, matt cap finely wrinkled in rings, and cream gills turning egg yellow; the stem top is not always pink."
      fr: "Un grand chapeau dur et mat, finement ridé en cercles, des lames crème puis jaune d’œuf ; le sommet du pied n’est pas toujours rose."
traits:
  hymenophore: [gills]
  cap-color: [olive, purple, red, light-brown, dark-brown]
  host-tree: [beech, spruce, oak]
  cap-surface: [dry]
  cap-diameter: [over-12, 6-to-12]
  stipe-color: [red, white]
  stipe-width: [over-10]
  gill-color: [yellow, white]
  spore-print: [yellow]
  smell: [mild, fruity]
  cap-margin: [plain]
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
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 13, colors: ['#70683c', '#7a4c44', '#843c48'], features: [velvety] }
  hymenophore: { color: '#e4c468', attachment: adnate, hasEqualGills: true }
  stipe: { height: 8, width: 3, colors: ['#dca0a4', '#ecdcd0'] }
