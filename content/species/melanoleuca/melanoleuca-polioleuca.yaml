id: melanoleuca-polioleuca
edition: full
sciName: Melanoleuca polioleuca
authority: "(Fr.) Kühner & Maire"
family: Tricholomataceae
order: Agaricales
synonyms: []
commonNames:
  en: [Common Cavalier]
  fr: [Tricholome à chair brune]
  it: []
  de: [Gemeiner Weichritterling, Schwarzweißer Weichritterling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 460
fruitingMonths: [8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Said to be edible but poor; our sources do not rate it, and it is hard to identify."
  fr: "Réputé comestible médiocre, il n’est pas évalué par nos sources et se détermine difficilement."
description:
  en: >-
    This common cavalier has a smooth, dark grey-brown cap of 4 to 8 cm that flattens around a slight boss and fades on drying. The crowded gills are white to pale grey. Cutting the fibrous stem, which is powdered at the top, shows flesh that darkens to deep brown at the base. It grows in lawns, gardens, wood chips and open woods, and needs microscopic confirmation.
  fr: >-
    Ce Melanoleuca commun porte un chapeau lisse de 4 à 8 cm, gris-brun sombre, étalé autour d’un léger mamelon et pâlissant au sec. Lames serrées, blanches à gris pâle. Le pied, fibrilleux, poudré au sommet, montre à la coupe une chair qui fonce jusqu’au bistre vers la base. Pelouses, jardins, copeaux et bois clairs ; l’examen microscopique est nécessaire pour le confirmer.
summary:
  en: ["Flat, grey-brown cap", "Crowded, whitish gills", "Dark brown flesh in the stem base"]
  fr: ["Chapeau plan gris-brun", "Lames serrées blanchâtres", "Chair bistre à la base du pied"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, gray, light-brown]
  host-tree: [grassland, other-broadleaf, beech, oak, pine, spruce]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  gill-color: [white, gray]
  gill-spacing: [crowded]
  smell: [mild]
  stipe-color: [brown, gray]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [umbonate, convex, funnel]
  stipe-width: [3-to-10, over-10]
  stipe-position: [central]
  flesh-color: [white, brown]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 6, colors: ['#50463c','#706458','#8a7f72'] }
  hymenophore: { color: '#e6e3da', attachment: notched, spacing: crowded }
  stipe: { height: 5.5, width: 0.8, colors: ['#b8b0a2','#84766a','#605244'], shape: club, fibrils: '#c6bfb2' }
  flesh: { stipeColor: '#a8947a', baseColor: '#54402e' }
