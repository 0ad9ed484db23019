id: pholiota-flammans
edition: full
sciName: Pholiota flammans
authority: "(Batsch) P. Kumm."
family: Strophariaceae
order: Agaricales
synonyms: [Dryophila flammans, Hypodendrum flammans, Pholiota flammuloides, Pholiota kauffmaniana]
commonNames:
  en: [Flaming Scalycap]
  fr: [Pholiote couleur feu, Pholiote incandescente, Pholiote petite flamme]
  it: []
  de: [Feuer-Schüppling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 677
fruitingMonths: [8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Its edibility is not established, and it is somewhat bitter."
  fr: "Sa comestibilité n’est pas établie, et elle est un peu amère."
description:
  en: >-
    Brilliant yellow throughout, this scalycap has a dry, yellow-orange cap of 3 to 8 cm set with upturned sulphur-yellow scales, paler than the ground. The same scales clothe the stem up to a ragged ring. The crowded gills are yellow, then rusty, and the flesh is yellow. It grows singly or in small tufts on rotting conifer wood in summer and autumn.
  fr: >-
    Entièrement d’un jaune éclatant, cette pholiote a un chapeau sec, jaune orangé, de 3 à 8 cm, hérissé d’écailles jaune soufre plus claires que le fond. Les mêmes écailles vêtent le pied jusqu’à un anneau déchiqueté. Lames serrées, jaunes puis rouille ; chair jaune. Isolée ou en petites touffes sur bois pourri de conifères, en été et en automne.
summary:
  en: ["Flame-yellow dry cap", "Sulphur-yellow upturned scales", "On conifer wood"]
  fr: ["Chapeau sec jaune feu", "Écailles retroussées jaune soufre", "Sur bois de conifères"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [yellow, orange]
  host-tree: [spruce, pine]
  flesh-color: [yellow]
  cap-surface: [scaly]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [present, cobweb]
  stipe-color: [yellow, orange]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-color: [yellow, brown]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [scaly]
  smell: [mild]
  spore-print: [brown]
  ring-type: [narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5.5, colors: ['#dc8a1c', '#e6ae26'], scales: '#f0dc4c', scaleKind: erect }
  hymenophore: { color: '#dcb43a', attachment: adnate, spacing: crowded }
  stipe: { height: 7, width: 0.8, colors: ['#ecd040', '#e0ac2c'], ring: band, ringColor: '#e6c64a', scales: '#f0da48' }
  flesh: { color: '#ecd452' }
