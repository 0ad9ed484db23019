id: tricholoma-atrosquamosum
edition: full
sciName: Tricholoma atrosquamosum
authority: "(Chevall.) Sacc."
family: Tricholomataceae
order: Agaricales
synonyms: [Tricholoma murinaceum, Tricholoma nigromarginatum]
commonNames:
  en: [Dark Scaled Knight]
  fr: [Tricholome à squames noires]
  it: []
  de: [Schwarzschuppiger Ritterling, Pfefferiger Schuppen-Ritterling, Schwarzschuppiger Erd-Ritterling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 543
fruitingMonths: [9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "Edible cooked, but it shares its woods with the poisonous Tiger Tricholoma, so have it checked."
  fr: "Comestible cuit, mais il partage ses stations avec le tricholome tigré, toxique : faites contrôler la récolte."
description:
  en: >-
    Small blackish scales crowd the pale grey cap, 4 to 9 cm wide, merging into a dark centre. The notched, greyish-white gills are often dotted black along the edge. The stem is whitish, with at most a few dark flecks, and may turn greenish or pink at the base. It smells of pepper, then of flour when cut, and grows with spruce, pine or beech on limestone.
  fr: >-
    De petites écailles noirâtres, confluentes au centre, couvrent le chapeau gris pâle de 4 à 9 cm. Lames échancrées, blanc grisâtre, à arête souvent ponctuée de noir. Pied blanchâtre, tout au plus un peu moucheté, parfois verdissant ou rosissant à la base. Odeur poivrée, puis farineuse à la coupe. Sous épicéas, pins ou hêtres, en terrain calcaire.
summary:
  en: ["Blackish scales on a pale grey cap", "Peppery smell", "Nearly smooth, pale stem"]
  fr: ["Écailles noirâtres sur chapeau gris pâle", "Odeur poivrée", "Pied pâle, presque lisse"]
lookAlikes:
  - id: tricholoma-squarrulosum
    distinguishingFeature:
      en: "A stem densely covered in dark scales."
      fr: "Un pied densément couvert de squamules sombres."
    reverseFeature:
      en: "A pale stem with few flecks or none."
      fr: "Un pied pâle, peu ou pas moucheté."
  - id: tricholoma-orirubens
    distinguishingFeature:
      en: "Gills that turn pink, yellow mycelium and a honeyed smell."
      fr: "Des lames rosissantes, un mycélium jaune et une odeur de miel."
    reverseFeature:
      en: "Gills that stay greyish, and a peppery smell."
      fr: "Des lames restant grisâtres et une odeur poivrée."
traits:
  hymenophore: [gills]
  cap-color: [gray, black, dark-brown]
  host-tree: [spruce, pine, beech, oak]
  cap-surface: [scaly]
  cap-diameter: [6-to-12, under-6]
  gill-color: [white, gray]
  gill-spacing: [crowded, distant]
  smell: [spicy, mealy, fruity]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  gill-attachment: [attached]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10, 3-to-10]
  stipe-position: [central]
  flesh-color: [white, gray]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth, scaly]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 6.5, colors: ['#4a4644','#928d86','#b8b3aa'], scales: '#322f2e' }
  hymenophore: { color: '#dfddd4', attachment: notched, edgeColor: '#b8b4ac' }
  stipe: { height: 6, width: 1.3, colors: ['#e4e1d8'], fibrils: '#a09b94' }
