id: peziza-varia
edition: full
sciName: Peziza varia
authority: "(Hedw.) Fr."
family: Pezizaceae
order: Pezizales
synonyms: [Aleuria muralis, Peziza cerea, Peziza linteicola, Peziza micropus, Peziza muralis, Peziza repanda]
commonNames:
  en: ["Layered Cup", "Palomino Cup", "Cellar Cup"]
  fr: [Pézize variée, Pézize variable]
  it: []
  de: [Riesenbecherling, Ausgebreiteter Becherling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 428
fruitingMonths: [1, 2, 3, 4, 5, 6, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Of no culinary interest and unrated in the lists consulted."
  fr: "Sans intérêt culinaire et non évaluée dans les listes consultées."
description:
  en: >-
    A pale ochre to hazel cup, 3 to 10 cm across, that flattens and becomes wavy, sometimes on a very short stalk. The outside is whitish and scurfy. Under a lens the broken flesh shows several distinct layers; its juice is colourless. It grows most of the year on rotten wood and wood chips, and even on damp mortar in cellars. A microscope is needed to confirm it.
  fr: >-
    Coupe ocre pâle à noisette, de 3 à 10 cm, qui s’étale et ondule, parfois très brièvement pédicellée. L’extérieur est blanchâtre et furfuracé. À la loupe, la chair cassée montre plusieurs couches distinctes ; son suc est incolore. Elle pousse presque toute l’année sur le bois pourri et les copeaux, et jusque sur le mortier humide des caves. Le microscope est nécessaire pour la confirmer.
summary:
  en: ["Hazel cup, whitish outside", "Flesh in visible layers", "On rotten wood or in cellars"]
  fr: ["Coupe noisette, blanchâtre dehors", "Chair visiblement stratifiée", "Sur bois pourri ou dans les caves"]
lookAlikes:
  - id: peziza-vesiculosa
    distinguishingFeature:
      en: "A thick, deep cup with an incurved rim, on manure."
      fr: "Une coupe épaisse et profonde, à bord incurvé, sur fumier."
    reverseFeature:
      en: "A spreading cup, on rotten wood or masonry."
      fr: "Une coupe étalée, sur bois pourri ou maçonnerie."
traits:
  hymenophore: [smooth]
  cap-color: [light-brown, yellow, white]
  host-tree: [beech, oak, other-broadleaf, poplar]
  flesh-color: [white, brown]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood, soil]
  clustering: [single, tufted]
  flesh-texture: [brittle]
  growth-form: [cup]
morphology: { form: cup, shape: saucer, width: 6.5, innerColor: '#b08c58', outerColor: '#e0d6be', waviness: 0.7, flesh: { color: '#e2d6ba' } }
