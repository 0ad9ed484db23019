id: gymnopus-fusipes
edition: full
sciName: Gymnopus fusipes
authority: "(Bull.) Gray"
family: Omphalotaceae
order: Agaricales
synonyms: [Collybia fusipes, Agaricus fusipes, Collybia contorta, Collybia crassipes]
commonNames:
  en: [Spindle Toughshank, Spindleshank]
  fr: [Souchette, Collybie à pied en fuseau]
  it: []
  de: [Spindeliger Rübling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 2642
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Young caps were once eaten, but it causes stomach upsets. The tough tufts persist for weeks and spoil without showing it."
  fr: "Les jeunes chapeaux se mangeaient autrefois, mais il cause des troubles digestifs. Les touffes persistent des semaines et s’altèrent sans le montrer."
description:
  en: >-
    Tufts of red-brown, often misshapen caps, 3 to 9 cm wide, spring from the foot of oaks, whose roots this fungus decays. The widely spaced gills are whitish, then spotted with rust. The very tough stem is grooved, often twisted, swollen in the middle and drawn out into a blackish root. It has no ring, and appears from early summer into autumn.
  fr: >-
    Ses touffes de chapeaux brun-roux, de 3 à 9 cm, souvent difformes, naissent au pied des chênes, dont il dégrade les racines. Les lames, très espacées, blanchâtres, se tachent de rouille. Le pied, très coriace, sillonné et souvent tordu, est renflé en fuseau puis s’effile en une racine noirâtre. Pas d’anneau. On le trouve du début de l’été à l’automne.
summary:
  en: ["Grooved, spindle-shaped rooting stem", "Distant, rust-spotted gills", "Tufts at the foot of oaks"]
  fr: ["Pied en fuseau, sillonné et radicant", "Lames espacées tachées de rouille", "En touffes au pied des chênes"]
lookAlikes:
  - id: desarmillaria-tabescens
    distinguishingFeature:
      en: "A finely scaly cap and gills running down the stem."
      fr: "Un chapeau finement squamuleux et des lames décurrentes."
    reverseFeature:
      en: "A smooth cap and a grooved, spindle-shaped stem."
      fr: "Un chapeau lisse et un pied en fuseau sillonné."
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown, red]
  host-tree: [oak, chestnut, beech]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [brown, red, white, black]
  stipe-shape: [rooting, swollen]
  stipe-interior: [solid, hollow]
  substrate: [wood, soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy, leathery]
  gill-color: [white, brown, pink]
  gill-attachment: [attached, free]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 6, colors: ['#7e4028','#a06440'], spots: '#5e2c1c', features: [wavy] }
  hymenophore: { color: '#dcc8b0', attachment: notched, spacing: distant, spots: '#9a5634' }
  stipe: { height: 10, width: 1.5, colors: ['#cfae8c','#8e4e30','#38241c'], shape: spindle, features: [grooved] }
