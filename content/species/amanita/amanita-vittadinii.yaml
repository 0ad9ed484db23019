id: amanita-vittadinii
edition: full
sciName: Amanita vittadinii
authority: "(Moretti) Vittad."
family: Amanitaceae
order: Agaricales
synonyms: [Saproamanita vittadinii, Armillaria vittadinii, Aspidella vittadinii, Lepidella vittadinii, Lepiota vittadinii]
commonNames:
  en: [Barefoot Amanita]
  fr: [Amanite de Vittadini]
  it: []
  de: ["Spindelfüßiger Wulstling"]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 31
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "No consulted source rates it, and white, scaly amanitas include species that damage the kidneys."
  fr: "Aucune source consultée ne l’évalue, et les amanites blanches écailleuses comptent des espèces toxiques pour le rein."
description:
  en: "Unusually for an amanita, it lives in grassland without any tree. The white cap, 7 to 15 cm across, is covered with pointed or flattened scales that brown at the tips. The gills turn cream, sometimes greenish. Below a membranous ring, the solid stem bristles with upturned scales and has neither bulb nor sac. It is rare and mainly southern, sometimes forming rings in pastures and parks."
  fr: "Fait rare chez les amanites, elle vit en prairie, sans arbre. Le chapeau blanc, de 7 à 15 cm, est couvert d’écailles pointues ou aplaties, brunissant au sommet. Lames devenant crème, parfois verdâtres. Sous l’anneau membraneux, le pied plein est hérissé d’écailles retroussées, sans bulbe ni sac. Rare et surtout méridionale, elle forme parfois des cercles dans les pâtures et les parcs."
summary:
  en: ["White, scaly cap", "Stem bristling with scales", "In open grassland"]
  fr: ["Chapeau blanc écailleux", "Pied hérissé d’écailles", "En pleine prairie"]
lookAlikes:
  - id: macrolepiota-excoriata
    distinguishingFeature:
      en: "A smooth, hollow stem with a small bulb."
      fr: "Un pied lisse, creux, un peu bulbeux."
    reverseFeature:
      en: "A solid stem covered in upturned scales."
      fr: "Un pied plein couvert d’écailles retroussées."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown]
  host-tree: [grassland]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [scaly, warty]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, yellow, olive]
  gill-attachment: [free, attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, bell]
  cap-margin: [plain]
  stipe-width: [over-10]
  stipe-surface: [scaly, banded]
  smell: [mild, fruity]
  spore-print: [white]
  ring-type: [skirt, narrow, sliding]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 11, colors: ['#e8e0ca', '#f0ece0'], scales: '#c8b898', scaleKind: erect }
  hymenophore: { color: '#eee8cc', attachment: free, spacing: crowded }
  stipe: { height: 13, width: 2, colors: ['#f0ece0'], ring: skirt, scales: '#cfc2a4' }
