id: singerocybe-phaeophthalma
edition: full
sciName: Singerocybe phaeophthalma
authority: "(Pers.) Harmaja"
family: Tricholomataceae
order: Agaricales
synonyms: [Clitocybe phaeophtalma, Clitocybe phaeophthalma, Clitocybe fritilliformis, Clitocybe hydrogramma]
commonNames:
  en: [Chicken Run Funnel]
  fr: [Clitocybe à odeur de poulailler]
  it: []
  de: [Ranziger Trichterling, Bitterlicher Trichterling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 900
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Bitter, and reported to contain muscarine, which causes sweating, salivation and a slow pulse within about 2 hours."
  fr: "Amer, il contiendrait de la muscarine, qui provoque sueurs, salivation et ralentissement du cœur dans les 2 heures environ."
description:
  en: >-
    A sour, rancid smell, likened to a henhouse or wet feathers, marks this small, pale funnel. The cap, 2 to 6 cm wide, is greyish beige and lined when moist, drying to ivory around a darker centre. Whitish gills run down a slim stem with a woolly base. It troops in broadleaved litter, especially beech on lime. Swollen cells in the cap skin confirm it under the microscope.
  fr: >-
    Une odeur aigre et rance, de poulailler ou de plumes mouillées, signale ce petit clitocybe pâle. Chapeau de 2 à 6 cm, beige grisâtre et strié à l’état imbu, ivoire au sec autour d’un œil plus sombre. Lames blanchâtres, décurrentes ; pied grêle à base laineuse. En troupes sous feuillus, surtout en hêtraie calcaire. Au microscope, les cellules renflées du revêtement le confirment.
summary:
  en: ["Rancid, henhouse smell", "Pale funnel with a darker eye", "In broadleaved litter"]
  fr: ["Odeur rance de poulailler", "Entonnoir pâle à œil plus sombre", "Dans la litière de feuillus"]
lookAlikes:
  - id: infundibulicybe-gibba
    distinguishingFeature:
      en: "A pinkish-buff, unlined cap and a pleasant almond smell."
      fr: "Un chapeau beige rosé, non strié, et une agréable odeur d’amande."
    reverseFeature:
      en: "A greyish cap, lined when moist, and a rancid smell."
      fr: "Un chapeau grisâtre, strié à l’humidité, et une odeur rance."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown, gray]
  host-tree: [beech, oak, hornbeam, other-broadleaf, spruce]
  cap-surface: [dry]
  cap-diameter: [under-6]
  gill-color: [white, gray]
  gill-spacing: [distant, crowded]
  smell: [foul]
  stipe-color: [white, brown, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-attachment: [decurrent]
  cap-shape: [funnel]
  stipe-width: [3-to-10, under-3]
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
  cap: { shape: funnel, diameter: 4, colors: ['#a08e72','#d4c8b0','#e2dac6'], features: [striate] }
  hymenophore: { color: '#e6dfcc', attachment: decurrent }
  stipe: { height: 4, width: 0.45, colors: ['#d4c8b0'], mycelium: '#f0ece2' }
