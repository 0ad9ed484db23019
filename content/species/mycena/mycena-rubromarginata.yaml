id: mycena-rubromarginata
edition: full
sciName: Mycena rubromarginata
authority: "(Fr.) P. Kumm."
family: Mycenaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Red Edge Bonnet]
  fr: [Mycène à arêtes rouges]
  it: []
  de: [Rotschneidiger Helmling, Rotschneidiger Nadelholz-Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 330
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Of unrecorded edibility; do not eat."
  fr: "De comestibilité inconnue ; à ne pas consommer."
description:
  en: >-
    The broad, whitish gills are neatly outlined in red-brown, yet the stem gives no coloured juice when broken. The bell-shaped cap, 1 to 2.5 cm wide, is grey-brown with a pinkish or wine tint and long radial lines. The stem is smooth and watery grey. Almost odourless, it grows in ones and twos on dead spruce and pine branches and stumps in summer and autumn.
  fr: >-
    Ses lames larges et blanchâtres sont nettement bordées de brun-rouge, mais le pied ne donne aucun lait coloré à la cassure. Chapeau en cloche de 1 à 2,5 cm, longuement strié, gris-brun nuancé de rose ou de vineux. Pied lisse, gris hyalin. Presque inodore, elle vient par un ou deux exemplaires sur les branches mortes et les souches d’épicéas et de pins, en été et en automne.
summary:
  en: ["Red-brown gill edges", "No coloured juice", "On dead conifer wood"]
  fr: ["Arête des lames brun-rouge", "Pas de lait coloré", "Sur bois mort de conifères"]
lookAlikes:
  - id: mycena-sanguinolenta
    distinguishingFeature:
      en: "Reddish juice from the broken stem."
      fr: "Un suc rougeâtre à la cassure du pied."
    reverseFeature:
      en: "A grey stem with no red juice."
      fr: "Un pied gris, sans suc rouge."
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, pink]
  host-tree: [spruce, pine]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [gray, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, gray]
  gill-attachment: [attached]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [bell, convex]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 1.8, colors: ['#76605a','#a4928a','#ccc0b8'], features: [striate] }
  hymenophore: { color: '#e2dcd6', attachment: adnate, spacing: distant, edgeColor: '#8c4840' }
  stipe: { height: 4, width: 0.16, colors: ['#c4bcb4','#948880'] }
