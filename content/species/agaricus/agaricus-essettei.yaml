id: agaricus-essettei
edition: full
sciName: Agaricus essettei
authority: "Bon"
family: Agaricaceae
order: Agaricales
synonyms: [Agaricus abruptibulbus]
commonNames:
  en: []
  fr: [Agaric à pied bulbeux, Agaric bulbeux, Psalliote à bulbe abrupt]
  it: []
  de: [Schiefknolliger Anis-Champignon, Schiefknolliger Anisegerling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikidata]
franceRecordCount: 571
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Often gathered as the wood mushroom, but no consulted source rates it separately, and young ones resemble deadly white amanitas."
  fr: "Souvent récolté comme agaric des bois, il n’est évalué séparément par aucune source consultée, et les jeunes évoquent les amanites blanches mortelles."
description:
  en: "The satiny white cap, 6 to 12 cm across, yellows where touched. Its gills turn from pale grey-pink to dark brown. The long, often curved stem bears a wide ring and ends in an abrupt, flattened bulb, frequently set at a slant, with no sac. It smells of aniseed and grows mostly in spruce litter. Only spore size reliably separates it from the wood mushroom."
  fr: "Chapeau de 6 à 12 cm, blanc satiné, jaunissant au toucher. Lames gris rosé pâle, puis brun foncé. Le pied, long et souvent courbé, porte un large anneau et se termine par un bulbe abrupt, aplati, fréquemment oblique, sans volve. Odeur anisée. Il vient surtout dans la litière d’épicéas. Seule la taille des spores le sépare sûrement de l’agaric des bois."
summary:
  en: ["White, yellowing cap", "Flattened, slanting bulb", "Aniseed smell"]
  fr: ["Chapeau blanc jaunissant", "Bulbe aplati et oblique", "Odeur anisée"]
traits:
  hymenophore: [gills]
  cap-color: [white, yellow]
  host-tree: [spruce, pine, larch, beech, oak, hornbeam]
  flesh-color-change: [none, yellow]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-position: [central]
  stipe-ring: [present]
  stipe-color: [white, yellow]
  stipe-shape: [swollen]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [gray, pink, white, brown, black]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [rimmed-bulb, none]
  cap-shape: [convex, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [aniseed]
  spore-print: [black, brown]
  ring-type: [skirt, narrow, sliding]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 9, colors: ['#ece2bc', '#f2eee2'] }
  hymenophore: { color: '#9e8076', youngColor: '#e4d6d0', attachment: free, spacing: crowded }
  stipe: { height: 11, width: 1.4, colors: ['#f0ece0'], shape: rimmed-bulb, ring: skirt }
