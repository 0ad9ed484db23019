id: russula-farinipes
edition: full
sciName: Russula farinipes
authority: "Romell"
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: []
  fr: [Russule à pied farineux]
  it: []
  de: [Mehlstiel-Täubling]
  es: []
references: [dgfm-taxref, fongibase, taxref-v18]
franceRecordCount: 450
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Very acrid, and not considered food."
  fr: "Très âcre, elle n’est pas considérée comme comestible."
description:
  en: >-
    Straw to pale ochre all over its cap of 3 to 7 cm, this brittlegill is unusually elastic, with a thin, furrowed margin and a skin that hardly peels. The spaced, whitish gills arch down to a stem that is mealy at the top and becomes hollow. The acrid flesh smells fruity. It grows under beech, oak and hornbeam on heavy, chalky soils.
  fr: >-
    Paille à ocre pâle sur tout son chapeau de 3 à 7 cm, cette russule est étonnamment élastique, avec une marge mince et cannelée et une cuticule à peine séparable. Les lames blanchâtres, espacées et arquées, rejoignent un pied farineux au sommet, qui se creuse. La chair âcre a une odeur fruitée. Elle vient sous hêtres, chênes et charmes, en sol argilo-calcaire.
summary:
  en: ["Elastic straw-coloured cap", "Furrowed margin", "Stem mealy at the top"]
  fr: ["Chapeau paille élastique", "Marge cannelée", "Pied farineux au sommet"]
lookAlikes:
  - id: russula-fellea
    distinguishingFeature:
      en: "Honey-coloured gills and a geranium smell."
      fr: "Des lames couleur de miel et une odeur de pélargonium."
    reverseFeature:
      en: "A strongly furrowed edge and a mealy stem top."
      fr: "Une marge très cannelée et un pied farineux au sommet."
traits:
  hymenophore: [gills]
  cap-color: [yellow, light-brown, white]
  host-tree: [beech, oak, hornbeam]
  cap-surface: [dry, viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, yellow]
  stipe-width: [over-10, 3-to-10]
  gill-color: [white]
  spore-print: [white]
  smell: [fruity, mild]
  cap-margin: [striate]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle, fleshy]
  gill-attachment: [attached, decurrent]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 5.5, colors: ['#d4b46c', '#e4d098'], features: [grooved] }
  hymenophore: { color: '#eee6c8', attachment: adnate, hasEqualGills: true, spacing: distant }
  stipe: { height: 5, width: 1.3, colors: ['#eee6cc', '#e4d4a4'] }
