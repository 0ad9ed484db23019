id: cortinarius-delibutus
edition: full
sciName: Cortinarius delibutus
authority: "Fr."
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Yellow Webcap]
  fr: [Cortinaire pommadé, Cortinaire oint]
  it: []
  de: [Blaublättriger Schleimfuß]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1247
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Listed as inedible; it is slimy and of no culinary worth."
  fr: "Classé non comestible ; visqueux et sans valeur culinaire."
description:
  en: "Slime coats both the yellow cap, 3 to 8 cm across, and the lower stem, where it dries into yellowish bands. The gills are lilac-blue when young, then cinnamon, and the top of the whitish, club-shaped stem may share their tint. The flesh is pale and nearly odourless. It is common in autumn with birch, and also under beech and spruce."
  fr: "Un mucus enduit le chapeau jaune, de 3 à 8 cm, et le bas du pied, où il sèche en bandes jaunâtres. Les lames, bleu lilas dans la jeunesse, deviennent cannelle ; le sommet du pied blanchâtre et clavé partage parfois leur teinte. Chair pâle, presque inodore. Commun en automne sous les bouleaux, ainsi que sous hêtres et épicéas."
summary:
  en: ["Slimy yellow cap", "Lilac young gills", "Slimy stem with yellowish bands"]
  fr: ["Chapeau jaune visqueux", "Jeunes lames lilas", "Pied visqueux à bandes jaunâtres"]
lookAlikes:
  - id: cortinarius-vibratilis
    distinguishingFeature:
      en: "A more orange cap, and gills never lilac."
      fr: "Un chapeau plus orangé et des lames jamais lilas."
    reverseFeature:
      en: "A yellow cap and lilac young gills."
      fr: "Un chapeau jaune et de jeunes lames lilas."
  - id: cortinarius-salor
    distinguishingFeature:
      en: "A blue-violet cap when young."
      fr: "Un chapeau bleu-violet dans la jeunesse."
    reverseFeature:
      en: "A cap that is yellow from the start."
      fr: "Un chapeau jaune dès le début."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [yellow, light-brown]
  host-tree: [birch, oak, beech, chestnut, hornbeam, spruce, poplar]
  flesh-color: [white, yellow]
  cap-surface: [viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, yellow, purple]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [purple, brown]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth, banded]
  smell: [mild, radish]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5.5, colors: ['#cca440', '#dcc058', '#e4d07c'], features: [viscid] }
  hymenophore: { color: '#ac8c74', attachment: adnate, spacing: crowded, youngColor: '#ac9cc4' }
  stipe: { height: 8, width: 0.9, colors: ['#d8d0dc', '#e8e0c4'], shape: club, bands: '#dcc470', features: [viscid], ring: cortina }
