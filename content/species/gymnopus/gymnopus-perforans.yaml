id: gymnopus-perforans
edition: full
sciName: Gymnopus perforans
authority: "(Hoffm.) Antonín & Noordel."
family: Omphalotaceae
order: Agaricales
synonyms: [Marasmiellus perforans, Androsaceus perforans, Marasmius perforans, Micromphale perforans, Paragymnopus perforans]
commonNames:
  en: [Stinking Parachute]
  fr: [Marasme perforant, Collybie perforante]
  it: []
  de: [Nadel-Schwindling, Nadel-Blasssporrübling, Nadel-Stinkschwindling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 831
fruitingMonths: [4, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Tiny and foul-smelling; not food."
  fr: "Minuscule et malodorant ; sans usage alimentaire."
description:
  en: >-
    Each of these little parachutes grows from a single fallen spruce or fir needle, and together they can carpet the ground after rain. The flat, wrinkled cap is 5 to 15 mm wide and pale beige, with distant gills of the same shade. The thin stem is blackish, dull and minutely velvety. Crushed, it smells of rotten cabbage with a hint of garlic. It is commonest in summer and autumn.
  fr: >-
    Chacun de ces petits marasmes naît d’une seule aiguille tombée d’épicéa ou de sapin, et leur foule tapisse parfois le sol après la pluie. Chapeau plat et ridé de 5 à 15 mm, beige pâle, à lames espacées concolores. Pied fin, noirâtre, mat, finement velouté. Froissé, il sent le chou pourri, avec une pointe d’ail. Il abonde surtout en été et en automne.
summary:
  en: ["One stem to each spruce needle", "Dull, velvety black stem", "Smell of rotten cabbage"]
  fr: ["Un pied par aiguille d’épicéa", "Pied noir, mat et velouté", "Odeur de chou pourri"]
traits:
  hymenophore: [gills]
  cap-color: [light-brown, white, pink]
  host-tree: [spruce, pine]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [black, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [leathery, fleshy]
  gill-color: [white, pink]
  gill-attachment: [attached]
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
  cap: { shape: flat, diameter: 1.1, colors: ['#bca084','#e0d2bc'], features: [grooved] }
  hymenophore: { color: '#e2d6c2', attachment: adnate, spacing: distant }
  stipe: { height: 2.8, width: 0.07, colors: ['#94745a','#2c2420'], features: [velvety] }
