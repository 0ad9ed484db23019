id: coprinopsis-atramentaria
edition: full
sciName: Coprinopsis atramentaria
authority: "(Bull.) Redhead, Vilgalys & Moncalvo"
family: Psathyrellaceae
order: Agaricales
synonyms: [Coprinus atramentarius]
commonNames:
  en: ["Common Inkcap"]
  fr: [Coprin noir d’encre]
  it: []
  de: [Faltentintling, Gemeiner Falten-Tintling, Knotentintling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 1349
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Contains coprine: alcohol drunk shortly before it, with it or up to three days later quickly brings on flushing, palpitations and vomiting."
  fr: "Contient de la coprine : l’alcool bu peu avant, pendant ou jusqu’à trois jours après le repas déclenche rapidement rougeurs, palpitations et vomissements."
description:
  en: >-
    The grey to grey-brown cap is egg-shaped and furrowed, 3 to 7 cm tall, with only a few tiny brown scales at the top. It opens into a bell and dissolves into ink. The packed gills pass from white to black, and the hollow white stem has a ridge near its base. Tufts rise from buried wood in gardens, verges and woods, from spring to autumn.
  fr: >-
    Chapeau gris à gris-brun, ovoïde et sillonné, haut de 3 à 7 cm, à peine squamuleux de brun au sommet. Il s’ouvre en cloche puis se liquéfie en encre. Lames très serrées, blanches puis noires ; pied blanc, creux, marqué d’un bourrelet près de la base. En touffes sur bois enfoui, dans les jardins, les talus et les bois, du printemps à l’automne.
summary:
  en: ["Grey, furrowed, egg-shaped cap", "Gills dissolving into ink", "Tufts on buried wood"]
  fr: ["Chapeau gris ovoïde, sillonné", "Lames se liquéfiant en encre", "Touffes sur bois enfoui"]
lookAlikes:
  - id: coprinus-comatus
    isExpertOnly: true
    distinguishingFeature:
      en: "A tall white cap with shaggy scales, and a loose ring."
      fr: "Un haut chapeau blanc à mèches retroussées et un anneau mobile."
    reverseFeature:
      en: "A grey, furrowed cap with no shaggy scales."
      fr: "Un chapeau gris sillonné, sans mèches."
  - id: coprinellus-micaceus
    distinguishingFeature:
      en: "A smaller tawny cap dusted with glistening grains."
      fr: "Un chapeau fauve plus petit, poudré de grains brillants."
    reverseFeature:
      en: "A larger, fleshier grey cap."
      fr: "Un chapeau gris plus grand et plus charnu."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none, rimmed-bulb]
  cap-color: [gray, light-brown, white]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, grassland]
  flesh-color: [white, gray]
  cap-surface: [dry, scaly, fibrous]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [absent, present]
  stipe-color: [white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [tufted, single]
  flesh-texture: [fleshy, brittle]
  gill-color: [black, white, gray, brown]
  gill-attachment: [free, attached]
  gill-spacing: [crowded]
  cap-shape: [bell]
  cap-margin: [striate, plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black]
  ring-type: [narrow]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 5.5, colors: ['#8e7c66', '#a29c92', '#8e8a86'], features: [grooved, deliquescent] }
  hymenophore: { color: '#302a2a', attachment: free, spacing: crowded, youngColor: '#e6e0d8' }
  stipe: { height: 11, width: 1.2, colors: ['#efebe2'] }
