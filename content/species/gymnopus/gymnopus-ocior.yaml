id: gymnopus-ocior
edition: full
sciName: Gymnopus ocior
authority: "(Pers.) Antonín & Noordel."
family: Omphalotaceae
order: Agaricales
synonyms: [Collybia ocior, Agaricus ocior, Collybia extuberans, Collybia luteifolia, Collybia succinea]
commonNames:
  en: [Spring Toughshank]
  fr: [Collybie ambrée]
  it: []
  de: [Gelbblättriger Waldfreund-Rübling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 324
fruitingMonths: [4, 5, 6, 7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Its edibility has not been assessed apart from its relatives; do not eat."
  fr: "Sa comestibilité n’a pas été évaluée à part de ses voisines ; à ne pas consommer."
description:
  en: >-
    This dark member of the Russet Toughshank group appears from spring onwards. The smooth cap, 2 to 5 cm wide, is deep red-brown when moist, often with a pale rim, and is scarcely lined. The crowded gills are typically yellowish, though they can be whitish. The stem is smooth, hollow and amber. It grows in small groups in litter and woody debris under broadleaf trees or conifers.
  fr: >-
    Cette espèce sombre du groupe de la collybie des chênes paraît dès le printemps. Chapeau lisse de 2 à 5 cm, à peine strié, brun-rouge foncé par temps humide, souvent bordé de clair. Les lames, serrées, sont typiquement jaunâtres, parfois blanchâtres. Pied lisse, creux, ambré. Elle vient par petits groupes dans la litière et les débris ligneux, sous feuillus ou conifères.
summary:
  en: ["Dark red-brown cap with a pale rim", "Crowded yellowish gills", "Smooth amber stem"]
  fr: ["Chapeau brun-rouge bordé de clair", "Lames jaunâtres serrées", "Pied lisse ambré"]
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown, red, orange]
  host-tree: [oak, beech, hornbeam, chestnut, birch, other-broadleaf, alder, poplar, spruce, pine]
  flesh-color-change: [none]
  flesh-color: [white, yellow]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow, brown, orange]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [yellow, white]
  gill-attachment: [attached, free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex]
  cap-margin: [plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 3.8, colors: ['#62301e','#86482a','#c8a068'], features: [hygrophanous] }
  hymenophore: { color: '#e8d694', attachment: notched, spacing: crowded }
  stipe: { height: 5, width: 0.35, colors: ['#dcb86c','#bc8440'] }
