id: russula-brunneoviolacea
edition: full
sciName: Russula brunneoviolacea
authority: "Crawshay"
family: Russulaceae
order: Russulales
synonyms: [Russula aerina, Russula pseudoviolacea, Russula purpurea, Russula purpureoviolacea, Russula violaceoides]
commonNames:
  en: []
  fr: [Russule brun violacé]
  it: []
  de: [Violettbrauner Täubling, Violettbrauner Samt-Täubling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 584
fruitingMonths: [6, 7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Mild, but not rated by the lists consulted and similar to acrid violet species."
  fr: "Douce, mais non évaluée par les listes consultées et semblable à des russules violettes âcres."
description:
  en: >-
    The cap, 3 to 7 cm across, is dark violet to purplish brown, finely velvety when dry and often marked with small ochre spots. It peels easily. The gills are cream, and the soft white stem yellows or browns slightly at the base. The flesh is mild. It grows under oak, beech and chestnut on acid soil, and is confirmed by its spiny spores.
  fr: >-
    Le chapeau, de 3 à 7 cm, violet sombre à brun pourpré, finement velouté par temps sec, porte souvent de petites taches ocre. Il se pèle aisément. Les lames sont crème et le pied blanc, tendre, jaunit ou roussit un peu à la base. Chair douce. Elle vient sous chênes, hêtres et châtaigniers, sur sol acide ; ses spores épineuses la confirment au microscope.
summary:
  en: ["Dark violet cap with ochre spots", "Cream gills", "White stem yellowing at the base"]
  fr: ["Chapeau violet sombre taché d’ocre", "Lames crème", "Pied blanc jaunissant à la base"]
lookAlikes:
  - id: russula-fragilis
    distinguishingFeature:
      en: "White gills with finely toothed edges."
      fr: "Des lames blanches finement denticulées."
    reverseFeature:
      en: "Cream gills with smooth edges."
      fr: "Des lames crème à arête entière."
traits:
  hymenophore: [gills]
  cap-color: [purple, dark-brown, olive]
  host-tree: [oak, beech, chestnut]
  cap-surface: [dry, viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white]
  stipe-width: [over-10, 3-to-10]
  gill-color: [white, yellow]
  spore-print: [white, yellow]
  smell: [mild, fruity]
  cap-margin: [plain, striate]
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
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 5.5, colors: ['#40283c', '#684464'], features: [velvety], spots: '#a88c54' }
  hymenophore: { color: '#eee2bc', attachment: adnate, hasEqualGills: true }
  stipe: { height: 4.5, width: 1.3, colors: ['#f0ece0', '#e4d4a8'] }
