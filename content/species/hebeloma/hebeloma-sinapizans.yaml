id: hebeloma-sinapizans
edition: full
sciName: Hebeloma sinapizans
authority: "(Paulet) Sacc."
family: Hymenogastraceae
order: Agaricales
synonyms: [Hebeloma elatum]
commonNames:
  en: [Bitter Poisonpie]
  fr: [Hébélome brûlant, Hébélome à odeur de moutarde, Hébélome couleur moutarde]
  it: []
  de: [Rettich-Fälbling, Großer Rettichfälbling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 1574
fruitingMonths: [9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Bitter, and causes vomiting and diarrhoea within a few hours."
  fr: "Amer, il provoque vomissements et diarrhée en quelques heures."
description:
  en: >-
    The largest common poisonpie has an ochre to reddish-tan cap of 6 to 15 cm and cinnamon gills that do not weep. Its stout, bulbous stem is ringed with small scales. Cut lengthwise, it shows a wick of cap flesh hanging into the hollow stem. The radish smell is strong. It forms troops and rings on chalky soil, especially under beech and oak.
  fr: >-
    Le plus grand des hébélomes communs a un chapeau de 6 à 15 cm, ocre à roussâtre, et des lames cannelle non larmoyantes. Le pied robuste et bulbeux est guirlandé de petites mèches. En coupe, une languette de chair pend du chapeau dans la cavité du pied. Forte odeur de radis. En troupes ou en cercles sur calcaire, surtout sous hêtres et chênes.
summary:
  en: ["Large tan cap", "Scaly, bulbous stem with a wick inside", "Strong radish smell"]
  fr: ["Grand chapeau roussâtre", "Pied bulbeux méchuleux, à languette interne", "Forte odeur de radis"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none, rimmed-bulb]
  cap-color: [light-brown, yellow, orange, white]
  host-tree: [beech, oak, hornbeam, spruce, pine]
  flesh-color: [white]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-ring: [absent]
  stipe-color: [white, brown]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, white]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [over-10]
  stipe-surface: [scaly, banded]
  smell: [radish]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 10, colors: ['#b5824e', '#cca673', '#ddc6a0'], features: [wavy] }
  hymenophore: { color: '#ab865c', attachment: notched, spacing: crowded }
  stipe: { height: 9, width: 2, colors: ['#eee8d8', '#e2d6bc'], shape: bulb, scales: '#c4a880' }
