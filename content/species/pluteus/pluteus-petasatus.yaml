id: pluteus-petasatus
edition: full
sciName: Pluteus petasatus
authority: "(Fr.) Gillet"
family: Pluteaceae
order: Agaricales
synonyms: [Pluteus straminiphilus]
commonNames:
  en: ["Scaly Shield"]
  fr: []
  it: []
  de: [Seidiger Dachpilz]
  es: []
references: [dgfm-taxref, fongibase, fungid]
franceRecordCount: 135
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "No consulted source rates it, and pale pink-gilled mushrooms include poisonous pinkgills."
  fr: "Aucune source consultée ne l’évalue, et les champignons pâles à lames roses comptent des entolomes toxiques."
description:
  en: "A robust, pale shield with a whitish to cream cap of 6 to 15 cm, slightly sticky when wet and marked with small brown scales at the centre. The crowded, free gills stay white for a long time before turning pink. The firm stem has no ring or sac. Its sweetish smell recalls elder flowers. It often forms clumps on sawdust, wood chips and broadleaved stumps."
  fr: "Plutée pâle et robuste, à chapeau de 6 à 15 cm, blanchâtre à crème, un peu visqueux par temps humide, marqué au centre de petites squames brunes. Les lames, libres et serrées, restent longtemps blanches avant de rosir. Pied ferme, sans anneau ni volve. Odeur douceâtre de fleur de sureau. Souvent en touffes sur la sciure, les copeaux et les souches de feuillus."
summary:
  en: ["Whitish cap with a scaly centre", "Free gills, late turning pink", "In clumps on wood debris"]
  fr: ["Chapeau blanchâtre à centre squamuleux", "Lames libres tardivement roses", "En touffes sur débris de bois"]
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown, gray]
  host-tree: [beech, oak, other-broadleaf, poplar, alder, birch]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [scaly, viscid, dry, fibrous]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  substrate: [wood, soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-color: [pink, white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [fruity, mild, foul]
  spore-print: [pink]
morphology:
  form: gilled
  ground: wood-chips
  cap: { shape: convex, diameter: 10, colors: ['#b8a488', '#e6dfce', '#f0ece0'], scales: '#ac9878' }
  hymenophore: { color: '#e6c8b8', youngColor: '#f0eadc', attachment: free, spacing: crowded }
  stipe: { height: 8.5, width: 1.5, colors: ['#eee9dc'], fibrils: '#bcac94' }
