id: hemimycena-cucullata
edition: full
sciName: Hemimycena cucullata
authority: "(Pers.) Singer"
family: Mycenaceae
order: Agaricales
synonyms: [Mycena cucullata, Hemimycena gypsea, Marasmiellus gypseus, Mycena gypsea, Trogia gypsea]
commonNames:
  en: []
  fr: [Mycène en capuchon]
  it: []
  de: [Gipsweißer Scheinhelmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 351
fruitingMonths: [6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Its edibility is unrecorded, and it resembles poisonous small white species; do not eat."
  fr: "Sa comestibilité est inconnue et elle ressemble à de petites espèces blanches toxiques ; à ne pas consommer."
description:
  en: >-
    Chalk white all over, it has a conical to bell-shaped cap of 1 to 2.5 cm that is opaque and barely lined. The narrow gills are unusually crowded for so small a bonnet. The slender, stiff stem is finely powdered and hairy at the base. It grows on woody debris and litter in summer and autumn. A microscope is needed to confirm it among similar white species.
  fr: >-
    Entièrement blanc de craie, elle porte un chapeau de 1 à 2,5 cm, conique à campanulé, opaque, à peine strié. Les lames, étroites, sont étonnamment serrées pour une si petite espèce. Pied grêle, raide, finement poudré, poilu à la base. Elle vient sur les débris ligneux et la litière, en été et en automne. Le microscope est nécessaire pour la confirmer parmi ses voisines blanches.
summary:
  en: ["Opaque, chalk-white bell", "Crowded, narrow gills", "Powdery white stem"]
  fr: ["Cloche opaque, blanc de craie", "Lames étroites et serrées", "Pied blanc poudré"]
lookAlikes:
  - id: hemimycena-lactea
    distinguishingFeature:
      en: "Smaller, with wider-set gills, on needle litter."
      fr: "Plus petite, à lames moins serrées, sur tapis d’aiguilles."
    reverseFeature:
      en: "Larger, with very crowded gills."
      fr: "Plus grande, à lames très serrées."
  - id: inocybe-geophylla
    distinguishingFeature:
      en: "A silky cap and gills that turn clay brown."
      fr: "Un chapeau soyeux et des lames devenant brun argile."
    reverseFeature:
      en: "Gills that stay pure white."
      fr: "Des lames qui restent blanc pur."
traits:
  hymenophore: [gills]
  cap-color: [white]
  host-tree: [oak, beech, hornbeam, chestnut, birch, other-broadleaf, alder, poplar, spruce, pine]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell, convex, umbonate]
  cap-margin: [plain, striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 1.8, colors: ['#ebe5d2','#f1eee4'] }
  hymenophore: { color: '#f1eee4', attachment: notched, spacing: crowded }
  stipe: { height: 4.5, width: 0.16, colors: ['#efece2'], mycelium: '#f1eee4' }
