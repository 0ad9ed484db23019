id: porpolomopsis-calyptriformis
edition: full
sciName: Porpolomopsis calyptriformis
authority: "(Berk.) Bresinsky"
family: Hygrophoraceae
order: Agaricales
synonyms: [Humidicutis calyptriformis, Hygrocybe calyptriformis, Hygrophorus calyptriformis, Hygrocybe amoena]
commonNames:
  en: [Pink Waxcap, Ballerina Waxcap]
  fr: [Hygrophore en capuchon]
  it: []
  de: [Rosenroter Saftling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 147
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Rated suspect, and a rare species of threatened grassland that should be left standing."
  fr: "Jugé suspect ; espèce rare de prairies menacées, à laisser sur pied."
description:
  en: "The dusky pink cap starts as a narrow, sharp cone, then spreads to 3 to 7 cm and splits into upturned lobes like a dancer’s skirt. The waxy gills are pale pink and narrowly attached. The tall white stem is hollow and very brittle. It neither blackens nor smells, and grows in old, mossy pastures, lawns and churchyards in autumn."
  fr: "Le chapeau vieux rose forme d’abord un cône étroit et aigu, puis s’étale sur 3 à 7 cm et se déchire en lobes relevés comme un tutu. Les lames cireuses, rose pâle, sont étroitement adnées. Le haut pied blanc est creux et très fragile. Sans noircissement ni odeur, il pousse en automne dans les vieux pâturages moussus et les pelouses anciennes."
summary:
  en: ["Pointed pink cap that splits", "Brittle white stem", "In old grassland"]
  fr: ["Chapeau rose pointu, se déchirant", "Pied blanc fragile", "Dans les vieilles prairies"]
lookAlikes:
  - id: mycena-rosea
    distinguishingFeature:
      en: "A blunt, lined cap and a radish smell, in woods."
      fr: "Un chapeau obtus strié et une odeur de radis, en forêt."
    reverseFeature:
      en: "A sharply pointed, splitting cap, in grass."
      fr: "Un chapeau aigu qui se déchire, dans l’herbe."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached, free]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [pink, purple]
  host-tree: [grassland]
  flesh-color: [white, orange-red]
  cap-surface: [dry, fibrous, viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, red]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  gill-color: [pink, white]
  gill-spacing: [distant]
  cap-shape: [bell, umbonate]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 4.5, colors: ['#d494a0', '#e0acb4', '#e8c4c8'] }
  hymenophore: { color: '#ecd0d0', attachment: notched, spacing: distant }
  stipe: { height: 9, width: 0.8, colors: ['#f2ece6', '#f0ece0'] }
