id: russula-albonigra
edition: full
sciName: Russula albonigra
authority: "(Krombh.) Fr."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Menthol Brittlegill]
  fr: [Russule blanche et noire, Russule noire et blanche]
  it: []
  de: [Menthol-Schwarztäubling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 591
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "No list consulted rates it edible, and a blackening relative in Asia is deadly."
  fr: "Aucune liste consultée ne la dit comestible, et une espèce asiatique voisine est mortelle."
description:
  en: >-
    White at first, the whole mushroom turns coal black wherever it is touched, with hardly any red stage, so that it is soon strikingly piebald. The hard, dry cap is 6 to 12 cm wide and sunken. The narrow gills are fairly crowded, and the stem is short and solid. Its flesh has a cool, menthol flavour. It grows under broadleaved trees and conifers.
  fr: >-
    D’abord blanc, tout le champignon devient noir de charbon au moindre contact, presque sans rougir, et prend vite un aspect pie saisissant. Le chapeau dur et sec, de 6 à 12 cm, est déprimé. Les lames sont étroites et assez serrées, le pied court et plein. La chair a une saveur fraîche, mentholée. Elle pousse sous les feuillus comme sous les conifères.
summary:
  en: ["Sharp contrast of white and black", "Flesh blackening directly", "Hard, short stem"]
  fr: ["Vif contraste de blanc et de noir", "Chair noircissant directement", "Pied court et dur"]
lookAlikes:
  - id: russula-nigricans
    distinguishingFeature:
      en: "Thick, very widely spaced gills and flesh that reddens first."
      fr: "Des lames épaisses, très espacées, et une chair d’abord rougissante."
    reverseFeature:
      en: "Crowded gills and flesh that goes straight to black."
      fr: "Des lames serrées et une chair noircissant d’emblée."
traits:
  hymenophore: [gills]
  cap-color: [white, black, dark-brown, gray]
  host-tree: [beech, oak, spruce, pine, birch]
  cap-surface: [dry]
  cap-diameter: [6-to-12, over-12]
  stipe-color: [white, black]
  stipe-width: [over-10]
  gill-color: [white, black]
  spore-print: [white]
  smell: [mild, fruity]
  cap-margin: [plain]
  flesh-color-change: [gray-black]
  flesh-color: [white, gray]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached, decurrent]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 9, colors: ['#484038', '#a0988a', '#e4dece'], mottle: '#282624' }
  hymenophore: { color: '#eee8d8', attachment: adnate, spacing: crowded, spots: '#282624' }
  stipe: { height: 4.5, width: 2.4, colors: ['#e8e2d4', '#484440'] }
  flesh: { change: '#2c2a28' }
