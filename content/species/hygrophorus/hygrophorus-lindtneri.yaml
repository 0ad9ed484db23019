id: hygrophorus-lindtneri
edition: full
sciName: Hygrophorus lindtneri
authority: "M.M. Moser"
family: Hygrophoraceae
order: Agaricales
synonyms: []
commonNames:
  en: []
  fr: [Hygrophore de Lindtner]
  it: []
  de: [Hellrandiger Schneckling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 335
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Nothing is recorded about its edibility in the lists consulted. Do not eat."
  fr: "Les listes consultées ne disent rien de sa comestibilité. Ne pas consommer."
description:
  en: "The slimy cap, 3 to 7 cm wide, shades from an ochre or orange-brown centre to a whitish edge. Cream gills, thick and spaced, run down the slender, pale stem, which is slightly sticky and flaky at the top. The smell is faint. It grows under hornbeam and hazel on limestone in autumn, and is hard to separate from a few close relatives."
  fr: "Le chapeau visqueux, de 3 à 7 cm, se dégrade d’un centre ocre ou brun orangé vers une marge blanchâtre. Les lames crème, épaisses et espacées, descendent sur un pied pâle et élancé, un peu visqueux, floconneux au sommet. Odeur faible. Il pousse en automne sous charmes et noisetiers, sur calcaire, et se sépare difficilement de quelques proches parents."
summary:
  en: ["Slimy cap with a tan centre and pale edge", "Under hornbeam or hazel"]
  fr: ["Chapeau visqueux à centre fauve et marge pâle", "Sous charmes ou noisetiers"]
lookAlikes:
  - id: hygrophorus-discoxanthus
    distinguishingFeature:
      en: "A white cap that browns from the edge, under beech."
      fr: "Un chapeau blanc roussissant par la marge, sous hêtres."
    reverseFeature:
      en: "A tan centre from the start, under hornbeam or hazel."
      fr: "Un centre fauve dès le début, sous charmes ou noisetiers."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [decurrent, attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [light-brown, white, orange]
  host-tree: [hornbeam, oak, beech]
  flesh-color: [white]
  cap-surface: [viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [white, yellow, pink]
  gill-spacing: [distant]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth, scaly]
  smell: [mild, fruity]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 5, colors: ['#bc8850', '#dcbc90', '#eee4d0'], features: [viscid] }
  hymenophore: { color: '#eee0c4', attachment: subdecurrent, spacing: distant }
  stipe: { height: 7.5, width: 0.9, colors: ['#f0eadc', '#e4d4b8'], dots: '#faf6ec' }
