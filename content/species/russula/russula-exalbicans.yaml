id: russula-exalbicans
edition: full
sciName: Russula exalbicans
authority: "(Pers.) Melz. & Zvàra"
family: Russulaceae
order: Russulales
synonyms: [Russula pulchella]
commonNames:
  en: [Bleached Brittlegill]
  fr: [Russule pâlissante]
  it: []
  de: [Verblassender Täubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 549
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Somewhat acrid, and not rated by the lists consulted."
  fr: "Un peu âcre, et non évaluée par les listes consultées."
description:
  en: >-
    Wine pink when young, the cap of 5 to 10 cm soon bleaches to a dirty greenish white, keeping its colour only at the rim. The gills are cream to light ochre. The stem is white or flushed pink and turns grey when waterlogged. The slightly acrid flesh smells faintly fruity. It grows with birch on chalky soil, often in parks and gardens.
  fr: >-
    Rose vineux dans la jeunesse, le chapeau de 5 à 10 cm pâlit vite en blanc verdâtre sale et ne garde sa couleur qu’au bord. Les lames sont crème à ocre clair. Le pied, blanc ou lavé de rose, grisonne lorsqu’il est imbu. La chair, un peu âcre, a une faible odeur fruitée. Elle suit les bouleaux sur sol calcaire, souvent dans les parcs et jardins.
summary:
  en: ["Bleached cap with a pink rim", "Stem greying when wet", "Birch on chalky soil"]
  fr: ["Chapeau décoloré à bord rose", "Pied grisonnant par l’humidité", "Bouleaux sur calcaire"]
lookAlikes:
  - id: russula-betularum
    distinguishingFeature:
      en: "A small, frail cap and pure white gills."
      fr: "Un petit chapeau frêle et des lames blanc pur."
    reverseFeature:
      en: "A firmer build and cream to ochre gills."
      fr: "Un port plus ferme et des lames crème à ocre."
traits:
  hymenophore: [gills]
  cap-color: [pink, white, red, olive]
  host-tree: [birch]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, red, gray]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [yellow]
  smell: [mild, fruity]
  cap-margin: [plain, striate]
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
  cap: { shape: depressed, diameter: 7, colors: ['#d0d0b0', '#d8c4b0', '#bc6c78'] }
  hymenophore: { color: '#ece0b4', attachment: adnate, hasEqualGills: true }
  stipe: { height: 4.5, width: 1.7, colors: ['#ece4dc', '#dcc4c0'] }
