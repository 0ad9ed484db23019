id: russula-cyanoxantha
edition: full
sciName: Russula cyanoxantha
authority: "(Schaeff.) Fr."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Charcoal Burner]
  fr: [Russule charbonnière]
  it: []
  de: [Frauentäubling, Violettgrüner Frauen-Täubling]
  es: [Carbonera]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 5270
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "A good, firm edible once cooked. Lift the whole stem: green forms have been confused with the deadly Death Cap."
  fr: "Bon comestible à chair ferme, une fois cuit. Déterrez tout le pied : les formes vertes ont été confondues avec la mortelle amanite phalloïde."
description:
  en: >-
    The cap, 6 to 15 cm wide, blends violet, slate and green, and may be entirely one of these. Unusually for a brittlegill, its white gills are supple and greasy, bending under a finger without flaking. The firm white stem snaps like chalk and has neither ring nor sac. The flesh is mild and odourless. It abounds under beech and oak from early summer.
  fr: >-
    Le chapeau, de 6 à 15 cm, mêle violet, ardoise et vert, ou n’offre qu’une de ces teintes. Fait rare chez les russules, les lames blanches sont souples et lardacées : elles plient sous le doigt sans se briser. Le pied blanc, ferme, casse comme la craie, sans anneau ni volve. Chair douce et inodore. Elle abonde sous hêtres et chênes dès juin.
summary:
  en: ["Cap mixing violet and green", "Supple, greasy white gills", "Chalky stem without ring or sac"]
  fr: ["Chapeau mêlé de violet et de vert", "Lames blanches souples et lardacées", "Pied crayeux sans anneau ni volve"]
lookAlikes:
  - id: russula-grisea
    distinguishingFeature:
      en: "Brittle gills that turn cream."
      fr: "Des lames cassantes, devenant crème."
    reverseFeature:
      en: "Supple gills that stay white."
      fr: "Des lames souples, restant blanches."
traits:
  hymenophore: [gills]
  cap-color: [purple, olive, gray, blue]
  host-tree: [beech, oak, chestnut, hornbeam, spruce, birch]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-color: [white, purple]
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
  gill-attachment: [attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 10, colors: ['#55584a', '#64506a', '#8a7088'], mottle: '#62704f' }
  hymenophore: { color: '#f2efe2', attachment: adnate, hasEqualGills: true, spacing: crowded }
  stipe: { height: 7, width: 2.3, colors: ['#f0ece0'] }
