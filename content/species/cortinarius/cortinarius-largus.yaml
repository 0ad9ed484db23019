id: cortinarius-largus
edition: full
sciName: Cortinarius largus
authority: "Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Phlegmacium largum, Cortinarius cephalixolargus, Cortinarius cupreoviolaceus, Cortinarius lividoviolaceus, Cortinarius paracrassus, Cortinarius subspadiceus]
commonNames:
  en: [Big bellied webcap]
  fr: [Cortinaire large]
  it: []
  de: [Blasser Schleimkopf, Langstieliger Schleimkopf, Verfärbender Schleimkopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 806
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Unrated, and one of the violet webcaps picked by mistake for blewits. Do not eat."
  fr: "Non classé ; c’est l’un des cortinaires violets ramassés par erreur pour des pieds-bleus. Ne pas consommer."
description:
  en: "Young specimens are pale lilac-blue all over, but the cap, 5 to 12 cm wide and only briefly sticky, soon turns hazel from the centre. The crowded gills change from lilac to clay. The club-shaped stem has no rim, and the lilac flesh fades to white, with a faint, rather fruity smell. It grows in groups under beech, oak and hornbeam."
  fr: "Les jeunes sont entièrement bleu lilas pâle, mais le chapeau, de 5 à 12 cm et brièvement visqueux, devient vite noisette à partir du centre. Les lames serrées passent du lilas à l’argile. Le pied en massue n’est pas marginé ; la chair lilacine blanchit et dégage une faible odeur un peu fruitée. En groupes sous hêtres, chênes et charmes."
summary:
  en: ["Lilac cap browning from the centre", "Club-shaped stem", "Faint smell, under broadleaved trees"]
  fr: ["Chapeau lilas brunissant par le centre", "Pied en massue", "Odeur faible, sous feuillus"]
lookAlikes:
  - id: lepista-nuda
    distinguishingFeature:
      en: "No cobweb veil, and pale pinkish spores."
      fr: "Pas de cortine, et une sporée rosâtre."
    reverseFeature:
      en: "Rusty veil threads on the stem, and rusty spores."
      fr: "Une cortine rouillée sur le pied et une sporée rouille."
  - id: cortinarius-variecolor
    distinguishingFeature:
      en: "A darker cap and a strong earthy smell, under conifers."
      fr: "Un chapeau plus sombre et une forte odeur terreuse, sous conifères."
    reverseFeature:
      en: "A paler cap and a faint smell, under broadleaved trees."
      fr: "Un chapeau plus pâle et une odeur faible, sous feuillus."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [light-brown, purple, gray]
  host-tree: [oak, beech, chestnut, hornbeam, birch]
  flesh-color: [white, purple]
  cap-surface: [viscid, dry, fibrous]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-color: [white, purple]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  gill-color: [purple, brown]
  gill-spacing: [crowded]
  cap-shape: [convex]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mild, fruity]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 9, colors: ['#a88460', '#b09c90', '#b4a8c8'] }
  hymenophore: { color: '#a4847c', attachment: notched, spacing: crowded, youngColor: '#ac9ccc' }
  stipe: { height: 8, width: 2, colors: ['#c4bcd8', '#dcd4cc'], shape: club, ring: cortina }
  flesh: { color: '#dcd4e0' }
