id: lichenomphalia-umbellifera
edition: full
sciName: Lichenomphalia umbellifera
authority: "(L.) Redhead, Lutzoni, Moncalvo & Vilgalys"
family: Hygrophoraceae
order: Agaricales
synonyms: [Clitocybe umbellifera, Omphalia umbellifera, Omphalina umbellifera, Owingsia umbellifera, Botrydina botryoides, Clitocybe ericetorum]
commonNames:
  en: [Heath Navel]
  fr: []
  it: []
  de: [Gefalteter Flechtennabeling, Heide-Trichterling, Heide-Flechtennabeling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 101
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Minute and unrated. Do not eat."
  fr: "Minuscule et non classé. Ne pas consommer."
description:
  en: "This little mushroom is the fruit body of a lichen: look for a film of dark green granules at its foot. The straw to pale brown cap, 0.5 to 2 cm across, has a navel and a grooved, scalloped edge. Distant cream gills run down the thin stem, which is darker at the top. It grows on wet peat, moss and rotten wood."
  fr: "Ce petit champignon est la fructification d’un lichen : cherchez à son pied un tapis de granules vert sombre. Le chapeau paille à brun pâle, de 0,5 à 2 cm, est ombiliqué, à marge cannelée et festonnée. Des lames crème espacées descendent sur le pied grêle, plus sombre au sommet. Il pousse sur la tourbe humide, les mousses et le bois pourri."
summary:
  en: ["Tiny straw cap with a navel and scalloped edge", "Green granules at the base", "On peat or rotten wood"]
  fr: ["Minuscule chapeau paille, ombiliqué et festonné", "Granules verts à la base", "Sur tourbe ou bois pourri"]
lookAlikes:
  - id: rickenella-fibula
    distinguishingFeature:
      en: "An orange cap on a long, hair-thin stem."
      fr: "Un chapeau orange sur un long pied filiforme."
    reverseFeature:
      en: "A straw cap, a short stem and green granules."
      fr: "Un chapeau paille, un pied court et des granules verts."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [decurrent]
  latex: [none]
  volva: [none]
  cap-margin: [striate]
  spore-print: [white]
  cap-color: [yellow, light-brown, white]
  host-tree: [spruce, pine, birch, grassland]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-color: [brown, yellow, white]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [white, yellow]
  gill-spacing: [distant]
  cap-shape: [funnel, convex]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: umbilicate, diameter: 1.4, colors: ['#b09868', '#d0bc8c', '#e0d4ac'], features: [grooved] }
  hymenophore: { color: '#e8dcb4', attachment: decurrent, spacing: distant }
  stipe: { height: 1.8, width: 0.16, colors: ['#a08870', '#d4c49c'] }
