id: clitocybe-quisquiliarum
edition: full
sciName: Clitocybe quisquiliarum
authority: "P. Specht"
family: Tricholomataceae
order: Agaricales
synonyms: [Clitocybe dealbata]
commonNames:
  en: [Ivory Funnel]
  fr: [Clitocybe blanchi, Clitocybe blanc-ivoire]
  it: []
  de: [Feld-Trichterling, Weißer Gifttrichterling, Weißer Trichterling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, taxref-v18, uib-bolets]
franceRecordCount: 784
fruitingMonths: [8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Causes muscarine poisoning, with heavy sweating, narrowed pupils and a slow heart, usually within 2 hours. It needs urgent medical care: funnels of this kind have, rarely, caused death."
  fr: "Provoque un syndrome muscarinien (sueurs profuses, myosis, cœur ralenti), en général dans les 2 heures. Il impose des soins urgents : de rares décès sont dus à des clitocybes de ce groupe."
description:
  en: >-
    Long known as Clitocybe dealbata, this small grassland funnel has a matt, ivory cap of 2 to 5 cm, flat then shallowly dished, with watery beige patches where rubbed. Its close, cream gills barely run down a slim, whitish stem. The smell is faint or somewhat mealy. It appears in groups in meadows and gardens in autumn; many authors merge it with the Fool’s Funnel.
  fr: >-
    Longtemps nommé Clitocybe dealbata, ce petit clitocybe praticole porte un chapeau de 2 à 5 cm, mat, blanc ivoire, plan puis un peu creusé, taché de beige au frottement. Lames serrées, crème, à peine décurrentes sur un pied mince et blanchâtre. Odeur faible ou subfarineuse. En groupes dans les prés et les jardins, en automne ; beaucoup d’auteurs le réunissent à Clitocybe rivulosa.
summary:
  en: ["Small, matt ivory cap with beige patches", "Close cream gills, barely decurrent", "In meadows and lawns"]
  fr: ["Petit chapeau ivoire mat, taché de beige", "Lames crème serrées, à peine décurrentes", "Dans les prés et les pelouses"]
lookAlikes:
  - id: clitocybe-rivulosa
    distinguishingFeature:
      en: "A pinker cap with concentric cracks; just as poisonous."
      fr: "Un chapeau plus carné, à gerçures concentriques ; tout aussi toxique."
    reverseFeature:
      en: "A more evenly ivory cap; intermediates are frequent."
      fr: "Un chapeau plus uniformément ivoire ; les intermédiaires sont fréquents."
  - id: marasmius-oreades
    distinguishingFeature:
      en: "A tan cap, distant gills and a stem that twists without breaking."
      fr: "Un chapeau ocre, des lames espacées et un pied qui se tord sans rompre."
    reverseFeature:
      en: "A chalky white cap and close gills running slightly down the stem."
      fr: "Un chapeau blanc crayeux et des lames serrées, un peu décurrentes."
  - id: clitopilus-prunulus
    distinguishingFeature:
      en: "Deeply decurrent gills that turn pink, and soft, crumbly flesh."
      fr: "Des lames très décurrentes, rosissantes, et une chair tendre, friable."
    reverseFeature:
      en: "Barely decurrent cream gills, elastic flesh and a white spore print."
      fr: "Des lames crème peu décurrentes, une chair élastique et une sporée blanche."
  - id: cuphophyllus-virgineus
    distinguishingFeature:
      en: "Distant, waxy gills arching far down the stem."
      fr: "Des lames espacées, cireuses, arquées et longuement décurrentes."
    reverseFeature:
      en: "Close, thin gills under a powdery-looking cap."
      fr: "Des lames minces et serrées sous un chapeau pruineux."
  - id: tricholoma-terreum
    isExpertOnly: true
    distinguishingFeature:
      en: "A dark, felted, mouse-grey cap and notched greyish gills."
      fr: "Un chapeau gris souris, sombre et feutré, et des lames grisâtres échancrées."
    reverseFeature:
      en: "A small, smooth, matt ivory cap, and gills broadly attached or barely decurrent."
      fr: "Un petit chapeau lisse, ivoire mat, et des lames adnées ou à peine décurrentes."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown, gray]
  host-tree: [grassland, other-broadleaf, oak, birch, pine]
  cap-surface: [dry]
  cap-diameter: [under-6]
  gill-color: [white, yellow, pink]
  gill-spacing: [crowded]
  smell: [mild, mealy, fruity, foul]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-attachment: [decurrent, attached]
  cap-shape: [convex, funnel, umbonate]
  stipe-width: [3-to-10, under-3]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 3.4, colors: ['#e6dcc8','#f0ebdf'], mottle: '#d8c5aa', features: [wavy] }
  hymenophore: { color: '#ece4d0', attachment: subdecurrent, spacing: crowded }
  stipe: { height: 3.2, width: 0.45, colors: ['#ebe3d2'] }
