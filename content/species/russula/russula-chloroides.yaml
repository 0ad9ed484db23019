id: russula-chloroides
edition: full
sciName: Russula chloroides
authority: "(Krombh.) Bres."
family: Russulaceae
order: Russulales
synonyms: [Russula delicula]
commonNames:
  en: [Blue Band Brittlegill]
  fr: [Russule à lames glauques]
  it: []
  de: [Schmalblättriger Weißtäubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1630
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Hard, with acrid gills, and not rated by the lists consulted."
  fr: "Dure, à lames âcres, et non évaluée par les listes consultées."
description:
  en: >-
    The whitish, funnel-shaped cap, 7 to 15 cm wide, stains ochre and usually carries some soil. Its narrow, crowded gills have a blue-green sheen, which often forms a thin band where they meet the short stem. There is no milk. The hard flesh smells fruity, then unpleasant. It grows under broadleaved trees and conifers, and belongs to a complex of very similar species.
  fr: >-
    Le chapeau blanchâtre, en entonnoir, de 7 à 15 cm, se tache d’ocre et porte d’ordinaire un peu de terre. Les lames, étroites et serrées, ont un reflet bleu-vert qui forme souvent un mince cerne au sommet du pied court. Pas de lait. La chair dure a une odeur fruitée puis désagréable. Elle vient sous feuillus et conifères, et appartient à un complexe d’espèces très proches.
summary:
  en: ["White funnel with no milk", "Narrow, crowded gills", "Blue-green band atop the stem"]
  fr: ["Entonnoir blanc sans lait", "Lames étroites et serrées", "Cerne bleu-vert en haut du pied"]
lookAlikes:
  - id: lactifluus-piperatus
    distinguishingFeature:
      en: "White milk and extremely crowded gills."
      fr: "Un lait blanc et des lames extrêmement serrées."
    reverseFeature:
      en: "No milk, and often a blue-green band."
      fr: "Pas de lait, et souvent un cerne bleu-vert."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown, yellow]
  host-tree: [oak, beech, hornbeam, spruce, pine]
  cap-surface: [dry]
  cap-diameter: [6-to-12, over-12]
  stipe-color: [white]
  stipe-width: [over-10]
  gill-color: [white]
  spore-print: [white]
  smell: [fruity, fishy, foul]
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
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: funnel, diameter: 11, colors: ['#dccca8', '#eee8d6'], features: [inrolled] }
  hymenophore: { color: '#e8ecdc', attachment: subdecurrent, spacing: crowded }
  stipe: { height: 4.5, width: 2.4, colors: ['#b4d4cc', '#f0ece0', '#f0ece0', '#e8e0cc'] }
