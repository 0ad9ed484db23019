id: amanita-lividopallescens
edition: full
sciName: Amanita lividopallescens
authority: "(Secr. ex Gillet) Seyot"
family: Amanitaceae
order: Agaricales
synonyms: []
commonNames:
  en: []
  fr: [Amanite gris-ocre]
  it: []
  de: [Ockergrauer Scheidenstreifling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 336
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "No consulted source rates it, and it can resemble a pale death cap that has lost its ring."
  fr: "Aucune source consultée ne l’évalue, et elle peut évoquer une amanite phalloïde pâle privée de son anneau."
description:
  en: "A large, pale grisette whose cap, 8 to 14 cm across, is ochre-grey to beige, with a grooved edge and sometimes a white flap of veil. The gills are whitish. The ringless, hollow stem is white and somewhat fleecy or zigzagged, and sits deep in a thick white sac. It favours warm oak woods, grassy edges and parks on clay or chalk, from early summer."
  fr: "Grande amanite pâle, à chapeau de 8 à 14 cm, gris ocracé à beige, cannelé à la marge, portant parfois un lambeau de voile blanc. Lames blanchâtres. Le pied, creux et sans anneau, blanc, un peu floconneux ou chiné, plonge dans une épaisse volve blanche. Elle aime les chênaies chaudes, les lisières herbeuses et les parcs argilo-calcaires, dès le début de l’été."
summary:
  en: ["Large ochre-grey, grooved cap", "Ringless, fleecy stem", "Thick white sac"]
  fr: ["Grand chapeau gris ocracé, cannelé", "Pied floconneux sans anneau", "Épaisse volve blanche"]
lookAlikes:
  - id: amanita-phalloides
    distinguishingFeature:
      en: "An ungrooved cap edge, a bulb and usually a ring."
      fr: "Une marge lisse, un bulbe et ordinairement un anneau."
    reverseFeature:
      en: "A grooved edge, and neither ring nor bulb."
      fr: "Une marge cannelée, ni anneau ni bulbe."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, gray, white]
  host-tree: [oak, beech, chestnut, hornbeam, birch, other-broadleaf]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry, viscid, warty]
  cap-diameter: [6-to-12, over-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [sac]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [striate]
  stipe-width: [over-10]
  stipe-surface: [scaly, banded, smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 11, colors: ['#ab9a76', '#c8bca0'], features: [grooved] }
  hymenophore: { color: '#f2eee0', attachment: free, spacing: crowded }
  stipe: { height: 15, width: 1.9, colors: ['#f0ece0'], volva: sheath, bands: '#ddd5c0' }
