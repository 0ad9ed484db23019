id: lepiota-brunneolilacea
edition: full
sciName: Lepiota brunneolilacea
authority: "Bon & Boiffard"
family: Agaricaceae
order: Agaricales
synonyms: []
commonNames:
  en: []
  fr: ["Lépiote brun lilas"]
  it: []
  de: [Sand-Schirmpilz]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase]
franceRecordCount: 127
fruitingMonths: [10, 11, 12]
edibility: deadly
edibilityNote:
  en: "Contains amatoxins, which cause potentially fatal liver failure after a delay of 6 to 24 hours. Any ingestion is an emergency."
  fr: "Contient des amatoxines, cause d’une hépatite parfois mortelle après un délai de 6 à 24 heures. Toute ingestion est une urgence."
description:
  en: "A stocky dapperling of coastal dunes, with a cap of 3 to 8 cm whose dark centre breaks into purplish-brown scales on a pinkish ground. The gills are free and whitish. The stem, often half buried and caked in sand, darkens to wine-brown below a narrow ring. It appears in late autumn among marram grass on Atlantic and Mediterranean shores. A microscope confirms it."
  fr: "Lépiote trapue des dunes littorales, à chapeau de 3 à 8 cm dont la calotte sombre se rompt en écailles brun lilas sur fond rosâtre. Lames libres, blanchâtres. Le pied, souvent à demi enfoui et enrobé de sable, devient brun vineux sous un anneau étroit. Elle paraît en fin d’automne parmi les oyats des côtes atlantiques et méditerranéennes. À confirmer au microscope."
summary:
  en: ["Purplish-brown scales", "Wine-brown lower stem", "In coastal sand"]
  fr: ["Écailles brun lilas", "Bas du pied brun vineux", "Dans le sable littoral"]
lookAlikes:
  - id: marasmius-oreades
    distinguishingFeature:
      en: "A smooth cap, distant gills and a tough, pale stem."
      fr: "Un chapeau lisse, des lames espacées, un pied pâle et tenace."
    reverseFeature:
      en: "A purplish, scaly cap, crowded white gills and a wine-brown lower stem."
      fr: "Un chapeau à écailles lilacines, des lames blanches serrées, un pied vineux en bas."
  - id: macrolepiota-excoriata
    isExpertOnly: true
    distinguishingFeature:
      en: "A larger cream cap and a whitish stem."
      fr: "Un chapeau crème plus grand et un pied blanchâtre."
    reverseFeature:
      en: "A purplish, scaly cap, crowded white gills and a wine-brown lower stem."
      fr: "Un chapeau à écailles lilacines, des lames blanches serrées, un pied vineux en bas."
  - id: amanita-rubescens
    distinguishingFeature:
      en: "Wine-red stains in wounds, a grooved ring and a bare bulb with no sac."
      fr: "Des blessures vineuses, un anneau strié et un bulbe nu, sans volve en sac."
    reverseFeature:
      en: "A small cap with purplish scales and a short, wine-brown stem, in dunes."
      fr: "Un petit chapeau à écailles lilacines et un pied court, vineux, dans les dunes."
    isExpertOnly: true
  - id: chlorophyllum-olivieri
    distinguishingFeature:
      en: "A large, shaggy, grey-brown cap and a smooth stem with a movable double ring."
      fr: "Un grand chapeau gris-brun pelucheux et un pied lisse à anneau double mobile."
    reverseFeature:
      en: "A small cap with purplish scales and a short, wine-brown stem, in dunes."
      fr: "Un petit chapeau à écailles lilacines et un pied court, vineux, dans les dunes."
  - id: macrolepiota-mastoidea
    isExpertOnly: true
    distinguishingFeature:
      en: "A pointed brown nipple, and a tall, finely speckled stem with a movable ring."
      fr: "Un mamelon brun pointu et un long pied finement moucheté, à anneau mobile."
    reverseFeature:
      en: "A small cap with purplish scales and a short, wine-brown stem, in dunes."
      fr: "Un petit chapeau à écailles lilacines et un pied court, vineux, dans les dunes."
  - id: macrolepiota-procera
    distinguishingFeature:
      en: "A very tall snakeskin stem with a sliding double ring."
      fr: "Un très long pied chiné, à anneau double coulissant."
    reverseFeature:
      en: "A small cap with purplish scales and a short, wine-brown stem, in dunes."
      fr: "Un petit chapeau à écailles lilacines et un pied court, vineux, dans les dunes."
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, purple, pink, light-brown, white]
  host-tree: [grassland, pine]
  flesh-color-change: [none, pink-red]
  flesh-color: [white, orange-red]
  cap-surface: [scaly, dry, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [central]
  stipe-ring: [present, absent, cobweb]
  stipe-color: [brown, red, purple, white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [scaly, banded, smooth]
  smell: [mild, fruity]
  spore-print: [white]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  ground: sand
  cap: { shape: convex, diameter: 4.2, colors: ['#c2a698', '#e2d0c6'], disc: '#503630', scales: '#70524c' }
  hymenophore: { color: '#efe8d8', attachment: free, spacing: crowded }
  stipe: { height: 4.5, width: 0.7, colors: ['#e4d0c8', '#98746a'], ring: band, ringColor: '#b0948a' }
