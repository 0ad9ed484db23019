id: tricholoma-scalpturatum
edition: full
sciName: Tricholoma scalpturatum
authority: "(Fr.) Quél."
family: Tricholomataceae
order: Agaricales
synonyms: []
commonNames:
  en: [Yellowing Knight]
  fr: ["Tricholome jaunissant", "Tricholome gravé"]
  it: []
  de: [Gilbender Erdritterling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 1405
fruitingMonths: [5, 6, 7, 8, 9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "A mediocre edible, cooked. It spoils quickly and is easily confused with poisonous grey knights and fibrecaps."
  fr: "Comestible médiocre, à cuire. Il s’altère vite et se confond aisément avec des tricholomes gris et des inocybes toxiques."
description:
  en: >-
    This slight, pale knight has a cap of 3 to 7 cm with small grey-brown felty scales on a whitish ground. Its white, notched gills turn yellow as it ages or begins to decay. The slender white stem may carry a wisp of veil when young. The cut flesh smells strongly of flour. It forms troops in parks and open woods, from late spring to early winter.
  fr: >-
    Tricholome grêle et pâle, à chapeau de 3 à 7 cm semé de petites mèches feutrées gris-brun sur fond blanchâtre. Les lames, blanches et échancrées, jaunissent avec l’âge ou en début de décomposition. Pied mince, blanc, parfois cortiné dans la jeunesse. Forte odeur de farine à la coupe. En troupes dans les parcs et les bois clairs, de la fin du printemps au début de l’hiver.
summary:
  en: ["Pale grey-brown, finely scaly cap", "Gills yellowing with age", "Slender stem and mealy smell"]
  fr: ["Chapeau gris-brun pâle, finement méchuleux", "Lames jaunissant avec l’âge", "Pied grêle et odeur de farine"]
lookAlikes:
  - id: tricholoma-cingulatum
    distinguishingFeature:
      en: "A woolly ring on the stem, under willows."
      fr: "Un anneau laineux sur le pied, sous les saules."
    reverseFeature:
      en: "No ring, only a fleeting wisp of veil."
      fr: "Pas d’anneau, tout au plus une cortine fugace."
  - id: clitocybe-phyllophila
    isExpertOnly: true
    distinguishingFeature:
      en: "A frosted white cap, gills with no notch, and a woolly base binding the litter, in autumn."
      fr: "Un chapeau blanc givré, des lames non échancrées et une base cotonneuse agglomérant la litière, en automne."
    reverseFeature:
      en: "A finely scaly, greyish cap, and notched gills that yellow with age."
      fr: "Un chapeau grisâtre, finement méchuleux, et des lames échancrées jaunissant avec l’âge."
  - id: clitocybe-quisquiliarum
    isExpertOnly: true
    distinguishingFeature:
      en: "A small, flattish, matt ivory cap, and gills broadly attached or barely decurrent."
      fr: "Un petit chapeau assez plat, ivoire mat, et des lames adnées ou à peine décurrentes."
    reverseFeature:
      en: "A finely scaly, greyish cap, and notched gills that yellow with age."
      fr: "Un chapeau grisâtre, finement méchuleux, et des lames échancrées jaunissant avec l’âge."
  - id: clitocybe-rivulosa
    isExpertOnly: true
    distinguishingFeature:
      en: "A small, flattish, frosted white cap, and gills broadly attached or barely decurrent."
      fr: "Un petit chapeau assez plat, givré de blanc, et des lames adnées ou à peine décurrentes."
    reverseFeature:
      en: "A finely scaly, greyish cap, and notched gills that yellow with age."
      fr: "Un chapeau grisâtre, finement méchuleux, et des lames échancrées jaunissant avec l’âge."
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, white]
  host-tree: [oak, beech, birch, hornbeam, poplar, other-broadleaf, pine, spruce]
  cap-surface: [scaly, fibrous, dry]
  cap-diameter: [under-6, 6-to-12]
  gill-color: [white, yellow, gray]
  gill-spacing: [crowded, distant]
  smell: [mealy]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-attachment: [attached]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10, over-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent, cobweb]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 5.5, colors: ['#b0a694', '#d2cbbc', '#e4dfd2'], scales: '#a29682' }
  hymenophore: { color: '#ebe8d8', attachment: notched, spots: '#dfd070' }
  stipe: { height: 5, width: 0.85, colors: ['#ece8dc'] }
