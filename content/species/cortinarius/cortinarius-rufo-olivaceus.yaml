id: cortinarius-rufo-olivaceus
edition: full
sciName: Cortinarius rufo-olivaceus
authority: "(Pers.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Calonarius rufo-olivaceus, Cortinarius rufoolivaceus]
commonNames:
  en: []
  fr: [Cortinaire roux olivacé, Cortinaire violet-pourpre]
  it: []
  de: [Violettroter Klumpfuß]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 248
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Bitterish, strongly pigmented and unrated. Do not eat."
  fr: "Amarescent, fortement pigmenté et non classé. Ne pas consommer."
description:
  en: "Few webcaps are so colourful: a slimy, wine-red to copper cap of 6 to 12 cm with a lilac edge, olive-yellow young gills, and a lilac stem whose rimmed bulb is stained purple-red. The flesh is whitish with violet tints and has little smell. It is a warmth-loving species of oak and beech woods on limestone, fruiting in autumn."
  fr: "Peu de cortinaires sont aussi colorés : chapeau visqueux de 6 à 12 cm, rouge vineux à cuivré, bordé de lilas, jeunes lames jaune olive, pied lilas à bulbe marginé teinté de rouge pourpre. La chair, blanchâtre nuancée de violet, est peu odorante. C’est une espèce thermophile des chênaies et hêtraies calcaires, qui fructifie en automne."
summary:
  en: ["Slimy wine-red cap", "Olive young gills", "Lilac stem with a red-rimmed bulb"]
  fr: ["Chapeau visqueux rouge vineux", "Jeunes lames olive", "Pied lilas à bulbe bordé de rouge"]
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
  volva: [rimmed-bulb]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [red, purple, dark-brown, pink]
  host-tree: [oak, beech, hornbeam]
  flesh-color: [white, purple]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [purple, red, yellow]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  gill-color: [olive, yellow, brown, purple]
  gill-spacing: [crowded]
  cap-shape: [convex]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 9, colors: ['#843430', '#9c4c48', '#a88098'], features: [viscid] }
  hymenophore: { color: '#8c7038', attachment: notched, spacing: crowded, youngColor: '#a8a454' }
  stipe: { height: 8, width: 1.8, colors: ['#bca8cc', '#c0acac', '#9c4c50'], shape: rimmed-bulb, ring: cortina }
  flesh: { color: '#e0d8dc' }
