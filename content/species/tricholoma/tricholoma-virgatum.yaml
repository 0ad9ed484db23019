id: tricholoma-virgatum
edition: full
sciName: Tricholoma virgatum
authority: "(Fr.) P. Kumm."
family: Tricholomataceae
order: Agaricales
synonyms: []
commonNames:
  en: [Ashen Knight]
  fr: [Tricholome vergeté]
  it: []
  de: [Brennendscharfer Ritterling, Brennender Ritterling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 327
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Burning and acrid, it is reported to cause nausea, vomiting and other digestive upsets. It resembles the edible grey knights."
  fr: "Âcre et brûlant, il est tenu pour responsable de nausées, de vomissements et d’autres troubles digestifs. Il ressemble aux petits-gris comestibles."
description:
  en: >-
    The silvery-grey cap, 3 to 8 cm wide, is conical with a sharp point, dry and shiny, and finely streaked with darker fibres. Its notched gills are greyish white, and the smooth, white stem is often swollen at the base. The smell is faint and earthy or radish-like. It grows singly or in small groups with spruce, pine and birch on acid soil.
  fr: >-
    Chapeau de 3 à 8 cm, gris argenté, conique à mamelon aigu, sec et brillant, finement vergeté de fibrilles plus sombres. Lames échancrées, blanc grisâtre ; pied blanc, lisse, souvent renflé à la base. Odeur faible, terreuse ou raphanoïde. Il pousse isolé ou en petits groupes sous les épicéas, les pins et les bouleaux, sur sol acide.
summary:
  en: ["Pointed, conical cap", "Silvery grey with fine streaks", "With conifers on acid soil"]
  fr: ["Chapeau conique et pointu", "Gris argenté, finement vergeté", "Sous conifères, en sol acide"]
lookAlikes:
  - id: tricholoma-terreum
    isExpertOnly: true
    distinguishingFeature:
      en: "A matt, felted cap with a blunt boss."
      fr: "Un chapeau mat, feutré, à mamelon obtus."
    reverseFeature:
      en: "A shiny, silvery cap with a sharp point."
      fr: "Un chapeau brillant, argenté, à mamelon aigu."
  - id: tricholoma-portentosum
    distinguishingFeature:
      en: "A sticky cap, yellow tints and a mealy smell."
      fr: "Un chapeau viscidule, des reflets jaunes et une odeur de farine."
    reverseFeature:
      en: "A dry, pointed cap and no yellow."
      fr: "Un chapeau sec, pointu, et aucun jaune."
  - id: tricholoma-sciodes
    distinguishingFeature:
      en: "A blunter cap and black-dotted gill edges, under beech."
      fr: "Un chapeau plus obtus et des arêtes ponctuées de noir, sous hêtres."
    reverseFeature:
      en: "A sharply pointed, silvery cap, under conifers."
      fr: "Un chapeau argenté très pointu, sous conifères."
  - id: lyophyllum-decastes
    isExpertOnly: true
    distinguishingFeature:
      en: "A smooth cap and elastic flesh, usually in fused clumps; leave any that grows singly."
      fr: "Un chapeau lisse et une chair élastique, d’ordinaire en touffes soudées ; laissez les sujets isolés."
    reverseFeature:
      en: "A silvery, finely streaked cap with a sharp point."
      fr: "Un chapeau argenté, finement vergeté, à mamelon aigu."
traits:
  hymenophore: [gills]
  cap-color: [gray]
  host-tree: [spruce, pine, birch]
  cap-surface: [fibrous, dry]
  cap-diameter: [under-6, 6-to-12]
  gill-color: [gray, white]
  gill-spacing: [crowded, distant]
  smell: [mild, radish, foul]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [bell, umbonate]
  stipe-width: [over-10, 3-to-10]
  stipe-position: [central]
  flesh-color: [white, gray]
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
  cap: { shape: conical, diameter: 5.5, colors: ['#74727a','#a09ea2','#bebcbc'], fibrils: '#626068' }
  hymenophore: { color: '#dcdad4', attachment: notched }
  stipe: { height: 8, width: 1.2, colors: ['#eae8e2'], shape: club }
