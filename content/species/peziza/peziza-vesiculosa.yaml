id: peziza-vesiculosa
edition: full
sciName: Peziza vesiculosa
authority: "Bull."
family: Pezizaceae
order: Pezizales
synonyms: [Aleuria vesiculosa, Galactinia combustorum, Plicaria combustorum]
commonNames:
  en: [Blistered Cup]
  fr: [Pézize vésiculeuse]
  it: []
  de: [Blasiger Becherling, Blasenbecherling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 263
fruitingMonths: [2, 3, 4, 5, 6, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Grows on manure and upsets the stomach when raw; not for eating."
  fr: "Pousse sur le fumier et se digère mal crue ; à ne pas consommer."
description:
  en: >-
    Thick, bladder-like cups, 3 to 10 cm across, keep their ragged rim curved inwards and crowd each other out of shape. The inside is yellowish tan and often blistered at the centre; the outside is pale and coarsely scurfy. The flesh is very brittle. It grows in clusters on manure heaps, rotting straw, compost and richly fed soil through most of the year.
  fr: >-
    Coupes épaisses, en vessie, de 3 à 10 cm, à bord crénelé longtemps incurvé, déformées par leur pression mutuelle. L’intérieur, fauve jaunâtre, est souvent cloqué au centre ; l’extérieur est pâle et grossièrement furfuracé. La chair est très cassante. Elle pousse en groupes serrés sur le fumier, la paille pourrie, le compost et les sols très amendés, pendant presque toute l’année.
summary:
  en: ["Thick tan cup with an incurved rim", "Blistered inside", "On manure or straw"]
  fr: ["Coupe fauve épaisse à bord incurvé", "Intérieur cloqué", "Sur fumier ou paille"]
traits:
  hymenophore: [smooth]
  cap-color: [light-brown, yellow, white]
  host-tree: [grassland]
  flesh-color: [white, brown]
  cap-diameter: [under-6, 6-to-12]
  substrate: [dung, soil]
  clustering: [tufted, single]
  flesh-texture: [brittle]
  growth-form: [cup]
morphology: { form: cup, shape: bowl, width: 6, innerColor: '#b89458', outerColor: '#dccca4', wrinkles: 0.3, waviness: 0.6, flesh: { color: '#e0d0ac' } }
