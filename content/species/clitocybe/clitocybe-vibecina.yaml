id: clitocybe-vibecina
edition: full
sciName: Clitocybe vibecina
authority: "(Fr.) Quél."
family: Tricholomataceae
order: Agaricales
synonyms: [Clitocybe haasiana, Clitocybe langei]
commonNames:
  en: [Mealy Funnel]
  fr: [Clitocybe moisi, Clitocybe tardif, Clitocybe de Lange]
  it: []
  de: [Geriefter Mehltrichterling, Weicher Mehltrichterling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 265
fruitingMonths: [10, 11, 12]
edibility: unknown
edibilityNote:
  en: "No reliable source rates it, and it cannot easily be told from funnels that contain muscarine."
  fr: "Aucune source fiable ne l’évalue, et il se distingue mal de clitocybes contenant de la muscarine."
description:
  en: >-
    The navelled cap, 1.5 to 5 cm wide, is grey-brown, greasy-looking and lined at the edge when moist, drying to pale beige. Greyish gills run down a slim stem of the same colour. Crushed flesh smells of rancid flour or cucumber. It is a late species of acid conifer litter, moss and bracken, and needs a microscope to be separated from its nearest relatives.
  fr: >-
    Chapeau ombiliqué de 1,5 à 5 cm, gris-brun, d’aspect gras et strié quand il est imbu, beige pâle une fois sec. Lames grisâtres, décurrentes sur un pied mince et concolore. La chair froissée sent la farine rance ou le concombre. Espèce tardive des litières acides de conifères, des mousses et des fougères, que seul le microscope sépare de ses plus proches voisines.
summary:
  en: ["Navelled, grey-brown cap, lined when moist", "Greyish, decurrent gills", "Mealy smell"]
  fr: ["Chapeau ombiliqué gris-brun, strié à l’humidité", "Lames grisâtres décurrentes", "Odeur de farine"]
lookAlikes:
  - id: clitocybe-metachroa
    distinguishingFeature:
      en: "No mealy smell, and a stem much darker below than above."
      fr: "Pas d’odeur de farine, et un pied bien plus sombre en bas qu’en haut."
    reverseFeature:
      en: "A mealy smell and an evenly coloured stem."
      fr: "Une odeur de farine et un pied de teinte uniforme."
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, white]
  host-tree: [pine, spruce, birch, oak, beech]
  cap-surface: [dry]
  cap-diameter: [under-6]
  gill-color: [gray, brown]
  gill-spacing: [crowded, distant]
  smell: [mealy, foul]
  stipe-color: [gray, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-attachment: [decurrent]
  cap-shape: [funnel, convex]
  stipe-width: [3-to-10, under-3]
  stipe-position: [central]
  flesh-color: [gray, white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [striate, plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: umbilicate, diameter: 3.5, colors: ['#72665a','#968a78','#aca290'], features: [striate,hygrophanous] }
  hymenophore: { color: '#b4ac9c', attachment: decurrent }
  stipe: { height: 4.2, width: 0.42, colors: ['#a09684'], mycelium: '#e8e5dc' }
  flesh: { color: '#c2baac' }
