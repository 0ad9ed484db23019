id: lactarius-helvus
edition: full
sciName: Lactarius helvus
authority: "(Fr.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Agaricus helvus, Lactarius aquifluus, Lactarius tomentosus]
commonNames:
  en: [Fenugreek Milkcap]
  fr: [Lactaire à odeur de céleri]
  it: []
  de: [Maggipilz, Bruchreizker]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 371
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Causes nausea, vomiting, diarrhoea and dizziness, from about fifteen minutes to a few hours after eating."
  fr: "Provoque nausées, vomissements, diarrhées et vertiges, d’un quart d’heure à quelques heures après le repas."
description:
  en: >-
    The dry, finely felted cap, 5 to 15 cm across, is cinnamon buff and has no zones. Its creamy ochre gills release only a little milk, as clear as water. The stem matches the cap and becomes hollow. A powerful smell of fenugreek or stock cubes develops as it dries. It grows in bogs and wet acid woods with pine, spruce and birch.
  fr: >-
    Le chapeau, de 5 à 15 cm, sec et finement feutré, est beige cannelle, sans zones. Les lames crème ochracé ne livrent qu’un lait rare, clair comme de l’eau. Le pied, concolore, devient creux. Une puissante odeur de céleri ou de bouillon se développe à la dessiccation. Il pousse dans les tourbières et bois acides humides, sous pins, épicéas et bouleaux.
summary:
  en: ["Felted cinnamon-buff cap", "Milk as clear as water", "Strong smell of stock cubes"]
  fr: ["Chapeau feutré beige cannelle", "Lait clair comme de l’eau", "Forte odeur de bouillon"]
lookAlikes:
  - id: lactarius-deliciosus
    distinguishingFeature:
      en: "Carrot-orange milk, a zoned cap and green stains."
      fr: "Un lait orange carotte, un chapeau zoné et des taches vertes."
    reverseFeature:
      en: "Scanty clear milk, a felted cap and a smell of stock cubes."
      fr: "Un lait rare et limpide, un chapeau feutré et une odeur de bouillon."
  - id: lactifluus-volemus
    distinguishingFeature:
      en: "Abundant white milk that browns, and a fishy smell."
      fr: "Un lait blanc abondant, brunissant, et une odeur de poisson."
    reverseFeature:
      en: "Scanty clear milk and a spicy smell."
      fr: "Un lait rare, limpide, et une odeur épicée."
  - id: lactarius-camphoratus
    distinguishingFeature:
      en: "A small, dark red-brown cap and whitish milk."
      fr: "Un petit chapeau brun-rouge sombre et un lait blanchâtre."
    reverseFeature:
      en: "A large, pale, felted cap and clear milk."
      fr: "Un grand chapeau pâle, feutré, et un lait limpide."
  - id: russula-mustelina
    isExpertOnly: true
    distinguishingFeature:
      en: "A smooth hazel-brown cap, cream gills and a hard stem with no pink or violet."
      fr: "Un chapeau lisse brun noisette, des lames crème et un pied dur, sans rose ni violet."
    reverseFeature:
      en: "A felted cap, a smell of stock cubes and, when fresh, clear milk."
      fr: "Un chapeau feutré, une odeur de bouillon et, à l’état frais, un lait limpide."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, orange, pink, yellow]
  host-tree: [pine, spruce, birch]
  cap-surface: [dry, scaly]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-color: [brown, orange]
  stipe-width: [over-10, 3-to-10]
  gill-color: [yellow, white]
  spore-print: [white]
  smell: [spicy, mild]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white, yellow, brown]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded, distant]
  latex: [clear, none]
  volva: [none]
  cap-shape: [funnel, convex, umbonate]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 10, colors: ['#b48860', '#c8a07c'], features: [velvety] }
  hymenophore: { color: '#e2c490', attachment: subdecurrent, latex: '#e4e4dc' }
  stipe: { height: 8, width: 1.8, colors: ['#d0a880', '#c09064'] }
