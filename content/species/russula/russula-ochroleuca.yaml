id: russula-ochroleuca
edition: full
sciName: Russula ochroleuca
authority: "Fr."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Ochre Brittlegill]
  fr: [Russule ocre et blanche]
  it: []
  de: [Ockergelber Täubling, Ocker-Täubling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 3483
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "More or less acrid and of no value, although some people cook it."
  fr: "Plus ou moins âcre et sans valeur, bien que certains la cuisinent."
description:
  en: >-
    One of the commonest brittlegills, with a dull ochre-yellow cap 5 to 10 cm wide, sometimes tinged with olive. The gills are white to pale cream and contrast with the cap. The white stem turns faintly grey and wrinkled when old or wet. The flesh is almost odourless. It grows on acid soil under conifers and broadleaved trees, until late autumn.
  fr: >-
    L’une des russules les plus communes, à chapeau jaune ocre terne de 5 à 10 cm, parfois nuancé d’olive. Les lames, blanches à crème pâle, contrastent avec le chapeau. Le pied blanc devient ridé et légèrement gris avec l’âge ou l’humidité. La chair est presque inodore. Elle pousse sur sol acide, sous conifères et feuillus, jusqu’à la fin de l’automne.
summary:
  en: ["Dull ochre-yellow cap", "White gills", "White stem greying slightly"]
  fr: ["Chapeau jaune ocre terne", "Lames blanches", "Pied blanc un peu grisonnant"]
lookAlikes:
  - id: amanita-citrina
    distinguishingFeature:
      en: "A ring, a large bulb and a raw-potato smell."
      fr: "Un anneau, un gros bulbe et une odeur de pomme de terre crue."
    reverseFeature:
      en: "A brittle stem with no ring or bulb."
      fr: "Un pied cassant, sans anneau ni bulbe."
traits:
  hymenophore: [gills]
  cap-color: [yellow, olive, light-brown]
  host-tree: [spruce, beech, pine, oak, birch]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, gray]
  stipe-width: [over-10]
  gill-color: [white]
  spore-print: [white]
  smell: [mild, fruity]
  cap-margin: [plain, striate]
  flesh-color-change: [none]
  flesh-color: [white]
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
  cap: { shape: depressed, diameter: 7.5, colors: ['#c4a040', '#d4b858'] }
  hymenophore: { color: '#f1eddc', attachment: adnate, hasEqualGills: true }
  stipe: { height: 6, width: 1.8, colors: ['#f0ece0', '#dcdad0'] }
