id: cortinarius-purpurascens
edition: full
sciName: Cortinarius purpurascens
authority: "(Fr.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Thaxterogaster purpurascens]
commonNames:
  en: [Bruising Webcap]
  fr: [Cortinaire purpurescent, Cortinaire pourpre]
  it: []
  de: [Purpurfleckender Klumpfuß]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 798
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "One source calls it edible, which is too little for a webcap with so many doubtful relatives. Do not eat."
  fr: "Une seule source le dit comestible, ce qui ne suffit pas pour un cortinaire aux nombreux sosies douteux. Ne pas consommer."
description:
  en: "Rub the violet gills or stem and they bruise a deep purple, the mark of this species. The slimy cap, 5 to 12 cm across, is date brown to grey-brown with darker streaks. The stem ends in a bulb, often faintly rimmed, and the lilac flesh has a slight sweetish smell. It grows in groups under conifers and broadleaved trees in autumn."
  fr: "Frottés, les lames et le pied violets se tachent de pourpre foncé : c’est la signature de l’espèce. Chapeau de 5 à 12 cm, visqueux, brun datte à gris-brun, vergeté de sombre. Le pied se termine par un bulbe souvent vaguement marginé ; la chair lilacine a une légère odeur miellée. En groupes sous conifères et feuillus, en automne."
summary:
  en: ["Gills and stem bruising deep purple", "Slimy, streaked brown cap"]
  fr: ["Lames et pied tachés de pourpre au froissement", "Chapeau brun visqueux et vergeté"]
lookAlikes:
  - id: lepista-nuda
    distinguishingFeature:
      en: "No veil, no purple bruising, and pale pinkish spores."
      fr: "Ni cortine ni taches pourpres, et une sporée rosâtre."
    reverseFeature:
      en: "A slimy cap and rusty veil threads on the stem."
      fr: "Un chapeau visqueux et une cortine rouillée sur le pied."
  - id: cortinarius-glaucopus
    distinguishingFeature:
      en: "Gills that do not bruise purple."
      fr: "Des lames qui ne s’empourprent pas."
    reverseFeature:
      en: "Gills and stem that bruise deep purple."
      fr: "Des lames et un pied qui s’empourprent au toucher."
traits:
  hymenophore: [gills]
  flesh-color-change: [purple, none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [rimmed-bulb, none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [dark-brown, light-brown, purple, gray]
  host-tree: [spruce, pine, oak, beech, chestnut, hornbeam]
  flesh-color: [purple, white]
  cap-surface: [viscid, fibrous, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [purple]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  gill-color: [purple, brown]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mild, fruity]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8.5, colors: ['#644430', '#7c5c44', '#846c68'], fibrils: '#503828', features: [viscid] }
  hymenophore: { color: '#84606c', attachment: notched, spacing: crowded, youngColor: '#8464a0' }
  stipe: { height: 7, width: 1.8, colors: ['#9078b0', '#7c6094'], shape: rimmed-bulb, ring: cortina }
  flesh: { color: '#b8a4c8', change: '#7c4c94' }
