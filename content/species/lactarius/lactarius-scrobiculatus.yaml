id: lactarius-scrobiculatus
edition: full
sciName: Lactarius scrobiculatus
authority: "(Scop.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Agaricus scrobiculatus]
commonNames:
  en: [Spotted Milkcap]
  fr: [Lactaire à fossettes, Lactaire scrobiculé]
  it: []
  de: [Grubiger Fichten-Milchling, Grubiger Milchling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 612
fruitingMonths: [7, 8, 9, 10]
edibility: toxic
edibilityNote:
  en: "Very acrid; it causes stomach pains, vomiting and diarrhoea within a few hours."
  fr: "Très âcre, il cause douleurs d’estomac, vomissements et diarrhées en quelques heures."
description:
  en: >-
    A massive milkcap with a sticky, straw to golden cap 8 to 20 cm wide, faintly zoned, matted with fibres and shaggy at the inrolled edge. The short, hollow stem is marked with large ochre pits. Its cream gills bleed acrid white milk that turns sulphur yellow almost at once. It smells fruity and grows under spruce on limestone, mainly in the mountains.
  fr: >-
    Lactaire massif à chapeau visqueux de 8 à 20 cm, jaune paille à doré, vaguement zoné, méchuleux, barbu sur sa marge enroulée. Le pied, court et creux, est marqué de larges fossettes ocre. Les lames crème laissent couler un lait blanc, âcre, presque aussitôt jaune soufre. D’odeur fruitée, il pousse sous les épicéas en terrain calcaire, surtout en montagne.
summary:
  en: ["Large yellow cap with a shaggy edge", "Deeply pitted stem", "White milk turning yellow"]
  fr: ["Grand chapeau jaune à marge barbue", "Pied creusé de fossettes", "Lait blanc jaunissant"]
lookAlikes:
  - id: lactarius-intermedius
    distinguishingFeature:
      en: "A paler, unzoned and barely hairy cap, under fir."
      fr: "Un chapeau plus pâle, non zoné, à peine poilu, sous sapins."
    reverseFeature:
      en: "A zoned, shaggy cap, under spruce."
      fr: "Un chapeau zoné et barbu, sous épicéas."
  - id: lactarius-deterrimus
    distinguishingFeature:
      en: "Orange milk and a stem without pits."
      fr: "Un lait orange et un pied sans fossettes."
    reverseFeature:
      en: "White milk that turns yellow."
      fr: "Un lait blanc qui jaunit."
traits:
  hymenophore: [gills]
  cap-color: [yellow, orange]
  host-tree: [spruce]
  cap-surface: [viscid, hairy, zoned, scaly, dry]
  cap-diameter: [over-12, 6-to-12]
  stipe-color: [white, yellow]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [white, yellow]
  smell: [fruity, mild]
  cap-margin: [plain]
  flesh-color-change: [yellow]
  flesh-color: [white, yellow]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [pitted]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 15, colors: ['#cca040', '#e0c46c'], features: [viscid, hairy, inrolled], zones: '#bc9038' }
  hymenophore: { color: '#eee0b4', attachment: subdecurrent, latex: '#ecdc48', spacing: crowded }
  stipe: { height: 7, width: 3.4, colors: ['#eee2bc'], pits: '#c89c40' }
  flesh: { change: '#ecdc58' }
