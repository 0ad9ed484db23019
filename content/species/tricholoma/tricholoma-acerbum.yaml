id: tricholoma-acerbum
edition: full
sciName: Tricholoma acerbum
authority: "(Bull.) Quél."
family: Tricholomataceae
order: Agaricales
synonyms: []
commonNames:
  en: [Bitter Knight]
  fr: [Tricholome acerbe]
  it: []
  de: [Gerippter Ritterling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 485
fruitingMonths: [9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Bitter and astringent, and suspected of causing stomach upsets, although it is preserved in parts of southern Europe."
  fr: "Amer et astringent, soupçonné de troubles digestifs, bien qu’on le mette en conserve dans certaines régions d’Europe du Sud."
description:
  en: >-
    A thickset knight whose matt, yellowish-buff cap, 7 to 15 cm wide, has a strongly inrolled and distinctly ribbed edge. The very crowded cream gills become spotted with rust. Its short, solid stem is dusted with yellow granules at the top. The flesh is white and hard, with little smell. It favours warm oak and chestnut woods and is rare in the north.
  fr: >-
    Tricholome trapu, dont le chapeau mat de 7 à 15 cm, chamois jaunâtre, a la marge fortement enroulée et nettement cannelée. Lames crème, très serrées, se piquant de roux. Pied court et plein, poudré de granulations jaunes au sommet. Chair blanche et dure, peu odorante. Il recherche les chênaies et châtaigneraies chaudes et se raréfie vers le nord.
summary:
  en: ["Buff cap with an inrolled, ribbed edge", "Very crowded, rust-spotted gills", "Yellow granules at the stem top"]
  fr: ["Chapeau chamois à marge enroulée et cannelée", "Lames très serrées, piquées de roux", "Sommet du pied granulé de jaune"]
lookAlikes:
  - id: tricholoma-stiparophyllum
    distinguishingFeature:
      en: "A whiter cap and a strong, unpleasant smell, under birch."
      fr: "Un chapeau plus blanc et une forte odeur désagréable, sous bouleaux."
    reverseFeature:
      en: "A tightly inrolled edge, a yellow-dotted stem and little smell."
      fr: "Une marge très enroulée, un pied ponctué de jaune et peu d’odeur."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, yellow, white]
  host-tree: [oak, chestnut, beech]
  cap-surface: [dry]
  cap-diameter: [6-to-12, over-12]
  gill-color: [white, yellow]
  gill-spacing: [crowded]
  smell: [mild, fruity]
  stipe-color: [white, yellow]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [convex]
  stipe-width: [over-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [striate, plain]
  stipe-surface: [smooth, scaly]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 11, colors: ['#c4a06c','#d8c08c','#e4d4a8'], features: [inrolled,grooved] }
  hymenophore: { color: '#ebe0b8', attachment: notched, spacing: crowded, spots: '#b8824e' }
  stipe: { height: 6, width: 2.5, colors: ['#e9dea8','#e6dcc2'], dots: '#d8c050' }
