id: hygrophorus-penarius
edition: full
sciName: Hygrophorus penarius
authority: "Fr."
family: Hygrophoraceae
order: Agaricales
synonyms: [Hygrophorus barbatulus]
commonNames:
  en: [Matt Woodwax]
  fr: [Hygrophore de l’office]
  it: []
  de: [Trockener Schneckling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 382
fruitingMonths: [8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "A firm, fleshy edible when cooked. As with every white mushroom, dig up the base to exclude a deadly Amanita."
  fr: "Comestible ferme et charnu, à cuire. Comme pour tout champignon blanc, déterrez la base pour écarter une amanite mortelle."
description:
  en: "This big, hard-fleshed woodwax has a matt, almost dry cap of 6 to 14 cm, white with a creamy ochre centre and a long-inrolled edge. The thick, cream gills are well spaced and run slightly down the stout stem, which narrows to a yellowish point. It smells faintly of boiled milk and grows under beech and oak on limestone."
  fr: "Ce gros hygrophore à chair dure a un chapeau mat, presque sec, de 6 à 14 cm, blanc à centre crème ocracé et à marge longtemps enroulée. Les lames crème, épaisses et espacées, sont un peu décurrentes sur un pied robuste terminé en pointe jaunâtre. Faible odeur de lait bouilli. Il pousse sous hêtres et chênes, en terrain calcaire."
summary:
  en: ["Large, dry, creamy white cap", "Thick, spaced gills", "Hard stem narrowing to a point"]
  fr: ["Grand chapeau sec blanc crème", "Lames épaisses et espacées", "Pied dur terminé en pointe"]
lookAlikes:
  - id: amanita-virosa
    distinguishingFeature:
      en: "Free, crowded gills and a sac at the base, often buried; the fragile ring can be lost."
      fr: "Des lames libres et serrées, une volve en sac souvent enterrée ; l’anneau, fragile, peut disparaître."
    reverseFeature:
      en: "Spaced gills running down a bare, tapering stem."
      fr: "Des lames espacées, décurrentes sur un pied nu et atténué."
  - id: clitocybe-phyllophila
    distinguishingFeature:
      en: "A thin, frosted cap and crowded gills."
      fr: "Un chapeau mince et givré, à lames serrées."
    reverseFeature:
      en: "Thick, hard flesh and spaced, waxy gills."
      fr: "Une chair épaisse et dure, des lames cireuses espacées."
  - id: armillaria-cepistipes
    distinguishingFeature:
      en: "A brownish, finely scaly cap and a veiled, bulbous stem."
      fr: "Un chapeau brunâtre finement écailleux et un pied voilé, bulbeux."
    reverseFeature:
      en: "A smooth white cap and a stem narrowing to a point."
      fr: "Un chapeau blanc lisse et un pied terminé en pointe."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [decurrent, attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [white, yellow]
  host-tree: [beech, oak, chestnut, hornbeam]
  flesh-color: [white]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, over-12]
  stipe-color: [white]
  stipe-shape: [rooting, cylindrical]
  stipe-interior: [solid]
  gill-color: [white, yellow]
  gill-spacing: [distant]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mild, fruity]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 10, colors: ['#e0d0a8', '#eee6d0', '#f2eee0'], features: [inrolled] }
  hymenophore: { color: '#eee2c4', attachment: subdecurrent, spacing: distant }
  stipe: { height: 6.5, width: 2.3, colors: ['#f0ece0', '#e4d4a8'], shape: tapering }
