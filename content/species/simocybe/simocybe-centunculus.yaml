id: simocybe-centunculus
edition: full
sciName: Simocybe centunculus
authority: "(Fr.) P. Karst."
family: Inocybaceae
order: Agaricales
synonyms: [Hylophila centunculus, Naucoria centunculus, Ramicola centuncula, Ramicola centunculus, Naucoria umbriniceps]
commonNames:
  en: [Dingy Twiglet]
  fr: [Simocybe olivâtre]
  it: []
  de: [Buchen-Olivschnitzling, Kleinsporiger Olivschnitzling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 393
fruitingMonths: [6, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Its edibility is unrecorded, and poisonous bells grow on the same logs."
  fr: "Sa comestibilité est inconnue, et des galères toxiques poussent sur les mêmes troncs."
description:
  en: >-
    The olive-brown cap, 1 to 2.5 cm wide, is finely velvety, lined at the edge when moist and paler when dry. The gills are olive-brown too, with a whitish, frosted edge. The short, curved, powdered stem is often slightly off-centre and has white down at its base. It grows in small groups on rotting broadleaf wood, especially beech, in summer and autumn.
  fr: >-
    Chapeau brun olive de 1 à 2,5 cm, finement velouté, strié au bord à l’état imbu, plus pâle au sec. Lames également brun olive, à arête givrée de blanc. Le pied court, arqué et pruineux, souvent un peu excentré, est duveté de blanc à la base. En petits groupes sur bois pourri de feuillus, surtout de hêtre, en été et en automne.
summary:
  en: ["Small velvety olive-brown cap", "White-edged gills", "Curved stem on rotten wood"]
  fr: ["Petit chapeau brun olive velouté", "Lames à arête blanche", "Pied arqué sur bois pourri"]
lookAlikes:
  - id: pluteus-nanus
    distinguishingFeature:
      en: "Free gills turning pink."
      fr: "Des lames libres devenant roses."
    reverseFeature:
      en: "Attached olive-brown gills."
      fr: "Des lames adnées brun olive."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [olive, light-brown, dark-brown]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf]
  flesh-color: [brown]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [brown, green]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [olive, brown]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [convex]
  cap-margin: [striate, plain]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 1.8, colors: ['#6a5c34', '#8a7c4c'], features: [velvety, striate] }
  hymenophore: { color: '#8c7a4c', attachment: notched, spacing: medium, edgeColor: '#dfd8c0' }
  stipe: { height: 2.4, width: 0.2, colors: ['#a0946a', '#7c6c44'], mycelium: '#eeeae0' }
  flesh: { color: '#9c8c5e' }
