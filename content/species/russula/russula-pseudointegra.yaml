id: russula-pseudointegra
edition: full
sciName: Russula pseudointegra
authority: "Arnould & Goris"
family: Russulaceae
order: Russulales
synonyms: [Russula aurantionigrescens]
commonNames:
  en: [Scarlet Brittlegill]
  fr: [Russule coccinée, Russule à chair mentholée, Russule fausse intègre]
  it: []
  de: [Ockerblättriger Zinnobertäubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 611
fruitingMonths: [6, 7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Bitter and somewhat acrid; it is not eaten."
  fr: "Amère et un peu âcre, elle ne se consomme pas."
description:
  en: >-
    A handsome, fleshy species with a matt scarlet to coral cap 6 to 13 cm across, sometimes fading to cream in the centre. The gills ripen a warm ochre, set off by a pure white stem that is never pink. The bitter flesh smells of fruit with a note of menthol. It grows in summer under oaks on clay soil.
  fr: >-
    Belle espèce charnue à chapeau mat de 6 à 13 cm, écarlate à rouge corail, parfois décoloré en crème au centre. Les lames deviennent d’un ocre chaud, mis en valeur par un pied blanc pur, jamais rosé. La chair, amère, a une odeur fruitée avec une note de menthol. Elle pousse en été sous les chênes, sur sol argileux.
summary:
  en: ["Matt scarlet cap", "Ochre gills and a pure white stem", "Oaks on clay"]
  fr: ["Chapeau écarlate mat", "Lames ocre et pied blanc pur", "Chênes sur argile"]
lookAlikes:
  - id: russula-lepida
    distinguishingFeature:
      en: "Pale cream gills and a stem usually flushed pink."
      fr: "Des lames crème pâle et un pied souvent rosé."
    reverseFeature:
      en: "Ochre gills and a pure white stem."
      fr: "Des lames ocre et un pied blanc pur."
traits:
  hymenophore: [gills]
  cap-color: [red, pink]
  host-tree: [oak, beech, hornbeam]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, over-12]
  stipe-color: [white]
  stipe-width: [over-10]
  gill-color: [yellow, white]
  spore-print: [yellow]
  smell: [fruity, spicy]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 9.5, colors: ['#d85848', '#d43c34'] }
  hymenophore: { color: '#e8c884', attachment: adnate, hasEqualGills: true }
  stipe: { height: 6.5, width: 2.3, colors: ['#f0ece0'] }
