id: cystolepiota-seminuda
edition: full
sciName: Cystolepiota seminuda
authority: "(Lasch) Bon"
family: Agaricaceae
order: Agaricales
synonyms: [Cystoderma seminuda, Lepiota seminuda, Cystolepiota sistrata, Cystolepiota sororia, Lepiota sororia]
commonNames:
  en: ["Bearded Dapperling"]
  fr: [Lépiote demi-nue]
  it: []
  de: [Weißer Mehlschirmling, Behangener Mehlschirmling, Zierlicher Mehlschirmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 881
fruitingMonths: [7,8,9,10,11]
edibility: unknown
edibilityNote:
  en: "Suspected of being poisonous, and far too small to be of use."
  fr: "Suspecte de toxicité, et bien trop petite pour présenter un intérêt."
description:
  en: "Rarely more than 2 cm across, this frail white dapperling has a bell-shaped cap covered in a floury powder that comes off on the fingers, and a fringe of veil at the edge. The gills are white and free. The thread-like stem has no true ring and turns wine-pink towards the base when handled. It is common but overlooked in damp leaf litter beside woodland paths."
  fr: "Dépassant rarement 2 cm, cette frêle lépiote blanche a un chapeau campanulé, couvert d’une farine qui reste aux doigts, et frangé de voile à la marge. Lames blanches et libres. Le pied, filiforme, sans véritable anneau, devient rose vineux vers la base au toucher. Commune mais discrète, elle vient dans la litière humide, au bord des chemins forestiers."
summary:
  en: ["Tiny, floury white cap", "Fringed edge", "Thin stem, pinkish below"]
  fr: ["Minuscule chapeau blanc farineux", "Marge frangée", "Pied grêle, rosé en bas"]
traits:
  hymenophore: [gills]
  cap-color: [white, pink]
  host-tree: [oak, beech, chestnut, hornbeam, birch, other-broadleaf, poplar, alder, spruce]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent, cobweb]
  stipe-color: [white, red, purple]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell, umbonate, convex]
  cap-margin: [plain]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild, fruity]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 1.6, colors: ['#eee4d8', '#f3f0e8'], features: [granular, fringed] }
  hymenophore: { color: '#f3f0e4', attachment: free, spacing: crowded }
  stipe: { height: 3.6, width: 0.17, colors: ['#f0ece0', '#c89c9c'] }
