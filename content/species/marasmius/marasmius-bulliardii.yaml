id: marasmius-bulliardii
edition: full
sciName: Marasmius bulliardii
authority: "Quél."
family: Marasmiaceae
order: Agaricales
synonyms: [Androsaceus bulliardii]
commonNames:
  en: []
  fr: [Marasme de Bulliard]
  it: []
  de: [Seitenspross-Schwindling, Laubstreukäsepilzchen]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 546
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Far too tiny to be of any use as food."
  fr: "Bien trop minuscule pour avoir un intérêt alimentaire."
description:
  en: >-
    A miniature parachute, 3 to 10 mm wide, with a pleated beige cap and a dark dot in its navel. The few gills join a little collar around the stem instead of the stem itself. That stem is a shiny, blackish thread, which sometimes sprouts side branches with abortive caps. It grows in troops on damp fallen leaves of beech and oak in summer and autumn.
  fr: >-
    Parachute miniature de 3 à 10 mm, à chapeau beige plissé, marqué d’un point sombre au fond de l’ombilic. Les lames, peu nombreuses, se réunissent en un petit collier autour du pied. Celui-ci, filiforme, noirâtre et luisant, émet parfois des ramifications à chapeaux avortés. Il pousse en troupes sur les feuilles mortes humides de hêtre et de chêne, en été et en automne.
summary:
  en: ["Pleated beige cap with a dark dot", "Gills joined to a collar", "On dead leaves"]
  fr: ["Chapeau beige plissé à point sombre", "Lames réunies en collier", "Sur feuilles mortes"]
lookAlikes:
  - id: marasmius-rotula
    distinguishingFeature:
      en: "A larger, whiter cap, on twigs and wood."
      fr: "Un chapeau plus grand et plus blanc, sur brindilles et bois."
    reverseFeature:
      en: "A tiny beige cap, on dead leaves."
      fr: "Un minuscule chapeau beige, sur feuilles mortes."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, white]
  host-tree: [beech, oak, hornbeam, other-broadleaf]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [black, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [leathery, fleshy]
  gill-color: [white]
  gill-attachment: [free, attached]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [funnel, convex]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: umbilicate, diameter: 0.7, colors: ['#c8ae84','#dcc9a6'], disc: '#54402e', features: [grooved] }
  hymenophore: { color: '#e6dabe', attachment: free, spacing: distant }
  stipe: { height: 3.2, width: 0.05, colors: ['#d8c8a8','#46301f','#2a211c'] }
