id: homophron-spadiceum
edition: full
sciName: Homophron spadiceum
authority: "(P. Kumm.) Örstadius & E. Larss."
family: Psathyrellaceae
order: Agaricales
synonyms: [Drosophila spadicea, Pratella spadicea, Psathyra spadicea, Psathyrella spadicea, Psilocybe spadicea, Drosophila sarcocephala]
commonNames:
  en: [Chestnut Brittlestem]
  fr: [Psathyrelle couleur de datte]
  it: []
  de: [Schokoladenbrauner Zärtling, Schokoladenbrauner Faserling, Rötelblättriger Mürbling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 336
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "The German list accepts it as edible, but it cannot be named reliably without a microscope, and deadly species share its habitat."
  fr: "La liste allemande l’admet comme comestible, mais on ne peut la nommer sans microscope, et des espèces mortelles partagent son habitat."
description:
  en: >-
    A fleshy brittlestem that grows in tufts at the foot of broadleaf trees, especially poplar, birch and beech. The smooth cap, 3 to 7 cm wide, is date brown and dries to pinkish beige; it has no veil at any age. The crowded gills become reddish brown, and the stem is whitish and silky. Its unusually pale spores confirm it under a microscope.
  fr: >-
    Psathyrelle charnue, en touffes au pied des feuillus, notamment peupliers, bouleaux et hêtres. Le chapeau lisse, de 3 à 7 cm, brun datte, sèche en beige carné ; il est dépourvu de voile à tout âge. Lames serrées devenant brun rougeâtre ; pied blanchâtre et soyeux. Ses spores, très pâles pour le groupe, la confirment au microscope.
summary:
  en: ["Date-brown cap with no veil", "Reddish-brown gills", "Tufts at the foot of trees"]
  fr: ["Chapeau brun datte sans voile", "Lames brun rougeâtre", "Touffes au pied des arbres"]
lookAlikes:
  - id: psathyrella-piluliformis
    distinguishingFeature:
      en: "A white veil on the young cap edge, and darker gills."
      fr: "Un voile blanc à la marge des jeunes chapeaux et des lames plus sombres."
    reverseFeature:
      en: "No veil at all, and reddish-brown gills."
      fr: "Aucun voile et des lames brun rougeâtre."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [dark-brown, light-brown]
  host-tree: [poplar, birch, beech, other-broadleaf, oak]
  flesh-color: [white, brown]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [absent]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood, soil]
  clustering: [tufted]
  flesh-texture: [brittle, fleshy]
  gill-color: [brown, pink]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [convex]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5, colors: ['#b08c6c', '#784a34'], features: [hygrophanous, wavy] }
  hymenophore: { color: '#966a54', attachment: adnate, spacing: crowded }
  stipe: { height: 6, width: 0.8, colors: ['#eee6d8', '#d8c4aa'] }
