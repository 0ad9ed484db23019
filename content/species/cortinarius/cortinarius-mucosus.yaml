id: cortinarius-mucosus
edition: full
sciName: Cortinarius mucosus
authority: "(Bull.) J. Kickx f."
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Orange Webcap]
  fr: [Cortinaire muqueux]
  it: []
  de: [Heide-Schleimfuß, Brotpilz]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 162
fruitingMonths: [9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Allowed by one list and rated inedible by another. Orange-brown webcaps include deadly species, so leave it."
  fr: "Admis par une liste, non comestible pour une autre. Les cortinaires fauves comptant des espèces mortelles, laissez-le."
description:
  en: "Glossy as a glazed loaf, the very slimy cap is orange-brown to chestnut and 4 to 10 cm across. The gills turn from pale ochre to cinnamon. The sturdy, cylindrical stem is white and slimy too, with no violet tint, and the flesh is whitish and odourless. It grows under pines on dry, sandy heaths, often among lichens, in autumn."
  fr: "Luisant comme un pain doré, le chapeau très visqueux, de 4 à 10 cm, est fauve orangé à châtain. Les lames passent de l’ocre pâle au cannelle. Le pied robuste, cylindrique, est blanc et visqueux lui aussi, sans nuance violette ; chair blanchâtre, inodore. Il pousse en automne sous les pins des landes sableuses et sèches, souvent parmi les lichens."
summary:
  en: ["Very slimy orange-brown cap", "Slimy white stem", "Under pines on sand"]
  fr: ["Chapeau fauve très visqueux", "Pied blanc visqueux", "Sous les pins, sur sable"]
lookAlikes:
  - id: cortinarius-rubellus
    distinguishingFeature:
      en: "A dry, pointed cap and a tawny, belted stem."
      fr: "Un chapeau sec, pointu, et un pied fauve zébré."
    reverseFeature:
      en: "A slimy cap and a slimy white stem."
      fr: "Un chapeau visqueux et un pied blanc visqueux."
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
  cap-color: [orange, light-brown, dark-brown, red]
  host-tree: [pine]
  flesh-color: [white]
  cap-surface: [viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  gill-color: [brown, yellow]
  gill-spacing: [crowded, distant]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7.5, colors: ['#8c4820', '#b4682c', '#cc9044'], features: [viscid] }
  hymenophore: { color: '#b07c48', attachment: adnate, youngColor: '#d8c098' }
  stipe: { height: 8, width: 1.8, colors: ['#f0ece0', '#ece4d4'], features: [viscid], ring: cortina }
