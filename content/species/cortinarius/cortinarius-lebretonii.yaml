id: cortinarius-lebretonii
edition: full
sciName: Cortinarius lebretonii
authority: "Quél."
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: []
  fr: []
  it: []
  de: [Rostgebänderter Dickfuß]
  es: []
references: [dgfm-taxref, fongibase]
franceRecordCount: 354
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Nothing reliable is recorded about eating this webcap. Do not eat."
  fr: "Aucune donnée fiable n’existe sur la consommation de ce cortinaire. Ne pas consommer."
description:
  en: "A close relative of the variable webcap, it has a dry, pale clay to ochre cap of 3 to 6 cm and lilac young gills. The stem, violet at the top, is decorated below with ochre to rusty flecks and broken bands of veil. It grows in autumn woods, mostly broadleaved. Its limits are debated, and naming it requires a microscope."
  fr: "Proche parent de Cortinarius anomalus, il présente un chapeau sec de 3 à 6 cm, argile pâle à ocracé, et de jeunes lames lilas. Le pied, violeté au sommet, s’orne plus bas de flocons et de guirlandes rompues, ocre à roux. Il pousse en automne, surtout sous feuillus. Ses limites sont discutées et sa détermination demande le microscope."
summary:
  en: ["Ochre to rusty flecks on the stem", "Lilac young gills", "Dry, pale cap"]
  fr: ["Flocons ocre à roux sur le pied", "Jeunes lames lilas", "Chapeau sec et pâle"]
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
  cap-color: [light-brown, gray, yellow, purple]
  host-tree: [oak, beech, chestnut, hornbeam, birch, spruce]
  flesh-color: [white, purple]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, purple, yellow]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  gill-color: [purple, brown]
  gill-spacing: [crowded, distant]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [banded, scaly]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 4.5, colors: ['#b09468', '#bca888', '#bcb0a4'] }
  hymenophore: { color: '#a4846c', attachment: notched, youngColor: '#a898c0' }
  stipe: { height: 6.5, width: 0.8, colors: ['#b4a4cc', '#e0d8cc'], shape: club, scales: '#c09450', ring: cortina }
  flesh: { color: '#e0d8d4' }
