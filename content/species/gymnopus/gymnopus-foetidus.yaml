id: gymnopus-foetidus
edition: full
sciName: Gymnopus foetidus
authority: "(Sowerby) P.M. Kirk"
family: Omphalotaceae
order: Agaricales
synonyms: [Marasmiellus foetidus, Marasmius foetidus, Merulius foetidus, Micromphale foetidum, Marasmius lignicola, Marasmius rufocarneus]
commonNames:
  en: [Foetid Parachute]
  fr: [Marasme fétide]
  it: []
  de: [Stinkender Rübling, Gemeiner Stink-Schwindling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 521
fruitingMonths: [7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Its stench rules it out as food, and its edibility is unrecorded."
  fr: "Sa puanteur l’écarte de la cuisine, et sa comestibilité est inconnue."
description:
  en: >-
    A stench of rotten cabbage announces this small mushroom. The thin, red-brown cap, 1 to 3 cm wide, has dark radial furrows and often a sunken centre. The gills are distant and pinkish brown. The short stem is velvety, blackish and narrower at the base. It grows in groups on fallen branches of beech and hazel, mostly on chalky soil, in summer and autumn.
  fr: >-
    Une puanteur de chou pourri annonce ce petit marasme. Le chapeau, de 1 à 3 cm, mince, brun-roux, est creusé de sillons radiaux sombres et souvent déprimé au centre. Lames espacées, brun rosé. Le pied, court, velouté et noirâtre, s’amincit à la base. Il vient en groupes sur les branches tombées de hêtre et de noisetier, surtout en terrain calcaire, en été et en automne.
summary:
  en: ["Stench of rotten cabbage", "Furrowed red-brown cap", "Short, velvety black stem"]
  fr: ["Odeur de chou pourri", "Chapeau brun-roux sillonné", "Pied court, noir et velouté"]
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown, red]
  host-tree: [beech, hornbeam, other-broadleaf]
  flesh-color-change: [none]
  flesh-color: [brown]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [black, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [leathery, fleshy]
  gill-color: [pink, brown]
  gill-attachment: [attached, decurrent]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [velvety]
  smell: [foul, garlic]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: umbilicate, diameter: 2.4, colors: ['#5c3222','#9c6844'], features: [grooved] }
  hymenophore: { color: '#c4a088', attachment: adnate, spacing: distant }
  stipe: { height: 2.6, width: 0.22, colors: ['#64402c','#261e1a'], shape: tapering, features: [velvety] }
  flesh: { color: '#a07c5c' }
