id: russula-fragilis
edition: full
sciName: Russula fragilis
authority: "(Fr.) Fr."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Fragile Brittlegill]
  fr: [Russule fragile, Russule fragile à centre noir]
  it: []
  de: [Wechselfarbiger Speitäubling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 2054
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Very acrid; it can cause stomach upset, like its relative the Sickener."
  fr: "Très âcre, elle peut causer des troubles digestifs, comme sa parente la russule émétique."
description:
  en: >-
    The thin cap, 2 to 6 cm wide, is very changeable: purple, pink, violet or olive, nearly always darker in the centre, with a lined edge. Under a lens the white gills show finely toothed edges. The white stem crumbles easily. The very acrid flesh smells of boiled sweets. It is common under oak, birch and conifers in autumn.
  fr: >-
    Le chapeau mince, de 2 à 6 cm, est très changeant : pourpre, rose, violet ou olive, presque toujours plus sombre au centre, à marge striée. À la loupe, les lames blanches montrent une arête finement denticulée. Le pied blanc s’émiette facilement. La chair, très âcre, sent le bonbon anglais. Elle est commune en automne sous chênes, bouleaux et conifères.
summary:
  en: ["Small purplish cap with a dark centre", "Finely toothed white gills", "Smell of boiled sweets"]
  fr: ["Petit chapeau violacé à centre sombre", "Lames blanches denticulées", "Odeur de bonbon anglais"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [purple, pink, red, olive, white]
  host-tree: [oak, birch, beech, pine, spruce, chestnut]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6]
  stipe-color: [white]
  stipe-width: [3-to-10, over-10]
  gill-color: [white]
  spore-print: [white]
  smell: [fruity, spicy]
  cap-margin: [striate, plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 4, colors: ['#3c3434', '#8c4c68', '#bc8898'], features: [viscid, striate] }
  hymenophore: { color: '#f2efe4', attachment: adnate, hasEqualGills: true }
  stipe: { height: 4.2, width: 0.9, colors: ['#f0ece0'] }
