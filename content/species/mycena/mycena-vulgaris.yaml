id: mycena-vulgaris
edition: full
sciName: Mycena vulgaris
authority: "(Pers.) P. Kumm."
family: Mycenaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Vulgar Bonnet]
  fr: [Mycène vulgaire]
  it: []
  de: [Klebriger Helmling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist]
franceRecordCount: 295
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Tiny and slimy; its edibility is unrecorded."
  fr: "Minuscule et gluante ; sa comestibilité est inconnue."
description:
  en: >-
    This small grey-brown bonnet is so slimy that it sticks to the fingers. The cap, 5 to 15 mm wide, is convex and lined, often with a dimple, and has a peelable jelly-like skin. The arched, pale gills run slightly down the glutinous grey stem. It grows in large troops on the needle beds of spruce and pine in autumn.
  fr: >-
    Cette petite mycène gris-brun est si gluante qu’elle colle aux doigts. Le chapeau, de 5 à 15 mm, convexe et strié, souvent ombiliqué, possède une pellicule gélatineuse séparable. Les lames, pâles et arquées, descendent un peu sur le pied gris et glutineux. Elle vient en grandes troupes sur les tapis d’aiguilles d’épicéas et de pins, en automne.
summary:
  en: ["Slimy cap and grey stem", "Arched gills", "In troops on needles"]
  fr: ["Chapeau et pied gris gluants", "Lames arquées", "En troupes sur les aiguilles"]
lookAlikes:
  - id: roridomyces-roridus
    distinguishingFeature:
      en: "A dry cap above a stem thickly sheathed in clear slime."
      fr: "Un chapeau sec sur un pied gainé d’un épais mucus transparent."
    reverseFeature:
      en: "A cap as slimy as the stem."
      fr: "Un chapeau aussi visqueux que le pied."
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, dark-brown]
  host-tree: [spruce, pine]
  flesh-color-change: [none]
  flesh-color: [white, gray]
  cap-surface: [viscid]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [gray, brown, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, gray]
  gill-attachment: [decurrent, attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel, bell]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild, mealy]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 1, colors: ['#62564a','#988e7e','#c6c0b2'], features: [viscid, striate] }
  hymenophore: { color: '#dedad0', attachment: subdecurrent, spacing: medium }
  stipe: { height: 3.8, width: 0.12, colors: ['#c6c0b4','#988e7e'], features: [viscid] }
