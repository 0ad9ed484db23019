id: cortinarius-purpureus
edition: full
sciName: Cortinarius purpureus
authority: "(Bull.) Fuckel"
family: Cortinariaceae
order: Agaricales
synonyms: [Cortinarius phoeniceus, Dermocybe phoenicea]
commonNames:
  en: [Imperial webcap]
  fr: [Cortinaire pourpre]
  it: []
  de: [Purpurrotgenatterter Hautkopf, Rotgenatterter Hautkopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 284
fruitingMonths: [7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Contains the same anthraquinone pigments as the other red-gilled webcaps, which are rated poisonous to the gut."
  fr: "Renferme les mêmes pigments anthraquinoniques que les autres dermocybes à lames rouges, classés toxiques pour le tube digestif."
description:
  en: "The dry, finely felted cap, 3 to 6 cm across, is a warm red-brown above deep carmine gills. Its ochre stem is crossed by fibrous red belts of veil, most clearly on the lower half. The flesh is pale brownish, redder under the cap skin, with a faint radish smell. It appears in autumn on acid soil with conifers, sometimes with birch or beech."
  fr: "Chapeau de 3 à 6 cm, sec, finement feutré, d’un brun-rouge chaud, sur des lames carmin foncé. Le pied ocre est chiné de guirlandes fibrilleuses rouges, nettes surtout dans sa moitié inférieure. Chair brunâtre pâle, plus rouge sous la cuticule, à faible odeur de radis. Il paraît en automne sur sol acide, sous conifères, parfois sous bouleaux ou hêtres."
summary:
  en: ["Carmine gills under a red-brown cap", "Ochre stem belted with red"]
  fr: ["Lames carmin sous un chapeau brun-rouge", "Pied ocre chiné de rouge"]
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
  cap-color: [red, dark-brown, light-brown]
  host-tree: [spruce, pine, birch, beech]
  flesh-color: [brown, yellow, orange-red, white]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6]
  stipe-color: [yellow, yellow-and-red, red, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [red, brown]
  gill-spacing: [crowded, distant]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [banded, smooth]
  smell: [mild, radish]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 4.5, colors: ['#7c3424', '#94462c', '#a45a38'], features: [velvety] }
  hymenophore: { color: '#8a2222', attachment: notched }
  stipe: { height: 5.5, width: 0.8, colors: ['#d0ac68', '#c49858'], bands: '#a42c22', ring: cortina }
  flesh: { color: '#d0ac84' }
