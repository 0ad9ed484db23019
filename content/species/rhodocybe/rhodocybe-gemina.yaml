id: rhodocybe-gemina
edition: full
sciName: Rhodocybe gemina
authority: "(Paulet) Kuyper & Noordel."
family: Entolomataceae
order: Agaricales
synonyms: [Rhodocybe truncata, Clitopilus geminus, Tricholoma geminum, Clitopilus truncatus, Rhodopaxillus truncatus, Tricholoma truncatum]
commonNames:
  en: [Tan pinkgill]
  fr: [Rhodocybe tronqué]
  it: []
  de: [Würziger Tellerling, Fleischrötlicher Tellerling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 535
fruitingMonths: [8, 9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "Good when cooked, but only for pickers able to rule out the poisonous pinkgills."
  fr: "Bon comestible cuit, réservé aux cueilleurs capables d’écarter les entolomes toxiques."
description:
  en: "Pinkish tan throughout, this fleshy mushroom has a matt, often irregular cap of 4 to 12 cm with an inrolled edge. The crowded, beige to flesh-coloured gills are broadly attached or run slightly down the short, solid, paler stem. Its smell is aromatic, both fruity and floury. It forms groups and rings in rich litter under conifers or broadleaved trees."
  fr: "Entièrement beige rosé, ce champignon charnu a un chapeau mat, souvent irrégulier, de 4 à 12 cm, à marge enroulée. Les lames serrées, beiges à carnées, sont adnées ou un peu décurrentes sur un pied court, plein et plus pâle. L’odeur est aromatique, à la fois fruitée et farineuse. En groupes et en cercles dans la litière riche, sous conifères ou feuillus."
summary:
  en: ["Matt pinkish-tan cap", "Crowded flesh-coloured gills", "Fruity and floury smell"]
  fr: ["Chapeau mat beige rosé", "Lames carnées serrées", "Odeur fruitée et farineuse"]
lookAlikes:
  - id: entoloma-sinuatum
    isExpertOnly: true
    distinguishingFeature:
      en: "A silky ivory-grey cap and notched, white to yellowish or salmon gills."
      fr: "Un chapeau soyeux gris ivoire et des lames échancrées, blanches, jaunâtres ou saumon."
    reverseFeature:
      en: "A matt pinkish-tan cap and crowded, slightly running gills."
      fr: "Un chapeau mat beige rosé et des lames serrées, subdécurrentes."
  - id: hebeloma-sinapizans
    distinguishingFeature:
      en: "A radish smell, a scaly stem and brown spores."
      fr: "Une odeur de radis, un pied pelucheux et une sporée brune."
    reverseFeature:
      en: "A fruity smell and pinkish spores."
      fr: "Une odeur fruitée et une sporée rosâtre."
  - id: paxillus-involutus
    distinguishingFeature:
      en: "Gills that bruise dark brown."
      fr: "Des lames qui se tachent de brun sombre."
    reverseFeature:
      en: "Gills that do not stain, and pinkish spores."
      fr: "Des lames immuables et une sporée rosâtre."
  - id: clitocybe-phyllophila
    distinguishingFeature:
      en: "A thin, frosted, whitish cap."
      fr: "Un chapeau mince, blanchâtre et givré."
    reverseFeature:
      en: "A thick, matt, pinkish-tan cap."
      fr: "Un chapeau épais, mat, beige rosé."
    isExpertOnly: true
  - id: entoloma-lividoalbum
    distinguishingFeature:
      en: "A greasy brown cap, notched gills and a pure white stem."
      fr: "Un chapeau brun gras, des lames échancrées et un pied blanc pur."
    reverseFeature:
      en: "A matt pinkish-tan cap and slightly running gills."
      fr: "Un chapeau mat beige rosé et des lames subdécurrentes."
    isExpertOnly: true
  - id: entoloma-rhodopolium
    distinguishingFeature:
      en: "A thin grey-beige cap and a long, fragile stem."
      fr: "Un mince chapeau gris-beige et un long pied fragile."
    reverseFeature:
      en: "A fleshy pinkish-tan cap and a short, solid stem."
      fr: "Un chapeau charnu beige rosé et un pied court et plein."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached, decurrent]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [pink]
  cap-color: [light-brown, pink, orange]
  host-tree: [spruce, pine, oak, beech, chestnut, hornbeam, other-broadleaf]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, red, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  gill-color: [pink, white, brown]
  gill-spacing: [crowded]
  cap-shape: [convex, funnel]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [fruity, mealy, spicy]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8, colors: ['#b88464', '#c89c7c', '#d8b89c'], features: [inrolled, wavy] }
  hymenophore: { color: '#d8b898', attachment: subdecurrent, spacing: crowded }
  stipe: { height: 5, width: 1.7, colors: ['#e8dcc8', '#dcc4ac'] }
