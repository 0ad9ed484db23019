id: marasmius-rotula
edition: full
sciName: Marasmius rotula
authority: "(Scop.) Fr."
family: Marasmiaceae
order: Agaricales
synonyms: [Androsaceus rotula]
commonNames:
  en: [Collared Parachute]
  fr: [Marasme petite roue]
  it: []
  de: [Halsband-Schwindling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1866
fruitingMonths: [6, 7, 8, 9, 10]
edibility: inedible
edibilityNote:
  en: "Tiny and tough, with no food value."
  fr: "Minuscule et coriace, sans valeur alimentaire."
description:
  en: >-
    The ivory cap, 5 to 15 mm wide, is ribbed like a parachute and sunken at the centre. Its widely spaced gills meet a collar that encircles the stem without touching it, like spokes on a wheel hub. The stem is wiry, shiny and blackish, white only at the top. Crowds appear on dead broadleaf twigs and roots in summer and autumn, shrivelling in drought and reviving in rain.
  fr: >-
    Chapeau ivoire de 5 à 15 mm, côtelé comme un parachute, creusé au centre. Les lames, très espacées, aboutissent à un collier qui entoure le pied sans le toucher, tels les rayons d’une roue sur leur moyeu. Pied corné, luisant, noirâtre, blanc au sommet. Il couvre brindilles et racines mortes de feuillus en été et en automne, se ratatine par temps sec et revit à la pluie.
summary:
  en: ["White, parachute-like cap", "Gills joined to a collar", "Wiry black stem, on twigs"]
  fr: ["Chapeau blanc en parachute", "Lames réunies en collier", "Pied noir corné, sur brindilles"]
lookAlikes:
  - id: gymnopus-androsaceus
    distinguishingFeature:
      en: "A pinkish-brown cap and gills attached directly to the stem."
      fr: "Un chapeau brun rosé et des lames fixées directement au pied."
    reverseFeature:
      en: "A white cap and gills joined to a collar."
      fr: "Un chapeau blanc et des lames réunies en collier."
traits:
  hymenophore: [gills]
  cap-color: [white]
  host-tree: [oak, beech, hornbeam, chestnut, birch, other-broadleaf, alder, poplar]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [black, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood]
  clustering: [single, tufted]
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
  cap: { shape: umbilicate, diameter: 1.3, colors: ['#d4c8b0','#efe9d8'], features: [grooved] }
  hymenophore: { color: '#eee8d6', attachment: free, spacing: distant }
  stipe: { height: 4, width: 0.08, colors: ['#e6dcc4','#543622','#28201c'] }
