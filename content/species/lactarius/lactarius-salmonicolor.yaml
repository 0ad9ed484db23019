id: lactarius-salmonicolor
edition: full
sciName: Lactarius salmonicolor
authority: "R. Heim & Leclair"
family: Russulaceae
order: Russulales
synonyms: [Lactarius laeticolor, Lactarius subsalmoneus]
commonNames:
  en: [Salmon Milkcap]
  fr: [Lactaire saumon, Lactaire sanguin du sapin, Lactaire couleur saumon]
  it: []
  de: [Weißtannen-Reizker, Lachsreizker]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1360
fruitingMonths: [8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked, though resinous and less valued than the milkcaps of pine woods."
  fr: "Comestible cuit, mais résineux et moins estimé que les lactaires des pins."
description:
  en: >-
    This large milkcap keeps its clear salmon-orange colour, with hardly any green even in age. The greasy cap, 6 to 15 cm wide, is narrowly zoned near the edge. Its orange milk slowly turns reddish brown. The stem is fairly long and marked with elongated, darker pits. It grows only with silver fir, mostly on chalky soil in the mountains.
  fr: >-
    Ce grand lactaire garde sa teinte orange saumoné, presque sans verdir, même âgé. Le chapeau gras, de 6 à 15 cm, est étroitement zoné vers le bord. Le lait orange devient lentement brun rougeâtre. Le pied, assez long, est marqué de fossettes allongées plus foncées. Il ne pousse qu’avec le sapin blanc, surtout en montagne et sur sol calcaire.
summary:
  en: ["Salmon-orange cap that hardly greens", "Orange milk", "Under silver fir"]
  fr: ["Chapeau orange saumoné à peine verdissant", "Lait orange", "Sous sapins blancs"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [orange]
  host-tree: [spruce]
  cap-surface: [viscid, zoned, dry]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-color: [orange]
  stipe-width: [over-10]
  gill-color: [orange]
  spore-print: [white, yellow]
  smell: [fruity, mild]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [orange-red, white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded]
  latex: [orange-red]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [pitted, smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 11, colors: ['#e49444', '#ecac68'], features: [viscid], zones: '#dc8438' }
  hymenophore: { color: '#eca460', attachment: subdecurrent, latex: '#e8701c', spacing: crowded }
  stipe: { height: 6.5, width: 2.2, colors: ['#eca868'], pits: '#d87830' }
  flesh: { color: '#f0d4a8', change: '#dc7430' }
