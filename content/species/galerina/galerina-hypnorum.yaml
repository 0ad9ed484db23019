id: galerina-hypnorum
edition: full
sciName: Galerina hypnorum
authority: "(Schrank) Kühner"
family: Hymenogastraceae
order: Agaricales
synonyms: [Galera calyptrospora, Galerina decipiens]
commonNames:
  en: [Moss Bell]
  fr: [Galère des hypnes]
  it: []
  de: [Moos-Häubling, Wald-Mooshäubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets]
franceRecordCount: 246
fruitingMonths: [5, 6, 8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Belongs to a genus listed as poisonous, in which amatoxin species cannot be told apart by eye."
  fr: "Appartient à un genre classé toxique, où les espèces à amatoxines ne se reconnaissent pas à l’œil nu."
description:
  en: >-
    A minute bell that grows among mosses on logs, stumps and the woodland floor. The honey to ochre-brown cap, rarely over 1.5 cm wide, is lined when moist and fades as it dries. The gills are spaced and cinnamon, the stem thread-like and pale honey. It may smell faintly of meal. Many moss-dwelling relatives look the same without a microscope.
  fr: >-
    Minuscule galère venant parmi les mousses des troncs couchés, des souches et du sol forestier. Le chapeau, miel à brun ocré, dépasse rarement 1,5 cm ; strié à l’état imbu, il pâlit en séchant. Lames espacées, cannelle ; pied filiforme, miel clair. Odeur parfois un peu farineuse. Sans microscope, de nombreuses espèces muscicoles lui sont identiques.
summary:
  en: ["Minute lined honey bell", "Thread-like stem", "On mossy wood"]
  fr: ["Minuscule cloche miel striée", "Pied filiforme", "Sur bois moussu"]
lookAlikes:
  - id: galerina-paludosa
    distinguishingFeature:
      en: "White veil bands on a long stem, in bog moss."
      fr: "Des bracelets de voile blanc sur un long pied, dans les sphaignes."
    reverseFeature:
      en: "A short bare stem, in woodland moss."
      fr: "Un pied court et nu, dans les mousses forestières."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [yellow, light-brown, orange]
  host-tree: [spruce, pine, larch, beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf]
  flesh-color: [yellow, brown, white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [yellow, brown, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [fleshy, brittle]
  gill-color: [yellow, brown]
  gill-attachment: [attached]
  gill-spacing: [distant]
  cap-shape: [bell, convex]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild, mealy]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 1, colors: ['#b8843c', '#d2ac64'], features: [striate] }
  hymenophore: { color: '#c49a56', attachment: adnate, spacing: distant }
  stipe: { height: 2.8, width: 0.12, colors: ['#dfc890', '#c8a466'] }
