id: russula-vesca
edition: full
sciName: Russula vesca
authority: "Fr."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [The Flirt]
  fr: [Russule vieux-rose, Russule comestible]
  it: []
  de: [Speise-Täubling, Fleischroter Speisetäubling]
  es: [Rúsula comestible]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 2468
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "One of the best brittlegills, firm and nutty once cooked."
  fr: "L’une des meilleures russules, ferme, à saveur de noisette une fois cuite."
description:
  en: >-
    The cap, 5 to 10 cm across, is the colour of cooked ham, pinkish to brownish wine. Its skin often stops just short of the edge, baring the ends of the gills. These are white, crowded and forked near the stem, and spot with rust, as does the firm, tapering stem. The flesh is mild. It appears from June under oak and beech.
  fr: >-
    Le chapeau, de 5 à 10 cm, est couleur de jambon cuit, vieux rose à brun vineux. Sa cuticule, souvent trop courte, découvre l’extrémité des lames. Celles-ci, blanches, serrées et fourchues près du pied, se piquent de rouille, tout comme le pied ferme et atténué à la base. Chair douce. Elle paraît dès juin sous les chênes et les hêtres.
summary:
  en: ["Ham-pink cap", "Skin stopping short of the edge", "White gills with rusty spots"]
  fr: ["Chapeau couleur jambon", "Cuticule trop courte à la marge", "Lames blanches piquées de rouille"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [pink, light-brown, red, purple]
  host-tree: [oak, beech, chestnut, birch, pine, spruce]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white]
  stipe-width: [over-10]
  gill-color: [white]
  spore-print: [white]
  smell: [mild]
  cap-margin: [plain, striate]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached, decurrent]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 8, colors: ['#a8806c', '#b07870', '#c49c94'] }
  hymenophore: { color: '#f1ecdc', attachment: adnate, hasEqualGills: true, spacing: crowded }
  stipe: { height: 5.5, width: 2, colors: ['#f0ece0', '#e4d8bc'], shape: tapering }
