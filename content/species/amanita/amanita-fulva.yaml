id: amanita-fulva
edition: full
sciName: Amanita fulva
authority: "(Schaeff.) Fr."
family: Amanitaceae
order: Agaricales
synonyms: []
commonNames:
  en: ["Tawny Grisette"]
  fr: [Amanite fauve]
  it: []
  de: [Rotbrauner Scheidenstreifling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, fungid, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 2053
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Harmful raw, and eaten only well cooked. Check the whole stem, as poisonous brown amanitas can lose their ring and warts."
  fr: "Toxique crue, elle ne se mange que bien cuite. Examinez le pied entier : des amanites brunes toxiques peuvent perdre anneau et flocons."
description:
  en: "A warm tawny cap of 4 to 9 cm, darker on the boss and deeply grooved at the edge, tops a slender, smooth, whitish stem. There is never a ring. The base slides into a tall sac stained rusty brown. The gills are white and the thin flesh has no smell. It is common on acid or peaty ground with birch, pine and oak, from early summer onwards."
  fr: "Chapeau de 4 à 9 cm, d’un fauve chaud, plus sombre au mamelon, longuement cannelé, porté par un pied grêle, lisse et blanchâtre. Il n’y a jamais d’anneau. La base s’enfonce dans une haute volve tachée de roux. Lames blanches ; chair mince et inodore. Commune sur sol acide ou tourbeux, sous bouleaux, pins et chênes, dès le début de l’été."
summary:
  en: ["Tawny cap with a grooved edge", "Smooth, ringless stem", "Rust-stained sac"]
  fr: ["Chapeau fauve à marge cannelée", "Pied lisse sans anneau", "Volve tachée de roux"]
lookAlikes:
  - id: amanita-pantherina
    isExpertOnly: true
    distinguishingFeature:
      en: "A rimmed bulb, and usually white warts and a ring."
      fr: "Un bulbe à bourrelet, ordinairement des flocons blancs et un anneau."
    reverseFeature:
      en: "A smooth stem in a tall, rust-stained sac, with no bulb."
      fr: "Un pied lisse, sans bulbe, dans une haute volve tachée de roux."
  - id: amanita-crocea
    distinguishingFeature:
      en: "A brighter orange cap, a zigzagged stem and a white sac."
      fr: "Un chapeau plus orangé, un pied chiné et une volve blanche."
    reverseFeature:
      en: "A smooth stem in a tall, rust-stained sac, with no bulb."
      fr: "Un pied lisse, sans bulbe, dans une haute volve tachée de roux."
traits:
  hymenophore: [gills]
  cap-color: [orange, light-brown, dark-brown]
  host-tree: [birch, pine, spruce, oak, beech, chestnut, hornbeam, alder]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry, viscid, warty]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [sac]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [striate]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 6.5, colors: ['#80461e', '#b5702f', '#d0a066'], features: [grooved] }
  hymenophore: { color: '#f3f0e4', attachment: free, spacing: crowded }
  stipe: { height: 12, width: 1.1, colors: ['#eee4d2'], volva: sheath, volvaColor: '#d9b488' }
