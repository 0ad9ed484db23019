id: hypholoma-capnoides
edition: full
sciName: Hypholoma capnoides
authority: "(Fr.) P. Kumm."
family: Strophariaceae
order: Agaricales
synonyms: [Naematoloma capnoides, Psilocybe capnoides]
commonNames:
  en: ["Conifer Tuft"]
  fr: [Hypholome doux, Hypholome à lames enfumées, Hypholome à lames grises]
  it: []
  de: [Rauchblättriger Schwefelkopf, Graublättriger Schwefelkopf]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 959
fruitingMonths: [1, 2, 3, 4, 5, 9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "The cooked caps are eaten in central and northern Europe. Toxic Sulphur Tuft and the deadly Funeral Bell grow on the same stumps."
  fr: "Les chapeaux cuits sont consommés en Europe centrale et du Nord. L’hypholome en touffes, toxique, et la galère marginée, mortelle, fréquentent les mêmes souches."
description:
  en: >-
    Tufts of this species grow on conifer stumps, mostly in the cool months. The smooth cap, 2 to 6 cm wide, is ochre-yellow with a tawny centre. The gills start whitish and become smoke grey, then purplish grey, with no hint of green. The ringless stem is silky and pale at the top, rusty below. Its flesh is whitish to pale yellow.
  fr: >-
    Il forme des touffes sur les souches de conifères, surtout en saison fraîche. Chapeau lisse de 2 à 6 cm, jaune ocre à centre fauve. Les lames, blanchâtres, deviennent gris fumée puis gris violacé, sans trace de vert. Pied dépourvu d’anneau, pâle et soyeux au sommet, brun rouille vers le bas. Chair blanchâtre à jaune pâle.
summary:
  en: ["Smoke-grey gills without green", "Pale stem, rusty below", "Tufts on conifer stumps"]
  fr: ["Lames gris fumée sans vert", "Pied pâle à base rouille", "Touffes sur souches de conifères"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [yellow, orange, light-brown]
  host-tree: [spruce, pine, larch]
  flesh-color: [white, yellow]
  cap-surface: [dry, viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [absent, cobweb]
  stipe-color: [white, brown, yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-color: [gray, white, purple, black]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 4.5, colors: ['#c48a3e', '#d8b262', '#e3d09a'] }
  hymenophore: { color: '#9a9498', attachment: adnate, spacing: crowded }
  stipe: { height: 7, width: 0.6, colors: ['#e9e1c8', '#cdae76', '#8e5a30'] }
  flesh: { color: '#ebe2c2' }
