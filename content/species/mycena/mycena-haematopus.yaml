id: mycena-haematopus
edition: full
sciName: Mycena haematopus
authority: "(Pers.) P. Kumm."
family: Mycenaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Burgundydrop Bonnet]
  fr: [Mycène à pied rouge, Mycène à lait rouge]
  it: []
  de: [Blut-Helmling, Großer Bluthelmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 991
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Insubstantial and of doubtful edibility; not eaten."
  fr: "Inconsistante et de comestibilité douteuse ; ne se consomme pas."
description:
  en: >-
    Tufts of this bonnet ooze dark blood-red juice when a stem is broken. The bell-shaped cap, 1 to 4 cm wide, is pinkish brown to wine-coloured, with a bloom when young and a finely toothed fringe. The pale pink gills become stained red-brown. The fragile stem is powdery and coloured like the cap. It grows on rotting broadleaf logs and stumps, especially beech, in late summer and autumn.
  fr: >-
    Cette mycène en touffes laisse sourdre un lait rouge sang foncé à la cassure du pied. Chapeau campanulé de 1 à 4 cm, brun rosé à vineux, pruineux dans la jeunesse, à marge finement dentelée. Les lames, rose pâle, se tachent de brun-rouge. Pied fragile, poudré, concolore. Elle vient sur les troncs et souches pourrissants de feuillus, de hêtre surtout, en fin d’été et en automne.
summary:
  en: ["Dark blood-red juice", "Wine-pink cap with a toothed edge", "Tufts on rotten wood"]
  fr: ["Lait rouge sang foncé", "Chapeau rose vineux à marge dentelée", "En touffes sur bois pourri"]
lookAlikes:
  - id: mycena-sanguinolenta
    distinguishingFeature:
      en: "Much slimmer, with dark red gill edges, scattered on litter."
      fr: "Bien plus grêle, à arêtes rouge sombre, dispersée sur la litière."
    reverseFeature:
      en: "Sturdier tufts on wood, with a toothed cap edge."
      fr: "Des touffes plus robustes sur le bois, à marge dentelée."
traits:
  hymenophore: [gills]
  cap-color: [pink, red, light-brown, purple, dark-brown]
  host-tree: [beech, oak, hornbeam, chestnut, birch, other-broadleaf, alder, poplar]
  flesh-color-change: [none]
  flesh-color: [orange-red, white, brown]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [red, brown, purple]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-color: [white, pink]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [orange-red]
  volva: [none]
  cap-shape: [bell, umbonate]
  cap-margin: [striate]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 2.6, colors: ['#7c443e','#ac7c72','#d2b4a8'], features: [striate, fringed] }
  hymenophore: { color: '#e6d4ce', attachment: adnate, spacing: medium, latex: '#6a1a1c' }
  stipe: { height: 6, width: 0.26, colors: ['#b48c84','#7e4842'], features: [bleeding] }
  flesh: { color: '#b8867c' }
