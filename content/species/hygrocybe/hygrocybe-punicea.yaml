id: hygrocybe-punicea
edition: full
sciName: Hygrocybe punicea
authority: "(Fr.) P. Kumm."
family: Hygrophoraceae
order: Agaricales
synonyms: [Hygrophorus puniceus]
commonNames:
  en: [Crimson Waxcap]
  fr: [Hygrophore rouge ponceau, Hygrocybe ponceau]
  it: []
  de: [Granatroter Saftling, Größter Saftling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 349
fruitingMonths: [9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Once eaten, but it has caused digestive upset and it concentrates cadmium. It is also rare."
  fr: "Autrefois consommé, il a causé des troubles digestifs et concentre le cadmium. Il est en outre rare."
description:
  en: "The largest red waxcap has a greasy, broadly bell-shaped cap of 5 to 12 cm, dark blood red and fading in patches. Its thick, narrowly attached gills are purplish red to yellowish. The stout stem is coarsely fibrous, yellow streaked with red, and white at the base and inside. Fruiting late, it indicates ancient grassland that has never been fertilised."
  fr: "Le plus grand des hygrophores rouges a un chapeau gras, largement campanulé, de 5 à 12 cm, rouge sang sombre, pâlissant par plages. Les lames épaisses, étroitement adnées, sont rouge pourpré à jaunâtres. Le pied robuste, très fibreux, jaune rayé de rouge, est blanc à la base et à l’intérieur. Tardif, il signale les prairies anciennes jamais amendées."
summary:
  en: ["Large blood-red cap", "Fibrous yellow and red stem, white at the base", "In ancient grassland"]
  fr: ["Grand chapeau rouge sang", "Pied fibreux jaune et rouge, blanc à la base", "Dans les prairies anciennes"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle, fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [red, orange]
  host-tree: [grassland]
  flesh-color: [white, yellow]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-color: [yellow-and-red, yellow, orange, red]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow, solid]
  gill-color: [red, orange, yellow]
  gill-spacing: [distant]
  cap-shape: [bell, umbonate, convex]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 8, colors: ['#8c1c1c', '#ac2820', '#c44c2c'], features: [viscid] }
  hymenophore: { color: '#cc7444', attachment: notched, spacing: distant, edgeColor: '#e4bc60' }
  stipe: { height: 9, width: 1.6, colors: ['#d8742c', '#e0a038', '#eee6d0'], fibrils: '#bc3c24' }
  flesh: { color: '#f0e4bc' }
