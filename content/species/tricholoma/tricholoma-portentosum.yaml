id: tricholoma-portentosum
edition: full
sciName: Tricholoma portentosum
authority: "(Fr.) Quél."
family: Tricholomataceae
order: Agaricales
synonyms: []
commonNames:
  en: ["Coalman", "Charbonnier"]
  fr: ["Tricholome prétentieux"]
  it: []
  de: [Schwarzfaseriger Ritterling]
  es: ["Capuchina"]
references: [dgfm-lists, dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 524
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Widely eaten and rated edible by the German list, but the Danish atlas flags it as possibly poisonous. It also resembles toxic grey knights and dark Death Caps."
  fr: "Très consommé et tenu pour comestible par la liste allemande, il est toutefois signalé comme peut-être toxique par l’atlas danois. Il ressemble en outre à des tricholomes gris toxiques et aux amanites phalloïdes sombres."
description:
  en: >-
    The slate-grey cap, 5 to 12 cm wide, is sticky when wet and finely streaked with black radial fibres, sometimes with violet or yellow hints. Both the notched white gills and the sturdy white stem take on a lemon flush. There is no ring or volva, and the flesh smells of flour. It fruits late, often after the first frosts, mainly with pine and spruce on acid soil.
  fr: >-
    Chapeau de 5 à 12 cm, gris ardoise, viscidule par temps humide, finement vergeté de fibrilles noires, parfois nuancé de violet ou de jaune. Les lames, blanches et échancrées, prennent des reflets citrins, de même que le pied robuste, sans anneau ni volve. Odeur de farine. Tardif, souvent après les premières gelées, surtout sous pins et épicéas en sol acide.
summary:
  en: ["Sticky grey cap with black streaks", "Lemon flush on gills and stem", "Mealy smell, late in the year"]
  fr: ["Chapeau gris viscidule vergeté de noir", "Reflets citrins sur les lames et le pied", "Odeur de farine, en arrière-saison"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [gray, dark-brown, black]
  host-tree: [pine, spruce, beech, oak, birch]
  cap-surface: [fibrous, viscid]
  cap-diameter: [6-to-12, under-6, over-12]
  gill-color: [white, yellow, gray]
  gill-spacing: [distant, crowded]
  smell: [mealy, mild]
  stipe-color: [white, yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-attachment: [attached]
  cap-shape: [umbonate, convex, bell]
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
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 9, colors: ['#3e3b3e','#66636a','#908d84'], fibrils: '#2e2c30', features: [viscid,wavy] }
  hymenophore: { color: '#e9e7c8', attachment: notched }
  stipe: { height: 8, width: 1.8, colors: ['#eeebde','#e8e4b8','#ece8d8'] }
