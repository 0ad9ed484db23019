id: inocybe-corydalina
edition: full
sciName: Inocybe corydalina
authority: "Quél."
family: Inocybaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Greenflush Fibrecap]
  fr: [Inocybe à mamelon vert]
  it: []
  de: ["Grünbuckliger Risspilz", "Grüngebuckelter Risspilz"]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 741
fruitingMonths: [8, 9, 10]
edibility: toxic
edibilityNote:
  en: "Listed as poisonous: small amounts of psilocybin have been reported, and it resembles fibrecaps rich in muscarine."
  fr: "Classé toxique : de faibles doses de psilocybine y ont été signalées, et il ressemble à des inocybes riches en muscarine."
description:
  en: >-
    This fairly stout fibrecap has a buff, brown-fibred cap of 3 to 7 cm whose boss turns grey-green. The whitish stem may be greenish at the base too. Its strong, sweet, balsam-like scent recalls corydalis flowers. The gills pass from cream to snuff brown, and the flesh sometimes reddens slightly. It grows under beech and oak on chalky soil, in late summer and autumn.
  fr: >-
    Inocybe assez robuste, à chapeau de 3 à 7 cm, beige à fibrilles brunes, dont le mamelon devient vert-de-gris. Le pied blanchâtre peut verdir lui aussi à la base. Forte odeur suave, balsamique, rappelant la fleur de corydale. Lames crème puis tabac ; chair parfois un peu rougissante. Sous hêtres et chênes en sol calcaire, en fin d’été et en automne.
summary:
  en: ["Buff cap with a grey-green boss", "Strong sweet scent"]
  fr: ["Chapeau beige à mamelon vert-de-gris", "Forte odeur suave"]
lookAlikes:
  - id: inosperma-bongardii
    distinguishingFeature:
      en: "A scaly pinkish-brown cap with no green."
      fr: "Un chapeau méchuleux brun rosé, sans vert."
    reverseFeature:
      en: "A smoother cap with a greenish boss."
      fr: "Un chapeau plus lisse à mamelon verdâtre."
traits:
  hymenophore: [gills]
  flesh-color-change: [none, pink-red]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, olive, white, gray]
  host-tree: [beech, oak, hornbeam, spruce]
  flesh-color: [white]
  cap-surface: [fibrous, scaly, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [absent, cobweb]
  stipe-color: [white, brown, green, gray]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, white, gray]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [umbonate, bell, convex]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [fruity, spicy]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 5, colors: ['#a8987a', '#cdbc9a'], disc: '#63786a', fibrils: '#86704e' }
  hymenophore: { color: '#ab9674', attachment: notched, spacing: crowded }
  stipe: { height: 6.5, width: 0.9, colors: ['#e9e2d0', '#cfc2a6', '#94a08c'] }
