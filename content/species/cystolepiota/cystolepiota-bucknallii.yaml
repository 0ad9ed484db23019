id: cystolepiota-bucknallii
edition: full
sciName: Cystolepiota bucknallii
authority: "(Berk. & Broome) Singer & Clémençon"
family: Agaricaceae
order: Agaricales
synonyms: [Cystoderma bucknallii, Lepiota bucknallii, Lepiota lilacina]
commonNames:
  en: [Lilac Dapperling]
  fr: ["Lépiote de Bucknall"]
  it: []
  de: [Stinkender Mehlschirmling, Lila-Mehlschirmling, Violetter Mehlschirmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 272
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Foul-smelling, tiny and suspected of being poisonous."
  fr: "Malodorante, minuscule et suspecte de toxicité."
description:
  en: "A strong smell of coal gas often gives away this little dapperling. Its mealy cap, 1.5 to 4 cm across, is whitish with a lilac dusting. The free gills are cream to pale yellow. The thin stem is powdered violet, darker towards the base, and has no lasting ring. It grows on damp, chalky, nitrogen-rich soil in broadleaved woods, often among dog’s mercury or nettles."
  fr: "Une forte odeur de gaz d’éclairage trahit souvent cette petite lépiote. Son chapeau farineux, de 1,5 à 4 cm, est blanchâtre, saupoudré de lilas. Lames libres, crème à jaune pâle. Le pied, grêle, poudré de violet, plus sombre vers la base, n’a pas d’anneau durable. Sur sol calcaire frais et riche en azote, dans les bois de feuillus, souvent parmi les mercuriales ou les orties."
summary:
  en: ["Mealy lilac cap", "Violet stem", "Smell of coal gas"]
  fr: ["Chapeau farineux lilas", "Pied violet", "Odeur de gaz d’éclairage"]
lookAlikes:
  - id: cystolepiota-seminuda
    distinguishingFeature:
      en: "A white cap, a pinkish stem base and little smell."
      fr: "Un chapeau blanc, une base rosée et une odeur faible."
    reverseFeature:
      en: "Lilac powder and a strong smell of gas."
      fr: "Une poudre lilas et une forte odeur de gaz."
traits:
  hymenophore: [gills]
  cap-color: [purple, white, gray]
  host-tree: [beech, other-broadleaf, poplar, alder, oak, hornbeam]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent, cobweb]
  stipe-color: [purple, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [yellow, white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [scaly, smooth]
  smell: [chemical]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 2.6, colors: ['#b4a0bc', '#e4dce0'], features: [granular, fringed] }
  hymenophore: { color: '#efe6c0', attachment: free, spacing: crowded }
  stipe: { height: 4.8, width: 0.3, colors: ['#e6dcd4', '#9c80ac', '#6c507c'] }
