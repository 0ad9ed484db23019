id: mycena-renati
edition: full
sciName: Mycena renati
authority: "Quél."
family: Mycenaceae
order: Agaricales
synonyms: [Mycena renatii, Mycena flavipes]
commonNames:
  en: [Beautiful Bonnet]
  fr: [Mycène à pied jaune]
  it: []
  de: [Gelbstieliger Nitrat-Helmling, Gelbfüßiger Nitrat-Helmling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 405
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Small and chemical-smelling; not eaten."
  fr: "Petite et à odeur chlorée ; ne se consomme pas."
description:
  en: >-
    A colourful bonnet whose pinkish-brown caps, 1 to 3 cm wide, contrast with shining golden-yellow stems. The gills are white, later faintly pink. Fresh specimens smell of bleach, and later more of radish. It forms dense tufts on rotting broadleaf trunks and branches, especially beech on chalky soil, from spring to autumn, and is commonest in hill and mountain woods.
  fr: >-
    Mycène colorée, dont les chapeaux brun rosé, de 1 à 3 cm, contrastent avec des pieds jaune d’or et luisants. Lames blanches, puis à peine rosées. Fraîche, elle sent l’eau de Javel, ensuite plutôt le radis. Elle forme des touffes denses sur les troncs et branches pourrissants de feuillus, de hêtre surtout, en terrain calcaire, du printemps à l’automne, principalement en colline et en montagne.
summary:
  en: ["Golden-yellow stems", "Pinkish-brown caps", "Dense tufts on broadleaf wood"]
  fr: ["Pieds jaune d’or", "Chapeaux brun rosé", "Touffes denses sur bois de feuillus"]
traits:
  hymenophore: [gills]
  cap-color: [pink, light-brown, yellow]
  host-tree: [beech, hornbeam, other-broadleaf, oak, alder]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow, orange]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [fleshy]
  gill-color: [white, pink]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell, convex]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [chemical, radish]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 2.1, colors: ['#a8705e','#cc9e8a','#e2c8b0'], features: [striate] }
  hymenophore: { color: '#eee6dc', attachment: adnate, spacing: medium }
  stipe: { height: 5, width: 0.2, colors: ['#e2c458','#cc9c30'] }
