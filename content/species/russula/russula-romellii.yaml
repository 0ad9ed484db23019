id: russula-romellii
edition: full
sciName: Russula romellii
authority: "Maire"
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: []
  fr: [Russule à lames fragiles, Russule de Romell]
  it: []
  de: [Weißstieliger Ledertäubling, Lila Leder-Täubling, Romells Leder-Täubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 518
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Mild and eaten locally, but unrated in the lists consulted and hard to name."
  fr: "Douce et consommée localement, mais absente des listes consultées et difficile à déterminer."
description:
  en: >-
    The large, rather shiny cap, 7 to 14 cm wide, is violet or wine red, often fading to olive or ochre in the centre. Its broad gills are exceptionally brittle and ripen deep yellow. The white stem has no pink and turns spongy. The flesh is mild. It grows mainly under beech, and its netted spores confirm it under a microscope.
  fr: >-
    Le grand chapeau, assez luisant, de 7 à 14 cm, est violet ou rouge vineux, souvent décoloré en olive ou en ocre au centre. Les lames, larges et exceptionnellement friables, deviennent jaune foncé. Le pied blanc, sans trace de rose, devient spongieux. Chair douce. Elle pousse surtout sous les hêtres ; ses spores réticulées la confirment au microscope.
summary:
  en: ["Large violet and olive cap", "Very brittle deep yellow gills", "White stem, under beech"]
  fr: ["Grand chapeau violet et olive", "Lames jaune foncé très friables", "Pied blanc, sous hêtres"]
lookAlikes:
  - id: russula-olivacea
    distinguishingFeature:
      en: "A matt, wrinkled cap and a pink-topped stem."
      fr: "Un chapeau mat, ridé, et un pied rose au sommet."
    reverseFeature:
      en: "A shinier cap and a wholly white stem."
      fr: "Un chapeau plus luisant et un pied tout blanc."
traits:
  hymenophore: [gills]
  cap-color: [purple, red, olive, light-brown]
  host-tree: [beech, oak, hornbeam]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, over-12]
  stipe-color: [white]
  stipe-width: [over-10]
  gill-color: [yellow]
  spore-print: [yellow]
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
  cap: { shape: depressed, diameter: 10.5, colors: ['#948c54', '#7c4c58', '#784060'] }
  hymenophore: { color: '#e4bc60', attachment: adnate, hasEqualGills: true }
  stipe: { height: 7, width: 2.4, colors: ['#f0ece0'] }
