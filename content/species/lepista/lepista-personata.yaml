id: lepista-personata
edition: full
sciName: Lepista personata
authority: "(Fr.) Cooke"
family: Tricholomataceae
order: Agaricales
synonyms: [Collybia personata, Tricholoma personatum, Lepista saeva]
commonNames:
  en: ["Field Blewit", "Blue Leg"]
  fr: ["Pied violet"]
  it: []
  de: ["Lilastiel-Rötelritterling", "Lilastieliger Ritterling"]
  es: ["Pie violeta"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 334
fruitingMonths: [1, 10, 11, 12]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "A good edible once thoroughly cooked; raw or undercooked it causes stomach upsets. Leave specimens that have been frozen."
  fr: "Bon comestible une fois bien cuit ; cru ou mal cuit, il cause des troubles digestifs. Délaissez les exemplaires qui ont gelé."
description:
  en: >-
    A short, thick stem streaked with bright violet contrasts with the plain beige to grey-brown cap, which is smooth, fleshy and 6 to 15 cm wide. The crowded, notched gills are whitish to pinkish buff, never violet. There is no veil, and the spore print is pale pink. It forms rings in pastures, orchards and parks, often on lime, from late autumn into winter.
  fr: >-
    Le pied, court et épais, fibrillé de violet vif, contraste avec le chapeau beige à gris-brun, lisse et charnu, de 6 à 15 cm. Lames serrées, échancrées, blanchâtres à beige rosé, jamais violettes. Aucune cortine ; sporée rose pâle. Il forme des ronds dans les pâtures, les vergers et les parcs, souvent sur calcaire, de la fin de l’automne à l’hiver.
summary:
  en: ["Violet stem under a beige cap", "Pale gills with no violet", "Rings in grass, late in the year"]
  fr: ["Chapeau beige sur un pied fibrillé de violet", "Lames pâles, sans violet", "En ronds dans l’herbe, en arrière-saison"]
lookAlikes:
  - id: entoloma-sinuatum
    distinguishingFeature:
      en: "A white stem, gills that are white or yellowish, then salmon pink, and a floury smell."
      fr: "Un pied blanc, des lames blanches ou jaunâtres puis rose saumon et une odeur de farine."
    reverseFeature:
      en: "A stem streaked with violet, and gills that are never yellow."
      fr: "Un pied fibrillé de violet et des lames jamais jaunes."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, gray, white]
  host-tree: [grassland, other-broadleaf, poplar]
  cap-surface: [dry]
  cap-diameter: [6-to-12, over-12, under-6]
  gill-color: [white, pink, gray]
  gill-spacing: [crowded]
  smell: [mild, fruity]
  stipe-color: [purple]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [convex, funnel]
  stipe-width: [over-10]
  stipe-position: [central]
  flesh-color: [white, gray]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single, tufted]
  latex: [none]
  spore-print: [pink]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 10, colors: ['#b29c80','#c6b49a','#d6c9b4'], features: [inrolled] }
  hymenophore: { color: '#e0d2c0', attachment: notched, spacing: crowded }
  stipe: { height: 5, width: 2.3, colors: ['#c2b2cc','#a48cbe'], shape: club, fibrils: '#7c5ca6' }
