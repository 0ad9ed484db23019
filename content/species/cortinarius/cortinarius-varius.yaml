id: cortinarius-varius
edition: full
sciName: Cortinarius varius
authority: "(Schaeff.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Contrary Webcap]
  fr: [Cortinaire varié, Cortinaire variable]
  it: []
  de: [Ziegelgelber Schleimkopf]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 393
fruitingMonths: [8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Two lists rate it edible and it is eaten in central Europe, but it is too easily confused with untested webcaps to be recommended here."
  fr: "Deux listes le disent comestible et on le mange en Europe centrale, mais il se confond trop avec des cortinaires non évalués pour être recommandé ici."
description:
  en: "Three colours sum it up: a fox-yellow cap, lilac gills and a white stem. The slimy, rounded cap measures 5 to 10 cm, and the crowded gills keep their colour for a long time before turning cinnamon. The stem is a short club without a rim, and the firm flesh is white and mild-smelling. It grows under spruce on lime-rich soil."
  fr: "Trois couleurs le résument : chapeau jaune fauve, lames lilas et pied blanc. Le chapeau visqueux et arrondi mesure 5 à 10 cm ; les lames serrées gardent longtemps leur teinte avant de devenir cannelle. Le pied forme une courte massue non marginée, et la chair ferme est blanche, d’odeur douce. Il pousse sous les épicéas, en terrain calcaire."
summary:
  en: ["Slimy fox-yellow cap", "Lilac gills", "White club-shaped stem"]
  fr: ["Chapeau visqueux jaune fauve", "Lames lilas", "Pied blanc en massue"]
lookAlikes: []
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
  cap-color: [orange, yellow, light-brown]
  host-tree: [spruce, pine]
  flesh-color: [white]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  gill-color: [purple, brown]
  gill-spacing: [crowded]
  cap-shape: [convex]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7.5, colors: ['#b87430', '#cc9440', '#dcb460'], features: [viscid] }
  hymenophore: { color: '#ac8c98', attachment: notched, spacing: crowded, youngColor: '#ac94cc' }
  stipe: { height: 7, width: 1.8, colors: ['#f0ece4', '#e8e0cc'], shape: club, ring: cortina }
