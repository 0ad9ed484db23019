id: hebeloma-sacchariolens
edition: full
sciName: Hebeloma sacchariolens
authority: "Quél."
family: Hymenogastraceae
order: Agaricales
synonyms: [Hebeloma pallidoluctuosum]
commonNames:
  en: [Sweet Poisonpie]
  fr: [Hébélome à odeur suave, Hébélome à odeur sucrée]
  it: []
  de: [Schwärzender Fälbling, Süßriechender Fälbling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 816
fruitingMonths: [9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Its sweet scent is misleading: it is bitter, and its genus is listed as causing stomach upset."
  fr: "Son parfum est trompeur : il est amer, et son genre est classé parmi les causes de troubles digestifs."
description:
  en: >-
    This modest poisonpie is known by its powerful, sweet smell of orange blossom, burnt sugar or cheap soap. The slightly sticky cap, 2 to 6 cm wide, is cream with an ochre centre. The fairly spaced gills become rusty clay, and the silky stem browns from the base. It grows on damp soil under broadleaf trees. Several equally fragrant relatives differ under the microscope.
  fr: >-
    Cet hébélome modeste se reconnaît à sa puissante odeur suave de fleur d’oranger, de sucre brûlé ou de savonnette. Chapeau un peu visqueux de 2 à 6 cm, crème à centre ocre. Lames assez espacées, devenant argile rouillé ; pied soyeux, brunissant par la base. Sur sol humide, sous feuillus. Plusieurs voisins tout aussi parfumés s’en séparent au microscope.
summary:
  en: ["Powerful sweet scent", "Cream cap with an ochre centre", "Clay-brown gills"]
  fr: ["Puissante odeur suave", "Chapeau crème à centre ocre", "Lames brun argile"]
lookAlikes:
  - id: hebeloma-crustuliniforme
    distinguishingFeature:
      en: "Weeping gills and a radish smell."
      fr: "Des lames larmoyantes et une odeur de radis."
    reverseFeature:
      en: "Dry gills and a sweet scent."
      fr: "Des lames sèches et une odeur suave."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [white, light-brown, yellow]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf]
  flesh-color: [white, brown]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, white]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [fruity, chemical]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 4, colors: ['#c6a878', '#e4d8bc'], features: [viscid] }
  hymenophore: { color: '#a8845a', attachment: notched, spacing: distant }
  stipe: { height: 5, width: 0.65, colors: ['#eae2ce', '#c6ae88', '#96744e'] }
