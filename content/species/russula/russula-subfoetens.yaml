id: russula-subfoetens
edition: full
sciName: Russula subfoetens
authority: "W.G. Sm."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: []
  fr: [Russule fausse-fétide]
  it: []
  de: [Gilbender Stink-Täubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 580
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Unpleasant and close to the toxic Stinking Brittlegill; not for eating."
  fr: "Désagréable et proche de la russule fétide, toxique : à ne pas consommer."
description:
  en: >-
    A smaller, less offensive version of the Stinking Brittlegill, with a sticky ochre to tawny cap 5 to 10 cm wide and a furrowed margin. The cream gills become spotted with rust. The stem is chambered, and the cut flesh slowly yellows, turning golden with potash. Its smell is rancid with a fruity note. It grows mostly under broadleaved trees.
  fr: >-
    Version réduite et moins repoussante de la russule fétide, à chapeau visqueux de 5 à 10 cm, ocre à fauve, cannelé à la marge. Les lames crème se tachent de rouille. Le pied est caverneux, et la chair coupée jaunit lentement ; la potasse la colore en jaune d’or. L’odeur est rance, avec une note fruitée. Elle vient surtout sous les feuillus.
summary:
  en: ["Sticky tawny cap with a furrowed edge", "Slowly yellowing flesh", "Faintly rancid smell"]
  fr: ["Chapeau fauve visqueux, cannelé", "Chair lentement jaunissante", "Odeur un peu rance"]
lookAlikes:
  - id: russula-foetens
    distinguishingFeature:
      en: "A larger size, a stronger stench and flesh that does not yellow."
      fr: "Une taille supérieure, une odeur plus forte et une chair non jaunissante."
    reverseFeature:
      en: "Flesh that yellows when cut."
      fr: "Une chair qui jaunit à la coupe."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, yellow, orange]
  host-tree: [oak, beech, birch, hornbeam, poplar]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, yellow, brown]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [white, yellow]
  smell: [foul, fruity]
  cap-margin: [striate]
  flesh-color-change: [none, yellow]
  flesh-color: [white]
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
  cap: { shape: convex, diameter: 8, colors: ['#a87030', '#c89c54'], features: [viscid, grooved] }
  hymenophore: { color: '#e8dab0', attachment: adnate, hasEqualGills: true }
  stipe: { height: 6.5, width: 2.1, colors: ['#ece2c4', '#d8bc80'] }
  flesh: { change: '#e4d088' }
