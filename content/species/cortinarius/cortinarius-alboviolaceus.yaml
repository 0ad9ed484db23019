id: cortinarius-alboviolaceus
edition: full
sciName: Cortinarius alboviolaceus
authority: "(Pers.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Cortinarius fuscoviolascens]
commonNames:
  en: [Pearly Webcap]
  fr: [Cortinaire blanc et violet, Cortinaire blanc-violet]
  it: []
  de: [Weißvioletter Dickfuß]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 812
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Not rated by the lists consulted, and close to the poisonous gassy webcap. Do not eat."
  fr: "Absent des listes consultées et proche du cortinaire à odeur de poire, toxique. Ne pas consommer."
description:
  en: "A pearly sheen covers the dry, silvery white to pale lilac cap, 3 to 8 cm wide and broadly bossed. The gills pass from grey-violet to cinnamon. A silky white veil sheathes the lower half of the club-shaped stem, ending in a zone that catches rusty spores. The watery lilac flesh has little smell. It grows with birch, oak and beech on acid soil."
  fr: "Un éclat nacré couvre le chapeau sec, blanc argenté à lilas pâle, de 3 à 8 cm, largement mamelonné. Les lames passent du gris violacé au cannelle. Un voile blanc soyeux chausse le pied en massue jusqu’à une zone que rouillent les spores. Chair lilacine, aqueuse, peu odorante. Il vient sous bouleaux, chênes et hêtres, sur sol acide."
summary:
  en: ["Silvery lilac, silky cap", "Club-shaped stem sheathed in white", "Little smell"]
  fr: ["Chapeau soyeux lilas argenté", "Pied en massue chaussé de blanc", "Odeur faible"]
lookAlikes:
  - id: lepista-nuda
    distinguishingFeature:
      en: "A bare stem, a perfumed smell and pale pinkish spores."
      fr: "Un pied nu, une odeur parfumée et une sporée rosâtre."
    reverseFeature:
      en: "A silky veil and gills that turn rusty."
      fr: "Un voile soyeux et des lames qui rouillent."
  - id: cortinarius-traganus
    distinguishingFeature:
      en: "Saffron-brown flesh and a heavy pear smell."
      fr: "Une chair brun safrané et une lourde odeur de poire."
    reverseFeature:
      en: "Pale lilac flesh with little smell."
      fr: "Une chair lilacine presque inodore."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [white, purple, gray]
  host-tree: [birch, oak, beech, chestnut, hornbeam, spruce]
  flesh-color: [purple, white]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, purple]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  gill-color: [purple, gray, brown]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, bell, convex]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth, banded]
  smell: [mild, radish]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 6, colors: ['#d4ccc8', '#ccc6d8', '#d8d4e0'], fibrils: '#e6e2ea' }
  hymenophore: { color: '#a08470', attachment: notched, youngColor: '#a89cb8' }
  stipe: { height: 8, width: 1.3, colors: ['#bcb0d0', '#dcd8e0'], shape: club, ring: cortina }
  flesh: { color: '#ccc2d8' }
