id: clitopilus-prunulus
edition: full
sciName: Clitopilus prunulus
authority: "(Scop.) P. Kumm."
family: Entolomataceae
order: Agaricales
synonyms: [Paxillopsis prunulus, Paxillus prunulus, Clitopilus orcella]
commonNames:
  en: [The Miller, Sweetbread Mushroom]
  fr: [Meunier, Clitopile petite prune, Clitopile pruineux]
  it: []
  de: [Mehlräsling, Großer Mehl-Räsling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 3394
fruitingMonths: [7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Delicate when cooked, but for experienced pickers only: it closely resembles dangerous white funnels that contain muscarine."
  fr: "Délicat une fois cuit, mais réservé aux cueilleurs avertis : il ressemble beaucoup aux dangereux clitocybes blancs à muscarine."
description:
  en: "The white to pale grey cap, 3 to 10 cm wide, feels like kid leather and becomes wavy and sunken, with an inrolled edge. Crowded gills run down the short, often off-centre stem and turn from white to pink. The soft flesh breaks easily and smells strongly of fresh dough. It grows in open woods and grassy edges from summer, often near ceps."
  fr: "Le chapeau blanc à gris pâle, de 3 à 10 cm, doux comme une peau de chevreau, se creuse et ondule, à marge enroulée. Les lames serrées, décurrentes sur un pied court souvent excentré, passent du blanc au rose. La chair tendre et cassante sent fortement la pâte fraîche. Dans les bois clairs et les lisières herbeuses dès l’été, souvent près des cèpes."
summary:
  en: ["Matt white, suede-like cap", "Pinkish gills running down the stem", "Strong smell of fresh dough"]
  fr: ["Chapeau blanc mat, comme du daim", "Lames rosées décurrentes", "Forte odeur de pâte fraîche"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central, lateral-or-absent]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy, brittle]
  gill-attachment: [decurrent]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [pink]
  cap-color: [white, gray]
  host-tree: [oak, beech, chestnut, hornbeam, birch, spruce, pine]
  flesh-color: [white]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  gill-color: [pink, white]
  gill-spacing: [crowded]
  cap-shape: [funnel, convex]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [mealy]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 7, colors: ['#dcd8cc', '#ece8de'], features: [velvety, inrolled, wavy] }
  hymenophore: { color: '#e4c8b8', attachment: decurrent, spacing: crowded, youngColor: '#eee8dc' }
  stipe: { height: 3.5, width: 1.1, colors: ['#ece8dc'], shape: tapering }
