id: cortinarius-trivialis
edition: full
sciName: Cortinarius trivialis
authority: "J.E. Lange"
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Girdled Webcap]
  fr: [Cortinaire trivial]
  it: []
  de: [Natternstieliger Schleimfuß]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 674
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Two lists rate it inedible and one allows it; its thick slime makes it worthless in any case."
  fr: "Deux listes le disent non comestible, une autre l’admet ; son épais mucus lui ôte de toute façon tout intérêt."
description:
  en: "The stem is unmistakable: its thick, slimy sheath cracks into a ladder of raised, pale and brown rings. Above it sits a glutinous, ochre to olive-brown cap of 4 to 10 cm. The gills are pale lilac-grey at first and rusty later, and there is little smell. It grows with aspen, willow, birch and oak, often on damp clay."
  fr: "Le pied ne trompe pas : son épaisse gaine visqueuse se rompt en une échelle de bourrelets pâles et bruns. Il porte un chapeau glutineux de 4 à 10 cm, ocre à brun olivâtre. Les lames, d’abord gris lilacin pâle, rouillent ensuite ; odeur faible. Il vient sous trembles, saules, bouleaux et chênes, souvent sur argile humide."
summary:
  en: ["Stem with a ladder of slimy rings", "Glutinous ochre-brown cap"]
  fr: ["Pied à bourrelets visqueux étagés", "Chapeau glutineux brun ocre"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [light-brown, yellow, olive, dark-brown]
  host-tree: [poplar, other-broadleaf, birch, oak, beech]
  flesh-color: [white, brown, yellow]
  cap-surface: [viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [brown, white, yellow]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid]
  gill-color: [brown, purple, gray]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, convex, bell]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [banded, scaly]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 6.5, colors: ['#8c6830', '#a88844', '#bca464'], features: [viscid] }
  hymenophore: { color: '#a07850', attachment: adnate, youngColor: '#c0b4bc' }
  stipe: { height: 10, width: 1.3, colors: ['#e8e2d4', '#a8844c', '#7c5830'], shape: tapering, bands: '#dcd0b0', features: [viscid], ring: cortina }
  flesh: { color: '#e4d8b8' }
