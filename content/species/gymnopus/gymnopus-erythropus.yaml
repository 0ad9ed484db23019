id: gymnopus-erythropus
edition: full
sciName: Gymnopus erythropus
authority: "(Pers.) Antonín, Halling & Noordel."
family: Omphalotaceae
order: Agaricales
synonyms: [Collybia erythropus, Marasmius erythropus, Collybia bresadolae, Collybia kirchneri, Collybia kuehneriana, Collybia marasmioides]
commonNames:
  en: ["Redleg Toughshank"]
  fr: [Collybie à pied rouge]
  it: []
  de: [Rotstieliger Rübling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1100
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Tough and of no established food value; do not eat."
  fr: "Coriace et sans valeur alimentaire établie ; à ne pas consommer."
description:
  en: >-
    The shiny, dark red stem contrasts with a pale cap and cream gills. That cap is 1 to 4 cm wide, tan at the centre and cream towards the edge, and often slightly wrinkled. The gills are only moderately crowded. The stem is hollow, pliant, often flattened, and bears reddish hairs at the base. It grows in small tufts on rotten or buried broadleaf wood in autumn.
  fr: >-
    Son pied luisant, rouge sombre, tranche sur le chapeau pâle et les lames crème. Ce chapeau, de 1 à 4 cm, fauve au centre et crème vers le bord, est souvent un peu ridé. Les lames ne sont que moyennement serrées. Le pied, creux, souple, souvent comprimé, porte à la base des poils roussâtres. Elle vient en petites touffes sur le bois pourri ou enfoui de feuillus, en automne.
summary:
  en: ["Shiny, dark red stem", "Pale cream to tan cap", "Small tufts on buried wood"]
  fr: ["Pied rouge sombre luisant", "Chapeau crème à fauve", "Petites touffes sur bois enfoui"]
traits:
  hymenophore: [gills]
  cap-color: [light-brown, white, orange]
  host-tree: [beech, oak, hornbeam, chestnut, birch, other-broadleaf, alder, poplar]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [red, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood, soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [attached, free]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex]
  cap-margin: [plain, striate]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild, foul]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 2.8, colors: ['#bc8c58','#e4d2ae'], features: [hygrophanous] }
  hymenophore: { color: '#ece2ca', attachment: notched, spacing: medium }
  stipe: { height: 5.5, width: 0.28, colors: ['#c4844c','#8c3420','#5e2018'] }
