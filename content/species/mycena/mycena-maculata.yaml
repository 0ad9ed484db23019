id: mycena-maculata
edition: full
sciName: Mycena maculata
authority: "P. Karst."
family: Mycenaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Stained Bonnet]
  fr: [Mycène tachetée, Mycène tachée]
  it: []
  de: [Gefleckter Helmling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 719
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Its edibility has not been established; do not eat."
  fr: "Sa comestibilité n’est pas établie ; à ne pas consommer."
description:
  en: >-
    With age, red-brown stains spread over the gills and cap of this tufted bonnet. The cap is 2 to 4 cm wide, dark grey-brown and bossed, with a smooth, slightly greasy surface. The gills start pale grey. The firm, polished stem reddens from its hairy, often rooting base. It grows on rotten conifer and broadleaf stumps in autumn; unstained young ones need a microscope.
  fr: >-
    Avec l’âge, des taches brun-rouge envahissent les lames et le chapeau de cette mycène cespiteuse. Chapeau de 2 à 4 cm, gris-brun foncé, mamelonné, lisse et un peu gras. Lames d’abord gris pâle. Le pied, ferme et poli, roussit depuis sa base poilue, souvent radicante. Elle vient en automne sur les souches pourries de conifères et de feuillus ; les jeunes sujets non tachés demandent le microscope.
summary:
  en: ["Red-brown stains with age", "Dark, bossed cap", "Tufts on rotten stumps"]
  fr: ["Taches brun-rouge avec l’âge", "Chapeau sombre mamelonné", "En touffes sur souches pourries"]
lookAlikes:
  - id: mycena-zephirus
    distinguishingFeature:
      en: "A paler cap, growing scattered in needle litter."
      fr: "Un chapeau plus pâle ; pousse dispersée dans les aiguilles."
    reverseFeature:
      en: "A dark cap, in tufts on wood."
      fr: "Un chapeau sombre, en touffes sur le bois."
traits:
  hymenophore: [gills]
  cap-color: [gray, dark-brown, light-brown]
  host-tree: [spruce, oak, beech, pine]
  flesh-color-change: [none]
  flesh-color: [white, gray, brown]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [gray, brown, red]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [hollow]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-color: [gray, white, pink, brown]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell, convex, umbonate]
  cap-margin: [striate]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild, foul]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3.2, colors: ['#54463c','#887868','#b0a494'], spots: '#7a4030', features: [striate] }
  hymenophore: { color: '#d2ccc2', attachment: adnate, spacing: medium, spots: '#8e4c38' }
  stipe: { height: 7, width: 0.3, colors: ['#c8c0b4','#8c7866','#6a3e2e'] }
