id: macrolepiota-excoriata
edition: full
sciName: Macrolepiota excoriata
authority: "(Schaeff.) Wasser"
family: Agaricaceae
order: Agaricales
synonyms: [Lepiota excoriata, Leucoagaricus excoriatus]
commonNames:
  en: [Frayed Parasol]
  fr: [Lépiote excoriée]
  it: []
  de: [Acker-Schirmling, Heims Riesenschirmling, Ackerriesenschirmpilz]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 488
fruitingMonths: [6,7,8,9,10,11]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Edible cooked through, never raw, but its modest size makes confusion with deadly dapperlings and white amanitas a real risk. It is for experts only."
  fr: "Comestible bien cuite, jamais crue, mais sa taille modeste expose réellement à la confusion avec des lépiotes mortelles et des amanites blanches. À réserver aux experts."
description:
  en: "This short parasol has a cream to pale buff cap of 4 to 10 cm, whose thin skin pulls back from the edge in a ragged star. The gills are white to cream and free. The smooth, whitish stem is little longer than the cap is wide, with a narrow, movable ring and a slight bulb. The flesh stays white. It grows in pastures, stubble and dry grassland."
  fr: "Lépiote courte, à chapeau de 4 à 10 cm, crème à beige pâle, dont la fine cuticule se retire de la marge en étoile irrégulière. Lames libres, blanches à crème. Le pied, lisse et blanchâtre, à peine plus long que le diamètre du chapeau, porte un anneau étroit, mobile, et un léger bulbe. Chair immuable. Dans les pâtures, les chaumes et les pelouses sèches."
summary:
  en: ["Cap skin torn in a star shape", "Short, smooth stem", "In open grassland"]
  fr: ["Cuticule excoriée en étoile", "Pied court et lisse", "En prairie"]
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown]
  host-tree: [grassland]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [scaly, cracked, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [present]
  stipe-color: [white]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
  ring-type: [sliding, narrow, skirt]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 8, colors: ['#c8b08a', '#dccaa8', '#f0eadc'], scales: '#cdb792' }
  hymenophore: { color: '#f1ecdc', attachment: free, spacing: crowded }
  stipe: { height: 8, width: 1, colors: ['#eee8d8'], shape: bulb, ring: band }
