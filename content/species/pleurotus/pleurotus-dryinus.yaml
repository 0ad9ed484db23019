id: pleurotus-dryinus
edition: full
sciName: Pleurotus dryinus
authority: "(Pers.) P. Kumm."
family: Pleurotaceae
order: Agaricales
synonyms: [Lentodiopsis dryina, Lentodiopsis albida, Pleurotus corticatus, Pleurotus pantoleucus, Pleurotus spongiosus]
commonNames:
  en: [Veiled Oyster]
  fr: [Pleurote du chêne]
  it: []
  de: [Berindeter Seitling, Eichenseitling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 451
fruitingMonths: [8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Sometimes eaten very young, but only one of our sources rates it edible, and it soon becomes tough."
  fr: "Parfois consommé très jeune, il n’est donné comestible que par une seule de nos sources et devient vite coriace."
description:
  en: >-
    A thick, whitish to greyish oyster, 5 to 15 cm wide, whose felted cap breaks into flat scales. A veil covers the young gills and leaves rags on the margin and a fleeting ring on the stout, off-centre stem. The decurrent gills and firm flesh slowly turn yellow. It grows alone or in small groups from wounds of living broadleaved trees, occasionally spruce.
  fr: >-
    Pleurote épais de 5 à 15 cm, blanchâtre à grisâtre, dont le revêtement feutré se rompt en écailles plates. Un voile couvre les jeunes lames, puis laisse des lambeaux à la marge et un anneau fugace sur le pied, robuste et excentré. Lames décurrentes et chair ferme jaunissent lentement. Isolé ou en petits groupes sur les blessures des feuillus vivants, parfois de l’épicéa.
summary:
  en: ["Felted, scaly whitish cap", "Veil remnants on the edge and stem", "From wounds on living trees"]
  fr: ["Chapeau blanchâtre feutré, écailleux", "Restes de voile à la marge et sur le pied", "Sur blessures d’arbres vivants"]
lookAlikes:
  - id: pleurotus-ostreatus
    distinguishingFeature:
      en: "Smooth caps in tiers, with no veil."
      fr: "Des chapeaux lisses, étagés, sans voile."
    reverseFeature:
      en: "A felted cap edged with veil, and yellowing flesh."
      fr: "Un chapeau feutré bordé de voile et une chair jaunissante."
traits:
  hymenophore: [gills]
  cap-color: [white, gray, light-brown]
  host-tree: [oak, beech, other-broadleaf, poplar, birch, spruce]
  cap-surface: [scaly, hairy, dry]
  cap-diameter: [6-to-12, over-12, under-6]
  gill-color: [white, yellow]
  gill-spacing: [distant, crowded]
  smell: [mild, fruity]
  stipe-position: [lateral-or-absent]
  flesh-color: [white]
  flesh-color-change: [none, yellow]
  flesh-texture: [fleshy, leathery]
  substrate: [wood]
  clustering: [single, tufted]
  latex: [none]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 10, colors: ['#d2cabb','#e8e2d4'], scales: '#aaa090', features: [inrolled,fringed] }
  hymenophore: { color: '#eee6cc', attachment: decurrent }
  stipe: { height: 4.5, width: 2.2, colors: ['#ebe4d2'], ring: zone, ringColor: '#d8d0be', features: [eccentric] }
