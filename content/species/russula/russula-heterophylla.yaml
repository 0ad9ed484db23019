id: russula-heterophylla
edition: full
sciName: Russula heterophylla
authority: "(Fr.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Russula livida]
commonNames:
  en: [Greasy Green Brittlegill]
  fr: [Russule à lames fourchues, Russule à lames très fourchues, Russule à feuillets inégaux]
  it: []
  de: [Grüner Speisetäubling, Grünlicher Speisetäubling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 837
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Good when cooked, but its colour is that of the deadly Death Cap: never pick one without seeing the stem base."
  fr: "Bonne une fois cuite, mais elle a la couleur de la mortelle phalloïde : ne la cueillez jamais sans voir la base du pied."
description:
  en: >-
    A smooth cap of 5 to 12 cm, in shades of apple green, olive or yellowish brown, never violet, covers very crowded white gills that fork and join up beside the stem. The firm white stem narrows downwards and picks up rusty spots. The flesh is mild, with no particular smell. It comes early in the season in warm broadleaved woods.
  fr: >-
    Le chapeau lisse, de 5 à 12 cm, vert pomme, olive ou brun jaunâtre, jamais violet, couvre des lames blanches très serrées, fourchues et anastomosées près du pied. Celui-ci, blanc et ferme, s’atténue vers le bas et se pique de rouille. La chair est douce, sans odeur particulière. Elle se montre tôt en saison dans les bois de feuillus chauds.
summary:
  en: ["Smooth green to olive cap", "White gills forked near the stem", "Firm stem without ring or sac"]
  fr: ["Chapeau lisse, vert à olive", "Lames blanches fourchues à l’insertion", "Pied ferme sans anneau ni volve"]
lookAlikes:
  - id: russula-aeruginea
    distinguishingFeature:
      en: "Yellowish gills and a cream spore print, under birch."
      fr: "Des lames jaunâtres et une sporée crème, sous bouleaux."
    reverseFeature:
      en: "White gills and a white spore print."
      fr: "Des lames et une sporée blanches."
traits:
  hymenophore: [gills]
  cap-color: [olive, yellow, light-brown]
  host-tree: [oak, beech, hornbeam, chestnut]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white]
  stipe-width: [over-10]
  gill-color: [white]
  spore-print: [white]
  smell: [mild]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached, decurrent]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 8, colors: ['#76803e', '#92a05c'] }
  hymenophore: { color: '#f1eddc', attachment: adnate, hasEqualGills: true, spacing: crowded }
  stipe: { height: 5, width: 2.1, colors: ['#f0ece0'] }
