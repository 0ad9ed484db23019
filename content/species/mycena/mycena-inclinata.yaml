id: mycena-inclinata
edition: full
sciName: Mycena inclinata
authority: "(Fr.) Quél."
family: Mycenaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Clustered Bonnet]
  fr: [Mycène inclinée, Mycène penchée]
  it: []
  de: [Buntstieliger Helmling, Buntstieliger Baumhelmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 2121
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Rancid-smelling, with no established food use; do not eat."
  fr: "À odeur rance et sans usage alimentaire établi ; à ne pas consommer."
description:
  en: >-
    Dense tufts lean out from oak and sweet chestnut stumps in autumn. The grey-brown, bell-shaped cap, 2 to 4 cm wide, has a finely scalloped edge that overhangs the whitish gills. Mature stems are three-coloured: white at the top, yellow in the middle and red-brown at the woolly base. The smell is distinctive, rancid and soapy, like a snuffed tallow candle.
  fr: >-
    Ses touffes denses se penchent en automne hors des souches de chêne et de châtaignier. Le chapeau, gris-brun, en cloche, de 2 à 4 cm, a une marge finement crénelée qui dépasse les lames blanchâtres. À maturité, le pied est tricolore : blanc en haut, jaune au milieu, brun-roux à sa base laineuse. L’odeur, caractéristique, rance et savonneuse, rappelle la chandelle de suif.
summary:
  en: ["Stem white, yellow, then red-brown", "Scalloped cap edge", "Dense tufts on oak"]
  fr: ["Pied blanc, jaune, puis brun-roux", "Marge crénelée", "Touffes denses sur chêne"]
lookAlikes:
  - id: mycena-renati
    distinguishingFeature:
      en: "A pinkish cap and an evenly golden stem."
      fr: "Un chapeau rosé et un pied uniformément doré."
    reverseFeature:
      en: "A grey-brown cap and a stem that is red-brown below."
      fr: "Un chapeau gris-brun et un pied brun-roux vers le bas."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, gray, dark-brown]
  host-tree: [oak, chestnut]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [brown, yellow, white, orange]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood]
  clustering: [tufted]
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
  smell: [foul, mealy, chemical, spicy]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 2.8, colors: ['#6e5a48','#a08e78','#cfc4b0'], features: [striate, fringed] }
  hymenophore: { color: '#e8e2d6', attachment: adnate, spacing: medium }
  stipe: { height: 8, width: 0.3, colors: ['#e6e0d2','#d0a650','#7a3f20'], mycelium: '#eee8da' }
