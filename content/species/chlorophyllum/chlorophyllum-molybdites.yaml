id: chlorophyllum-molybdites
edition: full
sciName: Chlorophyllum molybdites
authority: "(G. Mey.) Massee"
family: Agaricaceae
order: Agaricales
synonyms: []
commonNames:
  en: [False Parasol, Green-spored Parasol]
  fr: [Lépiote de Morgan, Coulemelle à spores vertes, Fausse coulemelle]
  it: []
  de: [Grünblättriger Schirmpilz]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 12
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Causes violent vomiting and diarrhoea, sometimes bloody, after 1 to 3 hours; hospital treatment is often needed."
  fr: "Provoque après 1 à 3 heures des vomissements violents et des diarrhées parfois sanglantes, qui imposent souvent l’hospitalisation."
description:
  en: "A large white parasol, 8 to 25 cm across, with buff scales gathered near the centre. The free gills stay white for a long time, then turn grey-green; the spore print is dull green, but that of a young cap may be absent or look whitish. The smooth stem has a thick double ring, and its flesh may redden. This tropical lawn species forms rings in watered grass; in Europe it is rare, in the warmest regions and in greenhouses."
  fr: "Grande lépiote blanche de 8 à 25 cm, à écailles beiges groupées vers le centre. Les lames, libres, restent longtemps blanches, puis deviennent gris-vert ; la sporée est vert terne, mais celle d’un jeune chapeau peut manquer ou paraître blanchâtre. Le pied, lisse, porte un épais anneau double ; sa chair peut rougir. Cette espèce tropicale forme des cercles dans les pelouses arrosées ; en Europe, elle reste rare, dans les régions les plus chaudes et les serres."
summary:
  en: ["Gills turning grey-green", "Green spore print", "Smooth stem with a thick ring"]
  fr: ["Lames devenant gris-vert", "Sporée verte", "Pied lisse à anneau épais"]
lookAlikes:
  - id: macrolepiota-procera
    distinguishingFeature:
      en: "A snakeskin stem and white spores."
      fr: "Un pied chiné et une sporée blanche."
    reverseFeature:
      en: "A smooth stem, gills that end up greenish, and green spores."
      fr: "Un pied lisse, des lames finalement verdâtres et une sporée verte."
  - id: macrolepiota-excoriata
    isExpertOnly: true
    distinguishingFeature:
      en: "A smaller cap, a thin ring and white spores."
      fr: "Un chapeau plus petit, un anneau mince et une sporée blanche."
    reverseFeature:
      en: "A smooth stem, gills that end up greenish, and green spores."
      fr: "Un pied lisse, des lames finalement verdâtres et une sporée verte."
  - id: amanita-rubescens
    isExpertOnly: true
    distinguishingFeature:
      en: "Wine-red stains in wounds, a grooved ring and a bare bulb with no sac."
      fr: "Des blessures vineuses, un anneau strié et un bulbe nu, sans volve en sac."
    reverseFeature:
      en: "Attached buff scales, a smooth stem and gills that end up greenish."
      fr: "Des écailles beiges adhérentes, un pied lisse et des lames finalement verdâtres."
  - id: macrolepiota-mastoidea
    isExpertOnly: true
    distinguishingFeature:
      en: "A pointed brown nipple, and a tall, finely speckled stem with a movable ring."
      fr: "Un mamelon brun pointu et un long pied finement moucheté, à anneau mobile."
    reverseFeature:
      en: "Attached buff scales, a smooth stem and gills that end up greenish."
      fr: "Des écailles beiges adhérentes, un pied lisse et des lames finalement verdâtres."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown]
  host-tree: [grassland, other-broadleaf]
  flesh-color-change: [none, pink-red]
  flesh-color: [white, orange-red]
  cap-surface: [scaly, dry]
  cap-diameter: [over-12, 6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white, brown]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [olive, white, gray, yellow]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [green, white]
  ring-type: [sliding, narrow, skirt]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 16, colors: ['#e8dfca', '#f2eee2'], disc: '#a8865e', scales: '#bc9e78', scaleKind: coarse }
  hymenophore: { color: '#a4ad8c', youngColor: '#f0ece0', attachment: free, spacing: crowded }
  stipe: { height: 15, width: 1.8, colors: ['#eee8da', '#cdbca4'], shape: club, ring: double }
