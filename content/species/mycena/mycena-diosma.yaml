id: mycena-diosma
edition: full
sciName: Mycena diosma
authority: "Krieglst. & Schwöbel"
family: Mycenaceae
order: Agaricales
synonyms: []
commonNames:
  en: []
  fr: [Mycène à deux odeurs]
  it: []
  de: [Duftender Rettich-Helmling, Violetter Dufthelmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 240
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Do not eat: it is a close relative of the poisonous Lilac Bonnet."
  fr: "À ne pas consommer : c’est une proche parente de la mycène pure, toxique."
description:
  en: >-
    This dark relative of the Lilac Bonnet has a violet to purple-brown cap, 2 to 4 cm wide, that dries in concentric bands and often shows a furrow around the boss. Gills and stem are dull violet. Untouched, it smells sweetly of cigar box or incense; once crushed, of radish. It grows in beech litter on chalky soil in autumn.
  fr: >-
    Cette parente sombre de la mycène pure a un chapeau de 2 à 4 cm, violet à brun pourpré, qui sèche par zones concentriques et montre souvent un sillon autour du mamelon. Lames et pied violet terne. Intacte, elle sent la boîte à cigares ou l’encens ; froissée, le radis. Elle vient en automne dans la litière des hêtraies calcaires.
summary:
  en: ["Violet cap drying in bands", "Dark violet gills", "Cigar-box smell, then radish"]
  fr: ["Chapeau violet séchant par zones", "Lames violet sombre", "Odeur de boîte à cigares, puis de radis"]
lookAlikes:
  - id: mycena-pura
    distinguishingFeature:
      en: "Paler gills and a smell of radish only."
      fr: "Des lames plus pâles et une simple odeur de radis."
    reverseFeature:
      en: "Dark violet gills and a sweet cigar-box smell."
      fr: "Des lames violet sombre et une odeur douce de boîte à cigares."
  - id: laccaria-amethystina
    distinguishingFeature:
      en: "Thick, distant gills, a tough stem and little smell."
      fr: "Des lames épaisses et espacées, un pied tenace, peu d’odeur."
    reverseFeature:
      en: "A fragile stem and a smell of incense, then radish."
      fr: "Un pied fragile et une odeur d’encens, puis de radis."
traits:
  hymenophore: [gills]
  cap-color: [purple, pink, dark-brown]
  host-tree: [beech, oak, hornbeam]
  flesh-color-change: [none]
  flesh-color: [purple, white, gray]
  cap-surface: [dry, zoned]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [purple, red]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [purple]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [striate]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [fruity, radish, spicy]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3.3, colors: ['#80586e','#ab8aa0','#7c5674'], features: [striate, hygrophanous] }
  hymenophore: { color: '#8c6a8a', attachment: notched, spacing: medium }
  stipe: { height: 6, width: 0.4, colors: ['#86607c','#74506a'] }
  flesh: { color: '#b8a0b4' }
