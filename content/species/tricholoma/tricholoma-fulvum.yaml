id: tricholoma-fulvum
edition: full
sciName: Tricholoma fulvum
authority: "(Fr.) Bigeard & H. Guill."
family: Tricholomataceae
order: Agaricales
synonyms: [Tricholoma flavobrunneum, Tricholoma nictitans, Tricholoma pseudonictitans]
commonNames:
  en: [Birch Knight]
  fr: [Tricholome brun et jaune, Tricholome à lames jaunes, Tricholome fauve]
  it: []
  de: [Gelbblättriger Ritterling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1376
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Somewhat bitter and listed as possibly poisonous; it upsets the stomach, particularly when undercooked."
  fr: "Un peu amer et signalé comme peut-être toxique ; il est indigeste, surtout mal cuit."
description:
  en: >-
    Yellow flesh in the stem sets this brown knight apart. The sticky cap, 4 to 10 cm wide, is red-brown at the boss and more yellow-brown towards its finely ribbed edge. The pale yellow gills become freckled with rust, and the tall stem is streaked with brown fibres. It smells of flour and is common with birch on damp, acid ground, occasionally with spruce.
  fr: >-
    La chair jaune de son pied distingue ce tricholome brun. Chapeau visqueux de 4 à 10 cm, brun-roux au mamelon, plus fauve vers la marge finement cannelée. Les lames, jaune pâle, se piquent de rouille ; le pied, élancé, est rayé de fibrilles brunes. Odeur de farine. Commun sous les bouleaux en terrain humide et acide, parfois sous épicéas.
summary:
  en: ["Red-brown cap with a ribbed edge", "Yellow gills freckled with rust", "Yellow stem flesh, under birch"]
  fr: ["Chapeau brun-roux à marge cannelée", "Lames jaunes piquées de rouille", "Pied à chair jaune, sous bouleaux"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown, orange, red]
  host-tree: [birch, spruce]
  cap-surface: [viscid, dry, fibrous]
  cap-diameter: [6-to-12, under-6]
  gill-color: [yellow, brown]
  gill-spacing: [crowded, distant]
  smell: [mealy]
  stipe-color: [brown, yellow]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid, hollow]
  gill-attachment: [attached]
  cap-shape: [umbonate, convex]
  stipe-width: [over-10, 3-to-10]
  stipe-position: [central]
  flesh-color: [yellow, white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [striate, plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 7.5, colors: ['#6e3a20','#985c2e','#bc8c4c'], features: [viscid,striate] }
  hymenophore: { color: '#e0cc80', attachment: notched, spots: '#9c5e32' }
  stipe: { height: 9, width: 1.3, colors: ['#d8bc74','#b0804a'], shape: spindle, fibrils: '#86502c' }
  flesh: { stipeColor: '#e4cf6c' }
