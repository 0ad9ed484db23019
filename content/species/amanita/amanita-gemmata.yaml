id: amanita-gemmata
edition: full
sciName: Amanita gemmata
authority: "(Fr.) Bertill."
family: Amanitaceae
order: Agaricales
synonyms: [Amanita junquillea, Amanitopsis gemmata]
commonNames:
  en: ["Jewelled Amanita"]
  fr: ["Amanite jonquille"]
  it: []
  de: ["Narzissengelber Wulstling"]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1374
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Its toxicity varies, but it can cause the same vomiting, confusion and coma as the panthercap within 3 hours; deaths have been reported."
  fr: "De toxicité variable, elle peut causer un syndrome panthérinien dans les 3 heures : vomissements, confusion, coma. Des décès ont été rapportés."
description:
  en: "A rather slight amanita with a pale butter-yellow cap, 4 to 10 cm across, lined at the edge and carrying a few white patches that wash off easily. The gills are white. The ring is so flimsy that most mature stems have none; the small bulb has a short rim. There is no distinct smell. It prefers sandy, acid ground under pines, from spring into early winter."
  fr: "Amanite assez grêle, à chapeau de 4 à 10 cm, jaune beurre pâle, strié à la marge, portant quelques plaques blanches vite lessivées. Lames blanches. L’anneau est si fragile qu’il manque à la plupart des adultes ; le petit bulbe est brièvement marginé. Pas d’odeur notable. Elle affectionne les sols sableux et acides, surtout sous les pins, du printemps au début de l’hiver."
summary:
  en: ["Pale yellow cap with white patches", "Lined edge", "Ring that soon vanishes"]
  fr: ["Chapeau jaune pâle à plaques blanches", "Marge striée", "Anneau très fugace"]
lookAlikes:
  - id: amanita-citrina
    distinguishingFeature:
      en: "An unlined edge, a large bulb and a raw potato smell."
      fr: "Une marge lisse, un gros bulbe, une odeur de pomme de terre crue."
    reverseFeature:
      en: "A lined cap edge, a fleeting ring and a small rimmed bulb."
      fr: "Une marge striée, un anneau fugace et un petit bulbe marginé."
  - id: amanita-crocea
    isExpertOnly: true
    distinguishingFeature:
      en: "An orange cap and a zigzagged stem in a tall sac, with no bulb."
      fr: "Un chapeau orangé et un pied chiné, sans bulbe, dans une haute volve."
    reverseFeature:
      en: "A pale yellow cap and a plain white stem with a small rimmed bulb; the ring is often lost."
      fr: "Un chapeau jaune pâle et un pied blanc uni à petit bulbe marginé ; l’anneau disparaît souvent."
  - id: amanita-ceciliae
    isExpertOnly: true
    distinguishingFeature:
      en: "Grey patches, and a ringless, grey-patterned stem with no true bulb."
      fr: "Des plaques grises et un pied chiné de gris, sans anneau ni vrai bulbe."
    reverseFeature:
      en: "A pale yellow cap with a lined edge and white patches, and a small rimmed bulb."
      fr: "Un chapeau jaune pâle à marge striée et à plaques blanches, un petit bulbe marginé."
  - id: amanita-fulva
    isExpertOnly: true
    distinguishingFeature:
      en: "A tawny cap and a tall, rust-stained sac, with no bulb."
      fr: "Un chapeau fauve et une haute volve tachée de roux, sans bulbe."
    reverseFeature:
      en: "A pale yellow cap with a lined edge and white patches, and a small rimmed bulb."
      fr: "Un chapeau jaune pâle à marge striée et à plaques blanches, un petit bulbe marginé."
  - id: amanita-rubescens
    isExpertOnly: true
    distinguishingFeature:
      en: "Wine-red stains in wounds, a grooved ring and a bare bulb with no sac."
      fr: "Des blessures vineuses, un anneau strié et un bulbe nu, sans volve en sac."
    reverseFeature:
      en: "A pale yellow cap with a lined edge and white patches, and a small rimmed bulb."
      fr: "Un chapeau jaune pâle à marge striée et à plaques blanches, un petit bulbe marginé."
  - id: amanita-vaginata
    isExpertOnly: true
    distinguishingFeature:
      en: "A grey cap and a tall sheath, with no bulb."
      fr: "Un chapeau gris et une haute volve en gaine, sans bulbe."
    reverseFeature:
      en: "A pale yellow cap with a lined edge and white patches, and a small rimmed bulb."
      fr: "Un chapeau jaune pâle à marge striée et à plaques blanches, un petit bulbe marginé."
traits:
  hymenophore: [gills]
  cap-color: [yellow, white, light-brown, orange]
  host-tree: [pine, spruce, oak, beech, chestnut, hornbeam, birch]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [warty, viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent, present]
  stipe-color: [white]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free, attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [rimmed-bulb, sac, none]
  cap-shape: [convex, bell]
  cap-margin: [striate, plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth, scaly]
  smell: [mild]
  spore-print: [white]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7, colors: ['#dcbb58', '#eadb98'], patches: '#f4f0e4', features: [striate] }
  hymenophore: { color: '#f3f0e4', attachment: free, spacing: crowded }
  stipe: { height: 9, width: 1.1, colors: ['#f0ece0'], shape: bulb, volva: collar }
