id: asterophora-lycoperdoides
edition: full
sciName: Asterophora lycoperdoides
authority: "(Bull.) Ditmar"
family: Lyophyllaceae
order: Agaricales
synonyms: [Nyctalis lycoperdoides, Nyctalis agaricoides, Nyctalis asterophora, Nyctalis nauseosa]
commonNames:
  en: [Powdery Piggyback]
  fr: [Astérophore faux lycoperdon, Astérophore vesse-de-loup, Nyctalis porteur d’étoiles]
  it: []
  de: [Stäubender Zwitterling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 425
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Tiny, unrated and growing on rotting mushrooms. Do not eat."
  fr: "Minuscule, non classé et poussant sur des champignons pourris. Ne pas consommer."
description:
  en: "Small groups perch on the blackened remains of old brittlegills. The rounded white cap, 1 to 2 cm across, soon crumbles into a thick, cinnamon-brown powder of asexual spores, so that it looks like a tiny puffball. The gills beneath are thick, sparse and often barely formed. It has a short, curved stem and a rancid, floury smell, and appears after wet weather."
  fr: "De petits groupes se perchent sur les restes noircis de vieilles russules. Le chapeau blanc et globuleux, de 1 à 2 cm, se désagrège vite en une épaisse poudre cannelle de spores asexuées, qui lui donne l’air d’une minuscule vesse-de-loup. Les lames sont épaisses, rares, souvent à peine formées. Pied court et courbé, odeur de farine rance. Il paraît après les pluies."
summary:
  en: ["On rotting brittlegills", "Cap crumbling into brown powder"]
  fr: ["Sur russules pourrissantes", "Chapeau se réduisant en poudre brune"]
lookAlikes:
  - id: asterophora-parasitica
    distinguishingFeature:
      en: "A silky grey cap that never turns to powder."
      fr: "Un chapeau gris soyeux, jamais pulvérulent."
    reverseFeature:
      en: "A round cap that turns to brown powder."
      fr: "Un chapeau globuleux se réduisant en poudre brune."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [fungus]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white, brown]
  cap-color: [light-brown, white]
  host-tree: [oak, beech, chestnut, hornbeam, spruce, pine, birch]
  flesh-color: [white, brown]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-color: [white, brown, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [white, gray]
  gill-spacing: [distant]
  cap-shape: [convex]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mealy, foul]
morphology:
  form: gilled
  cap: { shape: hemispherical, diameter: 1.6, colors: ['#b08c60', '#c0a078', '#e4dcc8'], features: [granular] }
  hymenophore: { color: '#dcd6c4', attachment: adnate, spacing: distant }
  stipe: { height: 2, width: 0.35, colors: ['#e8e2d4', '#c8bca8'] }
