id: mycena-pelianthina
edition: full
sciName: Mycena pelianthina
authority: "(Fr.) Quél."
family: Mycenaceae
order: Agaricales
synonyms: [Prunulus pelianthinus, Mycena denticulata]
commonNames:
  en: [Blackedge Bonnet]
  fr: [Mycène gris violet, Mycène à lames bordées]
  it: []
  de: [Schwarzschneidiger Rettich-Helmling, Schwarzschneidiger Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 1851
fruitingMonths: [7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Poisonous, like the other radish-scented bonnets, which are suspected of containing muscarine."
  fr: "Toxique, comme les autres mycènes à odeur de radis, soupçonnées de contenir de la muscarine."
description:
  en: >-
    Dull from above, this bonnet is named by turning it over: the grey-violet gills have ragged, blackish-purple edges. The cap, 2 to 5 cm wide, is purplish grey-brown when wet and dries to pale beige. The hollow stem is pallid, with darker violet fibres, and the watery flesh smells of radish. It grows in beech litter on rich or chalky soil in summer and autumn.
  fr: >-
    Terne vue de dessus, cette mycène se reconnaît en la retournant : ses lames gris violacé ont l’arête érodée, pourpre noirâtre. Chapeau de 2 à 5 cm, gris-brun violeté par temps humide, beige pâle en séchant. Pied creux, pâle, rayé de fibrilles violettes ; chair aqueuse à odeur de radis. Elle pousse dans la litière des hêtraies riches ou calcaires, en été et en automne.
summary:
  en: ["Grey-violet gills with blackish edges", "Cap drying pale beige", "Smell of radish"]
  fr: ["Lames gris violacé à arête noirâtre", "Chapeau beige pâle en séchant", "Odeur de radis"]
lookAlikes:
  - id: laccaria-amethystina
    distinguishingFeature:
      en: "Evenly violet, thick gills and no radish smell."
      fr: "Des lames épaisses, uniformément violettes, sans odeur de radis."
    reverseFeature:
      en: "Gills edged blackish purple, and a radish smell."
      fr: "Des lames bordées de pourpre noirâtre et une odeur de radis."
  - id: mycena-pura
    distinguishingFeature:
      en: "Pale gills with no dark edge."
      fr: "Des lames pâles, sans liseré sombre."
    reverseFeature:
      en: "Dark gills with a blackish edge."
      fr: "Des lames sombres à arête noirâtre."
traits:
  hymenophore: [gills]
  cap-color: [gray, purple, light-brown, white]
  host-tree: [beech, oak, hornbeam, other-broadleaf]
  flesh-color-change: [none]
  flesh-color: [white, purple, gray]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [gray, white, purple, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [purple, gray, brown]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [striate, plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [radish]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 4, colors: ['#c2b2a4','#9c8890'], features: [striate, hygrophanous] }
  hymenophore: { color: '#8a7288', attachment: notched, spacing: medium, edgeColor: '#38243a' }
  stipe: { height: 6, width: 0.5, colors: ['#c9bcbc','#cfc2b4'], fibrils: '#7d6478' }
