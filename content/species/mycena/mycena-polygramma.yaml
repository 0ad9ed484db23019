id: mycena-polygramma
edition: full
sciName: Mycena polygramma
authority: "(Bull.) Gray"
family: Mycenaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Grooved Bonnet]
  fr: [Mycène à pied strié]
  it: []
  de: [Rillstieliger Helmling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 2095
fruitingMonths: [9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Thin-fleshed and tough-stemmed; not eaten."
  fr: "Peu charnue, à pied coriace ; ne se consomme pas."
description:
  en: >-
    The stem is the key: long, stiff, silvery blue-grey and finely grooved from top to bottom, ending in a hairy root. The bell-shaped cap, 2 to 4 cm wide, is grey to grey-brown with a boss and radial wrinkles. The gills are whitish, sometimes flushed pink. It grows singly or in small tufts on broadleaf stumps and buried wood, particularly oak and hazel, in autumn.
  fr: >-
    Tout est dans le pied : long, raide, gris-bleu argenté, finement cannelé de haut en bas et terminé par une racine poilue. Chapeau campanulé de 2 à 4 cm, gris à gris-brun, mamelonné, ridé radialement. Lames blanchâtres, parfois lavées de rose. Elle pousse en automne, isolée ou en petites touffes, sur les souches et le bois enfoui de feuillus, chênes et noisetiers notamment.
summary:
  en: ["Silvery, finely grooved stem", "Grey, bossed cap", "On broadleaf stumps"]
  fr: ["Pied argenté finement cannelé", "Chapeau gris mamelonné", "Sur souches de feuillus"]
lookAlikes:
  - id: mycena-vitilis
    distinguishingFeature:
      en: "A thinner, smooth and shiny stem."
      fr: "Un pied plus fin, lisse et luisant."
    reverseFeature:
      en: "A silvery stem with lengthwise grooves."
      fr: "Un pied argenté, cannelé en long."
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, dark-brown]
  host-tree: [oak, beech, hornbeam, chestnut, birch, other-broadleaf, alder, poplar]
  flesh-color-change: [none]
  flesh-color: [white, gray]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [gray]
  stipe-shape: [rooting, cylindrical]
  stipe-interior: [hollow]
  substrate: [wood, soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [white, gray, pink]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell, umbonate]
  cap-margin: [striate]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 3, colors: ['#625a52','#908a80','#bab6ac'], features: [striate] }
  hymenophore: { color: '#e0dcd6', attachment: notched, spacing: medium }
  stipe: { height: 10, width: 0.3, colors: ['#b8bcc0','#8a9098'], shape: rooting, features: [grooved] }
