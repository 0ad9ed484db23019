id: coprinellus-disseminatus
edition: full
sciName: Coprinellus disseminatus
authority: "(Pers.) J.E. Lange"
family: Psathyrellaceae
order: Agaricales
synonyms: [Coprinus disseminatus]
commonNames:
  en: [Fairy Inkcap, Trooping Crumble Cap]
  fr: [Coprin grégaire, Coprin disséminé]
  it: []
  de: [Gesäter Tintling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 1161
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Insubstantial. No poisoning by it is well documented, but the German list rates its whole genus poisonous with alcohol."
  fr: "Sans consistance. Aucune intoxication n’est bien documentée, mais la liste allemande classe tout son genre toxique avec l’alcool."
description:
  en: >-
    Hundreds of tiny, pleated bells swarm over rotting stumps and the soil around them. Each cap, 0.5 to 1.5 cm wide, is cream at first and then grey with a buff centre, minutely downy under a lens. The gills blacken but do not dissolve into ink. The white stem is thread-like and very fragile. Flushes follow rain from spring to autumn.
  fr: >-
    Des centaines de minuscules cloches plissées couvrent les souches pourries et la terre voisine. Chaque chapeau, de 0,5 à 1,5 cm, est crème puis gris à centre ocré, finement pubescent à la loupe. Les lames noircissent sans se liquéfier. Pied blanc, filiforme, très fragile. Les poussées suivent les pluies, du printemps à l’automne.
summary:
  en: ["Tiny pleated grey bells", "Hundreds together on stumps", "Gills that do not turn to ink"]
  fr: ["Minuscules cloches grises plissées", "Par centaines sur les souches", "Lames non déliquescentes"]
lookAlikes:
  - id: coprinellus-micaceus
    distinguishingFeature:
      en: "Larger tawny caps that dissolve into ink."
      fr: "Des chapeaux fauves plus grands, déliquescents."
    reverseFeature:
      en: "Tiny grey caps that wither without ink."
      fr: "De minuscules chapeaux gris qui se fanent sans couler."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [gray, white, light-brown, yellow]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf]
  flesh-color: [white, gray]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood, soil]
  clustering: [tufted, single]
  flesh-texture: [brittle]
  gill-color: [gray, black, white, brown]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  cap-shape: [bell]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 1.1, colors: ['#c8b48a', '#c6c0b4', '#aaa6a2'], features: [grooved] }
  hymenophore: { color: '#6e6866', attachment: adnate, spacing: medium, youngColor: '#e9e4da' }
  stipe: { height: 2.8, width: 0.12, colors: ['#eeebe4'] }
