id: russula-acrifolia
edition: full
sciName: Russula acrifolia
authority: "Romagn."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Hotlips Brittlegill]
  fr: [Russule à lames âcres, Russule à lames piquantes]
  it: []
  de: [Scharfblättriger Täubling, Scharfblättriger Schmutz-Täubling, Scharfblättriger Schwärz-Täubling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 600
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Its gills are burning hot, and acrid brittlegills upset the stomach."
  fr: "Ses lames sont brûlantes, et les russules âcres sont indigestes."
description:
  en: >-
    The hard cap, 6 to 13 cm wide, is grey-brown to reddish brown and stays slightly greasy and shiny. Its fairly crowded cream gills, mixed with many short ones, are fiercely acrid. The cut flesh reddens and then slowly turns grey-black, as does the stocky stem. It grows under broadleaved trees and conifers, often on chalky ground.
  fr: >-
    Le chapeau dur, de 6 à 13 cm, gris-brun à brun roussâtre, reste un peu gras et luisant. Les lames crème, assez serrées et mêlées de nombreuses lamellules, sont d’une âcreté violente. La chair coupée rougit puis devient lentement gris-noir, de même que le pied trapu. Elle vient sous feuillus et conifères, souvent en terrain calcaire.
summary:
  en: ["Greasy grey-brown cap", "Fairly crowded gills", "Flesh reddening, then blackening"]
  fr: ["Chapeau gris-brun un peu gras", "Lames assez serrées", "Chair rougissante puis noircissante"]
lookAlikes:
  - id: russula-densifolia
    distinguishingFeature:
      en: "A drier, matt cap and tighter gills; a microscope confirms it."
      fr: "Un chapeau plus sec et mat, des lames plus serrées ; le microscope confirme."
    reverseFeature:
      en: "A cap that stays greasy and shiny."
      fr: "Un chapeau restant gras et luisant."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, dark-brown, gray, white, black]
  host-tree: [oak, beech, spruce, pine]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, over-12]
  stipe-color: [white, brown, black]
  stipe-width: [over-10]
  gill-color: [white]
  spore-print: [white]
  smell: [mild, fruity]
  cap-margin: [plain]
  flesh-color-change: [pink-red, gray-black]
  flesh-color: [white, gray]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 9.5, colors: ['#6c5844', '#988468'], features: [viscid] }
  hymenophore: { color: '#ece2c8', attachment: adnate, spacing: crowded }
  stipe: { height: 4.5, width: 2.5, colors: ['#e8e0d0', '#988874'] }
  flesh: { change: '#c48878' }
