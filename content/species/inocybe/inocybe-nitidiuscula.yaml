id: inocybe-nitidiuscula
edition: full
sciName: Inocybe nitidiuscula
authority: "(Britzelm.) Lapl."
family: Inocybaceae
order: Agaricales
synonyms: []
commonNames:
  en: []
  fr: [Inocybe à pied brunâtre rosé]
  it: []
  de: ["Frühlings-Risspilz"]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 325
fruitingMonths: [6, 7, 8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Presumed to contain muscarine; poisoning starts quickly, with sweating and drooling."
  fr: "Présumé contenir de la muscarine ; l’intoxication débute vite, par des sueurs et une salivation abondante."
description:
  en: >-
    The brown cap, 1.5 to 4 cm wide, is smooth on its small boss and finely fibrous towards the edge. The slender stem is flushed pinkish brown and powdered near the top, whitish at the base. The gills go from whitish to clay brown. It grows from early summer along tracks on chalky soil, especially with spruce, and cannot be named without a microscope.
  fr: >-
    Chapeau brun de 1,5 à 4 cm, lisse sur son petit mamelon, finement fibrilleux vers le bord. Le pied élancé est lavé de brun rosé et pruineux au sommet, blanchâtre à la base. Lames blanchâtres puis argile. Dès le début de l’été, le long des chemins en sol calcaire, surtout sous épicéas ; indéterminable sans microscope.
summary:
  en: ["Finely fibrous brown cap", "Slender stem, pinkish at the top"]
  fr: ["Chapeau brun finement fibrilleux", "Pied élancé, rosé au sommet"]
lookAlikes:
  - id: inocybe-flocculosa
    distinguishingFeature:
      en: "A fleecy cap and a stem with no pink."
      fr: "Un chapeau laineux et un pied sans rose."
    reverseFeature:
      en: "A smoother cap and a pinkish stem top."
      fr: "Un chapeau plus lisse et un sommet de pied rosé."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, dark-brown]
  host-tree: [spruce, pine, larch, beech, oak, hornbeam]
  flesh-color: [white, orange-red]
  cap-surface: [fibrous, dry]
  cap-diameter: [under-6]
  stipe-ring: [absent, cobweb]
  stipe-color: [red, white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, white, gray]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, bell, convex]
  cap-margin: [plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [foul]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: papillate, diameter: 2.8, colors: ['#704a2e', '#96704a'], fibrils: '#6a482c' }
  hymenophore: { color: '#ab9674', attachment: notched, spacing: medium }
  stipe: { height: 5.5, width: 0.4, colors: ['#cfa48c', '#dcc4aa', '#ece5d4'] }
