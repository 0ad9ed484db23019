id: cortinarius-violaceus
edition: full
sciName: Cortinarius violaceus
authority: "(L.) Gray"
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Violet Webcap]
  fr: [Cortinaire violet]
  it: []
  de: [Dunkelvioletter Dickfuß, Dunkelvioletter Schleierling, Violetter Schleierling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 1176
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Some lists allow it as a poor edible, others only with reservations. Leave it: violet webcaps are easily confused and some are poisonous."
  fr: "Certaines listes l’admettent comme comestible médiocre, d’autres avec réserve. Laissez-le : les cortinaires violets se confondent aisément et certains sont toxiques."
description:
  en: "Dark violet in every part, this large webcap has a dry, velvety to finely scaly cap of 6 to 15 cm that blackens with age. The broad, well-spaced gills become dusted with rust, as do the veil threads on the club-shaped stem. The marbled violet flesh smells of cedar wood. It grows in autumn with beech, birch and other trees on damp ground."
  fr: "Violet sombre en toutes ses parties, ce grand cortinaire a un chapeau sec, velouté à finement écailleux, de 6 à 15 cm, noircissant avec l’âge. Les lames larges et espacées se poudrent de rouille, tout comme la cortine sur le pied en massue. La chair, violette et marbrée, sent le bois de cèdre. En automne sous hêtres, bouleaux et autres essences, sur sol frais."
summary:
  en: ["Dark violet all over", "Dry, velvety cap", "Smell of cedar wood"]
  fr: ["Entièrement violet sombre", "Chapeau sec et velouté", "Odeur de bois de cèdre"]
lookAlikes:
  - id: lepista-nuda
    distinguishingFeature:
      en: "A smooth cap, no veil and pale pinkish spores."
      fr: "Un chapeau lisse, pas de cortine et une sporée rosâtre."
    reverseFeature:
      en: "A velvety, very dark cap and rusty spores."
      fr: "Un chapeau velouté très sombre et une sporée rouille."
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
  cap-color: [purple, black, blue]
  host-tree: [beech, birch, oak, poplar, spruce, pine]
  flesh-color: [purple]
  cap-surface: [scaly, dry, hairy]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-color: [purple]
  stipe-shape: [swollen]
  stipe-interior: [solid, hollow]
  gill-color: [purple, brown]
  gill-spacing: [distant]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10]
  stipe-surface: [smooth, banded]
  smell: [spicy, mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 10, colors: ['#352a4c', '#463868'], scales: '#281f3a', features: [velvety] }
  hymenophore: { color: '#57405a', attachment: notched, spacing: distant, youngColor: '#453670' }
  stipe: { height: 11, width: 1.7, colors: ['#54467c', '#42365e'], shape: club, fibrils: '#2e2545', ring: cortina }
  flesh: { color: '#8f7fb0' }
