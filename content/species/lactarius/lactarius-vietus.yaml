id: lactarius-vietus
edition: full
sciName: Lactarius vietus
authority: "(Fr.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Agaricus vietus, Lactarius paludestris]
commonNames:
  en: [Grey Milkcap]
  fr: [Lactaire fané, Lactaire à lait gris]
  it: []
  de: [Graufleckender Milchling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 463
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Acrid and thin-fleshed, and hard on the stomach."
  fr: "Âcre, peu charnu et indigeste."
description:
  en: >-
    The thin, sticky cap, 3 to 7 cm wide, is violet-grey to pinkish brown, fading with age and lacking zones. Its whitish gills become dull ochre, and the acrid white milk dries on them as grey beads and stains. The pale stem is soft and easily broken. It grows with birch on wet, acid ground, often in sphagnum.
  fr: >-
    Le chapeau mince et visqueux, de 3 à 7 cm, gris violacé à brun rosé, pâlit avec l’âge et n’est pas zoné. Les lames blanchâtres deviennent ocre terne, et le lait blanc, âcre, y sèche en perles et en taches grises. Le pied pâle est mou et se casse facilement. Il pousse avec les bouleaux sur sol acide et mouillé, souvent dans les sphaignes.
summary:
  en: ["Sticky violet-grey cap", "Milk drying grey on the gills", "Wet birch woods"]
  fr: ["Chapeau gris violacé visqueux", "Lait séchant en gris sur les lames", "Boulaies humides"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [gray, purple, light-brown, pink]
  host-tree: [birch]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, gray, brown]
  stipe-width: [3-to-10, over-10]
  gill-color: [white, yellow, gray]
  spore-print: [white]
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
  cap-shape: [funnel, convex, umbonate]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 5.5, colors: ['#94807c', '#b8a8a0'], features: [viscid] }
  hymenophore: { color: '#e8dcbc', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded, spots: '#909084' }
  stipe: { height: 5.5, width: 1, colors: ['#d8ccbc'] }
