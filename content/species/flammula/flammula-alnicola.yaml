id: flammula-alnicola
edition: full
sciName: Flammula alnicola
authority: "(Fr.) P. Kumm."
family: Hymenogastraceae
order: Agaricales
synonyms: [Dryophila alnicola, Pholiota alnicola, Pholiota malicola, Pholiota pseudohypholoma]
commonNames:
  en: [Alder Scalycap]
  fr: [Pholiote des aulnes, Flammule des aulnes]
  it: []
  de: [Erlen-Schüppling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 416
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "None of the lists consulted rates it. It is often bitter and resembles the poisonous Sulphur Tuft."
  fr: "Aucune des listes consultées ne l’évalue. Souvent amère, elle ressemble à l’hypholome en touffes, toxique."
description:
  en: >-
    Bright yellow tufts grow at the base of alder, birch and willow in damp woods. The smooth, greasy cap, 3 to 8 cm wide, has no scales, only wisps of veil at the edge. The gills turn from straw to rusty brown. The wavy stem is pale yellow above and rusty below. It often has a sweet smell of fruit drops.
  fr: >-
    Ses touffes jaune vif naissent au pied des aulnes, bouleaux et saules, dans les bois humides. Chapeau lisse et gras de 3 à 8 cm, sans écailles, à peine bordé de restes de voile. Lames paille puis brun rouille. Pied flexueux, jaune pâle en haut, rouillé vers le bas. Odeur souvent sucrée, de bonbon anglais.
summary:
  en: ["Smooth, greasy yellow cap", "Rusty gills and stem base", "Sweet smell, on alder or birch"]
  fr: ["Chapeau jaune lisse et gras", "Lames et base du pied rouille", "Odeur de bonbon, sur aulne ou bouleau"]
lookAlikes:
  - id: hypholoma-fasciculare
    distinguishingFeature:
      en: "Greenish gills and purple-brown spores."
      fr: "Des lames verdâtres et une sporée brun violacé."
    reverseFeature:
      en: "Rusty gills and a sweet smell."
      fr: "Des lames rouille et une odeur sucrée."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [yellow, orange, olive]
  host-tree: [alder, birch, other-broadleaf, poplar, beech]
  flesh-color: [yellow, brown]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [cobweb, absent]
  stipe-color: [yellow, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [fleshy]
  gill-color: [yellow, brown]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [fruity, mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5.5, colors: ['#d6a634', '#e0c64e'], features: [viscid] }
  hymenophore: { color: '#bf9846', attachment: adnate, spacing: medium }
  stipe: { height: 8.5, width: 0.8, colors: ['#e6d680', '#c89e48', '#8e5428'], ring: cortina }
  flesh: { color: '#e6d67e' }
