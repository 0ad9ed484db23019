id: hygrocybe-acutoconica
edition: full
sciName: Hygrocybe acutoconica
authority: "(Clem.) Singer"
family: Hygrophoraceae
order: Agaricales
synonyms: [Hygrocybe persistens, Hygrocybe aurantiolutescens, Hygrocybe langei]
commonNames:
  en: [Persistent Waxcap]
  fr: [Hygrophore immuable, Hygrophore pointu]
  it: []
  de: [Safrangelber Saftling, Spitzgebuckelter Saftling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 496
fruitingMonths: [6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Unrated, and very like the blackening waxcap, which is poisonous. Do not eat."
  fr: "Non classé, et très semblable à l’hygrophore conique, toxique. Ne pas consommer."
description:
  en: "Pointed like a witch’s hat, the sticky, yellow to orange cap is 2 to 7 cm wide and splits at the edge as it spreads. It keeps its colour when handled instead of blackening. The lemon-yellow gills are almost free, and the yellow stem is fibrous with a white base. It appears from early summer in dry, chalky grassland and dunes."
  fr: "Pointu comme un chapeau de sorcière, le chapeau visqueux, jaune à orange, de 2 à 7 cm, se fend à la marge en s’étalant. Manipulé, il garde sa couleur au lieu de noircir. Les lames jaune citron sont presque libres ; le pied jaune, fibreux, est blanc à la base. Il paraît dès le début de l’été dans les pelouses calcaires sèches et les dunes."
summary:
  en: ["Pointed yellow-orange cap", "Does not blacken", "Fibrous yellow stem"]
  fr: ["Chapeau pointu jaune orangé", "Ne noircit pas", "Pied jaune fibreux"]
lookAlikes:
  - id: hygrocybe-chlorophana
    distinguishingFeature:
      en: "A rounded cap and a smooth stem."
      fr: "Un chapeau arrondi et un pied lisse."
    reverseFeature:
      en: "A pointed cap and a fibrous stem."
      fr: "Un chapeau pointu et un pied fibreux."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle, fleshy]
  gill-attachment: [free, attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain, striate]
  spore-print: [white]
  cap-color: [yellow, orange]
  host-tree: [grassland]
  flesh-color: [yellow]
  cap-surface: [viscid, fibrous, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow, orange]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  gill-color: [yellow]
  gill-spacing: [distant, crowded]
  cap-shape: [bell, umbonate]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 4.5, colors: ['#e08c20', '#e8b028', '#ecc83c'], features: [viscid] }
  hymenophore: { color: '#ecd868', attachment: free }
  stipe: { height: 7, width: 0.7, colors: ['#e8c840', '#e4b438', '#ece4c8'], fibrils: '#d8a030' }
  flesh: { color: '#ecd868' }
