id: cortinarius-odorifer
edition: full
sciName: Cortinarius odorifer
authority: "Britzelm."
family: Cortinariaceae
order: Agaricales
synonyms: [Calonarius odorifer]
commonNames:
  en: []
  fr: [Cortinaire à odeur d’anis, Cortinaire anisé, Cortinaire à bonne odeur]
  it: []
  de: [Anis-Klumpfuß]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 328
fruitingMonths: [8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Not rated by the lists consulted, and close to bulbous webcaps suspected of kidney toxicity. Do not eat."
  fr: "Non classé par les listes consultées, et proche de cortinaires bulbeux soupçonnés de toxicité rénale. Ne pas consommer."
description:
  en: "Aniseed can be smelled as soon as this webcap is cut. The very slimy cap, 5 to 10 cm wide, is coppery red-brown in the middle and yellowish, greenish or greyish violet at the edge. The gills, the flesh and the stem with its rimmed bulb are greenish yellow. It is locally common in mountain spruce and fir forests on limestone."
  fr: "L’anis se sent dès que l’on coupe ce cortinaire. Le chapeau très visqueux, de 5 à 10 cm, est brun-rouge cuivré au centre, jaunâtre, verdâtre ou gris violacé au bord. Les lames, la chair et le pied à bulbe marginé sont jaune verdâtre. Il est localement commun dans les pessières et sapinières des montagnes calcaires."
summary:
  en: ["Strong aniseed smell", "Slimy coppery cap", "Greenish-yellow flesh and a rimmed bulb"]
  fr: ["Forte odeur d’anis", "Chapeau visqueux cuivré", "Chair jaune verdâtre et bulbe marginé"]
lookAlikes:
  - id: cortinarius-rufo-olivaceus
    distinguishingFeature:
      en: "A wine-red cap, a lilac stem and no aniseed smell."
      fr: "Un chapeau rouge vineux, un pied lilas, sans odeur d’anis."
    reverseFeature:
      en: "Yellow flesh and an aniseed smell."
      fr: "Une chair jaune et une odeur d’anis."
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
  cap-color: [light-brown, red, orange, olive, yellow]
  host-tree: [spruce, pine]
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
  smell: [aniseed]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8, colors: ['#9c5434', '#ac7844', '#a8a05c'], features: [viscid] }
  hymenophore: { color: '#9c8438', attachment: notched, spacing: crowded, youngColor: '#c0bc50' }
  stipe: { height: 6.5, width: 1.8, colors: ['#ccd070', '#c0b858'], shape: rimmed-bulb, ring: cortina }
  flesh: { color: '#d4d468' }
