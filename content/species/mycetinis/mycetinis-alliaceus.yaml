id: mycetinis-alliaceus
edition: full
sciName: Mycetinis alliaceus
authority: "(Jacq.) Earle ex A.W. Wilson & Desjardin"
family: Omphalotaceae
order: Agaricales
synonyms: [Marasmius alliaceus, Marasmius schoenopus]
commonNames:
  en: [Garlic Parachute]
  fr: [Marasme à odeur d’ail]
  it: []
  de: [Langstieliger Knoblauchschwindling, Saitenstieliger Knoblauchschwindling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, wikipedia-mycomorphbox]
franceRecordCount: 1284
fruitingMonths: [8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "The caps are used cooked, in small amounts, as a garlic seasoning. The stems are too tough to eat."
  fr: "Les chapeaux s’emploient cuits, en petite quantité, comme condiment aillé. Les pieds sont trop coriaces."
description:
  en: >-
    A powerful smell of garlic gives away this tall, thin mushroom. The cap, 2 to 4 cm wide, is beige to grey-brown, paler when dry and lined at the margin, over whitish, fairly distant gills. The stiff stem reaches 15 cm or more and is blackish and finely velvety. It roots in fallen or buried beech branches, especially on chalky soils, in summer and autumn.
  fr: >-
    Une puissante odeur d’ail trahit ce marasme élancé. Chapeau de 2 à 4 cm, beige à gris-brun, plus pâle par temps sec, strié à la marge ; lames blanchâtres, assez espacées. Le pied, raide, noirâtre et finement velouté, atteint 15 cm ou davantage. Il s’enracine dans les branches de hêtre tombées ou enfouies, surtout sur calcaire, en été et en automne.
summary:
  en: ["Strong smell of garlic", "Long, black, velvety stem", "On buried beech wood"]
  fr: ["Forte odeur d’ail", "Long pied noir velouté", "Sur bois de hêtre enfoui"]
lookAlikes:
  - id: gymnopus-foetidus
    distinguishingFeature:
      en: "A short stem, a furrowed red-brown cap and a stench of rotten cabbage."
      fr: "Un pied court, un chapeau brun-roux sillonné et une odeur de chou pourri."
    reverseFeature:
      en: "A very long stem, a pale cap and a clean garlic smell."
      fr: "Un très long pied, un chapeau pâle et une franche odeur d’ail."
  - id: mycena-pelianthina
    distinguishingFeature:
      en: "Violet gills with dark edges, a pale stem and a radish smell."
      fr: "Des lames violacées à arête sombre, un pied pâle et une odeur de radis."
    reverseFeature:
      en: "Whitish gills, a black stem and a garlic smell."
      fr: "Des lames blanchâtres, un pied noir et une odeur d’ail."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, white, gray]
  host-tree: [beech]
  flesh-color-change: [none]
  flesh-color: [white, gray]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [black, brown]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [hollow]
  substrate: [wood, soil]
  clustering: [single]
  flesh-texture: [fleshy, leathery]
  gill-color: [white, gray]
  gill-attachment: [attached, free]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, bell, umbonate]
  cap-margin: [striate, plain]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [velvety]
  smell: [garlic]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 3, colors: ['#a88e6c','#d4c4a6'], features: [striate] }
  hymenophore: { color: '#e2dac8', attachment: notched, spacing: distant }
  stipe: { height: 12, width: 0.3, colors: ['#54443a','#26211f'], features: [velvety] }
