id: mycena-tenerrima
edition: full
sciName: Mycena tenerrima
authority: "(Berk.) Quél."
family: Mycenaceae
order: Agaricales
synonyms: [Mycena farinella, Mycena nucicola]
commonNames:
  en: [Frosty Bonnet]
  fr: [Mycène fragile]
  it: []
  de: [Nuss-Helmling, Zarter Helmling, Beflockter Scheibchenhelmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 464
fruitingMonths: [6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Only millimetres wide, and of no use as food."
  fr: "Large de quelques millimètres, sans usage alimentaire."
description:
  en: >-
    Under a lens this minute white bonnet looks dusted with sugar. The cap is only 2 to 5 mm wide, translucent and grooved, with a few nearly free gills. The short, often curved stem is finely hairy and rises from a tiny swollen disc. It grows on damp bark, fallen twigs and bramble stems in sheltered places, mainly from summer to early winter.
  fr: >-
    À la loupe, cette minuscule mycène blanche semble saupoudrée de sucre. Le chapeau, de 2 à 5 mm seulement, translucide et sillonné, couvre quelques lames presque libres. Le pied, court, souvent arqué, finement poilu, naît d’un tout petit disque renflé. Elle pousse sur les écorces humides, les brindilles et les tiges de ronces, en situation abritée, surtout de l’été au début de l’hiver.
summary:
  en: ["Minute, sugar-frosted white cap", "Hairy stem on a tiny disc", "On bark and twigs"]
  fr: ["Minuscule chapeau blanc givré", "Pied poilu sur un petit disque", "Sur écorces et brindilles"]
traits:
  hymenophore: [gills]
  cap-color: [white, gray]
  host-tree: [other-broadleaf, oak, beech, hornbeam, chestnut, birch, alder, poplar]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free, attached]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [bell, convex]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth, velvety]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: hemispherical, diameter: 0.45, colors: ['#e2e0d8','#f1eee6'], features: [granular, striate] }
  hymenophore: { color: '#f1eee6', attachment: free, spacing: distant }
  stipe: { height: 1.3, width: 0.04, colors: ['#eceae2'], shape: bulb }
