id: lepiota-aspera
edition: full
sciName: Lepiota aspera
authority: "(Fr.) Quél."
family: Agaricaceae
order: Agaricales
synonyms: [Echinoderma asperum, Cystolepiota aspera, Cystolepiota acutesquamosa, Echinoderma acutesquamosum, Lepiota acutesquamosa, Lepiota friesii]
commonNames:
  en: [Freckled Dapperling]
  fr: ["Lépiote à écailles aiguës", "Lépiote épineuse"]
  it: []
  de: [Spitzschuppiger Schirmling, Spitzschuppiger Stachelschirmling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 835
fruitingMonths: [8,9,10,11]
edibility: toxic
edibilityNote:
  en: "Causes stomach upset and, with alcohol, flushing and palpitations, even when the drink is taken long after the meal."
  fr: "Provoque des troubles digestifs et, avec l’alcool, rougeurs et palpitations, même si celui-ci est bu longtemps après le repas."
description:
  en: "Large for a dapperling, at 6 to 15 cm, it has a brown cap studded with dark, pointed warts that rub off. The white gills are very crowded and often forked. A soft, cottony skirt edged with brown warts hangs on the stem, above a slight bulb. The smell is sharp and rubbery. It likes rich, disturbed ground beside woodland paths and in gardens, often among nettles."
  fr: "Grande pour une lépiote, avec ses 6 à 15 cm, elle a un chapeau brun hérissé de verrues coniques sombres et caduques. Lames blanches, très serrées, souvent fourchues. Un anneau ample et cotonneux, bordé de verrues brunes, pend sur le pied un peu bulbeux. Odeur forte, de scléroderme. Elle aime les sols riches et remués, au bord des chemins et dans les jardins, souvent parmi les orties."
summary:
  en: ["Pointed brown warts", "Very crowded, forked gills", "Cottony ring and rubbery smell"]
  fr: ["Verrues brunes pointues", "Lames très serrées, fourchues", "Anneau cotonneux, odeur de caoutchouc"]
lookAlikes:
  - id: macrolepiota-procera
    distinguishingFeature:
      en: "Flat scales, a snakeskin stem and a sliding ring."
      fr: "Des écailles plates, un pied chiné et un anneau coulissant."
    reverseFeature:
      en: "Pointed warts, a soft fixed ring and a rubbery smell."
      fr: "Des verrues pointues, un anneau mou et fixe, une odeur de caoutchouc."
  - id: amanita-rubescens
    distinguishingFeature:
      en: "Flat, pale patches and reddening flesh."
      fr: "Des plaques pâles et une chair rougissante."
    reverseFeature:
      en: "Pointed warts, a soft fixed ring and a rubbery smell."
      fr: "Des verrues pointues, un anneau mou et fixe, une odeur de caoutchouc."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, dark-brown, orange, white]
  host-tree: [other-broadleaf, poplar, alder, oak, beech, chestnut, hornbeam, birch, spruce, pine, grassland]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [scaly, warty]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [present, absent, cobweb]
  stipe-color: [white, brown]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none, rimmed-bulb]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [scaly, smooth]
  smell: [chemical, foul]
  spore-print: [white]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 10, colors: ['#8e6038', '#bf9868', '#dcc6a0'], scales: '#573620', scaleKind: erect }
  hymenophore: { color: '#f2eee0', attachment: free, spacing: crowded }
  stipe: { height: 9, width: 1.4, colors: ['#ece2ce', '#c8aa84'], shape: bulb, ring: skirt }
