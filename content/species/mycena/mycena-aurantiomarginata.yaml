id: mycena-aurantiomarginata
edition: full
sciName: Mycena aurantiomarginata
authority: "(Fr.) Quél."
family: Mycenaceae
order: Agaricales
synonyms: [Mycena elegans]
commonNames:
  en: [Goldenedge Bonnet]
  fr: [Mycène à arêtes orangées, Mycène élégante]
  it: []
  de: [Orangeschneidiger Helmling, Feuriger Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, wikipedia-mycomorphbox]
franceRecordCount: 276
fruitingMonths: [8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Nothing is known of its edibility; do not eat."
  fr: "On ne sait rien de sa comestibilité ; à ne pas consommer."
description:
  en: >-
    The greyish gills of this bonnet are outlined in brilliant orange, a lovely sight under a hand lens. The conical cap, 1 to 2 cm wide, is olive-brown, brightening to orange-yellow at the rim. The stiff, yellow-brown stem has yellow-orange hairs at its base. It grows in troops on needle litter and among moss, mostly under spruce and fir, in autumn.
  fr: >-
    Les lames grisâtres de cette mycène sont soulignées d’orange éclatant, superbes à la loupe. Le chapeau, conique, de 1 à 2 cm, est brun olive et s’éclaire de jaune orangé au bord. Pied raide, brun-jaune, hérissé à la base de poils jaune orangé. Elle pousse en troupes sur les aiguilles et dans la mousse, surtout sous épicéas et sapins, en automne.
summary:
  en: ["Bright orange gill edges", "Olive-brown cap with an orange rim", "On conifer litter"]
  fr: ["Arête des lames orange vif", "Chapeau brun olive bordé d’orangé", "Sur litière de conifères"]
lookAlikes:
  - id: mycena-olivaceomarginata
    distinguishingFeature:
      en: "Dull olive-brown gill edges, in grassland."
      fr: "Des arêtes brun olive terne, dans les prés."
    reverseFeature:
      en: "Vivid orange gill edges, under conifers."
      fr: "Des arêtes orange vif, sous conifères."
traits:
  hymenophore: [gills]
  cap-color: [olive, light-brown, dark-brown, orange, yellow]
  host-tree: [spruce, pine]
  flesh-color-change: [none]
  flesh-color: [white, yellow, brown]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [brown, yellow, gray, orange]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [orange, gray, yellow]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell, convex, umbonate]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild, fruity]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 1.6, colors: ['#5c5032','#8a7840','#d09c3c'], features: [striate] }
  hymenophore: { color: '#c2b488', attachment: notched, spacing: medium, edgeColor: '#e8801c' }
  stipe: { height: 5, width: 0.15, colors: ['#b49c5c','#86703e'], mycelium: '#e4a434' }
