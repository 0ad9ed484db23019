id: lactarius-obscuratus
edition: full
sciName: Lactarius obscuratus
authority: "(Lasch) Fr."
family: Russulaceae
order: Russulales
synonyms: [Agaricus obscuratus, Lactarius clethrophilus]
commonNames:
  en: [Alder Milkcap]
  fr: [Lactaire olivâtre, Lactaire obscur]
  it: []
  de: [Erlen-Milchling, Olivbrauner Erlenmilchling, Gewöhnlicher Erlenmilchling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 420
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Far too small to be of interest, and not rated by the lists consulted."
  fr: "Bien trop petit pour avoir un intérêt, et non évalué par les listes consultées."
description:
  en: >-
    One of the tiniest milkcaps, with a thin cap only 1 to 3 cm wide, tawny brown with an olive or darker eye and a translucent, lined margin. The gills are pale ochre and the fragile stem is orange-brown. It gives very little milk, which is watery white. It grows in troops on wet ground, always beneath alders.
  fr: >-
    L’un des plus petits lactaires, à chapeau mince de 1 à 3 cm seulement, brun fauve, avec un œil olivâtre ou plus sombre et une marge striée par transparence. Les lames sont ocre pâle et le pied, fragile, brun orangé. Il ne donne que très peu de lait, blanc aqueux. Il pousse en troupes sur sol mouillé, toujours sous les aulnes.
summary:
  en: ["Tiny cap with an olive eye", "Lined margin", "Under alder"]
  fr: ["Chapeau minuscule à œil olivâtre", "Marge striée", "Sous aulnes"]
lookAlikes:
  - id: lactarius-tabidus
    distinguishingFeature:
      en: "A larger cap with no olive, mostly under birch."
      fr: "Un chapeau plus grand, sans olive, surtout sous bouleaux."
    reverseFeature:
      en: "A tiny, lined cap, under alder."
      fr: "Un chapeau minuscule et strié, sous aulnes."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, olive, orange, dark-brown]
  host-tree: [alder]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-color: [orange, brown]
  stipe-width: [3-to-10, under-3]
  gill-color: [yellow, white]
  spore-print: [white]
  smell: [mild]
  cap-margin: [striate]
  flesh-color-change: [none]
  flesh-color: [white, brown]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded, distant]
  latex: [white, clear]
  volva: [none]
  cap-shape: [funnel, umbonate, convex]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: papillate, diameter: 2, colors: ['#585030', '#a07444', '#bc9460'], features: [striate] }
  hymenophore: { color: '#e0c090', attachment: subdecurrent, latex: '#f6f3ea' }
  stipe: { height: 2.4, width: 0.35, colors: ['#c08850', '#a86c3c'] }
