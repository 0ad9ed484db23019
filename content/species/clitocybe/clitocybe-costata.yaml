id: clitocybe-costata
edition: full
sciName: Clitocybe costata
authority: "Kühner & Romagn."
family: Tricholomataceae
order: Agaricales
synonyms: [Infundibulicybe costata, Clitocybe incilis]
commonNames:
  en: []
  fr: [Clitocybe côtelé]
  it: []
  de: [Kerbrandiger Trichterling]
  es: []
references: [dgfm-taxref, fongibase, taxref-v18, uib-bolets]
franceRecordCount: 542
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Eaten locally, but only one of our sources rates it edible, and it resembles the poisonous Paralysis Funnel."
  fr: "Consommé localement, il n’est donné comestible que par une de nos sources et ressemble au clitocybe à bonne odeur, très toxique."
description:
  en: >-
    The thin, matt funnel, 3 to 7 cm wide, is ochre to tan with a wavy edge marked by short ribs, and usually lacks a boss. Whitish to cream gills run down a stem about as dark as the cap and streaked with pale fibres. It smells faintly of bitter almond. It grows in summer and autumn under conifers and broadleaved trees, often beside paths.
  fr: >-
    Entonnoir mince et mat de 3 à 7 cm, ocre à brun clair, ordinairement sans mamelon, à marge ondulée et marquée de courtes côtes. Lames blanchâtres à crème, décurrentes sur un pied à peu près concolore au chapeau, rayé de fibrilles pâles. Faible odeur cyanique. En été et en automne sous conifères et feuillus, souvent au bord des chemins.
summary:
  en: ["Tan funnel with a ribbed, wavy edge", "Stem as dark as the cap", "Faint almond smell"]
  fr: ["Entonnoir ocre à marge côtelée et ondulée", "Pied concolore au chapeau", "Faible odeur d’amande"]
lookAlikes:
  - id: paralepistopsis-amoenolens
    distinguishingFeature:
      en: "A fleshier, shallower cap and a strong jasmine scent."
      fr: "Un chapeau plus charnu, moins creux, et un fort parfum de jasmin."
    reverseFeature:
      en: "A thin, deep funnel with a ribbed edge."
      fr: "Un entonnoir mince et profond à marge côtelée."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, orange]
  host-tree: [pine, spruce, oak, beech]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  gill-color: [white]
  gill-spacing: [crowded, distant]
  smell: [aniseed, mild, fruity]
  stipe-color: [brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-attachment: [decurrent]
  cap-shape: [funnel]
  stipe-width: [3-to-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [striate, plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: funnel, diameter: 5, colors: ['#a87c50','#c29c6e','#ceae84'], features: [wavy,grooved] }
  hymenophore: { color: '#ebe0c8', attachment: decurrent }
  stipe: { height: 4, width: 0.65, colors: ['#bc966c'], fibrils: '#dcc8a8', mycelium: '#f0ece0' }
