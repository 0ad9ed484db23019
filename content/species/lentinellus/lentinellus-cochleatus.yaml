id: lentinellus-cochleatus
edition: full
sciName: Lentinellus cochleatus
authority: "(Pers.) P. Karst."
family: Auriscalpiaceae
order: Russulales
synonyms: [Lentinus cochleatus, Lentinellus umbilicatus, Lentinus umbilicatus]
commonNames:
  en: [Aniseed Cockleshell]
  fr: [Lentin en colimaçon, Lentin en colimaçon anisé]
  it: []
  de: [Anis-Zähling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 730
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Fragrant but tough, and listed as inedible."
  fr: "Parfumé mais coriace, et donné pour non comestible."
description:
  en: >-
    Smooth, red-brown to tan caps, 2 to 7 cm across, are rolled into funnels split down one side. The pale, decurrent gills have saw-toothed edges. The deeply grooved, twisted stems are fused into dense tufts. The tough flesh usually smells strongly of aniseed, though a scentless form exists. It grows on stumps, mainly of beech and other broadleaved trees, in late summer and autumn.
  fr: >-
    Les chapeaux lisses, brun-roux à fauves, de 2 à 7 cm, s’enroulent en cornets fendus d’un côté. Les lames pâles et décurrentes ont l’arête dentée en scie. Les pieds, tordus et profondément sillonnés, sont soudés en touffes denses. La chair tenace sent d’ordinaire fortement l’anis, bien qu’il existe une forme inodore. Il pousse sur les souches, surtout de hêtres et d’autres feuillus, en fin d’été et en automne.
summary:
  en: ["Tufts of split, red-brown funnels", "Saw-edged gills", "Smell of aniseed"]
  fr: ["Touffes de cornets fendus brun-roux", "Lames dentées en scie", "Odeur d’anis"]
lookAlikes:
  - id: panus-torulosus
    distinguishingFeature:
      en: "Smooth-edged gills, lilac tints when young and no aniseed smell."
      fr: "Des lames à arête entière, des tons lilas dans la jeunesse, sans odeur d’anis."
    reverseFeature:
      en: "Saw-edged gills and grooved stems."
      fr: "Des lames dentées et des pieds sillonnés."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, dark-brown, orange]
  host-tree: [beech, oak, birch, other-broadleaf, hornbeam, spruce]
  flesh-color: [white, brown]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [leathery, fleshy]
  cap-surface: [dry]
  stipe-position: [lateral-or-absent, central]
  flesh-color-change: [none]
  stipe-ring: [absent]
  stipe-color: [brown]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid]
  gill-color: [white, pink]
  gill-attachment: [decurrent]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [funnel]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [aniseed, mild]
  spore-print: [white]
morphology: { form: gilled, cap: { shape: funnel, diameter: 5, colors: ['#8c5834', '#b4804e'], features: [wavy, inrolled] }, hymenophore: { color: '#e2ccb0', attachment: decurrent, spacing: crowded }, stipe: { height: 5, width: 0.9, colors: ['#b88c64', '#74462c'], features: [grooved, eccentric] }, flesh: { color: '#e0ccb0' } }
