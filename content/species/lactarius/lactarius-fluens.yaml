id: lactarius-fluens
edition: full
sciName: Lactarius fluens
authority: "Boud."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Nimbus Milkcap]
  fr: [Lactaire pisse-lait]
  it: []
  de: [Braunfleckender Milchling]
  es: []
references: [dgfm-taxref, fongibase, fungid, taxref-v18]
franceRecordCount: 364
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Bitter, then acrid, and not rated by the lists consulted."
  fr: "Amer puis âcre, et non évalué par les listes consultées."
description:
  en: >-
    Sturdier and less slimy than the Beech Milkcap, it has an olive to grey-brown cap 5 to 12 cm wide, usually zoned and bordered by a whitish rim. The cream gills slowly bruise brown and bleed very abundant white milk. The stem is pale and stains brownish. It grows under beech and hornbeam, preferring richer, chalky soils.
  fr: >-
    Plus robuste et moins visqueux que le lactaire muqueux, il a un chapeau olive à gris-brun de 5 à 12 cm, d’ordinaire zoné et bordé d’un liseré blanchâtre. Les lames crème se tachent lentement de brun et laissent couler un lait blanc très abondant. Le pied pâle se salit de brunâtre. Il vient sous hêtres et charmes, de préférence en sol riche et calcaire.
summary:
  en: ["Zoned olive cap with a pale rim", "Cream gills bruising brown", "Very abundant milk"]
  fr: ["Chapeau olive zoné à liseré pâle", "Lames crème tachées de brun", "Lait très abondant"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [olive, gray, dark-brown, light-brown]
  host-tree: [beech, hornbeam]
  cap-surface: [zoned, viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, gray, brown]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [white, yellow]
  smell: [mild]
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
  gill-spacing: [crowded]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 8.5, colors: ['#5c6048', '#6c7054', '#747858', '#84846c', '#d8d4bc'], zones: '#5c5c44' }
  hymenophore: { color: '#eadcb8', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded, spots: '#8c7050' }
  stipe: { height: 5, width: 1.9, colors: ['#d0c8ac'] }
