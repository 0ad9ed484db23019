id: lactifluus-volemus
edition: full
sciName: Lactifluus volemus
authority: "(Fr.) Kuntze"
family: Russulaceae
order: Russulales
synonyms: [Agaricus volemus, Lactarius volemus, Lactarius lactifluus]
commonNames:
  en: [Fishy Milkcap, Weeping Milkcap]
  fr: [Lactaire à lait abondant, Vachette]
  it: []
  de: [Echter Milch-Brätling, Brätling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 817
fruitingMonths: [6, 7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "A good edible, fried or grilled; the fishy smell fades in cooking. It is declining in many regions, so pick sparingly."
  fr: "Bon comestible poêlé ou grillé ; l’odeur de poisson s’estompe à la cuisson. En régression dans bien des régions, il se cueille avec retenue."
description:
  en: >-
    The slightest cut releases a flood of mild, sticky white milk that stains gills and fingers brown. The dry, suede-like cap, 5 to 15 cm across, is tawny orange to red-brown, unzoned and often cracked. The gills are cream and the solid stem is a little paler than the cap. It smells of herring. It grows in summer under oak and beech, sometimes conifers.
  fr: >-
    La moindre entaille libère un flot de lait blanc, doux et collant, qui tache de brun les lames et les doigts. Le chapeau sec et velouté, de 5 à 15 cm, fauve orangé à brun-roux, non zoné, se gerce souvent. Lames crème ; pied plein, un peu plus pâle que le chapeau. Odeur de hareng. Il pousse en été sous chênes et hêtres, parfois sous conifères.
summary:
  en: ["Dry tawny-orange cap", "Copious white milk staining brown", "Smell of herring"]
  fr: ["Chapeau sec fauve orangé", "Lait blanc très abondant, brunissant", "Odeur de hareng"]
lookAlikes:
  - id: lactarius-rufus
    distinguishingFeature:
      en: "A pointed boss, no fishy smell and milk that does not stain."
      fr: "Un mamelon pointu, pas d’odeur de poisson, un lait qui ne tache pas."
    reverseFeature:
      en: "Browning milk and a herring smell."
      fr: "Un lait brunissant et une odeur de hareng."
traits:
  hymenophore: [gills]
  cap-color: [orange, light-brown, red, yellow]
  host-tree: [oak, beech, chestnut, hornbeam, spruce, pine]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-color: [orange, brown, yellow]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [white]
  smell: [fishy, mild]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white, brown]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [smooth, velvety]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 10, colors: ['#b05c24', '#cc8038'], features: [velvety] }
  hymenophore: { color: '#eedca8', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded, spots: '#946034' }
  stipe: { height: 7.5, width: 2.2, colors: ['#e4bc7c', '#cc8844'] }
  flesh: { change: '#b08c64' }
