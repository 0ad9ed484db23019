id: tricholoma-terreum
edition: full
sciName: Tricholoma terreum
authority: "(Schaeff.) P. Kumm."
family: Tricholomataceae
order: Agaricales
synonyms: [Gyrophila terrea, Tricholoma bisporigerum]
commonNames:
  en: [Grey Knight]
  fr: [Tricholome terreux, Petit-gris]
  it: ["Moretta"]
  de: [Graublättriger Erdritterling, Erdritterling]
  es: ["Negrilla", "Ratón"]
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 1178
fruitingMonths: [9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "Traditionally eaten cooked, but keep to moderate, occasional meals, as high-dose extracts damaged muscle in mice. Reject any stout or mealy-smelling specimen, and any with free gills or a scaly stem, which can mean a deadly dapperling."
  fr: "Comestible traditionnel, une fois cuit, mais en repas modérés et espacés, des extraits à forte dose ayant lésé les muscles de souris. Rejetez tout exemplaire robuste ou à odeur de farine, et tout sujet à lames libres ou à pied écailleux, qui peuvent trahir une lépiote mortelle."
description:
  en: >-
    The mouse-grey cap, 3 to 8 cm wide, is dry and felted with dark fibres, conical at first and then flat with a low boss. The notched, fairly distant gills are greyish white and do not yellow. Its silky white stem is fragile and often hollow. The thin flesh has almost no smell. It grows in large troops under pines, especially on lime, until early winter.
  fr: >-
    Chapeau de 3 à 8 cm, gris souris, sec, feutré de fibrilles sombres, conique puis étalé autour d’un petit mamelon. Lames échancrées, assez espacées, blanc grisâtre, non jaunissantes. Pied blanc, soyeux, fragile, souvent creux. La chair, mince, est pratiquement inodore. En grandes troupes sous les pins, surtout sur calcaire, jusqu’au début de l’hiver.
summary:
  en: ["Dry, felted, mouse-grey cap", "Greyish gills and a fragile white stem", "No mealy smell", "In troops under pines"]
  fr: ["Chapeau gris souris, sec et feutré", "Lames grisâtres et pied blanc fragile", "Pas d’odeur de farine", "En troupes sous les pins"]
lookAlikes:
  - id: tricholoma-scalpturatum
    distinguishingFeature:
      en: "A paler cap, a mealy smell and gills that yellow with age."
      fr: "Un chapeau plus pâle, une odeur de farine et des lames jaunissantes."
    reverseFeature:
      en: "A darker cap, no smell and gills that stay greyish."
      fr: "Un chapeau plus sombre, aucune odeur et des lames restant grisâtres."
  - id: amanita-franchetii
    isExpertOnly: true
    distinguishingFeature:
      en: "Yellow warts, a swollen base and usually a yellow-edged ring."
      fr: "Des verrues jaunes, une base renflée et ordinairement un anneau bordé de jaune."
    reverseFeature:
      en: "A felted, mouse-grey cap, notched greyish gills and a fragile white stem with no ring or bulb."
      fr: "Un chapeau feutré gris souris, des lames grisâtres échancrées, un pied blanc fragile sans anneau ni bulbe."
traits:
  hymenophore: [gills]
  cap-color: [gray, dark-brown, black]
  host-tree: [pine, spruce]
  cap-surface: [fibrous, scaly, hairy, dry]
  cap-diameter: [under-6, 6-to-12]
  gill-color: [gray, white]
  gill-spacing: [distant, crowded]
  smell: [mild]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-attachment: [attached]
  cap-shape: [umbonate, convex, bell]
  stipe-width: [3-to-10, over-10]
  stipe-position: [central]
  flesh-color: [white, gray]
  flesh-color-change: [none]
  flesh-texture: [fleshy, brittle]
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
  cap: { shape: umbonate, diameter: 5.5, colors: ['#54504c','#76726c','#918d86'], fibrils: '#44413e', features: [velvety] }
  hymenophore: { color: '#d6d5cd', attachment: notched }
  stipe: { height: 5.5, width: 1, colors: ['#e9e7df'] }
