id: mycena-filopes
edition: full
sciName: Mycena filopes
authority: "(Bull.) P. Kumm."
family: Mycenaceae
order: Agaricales
synonyms: [Mycena amygdalina, Mycena iodiolens]
commonNames:
  en: [Iodine Bonnet]
  fr: [Mycène à odeur d’iode]
  it: []
  de: [Faden-Helmling, Zerbrechlicher Faden-Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 664
fruitingMonths: [6, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Too slight for food, and its edibility is unrecorded."
  fr: "Trop grêle pour la cuisine, et de comestibilité inconnue."
description:
  en: >-
    A slim bonnet with a narrowly conical cap, 1 to 2 cm wide, grey-brown in the centre and paler at the edge, often with a silvery bloom. The gills are whitish. The very long, thread-like stem is grey-brown and fragile. As it dries it gives off a smell of iodine. It grows on litter and buried twigs in autumn, and needs a microscope for confirmation.
  fr: >-
    Mycène élancée à chapeau étroitement conique, de 1 à 2 cm, gris-brun au centre, plus pâle au bord, souvent voilé d’une pruine argentée. Lames blanchâtres. Le pied, très long et filiforme, est gris-brun et fragile. En séchant, elle dégage une odeur d’iode. Elle pousse en automne sur la litière et les brindilles enfouies ; le microscope est nécessaire pour la confirmer.
summary:
  en: ["Narrow grey cap with a bloom", "Long, thread-like stem", "Iodine smell on drying"]
  fr: ["Chapeau gris étroit et pruineux", "Long pied filiforme", "Odeur d’iode en séchant"]
lookAlikes:
  - id: mycena-metata
    distinguishingFeature:
      en: "Pinkish tints in cap and gills, mostly under conifers."
      fr: "Des tons rosés sur le chapeau et les lames, surtout sous conifères."
    reverseFeature:
      en: "A grey, silvery cap without pink."
      fr: "Un chapeau gris argenté, sans rose."
  - id: mycena-vitilis
    distinguishingFeature:
      en: "A tough, shiny stem that snaps audibly, and no iodine smell."
      fr: "Un pied tenace et luisant, qui casse avec un bruit sec, sans odeur d’iode."
    reverseFeature:
      en: "A fragile stem and an iodine smell."
      fr: "Un pied fragile et une odeur d’iode."
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, dark-brown]
  host-tree: [oak, beech, hornbeam, chestnut, birch, other-broadleaf, alder, poplar, spruce, pine]
  flesh-color-change: [none]
  flesh-color: [white, gray]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [gray, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, gray]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell, umbonate]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [chemical, mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 1.4, colors: ['#6c6052','#a0988a','#d2ccc0'], features: [striate] }
  hymenophore: { color: '#e4e0d6', attachment: notched, spacing: medium }
  stipe: { height: 8, width: 0.12, colors: ['#c4beb2','#847868'] }
