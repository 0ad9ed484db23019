id: chroogomphus-helveticus
edition: full
sciName: Chroogomphus helveticus
authority: "(Singer) M.M. Moser"
family: Gomphidiaceae
order: Boletales
synonyms: [Gomphidius helveticus]
commonNames:
  en: []
  fr: []
  it: []
  de: [Filziger Gelbfuß]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase]
franceRecordCount: 176
fruitingMonths: [8, 9, 10]
edibility: edible
edibilityNote:
  en: "Edible cooked, turning violet in the pan. Deadly orange webcaps grow in the same spruce woods and have been eaten in its place: leave it to experts."
  fr: "Comestible cuit, il vire au violet à la poêle. Des cortinaires orangés mortels poussent dans les mêmes pessières et ont été consommés à sa place : réservez-le aux experts."
description:
  en: >-
    A mountain species of spruce and Arolla pine woods. Unlike its relatives it has a dry, felted to finely scaly cap, 3 to 7 cm wide, dull orange and often flushed wine red with age. The thick, spaced gills run down the stem, orange at first and then sooty with spores. Stem and flesh are orange too. It fruits in late summer and autumn.
  fr: >-
    Espèce montagnarde des pessières et des bois d’aroles. À la différence de ses parents, son chapeau de 3 à 7 cm est sec, feutré à finement squamuleux, orangé terne, souvent lavé de vineux avec l’âge. Lames épaisses, espacées, décurrentes, orangées puis fuligineuses. Pied et chair également orangés. Fin d’été et automne.
summary:
  en: ["Dry, felted orange cap", "Thick sooty gills running down the stem", "Mountain conifer woods"]
  fr: ["Chapeau orangé sec et feutré", "Lames décurrentes épaisses, fuligineuses", "Conifères de montagne"]
lookAlikes:
  - id: cortinarius-rubellus
    distinguishingFeature:
      en: "Rusty gills that do not run down the stem, and rusty spores."
      fr: "Des lames rouille non décurrentes et une sporée rouille."
    reverseFeature:
      en: "Gills running down the stem, and blackish spores."
      fr: "Des lames décurrentes et une sporée noirâtre."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [orange, light-brown, yellow, red]
  host-tree: [spruce, pine]
  flesh-color: [orange-red, yellow]
  cap-surface: [dry, fibrous, scaly]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [absent, cobweb]
  stipe-color: [orange, yellow, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [orange, gray, brown, black]
  gill-attachment: [decurrent]
  gill-spacing: [distant]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild, fruity]
  spore-print: [black]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5, colors: ['#c07c44', '#d0955a'], scales: '#ad6a40', features: [velvety] }
  hymenophore: { color: '#a07a5a', attachment: decurrent, spacing: distant }
  stipe: { height: 6.5, width: 1.2, colors: ['#d09a5a', '#cf9444'], shape: tapering }
  flesh: { color: '#e3a862' }
