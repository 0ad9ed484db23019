id: gliophorus-laetus
edition: full
sciName: Gliophorus laetus
authority: "(Pers.) Herink"
family: Hygrophoraceae
order: Agaricales
synonyms: [Hygrocybe laeta, Hygrophorus laetus, Hygrocybe houghtonii]
commonNames:
  en: [Heath Waxcap]
  fr: [Hygrophore couleur gaie, Hygrophore de couleur gaie, Hygrophore poisseux]
  it: []
  de: [Zäher Saftling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 171
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Small, slimy and not rated by the lists consulted. Do not eat."
  fr: "Petit, visqueux et non classé par les listes consultées. Ne pas consommer."
description:
  en: "The flattish, orange-brown to salmon cap, 1 to 4 cm across, is slimy and lined almost to the centre. Its pale greyish or pinkish gills run down the stem and have a clear, sticky edge. The tough, very slippery stem is often grey-lilac at the top. It may smell of burnt rubber, and grows in acid, mossy grassland and on heaths."
  fr: "Le chapeau presque plat, brun orangé à saumon, de 1 à 4 cm, est visqueux et strié presque jusqu’au centre. Les lames décurrentes, grisâtres ou rosées, ont une arête gélatineuse translucide. Le pied tenace, très glissant, est souvent gris lilas au sommet. Il sent parfois le caoutchouc brûlé et pousse dans les pelouses acides moussues et les landes."
summary:
  en: ["Slimy orange-brown cap", "Greyish gills running down the stem", "On acid heaths"]
  fr: ["Chapeau visqueux brun orangé", "Lames grisâtres décurrentes", "Dans les landes acides"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [decurrent]
  latex: [none]
  volva: [none]
  cap-margin: [striate]
  spore-print: [white]
  cap-color: [orange, light-brown, pink]
  host-tree: [grassland]
  flesh-color: [orange-red, yellow, white]
  cap-surface: [viscid]
  cap-diameter: [under-6]
  stipe-color: [orange, yellow, gray, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  gill-color: [gray, pink, white]
  gill-spacing: [distant]
  cap-shape: [convex, funnel]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mild, chemical]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 2.5, colors: ['#b86c38', '#cc8c54', '#d8a878'], features: [viscid, striate] }
  hymenophore: { color: '#d4c4bc', attachment: decurrent, spacing: distant }
  stipe: { height: 5.5, width: 0.35, colors: ['#b0a4a4', '#d0a060', '#d09c54'], features: [viscid] }
  flesh: { color: '#dcb484' }
