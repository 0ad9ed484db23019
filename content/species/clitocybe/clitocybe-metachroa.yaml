id: clitocybe-metachroa
edition: full
sciName: Clitocybe metachroa
authority: "(Fr.) P. Kumm."
family: Tricholomataceae
order: Agaricales
synonyms: [Clitocybe decembris, Pseudolyophyllum metachroum, Clitocybe aquosoumbrina, Clitocybe dicolor]
commonNames:
  en: [Twotone Funnel]
  fr: [Clitocybe bicolore, Clitocybe à centre brun, Clitocybe de couleur variable]
  it: []
  de: [Staubfüßiger Trichterling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1323
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Not a food: its edibility is unknown and dry specimens resemble poisonous white funnels."
  fr: "À ne pas consommer : sa comestibilité est inconnue et, sec, il ressemble aux clitocybes blancs toxiques."
description:
  en: >-
    As the grey-beige cap of 2 to 6 cm dries to off-white, its sunken centre stays dark, giving a two-tone look. The pale grey gills are shortly decurrent. Its stem is whitish at the top and increasingly grey-brown below, under silvery fibres. The smell is faint and never mealy. It is common in late autumn in needle and leaf litter; certain identification needs a microscope.
  fr: >-
    Quand le chapeau gris-beige de 2 à 6 cm blanchit en séchant, son centre déprimé reste sombre, d’où un aspect bicolore. Lames gris pâle, brièvement décurrentes. Le pied, blanchâtre au sommet, fonce en gris-brun vers le bas sous des fibrilles argentées. Odeur faible, jamais farineuse. Commun en fin d’automne dans les aiguilles et les feuilles ; sa détermination sûre exige le microscope.
summary:
  en: ["Pale cap with a darker, sunken centre", "Stem darkening downwards", "No mealy smell"]
  fr: ["Chapeau pâle à centre déprimé plus sombre", "Pied fonçant vers le bas", "Pas d’odeur de farine"]
lookAlikes:
  - id: clitocybe-subspadicea
    distinguishingFeature:
      en: "A deep navel and a white band at the top of the stem."
      fr: "Un ombilic profond et une zone blanche au sommet du pied."
    reverseFeature:
      en: "A shallow centre and no distinct white band."
      fr: "Un centre peu creusé et pas de zone blanche nette."
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, white]
  host-tree: [spruce, pine, beech, oak, birch]
  cap-surface: [dry]
  cap-diameter: [under-6]
  gill-color: [gray, white]
  gill-spacing: [crowded]
  smell: [mild, foul]
  stipe-color: [gray, brown, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-attachment: [decurrent, attached]
  cap-shape: [funnel, convex]
  stipe-width: [3-to-10]
  stipe-position: [central]
  flesh-color: [white, gray]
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
  cap: { shape: depressed, diameter: 4.2, colors: ['#786a58','#bcb2a0','#d0c8b8'], features: [striate] }
  hymenophore: { color: '#c8c2b4', attachment: subdecurrent, spacing: crowded }
  stipe: { height: 4.5, width: 0.5, colors: ['#dad4c6','#a29684','#766856'], fibrils: '#d2ccc0' }
