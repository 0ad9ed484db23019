id: russula-puellaris
edition: full
sciName: Russula puellaris
authority: "Fr."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Yellowing Brittlegill]
  fr: [Russule fillette, Russule délicate]
  it: []
  de: [Milder Wachstäubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1145
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Mild but flimsy, and not rated by the lists consulted."
  fr: "Douce mais inconsistante, et non évaluée par les listes consultées."
description:
  en: >-
    With age, every part of this delicate brittlegill turns a waxy ochre yellow. The thin cap, 3 to 6 cm wide, starts wine pink or purplish brown with a darker centre and a furrowed edge. The gills are cream, and the soft stem soon hollows. The flesh is mild and odourless. It grows on damp, acid soil under conifers and broadleaved trees.
  fr: >-
    Avec l’âge, toutes les parties de cette russule délicate prennent un jaune ocre de cire. Le chapeau mince, de 3 à 6 cm, est d’abord rose vineux ou brun pourpré, à centre plus sombre et marge cannelée. Les lames sont crème et le pied mou se creuse vite. Chair douce et inodore. Elle vient sur sol acide et frais, sous conifères et feuillus.
summary:
  en: ["Yellowing all over with age", "Thin, furrowed wine-pink cap", "Soft, hollow stem"]
  fr: ["Entièrement jaunissante avec l’âge", "Chapeau rose vineux, mince et cannelé", "Pied mou et creux"]
lookAlikes:
  - id: russula-versicolor
    distinguishingFeature:
      en: "Deeper yellow gills and weaker yellowing, only with birch."
      fr: "Des lames plus jaunes et un jaunissement moindre, uniquement sous bouleaux."
    reverseFeature:
      en: "Cream gills and strong yellowing throughout."
      fr: "Des lames crème et un fort jaunissement général."
traits:
  hymenophore: [gills]
  cap-color: [purple, light-brown, pink, red, yellow]
  host-tree: [spruce, pine, beech, oak, birch]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6]
  stipe-color: [yellow, white]
  stipe-width: [3-to-10, over-10]
  gill-color: [white, yellow]
  spore-print: [white, yellow]
  smell: [mild]
  cap-margin: [striate]
  flesh-color-change: [none, yellow]
  flesh-color: [white, yellow]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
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
  cap: { shape: depressed, diameter: 4.5, colors: ['#583434', '#a87060', '#c09870'], features: [viscid, striate] }
  hymenophore: { color: '#e8d8a0', attachment: adnate, hasEqualGills: true }
  stipe: { height: 5, width: 1, colors: ['#ece0b8', '#dcbc6c'] }
