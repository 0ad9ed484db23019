id: collybiopsis-ramealis
edition: full
sciName: Collybiopsis ramealis
authority: "(Bull.) Millsp."
family: Omphalotaceae
order: Agaricales
synonyms: [Marasmiellus ramealis, Agaricus ramealis, Gymnopus ramealis, Marasmius ramealis, Marasmius amadelphus]
commonNames:
  en: [Twig Parachute]
  fr: [Marasme des rameaux]
  it: []
  de: [Ast-Schwindling, Ästchen-Zwergschwindling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 2978
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Too small and tough to have any use in the kitchen."
  fr: "Trop petit et trop tenace pour avoir un usage en cuisine."
description:
  en: >-
    Dozens of little cream caps, 0.5 to 1.5 cm wide, line dead twigs and bramble stems. They are matt, slightly wrinkled and often pinkish brown in the middle. The whitish gills are fairly distant. The short, curved stem is scurfy, pale at the top and reddish brown at the base. Odourless and very common, it shrivels in dry spells and revives with rain.
  fr: >-
    Des dizaines de petits chapeaux crème, de 0,5 à 1,5 cm, s’alignent sur les brindilles et les tiges de ronce mortes. Ils sont mats, un peu ridés, souvent brun rosé au centre. Lames blanchâtres, assez espacées. Pied court, arqué, furfuracé, pâle au sommet et brun-roux à la base. Inodore et très commun, il se ratatine par temps sec et revit à la pluie.
summary:
  en: ["Little cream caps crowding dead twigs", "Short, curved, scurfy stem", "Reddish stem base"]
  fr: ["Petits chapeaux crème en nombre sur les brindilles", "Pied court, arqué, furfuracé", "Base du pied roussâtre"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [white, pink, light-brown]
  host-tree: [other-broadleaf, oak, beech, hornbeam, birch, chestnut, spruce, pine]
  cap-surface: [dry]
  cap-diameter: [under-6]
  gill-color: [white, pink]
  gill-spacing: [distant]
  smell: [mild]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-attachment: [attached]
  cap-shape: [convex]
  stipe-width: [under-3]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [leathery, fleshy]
  substrate: [wood]
  clustering: [single, tufted]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain, striate]
  stipe-surface: [scaly, smooth]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 1.1, colors: ['#d2b49a','#ebe0ce'], features: [wrinkled] }
  hymenophore: { color: '#ece3d2', attachment: adnate, spacing: distant }
  stipe: { height: 1.4, width: 0.11, colors: ['#ebe2d0','#d0b092','#a87452'], scales: '#eee8da' }
