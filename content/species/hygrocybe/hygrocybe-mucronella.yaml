id: hygrocybe-mucronella
edition: full
sciName: Hygrocybe mucronella
authority: "(Fr.) P. Karst."
family: Hygrophoraceae
order: Agaricales
synonyms: [Hygrocybe reae, Hygrophorus mucronellus, Hygrophorus reae]
commonNames:
  en: [Bitter Waxcap]
  fr: [Hygrophore amer, Hygrocybe mucroné, Hygrophore mucroné]
  it: []
  de: [Bitterer Saftling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets]
franceRecordCount: 370
fruitingMonths: [10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Bitter and minute, it is rated inedible."
  fr: "Amer et minuscule, il est classé non comestible."
description:
  en: "This very small waxcap has a conical to bell-shaped, scarlet or orange cap of 0.5 to 2.5 cm, moist at first and soon matt. Its yellow-orange gills are broadly attached or run slightly down the slim, silky, somewhat translucent stem. The cap surface is distinctly bitter. It is easily missed in mossy, unfertilised turf late in autumn; a microscope confirms it."
  fr: "Ce tout petit hygrophore a un chapeau conique à campanulé, écarlate ou orange, de 0,5 à 2,5 cm, d’abord lubrifié puis mat. Les lames jaune orangé sont adnées ou un peu décurrentes sur un pied grêle, soyeux, un peu translucide. Le revêtement est nettement amer. Il passe inaperçu en fin d’automne dans les pelouses moussues non amendées ; le microscope le confirme."
summary:
  en: ["Tiny, smooth, bell-shaped red cap", "Yellow-orange gills", "In mossy turf"]
  fr: ["Minuscule chapeau rouge, lisse, en cloche", "Lames jaune orangé", "Dans les pelouses moussues"]
lookAlikes:
  - id: hygrocybe-miniata
    distinguishingFeature:
      en: "A flatter, dry, scurfy cap."
      fr: "Un chapeau plus plat, sec et squamuleux."
    reverseFeature:
      en: "A smooth, bell-shaped cap."
      fr: "Un chapeau lisse, en cloche."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached, decurrent]
  latex: [none]
  volva: [none]
  cap-margin: [plain, striate]
  spore-print: [white]
  cap-color: [red, orange]
  host-tree: [grassland]
  flesh-color: [orange-red, yellow]
  cap-surface: [dry, viscid]
  cap-diameter: [under-6]
  stipe-color: [orange, red, yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [orange, yellow]
  gill-spacing: [distant]
  cap-shape: [bell, convex]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 1.4, colors: ['#d0341c', '#dc5c24', '#e88c34'] }
  hymenophore: { color: '#eca850', attachment: subdecurrent, spacing: distant }
  stipe: { height: 3, width: 0.22, colors: ['#e06428', '#e89440'] }
  flesh: { color: '#e88c40' }
