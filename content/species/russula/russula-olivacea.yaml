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
    One of the largest brittlegills, with a hard, matt cap of 8 to 18 cm, olive at first, then wine red or mixed, and finely wrinkled in rings near the edge. The broad gills become egg yellow. The thick stem is flushed pink, particularly at the very top. The flesh is mild and almost odourless. It grows with beech and spruce.
  fr: >-
    L’une des plus grandes russules, à chapeau dur et mat de 8 à 18 cm, d’abord olive, puis vineux ou panaché, finement ridé en cercles vers le bord. Les lames, larges, deviennent jaune d’œuf. Le pied, épais, est lavé de rose, en particulier tout en haut. La chair est douce, presque inodore. Elle pousse sous les hêtres et les épicéas.
summary:
  en: ["Large matt cap, olive to wine", "Fine concentric wrinkles", "Yellow gills, stem pink at the top"]
  fr: ["Grand chapeau mat, olive à vineux", "Fines rides concentriques", "Lames jaunes, pied rose au sommet"]
lookAlikes:
  - id: russula-integra
    distinguishingFeature:
      en: "A glossy cap and a wholly white stem."
      fr: "Un chapeau luisant et un pied tout blanc."
    reverseFeature:
      en: "A matt, wrinkled cap and a pink stem top."
      fr: "Un chapeau mat, ridé, et un pied rose au sommet."
  - id: russula-cyanoxantha
    distinguishingFeature:
      en: "White, flexible, greasy gills."
      fr: "Des lames blanches, souples et lardacées."
    reverseFeature:
      en: "Brittle yellow gills."
      fr: "Des lames jaunes et cassantes."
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
  hymenophore: { color: '#e4c468', attachment: adnate }
  stipe: { height: 8, width: 3, colors: ['#dca0a4', '#ecdcd0'] }
