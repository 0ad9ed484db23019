id: crinipellis-scabella
edition: full
sciName: Crinipellis scabella
authority: "(Alb. & Schwein.) Murrill"
family: Marasmiaceae
order: Agaricales
synonyms: [Agaricus scabellus, Crinipellis scabellus, Crinipellis corticalis, Crinipellis stipitaria, Marasmius stipitarius]
commonNames:
  en: [Hairy Parachute]
  fr: [Marasme des chaumes]
  it: []
  de: [Haarschwindling, Wiesen-Haarschwindling, Brauner Haarschwindling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets]
franceRecordCount: 596
fruitingMonths: [6, 7, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Minute and tough, of no use as food."
  fr: "Minuscule et coriace, sans usage alimentaire."
description:
  en: >-
    Easily missed among the grass, this parachute has a cap only 5 to 15 mm wide. Red-brown hairs lie flat on a cream ground, often in faint rings, around a dark central dot. The gills are whitish and well spaced, and the tough, brown stem is bristly throughout. It grows on dead grass stems and roots in dry turf and dunes, from summer to early winter.
  fr: >-
    Ce marasme passe inaperçu dans l’herbe : son chapeau ne mesure que 5 à 15 mm. Des poils brun-roux, couchés sur fond crème, y dessinent de vagues cercles autour d’un point central sombre. Lames blanchâtres, espacées ; pied brun, tenace, entièrement hirsute. Il vient sur les chaumes et les racines mortes de graminées, dans les pelouses sèches et les dunes, de l’été au début de l’hiver.
summary:
  en: ["Tiny cap with red-brown hairs", "Bristly brown stem", "On dead grass"]
  fr: ["Minuscule chapeau à poils roux", "Pied brun hirsute", "Sur graminées mortes"]
lookAlikes:
  - id: mycetinis-scorodonius
    distinguishingFeature:
      en: "A hairless cap and stem, and a garlic smell."
      fr: "Un chapeau et un pied glabres, une odeur d’ail."
    reverseFeature:
      en: "A hairy cap and stem, with no smell."
      fr: "Un chapeau et un pied poilus, sans odeur."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, white, orange]
  host-tree: [grassland]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [hairy, fibrous, zoned]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [leathery, fleshy]
  gill-color: [white]
  gill-attachment: [free, attached]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, funnel]
  cap-margin: [plain]
  stipe-width: [under-3]
  stipe-surface: [velvety, scaly]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 1.1, colors: ['#c8a070','#e6d8bc'], disc: '#6a3a20', fibrils: '#9c5c30', features: [hairy] }
  hymenophore: { color: '#ece4d0', attachment: free, spacing: distant }
  stipe: { height: 2.8, width: 0.1, colors: ['#946440','#5c3a24'], features: [velvety] }
