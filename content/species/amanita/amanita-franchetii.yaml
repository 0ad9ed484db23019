id: amanita-franchetii
edition: full
sciName: Amanita franchetii
authority: "(Boud.) Fayod"
family: Amanitaceae
order: Agaricales
synonyms: [Amanita aspera, Amanita queletii]
commonNames:
  en: ["Gilded Amanita"]
  fr: ["Amanite à voile jaune"]
  it: []
  de: [Rauer Wulstling, Rauher Wulstling, Gelbflockiger Wulstling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 460
fruitingMonths: [6,7,8,9,10,11]
edibility: toxic
edibilityNote:
  en: "Regarded as poisonous, although its toxins are poorly known, and close in appearance to the panthercap."
  fr: "Tenue pour toxique, bien que ses toxines soient mal connues, et d’aspect proche de l’amanite panthère."
description:
  en: "Sulphur-yellow warts, greying with age, stand out on the straw to grey-brown cap, which is 5 to 10 cm across and unlined. The same yellow crumbs edge the white ring and circle the swollen stem base. The gills are white, and the flesh at most browns a little in maggot holes. An uncommon species of warm oak, beech and chestnut woods, in summer and autumn."
  fr: "Des verrues jaune soufre, grisonnant avec l’âge, se détachent sur un chapeau de 5 à 10 cm, paille à gris-brun, non strié. Les mêmes flocons jaunes bordent l’anneau blanc et cerclent la base renflée du pied. Lames blanches ; la chair brunit tout au plus dans les galeries de larves. Peu commune, dans les bois chauds de chênes, de hêtres et de châtaigniers, en été et en automne."
summary:
  en: ["Yellow warts on a brownish cap", "Yellow-edged ring", "Yellow crumbs on the bulb"]
  fr: ["Verrues jaunes sur fond brunâtre", "Anneau bordé de jaune", "Flocons jaunes sur le bulbe"]
traits:
  hymenophore: [gills]
  cap-color: [light-brown, yellow, gray, dark-brown]
  host-tree: [oak, beech, chestnut, hornbeam, birch, pine]
  flesh-color-change: [none]
  flesh-color: [white, yellow]
  cap-surface: [warty, dry, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white, yellow]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free, attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [rimmed-bulb, none]
  cap-shape: [convex, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth, scaly]
  smell: [mild]
  spore-print: [white]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8, colors: ['#86704a', '#b5a070'], warts: '#dfc95e' }
  hymenophore: { color: '#f3f0e4', attachment: free, spacing: crowded }
  stipe: { height: 9, width: 1.5, colors: ['#f0ece0'], shape: bulb, ring: skirt, volva: warts, volvaColor: '#dfc95e' }
