id: lepiota-castanea
edition: full
sciName: Lepiota castanea
authority: "Quél."
family: Agaricaceae
order: Agaricales
synonyms: [Lepiota ignipes]
commonNames:
  en: [Chestnut Dapperling, Chestnut Parasol]
  fr: [Lépiote châtain]
  it: []
  de: [Kastanienbrauner Schirmling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 508
fruitingMonths: [8, 9, 10, 11]
edibility: deadly
edibilityNote:
  en: "Reported to contain amatoxins, which attack the liver after a delay of 6 to 24 hours. Treat any ingestion as an emergency."
  fr: "Réputée contenir des amatoxines, qui attaquent le foie après un délai de 6 à 24 heures. Toute ingestion doit être traitée en urgence."
description:
  en: "Only 2 to 4 cm across, the bossed cap is densely covered with tiny chestnut to orange-brown scales on an ochre ground. The free gills are cream and stain rusty with age. The thin stem has no lasting ring and is flecked with chestnut below. The smell is sweetish or musty. It grows along paths in damp, rich woods; its spurred spores are seen under the microscope."
  fr: "Chapeau de 2 à 4 cm seulement, mamelonné, densément couvert de fines squames châtain à brun orangé sur fond ocre. Lames libres, crème, se tachant de rouille. Le pied, grêle, sans anneau durable, est moucheté de châtain dans sa partie inférieure. Odeur douceâtre ou de moisi. Le long des chemins, dans les bois frais et riches ; le microscope révèle ses spores éperonnées."
summary:
  en: ["Tiny chestnut scales", "Gills staining rusty", "Flecked stem with no true ring"]
  fr: ["Fines squames châtain", "Lames tachées de rouille", "Pied moucheté sans véritable anneau"]
lookAlikes:
  - id: lepiota-cristata
    distinguishingFeature:
      en: "A whiter cap, a smooth ringed stem and a rubbery smell."
      fr: "Un chapeau plus blanc, un pied lisse annelé, une odeur de caoutchouc."
    reverseFeature:
      en: "A small chestnut cap and a flecked stem with no true ring."
      fr: "Un petit chapeau châtain et un pied moucheté sans véritable anneau."
  - id: macrolepiota-mastoidea
    distinguishingFeature:
      en: "A much larger, pale cap and a thick, movable ring."
      fr: "Un chapeau pâle bien plus grand et un anneau épais, mobile."
    reverseFeature:
      en: "A small chestnut cap and a flecked stem with no true ring."
      fr: "Un petit chapeau châtain et un pied moucheté sans véritable anneau."
  - id: chlorophyllum-olivieri
    distinguishingFeature:
      en: "A large, shaggy, grey-brown cap and a smooth stem with a movable double ring."
      fr: "Un grand chapeau pelucheux gris-brun et un pied lisse à anneau double mobile."
    reverseFeature:
      en: "A cap of 4 cm at most with tiny chestnut scales, and a thin, flecked stem with no true ring."
      fr: "Un chapeau de 4 cm au plus, à fines squames châtain, et un pied grêle, moucheté, sans véritable anneau."
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, orange, light-brown, red]
  host-tree: [oak, beech, chestnut, hornbeam, birch, other-broadleaf, poplar, alder, spruce, pine]
  flesh-color-change: [none]
  flesh-color: [white, yellow, brown]
  cap-surface: [scaly, dry, cracked]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent, cobweb, present]
  stipe-color: [brown, orange, white, red]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, yellow, orange, brown]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [scaly, banded, smooth]
  smell: [mild, fruity, foul, spicy]
  spore-print: [white]
  ring-type: [narrow]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3, colors: ['#bc8650', '#dcbc8c'], disc: '#6e381c', scales: '#8e4c24' }
  hymenophore: { color: '#eee2c4', attachment: free, spacing: crowded }
  stipe: { height: 4.2, width: 0.35, colors: ['#e4cca8', '#b87a48'], scales: '#8e4c24' }
