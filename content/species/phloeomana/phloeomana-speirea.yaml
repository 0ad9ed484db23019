id: phloeomana-speirea
edition: full
sciName: Phloeomana speirea
authority: "(Fr.) Redhead"
family: Porotheleaceae
order: Agaricales
synonyms: [Mycena speirea, Omphalia speirea]
commonNames:
  en: [Bark Bonnet]
  fr: [Mycène groupée]
  it: []
  de: [Bogenblättriger Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 968
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Much too small to be eaten."
  fr: "Beaucoup trop petite pour être consommée."
description:
  en: >-
    A very small bonnet with a beige, faintly lined cap of 4 to 12 mm, darker at the centre, which may be dimpled or bear a tiny point. The distant white gills arch and run a little down the stem. That stem is thread-like, often yellowish at the top when young. It grows on fallen bark and twigs in damp broadleaf woods from spring to early winter.
  fr: >-
    Très petite mycène à chapeau de 4 à 12 mm, beige, faiblement strié, dont le centre plus sombre est ombiliqué ou finement papillé. Les lames, blanches, espacées et arquées, sont un peu décurrentes. Le pied, filiforme, est souvent jaunâtre au sommet dans la jeunesse. Elle pousse sur les écorces et brindilles tombées des bois de feuillus humides, du printemps au début de l’hiver.
summary:
  en: ["Tiny beige cap with a dark centre", "Arched, distant gills", "On fallen bark and twigs"]
  fr: ["Minuscule chapeau beige à centre sombre", "Lames arquées et espacées", "Sur écorces et brindilles tombées"]
lookAlikes:
  - id: rickenella-swartzii
    distinguishingFeature:
      en: "A violet-tinged stem top and long-running gills, in moss."
      fr: "Un sommet du pied violacé et des lames très décurrentes, dans la mousse."
    reverseFeature:
      en: "A pale or yellowish stem top, on woody debris."
      fr: "Un sommet du pied pâle ou jaunâtre, sur débris ligneux."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, gray, white]
  host-tree: [oak, beech, hornbeam, chestnut, birch, other-broadleaf, alder, poplar]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, yellow, gray, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [decurrent, attached]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, bell, funnel, umbonate]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 0.8, colors: ['#7c6a52','#c0b49c','#e0d8c6'], features: [striate] }
  hymenophore: { color: '#eeeade', attachment: subdecurrent, spacing: distant }
  stipe: { height: 3, width: 0.07, colors: ['#e4dcb0','#b8ac94'] }
