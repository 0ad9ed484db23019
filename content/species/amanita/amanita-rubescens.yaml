id: amanita-rubescens
edition: full
sciName: Amanita rubescens
authority: "Pers."
family: Amanitaceae
order: Agaricales
synonyms: [Amanita pseudorubescens, Amanita rubens]
commonNames:
  en: ["Blusher"]
  fr: ["Amanite rougissante", "Golmotte", "Oronge vineuse"]
  it: [Amanita rosseggiante]
  de: [Perlpilz, Rötender Wulstling]
  es: ["Amanita rojiza"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, taxref-v18, uib-bolets]
franceRecordCount: 6428
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Poisonous raw or undercooked; eaten only after thorough cooking. It is too easily confused with the panthercap for a beginner to collect."
  fr: "Toxique crue ou mal cuite, elle ne se consomme qu’après une cuisson complète. Le risque de confusion avec l’amanite panthère la réserve aux connaisseurs."
description:
  en: "The pinkish-brown cap, 5 to 15 cm across, has an unlined edge and greyish or dirty pink patches. Its white flesh slowly turns wine-red where damaged, most clearly in slug bites and in maggot holes at the base. The white gills become spotted red, the large ring is grooved on top, and the onion-shaped bulb has no rim. Very common in all kinds of woods from early summer."
  fr: "Chapeau de 5 à 15 cm, brun rosé, à marge non striée, couvert de plaques grisâtres ou rose sale. La chair blanche devient lentement vineuse aux blessures, surtout dans les morsures de limaces et les galeries de la base. Lames blanches se tachant de rouge, anneau ample et strié, bulbe en oignon sans bourrelet. Très commune dans tous les bois dès le début de l’été."
summary:
  en: ["Wounds turn wine-red", "Greyish-pink patches", "Grooved ring"]
  fr: ["Blessures vineuses", "Plaques gris rosé", "Anneau strié"]
lookAlikes:
  - id: amanita-excelsa
    distinguishingFeature:
      en: "A grey-brown cap and flesh that stays white."
      fr: "Un chapeau gris-brun et une chair immuable."
    reverseFeature:
      en: "Wine-red stains in wounds and at the base."
      fr: "Des taches vineuses aux blessures et à la base."
  - id: amanita-franchetii
    isExpertOnly: true
    distinguishingFeature:
      en: "Yellow warts and a yellow-edged ring."
      fr: "Des verrues jaunes et un anneau bordé de jaune."
    reverseFeature:
      en: "Wine-red stains in wounds and at the base."
      fr: "Des taches vineuses aux blessures et à la base."
  - id: lepiota-castanea
    distinguishingFeature:
      en: "A small cap with attached chestnut scales, and a thin, flecked stem with no true ring."
      fr: "Un petit chapeau à squames châtain adhérentes, un pied grêle et moucheté sans véritable anneau."
    reverseFeature:
      en: "A fleshy cap with loose patches, a large grooved ring and wine-red stains in wounds."
      fr: "Un chapeau charnu à plaques détersiles, un ample anneau strié et des blessures vineuses."
    isExpertOnly: true
  - id: lepiota-clypeolaria
    distinguishingFeature:
      en: "A small, fringed cap and a thin stem clothed in white wool, with no true ring."
      fr: "Un petit chapeau frangé et un pied grêle gainé de laine blanche, sans véritable anneau."
    reverseFeature:
      en: "A fleshy cap with loose patches, a large grooved ring and wine-red stains in wounds."
      fr: "Un chapeau charnu à plaques détersiles, un ample anneau strié et des blessures vineuses."
    isExpertOnly: true
  - id: lepiota-felina
    distinguishingFeature:
      en: "A cap of 2 to 4 cm with blackish scales, and a thin stem with a fixed, dark-edged ring."
      fr: "Un chapeau de 2 à 4 cm à squames noirâtres, un pied grêle à anneau fixe bordé de sombre."
    reverseFeature:
      en: "A fleshy cap with loose patches, a large grooved ring and wine-red stains in wounds."
      fr: "Un chapeau charnu à plaques détersiles, un ample anneau strié et des blessures vineuses."
    isExpertOnly: true
  - id: lepiota-helveola
    distinguishingFeature:
      en: "A small, scaly, pinkish-ochre cap and a short stem with a fragile ring."
      fr: "Un petit chapeau écailleux ocre incarnat et un pied court à anneau fragile."
    reverseFeature:
      en: "A fleshy cap with loose patches, a large grooved ring and wine-red stains in wounds."
      fr: "Un chapeau charnu à plaques détersiles, un ample anneau strié et des blessures vineuses."
    isExpertOnly: true
  - id: lepiota-pseudolilacea
    distinguishingFeature:
      en: "A scaly cap of about 5 cm at most, and a thin stem with a fixed, brown-edged ring."
      fr: "Un chapeau squamuleux d’environ 5 cm au plus et un pied grêle à anneau fixe bordé de brun."
    reverseFeature:
      en: "A fleshy cap with loose patches, a large grooved ring and wine-red stains in wounds."
      fr: "Un chapeau charnu à plaques détersiles, un ample anneau strié et des blessures vineuses."
    isExpertOnly: true
  - id: lepiota-subincarnata
    distinguishingFeature:
      en: "A small, pinkish cap and a short stem with woolly bands instead of a ring."
      fr: "Un petit chapeau rosâtre et un pied court à guirlandes laineuses, sans véritable anneau."
    reverseFeature:
      en: "A fleshy cap with loose patches, a large grooved ring and wine-red stains in wounds."
      fr: "Un chapeau charnu à plaques détersiles, un ample anneau strié et des blessures vineuses."
    isExpertOnly: true
  - id: lepiota-ventriosospora
    distinguishingFeature:
      en: "A small, ochre-orange cap and a thin stem clothed in yellow wool, with no true ring."
      fr: "Un petit chapeau ocre orangé et un pied grêle gainé de flocons jaunes, sans véritable anneau."
    reverseFeature:
      en: "A fleshy cap with loose patches, a large grooved ring and wine-red stains in wounds."
      fr: "Un chapeau charnu à plaques détersiles, un ample anneau strié et des blessures vineuses."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  cap-color: [light-brown, pink, dark-brown, red, white]
  host-tree: [oak, beech, chestnut, hornbeam, birch, spruce, pine, larch, other-broadleaf, poplar]
  flesh-color-change: [pink-red, none]
  flesh-color: [white, orange-red]
  cap-surface: [warty, dry, viscid]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [present]
  stipe-color: [white, red, brown]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free, attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none, rimmed-bulb]
  cap-shape: [convex, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth, scaly]
  smell: [mild]
  spore-print: [white]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 11, colors: ['#96624c', '#b88c76', '#d6baa6'], warts: '#b0a098' }
  hymenophore: { color: '#f1ebde', spots: '#b87868', attachment: free, spacing: crowded }
  stipe: { height: 12, width: 2, colors: ['#efe6da', '#dcbcac', '#b98070'], shape: bulb, ring: skirt }
  flesh: { change: '#c98878', changeZone: base }
