id: tricholoma-sulphureum
edition: full
sciName: Tricholoma sulphureum
authority: "(Bull.) P. Kumm."
family: Tricholomataceae
order: Agaricales
synonyms: []
commonNames:
  en: [Sulphur Knight]
  fr: [Tricholome soufré]
  it: []
  de: [Schwefelritterling, Gemeiner Schwefel-Ritterling, Violettbrauner Schwefelritterling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 2384
fruitingMonths: [9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Causes digestive upset within a few hours; nervous symptoms have also been reported."
  fr: "Provoque des troubles digestifs en quelques heures ; des signes neurologiques ont aussi été signalés."
description:
  en: >-
    Sulphur yellow inside and out, this knight reeks of coal gas or tar. The dry, matt cap, 3 to 8 cm wide, may be flushed red-brown at the centre. Its gills are thick, notched and widely spaced, and the fibrous stem is often curved, with a whitish base. It is common in autumn under oak and beech, and occurs more rarely with conifers.
  fr: >-
    Jaune soufre jusque dans sa chair, ce tricholome empeste le gaz d’éclairage ou le goudron. Chapeau de 3 à 8 cm, sec et mat, parfois lavé de brun-rouge au centre. Lames épaisses, échancrées, espacées ; pied fibrilleux, souvent courbé, à base blanchâtre. Commun en automne sous les chênes et les hêtres, il se rencontre plus rarement sous conifères.
summary:
  en: ["Sulphur yellow throughout", "Strong smell of coal gas", "Thick, widely spaced gills"]
  fr: ["Entièrement jaune soufre", "Forte odeur de gaz", "Lames épaisses et espacées"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [yellow, light-brown, olive, red]
  host-tree: [oak, beech, hornbeam, chestnut, birch, spruce, pine]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  gill-color: [yellow]
  gill-spacing: [distant]
  smell: [chemical, foul]
  stipe-color: [yellow]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  gill-attachment: [attached]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10, over-10]
  stipe-position: [central]
  flesh-color: [yellow]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 5.5, colors: ['#bf9c44','#d8c450','#ddce62'] }
  hymenophore: { color: '#dfcd52', attachment: notched, spacing: distant }
  stipe: { height: 7, width: 1.1, colors: ['#dccb58','#d6c460','#e4dcae'], fibrils: '#b39a48' }
  flesh: { color: '#ddcd5c' }
