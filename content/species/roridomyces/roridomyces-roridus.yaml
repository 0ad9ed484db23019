id: roridomyces-roridus
edition: full
sciName: Roridomyces roridus
authority: "(Fr.) Rexer"
family: Mycenaceae
order: Agaricales
synonyms: [Mycena rorida]
commonNames:
  en: [Dripping Bonnet]
  fr: [Mycène de la rosée, Mycène à pied gluant]
  it: []
  de: [Schleimfuß-Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, wikipedia-mycomorphbox]
franceRecordCount: 747
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Minute and slimy, with no food use."
  fr: "Minuscule et gluante, sans usage alimentaire."
description:
  en: >-
    The stem of this tiny bonnet is sheathed in clear slime, which slides down and gathers in a thick drop at the base. The cap, by contrast, is dry: 3 to 10 mm wide, cream to pale brown, grooved and often dimpled. The distant white gills run down the stem. It grows on dead bramble stems, twigs and needles in damp places from spring to late autumn.
  fr: >-
    Le pied de cette minuscule mycène est gainé d’un mucus transparent, qui glisse et s’amasse en grosse goutte à la base. Le chapeau, lui, est sec : large de 3 à 10 mm, crème à brun pâle, sillonné, souvent ombiliqué. Lames blanches, espacées, décurrentes. Elle pousse sur les tiges mortes de ronces, les brindilles et les aiguilles, en lieux humides, du printemps à la fin de l’automne.
summary:
  en: ["Stem sheathed in clear slime", "Dry, grooved cap", "Gills running down the stem"]
  fr: ["Pied gainé de mucus transparent", "Chapeau sec et sillonné", "Lames décurrentes"]
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown, gray]
  host-tree: [spruce, pine, oak, beech, hornbeam, chestnut, birch, other-broadleaf, alder, poplar]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood, soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [decurrent]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: umbilicate, diameter: 0.8, colors: ['#b4a284','#e4dcc8'], features: [grooved] }
  hymenophore: { color: '#f0ece0', attachment: decurrent, spacing: distant }
  stipe: { height: 2.8, width: 0.12, colors: ['#e6e4da'], shape: club, features: [viscid] }
