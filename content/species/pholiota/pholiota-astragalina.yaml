id: pholiota-astragalina
edition: full
sciName: Pholiota astragalina
authority: "(Fr.) Singer"
family: Strophariaceae
order: Agaricales
synonyms: [Pyrrhulomyces astragalinus, Dryophila astragalina, Flammula astragalina, Flammula laeticolor, Gymnopilus laeticolor]
commonNames:
  en: [Conifer Scalycap]
  fr: [Pholiote rouge abricot]
  it: []
  de: [Safranroter Schüppling, Safran-Schüppling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 652
fruitingMonths: [8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Very bitter; no list consulted rates it."
  fr: "Très amère ; aucune des listes consultées ne l’évalue."
description:
  en: >-
    The smooth, slightly greasy cap, 2 to 5 cm wide, is a glowing apricot to saffron red with a paler edge. The gills are yellow, then rusty. The pale yellowish stem has no ring, and the orange flesh slowly blackens where damaged. It grows singly or in small tufts on rotten conifer stumps, mainly in the mountains, in late summer and autumn.
  fr: >-
    Chapeau lisse, un peu gras, de 2 à 5 cm, d’un lumineux abricot à rouge safran, plus pâle au bord. Lames jaunes puis rouille. Pied jaunâtre pâle, sans anneau ; la chair orangée noircit lentement aux blessures. Isolée ou en petites touffes sur souches pourries de conifères, surtout en montagne, en fin d’été et en automne.
summary:
  en: ["Smooth apricot-red cap", "Blackens where damaged", "On conifer stumps"]
  fr: ["Chapeau lisse rouge abricot", "Noircit aux blessures", "Sur souches de conifères"]
lookAlikes:
  - id: hypholoma-lateritium
    distinguishingFeature:
      en: "Larger tufts with olive-grey gills, on broadleaf wood."
      fr: "Des touffes plus fortes à lames gris olive, sur feuillus."
    reverseFeature:
      en: "Yellow to rusty gills and blackening flesh."
      fr: "Des lames jaunes à rouille et une chair noircissante."
traits:
  hymenophore: [gills]
  flesh-color-change: [none, gray-black]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [orange, red, pink, yellow]
  host-tree: [spruce, pine]
  flesh-color: [orange-red, yellow]
  cap-surface: [dry, viscid]
  cap-diameter: [under-6]
  stipe-ring: [absent, cobweb]
  stipe-color: [yellow, orange, brown]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [hollow, solid]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [yellow, orange, brown]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild, chemical]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 4, colors: ['#d2602e', '#e08848', '#e8b878'] }
  hymenophore: { color: '#d4a650', attachment: adnate, spacing: crowded }
  stipe: { height: 6.5, width: 0.55, colors: ['#e9d698', '#cc9450'] }
  flesh: { color: '#e4a860' }
