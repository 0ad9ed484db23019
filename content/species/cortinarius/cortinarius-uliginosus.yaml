id: cortinarius-uliginosus
edition: full
sciName: Cortinarius uliginosus
authority: "Berk."
family: Cortinariaceae
order: Agaricales
synonyms: [Dermocybe uliginosa]
commonNames:
  en: [Marsh webcap]
  fr: [Cortinaire des lieux humides, Cortinaire des marais]
  it: []
  de: [Weiden-Hautkopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 271
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "An anthraquinone-bearing webcap, treated as poisonous, with the colours of the deadly species."
  fr: "Dermocybe à anthraquinones, considéré comme toxique, qui a les couleurs des espèces mortelles."
description:
  en: "Coppery orange to brick red, the dry, silky cap of 2 to 5 cm usually has a small boss. It contrasts with the young gills, which are bright lemon yellow before turning saffron and rust. Red-orange fibres streak the yellowish stem. The yellow flesh smells of radish. This is a species of marshy willow and alder thickets, from late summer onwards."
  fr: "Orange cuivré à rouge brique, le chapeau sec et soyeux, de 2 à 5 cm, est d’ordinaire mamelonné. Il contraste avec les jeunes lames jaune citron vif, qui virent au safran puis à la rouille. Des fibrilles rouge orangé rayent le pied jaunâtre. Chair jaune à odeur de radis. Espèce des saulaies et aulnaies marécageuses, dès la fin de l’été."
summary:
  en: ["Copper-orange cap", "Lemon-yellow young gills", "In willow swamps"]
  fr: ["Chapeau orange cuivré", "Jeunes lames jaune citron", "Dans les saulaies marécageuses"]
lookAlikes:
  - id: cortinarius-cinnamomeoluteus
    distinguishingFeature:
      en: "An olive-yellow cap without copper tones."
      fr: "Un chapeau jaune olivacé, sans ton cuivré."
    reverseFeature:
      en: "A copper-red cap and reddish stem fibres."
      fr: "Un chapeau rouge cuivré et un pied à fibrilles rousses."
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
  cap-color: [orange, red, light-brown]
  host-tree: [other-broadleaf, alder]
  flesh-color: [yellow]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6]
  stipe-color: [yellow, orange, yellow-and-red]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [yellow, orange, brown]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, bell, convex]
  stipe-width: [3-to-10]
  stipe-surface: [smooth, banded]
  smell: [radish, mild]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3.5, colors: ['#a84420', '#c05c26', '#d07a30'], fibrils: '#a44422' }
  hymenophore: { color: '#d0a034', attachment: notched, youngColor: '#e2cc3c' }
  stipe: { height: 6, width: 0.6, colors: ['#dcbc50', '#cc9440'], fibrils: '#b85024', ring: cortina }
  flesh: { color: '#dcc858' }
