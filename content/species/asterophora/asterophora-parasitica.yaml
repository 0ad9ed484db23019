id: asterophora-parasitica
edition: full
sciName: Asterophora parasitica
authority: "(Bull.) Singer"
family: Lyophyllaceae
order: Agaricales
synonyms: [Nyctalis parasitica]
commonNames:
  en: [Silky Piggyback]
  fr: [Astérophore parasite, Nyctalis parasite]
  it: []
  de: [Beschleierter Zwitterling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 369
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "It lives on decaying mushrooms, smells foul and has no edibility rating. Do not eat."
  fr: "Il vit sur des champignons en décomposition, sent mauvais et n’est pas classé. Ne pas consommer."
description:
  en: "Clusters of silky, whitish to lilac-grey caps, 1 to 3 cm wide, sprout from decaying brittlegills and sometimes milkcaps. The caps are bell-shaped, then flatter, and stay smooth. Their thick, distant gills become powdery and brownish with asexual spores. The thin, wavy stems are silky white, and the smell is unpleasant. It is found in damp woods in late summer and autumn."
  fr: "Des bouquets de chapeaux soyeux, blanchâtres à gris lilacin, de 1 à 3 cm, naissent sur des russules, parfois des lactaires, en décomposition. Campanulés puis étalés, ils restent lisses. Les lames épaisses et espacées se poudrent de spores asexuées brunâtres. Pieds minces, flexueux, blanc soyeux ; odeur désagréable. On le trouve dans les bois humides, en fin d’été et en automne."
summary:
  en: ["On rotting brittlegills", "Silky greyish cap", "Thick, distant gills"]
  fr: ["Sur russules pourrissantes", "Chapeau soyeux grisâtre", "Lames épaisses et espacées"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [fungus]
  clustering: [tufted]
  flesh-texture: [fleshy]
  gill-attachment: [attached, decurrent]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [white, gray, light-brown]
  host-tree: [oak, beech, chestnut, hornbeam, spruce, pine, birch]
  flesh-color: [white, brown]
  cap-surface: [fibrous, dry]
  cap-diameter: [under-6]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [white, gray, brown]
  gill-spacing: [distant]
  cap-shape: [bell, convex, umbonate]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [foul, mealy]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 1.7, colors: ['#b8b0a8', '#d4d0c8', '#e4e0d8'], fibrils: '#eeeae4' }
  hymenophore: { color: '#c4b8a4', attachment: adnate, spacing: distant }
  stipe: { height: 2.8, width: 0.25, colors: ['#e8e4dc', '#d4ccc0'] }
