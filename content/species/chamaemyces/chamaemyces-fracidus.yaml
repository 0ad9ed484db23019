id: chamaemyces-fracidus
edition: full
sciName: Chamaemyces fracidus
authority: "(Fr.) Donk"
family: Agaricaceae
order: Agaricales
synonyms: [Armillaria irrorata]
commonNames:
  en: [Dewdrop Dapperling]
  fr: [Lépiote guttulée]
  it: []
  de: [Fleckender Schmierschirmling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 323
fruitingMonths: [6,7,8,9,10,11]
edibility: unknown
edibilityNote:
  en: "No consulted source rates it, and it resembles poisonous dapperlings."
  fr: "Aucune source consultée ne l’évalue, et elle ressemble à des lépiotes toxiques."
description:
  en: "The cream to pale ochre cap, 3 to 8 cm across, is smooth and a little sticky, without the scales of most dapperlings. In damp weather it and the stem ooze amber drops that dry as brown spots. The gills are whitish. Below a slight ring, the stem is sheathed in tiny brown granules. The smell is unpleasant. It grows on chalky soil in broadleaved woods and grassy edges."
  fr: "Chapeau de 3 à 8 cm, crème à ocre pâle, lisse et un peu visqueux, sans les écailles de la plupart des lépiotes. Par temps humide, il exsude, comme le pied, des gouttes ambrées qui sèchent en taches brunes. Lames blanchâtres. Sous un anneau ténu, le pied est gainé de fines granulations brunes. Odeur désagréable. Sur sol calcaire, dans les bois de feuillus et les lisières herbeuses."
summary:
  en: ["Smooth cream cap", "Amber droplets", "Brown-speckled lower stem"]
  fr: ["Chapeau crème et lisse", "Gouttelettes ambrées", "Bas du pied moucheté de brun"]
lookAlikes:
  - id: limacellopsis-guttata
    distinguishingFeature:
      en: "A large skirt, a taller pale stem and a floury smell."
      fr: "Un ample anneau, un pied pâle plus haut, une odeur de farine."
    reverseFeature:
      en: "A slight ring above a brown-speckled sheath."
      fr: "Un anneau ténu au-dessus d’une gaine mouchetée de brun."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown, yellow]
  host-tree: [oak, beech, chestnut, hornbeam, birch, other-broadleaf, grassland, pine]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [central]
  stipe-ring: [present, absent, cobweb]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free, attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [scaly]
  smell: [chemical, foul, mealy]
  spore-print: [white]
  ring-type: [narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5, colors: ['#dcc8a0', '#eee4cc'], spots: '#b88c50' }
  hymenophore: { color: '#f1ecdc', attachment: free, spacing: crowded }
  stipe: { height: 5, width: 0.8, colors: ['#eee6d2'], ring: zone, ringColor: '#c8a470', scales: '#a87844' }
