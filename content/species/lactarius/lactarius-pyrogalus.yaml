id: lactarius-pyrogalus
edition: full
sciName: Lactarius pyrogalus
authority: "(Bull.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Lactarius hortensis]
commonNames:
  en: [Fiery Milkcap]
  fr: [Lactaire à lait brûlant]
  it: []
  de: [Hasel-Milchling, Scharfer Haselmilchling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1031
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "The milk is among the most burning of all, and irritates the stomach."
  fr: "Son lait, l’un des plus brûlants qui soient, irrite l’estomac."
description:
  en: >-
    The greasy cap, 4 to 10 cm wide, is a dingy grey-brown with olive or yellowish tints and only vague zones. Its widely spaced gills become a rich ochre-orange. The pale stem tapers downwards. The abundant white milk is fiercely hot and dries as greenish beads. It grows with hazel, in coppices, hedges and gardens, in late summer and autumn.
  fr: >-
    Le chapeau gras, de 4 à 10 cm, est d’un gris-brun terne nuancé d’olive ou de jaunâtre, à zones indistinctes. Les lames, très espacées, deviennent d’un ocre orangé soutenu. Le pied pâle s’atténue vers le bas. Le lait blanc, abondant et brûlant, sèche en perles verdâtres. Il accompagne les noisetiers dans les taillis, haies et jardins, en fin d’été et en automne.
summary:
  en: ["Dingy grey-brown cap", "Widely spaced ochre gills", "Under hazel"]
  fr: ["Chapeau gris-brun terne", "Lames ocre très espacées", "Sous noisetiers"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, olive]
  host-tree: [hornbeam]
  cap-surface: [viscid, dry, zoned]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, gray, brown]
  stipe-width: [over-10, 3-to-10]
  gill-color: [yellow, orange]
  spore-print: [yellow]
  smell: [fruity, mild]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [distant]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 7, colors: ['#888068', '#a8a084'], features: [viscid] }
  hymenophore: { color: '#dcb470', attachment: subdecurrent, latex: '#f6f3ea', spacing: distant }
  stipe: { height: 4.8, width: 1.3, colors: ['#d4ccb4'], shape: tapering }
