id: chlorophyllum-rachodes
edition: full
sciName: Chlorophyllum rachodes
authority: "(Vittad.) Vellinga"
family: Agaricaceae
order: Agaricales
synonyms: [Chlorophyllum rhacodes, Lepiota rachodes, Leucocoprinus rachodes, Macrolepiota rachodes]
commonNames:
  en: [Shaggy Parasol]
  fr: ["Lépiote déguenillée"]
  it: []
  de: [Safran-Riesenschirmling, Safranschirmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 852
fruitingMonths: [7,8,9,10,11,12]
edibility: toxic
edibilityNote:
  en: "Long eaten, but it gives some people vomiting and diarrhoea even when cooked, and is barely separable from the poisonous brown parasol."
  fr: "Longtemps consommée, elle cause pourtant vomissements et diarrhées chez certains, même cuite, et se distingue mal de la lépiote des jardins, toxique."
description:
  en: "Big, upturned brown scales on a shaggy cream ground give the cap, 8 to 18 cm across, a ragged look. The white, free gills redden when bruised. The smooth stem has a movable double ring and a rounded bulb, and browns with handling. The flesh turns saffron, then red, when cut. It grows in groups on rich soil in parks, hedges, gardens and woods."
  fr: "De grandes écailles brunes retroussées sur fond crème pelucheux donnent au chapeau, de 8 à 18 cm, un aspect déguenillé. Lames blanches et libres, rougissant au froissement. Le pied, lisse, brunissant au toucher, porte un anneau double mobile et un bulbe arrondi. Chair safranée puis rouge à la coupe. En groupes sur sol riche, dans les parcs, les haies, les jardins et les bois."
summary:
  en: ["Shaggy brown scales on cream", "Smooth stem with a double ring", "Flesh turning saffron"]
  fr: ["Écailles brunes retroussées sur fond crème", "Pied lisse à anneau double", "Chair safranée à la coupe"]
lookAlikes:
  - id: macrolepiota-procera
    distinguishingFeature:
      en: "A taller, snakeskin stem and unchanging flesh."
      fr: "Un pied plus haut, chiné, et une chair immuable."
    reverseFeature:
      en: "Brown scales on cream, a smooth stem and reddening flesh."
      fr: "Des écailles brunes sur fond crème, un pied lisse et une chair rougissante."
  - id: chlorophyllum-olivieri
    isExpertOnly: true
    distinguishingFeature:
      en: "Grey-olive scales on a ground of the same colour."
      fr: "Des écailles gris olivâtre sur fond de même teinte."
    reverseFeature:
      en: "Brown scales that stand out on a cream ground; both have a smooth stem and reddening flesh."
      fr: "Des écailles brunes tranchant sur un fond crème ; les deux ont le pied lisse et la chair rougissante."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, white, dark-brown]
  host-tree: [other-broadleaf, oak, beech, chestnut, hornbeam, birch, spruce, pine, larch, grassland, poplar]
  flesh-color-change: [pink-red]
  flesh-color: [white, orange-red]
  cap-surface: [scaly, cracked]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white, brown]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [white, brown]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none, rimmed-bulb]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
  ring-type: [sliding, narrow, skirt]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 13, colors: ['#d8c8ac', '#ebe2ce'], disc: '#74523a', scales: '#8e6c4c', scaleKind: shaggy }
  hymenophore: { color: '#efe8d6', attachment: free, spacing: crowded }
  stipe: { height: 13, width: 1.7, colors: ['#ece4d4', '#ccb8a0'], shape: bulb, ring: double }
  flesh: { change: '#dc8440' }
