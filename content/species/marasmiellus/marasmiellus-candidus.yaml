id: marasmiellus-candidus
edition: full
sciName: Marasmiellus candidus
authority: "(Fr.) Singer"
family: Omphalotaceae
order: Agaricales
synonyms: [Agaricus candidus, Marasmiellus albocorticis, Marasmius magnisporus]
commonNames:
  en: []
  fr: [Marasme blanc]
  it: []
  de: [Weißer Zwergschwindling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 506
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Membranous and of unrecorded edibility; do not eat."
  fr: "Membraneux et de comestibilité inconnue ; à ne pas consommer."
description:
  en: >-
    The pure white cap, 5 to 20 mm wide, is so thin that light shines through, and becomes wavy and furrowed. Beneath are a few very distant, irregular gills linked by veins. The short, curved stem is white at the top and grey to blackish at the base. It grows in troops on dead twigs and bramble stems in mild, damp places, in summer and autumn.
  fr: >-
    Le chapeau, blanc pur, de 5 à 20 mm, est si mince que la lumière le traverse ; il devient ondulé et sillonné. Dessous, quelques lames très espacées, irrégulières, reliées par des veines. Le pied, court et arqué, blanc au sommet, est gris à noirâtre à la base. Il vient en troupes sur les brindilles et les ronces mortes, en station douce et humide, en été et en automne.
summary:
  en: ["Translucent white cap", "Very distant, veined gills", "Short stem with a dark base"]
  fr: ["Chapeau blanc translucide", "Lames très espacées et veinées", "Pied court à base sombre"]
lookAlikes:
  - id: collybiopsis-ramealis
    distinguishingFeature:
      en: "A pinkish-cream cap, closer gills and a scurfy, tan-based stem."
      fr: "Un chapeau crème rosé, des lames plus serrées et un pied furfuracé à base rousse."
    reverseFeature:
      en: "A pure white cap, sparse gills and a grey-black stem base."
      fr: "Un chapeau blanc pur, des lames rares et une base du pied gris-noir."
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
  stipe-color: [white, gray, black]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy, leathery]
  gill-color: [white]
  gill-attachment: [attached, decurrent]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 1.5, colors: ['#ece8dc','#f1eee6'], features: [grooved, wavy] }
  hymenophore: { color: '#f1eee6', attachment: adnate, spacing: distant }
  stipe: { height: 1.4, width: 0.12, colors: ['#eeeae0','#a8a49c','#484440'] }
