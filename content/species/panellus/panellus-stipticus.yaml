id: panellus-stipticus
edition: full
sciName: Panellus stipticus
authority: "(Bull.) P. Karst."
family: Mycenaceae
order: Agaricales
synonyms: [Lentinus stipticus, Panus stipticus, Pleurotus stipticus, Panellus farinaceus, Panus farinaceus]
commonNames:
  en: [Bitter Oysterling]
  fr: [Panelle astringente, Panelle styptique]
  it: []
  de: [Herber Zwergknäueling, Bitterer Muschelseitling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 2399
fruitingMonths: [1, 2, 3, 4, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Leathery, bitter and astringent, and may upset the stomach."
  fr: "Coriace, amère et astringente, elle peut causer des troubles digestifs."
description:
  en: >-
    Small, tough, kidney-shaped caps, 1 to 4 cm wide, overlap on oak and other broadleaf stumps for most of the year. The surface is pale ochre, dry and scurfy, often finely cracked. Crowded cinnamon gills, linked by cross-veins, stop sharply at a short side stem that widens towards the cap. Despite the gill colour the spores are white. European specimens, unlike some American ones, do not glow.
  fr: >-
    Ses petits chapeaux réniformes et coriaces, de 1 à 4 cm, s’imbriquent presque toute l’année sur les souches de chênes et d’autres feuillus. Surface ocre pâle, sèche, furfuracée, souvent finement craquelée. Les lames, cannelle, serrées et interveinées, s’arrêtent net sur un court pied latéral évasé. La sporée est pourtant blanche. Contrairement à certaines souches américaines, celles d’Europe ne sont pas luminescentes.
summary:
  en: ["Small, scurfy, kidney-shaped ochre caps", "Cinnamon gills ending sharply", "Short, flared side stem"]
  fr: ["Petits chapeaux réniformes, ocre et furfuracés", "Lames cannelle nettement délimitées", "Court pied latéral évasé"]
lookAlikes:
  - id: crepidotus-mollis
    distinguishingFeature:
      en: "Soft and stemless, with a jelly-like skin and brown spores."
      fr: "Mou et sans pied, à pellicule gélatineuse et spores brunes."
    reverseFeature:
      en: "Tough and dry, with a side stem and white spores."
      fr: "Coriace et sèche, à pied latéral et spores blanches."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, yellow, white]
  host-tree: [oak, beech, hornbeam, chestnut, birch, other-broadleaf, alder, poplar]
  flesh-color-change: [none]
  flesh-color: [white, yellow, brown]
  cap-surface: [dry, cracked, scaly, zoned]
  cap-diameter: [under-6]
  stipe-position: [lateral-or-absent]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [leathery, fleshy]
  gill-color: [brown, yellow]
  gill-spacing: [crowded]
  latex: [none]
  smell: [mild, fruity]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: fan, diameter: 2.6, colors: ['#b8945e','#d2b888'], features: [granular, inrolled] }
  hymenophore: { color: '#b8864c', attachment: adnate, spacing: crowded }
  stipe: { height: 0.8, width: 0.5, colors: ['#d8c49c'] }
  flesh: { color: '#dcc8a0' }
