id: russula-delica
edition: full
sciName: Russula delica
authority: "Fr."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Milk White Brittlegill]
  fr: [Russule faux-lactaire, Russule sans lait]
  it: []
  de: [Breitblättriger Weißtäubling, Gemeiner Weiß-Täubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 1369
fruitingMonths: [7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked but poor, with hard flesh. The large white milkcaps that resemble it are acrid and upset the stomach."
  fr: "Comestible médiocre, à cuire, de chair dure. Les grands lactaires blancs qui lui ressemblent sont âcres et indigestes."
description:
  en: >-
    It pushes up under a load of earth and leaves, opening into a dirty white funnel 8 to 18 cm wide that stains ochre. The whitish, fairly spaced gills run a little down a very short, hard stem and give no milk. The smell is fruity at first, later fishy. It grows under broadleaved trees and conifers, preferring dry, chalky soil.
  fr: >-
    Elle sort en soulevant terre et feuilles, puis s’ouvre en un entonnoir blanc sale de 8 à 18 cm, taché d’ocre. Les lames blanchâtres, assez espacées, descendent un peu sur un pied très court et dur, et ne donnent aucun lait. L’odeur, d’abord fruitée, rappelle ensuite le poisson. Elle vient sous feuillus et conifères, de préférence sur sol sec et calcaire.
summary:
  en: ["Earth-covered white funnel", "Spaced gills with no milk", "Very short, hard stem"]
  fr: ["Entonnoir blanc couvert de terre", "Lames espacées, sans lait", "Pied très court et dur"]
lookAlikes:
  - id: amanita-virosa
    distinguishingFeature:
      en: "Free gills, a long, shaggy stem and a sac at the base."
      fr: "Des lames libres, un long pied pelucheux et une volve en sac."
    reverseFeature:
      en: "A hard funnel on a very short, brittle stem with no ring or sac."
      fr: "Un entonnoir dur sur un pied très court et cassant, sans anneau ni volve."
  - id: lactifluus-vellereus
    distinguishingFeature:
      en: "White milk and a fleecy cap."
      fr: "Un lait blanc et un chapeau laineux."
    reverseFeature:
      en: "Gills that give no milk when cut."
      fr: "Des lames sans lait à la coupure."
  - id: russula-chloroides
    distinguishingFeature:
      en: "Narrow, crowded gills and often a blue-green band atop the stem."
      fr: "Des lames étroites, serrées, et souvent un cerne bleu-vert en haut du pied."
    reverseFeature:
      en: "Broader, more widely spaced gills."
      fr: "Des lames plus larges et plus espacées."
  - id: leucocybe-connata
    distinguishingFeature:
      en: "Tufts of long, fibrous stems."
      fr: "Des touffes de longs pieds fibreux."
    reverseFeature:
      en: "A single, short stem that snaps like chalk."
      fr: "Un pied isolé, court, cassant comme la craie."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown]
  host-tree: [oak, beech, pine, spruce, hornbeam]
  cap-surface: [dry]
  cap-diameter: [6-to-12, over-12]
  stipe-color: [white]
  stipe-width: [over-10]
  gill-color: [white]
  spore-print: [white]
  smell: [fruity, fishy]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 13, colors: ['#d8c8a4', '#ece4d0'], features: [inrolled], mottle: '#b89c6c' }
  hymenophore: { color: '#eee8d4', attachment: subdecurrent, spacing: medium }
  stipe: { height: 5, width: 3, colors: ['#f0ece0'] }
