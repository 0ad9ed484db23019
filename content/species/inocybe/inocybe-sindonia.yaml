id: inocybe-sindonia
edition: full
sciName: Inocybe sindonia
authority: "(Fr.) P. Karst."
family: Inocybaceae
order: Agaricales
synonyms: [Inocybe eutheles, Inocybe commutabilis, Inocybe kuehneri]
commonNames:
  en: [Beige Fibrecap]
  fr: [Inocybe beige rose]
  it: []
  de: [Strohfarbener Risspilz, Wolligfädiger Rißpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 573
fruitingMonths: [9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Contains muscarine, with sweating and a slow pulse within 2 hours. Severe poisoning is possible: the Danish list rates it deadly."
  fr: "Contient de la muscarine : sueurs et pouls ralenti dans les 2 heures. Une intoxication grave est possible : la liste danoise le classe mortel."
description:
  en: >-
    A pale autumn fibrecap of conifer plantations. The ivory to beige cap, 2 to 6 cm wide, is softly felted and broadly bossed, with veil threads on its edge when young. The gills stay pale for a long time before turning clay brown. The long whitish stem, often faintly pink at the top, has no true bulb. Certain identification needs a microscope.
  fr: >-
    Inocybe pâle et automnal des plantations de conifères. Chapeau de 2 à 6 cm, ivoire à beige, doucement feutré, à large mamelon, bordé de restes de cortine dans la jeunesse. Les lames restent longtemps claires avant de virer à l’argile. Long pied blanchâtre, souvent un peu rosé au sommet, sans vrai bulbe. Le microscope est nécessaire à une détermination certaine.
summary:
  en: ["Felted ivory to beige cap", "Long pale stem", "Under conifers in autumn"]
  fr: ["Chapeau feutré ivoire à beige", "Long pied pâle", "Sous conifères en automne"]
lookAlikes:
  - id: tricholoma-scalpturatum
    distinguishingFeature:
      en: "Greyish scales, white gills that yellow, and white spores."
      fr: "Des mèches grisâtres, des lames blanches jaunissantes et une sporée blanche."
    reverseFeature:
      en: "Gills that end clay brown, and brown spores."
      fr: "Des lames finalement argile et une sporée brune."
  - id: inocybe-geophylla
    distinguishingFeature:
      en: "A smaller, smooth and silky cap."
      fr: "Un chapeau plus petit, lisse et soyeux."
    reverseFeature:
      en: "A larger, felted, beige cap."
      fr: "Un chapeau plus grand, beige et feutré."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [white, light-brown, yellow, gray]
  host-tree: [spruce, pine, larch, beech, oak, birch]
  flesh-color: [white]
  cap-surface: [fibrous, hairy, scaly]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [absent, cobweb]
  stipe-color: [white, brown, red]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, white, gray]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [umbonate, bell, convex]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [foul, mild, mealy]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 4, colors: ['#c9b48c', '#e0d4b8'], fibrils: '#b8a27a', features: [fringed] }
  hymenophore: { color: '#bfae90', attachment: notched, spacing: crowded }
  stipe: { height: 6.5, width: 0.6, colors: ['#e9dacb', '#ece5d4'] }
