id: agaricus-langei
edition: full
sciName: Agaricus langei
authority: "(F.H. Møller) F.H. Møller"
family: Agaricaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Scaly Wood Mushroom]
  fr: ["Agaric de Lange"]
  it: []
  de: [Großsporiger Blut-Champignon, Großer Wald-Champignon]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 140
fruitingMonths: [8, 9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "A good edible once cooked. Check that the flesh turns red, not yellow, right down to the base."
  fr: "Bon comestible une fois cuit. Vérifiez que la chair rougit, sans jaunir, jusqu’à la base du pied."
description:
  en: "A fleshy, reddening mushroom with a cap of 6 to 12 cm, densely covered in rusty brown fibrous scales. The gills are pink, then blackish brown. The thick, cylindrical stem has no bulb and is slightly fleecy below its ring. Cut flesh turns blood red at once and smells pleasant. It grows in mixed and coniferous woods. Larger spores distinguish it from the blushing wood mushroom under a microscope."
  fr: "Agaric rougissant et charnu, à chapeau de 6 à 12 cm densément couvert de squames fibrilleuses brun-roux. Lames roses, puis brun-noir. Le pied, épais, cylindrique et sans bulbe, est un peu floconneux sous l’anneau. La chair, d’odeur agréable, devient aussitôt rouge sang à la coupe. Bois mêlés et de conifères. Au microscope, ses spores plus grandes le distinguent de l’agaric des forêts."
summary:
  en: ["Rusty brown scales", "Thick stem without a bulb", "Flesh turning blood red"]
  fr: ["Squames brun-roux", "Pied épais sans bulbe", "Chair devenant rouge sang"]
lookAlikes:
  - id: agaricus-bresadolanus
    isExpertOnly: true
    distinguishingFeature:
      en: "A swollen, slightly yellowing base with a root-like cord, and a thin ring; its flesh too can redden a little."
      fr: "Une base renflée, un peu jaunissante, à cordon mycélien, et un anneau mince ; sa chair aussi peut rougir un peu."
    reverseFeature:
      en: "Rusty brown scales, gills that ripen blackish brown, and flesh that turns blood red."
      fr: "Des squames brun-roux, des lames devenant brun-noir et une chair virant au rouge sang."
  - id: chlorophyllum-molybdites
    distinguishingFeature:
      en: "Buff scales on white, gills that end up greenish, and green spores."
      fr: "Des écailles beiges sur fond blanc, des lames finalement verdâtres et une sporée verte."
    reverseFeature:
      en: "Rusty brown scales, gills that ripen blackish brown, and flesh that turns blood red."
      fr: "Des squames brun-roux, des lames devenant brun-noir et une chair virant au rouge sang."
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown]
  host-tree: [spruce, pine, oak, beech, chestnut, hornbeam, birch, other-broadleaf]
  flesh-color-change: [pink-red]
  flesh-color: [white, orange-red]
  cap-surface: [scaly, fibrous]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-position: [central]
  stipe-ring: [present]
  stipe-color: [white, red, brown, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [pink, gray, brown, black]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, bell]
  cap-margin: [plain]
  stipe-width: [over-10]
  stipe-surface: [scaly, smooth]
  smell: [mild]
  spore-print: [black, brown]
  ring-type: [skirt, narrow, sliding]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 10, colors: ['#a87e5a', '#ccb090'], disc: '#684028', scales: '#7c4c2e' }
  hymenophore: { color: '#8e625a', youngColor: '#dcb0aa', attachment: free, spacing: crowded }
  stipe: { height: 9, width: 2.1, colors: ['#e8dcd0'], ring: skirt, scales: '#ccb8a4' }
  flesh: { change: '#bf3c32' }
