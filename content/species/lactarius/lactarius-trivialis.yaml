id: lactarius-trivialis
edition: full
sciName: Lactarius trivialis
authority: "(Fr.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Agaricus trivialis, Lactarius deflexus, Lactarius homaemus]
commonNames:
  en: [Tacked Milkcap]
  fr: [Lactaire trivial]
  it: []
  de: [Nordischer Milchling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 508
fruitingMonths: [7, 8, 9, 10]
edibility: inedible
edibilityNote:
  en: "Acrid and irritant unless specially prepared. It is eaten in Finland after parboiling, but no list consulted rates it plainly edible."
  fr: "Âcre et irritant sans préparation spéciale. Consommé en Finlande après blanchiment, il n’est donné comestible sans réserve par aucune liste consultée."
description:
  en: >-
    A large, very slimy milkcap whose cap, 7 to 18 cm wide, starts violet-grey and fades to pinkish brown or buff, sometimes with watery spots. The gills are cream. The pale, sticky stem is often inflated and widely hollow. Its acrid white milk dries greyish green. It grows in wet, mossy spruce and birch forests, in the north and the mountains.
  fr: >-
    Grand lactaire très visqueux dont le chapeau, de 7 à 18 cm, d’abord gris violacé, pâlit en brun rosé ou en beige, parfois guttulé. Les lames sont crème. Le pied pâle et gluant est souvent renflé et largement creux. Le lait blanc, âcre, sèche en gris verdâtre. Il pousse dans les pessières et boulaies humides et moussues, dans le Nord et en montagne.
summary:
  en: ["Large slimy violet-grey cap", "Inflated, hollow stem", "Wet spruce and birch woods"]
  fr: ["Grand chapeau gris violacé visqueux", "Pied renflé et creux", "Pessières et boulaies humides"]
lookAlikes:
  - id: lactarius-vietus
    distinguishingFeature:
      en: "A much smaller, frailer build."
      fr: "Un port bien plus petit et plus frêle."
    reverseFeature:
      en: "A large cap and a thick, hollow stem."
      fr: "Un grand chapeau et un gros pied creux."
traits:
  hymenophore: [gills]
  cap-color: [gray, purple, light-brown, pink]
  host-tree: [spruce, birch, pine]
  cap-surface: [viscid, zoned]
  cap-diameter: [6-to-12, over-12]
  stipe-color: [white, yellow, gray]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [yellow, white]
  smell: [mild, fruity]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 12, colors: ['#847078', '#a8948c'], features: [viscid] }
  hymenophore: { color: '#ecdcb4', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded }
  stipe: { height: 8, width: 2.5, colors: ['#e0d4bc'], features: [viscid] }
