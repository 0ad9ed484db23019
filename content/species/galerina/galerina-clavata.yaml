id: galerina-clavata
edition: full
sciName: Galerina clavata
authority: "(Velen.) Kühner"
family: Hymenogastraceae
order: Agaricales
synonyms: [Galerina heterocystis]
commonNames:
  en: [Ribbed Bell]
  fr: []
  it: []
  de: [Großsporiger Häubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 327
fruitingMonths: [4, 8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "The genus is listed as poisonous because several of its species contain liver-destroying amatoxins."
  fr: "Le genre est classé toxique, car plusieurs de ses espèces contiennent des amatoxines, qui détruisent le foie."
description:
  en: >-
    A delicate bell of wet moss in lawns, meadows and marshes. The honey-ochre cap, 0.5 to 2.5 cm wide, is lined almost to the centre when moist and dries cream. The spaced gills are ochre. The long, translucent, whitish stem has a few silky fibres and does not darken at the base. It can be named only with a microscope.
  fr: >-
    Frêle galère des mousses mouillées, dans les pelouses, les prés et les marais. Chapeau de 0,5 à 2,5 cm, ocre miel, strié presque jusqu’au centre à l’état imbu, crème au sec. Lames ocre, espacées. Long pied blanchâtre et translucide, à rares fibrilles soyeuses, non brunissant à la base. Elle ne se détermine qu’au microscope.
summary:
  en: ["Lined honey-coloured bell", "Long whitish stem", "In wet moss"]
  fr: ["Cloche miel striée", "Long pied blanchâtre", "Dans la mousse mouillée"]
lookAlikes:
  - id: galerina-graminea
    distinguishingFeature:
      en: "A shorter stem and a flatter cap; only a microscope is decisive."
      fr: "Un pied plus court et un chapeau plus étalé ; seul le microscope tranche."
    reverseFeature:
      en: "A longer stem, in wetter places; only a microscope is decisive."
      fr: "Un pied plus long, en station plus humide ; seul le microscope tranche."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [yellow, light-brown, orange]
  host-tree: [grassland, spruce, pine, birch, other-broadleaf]
  flesh-color: [white, yellow]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [white, yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy, brittle]
  gill-color: [yellow, brown]
  gill-attachment: [attached]
  gill-spacing: [distant]
  cap-shape: [bell, convex]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [brown, yellow]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 1.5, colors: ['#c4923e', '#d8b468'], features: [striate, hygrophanous] }
  hymenophore: { color: '#cfa65c', attachment: adnate, spacing: distant }
  stipe: { height: 5.5, width: 0.16, colors: ['#e9dfc0', '#ede7d4'] }
