id: cortinarius-melanotus
edition: full
sciName: Cortinarius melanotus
authority: "Kalchbr."
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: []
  fr: [Cortinaire à squames brunes]
  it: []
  de: [Braunnetziger Raukopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 255
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Not rated; olive, dry-capped webcaps are regarded with suspicion. Do not eat."
  fr: "Non classé ; les cortinaires olivâtres à chapeau sec sont tenus pour suspects. Ne pas consommer."
description:
  en: "A felt of tiny blackish-brown scales darkens the olive-yellow cap, which is dry and 3 to 7 cm wide. The same dark veil forms a net or sock on the lower stem. The gills are olive-yellow, then rusty, and the flesh smells of parsley or radish. It grows in autumn with fir, pine or beech, mostly on limestone."
  fr: "Un feutrage de fines squamules brun noirâtre assombrit le chapeau jaune olive, sec, de 3 à 7 cm. Le même voile sombre dessine un réseau ou une chaussette au bas du pied. Les lames sont jaune olive puis rouille, et la chair sent le persil ou le radis. En automne sous sapins, pins ou hêtres, surtout sur calcaire."
summary:
  en: ["Olive cap with blackish felt", "Dark net on the lower stem", "Parsley smell"]
  fr: ["Chapeau olive feutré de noirâtre", "Réseau sombre au bas du pied", "Odeur de persil"]
lookAlikes:
  - id: cortinarius-venetus
    distinguishingFeature:
      en: "A greener, velvety cap and a yellowish-olive veil."
      fr: "Un chapeau velouté plus vert et un voile jaune olive."
    reverseFeature:
      en: "Blackish scales and a dark veil on the stem."
      fr: "Des squamules noirâtres et un voile sombre sur le pied."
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
  cap-color: [olive, dark-brown, light-brown, yellow]
  host-tree: [spruce, pine, beech]
  flesh-color: [yellow, brown]
  cap-surface: [scaly, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow, green, brown]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  gill-color: [olive, yellow, brown]
  gill-spacing: [crowded, distant]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [banded, scaly]
  smell: [radish, spicy]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5, colors: ['#54482a', '#7c7034', '#948844'], scales: '#3a301c' }
  hymenophore: { color: '#907430', attachment: notched, youngColor: '#9c9440' }
  stipe: { height: 6, width: 1.2, colors: ['#b8ac5c', '#9c8c48'], shape: club, bands: '#4c3c24', ring: cortina }
  flesh: { color: '#bcb070' }
