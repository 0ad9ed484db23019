id: macrocystidia-cucumis
edition: full
sciName: Macrocystidia cucumis
authority: "(Pers.) Joss."
family: Marasmiaceae
order: Agaricales
synonyms: [Macrocystis cucumis, Collybia mimica, Galeromycena mirabilis, Nolanea nigripes, Nolanea pisciodora]
commonNames:
  en: [Cucumber Cap]
  fr: [Naucorie à odeur de concombre, Macrocystidie à odeur de concombre]
  it: []
  de: [Gurkenschnitzling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 514
fruitingMonths: [4, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "No food use is recorded, and its fishy smell is off-putting; do not eat."
  fr: "Aucun usage alimentaire connu, et son odeur de poisson rebute ; à ne pas consommer."
description:
  en: >-
    The smell, halfway between cucumber and fish oil, is the best clue. The bell-shaped cap, 2 to 5 cm wide, is dark red-brown with a contrasting yellowish rim, and fades on drying. The gills turn from cream to pinkish ochre. The stiff stem is velvety and blackish brown, paler at the top. It grows in troops on wood chips and rich soil beside paths, chiefly in autumn.
  fr: >-
    Son odeur, entre concombre et huile de poisson, est le meilleur indice. Chapeau de 2 à 5 cm, en cloche, brun-rouge sombre bordé de jaunâtre, pâlissant par le sec. Les lames passent du crème à l’ocre rosé. Pied raide, velouté, brun noirâtre, plus clair au sommet. Elle vient en troupes sur les copeaux et la terre riche des bords de chemins, surtout en automne.
summary:
  en: ["Smell of cucumber and fish", "Dark cap with a pale rim", "Velvety, blackish stem"]
  fr: ["Odeur de concombre et de poisson", "Chapeau sombre à marge claire", "Pied noirâtre velouté"]
lookAlikes:
  - id: flammulina-velutipes
    distinguishingFeature:
      en: "Slimy orange caps tufted on wood, with no fishy smell."
      fr: "Des chapeaux orangés visqueux, en touffes sur le bois, sans odeur de poisson."
    reverseFeature:
      en: "A dry, dark cap and a fishy smell, on soil or wood chips."
      fr: "Un chapeau sec et sombre, une odeur de poisson, à terre ou sur copeaux."
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown, red, black]
  host-tree: [oak, beech, hornbeam, chestnut, birch, other-broadleaf, alder, poplar, spruce, grassland]
  flesh-color-change: [none]
  flesh-color: [brown]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [black, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, yellow, pink]
  gill-attachment: [attached, free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell, convex, umbonate]
  cap-margin: [striate, plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [velvety]
  smell: [fishy, mealy]
  spore-print: [pink, brown]
morphology:
  form: gilled
  ground: wood-chips
  cap: { shape: bell, diameter: 3.5, colors: ['#48241c','#74381f','#d0a864'], features: [velvety] }
  hymenophore: { color: '#dcc098', attachment: notched, spacing: crowded }
  stipe: { height: 5.5, width: 0.4, colors: ['#b08454','#46281e','#281c1a'], features: [velvety] }
  flesh: { color: '#8a6040' }
