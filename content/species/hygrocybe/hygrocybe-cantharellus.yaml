id: hygrocybe-cantharellus
edition: full
sciName: Hygrocybe cantharellus
authority: "(Fr.) Murrill"
family: Hygrophoraceae
order: Agaricales
synonyms: [Hygrophorus cantharellus, Hygrocybe lepida]
commonNames:
  en: [Goblet Waxcap]
  fr: [Hygrophore chanterelle]
  it: []
  de: [Pfifferlings-Saftling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 234
fruitingMonths: [6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Tiny and unrated; despite its name it is no chanterelle. Do not eat."
  fr: "Minuscule et non classé ; malgré son nom, ce n’est pas une chanterelle. Ne pas consommer."
description:
  en: "Like a miniature goblet, the dry, finely scaly, scarlet to orange cap of 1 to 3 cm sits on a long, slim stem of the same colour. Its edge is often scalloped. Pale cream to yellow gills, widely spaced, run far down the stem. It grows in damp, mossy grassland, marshes and wet woodland from summer to autumn."
  fr: "Tel un calice miniature, le chapeau sec et finement squamuleux, écarlate à orange, de 1 à 3 cm, coiffe un long pied grêle de même couleur. Sa marge est souvent festonnée. Les lames crème à jaune pâle, très espacées, sont longuement décurrentes. Il pousse de l’été à l’automne dans les prés humides et moussus, les marais et les bois mouillés."
summary:
  en: ["Small scurfy orange-red cap", "Pale gills running far down a long stem"]
  fr: ["Petit chapeau squamuleux rouge orangé", "Lames pâles très décurrentes sur un long pied"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [orange, red]
  host-tree: [grassland, birch, alder]
  flesh-color: [orange-red, yellow]
  cap-surface: [scaly, dry]
  cap-diameter: [under-6]
  stipe-color: [orange, red]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [yellow, white]
  gill-spacing: [distant]
  cap-shape: [funnel, convex]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: umbilicate, diameter: 2, colors: ['#d44c20', '#e06c28', '#e88c38'], scales: '#e8a050' }
  hymenophore: { color: '#f0dc98', attachment: decurrent, spacing: distant }
  stipe: { height: 5.5, width: 0.3, colors: ['#dc5424', '#e48034'] }
  flesh: { color: '#e89444' }
