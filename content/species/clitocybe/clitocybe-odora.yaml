id: clitocybe-odora
edition: full
sciName: Clitocybe odora
authority: "(Bull.) P. Kumm."
family: Tricholomataceae
order: Agaricales
synonyms: [Collybia odora, Agaricus anisatus]
commonNames:
  en: [Aniseed Funnel]
  fr: ["Clitocybe anisé", "Clitocybe odorant"]
  it: []
  de: [Grüner Anis-Trichterling]
  es: ["Anisada"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 40
fruitingMonths: [8, 9, 10, 11]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Used cooked, never raw, in small amounts, as a flavouring. Take only clearly blue-green specimens, since faded ones resemble funnels that contain muscarine."
  fr: "S’emploie cuit, jamais cru, en petite quantité, comme condiment. Ne prenez que les exemplaires nettement bleu-vert : décolorés, ils ressemblent à des clitocybes à muscarine."
description:
  en: >-
    Often smelt before it is seen, this funnel has a powerful aniseed scent. The smooth cap, 3 to 8 cm wide, is blue-green, fading to grey or cream, and rounded then flat with a wavy edge. The paler gills are broadly attached or slightly decurrent, and the stem has a downy white base. It grows in small groups in beech, oak and spruce litter.
  fr: >-
    On le sent souvent avant de le voir, tant son parfum d’anis est puissant. Chapeau lisse de 3 à 8 cm, bleu-vert, pâlissant vers le gris ou le crème, convexe puis plan, à marge ondulée. Lames plus claires, adnées ou un peu décurrentes ; pied à base feutrée de blanc. En petits groupes dans la litière des hêtres, des chênes et des épicéas.
summary:
  en: ["Powerful aniseed smell", "Dry, blue-green cap", "No ring"]
  fr: ["Puissante odeur d’anis", "Chapeau sec, bleu-vert", "Pas d’anneau"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [olive, blue, gray, white]
  host-tree: [beech, oak, spruce, birch, pine, hornbeam, chestnut]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  gill-color: [white, olive, gray]
  gill-spacing: [crowded, distant]
  smell: [aniseed]
  stipe-color: [green, white, gray]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  gill-attachment: [attached, decurrent]
  cap-shape: [convex, umbonate, funnel]
  stipe-width: [3-to-10, over-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white, pink]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 6, colors: ['#6f938c','#8fb0a6','#b2c6ba'], features: [wavy] }
  hymenophore: { color: '#ccd6c4', attachment: subdecurrent }
  stipe: { height: 5, width: 0.8, colors: ['#bccbbc'], mycelium: '#f0eee6' }
