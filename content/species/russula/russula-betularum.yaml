id: russula-betularum
edition: full
sciName: Russula betularum
authority: "Hora"
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Birch Brittlegill]
  fr: [Russule émétique des bouleaux, Russule émétique du bouleau]
  it: []
  de: [Birken-Speitäubling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1214
fruitingMonths: [7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "One of the Sickener group, which cause stomach and bowel upset within a few hours."
  fr: "Du groupe des émétiques, responsables de troubles digestifs en quelques heures."
description:
  en: >-
    A frail little brittlegill whose cap, 2 to 5 cm wide, is pale pink, often bleached to buff or nearly white. Its skin peels right off, and the edge is lined with tiny bumps. The gills are white and well spaced, the white stem slender and easily crushed. The flesh is acrid. It lives with birch in damp, mossy places.
  fr: >-
    Petite russule frêle dont le chapeau, de 2 à 5 cm, est rose pâle, souvent décoloré en beige ou presque blanc. La cuticule s’enlève en entier et la marge est striée, un peu tuberculeuse. Les lames sont blanches et espacées ; le pied, blanc et élancé, s’écrase facilement. Chair âcre. Elle accompagne les bouleaux dans les lieux humides et moussus.
summary:
  en: ["Small, washed-out pink cap", "Very fragile white stem", "Damp ground under birch"]
  fr: ["Petit chapeau rose délavé", "Pied blanc très fragile", "Sol humide sous bouleaux"]
lookAlikes:
  - id: russula-fragilis
    distinguishingFeature:
      en: "A purple or olive cap with a dark centre, and toothed gill edges."
      fr: "Un chapeau violacé ou olive à centre sombre, des lames denticulées."
    reverseFeature:
      en: "A pale pink cap with no dark centre."
      fr: "Un chapeau rose pâle, sans centre sombre."
traits:
  hymenophore: [gills]
  cap-color: [pink, white, red, yellow]
  host-tree: [birch]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6]
  stipe-color: [white]
  stipe-width: [3-to-10]
  gill-color: [white]
  spore-print: [white]
  smell: [mild, fruity, spicy]
  cap-margin: [striate, plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 3.8, colors: ['#e4c4ac', '#e2a0a0'], features: [viscid, striate] }
  hymenophore: { color: '#f3f0e6', attachment: adnate, hasEqualGills: true }
  stipe: { height: 4.8, width: 0.8, colors: ['#f0ece0'] }
