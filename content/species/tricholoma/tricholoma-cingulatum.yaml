id: tricholoma-cingulatum
edition: full
sciName: Tricholoma cingulatum
authority: "(Almfelt) Jacobasch"
family: Tricholomataceae
order: Agaricales
synonyms: [Armillaria cingulata, Tricholoma ramentaceum]
commonNames:
  en: [Girdled Knight]
  fr: [Tricholome ceinturé]
  it: []
  de: [Beringter Erdritterling, Gestiefelter Ritterling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 391
fruitingMonths: [9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "Edible cooked but thin-fleshed and local, so better left. Without a clear ring it cannot be told from suspect grey species."
  fr: "Comestible cuit, mais peu charnu et localisé : mieux vaut le laisser. Sans anneau net, on ne le distingue pas d’espèces grises suspectes."
description:
  en: >-
    The only small grey knight with a true ring, which is narrow, white and cottony. Its pale grey to grey-brown cap, 3 to 6 cm wide, is finely felty-scaly around a low boss. The notched white gills may yellow in old age, and the flesh smells of flour. It grows with willows, in dune slacks, gravel pits and damp thickets, during autumn.
  fr: >-
    Seul petit tricholome gris pourvu d’un véritable anneau, étroit, blanc et cotonneux. Chapeau de 3 à 6 cm, gris pâle à gris-brun, finement feutré-squamuleux autour d’un mamelon bas. Les lames, blanches et échancrées, jaunissent parfois sur le tard ; odeur de farine. Lié aux saules, il fréquente en automne les pannes dunaires, les gravières et les fourrés humides.
summary:
  en: ["Cottony white ring", "Pale grey, finely scaly cap", "With willows"]
  fr: ["Anneau blanc cotonneux", "Chapeau gris pâle, finement squamuleux", "Sous les saules"]
lookAlikes:
  - id: tricholoma-pardinum
    distinguishingFeature:
      en: "A massive, ringless stem and a large, coarsely scaly cap."
      fr: "Un pied massif, sans anneau, et un grand chapeau à larges écailles."
    reverseFeature:
      en: "A slender, ringed stem, under willows."
      fr: "Un pied grêle, annelé, sous les saules."
  - id: clitocybe-phyllophila
    isExpertOnly: true
    distinguishingFeature:
      en: "A frosted white cap, gills with no notch, and a woolly base binding the litter, in autumn."
      fr: "Un chapeau blanc givré, des lames non échancrées et une base cotonneuse agglomérant la litière, en automne."
    reverseFeature:
      en: "A grey, finely scaly cap, notched gills and a cottony ring, under willows."
      fr: "Un chapeau gris finement squamuleux, des lames échancrées et un anneau cotonneux, sous les saules."
  - id: clitocybe-quisquiliarum
    isExpertOnly: true
    distinguishingFeature:
      en: "A small, flattish, matt ivory cap, and gills broadly attached or barely decurrent."
      fr: "Un petit chapeau assez plat, ivoire mat, et des lames adnées ou à peine décurrentes."
    reverseFeature:
      en: "A grey, finely scaly cap, notched gills and a cottony ring, under willows."
      fr: "Un chapeau gris finement squamuleux, des lames échancrées et un anneau cotonneux, sous les saules."
  - id: clitocybe-rivulosa
    isExpertOnly: true
    distinguishingFeature:
      en: "A small, flattish, frosted white cap, and gills broadly attached or barely decurrent."
      fr: "Un petit chapeau assez plat, givré de blanc, et des lames adnées ou à peine décurrentes."
    reverseFeature:
      en: "A grey, finely scaly cap, notched gills and a cottony ring, under willows."
      fr: "Un chapeau gris finement squamuleux, des lames échancrées et un anneau cotonneux, sous les saules."
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, white]
  host-tree: [other-broadleaf, birch]
  cap-surface: [scaly, fibrous, dry]
  cap-diameter: [under-6]
  gill-color: [white, gray, yellow]
  gill-spacing: [crowded, distant]
  smell: [mealy]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-attachment: [attached]
  cap-shape: [umbonate, convex]
  stipe-width: [3-to-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [present, absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth, scaly]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 4.5, colors: ['#8e8880','#b4afa6','#cfcbc2'], scales: '#837d74' }
  hymenophore: { color: '#eae8de', attachment: notched }
  stipe: { height: 6, width: 0.75, colors: ['#eae7dd'], ring: band, ringColor: '#f2efe8' }
