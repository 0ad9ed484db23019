id: pseudoclitocybe-cyathiformis
edition: full
sciName: Pseudoclitocybe cyathiformis
authority: "(Bull.) Singer"
family: Tricholomataceae
order: Agaricales
synonyms: [Cantharellula cyathiformis, Clitocybe cyathiformis, Omphalia cyathiformis, Clitocybe poculum, Pseudoclitocybe atra]
commonNames:
  en: ["Goblet"]
  fr: [Clitocybe en coupe]
  it: []
  de: [Kaffeebrauner Gabeltrichterling, Becherförmiger Gabeltrichterling, Bechertrichterling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1114
fruitingMonths: [1, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "Edible cooked but watery and of little value. Other grey-brown funnels are suspect and hard to tell from it."
  fr: "Comestible cuit, mais aqueux et de peu de valeur. D’autres clitocybes gris-brun, suspects, s’en distinguent difficilement."
description:
  en: >-
    The cap is a neat cup, 3 to 8 cm wide, with an inrolled rim, dark coffee brown when wet and greyish beige when dry. Its grey-brown, decurrent gills are often forked. The long stem is netted with pale, silky fibres and downy at the base. It appears very late in the year, along grassy paths and wood edges, sometimes on very rotten wood.
  fr: >-
    Chapeau en coupe régulière de 3 à 8 cm, à bord enroulé, brun café sombre quand il est imbu, beige grisâtre au sec. Lames gris-brun, décurrentes, souvent fourchues. Le pied, long, est réticulé de fibrilles soyeuses pâles et cotonneux à la base. Très tardif, il vient le long des chemins herbeux et des lisières, parfois sur bois très dégradé.
summary:
  en: ["Dark brown cup with an inrolled rim", "Greyish, often forked gills", "Long stem netted with pale fibres"]
  fr: ["Coupe brun sombre à bord enroulé", "Lames grisâtres, souvent fourchues", "Long pied réticulé de fibrilles pâles"]
lookAlikes:
  - id: clitocybe-metachroa
    distinguishingFeature:
      en: "A paler, shallower cap with a lined edge, and unforked gills."
      fr: "Un chapeau plus pâle, moins creux, à marge striée, et des lames simples."
    reverseFeature:
      en: "A deep, dark cup and a netted stem."
      fr: "Une coupe profonde et sombre et un pied réticulé."
  - id: clitocybe-rivulosa
    distinguishingFeature:
      en: "A frosted, whitish cap and a short, pale stem."
      fr: "Un chapeau givré, blanchâtre, et un pied court et pâle."
    reverseFeature:
      en: "A dark cup with greyish gills and a long, netted stem."
      fr: "Une coupe sombre à lames grisâtres et un long pied réticulé."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, gray, light-brown]
  host-tree: [grassland, beech, oak, other-broadleaf, spruce, pine, alder]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  gill-color: [gray, brown]
  gill-spacing: [crowded, distant]
  smell: [mild, aniseed]
  stipe-color: [brown, gray]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  gill-attachment: [decurrent]
  cap-shape: [funnel]
  stipe-width: [3-to-10]
  stipe-position: [central]
  flesh-color: [gray, brown, white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil, wood]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: funnel, diameter: 5.5, colors: ['#44342a','#5a483a','#6c5a4a'], features: [inrolled] }
  hymenophore: { color: '#a49684', attachment: decurrent }
  stipe: { height: 7.5, width: 0.7, colors: ['#7c6c5c'], shape: club, fibrils: '#c2b8a8', mycelium: '#e8e4da' }
  flesh: { color: '#b4a898' }
