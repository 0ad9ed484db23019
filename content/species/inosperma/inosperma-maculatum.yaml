id: inosperma-maculatum
edition: full
sciName: Inosperma maculatum
authority: "(Boud.) Matheny & Esteve-Rav."
family: Inocybaceae
order: Agaricales
synonyms: [Inocybe maculata]
commonNames:
  en: [Frosty Fibrecap]
  fr: [Inocybe maculé]
  it: []
  de: ["Gefleckter Risspilz"]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 899
fruitingMonths: [7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Causes muscarine poisoning: sweating, vomiting and a slow pulse within 2 hours."
  fr: "Provoque un syndrome muscarinien : sueurs, vomissements et pouls ralenti dans les 2 heures."
description:
  en: >-
    Whitish patches of veil frost the centre of the chestnut to dark brown cap, though rain can wash them off. The cap, 3 to 7 cm wide, is conical, fibrous and splits radially. The stem browns with age above a white, slightly bulbous base. The gills are greyish, then olive-brown, and the smell recalls truffles. It lines paths under beech and hornbeam on chalk or clay.
  fr: >-
    Des plaques de voile blanchâtres givrent le centre du chapeau châtain à brun sombre, mais la pluie peut les effacer. Celui-ci, de 3 à 7 cm, est conique, fibrilleux et fendillé. Le pied brunit avec l’âge au-dessus d’une base blanche un peu bulbeuse. Lames grisâtres puis brun olive ; odeur rappelant la truffe. Bords de chemins sous hêtres et charmes, en sol argilo-calcaire.
summary:
  en: ["Conical chestnut cap", "Whitish veil patches at the centre", "Slightly bulbous white base"]
  fr: ["Chapeau conique châtain", "Plaques de voile blanchâtres au centre", "Base blanche un peu bulbeuse"]
lookAlikes:
  - id: pseudosperma-rimosum
    distinguishingFeature:
      en: "A straw-yellow cap with no white patches."
      fr: "Un chapeau jaune paille sans plaques blanches."
    reverseFeature:
      en: "A chestnut cap frosted with white."
      fr: "Un chapeau châtain givré de blanc."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none, rimmed-bulb]
  cap-color: [dark-brown, light-brown]
  host-tree: [beech, hornbeam, oak, other-broadleaf, birch, spruce]
  flesh-color: [white]
  cap-surface: [fibrous, warty, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [absent]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, gray, white, olive]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [bell, umbonate]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [foul, spicy, mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 5, colors: ['#5e3a24', '#84573a'], fibrils: '#482a18', disc: '#cfc4b0' }
  hymenophore: { color: '#a09274', attachment: notched, spacing: crowded }
  stipe: { height: 7, width: 0.8, colors: ['#e6dcc8', '#b08c66', '#ece6d8'], shape: club }
