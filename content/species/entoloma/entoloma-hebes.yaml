id: entoloma-hebes
edition: full
sciName: Entoloma hebes
authority: "(Romagn.) Trimbach"
family: Entolomataceae
order: Agaricales
synonyms: []
commonNames:
  en: [Pimple Pinkgill]
  fr: [Entolome à pied grêle]
  it: []
  de: [Schlankstieliger Rötling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 599
fruitingMonths: [7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Unrated, and one of many small pinkgills presumed harmful. Do not eat."
  fr: "Non classé ; c’est l’un des nombreux petits entolomes présumés nocifs. Ne pas consommer."
description:
  en: "A small pimple usually tops the thin, brown cap, 1 to 4 cm across, which is faintly lined when moist and dries paler. The gills turn from whitish to pink. The stem is long, slim and very brittle, and the crushed flesh smells of cucumber or rancid flour. It grows in damp, rich broadleaved woods and needs a microscope for confirmation."
  fr: "Une petite papille coiffe d’ordinaire le chapeau mince et brun, de 1 à 4 cm, un peu strié par temps humide et plus pâle au sec. Les lames passent du blanchâtre au rose. Le pied est long, grêle et très cassant ; la chair froissée sent le concombre ou la farine rance. Dans les bois feuillus frais et riches ; à confirmer au microscope."
summary:
  en: ["Small brown cap with a pimple", "Slim, brittle stem", "In damp broadleaved woods"]
  fr: ["Petit chapeau brun papillé", "Pied grêle et cassant", "En bois feuillus frais"]
lookAlikes:
  - id: entoloma-hirtipes
    distinguishingFeature:
      en: "A larger, taller build and a fish-oil smell, often in spring."
      fr: "Un port plus grand et une odeur d’huile de poisson, souvent au printemps."
    reverseFeature:
      en: "A smaller build, mostly in autumn."
      fr: "Un port plus petit, surtout en automne."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached, free]
  latex: [none]
  volva: [none]
  cap-margin: [striate, plain]
  spore-print: [pink]
  cap-color: [dark-brown, light-brown, gray]
  host-tree: [other-broadleaf, alder, oak, beech, chestnut, hornbeam, poplar]
  flesh-color: [brown, gray]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-color: [brown, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  gill-color: [pink, white, brown]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, bell, convex]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [mealy, fishy, mild]
morphology:
  form: gilled
  cap: { shape: papillate, diameter: 2.5, colors: ['#504030', '#746048', '#948068'], features: [hygrophanous, striate] }
  hymenophore: { color: '#d0ac98', attachment: notched }
  stipe: { height: 6, width: 0.25, colors: ['#9c8c74', '#84745c'], mycelium: '#ece8dc' }
  flesh: { color: '#a89880' }
