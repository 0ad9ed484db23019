id: cortinarius-atrovirens
edition: full
sciName: Cortinarius atrovirens
authority: "Kalchbr."
family: Cortinariaceae
order: Agaricales
synonyms: [Calonarius atrovirens]
commonNames:
  en: [Olive Webcap]
  fr: [Cortinaire vert foncé]
  it: []
  de: [Schwarzgrüner Klumpfuß]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, uib-bolets, wikidata]
franceRecordCount: 309
fruitingMonths: [9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Listed as poisonous in Germany, on suspicion of delayed kidney damage."
  fr: "Classé toxique en Allemagne, car soupçonné d’atteintes rénales tardives."
description:
  en: "A very slimy, dark olive-green cap, almost black in the middle and 5 to 10 cm across, contrasts with sulphur-yellow gills that age to olive-rust. The stout yellow stem stands on a broad, rimmed bulb. Its flesh is lemon to greenish yellow and smells faintly peppery. Look for it in autumn under silver fir on mountain limestone."
  fr: "Le chapeau très visqueux, de 5 à 10 cm, vert olive sombre et presque noir au centre, tranche sur des lames jaune soufre puis rouille olivacé. Le pied jaune, trapu, repose sur un large bulbe marginé. Chair citrine à jaune verdâtre, à faible odeur poivrée. On le rencontre en automne dans les sapinières calcaires de montagne."
summary:
  en: ["Slimy blackish-green cap", "Sulphur-yellow gills and flesh", "Rimmed bulb"]
  fr: ["Chapeau visqueux vert-noir", "Lames et chair jaune soufre", "Bulbe marginé"]
lookAlikes:
  - id: cortinarius-odorifer
    distinguishingFeature:
      en: "A coppery cap and a strong aniseed smell."
      fr: "Un chapeau cuivré et une forte odeur d’anis."
    reverseFeature:
      en: "A blackish-green cap and no aniseed smell."
      fr: "Un chapeau vert-noir, sans odeur d’anis."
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
  volva: [rimmed-bulb, none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [olive, black, dark-brown]
  host-tree: [spruce, beech, pine, oak]
  flesh-color: [yellow]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [yellow, green]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  gill-color: [yellow, olive, brown]
  gill-spacing: [crowded]
  cap-shape: [convex]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mild, spicy]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8, colors: ['#262a18', '#3e4420', '#5e6428'], features: [viscid] }
  hymenophore: { color: '#a8902e', attachment: notched, spacing: crowded, youngColor: '#c8bc3c' }
  stipe: { height: 6, width: 1.8, colors: ['#d2ca58', '#bcb444'], shape: rimmed-bulb, ring: cortina }
  flesh: { color: '#d8d24c' }
