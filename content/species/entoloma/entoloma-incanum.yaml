id: entoloma-incanum
edition: full
sciName: Entoloma incanum
authority: "(Fr.) Hesler"
family: Entolomataceae
order: Agaricales
synonyms: [Leptonia incana, Rhodophyllus incanus, Rhodophyllus euchlorus]
commonNames:
  en: [Mousepee Pinkgill]
  fr: [Entolome à pied vert]
  it: []
  de: [Braungrüner Rötling, Braungrüner Zärtling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets]
franceRecordCount: 372
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Rated inedible and suspect; its smell alone would deter anyone."
  fr: "Classé non comestible et suspect ; son odeur suffirait à dissuader."
description:
  en: "A grass-green stem that bruises vivid blue-green, and a strong smell of mice, make this pinkgill unmistakable. The lined cap, 1 to 4 cm wide, is olive-yellow to brownish with a darker navel. Its gills start whitish or greenish and turn pink. Well camouflaged, it grows from summer in short, unfertilised turf and on path edges over chalk or limestone."
  fr: "Un pied vert pré qui se tache de bleu-vert vif et une forte odeur de souris rendent cet entolome inimitable. Le chapeau strié, de 1 à 4 cm, jaune olive à brunâtre, a un ombilic plus sombre. Les lames, blanchâtres ou verdâtres, rosissent. Bien camouflé, il vient dès l’été dans les pelouses rases et au bord des chemins, sur calcaire."
summary:
  en: ["Green stem bruising blue-green", "Smell of mice", "Olive cap with a navel"]
  fr: ["Pied vert se tachant de bleu-vert", "Odeur de souris", "Chapeau olive ombiliqué"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [weak-blue, strong-blue, none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached, decurrent]
  latex: [none]
  volva: [none]
  cap-margin: [striate]
  spore-print: [pink]
  cap-color: [olive, yellow, light-brown]
  host-tree: [grassland]
  flesh-color: [yellow]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6]
  stipe-color: [green, yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  gill-color: [pink, white, olive]
  gill-spacing: [distant]
  cap-shape: [funnel, convex]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [foul]
morphology:
  form: gilled
  cap: { shape: umbilicate, diameter: 2.6, colors: ['#5c5828', '#8c8c3c', '#b0ac54'], features: [striate] }
  hymenophore: { color: '#dcc4a8', attachment: adnate, spacing: distant }
  stipe: { height: 4.5, width: 0.28, colors: ['#b4c04c', '#80b048', '#3c9c88'] }
  flesh: { color: '#b4c464', change: '#3c9c90', changeZone: stipe }
