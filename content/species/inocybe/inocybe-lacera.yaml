id: inocybe-lacera
edition: full
sciName: Inocybe lacera
authority: "(Fr.) P. Kumm."
family: Inocybaceae
order: Agaricales
synonyms: [Inocybe carbonaria]
commonNames:
  en: [Torn Fibrecap]
  fr: [Inocybe à pied brunissant]
  it: []
  de: [Gemeiner Wirrkopf, Struppiger Rißpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, wikipedia-mycomorphbox]
franceRecordCount: 422
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Contains muscarine: expect sweating, drooling and diarrhoea within 2 hours."
  fr: "Contient de la muscarine : sueurs, salivation et diarrhée dans les 2 heures."
description:
  en: >-
    A pioneer of poor, sandy, acid ground, on tracks, heaths and old fire sites with pine, birch or willow. The snuff-brown cap, 1 to 4 cm wide, looks ragged with torn fibrous scales. The fibrous stem darkens to almost black at its bulbless base. The gills become brown with a pale edge. Its long, narrow spores are distinctive under a microscope.
  fr: >-
    Pionnier des sols pauvres, sableux et acides : chemins, landes et anciennes places à feu, avec pins, bouleaux ou saules. Le chapeau brun tabac, de 1 à 4 cm, paraît déchiré en mèches fibreuses. Pied fibrilleux, sans bulbe, brun presque noir à la base. Lames brunes à arête pâle. Ses spores longues et étroites le caractérisent au microscope.
summary:
  en: ["Ragged snuff-brown cap", "Stem darkening at the base", "Poor sandy soil"]
  fr: ["Chapeau tabac déchiré", "Pied sombre à la base", "Sol pauvre et sableux"]
lookAlikes:
  - id: tricholoma-terreum
    distinguishingFeature:
      en: "A grey cap, a white stem and white spores."
      fr: "Un chapeau gris, un pied blanc et une sporée blanche."
    reverseFeature:
      en: "Brown gills and a brown stem, darkest at the base."
      fr: "Des lames brunes et un pied brun, plus sombre à la base."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [dark-brown, light-brown]
  host-tree: [pine, birch, other-broadleaf, spruce, oak, poplar, alder]
  flesh-color: [white, brown]
  cap-surface: [scaly, fibrous]
  cap-diameter: [under-6]
  stipe-ring: [absent, cobweb]
  stipe-color: [brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil, burnt]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, white, gray]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth, scaly]
  smell: [mild, foul]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3, colors: ['#6a4a30', '#8c6c48'], scales: '#553a24', scaleKind: shaggy }
  hymenophore: { color: '#93774f', attachment: notched, spacing: medium }
  stipe: { height: 3.8, width: 0.4, colors: ['#b89c76', '#80603e', '#46301f'], fibrils: '#5e442c' }
