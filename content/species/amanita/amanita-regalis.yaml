id: amanita-regalis
edition: full
sciName: Amanita regalis
authority: "(Fr.) Michael"
family: Amanitaceae
order: Agaricales
synonyms: [Amanita emilii]
commonNames:
  en: ["Royal Fly Agaric"]
  fr: [Amanite royale]
  it: []
  de: [Brauner Fliegenpilz]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, wikipedia-mycomorphbox]
franceRecordCount: 12
fruitingMonths: [7,8,9,10]
edibility: toxic
edibilityNote:
  en: "Contains the toxins of the fly agaric, causing vomiting, confusion and loss of consciousness within about 3 hours."
  fr: "Renferme les toxines de l’amanite tue-mouches : vomissements, confusion et perte de connaissance dans les 3 heures environ."
description:
  en: "This northern relative of the fly agaric has a liver-brown to ochre-brown cap of 8 to 20 cm, scattered with yellowish warts. Peeling the skin reveals a yellow-brown layer over white flesh. The gills are white, and the pale stem has a hanging ring and a bulb girdled by several rows of warts. It grows with spruce and birch on acid soil, in Scandinavia and in the mountains further south."
  fr: "Parente nordique de l’amanite tue-mouches, à chapeau de 8 à 20 cm, brun foie à brun ocre, parsemé de flocons jaunâtres. La chair, blanche, est jaune-brun sous la cuticule. Lames blanches ; pied pâle à anneau pendant et à bulbe ceint de plusieurs rangs de verrues. Elle accompagne épicéas et bouleaux sur sol acide, en Scandinavie et, plus au sud, en montagne."
summary:
  en: ["Liver-brown cap with yellowish warts", "Yellow-brown layer under the skin", "Bulb with rows of warts"]
  fr: ["Chapeau brun foie à flocons jaunâtres", "Chair jaune-brun sous la cuticule", "Bulbe à rangs de verrues"]
lookAlikes:
  - id: amanita-rubescens
    isExpertOnly: true
    distinguishingFeature:
      en: "Flesh that reddens in wounds, and a grooved ring."
      fr: "Une chair rougissant aux blessures et un anneau strié."
    reverseFeature:
      en: "Flesh yellow-brown under the cap skin, never reddening."
      fr: "Une chair jaune-brun sous la cuticule, jamais rougissante."
  - id: amanita-pantherina
    distinguishingFeature:
      en: "Pure white warts and a gutter-rimmed bulb."
      fr: "Des flocons blanc pur et un bulbe à bourrelet net."
    reverseFeature:
      en: "Yellowish warts, repeated in rows on the bulb."
      fr: "Des flocons jaunâtres, répétés en rangs sur le bulbe."
  - id: amanita-ceciliae
    isExpertOnly: true
    distinguishingFeature:
      en: "Grey patches, and a ringless, grey-patterned stem with no true bulb."
      fr: "Des plaques grises et un pied chiné de gris, sans anneau ni vrai bulbe."
    reverseFeature:
      en: "Yellowish warts, a warty bulb and usually a ring."
      fr: "Des flocons jaunâtres, un bulbe verruqueux et ordinairement un anneau."
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown, yellow]
  host-tree: [spruce, birch, pine, beech]
  flesh-color-change: [none]
  flesh-color: [white, yellow]
  cap-surface: [warty, viscid, dry]
  cap-diameter: [over-12, 6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white, yellow]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free, attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [rimmed-bulb]
  cap-shape: [convex, bell]
  cap-margin: [plain, striate]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth, scaly]
  smell: [mild]
  spore-print: [white]
  ring-type: [skirt, narrow, sliding]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 13, colors: ['#573820', '#80562a', '#ab8240'], warts: '#e6d7a0' }
  hymenophore: { color: '#f3f0e4', attachment: free, spacing: crowded }
  stipe: { height: 15, width: 1.9, colors: ['#efe8d0'], shape: bulb, ring: skirt, volva: warts }
