id: pholiota-gummosa
edition: full
sciName: Pholiota gummosa
authority: "(Lasch) Singer"
family: Strophariaceae
order: Agaricales
synonyms: [Dryophila gummosa, Flammula gummosa]
commonNames:
  en: [Sticky Scalycap]
  fr: [Pholiote gommeuse]
  it: []
  de: [Strohblasser Schüppling, Gummischüppling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets]
franceRecordCount: 1018
fruitingMonths: [9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Of no value as food."
  fr: "Sans valeur alimentaire."
description:
  en: >-
    A pallid scalycap whose straw to cream cap, 3 to 6 cm wide, often has a greenish cast. It is sticky in the wet and dotted with faint, flat scales. The gills turn from pale yellow to brown. The flaky stem is rusty at the base. Tufts seem to spring from the ground, beside paths and in grass, but grow from buried broadleaf wood.
  fr: >-
    Pholiote pâle dont le chapeau paille à crème, de 3 à 6 cm, a souvent un reflet verdâtre. Visqueux par temps humide, il est ponctué de discrètes squamules apprimées. Lames jaune pâle puis brunes. Pied pelucheux, rouillé à la base. Les touffes semblent sortir de terre, au bord des chemins et dans l’herbe, mais naissent de bois de feuillus enfoui.
summary:
  en: ["Sticky greenish-straw cap", "Stem rusty at the base", "Tufts on buried wood"]
  fr: ["Chapeau visqueux paille verdâtre", "Pied rouillé à la base", "Touffes sur bois enfoui"]
lookAlikes:
  - id: pholiota-lenta
    distinguishingFeature:
      en: "A thickly slimy cap with white flecks, growing singly."
      fr: "Un chapeau très glutineux à flocons blancs, non cespiteux."
    reverseFeature:
      en: "A greenish-straw cap, in tufts."
      fr: "Un chapeau paille verdâtre, en touffes."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [yellow, white, olive, light-brown]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, grassland]
  flesh-color: [white, yellow, brown]
  cap-surface: [viscid, scaly]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [cobweb, absent]
  stipe-color: [white, yellow, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [wood, soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-color: [yellow, brown]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [scaly]
  smell: [mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 4.5, colors: ['#ccbc7c', '#dcd8a8'], scales: '#b8a068', features: [viscid] }
  hymenophore: { color: '#b8a064', attachment: adnate, spacing: crowded }
  stipe: { height: 6, width: 0.6, colors: ['#e6e0b8', '#cdb880', '#9c6030'], scales: '#dcd0a4' }
