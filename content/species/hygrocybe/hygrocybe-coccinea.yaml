id: hygrocybe-coccinea
edition: full
sciName: Hygrocybe coccinea
authority: "(Schaeff.) P. Kumm."
family: Hygrophoraceae
order: Agaricales
synonyms: [Hygrophorus coccineus, Pseudohygrocybe coccinea]
commonNames:
  en: [Scarlet Waxcap, Scarlet Hood]
  fr: [Hygrophore cocciné, Hygrophore écarlate, Hygrocybe cochenille]
  it: []
  de: [Kirschroter Saftling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 634
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Eaten in some regions, but one source rates it suspect and its habitat is in decline. Leave it."
  fr: "Consommé dans certaines régions, mais une source le juge suspect et son habitat régresse. Laissez-le."
description:
  en: "Cherry red and moist, the domed cap of 2 to 6 cm shines out from the turf and fades to buff with age. The broadly attached, waxy gills are red-orange with yellow edges. The smooth, hollow stem is scarlet above and yellow at the foot, often flattened, and the flesh is red to orange. It grows in groups in old, unfertilised grassland."
  fr: "Rouge cerise et lubrifié, le chapeau bombé de 2 à 6 cm éclate dans le gazon, puis se décolore en beige. Les lames cireuses, largement adnées, sont rouge orangé à arête jaune. Le pied lisse et creux, souvent comprimé, est écarlate en haut, jaune à la base ; chair rouge à orange. En groupes dans les vieilles prairies non amendées."
summary:
  en: ["Domed scarlet cap", "Broadly attached red gills with yellow edges", "Smooth red stem"]
  fr: ["Chapeau bombé écarlate", "Lames rouges adnées, à arête jaune", "Pied rouge et lisse"]
lookAlikes:
  - id: hygrocybe-punicea
    distinguishingFeature:
      en: "A larger, darker cap and a fibrous stem with white flesh."
      fr: "Un chapeau plus grand, plus sombre, et un pied fibreux à chair blanche."
    reverseFeature:
      en: "A smooth stem and red-orange flesh."
      fr: "Un pied lisse et une chair rouge orangé."
  - id: hygrocybe-miniata
    distinguishingFeature:
      en: "A smaller, dry, scurfy cap."
      fr: "Un chapeau plus petit, sec et squamuleux."
    reverseFeature:
      en: "A smooth, moist cap."
      fr: "Un chapeau lisse et lubrifié."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [red, orange]
  host-tree: [grassland]
  flesh-color: [orange-red, yellow]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6]
  stipe-color: [red, yellow-and-red, orange]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  gill-color: [red, orange, yellow]
  gill-spacing: [distant]
  cap-shape: [convex, bell]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: hemispherical, diameter: 4, colors: ['#b81c1c', '#cc2c20', '#d84828'], features: [viscid] }
  hymenophore: { color: '#dc6434', attachment: adnate, spacing: distant, edgeColor: '#ecc450' }
  stipe: { height: 5, width: 0.7, colors: ['#cc3424', '#dc6428', '#e8b840'] }
  flesh: { color: '#e06c34' }
