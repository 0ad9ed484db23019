id: inocybe-griseolilacina
edition: full
sciName: Inocybe griseolilacina
authority: "J.E. Lange"
family: Inocybaceae
order: Agaricales
synonyms: [Inocybe personata]
commonNames:
  en: [Lilac Leg Fibrecap]
  fr: [Inocybe gris lilas, Inocybe gris violet]
  it: []
  de: ["Grauvioletter Risspilz"]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 378
fruitingMonths: [7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Presumed to cause muscarine poisoning, with sweating and a slow pulse soon after eating."
  fr: "Présumé responsable d’un syndrome muscarinien, avec sueurs et pouls ralenti peu après l’ingestion."
description:
  en: >-
    The grey-brown to ochre cap, 1 to 3 cm wide, is felted or finely scaly and sometimes lilac at the edge. The stem is pale lilac under whitish fibres, a colour that fades with age. Its gills start pale and end grey-brown. It grows beside paths under beech, oak and hazel on rich or chalky soil. Several lilac-stemmed relatives differ only under the microscope.
  fr: >-
    Chapeau de 1 à 3 cm, gris-brun à ocracé, feutré ou finement méchuleux, parfois lilacin au bord. Le pied est lilas pâle sous des fibrilles blanchâtres, teinte qui s’efface avec l’âge. Lames pâles puis gris-brun. Au bord des chemins sous hêtres, chênes et noisetiers, en sol riche ou calcaire. Plusieurs voisins à pied lilas ne s’en distinguent qu’au microscope.
summary:
  en: ["Small, felted, grey-brown cap", "Pale lilac stem with white fibres"]
  fr: ["Petit chapeau gris-brun feutré", "Pied lilas pâle à fibrilles blanches"]
lookAlikes:
  - id: laccaria-amethystina
    distinguishingFeature:
      en: "Thick, widely spaced violet gills and white spores."
      fr: "Des lames violettes épaisses et espacées, et une sporée blanche."
    reverseFeature:
      en: "A brownish felted cap and grey-brown gills."
      fr: "Un chapeau brunâtre feutré et des lames gris-brun."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, gray, purple]
  host-tree: [beech, oak, hornbeam, other-broadleaf, birch]
  flesh-color: [white, purple]
  cap-surface: [scaly, fibrous]
  cap-diameter: [under-6]
  stipe-ring: [absent, cobweb]
  stipe-color: [purple, gray, white]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, gray, white, purple]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth, scaly]
  smell: [foul, spicy, mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 2.4, colors: ['#8e7658', '#a89884', '#ada0a4'], scales: '#7c644a' }
  hymenophore: { color: '#a89884', attachment: notched, spacing: medium }
  stipe: { height: 4.8, width: 0.35, colors: ['#b4a4c0', '#c4b8c4'], fibrils: '#eae4e0' }
