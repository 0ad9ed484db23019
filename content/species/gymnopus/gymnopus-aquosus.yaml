id: gymnopus-aquosus
edition: full
sciName: Gymnopus aquosus
authority: "(Bull.) Antonín & Noordel."
family: Omphalotaceae
order: Agaricales
synonyms: [Collybia aquosa, Agaricus aquosus]
commonNames:
  en: [Watery Toughshank]
  fr: [Collybie aqueuse]
  it: []
  de: [Früher Waldfreund-Rübling, Hellhütiger Waldfreundrübling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 669
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Not rated separately from the Russet Toughshank, which can upset the stomach; do not eat."
  fr: "Non évaluée séparément de la collybie des chênes, parfois indigeste ; à ne pas consommer."
description:
  en: >-
    An early, pale relative of the Russet Toughshank. The cap, 2 to 6 cm wide, is watery yellowish beige, lined nearly to the centre when moist, and dries almost white. The gills are whitish and crowded. The smooth, hollow stem ends in a distinct bulb with pinkish-ochre cords attached. It grows in broadleaf litter and at grassy wood edges, from May onwards.
  fr: >-
    Parente pâle et précoce de la collybie des chênes. Chapeau de 2 à 6 cm, beige jaunâtre, d’aspect imbu, strié presque jusqu’au centre par temps humide, blanchissant par le sec. Lames blanchâtres, serrées. Le pied, lisse et creux, se termine par un bulbe net, muni de cordons ocre rosé. Elle vient dès le mois de mai dans la litière des feuillus et sur les lisières herbeuses.
summary:
  en: ["Pale, translucently lined cap", "Bulbous base with pinkish cords", "Crowded whitish gills"]
  fr: ["Chapeau pâle strié par transparence", "Base bulbeuse à cordons rosés", "Lames blanchâtres serrées"]
lookAlikes:
  - id: gymnopus-dryophilus
    distinguishingFeature:
      en: "A more russet, barely lined cap and white cords at the base."
      fr: "Un chapeau plus roux, à peine strié, et des cordons blancs."
    reverseFeature:
      en: "A paler, lined cap and a bulb with pinkish cords."
      fr: "Un chapeau plus pâle, strié, et un bulbe à cordons rosés."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, yellow, white]
  host-tree: [oak, beech, hornbeam, chestnut, birch, other-broadleaf, alder, poplar, spruce, pine, grassland]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow, white, brown, orange]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [attached, free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex]
  cap-margin: [striate, plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 4, colors: ['#d0b078','#e6d6ae'], features: [striate, hygrophanous] }
  hymenophore: { color: '#eee8d4', attachment: notched, spacing: crowded }
  stipe: { height: 5.5, width: 0.35, colors: ['#e6d6a8','#d2a868'], shape: bulb, mycelium: '#dcb09c' }
