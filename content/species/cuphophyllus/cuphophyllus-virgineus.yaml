id: cuphophyllus-virgineus
edition: full
sciName: Cuphophyllus virgineus
authority: "(Wulfen) Kovalenko"
family: Hygrophoraceae
order: Agaricales
synonyms: [Camarophyllus virgineus, Hygrocybe virginea, Hygrophorus virgineus, Camarophyllus niveus, Hygrocybe nivea, Hygrophorus niveus]
commonNames:
  en: [Snowy Waxcap]
  fr: [Hygrophore blanc de neige]
  it: []
  de: [Weißer Ellerling, Glasigweißer Ellerling, Jungfern-Ellerling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 876
fruitingMonths: [9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "Edible cooked, but dangerous white funnels containing muscarine grow in the same grass. Leave any specimen that has turned pink."
  fr: "Comestible cuit, mais de dangereux clitocybes blancs à muscarine poussent dans la même herbe. Rejetez tout exemplaire taché de rose."
description:
  en: "The ivory-white cap, 2 to 6 cm across, feels waxy, flattens or dips with age and shows translucent lines when wet. Its thick gills are widely spaced and run well down the slim, tapering stem. There is no powdery coating and no distinct smell. It is among the commonest waxcaps of short pastures and mossy lawns, lasting until the frosts."
  fr: "Le chapeau blanc ivoire, de 2 à 6 cm, cireux au toucher, s’aplanit ou se creuse et se strie par transparence une fois imbu. Les lames épaisses, très espacées, sont nettement décurrentes sur un pied mince et atténué. Ni pruine ni odeur distincte. C’est l’un des hygrophores les plus communs des prés ras et des pelouses moussues, jusqu’aux gelées."
summary:
  en: ["Waxy ivory-white cap", "Widely spaced gills running down the stem", "Odourless, in grass"]
  fr: ["Chapeau cireux blanc ivoire", "Lames espacées et décurrentes", "Inodore, dans l’herbe"]
lookAlikes:
  - id: cuphophyllus-russocoriaceus
    distinguishingFeature:
      en: "A strong smell of cedar wood."
      fr: "Une forte odeur de bois de cèdre."
    reverseFeature:
      en: "No distinct smell."
      fr: "Aucune odeur distincte."
  - id: entoloma-sericellum
    distinguishingFeature:
      en: "A silky cap and gills that turn pink."
      fr: "Un chapeau soyeux et des lames rosissantes."
    reverseFeature:
      en: "Thick white gills running down the stem."
      fr: "D’épaisses lames blanches décurrentes."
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
  cap-margin: [striate, plain]
  spore-print: [white]
  cap-color: [white]
  host-tree: [grassland, other-broadleaf]
  flesh-color: [white]
  cap-surface: [dry, viscid]
  cap-diameter: [under-6]
  stipe-color: [white]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [white]
  gill-spacing: [distant]
  cap-shape: [convex, umbonate, funnel]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 3.8, colors: ['#e8e2cc', '#f2eee2'], features: [striate] }
  hymenophore: { color: '#f0ecdc', attachment: decurrent, spacing: distant }
  stipe: { height: 4.5, width: 0.55, colors: ['#f0ece0', '#ece6d6'], shape: tapering }
