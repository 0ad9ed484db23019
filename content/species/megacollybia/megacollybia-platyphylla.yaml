id: megacollybia-platyphylla
edition: full
sciName: Megacollybia platyphylla
authority: "(Pers.) Kotl. & Pouzar"
family: Incertae sedis
order: Agaricales
synonyms: [Clitocybula platyphylla, Collybia platyphylla, Oudemansiella platyphylla, Tricholomopsis platyphylla, Collybia grammocephala]
commonNames:
  en: [Whitelaced Shank]
  fr: [Collybie à lames larges, Collybie à larges feuillets]
  it: []
  de: [Breitblättriger Rübling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 3890
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Once considered a poor edible, it is now listed as causing stomach and bowel upset within hours."
  fr: "Jadis tenu pour comestible médiocre, il est désormais classé comme responsable de troubles digestifs dans les heures qui suivent."
description:
  en: "Tough white cords, like bootlaces, run from the stem base through rotten wood and litter. The thin, grey-brown cap, 5 to 15 cm across, is streaked with radial fibres and splits in dry weather. Its whitish gills are very broad and well spaced, and the stem is pale and fibrous. It is common from May on stumps and buried wood, chiefly of broadleaved trees."
  fr: "De tenaces cordons blancs, semblables à des lacets, partent de la base du pied à travers le bois pourri et la litière. Le chapeau mince, gris-brun, de 5 à 15 cm, est rayé de fibrilles et se fend par temps sec. Lames blanchâtres très larges et espacées ; pied pâle, fibreux. Commune dès mai sur souches et bois enfoui, surtout de feuillus."
summary:
  en: ["White cords at the stem base", "Very broad, spaced gills", "Streaky grey-brown cap"]
  fr: ["Cordons blancs à la base du pied", "Lames très larges et espacées", "Chapeau gris-brun rayé"]
lookAlikes:
  - id: pluteus-cervinus
    distinguishingFeature:
      en: "Free, crowded gills that turn pink."
      fr: "Des lames libres et serrées, rosissantes."
    reverseFeature:
      en: "Attached whitish gills and white cords."
      fr: "Des lames blanchâtres échancrées et des cordons blancs."
  - id: tricholoma-portentosum
    distinguishingFeature:
      en: "A sticky cap, yellow tints and a floury smell, with no cords."
      fr: "Un chapeau visqueux, des reflets jaunes et une odeur de farine, sans cordons."
    reverseFeature:
      en: "A dry cap and white cords, on wood."
      fr: "Un chapeau sec et des cordons blancs, sur bois."
  - id: tricholoma-terreum
    distinguishingFeature:
      en: "A small, felted grey cap and greyish gills, under pines, with no cords."
      fr: "Un petit chapeau gris feutré et des lames grisâtres, sous les pins, sans cordons."
    reverseFeature:
      en: "A larger, streaky cap and white cords attached to wood."
      fr: "Un chapeau plus grand, rayé, et des cordons blancs reliés au bois."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [wood, soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [gray, light-brown, dark-brown]
  host-tree: [oak, beech, chestnut, hornbeam, birch, other-broadleaf, alder, spruce, pine]
  flesh-color: [white]
  cap-surface: [fibrous, dry, cracked]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-color: [white, gray, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  gill-color: [white]
  gill-spacing: [distant]
  cap-shape: [convex, umbonate, funnel]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 10, colors: ['#645848', '#847864', '#a09480'], fibrils: '#50463a' }
  hymenophore: { color: '#ece6d4', attachment: notched, spacing: distant }
  stipe: { height: 9, width: 1.5, colors: ['#e8e4d8', '#ccc4b0'], mycelium: '#f4f0e8', fibrils: '#b0a690' }
