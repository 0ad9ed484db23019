id: agaricus-litoralis
edition: full
sciName: Agaricus litoralis
authority: "(Wakef. & A. Pearson) Pilát"
family: Agaricaceae
order: Agaricales
synonyms: [Agaricus spissicaulis, Agaricus biberi, Agaricus maskae, Psalliota spissa]
commonNames:
  en: ["Coastal Mushroom"]
  fr: [Agaric épais, Agaric littoral, Psalliote épaisse]
  it: []
  de: [Strand-Egerling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 50
fruitingMonths: [5, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "No consulted source rates it, and it is hard to tell from rooting relatives that upset the stomach."
  fr: "Aucune source consultée ne l’évalue, et il se distingue mal d’agarics radicants indigestes."
description:
  en: "A squat, firm mushroom whose whitish to greyish-buff cap, 5 to 13 cm across, flattens and often sinks in the middle. The gills are pink, then dark brown. The short, thick stem has a narrow ring and a swollen base, usually with mycelial cords. The flesh flushes faintly pinkish brown. It grows half buried in dunes and dry, sandy grassland, inland as well as by the sea."
  fr: "Agaric trapu et ferme, à chapeau de 5 à 13 cm, blanchâtre à beige grisâtre, aplati et souvent déprimé au centre. Lames roses, puis brun foncé. Le pied, court et épais, porte un anneau étroit ; sa base renflée émet ordinairement des cordons mycéliens. La chair se teinte faiblement de brun rosé. À demi enfoui dans les dunes et les pelouses sèches et sableuses, y compris loin des côtes."
summary:
  en: ["Squat, greyish-white cap", "Short, thick stem with cords", "In dry, sandy grass"]
  fr: ["Chapeau trapu blanc grisâtre", "Pied court et épais, à cordons", "Pelouses sèches et sableuses"]
traits:
  hymenophore: [gills]
  cap-color: [white, gray, light-brown]
  host-tree: [grassland]
  flesh-color-change: [pink-red, none]
  flesh-color: [white]
  cap-surface: [dry, scaly, cracked]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white]
  stipe-shape: [swollen, cylindrical, rooting]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [pink, gray, brown, black]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  cap-margin: [plain]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mild, aniseed]
  spore-print: [black, brown]
  ring-type: [skirt, narrow, sliding]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 9, colors: ['#d2c6b0', '#eae4d6'] }
  hymenophore: { color: '#866058', youngColor: '#dcb8b2', attachment: free, spacing: crowded }
  stipe: { height: 5, width: 2.2, colors: ['#eee8da'], shape: club, ring: band }
  flesh: { change: '#dcbca8' }
