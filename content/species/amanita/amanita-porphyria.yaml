id: amanita-porphyria
edition: full
sciName: Amanita porphyria
authority: "Alb. & Schwein."
family: Amanitaceae
order: Agaricales
synonyms: [Amanita porphyrea, Amanita recutita]
commonNames:
  en: [Grey Veiled Amanita, Porphyry Amanita]
  fr: [Amanite porphyre]
  it: []
  de: [Porphyrbrauner Wulstling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 890
fruitingMonths: [7,8,9,10,11]
edibility: toxic
edibilityNote:
  en: "Causes stomach upset, and resembles the far more dangerous panthercap."
  fr: "Provoque des troubles digestifs et ressemble à l’amanite panthère, bien plus dangereuse."
description:
  en: "A slender species whose silky cap, 4 to 8 cm across, is grey-brown with a violet cast and sometimes a few grey patches. The gills are white. The thin ring turns violet-grey, then blackish, and collapses against a stem marked with grey zigzags. The bulb is round and rimmed, and the flesh smells of raw potato. It grows on poor, acid soil under spruce and pine."
  fr: "Espèce élancée, à chapeau soyeux de 4 à 8 cm, gris-brun à reflet violacé, portant parfois quelques plaques grises. Lames blanches. L’anneau, mince, devient gris violacé puis noirâtre et s’applique sur un pied chiné de gris. Le bulbe est rond et marginé ; la chair sent la pomme de terre crue. Elle vient sur les sols pauvres et acides, sous épicéas et pins."
summary:
  en: ["Violet-tinged grey-brown cap", "Grey ring", "Round, rimmed bulb"]
  fr: ["Chapeau gris-brun violacé", "Anneau gris", "Bulbe rond et marginé"]
lookAlikes:
  - id: amanita-pantherina
    distinguishingFeature:
      en: "White warts, a lined edge and a white ring."
      fr: "Des flocons blancs, une marge striée et un anneau blanc."
    reverseFeature:
      en: "An unlined violet-grey cap and a grey ring."
      fr: "Un chapeau gris violacé non strié et un anneau gris."
traits:
  hymenophore: [gills]
  cap-color: [gray, dark-brown, light-brown, purple]
  host-tree: [spruce, pine, larch, birch]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry, warty, fibrous, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [gray, white, purple]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free, attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [rimmed-bulb, sac]
  cap-shape: [convex, bell, umbonate]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [banded, smooth]
  smell: [radish]
  spore-print: [white]
  ring-type: [skirt, narrow, sliding]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 6, colors: ['#62524e', '#8a7a76'], patches: '#9a9294' }
  hymenophore: { color: '#f1eee4', attachment: free, spacing: crowded }
  stipe: { height: 9.5, width: 1, colors: ['#ebe6de', '#d0c8c6'], shape: rimmed-bulb, ring: skirt, ringColor: '#8a8088', volva: collar, bands: '#a69ca0' }
