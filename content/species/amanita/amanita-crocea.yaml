id: amanita-crocea
edition: full
sciName: Amanita crocea
authority: "(Quél.) Kühner & Romagn."
family: Amanitaceae
order: Agaricales
synonyms: [Amanitopsis crocea]
commonNames:
  en: [Orange Grisette]
  fr: [Amanite safran, Amanite safranée]
  it: []
  de: [Orangegelber Scheidenstreifling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 537
fruitingMonths: [6,7,8,9,10]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Edible only after thorough cooking. A rain-washed fly agaric can look much like it."
  fr: "Comestible seulement après une cuisson complète. Une amanite tue-mouches délavée peut beaucoup lui ressembler."
description:
  en: "The apricot to saffron cap, 6 to 12 cm across, is usually bare, with a boss and a grooved edge. The gills are white to cream. Pale orange zigzags pattern the long, hollow, ringless stem, which stands in a thick sac, white outside and tinted within. The smell is slight. It grows in summer and early autumn with birch and spruce, often in grassy clearings and uplands."
  fr: "Chapeau de 6 à 12 cm, abricot à safran, ordinairement nu, mamelonné, à marge cannelée. Lames blanches à crème. Le pied, long, creux et sans anneau, est chiné de zébrures orange pâle ; il sort d’une volve épaisse, blanche dehors, teintée dedans. Odeur faible. En été et au début de l’automne, sous bouleaux et épicéas, souvent dans les clairières herbeuses et en moyenne montagne."
summary:
  en: ["Apricot cap with a grooved edge", "Ringless stem with orange zigzags", "Thick white sac"]
  fr: ["Chapeau abricot à marge cannelée", "Pied chiné d’orange, sans anneau", "Volve blanche épaisse"]
lookAlikes:
  - id: amanita-phalloides
    distinguishingFeature:
      en: "A smooth cap edge and a bulb, even when the ring is lost."
      fr: "Une marge lisse et un bulbe, même si l’anneau est tombé."
    reverseFeature:
      en: "A deeply grooved, orange cap and a ringless stem with no bulb; leave unopened or faded ones."
      fr: "Un chapeau orangé à marge cannelée, un pied sans anneau ni bulbe ; laissez les sujets fermés ou décolorés."
traits:
  hymenophore: [gills]
  cap-color: [orange, yellow]
  host-tree: [birch, spruce, pine, oak, beech, chestnut, hornbeam]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry, viscid, warty]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [orange, white, yellow]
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
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [banded, scaly]
  smell: [mild, fruity]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 8.5, colors: ['#d47e26', '#e49c40', '#ecbc6c'], features: [grooved] }
  hymenophore: { color: '#f3edda', attachment: free, spacing: crowded }
  stipe: { height: 14, width: 1.5, colors: ['#f0e2c4'], volva: sheath, bands: '#e2ac64' }
