id: russula-nigricans
edition: full
sciName: Russula nigricans
authority: "Fr."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Blackening Brittlegill]
  fr: [Russule noircissante]
  it: []
  de: [Dickblättriger Schwärztäubling, Dickblättriger Schwarztäubling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 3375
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Sometimes eaten young, but tough and unrated in the lists consulted; a similar Asian species is deadly."
  fr: "Parfois consommée jeune, mais coriace et absente des listes consultées ; une espèce asiatique semblable est mortelle."
description:
  en: >-
    The hard cap, 8 to 20 cm wide, goes from dirty white through sooty brown to black. Its gills are remarkably thick, brittle and far apart. The cut flesh turns brick red, then grey and black. Old specimens persist for months as if charred, often bearing small parasitic mushrooms. It is very common under both broadleaved trees and conifers.
  fr: >-
    Le chapeau dur, de 8 à 20 cm, passe du blanc sale au brun de suie puis au noir. Les lames sont remarquablement épaisses, cassantes et espacées. La chair coupée devient rouge brique, puis grise et noire. Les vieux sujets persistent des mois, comme carbonisés, souvent porteurs de petits champignons parasites. Elle est très commune sous les feuillus comme sous les conifères.
summary:
  en: ["Thick, very widely spaced gills", "Flesh red, then black", "Old specimens look charred"]
  fr: ["Lames épaisses, très espacées", "Chair rouge puis noire", "Vieux sujets comme carbonisés"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, black, gray, white, light-brown]
  host-tree: [beech, oak, spruce, pine, birch, chestnut, hornbeam]
  cap-surface: [dry, cracked]
  cap-diameter: [over-12, 6-to-12]
  stipe-color: [white, brown, black]
  stipe-width: [over-10]
  gill-color: [white, yellow, black]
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
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 13, colors: ['#40362c', '#6c6050', '#a89c88'] }
  hymenophore: { color: '#e4d8b4', attachment: adnate, spacing: distant }
  stipe: { height: 5.5, width: 3, colors: ['#e0d8c8', '#706454'] }
  flesh: { change: '#c06450' }
