id: mycena-olivaceomarginata
edition: full
sciName: Mycena olivaceomarginata
authority: "(Massee) Massee"
family: Mycenaceae
order: Agaricales
synonyms: [Mycena avenacea, Mycena thymicola]
commonNames:
  en: [Brownedge Bonnet]
  fr: [Mycène à arête olive]
  it: []
  de: [Braunschneidiger Gras-Helmling, Braunschneidiger Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 497
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Its edibility is unrecorded; do not eat."
  fr: "Sa comestibilité est inconnue ; à ne pas consommer."
description:
  en: >-
    This lawn bonnet has a lined, conical cap of 1 to 2 cm in shades of honey, olive or grey-brown. A hand lens shows a fine olive-brown to reddish-brown line along the edge of each pale gill. The fragile stem is yellowish brown, and the smell is faint, of radish or bleach. It is frequent in short, mossy turf and dune grassland in autumn.
  fr: >-
    Cette mycène des pelouses a un chapeau conique et strié de 1 à 2 cm, miel, olivâtre ou gris-brun. La loupe montre un fin liseré brun olive à brun rougeâtre sur l’arête de ses lames pâles. Pied fragile, brun jaunâtre ; odeur faible, de radis ou de Javel. Elle est fréquente en automne dans les gazons ras et moussus et les pelouses dunaires.
summary:
  en: ["Olive-brown gill edges", "Honey to olive, lined cap", "In mossy lawns"]
  fr: ["Arête des lames brun olive", "Chapeau strié, miel à olivâtre", "Dans les pelouses moussues"]
lookAlikes:
  - id: mycena-aetites
    distinguishingFeature:
      en: "A greyer cap and gills with whitish edges."
      fr: "Un chapeau plus gris et des lames à arête blanchâtre."
    reverseFeature:
      en: "Yellowish tones and brown gill edges."
      fr: "Des tons jaunâtres et des arêtes brunes."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, olive, yellow, gray]
  host-tree: [grassland]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [brown, yellow, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, gray]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell, convex]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild, radish, chemical]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 1.5, colors: ['#725c38','#a8925c','#ccbe94'], features: [striate] }
  hymenophore: { color: '#dcd8c6', attachment: notched, spacing: distant, edgeColor: '#86703e' }
  stipe: { height: 4.5, width: 0.14, colors: ['#c8bc94','#a08c5c'] }
