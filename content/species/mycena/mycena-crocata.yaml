id: mycena-crocata
edition: full
sciName: Mycena crocata
authority: "(Schrad.) P. Kumm."
family: Mycenaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Saffrondrop Bonnet]
  fr: [Mycène safran, Mycène à lait orangé, Mycène dorée]
  it: []
  de: [Orangemilchender Helmling, Gelbmilchender Helmling, Gelborangemilchender Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 637
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Not known as food; do not eat."
  fr: "Sans usage alimentaire connu ; à ne pas consommer."
description:
  en: >-
    Break the stem and it bleeds a vivid carrot-orange juice, which also blotches the white gills and the cap. The latter is 1 to 3 cm wide, conical and grey-brown, sometimes almost white. The long stem is pale at the top and saffron to orange-red below, with a bristly base. It grows on fallen beech twigs and branches, often hidden under leaves, in autumn.
  fr: >-
    À la cassure, le pied laisse couler un lait orange carotte, qui tache aussi les lames blanches et le chapeau. Celui-ci, conique, de 1 à 3 cm, est gris-brun, parfois presque blanc. Le long pied, pâle au sommet, devient safran à rouge orangé vers sa base hérissée. Elle pousse en automne sur les brindilles et branches de hêtre, souvent cachées sous les feuilles.
summary:
  en: ["Bright orange juice", "Saffron stem", "On beech debris"]
  fr: ["Lait orange vif", "Pied safran", "Sur débris de hêtre"]
lookAlikes:
  - id: mycena-haematopus
    distinguishingFeature:
      en: "Dark blood-red juice and a pinkish-brown stem."
      fr: "Un lait rouge sang foncé et un pied brun rosé."
    reverseFeature:
      en: "Carrot-orange juice and a saffron stem."
      fr: "Un lait orange carotte et un pied safran."
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, orange, white, olive]
  host-tree: [beech]
  flesh-color-change: [none]
  flesh-color: [orange-red, yellow, white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [orange, yellow, red]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [hollow]
  substrate: [wood, soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, orange]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [orange-red]
  volva: [none]
  cap-shape: [bell, umbonate]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 2, colors: ['#74583e','#9e8e74','#cec4ae'], spots: '#d8701e', features: [striate] }
  hymenophore: { color: '#eee8da', attachment: notched, spacing: medium, latex: '#e8701a' }
  stipe: { height: 8, width: 0.2, colors: ['#dcd0a8','#e0922a','#c4501c'], mycelium: '#e8d4a0', features: [bleeding] }
  flesh: { color: '#e8a850' }
