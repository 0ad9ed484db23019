id: cortinarius-mucifluoides
edition: full
sciName: Cortinarius mucifluoides
authority: "Rob. Henry"
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: []
  fr: []
  it: []
  de: [Falscher Langstieliger Schleimfuß]
  es: []
references: [dgfm-taxref, fongibase]
franceRecordCount: 314
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Not rated under this name, and its close relatives are of disputed worth. Do not eat."
  fr: "Non classé sous ce nom, et ses proches parents sont de valeur discutée. Ne pas consommer."
description:
  en: "Thick slime covers the conical to bossed, honey-brown or grey-brown cap, 3 to 8 cm wide, whose edge is smooth or only slightly wrinkled. The clay gills have paler edges. A lilac, glutinous sheath coats the stem, and the scratched base smells of honey. It occurs with beech and oak on acid ground; authors disagree on its separation from the wrinkled webcap."
  fr: "Un épais mucus couvre le chapeau conique à mamelonné, brun miel ou gris-brun, de 3 à 8 cm, à marge lisse ou peu ridée. Les lames argile ont l’arête plus pâle. Une gaine glutineuse lilas revêt le pied, dont la base grattée sent le miel. Sous hêtres et chênes, en sol acide ; sa séparation du cortinaire élevé est discutée."
summary:
  en: ["Slimy brown cap, barely wrinkled", "Slimy lilac stem", "Honey smell at the base"]
  fr: ["Chapeau brun visqueux, à peine ridé", "Pied lilas visqueux", "Odeur de miel à la base"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain, striate]
  spore-print: [brown]
  cap-color: [light-brown, dark-brown, olive, gray]
  host-tree: [oak, beech, chestnut, hornbeam, birch, spruce, pine]
  flesh-color: [white]
  cap-surface: [viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [purple, white]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid]
  gill-color: [brown, gray]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, bell, convex]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth, banded]
  smell: [fruity, mild]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 6, colors: ['#84643c', '#a0845c', '#b8a888'], features: [viscid] }
  hymenophore: { color: '#9c7850', attachment: adnate, edgeColor: '#dcd4c8' }
  stipe: { height: 9, width: 1.3, colors: ['#e8e4e0', '#c0b0d8', '#d0c4c8'], features: [viscid], ring: cortina }
