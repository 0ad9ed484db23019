id: hygrophorus-agathosmus
edition: full
sciName: Hygrophorus agathosmus
authority: "(Fr.) Fr."
family: Hygrophoraceae
order: Agaricales
synonyms: []
commonNames:
  en: [Almond Woodwax]
  fr: [Hygrophore à odeur agréable]
  it: []
  de: [Wohlriechender Schneckling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 694
fruitingMonths: [9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked, though its perfume is strong enough that it is usually mixed with other mushrooms."
  fr: "Comestible cuit, mais si parfumé qu’on le mêle d’ordinaire à d’autres champignons."
description:
  en: "Bitter almond or marzipan is the unmistakable smell of this grey woodwax. The cap, 4 to 8 cm across, is ash grey and slimy in wet weather. Its white, waxy gills are well spaced and run a little down the dry white stem, whose top is sprinkled with pale granules. It troops under spruce in autumn, especially on mountain limestone."
  fr: "L’amande amère ou la frangipane : telle est l’odeur caractéristique de cet hygrophore. Le chapeau gris cendré, de 4 à 8 cm, est visqueux par temps humide. Les lames blanches, cireuses et espacées, sont un peu décurrentes sur un pied blanc et sec, semé de granules pâles au sommet. En troupes sous les épicéas en automne, surtout en montagne calcaire."
summary:
  en: ["Smell of bitter almond", "Slimy grey cap", "Dry white stem, granular at the top"]
  fr: ["Odeur d’amande amère", "Chapeau gris visqueux", "Pied blanc sec, granuleux au sommet"]
lookAlikes:
  - id: hygrophorus-pustulatus
    distinguishingFeature:
      en: "Blackish dots on the stem, and no almond smell."
      fr: "Un pied ponctué de noirâtre, sans odeur d’amande."
    reverseFeature:
      en: "Pale granules on the stem, and an almond smell."
      fr: "Un pied à granules pâles et une odeur d’amande."
  - id: tricholoma-virgatum
    distinguishingFeature:
      en: "A dry, pointed, streaky cap and notched gills."
      fr: "Un chapeau sec, pointu et vergeté, à lames échancrées."
    reverseFeature:
      en: "Waxy gills running down the stem, and an almond smell."
      fr: "Des lames cireuses décurrentes et une odeur d’amande."
  - id: clitocybe-fragrans
    distinguishingFeature:
      en: "A thin, lined beige cap, a slender stem and an aniseed smell."
      fr: "Un mince chapeau beige strié, un pied grêle et une odeur d’anis."
    reverseFeature:
      en: "A slimy grey cap, thick gills and an almond smell."
      fr: "Un chapeau gris visqueux, des lames épaisses et une odeur d’amande."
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
  cap-color: [gray, light-brown, white]
  host-tree: [spruce, pine]
  flesh-color: [white]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  gill-color: [white]
  gill-spacing: [distant]
  cap-shape: [convex, umbonate, funnel]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [scaly, smooth]
  smell: [aniseed]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 6, colors: ['#888278', '#a09c94', '#bcb8b0'], features: [viscid] }
  hymenophore: { color: '#f0ece0', attachment: subdecurrent, spacing: distant }
  stipe: { height: 7, width: 1.2, colors: ['#f0ece4', '#e4e0d6'], dots: '#d8d4c4' }
