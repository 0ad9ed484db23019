id: cortinarius-camphoratus
edition: full
sciName: Cortinarius camphoratus
authority: "(Fr.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Goatcheese Webcap]
  fr: [Cortinaire camphré]
  it: []
  de: [Bocks-Dickfuß]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 451
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "No list rates it. Its stench is repellent and it resembles poisonous webcaps: do not eat."
  fr: "Aucune liste ne le classe. Repoussant par son odeur et proche de cortinaires toxiques, il ne se mange pas."
description:
  en: "A penetrating stench of burnt horn, goat or rotting potatoes gives this handsome webcap away. The dry, silky cap, 4 to 10 cm across, is pale blue-lilac and yellows from the centre. Young gills and flesh are violet, the gills later rusty, and the thick stem is wrapped in lilac veil. It lives in mossy, acid spruce forests, mostly in the mountains."
  fr: "Une puanteur pénétrante de corne brûlée, de bouc ou de pomme de terre pourrie trahit ce beau cortinaire. Chapeau de 4 à 10 cm, sec, soyeux, bleu lilas pâle, jaunissant par le centre. La chair et les jeunes lames sont violettes, celles-ci rouillant ensuite ; le pied épais est enveloppé de voile lilas. Dans les pessières acides et moussues, surtout en montagne."
summary:
  en: ["Stench of burnt horn", "Pale lilac silky cap", "Violet flesh and young gills"]
  fr: ["Puanteur de corne brûlée", "Chapeau soyeux lilas pâle", "Chair et jeunes lames violettes"]
lookAlikes:
  - id: lepista-nuda
    distinguishingFeature:
      en: "A perfumed smell, no veil, and pale pinkish spores."
      fr: "Une odeur parfumée, pas de cortine et une sporée rosâtre."
    reverseFeature:
      en: "A stench, a cobweb veil and rusty spores."
      fr: "Une odeur fétide, une cortine et une sporée rouille."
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
  cap-color: [purple, white, yellow, light-brown, blue]
  host-tree: [spruce, pine, birch]
  flesh-color: [purple, white]
  cap-surface: [dry, fibrous]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [purple, white]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  gill-color: [purple, brown]
  gill-spacing: [crowded, distant]
  cap-shape: [convex]
  stipe-width: [over-10]
  stipe-surface: [smooth, banded]
  smell: [foul]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7.5, colors: ['#ccbca4', '#bcb0d0', '#c4bcd8'], fibrils: '#d8d2e2' }
  hymenophore: { color: '#94708c', attachment: notched, youngColor: '#9480bc' }
  stipe: { height: 8, width: 1.9, colors: ['#b4a8d0', '#c8bcc8'], shape: club, ring: cortina }
  flesh: { color: '#b4a0c8' }
