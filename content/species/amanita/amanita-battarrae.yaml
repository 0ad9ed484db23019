id: amanita-battarrae
edition: full
sciName: Amanita battarrae
authority: "(Boud.) Bon"
family: Amanitaceae
order: Agaricales
synonyms: []
commonNames:
  en: ["Banded Amanita"]
  fr: [Amanite à cerne sombre, Amanite à cocarde]
  it: []
  de: [Zweifarbiger Scheidenstreifling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 315
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Its edibility is not established, and its close relatives are poisonous raw."
  fr: "Sa comestibilité n’est pas établie, et ses proches parentes sont toxiques crues."
description:
  en: "The olive-brown to yellow-brown cap, 6 to 12 cm across, is marked like a target: a dark centre, a paler zone, then a dark circle where the marginal grooves begin. The gills are white. The tall stem is ringless and finely flecked with brown, in a whitish sheath with rusty spots. It grows mainly under upland spruce. Amanita umbrinolutea is often treated as the same species."
  fr: "Chapeau de 6 à 12 cm, brun olive à brun-jaune, dessiné en cocarde : centre sombre, zone plus claire, puis cerne foncé à la naissance des cannelures. Lames blanches. Le pied, élancé et sans anneau, finement chiné de brun, sort d’une volve engainante blanchâtre tachée de rouille. Surtout sous les épicéas de montagne. Amanita umbrinolutea est souvent tenue pour la même espèce."
summary:
  en: ["Dark circle inside the grooved edge", "Ringless, flecked stem", "Rust-spotted sheath"]
  fr: ["Cerne sombre avant la marge cannelée", "Pied chiné sans anneau", "Volve tachée de rouille"]
lookAlikes:
  - id: amanita-fulva
    distinguishingFeature:
      en: "A tawny cap without a dark circle, and a smooth stem."
      fr: "Un chapeau fauve sans cerne et un pied lisse."
    reverseFeature:
      en: "A dark circle on the cap, and a flecked stem."
      fr: "Un cerne sombre sur le chapeau et un pied chiné."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, dark-brown, olive, gray]
  host-tree: [spruce, pine, beech, oak]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry, zoned, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [brown, white, gray]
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
  stipe-surface: [banded, smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 8.5, colors: ['#54432c', '#9a8456', '#a08a5c', '#5e4c32', '#ad9c78'], features: [grooved] }
  hymenophore: { color: '#f1ede0', attachment: free, spacing: crowded }
  stipe: { height: 14, width: 1.4, colors: ['#e6dcc6'], volva: sheath, volvaColor: '#e4d4b4', bands: '#b09c78' }
