id: russula-xerampelina
edition: full
sciName: Russula xerampelina
authority: "(Schaeff.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Russula atrosanguinea, Russula erythropus]
commonNames:
  en: [Crab Brittlegill]
  fr: [Russule écrevisse, Russule xérampéline, Russule feuille morte]
  it: []
  de: [Roter Heringstäubling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1025
fruitingMonths: [8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "A good edible; much of the shellfish smell goes with cooking."
  fr: "Bon comestible ; l’odeur de crustacés s’atténue beaucoup à la cuisson."
description:
  en: >-
    A deep carmine to purple cap, 6 to 12 cm wide and almost black in the middle, tops a stem flushed rose red. The gills ripen ochre. Stem and flesh slowly stain brown when handled, and the smell of boiled crab grows stronger with age. The mild flesh turns green with iron salts. It grows under pine, and sometimes spruce, in autumn.
  fr: >-
    Le chapeau, de 6 à 12 cm, carmin foncé à pourpre, presque noir au centre, surmonte un pied lavé de rouge rosé. Les lames deviennent ocre. Pied et chair brunissent lentement à la manipulation, et l’odeur de crustacés cuits s’accentue avec l’âge. La chair, douce, verdit au sulfate de fer. Elle pousse en automne sous les pins, parfois les épicéas.
summary:
  en: ["Carmine cap with a blackish centre", "Red stem bruising brown", "Smell of boiled crab"]
  fr: ["Chapeau carmin à centre noirâtre", "Pied rouge brunissant", "Odeur de crustacés cuits"]
lookAlikes:
  - id: russula-graveolens
    distinguishingFeature:
      en: "A white stem and a browner cap, under oak."
      fr: "Un pied blanc et un chapeau plus brun, sous chênes."
    reverseFeature:
      en: "A red stem, under conifers."
      fr: "Un pied rouge, sous conifères."
traits:
  hymenophore: [gills]
  cap-color: [red, purple]
  host-tree: [pine, spruce]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [red, white, brown]
  stipe-width: [over-10]
  gill-color: [yellow, white]
  spore-print: [yellow]
  smell: [fishy, mild]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white, brown]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 9, colors: ['#3c141c', '#841c2c', '#a03040'] }
  hymenophore: { color: '#e2c888', attachment: adnate, hasEqualGills: true }
  stipe: { height: 6, width: 2.2, colors: ['#d88890', '#c86470'] }
  flesh: { change: '#c4a478' }
