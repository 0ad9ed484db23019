id: rhodocollybia-butyracea
edition: full
sciName: Rhodocollybia butyracea
authority: "(Bull.) Lennox"
family: Omphalotaceae
order: Agaricales
synonyms: [Agaricus butyraceus, Collybia butyracea]
commonNames:
  en: [Butter Cap]
  fr: [Collybie beurrée, Collybie gris de corne]
  it: []
  de: [Butterrübling, Horngrauer Rübling, Kastanienroter Rübling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 4121
fruitingMonths: [9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Rated edible by some sources and inedible by others; watery and of no culinary worth."
  fr: "Donnée comestible par certaines sources et non par d’autres ; aqueuse et sans intérêt culinaire."
description:
  en: >-
    The bossed cap, 3 to 8 cm wide, feels greasy, as if buttered. It is red-brown or horn grey when moist and dries much paler, often keeping a dark centre. The crowded white gills are almost free, with finely uneven edges. The streaked stem swells into a spongy, club-shaped base covered in white down. It is very common in conifer and broadleaf litter in autumn and early winter.
  fr: >-
    Le chapeau, mamelonné, de 3 à 8 cm, est gras au toucher, comme beurré. Brun-roux ou gris de corne par temps humide, il pâlit beaucoup en séchant, le centre restant souvent sombre. Lames blanches, serrées, presque libres, à arête finement érodée. Le pied, strié, se renfle en une massue spongieuse couverte de duvet blanc. Très commune dans la litière des conifères et des feuillus, en automne et en début d’hiver.
summary:
  en: ["Greasy, bossed cap", "Crowded white gills", "Spongy, club-shaped stem base"]
  fr: ["Chapeau gras et mamelonné", "Lames blanches serrées", "Base du pied en massue spongieuse"]
lookAlikes:
  - id: rhodocollybia-prolixa
    distinguishingFeature:
      en: "An evenly red-brown cap and a pale stem that is not club-shaped."
      fr: "Un chapeau uniformément brun-roux et un pied pâle, non clavé."
    reverseFeature:
      en: "A cap that dries pale, and a swollen, spongy base."
      fr: "Un chapeau pâlissant et une base renflée, spongieuse."
  - id: ampulloclitocybe-clavipes
    distinguishingFeature:
      en: "Gills running well down the stem."
      fr: "Des lames nettement décurrentes."
    reverseFeature:
      en: "Almost free gills and a greasy cap."
      fr: "Des lames presque libres et un chapeau gras."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, dark-brown, gray, white]
  host-tree: [oak, beech, hornbeam, chestnut, birch, other-broadleaf, alder, poplar, spruce, pine, larch]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry, viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [brown, gray]
  stipe-shape: [swollen]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [attached, free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex]
  cap-margin: [plain, striate]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white, pink, yellow]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 5.5, colors: ['#6c5038','#b4a084','#8e765a'], features: [hygrophanous, viscid] }
  hymenophore: { color: '#eee9dc', attachment: notched, spacing: crowded }
  stipe: { height: 6.5, width: 0.9, colors: ['#b8a488','#8a6c50'], shape: club, mycelium: '#eee8dc' }
