id: gyroporus-cyanescens
edition: lite
sciName: Gyroporus cyanescens
authority: "(Bull.) Quél."
family: Gyroporaceae
order: Boletales
synonyms: [Boletus cyanescens]
commonNames:
  en: [Cornflower Bolete]
  fr: [Bolet indigotier, Bolet bleuissant]
  it: []
  de: [Kornblumenröhrling, Kornblumen-Blasssporröhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 248
fruitingMonths: [7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "A good edible once cooked, when the blue fades. It is uncommon and declining in several countries, so it is often better left."
  fr: "Bon comestible, dont le bleu disparaît à la cuisson. Peu commun et en régression dans plusieurs pays, il mérite souvent d’être épargné."
description:
  en: >-
    A pale, straw-coloured bolete that turns vivid cornflower blue wherever it is cut or bruised. The dry cap, 5
    to 12 cm wide, is cream to ochre and roughly felted or shaggy. The small pores are white, then pale yellow.
    The stout stem is smooth at the top and felted below, often with a faint ridge between; inside its brittle
    rind it soon becomes chambered. The white flesh blues within seconds and has little smell. It grows in summer
    and autumn on poor, acid sand with birch, beech, oak or pine, often along tracks.
  fr: >-
    Ce bolet pâle, couleur de paille, se teinte d’un magnifique bleu de bleuet à la moindre blessure. Chapeau de 5
    à 12 cm, sec, crème à ochracé, grossièrement feutré ou pelucheux. Pores petits, blancs puis jaune pâle. Le
    pied, robuste, lisse au sommet et feutré en dessous, avec souvent un léger bourrelet à la limite, devient vite
    caverneux sous son écorce cassante. Chair blanche, bleuissant en quelques secondes, presque inodore. Été et
    automne, sur les sables pauvres et acides, sous bouleaux, hêtres, chênes ou pins, volontiers au bord des
    chemins.
summary:
  en: ["White flesh that turns cornflower blue at once", "Straw-coloured, roughly felted cap", "Chambered, brittle stem"]
  fr: ["Chair blanche virant aussitôt au bleu de bleuet", "Chapeau paille, grossièrement feutré", "Pied caverneux et cassant"]
lookAlikes:
  - id: gyroporus-castaneus
    distinguishingFeature:
      en: "A chestnut cap and stem, and flesh that stays white."
      fr: "Un chapeau et un pied châtains, une chair restant blanche."
    reverseFeature:
      en: "A straw-coloured cap and flesh that turns vivid blue."
      fr: "Un chapeau paille et une chair virant au bleu vif."
traits:
  hymenophore: [pores]
  cap-color: [white, yellow, light-brown]
  pore-color: [white, yellow]
  pore-bruising: [blue]
  stipe-ornament: [plain]
  host-tree: [birch, beech, oak, pine, chestnut, spruce]
  flesh-color-change: [strong-blue, weak-blue]
  flesh-color: [white]
  pore-size: [fine]
  cap-surface: [dry, scaly]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-color: [white, yellow, brown]
  stipe-shape: [swollen, cylindrical]
  stipe-base-flesh: [same]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle, fleshy]
  woodland-type: [broadleaf, conifer]
  flesh-change-zone: [everywhere]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [blue-black, none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [pale]
  stipe-structure: [rind]
morphology:
  cap: { diameter: 8.5, heightRatio: 0.58, waviness: 0.9, colors: ['#c4b07c', '#d2c092', '#dfd2ac'], mottleColor: '#b8a068', velvet: 1, fibrils: 0.7 }
  hymenophore: { kind: pores, youngColor: '#f4f0de', color: '#eae2b8', marginColor: '#efe8cc', tubeColor: '#e6deb4', bruiseColor: '#3458a8', poreSize: 0.06, angularity: 0.2, bulge: 0.07 }
  stipe: { height: 7.5, radii: [1.1, 1.3, 1.6, 1.75, 1.35], colors: ['#ece4c8', '#dccc9c', '#d0bc84', '#c8b27c'], isHollow: true, streaks: { color: '#b8a068', strength: 0.3 } }
  flesh: { color: '#f5f1e4', pigments: [], changes: [{ zone: all, color: '#3560b8', strength: 0.92 }, { zone: tubes, color: '#5074b0', strength: 0.7 }] }
