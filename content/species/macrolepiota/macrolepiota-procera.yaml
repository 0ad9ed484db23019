id: macrolepiota-procera
edition: full
sciName: Macrolepiota procera
authority: "(Scop.) Singer"
family: Agaricaceae
order: Agaricales
synonyms: [Lepiota procera, Leucocoprinus procerus, Mastocephalus procerus]
commonNames:
  en: ["Parasol"]
  fr: ["Coulemelle", "Lépiote élevée"]
  it: [Mazza di tamburo]
  de: ["Parasol", "Gemeiner Riesenschirmling"]
  es: ["Parasol", "Apagador"]
references: [dgfm-lists, dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 2760
fruitingMonths: [7,8,9,10,11]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "The open caps are very good cooked through, but upset the stomach raw or undercooked; the stem is too fibrous. Never take a specimen under 10 cm across, since small dapperlings can kill."
  fr: "Les chapeaux ouverts sont très bons bien cuits, mais indigestes crus ou mal cuits ; le pied est trop fibreux. Ne prenez jamais un sujet de moins de 10 cm de diamètre : de petites lépiotes sont mortelles."
description:
  en: "Shaped like a drumstick at first, it opens into a parasol 10 to 30 cm wide, with a brown boss and large brown scales on a shaggy cream ground. The soft gills are white and free. The very tall, hollow stem has a brown snakeskin pattern, a bulb without a sac and a thick double ring that slides. The flesh stays white. It grows in pastures, clearings and wood edges."
  fr: "D’abord en baguette de tambour, elle s’ouvre en un parasol de 10 à 30 cm, à mamelon brun et à larges écailles brunes sur fond crème pelucheux. Lames molles, blanches et libres. Le pied, très haut et creux, est chiné de brun, bulbeux, sans volve, muni d’un épais anneau double et coulissant. La chair reste blanche. Dans les prés, les clairières et les lisières."
summary:
  en: ["Very large, scaly cap with a boss", "Snakeskin stem", "Sliding double ring", "Flesh that stays white"]
  fr: ["Très grand chapeau écailleux, mamelonné", "Pied chiné", "Anneau double coulissant", "Chair immuable"]
lookAlikes:
  - id: macrolepiota-mastoidea
    distinguishingFeature:
      en: "A pointed boss, fine scales and a faintly marked stem."
      fr: "Un mamelon pointu, de fines squames et un pied à peine chiné."
    reverseFeature:
      en: "Coarse scales and a bold snakeskin pattern."
      fr: "De grosses écailles et un pied nettement chiné."
  - id: lepiota-castanea
    distinguishingFeature:
      en: "A small cap with attached chestnut scales, and a thin, flecked stem with no true ring."
      fr: "Un petit chapeau à squames châtain adhérentes, un pied grêle et moucheté sans véritable anneau."
    reverseFeature:
      en: "A cap over 10 cm on a very tall snakeskin stem with a sliding double ring."
      fr: "Un chapeau de plus de 10 cm, un très long pied chiné à anneau double coulissant."
  - id: lepiota-clypeolaria
    distinguishingFeature:
      en: "A small, fringed cap and a thin stem clothed in white wool, with no true ring."
      fr: "Un petit chapeau frangé et un pied grêle gainé de laine blanche, sans véritable anneau."
    reverseFeature:
      en: "A cap over 10 cm on a very tall snakeskin stem with a sliding double ring."
      fr: "Un chapeau de plus de 10 cm, un très long pied chiné à anneau double coulissant."
  - id: lepiota-felina
    distinguishingFeature:
      en: "A cap of 2 to 4 cm with blackish scales, and a thin stem with a fixed, dark-edged ring."
      fr: "Un chapeau de 2 à 4 cm à squames noirâtres, un pied grêle à anneau fixe bordé de sombre."
    reverseFeature:
      en: "A cap over 10 cm on a very tall snakeskin stem with a sliding double ring."
      fr: "Un chapeau de plus de 10 cm, un très long pied chiné à anneau double coulissant."
  - id: lepiota-pseudolilacea
    distinguishingFeature:
      en: "A scaly cap of about 5 cm at most, and a thin stem with a fixed, brown-edged ring."
      fr: "Un chapeau squamuleux d’environ 5 cm au plus et un pied grêle à anneau fixe bordé de brun."
    reverseFeature:
      en: "A cap over 10 cm on a very tall snakeskin stem with a sliding double ring."
      fr: "Un chapeau de plus de 10 cm, un très long pied chiné à anneau double coulissant."
  - id: lepiota-ventriosospora
    distinguishingFeature:
      en: "A small, ochre-orange cap and a thin stem clothed in yellow wool, with no true ring."
      fr: "Un petit chapeau ocre orangé et un pied grêle gainé de flocons jaunes, sans véritable anneau."
    reverseFeature:
      en: "A cap over 10 cm on a very tall snakeskin stem with a sliding double ring."
      fr: "Un chapeau de plus de 10 cm, un très long pied chiné à anneau double coulissant."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, white, dark-brown, gray]
  host-tree: [grassland, oak, beech, chestnut, hornbeam, birch, pine, spruce, other-broadleaf, cistus]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [scaly]
  cap-diameter: [over-12, 6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [present]
  stipe-color: [brown, white]
  stipe-shape: [swollen]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [banded, scaly]
  smell: [mild]
  spore-print: [white]
  ring-type: [sliding]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 20, colors: ['#cdb592', '#e9dfc9'], disc: '#6b4a32', scales: '#86623f', scaleKind: coarse }
  hymenophore: { color: '#efe8d6', attachment: free, spacing: crowded }
  stipe: { height: 25, width: 1.6, colors: ['#e0d3b8'], shape: bulb, ring: double, bands: '#75563a' }
