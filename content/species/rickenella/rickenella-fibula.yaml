id: rickenella-fibula
edition: full
sciName: Rickenella fibula
authority: "(Bull.) Raithelh."
family: Repetobasidiaceae
order: Hymenochaetales
synonyms: [Gerronema fibula, Hemimycena fibula, Hygrocybe fibula, Marasmiellus fibula, Mycena fibula, Omphalia fibula]
commonNames:
  en: [Orange Mosscap, Orange Moss Navel]
  fr: ["Omphale épingle", "Omphale bibelot"]
  it: []
  de: [Gemeiner Heftelnabeling, Orangefarbener Heftelnabeling, Orangeroter Heftelnabeling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikidata, wikipedia-mycomorphbox]
franceRecordCount: 3003
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Much too small to be of any culinary interest."
  fr: "Beaucoup trop petite pour avoir le moindre intérêt culinaire."
description:
  en: >-
    Like an orange pin stuck in moss, it has a cap of just 0.3 to 1.2 cm, domed with a darker dimple and finely lined. The pale, distant gills arch far down a long, thread-like, yellow-orange stem, which a lens shows to be minutely hairy. It has no smell. It is very common in mossy lawns, heaths and woods, and on moss-covered logs.
  fr: >-
    Telle une épingle orange piquée dans la mousse, elle porte un chapeau de 0,3 à 1,2 cm, bombé, strié, à ombilic plus foncé. Les lames, pâles et espacées, sont arquées et très décurrentes sur un long pied filiforme jaune orangé, finement pubescent à la loupe. Odeur nulle. Très commune dans les pelouses moussues, les landes et les bois, et sur les troncs couverts de mousse.
summary:
  en: ["Tiny, dimpled orange cap", "Pale, deeply decurrent gills", "Thread-like stem, in moss"]
  fr: ["Minuscule chapeau orange ombiliqué", "Lames pâles très décurrentes", "Pied filiforme, dans la mousse"]
lookAlikes:
  - id: rickenella-swartzii
    distinguishingFeature:
      en: "A beige cap with a dark eye, and a violet stem top."
      fr: "Un chapeau beige à œil sombre et un pied violacé au sommet."
    reverseFeature:
      en: "Orange on both cap and stem."
      fr: "Un chapeau et un pied orange."
  - id: mycena-acicula
    distinguishingFeature:
      en: "A bell-shaped, orange-red cap and gills that are not decurrent, on twigs."
      fr: "Un chapeau campanulé rouge orangé et des lames non décurrentes, sur brindilles."
    reverseFeature:
      en: "A dimpled cap and deeply decurrent gills, in moss."
      fr: "Un chapeau ombiliqué et des lames très décurrentes, dans la mousse."
traits:
  hymenophore: [gills]
  cap-color: [orange, yellow]
  host-tree: [grassland, spruce, pine, beech, oak, birch, alder, other-broadleaf]
  cap-surface: [dry]
  cap-diameter: [under-6]
  gill-color: [white, orange, yellow]
  gill-spacing: [distant]
  smell: [mild]
  stipe-color: [orange, yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-attachment: [decurrent]
  cap-shape: [funnel, convex]
  stipe-width: [under-3]
  stipe-position: [central]
  flesh-color: [orange-red, yellow, white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil, wood]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [striate]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: umbilicate, diameter: 0.9, colors: ['#d2701e','#e69a3a','#eeba68'], features: [striate] }
  hymenophore: { color: '#f0e0bc', attachment: decurrent, spacing: distant }
  stipe: { height: 3.5, width: 0.1, colors: ['#e8aa4c','#ecc070'] }
  flesh: { color: '#eec484' }
