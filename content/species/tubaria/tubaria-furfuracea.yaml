id: tubaria-furfuracea
edition: full
sciName: Tubaria furfuracea
authority: "(Pers.) Gillet"
family: Tubariaceae
order: Agaricales
synonyms: [Naucoria segestria, Tubaria segestria]
commonNames:
  en: [Scurfy Twiglet]
  fr: [Tubaire furfuracée, Tubaire commune]
  it: []
  de: [Gemeiner Trompetenschnitzling, Geselliger Trompetenschnitzling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 525
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Of no interest, and easily confused with the deadly Funeral Bell on woodchips."
  fr: "Sans intérêt, et facile à confondre sur les copeaux avec la galère marginée, mortelle."
description:
  en: >-
    A very common little mushroom of twigs and woodchips, seen all year and especially in winter. The cinnamon cap, 1 to 4 cm wide, is lined when moist, dries to pale buff and has a row of white flecks near the edge. The spaced gills run slightly down the stem, which is downy white at the base. Winter forms are often named Tubaria hiemalis.
  fr: >-
    Petite espèce très commune des brindilles et des copeaux, visible toute l’année et surtout en hiver. Le chapeau cannelle, de 1 à 4 cm, strié à l’état imbu, beige pâle au sec, porte un rang de flocons blancs près de la marge. Lames espacées, un peu décurrentes ; pied cotonneux de blanc à la base. Les formes hivernales sont souvent nommées Tubaria hiemalis.
summary:
  en: ["Cinnamon cap flecked white at the edge", "Gills running slightly down the stem", "On twigs, even in winter"]
  fr: ["Chapeau cannelle à marge floconneuse", "Lames un peu décurrentes", "Sur brindilles, même en hiver"]
lookAlikes:
  - id: galerina-marginata
    distinguishingFeature:
      en: "A ring or its trace, a dark stem base and a mealy smell."
      fr: "Un anneau ou sa trace, une base du pied sombre et une odeur farineuse."
    reverseFeature:
      en: "White flecks at the cap edge and an evenly coloured stem."
      fr: "Des flocons blancs à la marge et un pied de teinte uniforme."
  - id: laccaria-laccata
    distinguishingFeature:
      en: "Thick pink gills and white spores."
      fr: "Des lames roses épaisses et une sporée blanche."
    reverseFeature:
      en: "Cinnamon gills and ochre spores."
      fr: "Des lames cannelle et une sporée ocre."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, orange, white, dark-brown]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, grassland]
  flesh-color: [brown]
  cap-surface: [dry, scaly]
  cap-diameter: [under-6]
  stipe-ring: [absent, cobweb]
  stipe-color: [brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood, soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, yellow, orange]
  gill-attachment: [decurrent, attached]
  gill-spacing: [distant]
  cap-shape: [convex, funnel]
  cap-margin: [striate, plain]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [yellow, brown]
morphology:
  form: gilled
  ground: wood-chips
  cap: { shape: flat, diameter: 2.6, colors: ['#a86c3c', '#bc8a56'], features: [striate, hygrophanous, fringed] }
  hymenophore: { color: '#b8844e', attachment: subdecurrent, spacing: distant }
  stipe: { height: 3.8, width: 0.3, colors: ['#c09a6c', '#a87c50'], mycelium: '#f0ece2' }
  flesh: { color: '#bc966a' }
