id: pluteus-salicinus
edition: full
sciName: Pluteus salicinus
authority: "(Pers.) P. Kumm."
family: Pluteaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Willow Shield]
  fr: [Plutée du saule]
  it: []
  de: [Grauer Dachpilz]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1021
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Can contain psilocybin, which causes anxiety, confusion and hallucinations within about an hour."
  fr: "Peut contenir de la psilocybine, cause d’anxiété, de confusion et d’hallucinations en une heure environ."
description:
  en: "The ash-grey cap, 3 to 7 cm across, often has a bluish or greenish cast and a darker, minutely scaly centre. The gills are free, white and then pink. The white stem often, but not always, turns blue-green at the base with age or handling. It smells faintly of radish or geranium leaves. It grows singly on dead willow, alder, beech and other broadleaved wood in damp places."
  fr: "Chapeau de 3 à 7 cm, gris cendré, souvent à reflet bleuté ou verdâtre, à centre plus sombre et finement squamuleux. Lames libres, blanches puis roses. Le pied, blanc, se teinte souvent, mais pas toujours, de bleu-vert à la base avec l’âge ou au toucher. Faible odeur de radis ou de pélargonium. Isolé sur le bois mort de saules, d’aulnes, de hêtres et d’autres feuillus, dans les lieux humides."
summary:
  en: ["Grey cap with a darker centre", "Free pink gills", "Blue-green stem base"]
  fr: ["Chapeau gris à centre sombre", "Lames libres roses", "Base du pied bleu-vert"]
traits:
  hymenophore: [gills]
  cap-color: [gray, olive, blue, light-brown]
  host-tree: [other-broadleaf, poplar, alder, oak, beech, chestnut, hornbeam, birch]
  flesh-color-change: [none, weak-blue]
  flesh-color: [white, gray]
  cap-surface: [fibrous, dry, scaly]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, gray, green, purple]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [pink, white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [radish, mild, spicy]
  spore-print: [pink]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 4.8, colors: ['#565c5a', '#8e9490'], fibrils: '#666c6a' }
  hymenophore: { color: '#dfbaa8', youngColor: '#f0eadc', attachment: free, spacing: crowded }
  stipe: { height: 6, width: 0.55, colors: ['#eeeae0', '#e4e4da', '#98b0a8'] }
