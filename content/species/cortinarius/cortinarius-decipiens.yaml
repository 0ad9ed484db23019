id: cortinarius-decipiens
edition: full
sciName: Cortinarius decipiens
authority: "(Pers.) Zawadzki"
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Sepia Webcap]
  fr: [Cortinaire trompeur]
  it: []
  de: [Schwarzgebuckelter Wasserkopf]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 344
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "A tiny brown webcap with no edibility record, among many that cannot be told apart by eye. Do not eat."
  fr: "Petit cortinaire brun sans donnée de comestibilité, parmi bien d’autres indiscernables à l’œil nu. Ne pas consommer."
description:
  en: "An almost black boss tops the sepia to purplish-brown cap, which is 1 to 4 cm wide and dries silky grey-brown. The gills are cinnamon. The thin stem has a pinkish or violet-grey sheen and wisps of white veil. It troops under birch, willow, poplar and oak, often in damp places. Only a microscope separates it from many similar small webcaps."
  fr: "Un mamelon presque noir couronne le chapeau sépia à brun pourpré, de 1 à 4 cm, gris-brun soyeux une fois sec. Lames cannelle. Le pied mince a des reflets rosés ou gris violacé et quelques traces de voile blanc. En troupes sous bouleaux, saules, peupliers et chênes, souvent en lieux frais. Seul le microscope le sépare de nombreux petits cortinaires semblables."
summary:
  en: ["Small sepia cap with a blackish boss", "Thin stem with a pinkish sheen"]
  fr: ["Petit chapeau sépia à mamelon noirâtre", "Pied mince à reflets rosés"]
lookAlikes:
  - id: cortinarius-hemitrichus
    distinguishingFeature:
      en: "A cap covered in tiny white scales."
      fr: "Un chapeau couvert de fines mèches blanches."
    reverseFeature:
      en: "A smooth, silky cap."
      fr: "Un chapeau lisse et soyeux."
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
  cap-color: [dark-brown, light-brown, gray, black]
  host-tree: [birch, other-broadleaf, poplar, oak, beech, chestnut, hornbeam]
  flesh-color: [brown]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6]
  stipe-color: [brown, white, purple, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-color: [brown]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, bell]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth, banded]
  smell: [mild, spicy]
morphology:
  form: gilled
  cap: { shape: papillate, diameter: 2.8, colors: ['#2c201e', '#54403a', '#80685c'], features: [hygrophanous] }
  hymenophore: { color: '#946844', attachment: adnate }
  stipe: { height: 5.5, width: 0.35, colors: ['#b8a0a4', '#a88c80'], fibrils: '#e0d8d0', ring: cortina }
  flesh: { color: '#a08878' }
