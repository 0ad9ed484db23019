id: parasola-auricoma
edition: full
sciName: Parasola auricoma
authority: "(Pat.) Redhead, Vilgalys & Hopple"
family: Psathyrellaceae
order: Agaricales
synonyms: [Coprinus auricomus, Coprinus hansenii]
commonNames:
  en: [Goldenhaired Inkcap]
  fr: [Coprin doré, Coprin à poils jaunes, Coprin à soies brunes]
  it: []
  de: [Braunhaariger Scheibchen-Tintling, Braunhaariger Tintling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 268
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Fleshless and gone in hours; its edibility is not recorded."
  fr: "Sans chair et fané en quelques heures ; sa comestibilité n’est pas documentée."
description:
  en: >-
    The young cap is a smooth, red-brown egg with no veil. It opens to a pleated parasol of 2 to 5 cm, greyish with a tawny centre, and collapses within a day. The gills blacken and barely dissolve. The stem is whitish, hollow and fragile. It troops on woodchips and bare path edges. Microscopic golden-brown hairs on the cap confirm it.
  fr: >-
    Le jeune chapeau est un ovoïde brun-roux, lisse et sans voile. Il s’ouvre en une ombrelle plissée de 2 à 5 cm, grisâtre à centre fauve, et s’affaisse dans la journée. Les lames noircissent en se liquéfiant à peine. Pied blanchâtre, creux et fragile. En troupes sur copeaux et bords de chemins nus. Des soies brun doré, visibles au microscope, le confirment.
summary:
  en: ["Red-brown egg opening to a pleated parasol", "No veil", "On woodchips and paths"]
  fr: ["Ovoïde brun-roux s’ouvrant en ombrelle plissée", "Aucun voile", "Sur copeaux et chemins"]
lookAlikes:
  - id: parasola-plicatilis
    distinguishingFeature:
      en: "A smaller, paler cap and gills joined to a collar, in lawns."
      fr: "Un chapeau plus petit, plus pâle, et des lames reliées à un collarium, dans les pelouses."
    reverseFeature:
      en: "A red-brown young cap and gills reaching the stem."
      fr: "Un jeune chapeau brun-roux et des lames atteignant le pied."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, gray, orange, dark-brown]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, grassland]
  flesh-color: [white, brown]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [white, yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [brittle]
  gill-color: [black, gray, brown, white]
  gill-attachment: [free, attached]
  gill-spacing: [crowded, distant]
  cap-shape: [bell, convex]
  cap-margin: [striate]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black]
morphology:
  form: gilled
  ground: wood-chips
  cap: { shape: convex, diameter: 3.5, colors: ['#a89078', '#a09a92'], disc: '#9a5a2c', features: [grooved] }
  hymenophore: { color: '#4a4240', attachment: free, spacing: medium }
  stipe: { height: 9, width: 0.28, colors: ['#eee8d8'] }
