id: russula-luteotacta
edition: full
sciName: Russula luteotacta
authority: "Rea"
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: []
  fr: [Russule jaunissante]
  it: []
  de: [Gelbfleckender Täubling, Gelbfleckender Speitäubling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 573
fruitingMonths: [7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Very acrid, and causes gastrointestinal upset within a few hours."
  fr: "Très âcre, elle provoque des troubles gastro-intestinaux en quelques heures."
description:
  en: >-
    The pinkish-red cap, 3 to 8 cm across, is commonly blotched with white and barely peels. Its spaced, whitish gills run slightly down a white or rosy stem. Any damaged part turns bright chrome yellow, though this takes several hours. The flesh is firm and acrid. Look for it along damp rides on clay, under oak and hornbeam, from summer onwards.
  fr: >-
    Le chapeau, de 3 à 8 cm, rouge rosé, est souvent marbré de blanc et se pèle à peine. Les lames blanchâtres, espacées, descendent un peu sur un pied blanc ou rosé. Toute partie froissée devient jaune de chrome, mais après plusieurs heures. Chair ferme et âcre. On la rencontre dès l’été dans les chemins argileux humides, sous chênes et charmes.
summary:
  en: ["Red cap blotched with white", "Stains chrome yellow after hours", "Spaced gills, slightly running down"]
  fr: ["Chapeau rouge marbré de blanc", "Jaunit vivement en quelques heures", "Lames espacées, un peu décurrentes"]
lookAlikes:
  - id: russula-persicina
    distinguishingFeature:
      en: "Deeper cream gills and only a dull yellowing."
      fr: "Des lames crème plus soutenu et un jaunissement terne."
    reverseFeature:
      en: "White spores and vivid yellow stains."
      fr: "Une sporée blanche et des taches jaune vif."
  - id: russula-delica
    isExpertOnly: true
    distinguishingFeature:
      en: "A large, hard, earth-covered funnel with no red or pink."
      fr: "Un grand entonnoir dur, couvert de terre, sans rouge ni rose."
    reverseFeature:
      en: "A red cap blotched with white, and bruises that turn chrome yellow after some hours."
      fr: "Un chapeau rouge marbré de blanc et des blessures jaune de chrome après quelques heures."
  - id: russula-vesca
    isExpertOnly: true
    distinguishingFeature:
      en: "A firm, dull ham-pink cap whose skin stops short of the edge, and rust-spotted gills."
      fr: "Un chapeau ferme, vieux rose terne, à cuticule trop courte, et des lames piquées de rouille."
    reverseFeature:
      en: "A red cap blotched with white, and bruises that turn chrome yellow after some hours."
      fr: "Un chapeau rouge marbré de blanc et des blessures jaune de chrome après quelques heures."
  - id: russula-violeipes
    isExpertOnly: true
    distinguishingFeature:
      en: "A velvety cap, often partly yellow, greasy cream gills and a faint shellfish smell."
      fr: "Un chapeau velouté, souvent en partie jaune, des lames crème un peu grasses et une légère odeur de crustacés."
    reverseFeature:
      en: "A red cap blotched with white, and bruises that turn chrome yellow after some hours."
      fr: "Un chapeau rouge marbré de blanc et des blessures jaune de chrome après quelques heures."
  - id: russula-virescens
    isExpertOnly: true
    distinguishingFeature:
      en: "A hard cap cracked into greenish patches, with no red or pink."
      fr: "Un chapeau dur, craquelé en plaques verdâtres, sans rouge ni rose."
    reverseFeature:
      en: "A red cap blotched with white, and bruises that turn chrome yellow after some hours."
      fr: "Un chapeau rouge marbré de blanc et des blessures jaune de chrome après quelques heures."
traits:
  hymenophore: [gills]
  cap-color: [red, pink, white]
  host-tree: [oak, hornbeam, beech, chestnut]
  cap-surface: [dry, viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, red, yellow]
  stipe-width: [over-10, 3-to-10]
  gill-color: [white, yellow]
  spore-print: [white]
  smell: [mild, fruity, spicy]
  cap-margin: [plain]
  flesh-color-change: [none, yellow]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached, decurrent]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 5.5, colors: ['#d04848', '#de7a74'], mottle: '#f0e2d4' }
  hymenophore: { color: '#f0ead6', attachment: adnate, hasEqualGills: true, spots: '#e4c83a', spacing: distant }
  stipe: { height: 4.5, width: 1.2, colors: ['#f0ece0', '#ecd0c4'] }
