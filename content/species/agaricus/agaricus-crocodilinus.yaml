id: agaricus-crocodilinus
edition: full
sciName: Agaricus crocodilinus
authority: "Murrill"
family: Agaricaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Macro Mushroom]
  fr: [Agaric géant des prés, Agaric éminent, Psalliote éminente]
  it: []
  de: []
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 232
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Often eaten like the horse mushroom, but no consulted source rates it under this name, and it accumulates a great deal of cadmium."
  fr: "Souvent consommé comme l’agaric des jachères, il n’est évalué sous ce nom par aucune source consultée et accumule beaucoup de cadmium."
description:
  en: "A giant of old pastures, with a thick white cap of 10 to 30 cm that turns ochre and often cracks into scales. The gills are pale greyish pink, then dark brown. The massive, spindle-shaped stem is fleecy below the ring, and its flesh slowly turns pinkish. Young ones smell faintly of almond, old ones of urine. It often forms large rings, and is also known as Agaricus urinascens."
  fr: "Géant des vieilles pâtures, à chapeau épais de 10 à 30 cm, blanc puis ocracé, souvent craquelé en écailles. Lames gris rosé pâle, puis brun foncé. Le pied, massif et fusiforme, est floconneux sous l’anneau ; sa chair rosit lentement. Faible odeur d’amande dans la jeunesse, d’urine avec l’âge. Il forme souvent de grands cercles ; on le connaît aussi sous le nom d’Agaricus urinascens."
summary:
  en: ["Very large white cap, often cracked", "Massive, fleecy stem", "Smell of urine when old"]
  fr: ["Très grand chapeau blanc, souvent craquelé", "Pied massif et floconneux", "Odeur d’urine avec l’âge"]
traits:
  hymenophore: [gills]
  cap-color: [white, yellow, light-brown]
  host-tree: [grassland]
  flesh-color-change: [pink-red, none, yellow]
  flesh-color: [white]
  cap-surface: [dry, cracked, scaly]
  cap-diameter: [over-12, 6-to-12]
  stipe-position: [central]
  stipe-ring: [present]
  stipe-color: [white]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [gray, pink, white, brown, black]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, bell]
  cap-margin: [plain]
  stipe-width: [over-10]
  stipe-surface: [scaly, smooth]
  smell: [aniseed, foul, mild]
  spore-print: [black, brown]
  ring-type: [skirt, narrow, sliding]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 20, colors: ['#e4d6b0', '#f0ece0'], scales: '#d8c8a0' }
  hymenophore: { color: '#94766c', youngColor: '#e2d6ce', attachment: free, spacing: crowded }
  stipe: { height: 10, width: 4, colors: ['#f0ece0'], shape: spindle, ring: skirt, scales: '#e0d8c2' }
  flesh: { change: '#e4c4b0', changeZone: stipe }
