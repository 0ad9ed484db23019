id: inocybe-mixtilis
edition: full
sciName: Inocybe mixtilis
authority: "(Britzelm.) Sacc."
family: Inocybaceae
order: Agaricales
synonyms: []
commonNames:
  en: []
  fr: [Inocybe à lames beige violeté]
  it: []
  de: ["Gerandetknolliger Risspilz"]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 287
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Presumed to contain muscarine, which acts within 2 hours on sweat glands, gut and heart."
  fr: "Présumé contenir de la muscarine, qui agit en moins de 2 heures sur la sudation, l’intestin et le cœur."
description:
  en: >-
    A neat little fibrecap with a honey-yellow cap of 1.5 to 4 cm, smooth for the genus and slightly greasy in the wet. The white to straw stem is powdered all over and ends in a clearly rimmed bulb. The gills are whitish, then grey-brown. It grows under conifers and broadleaf trees in summer and autumn, and belongs to a group that needs a microscope.
  fr: >-
    Petit inocybe net, à chapeau jaune miel de 1,5 à 4 cm, lisse pour le genre et un peu gras par temps humide. Le pied blanc à paille, entièrement pruineux, se termine par un bulbe bien marginé. Lames blanchâtres puis gris-brun. Sous conifères et feuillus, en été et en automne ; il appartient à un groupe qui exige le microscope.
summary:
  en: ["Smooth honey-yellow cap", "White powdered stem with a rimmed bulb"]
  fr: ["Chapeau jaune miel assez lisse", "Pied blanc pruineux à bulbe marginé"]
lookAlikes:
  - id: inocybe-praetervisa
    distinguishingFeature:
      en: "A larger, more fibrous cap that splits, and larger spores."
      fr: "Un chapeau plus grand, plus fibrilleux et fendillé, et des spores plus grandes."
    reverseFeature:
      en: "A small, smooth, slightly greasy cap."
      fr: "Un petit chapeau lisse, un peu gras."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [rimmed-bulb]
  cap-color: [yellow, light-brown]
  host-tree: [spruce, pine, larch, beech, oak, birch, hornbeam]
  flesh-color: [white]
  cap-surface: [fibrous, dry, viscid]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [white, yellow]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, gray, white]
  gill-attachment: [attached, free]
  gill-spacing: [crowded]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [foul, mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 2.8, colors: ['#b88c48', '#d0b070'], fibrils: '#b08a4c' }
  hymenophore: { color: '#b0a088', attachment: notched, spacing: crowded }
  stipe: { height: 4.2, width: 0.45, colors: ['#efe9d8', '#e6dab8'], shape: rimmed-bulb }
