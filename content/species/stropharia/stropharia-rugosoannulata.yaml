id: stropharia-rugosoannulata
edition: full
sciName: Stropharia rugosoannulata
authority: "Farl. ex Murrill"
family: Strophariaceae
order: Agaricales
synonyms: [Psilocybe rugosoannulata, Naematoloma ferrii, Stropharia eximia, Stropharia ferrii, Stropharia imaiana]
commonNames:
  en: [Wine Roundhead]
  fr: ["Strophaire à anneau rugueux", "Cèpe de paille"]
  it: []
  de: [Riesenträuschling, Rotbrauner Riesen-Träuschling, Kultur-Träuschling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 66
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Widely cultivated and eaten well cooked, but it upsets some stomachs and the German list accepts it only with reservations."
  fr: "Largement cultivée et consommée bien cuite, elle est parfois mal tolérée et la liste allemande ne l’admet qu’avec réserve."
description:
  en: >-
    A large, fleshy mushroom of woodchip mulch and straw, often escaped from cultivation. The cap, 6 to 20 cm wide, is wine red to chestnut and fades to tan; a yellow form exists. The attached gills turn from pale grey to violet-black. The stout white stem has a thick ring, grooved above and split into teeth below, and white cords at its base.
  fr: >-
    Grande espèce charnue des paillis de copeaux et de la paille, souvent échappée des cultures. Chapeau de 6 à 20 cm, rouge vineux à châtain, pâlissant en beige ; il existe une forme jaune. Lames adnées, gris pâle puis noir violacé. Le pied blanc et robuste porte un anneau épais, cannelé dessus et fendu en dents dessous, et des cordons blancs à la base.
summary:
  en: ["Large wine-red cap", "Violet-grey gills", "Thick cogwheel ring, on mulch"]
  fr: ["Grand chapeau rouge vineux", "Lames gris violacé", "Anneau épais en roue dentée, sur paillis"]
lookAlikes:
  - id: agaricus-sylvaticus
    distinguishingFeature:
      en: "A scaly cap, free gills and reddening flesh."
      fr: "Un chapeau écailleux, des lames libres et une chair rougissante."
    reverseFeature:
      en: "A smooth cap, attached violet-grey gills and a toothed ring."
      fr: "Un chapeau lisse, des lames adnées gris violacé et un anneau denté."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [red, dark-brown, light-brown, purple, yellow]
  host-tree: [grassland, beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf]
  flesh-color: [white]
  cap-surface: [dry, viscid, cracked]
  cap-diameter: [6-to-12, over-12]
  stipe-ring: [present]
  stipe-color: [white, yellow]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  substrate: [wood, soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [gray, purple, black]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mild, radish]
  spore-print: [black]
  ring-type: [skirt, narrow, sliding]
morphology:
  form: gilled
  ground: wood-chips
  cap: { shape: convex, diameter: 12, colors: ['#7c3a34', '#985646'] }
  hymenophore: { color: '#7c7484', attachment: adnate, spacing: crowded }
  stipe: { height: 12, width: 2.4, colors: ['#f0ebde', '#e6dcc2'], shape: club, ring: double, mycelium: '#f2efe6' }
