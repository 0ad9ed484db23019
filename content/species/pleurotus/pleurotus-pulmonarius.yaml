id: pleurotus-pulmonarius
edition: full
sciName: Pleurotus pulmonarius
authority: "(Fr.) Quél."
family: Pleurotaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Pale Oyster]
  fr: [Pleurote pulmonaire]
  it: []
  de: [Lungen-Seitling, Cremeweißer Seitling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 316
fruitingMonths: [6, 7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "Edible young and well cooked. Make sure that the wood is broadleaved, as the poisonous Angel’s Wings grows on conifers."
  fr: "Comestible jeune et bien cuit. Assurez-vous que le support est un feuillu : le pleurote en oreille, toxique, vient sur conifères."
description:
  en: >-
    This warm-season oyster forms tiers of fan-shaped caps, 4 to 12 cm wide, whitish to pale beige and yellowing at the edge as they age or dry. Crowded cream gills run down a short stem at the side. The flesh is fairly thin and smells sweetish, sometimes of aniseed. It grows on dead trunks and branches of beech, birch and other broadleaved trees.
  fr: >-
    Ce pleurote de la belle saison étage ses éventails de 4 à 12 cm, blanchâtres à beige pâle, jaunissant au bord avec l’âge ou la sécheresse. Lames crème, serrées, décurrentes sur un court pied latéral. La chair, assez mince, a une odeur douce, parfois anisée. Il colonise les troncs et les branches morts des hêtres, des bouleaux et d’autres feuillus.
summary:
  en: ["Cream fans that yellow at the edge", "Short stem at the side", "On broadleaved wood in summer"]
  fr: ["Éventails crème jaunissant au bord", "Court pied latéral", "Sur feuillus en été"]
lookAlikes:
  - id: pleurotus-cornucopiae
    distinguishingFeature:
      en: "Funnel-shaped caps, and gills forming a net of ridges down the stem."
      fr: "Des chapeaux en cornet et des lames prolongées en réseau sur le pied."
    reverseFeature:
      en: "Flat fans on a very short stem with no net."
      fr: "Des éventails plats sur un pied très court, sans réseau."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown, gray, yellow]
  host-tree: [beech, birch, other-broadleaf, poplar, oak, alder, hornbeam]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6, over-12]
  gill-color: [white, yellow]
  gill-spacing: [crowded]
  smell: [mild, aniseed, fruity]
  stipe-position: [lateral-or-absent]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [wood]
  clustering: [tufted, single]
  latex: [none]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: fan, diameter: 8, colors: ['#dfd3bc','#e9e0cc','#e2d2a4'], features: [wavy] }
  hymenophore: { color: '#efe9d6', attachment: decurrent, spacing: crowded }
  stipe: { height: 1.5, width: 1.1, colors: ['#eee8d8'] }
