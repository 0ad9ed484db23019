id: mycena-rosella
edition: full
sciName: Mycena rosella
authority: "(Fr.) P. Kumm."
family: Mycenaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Pink Bonnet]
  fr: [Mycène rose pâle, Mycène rosâtre]
  it: []
  de: [Rosa-Helmling, Rosaschneidiger Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 431
fruitingMonths: [8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Its edibility is not known; do not eat."
  fr: "Sa comestibilité n’est pas connue ; à ne pas consommer."
description:
  en: >-
    Hundreds of these small pink bonnets can cover the needle litter of a spruce wood in autumn. The cap, 5 to 20 mm wide, is bright to salmon pink, darker at the centre and lined. The pale pink gills are edged with deeper red-pink, as a lens shows. The thin, translucent stem is pinkish and yields no juice. There is no particular smell.
  fr: >-
    Ces petites mycènes roses couvrent parfois par centaines les aiguilles des pessières, en automne. Chapeau de 5 à 20 mm, strié, rose vif à saumoné, plus foncé au centre. Les lames, rose pâle, sont bordées d’un rose-rouge plus soutenu, visible à la loupe. Le pied, mince, translucide et rosâtre, ne donne pas de lait. Aucune odeur particulière.
summary:
  en: ["Small, clear pink cap", "Gills with darker pink edges", "In troops on needles"]
  fr: ["Petit chapeau rose franc", "Lames à arête rose foncé", "En troupes sur les aiguilles"]
lookAlikes:
  - id: mycena-rosea
    distinguishingFeature:
      en: "Much larger, with plain gill edges and a radish smell."
      fr: "Bien plus grande, à arêtes non colorées et odeur de radis."
    reverseFeature:
      en: "Tiny and odourless, with dark pink gill edges."
      fr: "Minuscule et inodore, à arêtes rose foncé."
traits:
  hymenophore: [gills]
  cap-color: [pink, red]
  host-tree: [spruce, pine]
  flesh-color-change: [none]
  flesh-color: [white, orange-red]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [red, brown, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [pink]
  gill-attachment: [attached, decurrent]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [bell, convex, umbonate]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 1.3, colors: ['#cc7474','#e2a09c','#ecc2bc'], features: [striate] }
  hymenophore: { color: '#ecc6c2', attachment: adnate, spacing: distant, edgeColor: '#bc5460' }
  stipe: { height: 3.8, width: 0.11, colors: ['#e0b8b0','#c49c8c'] }
