id: coprinus-comatus
edition: full
sciName: Coprinus comatus
authority: "(O.F. Müll.) Pers."
family: Agaricaceae
order: Agaricales
synonyms: [Coprinus ovatus]
commonNames:
  en: [Shaggy Inkcap, Lawyer’s Wig]
  fr: [Coprin chevelu]
  it: []
  de: [Schopftintling]
  es: ["Barbuda", "Matacandil"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 1860
fruitingMonths: [4,5,6,7,8,9,10,11]
edibility: edible
edibilityNote:
  en: "Good only while the gills are entirely white, and cooked within hours of picking. Avoid roadsides and polluted ground."
  fr: "Bon comestible tant que les lames sont entièrement blanches, à cuire dans les heures qui suivent la récolte. Évitez les bords de route et les sols pollués."
description:
  en: "The tall white cylinder of the cap, 5 to 15 cm high, is covered in shaggy, upturned scales below a smooth buff crown. Its tightly packed gills turn pink, then black, and dissolve into ink from the edge upwards. The long, hollow stem holds a fine cord inside and carries a loose ring that often falls. It springs up in groups on lawns, verges and recently disturbed soil."
  fr: "Le chapeau forme un haut cylindre blanc de 5 à 15 cm, couvert de mèches retroussées sous une calotte lisse et ocracée. Les lames, très serrées, rosissent, noircissent, puis se liquéfient en encre à partir de la marge. Le pied, long et creux, renferme un fin cordon et porte un anneau mobile, souvent caduc. En groupes dans les pelouses, sur les talus et les terres récemment remuées."
summary:
  en: ["Tall, shaggy white cylinder", "Gills dissolving into black ink", "Hollow stem with a loose ring"]
  fr: ["Haut cylindre blanc à mèches", "Lames se liquéfiant en encre", "Pied creux à anneau mobile"]
lookAlikes:
  - id: amanita-virosa
    distinguishingFeature:
      en: "Gills that never blacken, and a sac at the base."
      fr: "Des lames qui ne noircissent jamais et une volve en sac."
    reverseFeature:
      en: "A shaggy cylindrical cap, blackening gills and no sac."
      fr: "Un chapeau cylindrique méchuleux, des lames noircissantes, pas de volve."
  - id: agaricus-bresadolanus
    isExpertOnly: true
    distinguishingFeature:
      en: "A swollen, slightly yellowing base with a root-like cord, a thin ring and little smell."
      fr: "Une base renflée, un peu jaunissante, à cordon mycélien, un anneau mince et peu d’odeur."
    reverseFeature:
      en: "A tall, shaggy, cylindrical cap that dissolves into ink."
      fr: "Un haut chapeau cylindrique et méchuleux, qui se liquéfie en encre."
  - id: chlorophyllum-molybdites
    distinguishingFeature:
      en: "A rounded button that opens flat, and gills that end up greenish and never dissolve."
      fr: "Un chapeau globuleux puis étalé, et des lames finissant verdâtres, jamais déliquescentes."
    reverseFeature:
      en: "A tall, shaggy cylinder whose gills turn pink, then dissolve into black ink."
      fr: "Un haut cylindre méchuleux dont les lames rosissent, puis se liquéfient en encre noire."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown, gray, black]
  host-tree: [grassland, other-broadleaf, oak, beech, poplar]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [scaly]
  cap-diameter: [under-6, 6-to-12, over-12]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white]
  stipe-shape: [cylindrical, swollen, rooting]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [white, pink, black, gray]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell]
  cap-margin: [plain, striate]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black]
  ring-type: [narrow, sliding]
morphology:
  form: gilled
  cap: { shape: cylindrical, diameter: 5, colors: ['#efeadd'], disc: '#c2a070', scales: '#d2c0a0', scaleKind: shaggy, features: [deliquescent] }
  hymenophore: { color: '#2c2628', youngColor: '#eee2dc', attachment: free, spacing: crowded }
  stipe: { height: 17, width: 1.5, colors: ['#f1eee5'], shape: club, ring: band }
