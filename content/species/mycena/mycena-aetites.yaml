id: mycena-aetites
edition: full
sciName: Mycena aetites
authority: "(Fr.) Quél."
family: Mycenaceae
order: Agaricales
synonyms: [Mycena aetitis, Mycena miserior]
commonNames:
  en: [Drab Bonnet]
  fr: [Mycène gris-brun]
  it: []
  de: [Graublättriger Ruß-Helmling, Graublättriger Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 534
fruitingMonths: [9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Insubstantial, and not eaten."
  fr: "Inconsistante, elle ne se consomme pas."
description:
  en: >-
    A sombre bonnet of lawns and pastures in late autumn. The cap, 1 to 2.5 cm wide, is dark grey-brown, lined almost to the centre, and dries paler. The gills are distinctly grey with whitish edges, and the smooth, fragile stem matches the cap. Its smell is faint, slightly of radish and not of bleach. It can only be separated reliably from other grey bonnets with a microscope.
  fr: >-
    Mycène sombre des pelouses et des pâtures d’arrière-saison. Chapeau de 1 à 2,5 cm, gris-brun foncé, strié presque jusqu’au centre, pâlissant par le sec. Les lames sont franchement grises, à arête blanchâtre ; le pied, lisse et fragile, est concolore au chapeau. Odeur faible, un peu raphanoïde, non chlorée. Seul le microscope la sépare sûrement des autres mycènes grises.
summary:
  en: ["Dark grey-brown, lined cap", "Grey gills with pale edges", "In short grass"]
  fr: ["Chapeau gris-brun foncé, strié", "Lames grises à arête pâle", "Dans l’herbe rase"]
lookAlikes:
  - id: mycena-leptocephala
    distinguishingFeature:
      en: "A strong smell of bleach."
      fr: "Une forte odeur d’eau de Javel."
    reverseFeature:
      en: "A faint smell and darker grey gills."
      fr: "Une odeur faible et des lames d’un gris plus soutenu."
traits:
  hymenophore: [gills]
  cap-color: [gray, dark-brown, light-brown, black]
  host-tree: [grassland]
  flesh-color-change: [none]
  flesh-color: [gray, white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [gray, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [gray]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell, convex, umbonate]
  cap-margin: [striate]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild, radish]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 1.8, colors: ['#484038','#766c60','#a8a092'], features: [striate] }
  hymenophore: { color: '#aca8a0', attachment: adnate, spacing: medium, edgeColor: '#e2ded4' }
  stipe: { height: 4.5, width: 0.18, colors: ['#aaa498','#746a5e'] }
  flesh: { color: '#b8b2a6' }
