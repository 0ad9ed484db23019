id: cortinarius-anserinus
edition: full
sciName: Cortinarius anserinus
authority: "(Velen.) Rob. Henry"
family: Cortinariaceae
order: Agaricales
synonyms: [Cortinarius amoenolens]
commonNames:
  en: [Blueleg webcap]
  fr: [Cortinaire à odeur de prune, Cortinaire à odeur d’oie rôtie]
  it: []
  de: [Buchen-Klumpfuß]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 305
fruitingMonths: [9, 10]
edibility: unknown
edibilityNote:
  en: "Not rated in the lists consulted; some bulbous webcaps of the same beech woods damage the kidneys. Do not eat."
  fr: "Non classé dans les listes consultées ; certains cortinaires bulbeux des mêmes hêtraies lèsent les reins. Ne pas consommer."
description:
  en: "Ripe plums come to mind on smelling this stout webcap. Its slimy cap, 6 to 12 cm wide, is straw yellow to ochre and has a bitter skin. The gills are greyish lilac before turning clay brown, and the pale stem, bluish above, sits on a rimmed bulb. It can be abundant in autumn in beech woods on lime-rich soil."
  fr: "Ce cortinaire trapu évoque la mirabelle par son odeur. Le chapeau visqueux, de 6 à 12 cm, jaune paille à ocre, a une cuticule amère. Les lames sont gris lilacin avant de virer à l’argile, et le pied pâle, bleuté en haut, repose sur un bulbe marginé. Il abonde parfois en automne dans les hêtraies calcaires."
summary:
  en: ["Smell of plums", "Slimy ochre-yellow cap", "Bluish stem with a rimmed bulb"]
  fr: ["Odeur de mirabelle", "Chapeau visqueux jaune ocre", "Pied bleuté à bulbe marginé"]
lookAlikes:
  - id: cortinarius-callochrous
    distinguishingFeature:
      en: "A smaller, brighter cap, pinker gills and no plum smell."
      fr: "Un chapeau plus petit, plus vif, des lames plus roses, sans odeur de prune."
    reverseFeature:
      en: "Greyish-lilac gills and a plum smell."
      fr: "Des lames gris lilacin et une odeur de prune."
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
  cap-color: [yellow, light-brown]
  host-tree: [beech, oak, hornbeam]
  flesh-color: [white, purple]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, purple]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  gill-color: [purple, gray, brown]
  gill-spacing: [crowded]
  cap-shape: [convex]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [fruity]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 9, colors: ['#c4a050', '#d0b468', '#dcc888'], features: [viscid] }
  hymenophore: { color: '#a88c74', attachment: notched, spacing: crowded, youngColor: '#b4a8bc' }
  stipe: { height: 8, width: 1.9, colors: ['#c0b8d4', '#e4dcc8'], shape: rimmed-bulb, ring: cortina }
  flesh: { color: '#e8e2d4' }
