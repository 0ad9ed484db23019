id: clitocybe-ditopa
edition: full
sciName: Clitocybe ditopa
authority: "(Fr.) Gillet"
family: Tricholomataceae
order: Agaricales
synonyms: [Clitocybe ditopus]
commonNames:
  en: [Mealy Frosted Funnel]
  fr: [Clitocybe farineux, Clitocybe à odeur de farine rance]
  it: []
  de: [Mehltrichterling, Bereifter Mehl-Trichterling, Kleinsporiger Mehltrichterling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 256
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Its edibility is not established, and several small funnels contain muscarine."
  fr: "Sa comestibilité n’est pas établie, et plusieurs petits clitocybes contiennent de la muscarine."
description:
  en: >-
    A hoary bloom covers the grey-brown cap, 2 to 5 cm wide, which is slightly sunken, unlined at the edge and paler when dry. The gills are notably dark grey and shortly decurrent. Its grey stem is woolly at the base, and the flesh smells strongly of rancid flour. It forms troops in spruce and pine needles late in the year. Small, nearly round spores confirm it.
  fr: >-
    Une pruine givrée couvre le chapeau gris-brun de 2 à 5 cm, un peu déprimé, non strié, pâlissant au sec. Lames d’un gris remarquablement sombre, brièvement décurrentes. Pied gris, laineux à la base ; forte odeur de farine rance. En troupes dans les aiguilles d’épicéas et de pins, en arrière-saison. Ses petites spores presque rondes confirment la détermination.
summary:
  en: ["Hoary, grey-brown cap", "Dark grey gills", "Strong smell of rancid flour"]
  fr: ["Chapeau gris-brun pruineux", "Lames gris sombre", "Forte odeur de farine rance"]
lookAlikes:
  - id: clitocybe-vibecina
    distinguishingFeature:
      en: "A lined cap with no bloom, and paler gills."
      fr: "Un chapeau strié, sans pruine, et des lames plus pâles."
    reverseFeature:
      en: "A hoary, unlined cap and dark grey gills."
      fr: "Un chapeau pruineux, non strié, et des lames gris sombre."
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, dark-brown]
  host-tree: [spruce, pine, larch]
  cap-surface: [dry]
  cap-diameter: [under-6]
  gill-color: [gray, brown]
  gill-spacing: [crowded]
  smell: [mealy, foul]
  stipe-color: [gray, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-attachment: [decurrent, attached]
  cap-shape: [funnel, convex]
  stipe-width: [3-to-10]
  stipe-position: [central]
  flesh-color: [gray, brown]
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
  cap: { shape: depressed, diameter: 4, colors: ['#746a5e','#90887c','#b0aaa0'], features: [inrolled] }
  hymenophore: { color: '#847c72', attachment: subdecurrent, spacing: crowded }
  stipe: { height: 3.8, width: 0.55, colors: ['#8c8478'], mycelium: '#e8e5dc' }
  flesh: { color: '#aaa296' }
