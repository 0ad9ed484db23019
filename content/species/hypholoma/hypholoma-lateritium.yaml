id: hypholoma-lateritium
edition: full
sciName: Hypholoma lateritium
authority: "(Schaeff.) P. Kumm."
family: Strophariaceae
order: Agaricales
synonyms: [Hypholoma perplexum, Hypholoma sublateritium, Naematoloma sublateritium]
commonNames:
  en: [Brick Tuft, Brick Cap]
  fr: ["Hypholome couleur de brique"]
  it: []
  de: [Ziegelroter Schwefelkopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 2079
fruitingMonths: [9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Eaten in Japan and North America, but European lists rate it poisonous: it can cause stomach upset."
  fr: "Consommé au Japon et en Amérique du Nord, il est tenu pour toxique en Europe : il peut causer des troubles digestifs."
description:
  en: >-
    The fleshiest of the tufts has a brick-red cap, 4 to 10 cm wide, paler at the edge where wisps of veil cling. Its gills turn from pale yellow to olive-grey and then purple-brown. The firm stem is cream above and rusty below, with a cobwebby zone. It clusters on stumps and roots of oak, beech and other broadleaf trees, rarely conifers, late into autumn.
  fr: >-
    Le plus charnu des hypholomes montre un chapeau rouge brique de 4 à 10 cm, plus pâle à la marge où s’accrochent des flocons de voile. Lames jaune pâle, puis gris olive et brun violacé. Pied ferme, crème en haut, rouille en bas, à zone cortinale. En touffes sur souches et racines de chênes, hêtres et autres feuillus, rarement de conifères, tard en automne.
summary:
  en: ["Brick-red cap with a pale, wispy edge", "Olive-grey gills", "Tufts on broadleaf stumps"]
  fr: ["Chapeau brique à marge pâle floconneuse", "Lames gris olive", "Touffes sur souches de feuillus"]
lookAlikes:
  - id: hypholoma-capnoides
    isExpertOnly: true
    distinguishingFeature:
      en: "A smaller ochre cap and pure grey gills, on conifers."
      fr: "Un chapeau ocre plus petit et des lames d’un gris pur, sur conifères."
    reverseFeature:
      en: "A brick-red cap that can fade, and gills tinged yellow or olive; it sometimes grows on conifers too."
      fr: "Un chapeau brique pouvant pâlir et des lames teintées de jaune ou d’olive ; il vient parfois aussi sur conifères."
  - id: hypholoma-fasciculare
    distinguishingFeature:
      en: "A thin, sulphur-yellow cap and greenish gills."
      fr: "Un chapeau mince, jaune soufre, et des lames verdâtres."
    reverseFeature:
      en: "A fleshy brick-red cap and paler flesh."
      fr: "Un chapeau charnu, rouge brique, et une chair plus pâle."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [red, orange, light-brown, yellow]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, spruce]
  flesh-color: [white, yellow, brown]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6]
  stipe-ring: [cobweb, absent]
  stipe-color: [yellow, brown, white]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [wood, soil]
  clustering: [tufted]
  flesh-texture: [fleshy]
  gill-color: [gray, yellow, olive, black, white]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7, colors: ['#a3452a', '#b9633a', '#dfbf88'], features: [fringed] }
  hymenophore: { color: '#96906c', attachment: adnate, spacing: crowded }
  stipe: { height: 9, width: 1.1, colors: ['#e6dab0', '#c79a5e', '#8c4c2a'], ring: zone, ringColor: '#6c5a50' }
  flesh: { color: '#e6d9ae' }
