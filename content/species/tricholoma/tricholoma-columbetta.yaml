id: tricholoma-columbetta
edition: full
sciName: Tricholoma columbetta
authority: "(Fr.) P. Kumm."
family: Tricholomataceae
order: Agaricales
synonyms: [Tricholoma impolitum]
commonNames:
  en: ["Blue Spot Knight"]
  fr: [Colombette, Tricholome colombette]
  it: []
  de: [Seidiger Ritterling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 886
fruitingMonths: [8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Good cooked, but for experts only: deadly white amanitas grow in the same woods. Dig up the whole stem and reject anything with a ring or volva."
  fr: "Bon comestible cuit, réservé aux connaisseurs : des amanites blanches mortelles poussent dans les mêmes bois. Déterrez le pied entier et rejetez tout ce qui porte anneau ou volve."
description:
  en: >-
    A pure white knight with a satiny, radially silky cap of 5 to 10 cm, slightly sticky in rain and often marked with small pink or blue spots as it ages. The gills are white and notched. The fibrous stem, with no ring or volva, frequently has a blue-green stain at its base. It smells faintly of flour and grows with beech, oak and birch on acid soil.
  fr: >-
    Tricholome d’un blanc pur, à chapeau de 5 à 10 cm, satiné, soyeux radialement, un peu visqueux sous la pluie, souvent piqué de rose ou de bleu avec l’âge. Lames blanches, échancrées. Le pied, fibreux, sans anneau ni volve, est fréquemment taché de bleu-vert à la base. Faible odeur de farine. Sous hêtres, chênes et bouleaux, en sol acide.
summary:
  en: ["Satiny white cap, often spotted pink", "Blue-green stain at the stem base", "No ring or volva"]
  fr: ["Chapeau blanc satiné, souvent taché de rose", "Tache bleu-vert à la base du pied", "Ni anneau ni volve"]
lookAlikes:
  - id: tricholoma-album
    distinguishingFeature:
      en: "A matt, yellowing cap and a strong, sickly smell."
      fr: "Un chapeau mat, jaunissant, et une forte odeur écœurante."
    reverseFeature:
      en: "A satiny cap and only a faint mealy smell."
      fr: "Un chapeau satiné et une faible odeur de farine."
  - id: amanita-gemmata
    distinguishingFeature:
      en: "A yellowish cap with a lined edge and white patches, and a bulb at the base."
      fr: "Un chapeau jaunâtre à marge striée et plaques blanches, et un bulbe à la base."
    reverseFeature:
      en: "A satiny white cap with no scales or warts, notched gills, and no ring or bulb."
      fr: "Un chapeau blanc satiné, sans écailles ni verrues, des lames échancrées, ni anneau ni bulbe."
    isExpertOnly: true
  - id: amanita-solitaria
    distinguishingFeature:
      en: "Pointed warts on the cap, a ring and a warty, rooting bulb."
      fr: "Des verrues pointues sur le chapeau, un anneau et un bulbe radicant verruqueux."
    reverseFeature:
      en: "A satiny white cap with no scales or warts, notched gills, and no ring or bulb."
      fr: "Un chapeau blanc satiné, sans écailles ni verrues, des lames échancrées, ni anneau ni bulbe."
    isExpertOnly: true
  - id: entoloma-sinuatum
    distinguishingFeature:
      en: "Notched gills that are white or yellowish, then salmon pink, and a strong floury smell."
      fr: "Des lames échancrées, blanches ou jaunâtres puis rose saumon, et une forte odeur de farine."
    reverseFeature:
      en: "Gills that stay white, and a white spore print."
      fr: "Des lames restant blanches et une sporée blanche."
  - id: inocybe-geophylla
    distinguishingFeature:
      en: "A small cap, gills that turn clay brown and a spermatic smell."
      fr: "Un petit chapeau, des lames devenant brun argile et une odeur spermatique."
    reverseFeature:
      en: "A larger cap, and gills that stay white."
      fr: "Un chapeau plus grand et des lames restant blanches."
  - id: clitocybe-quisquiliarum
    isExpertOnly: true
    distinguishingFeature:
      en: "A small, flattish, matt ivory cap, and gills broadly attached or barely decurrent."
      fr: "Un petit chapeau assez plat, ivoire mat, et des lames adnées ou à peine décurrentes."
    reverseFeature:
      en: "A fleshy, satiny white cap, often spotted pink or blue, and notched gills."
      fr: "Un chapeau blanc charnu et satiné, souvent taché de rose ou de bleu, et des lames échancrées."
  - id: clitocybe-rivulosa
    isExpertOnly: true
    distinguishingFeature:
      en: "A small, flattish, frosted white cap, and gills broadly attached or barely decurrent."
      fr: "Un petit chapeau assez plat, givré de blanc, et des lames adnées ou à peine décurrentes."
    reverseFeature:
      en: "A fleshy, satiny white cap, often spotted pink or blue, and notched gills."
      fr: "Un chapeau blanc charnu et satiné, souvent taché de rose ou de bleu, et des lames échancrées."
traits:
  hymenophore: [gills]
  cap-color: [white]
  host-tree: [beech, oak, birch, chestnut, spruce, pine]
  cap-surface: [fibrous, dry, viscid]
  cap-diameter: [6-to-12, under-6]
  gill-color: [white]
  gill-spacing: [crowded, distant]
  smell: [mild, mealy]
  stipe-color: [white, green]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [umbonate, convex, bell]
  stipe-width: [over-10, 3-to-10]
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
  cap: { shape: umbonate, diameter: 8, colors: ['#ebe4d2','#f2efe7'], fibrils: '#e2ddd0', features: [wavy] }
  hymenophore: { color: '#f1eee3', attachment: notched }
  stipe: { height: 8.5, width: 1.5, colors: ['#f1eee6','#f0ece2','#eeeadf','#b4ccc4'], shape: tapering }
