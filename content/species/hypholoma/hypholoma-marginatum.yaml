id: hypholoma-marginatum
edition: full
sciName: Hypholoma marginatum
authority: "(Pers.) J. Schröt."
family: Strophariaceae
order: Agaricales
synonyms: [Psilocybe marginata, Hypholoma dispersum, Naematoloma dispersum, Psilocybe ochraeceps]
commonNames:
  en: [Snakeskin Brownie]
  fr: [Hypholome disséminé, Hypholome dispersé, Hypholome marginé]
  it: []
  de: [Geselliger Schwefelkopf, Natternstieliger Schwefelkopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 361
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Bitter, unrated, and related to the poisonous Sulphur Tuft."
  fr: "Amer, non évalué, et parent de l’hypholome en touffes, toxique."
description:
  en: >-
    Unlike the tufts, this species grows in loose troops, on needle litter and rotten conifer debris. The bell-shaped cap, 1.5 to 4 cm wide, is dull tawny with a paler edge trimmed with veil. The gills turn from yellowish to olive-grey. The long, stiff, brown stem is patterned with silvery bands like snakeskin. It fruits in autumn, especially in upland spruce woods.
  fr: >-
    À la différence des hypholomes en touffes, il vient en troupes lâches, sur les aiguilles et les débris pourris de conifères. Chapeau campanulé de 1,5 à 4 cm, fauve terne, à marge plus pâle ourlée de voile. Lames jaunâtres puis gris olive. Le long pied brun et raide est chiné de zébrures argentées. En automne, surtout dans les pessières d’altitude.
summary:
  en: ["Tawny bell with a pale edge", "Silvery snakeskin on the stem", "Troops under conifers"]
  fr: ["Cloche fauve à marge pâle", "Pied chiné d’argent", "En troupes sous conifères"]
lookAlikes:
  - id: hypholoma-capnoides
    distinguishingFeature:
      en: "Larger caps in tufts, and an unbanded stem."
      fr: "Des chapeaux plus grands, en touffes, et un pied non chiné."
    reverseFeature:
      en: "Separate stems with silvery bands."
      fr: "Des pieds isolés, chinés d’argent."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, yellow, orange]
  host-tree: [spruce, pine, larch]
  flesh-color: [white, yellow, brown]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-ring: [absent, cobweb]
  stipe-color: [brown, gray, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood, soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [gray, olive, yellow, black]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [bell, convex, umbonate]
  cap-margin: [plain]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [banded]
  smell: [mild]
  spore-print: [black]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 2.6, colors: ['#b07c3c', '#c8a45e', '#dccc9c'] }
  hymenophore: { color: '#94907a', attachment: adnate, spacing: crowded }
  stipe: { height: 8, width: 0.3, colors: ['#c8b894', '#80603e'], bands: '#e2ded2' }
