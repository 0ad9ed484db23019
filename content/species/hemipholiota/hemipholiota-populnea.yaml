id: hemipholiota-populnea
edition: full
sciName: Hemipholiota populnea
authority: "(Pers.) Bon"
family: Strophariaceae
order: Agaricales
synonyms: [Pholiota populnea, Dryophila destruens, Hemipholiota comosa, Myxocybe destruens, Pholiota comosa, Pholiota destruens]
commonNames:
  en: []
  fr: ["Pholiote destructrice"]
  it: []
  de: [Pappel-Schüppling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 182
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Bitter and tough, and not rated by the lists consulted."
  fr: "Amère et coriace, elle n’est pas évaluée par les listes consultées."
description:
  en: >-
    This massive mushroom typically bursts from the sawn ends of poplar logs. The dry, beige to pale brown cap, 6 to 20 cm wide, is covered in woolly whitish scales that also fringe its edge. The gills turn from pale to tobacco brown. The thick, hard stem is swollen at the base and shaggy below a fleeting ring. It fruits in autumn.
  fr: >-
    Cette espèce massive sort typiquement de la tranche des grumes de peuplier. Le chapeau sec, beige à brun clair, de 6 à 20 cm, est couvert de mèches laineuses blanchâtres qui frangent aussi la marge. Lames pâles puis tabac. Pied épais et dur, renflé à la base, pelucheux sous un anneau fugace. Elle fructifie en automne.
summary:
  en: ["Thick beige cap with woolly white scales", "Hard, swollen stem", "On cut poplar"]
  fr: ["Chapeau beige épais à mèches laineuses blanches", "Pied dur et renflé", "Sur peuplier coupé"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, white, yellow]
  host-tree: [poplar]
  flesh-color: [white, brown]
  cap-surface: [scaly, hairy]
  cap-diameter: [6-to-12, over-12]
  stipe-ring: [present, cobweb, absent]
  stipe-color: [white, brown]
  stipe-shape: [swollen, cylindrical, rooting]
  stipe-interior: [solid]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [brown, white]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [over-10]
  stipe-surface: [scaly]
  smell: [mild, fruity, foul]
  spore-print: [brown]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 13, colors: ['#b08e5e', '#cbb28a'], scales: '#eee7d6', scaleKind: coarse, features: [fringed] }
  hymenophore: { color: '#94744e', attachment: adnate, spacing: crowded }
  stipe: { height: 8, width: 2.8, colors: ['#e9e0cc', '#bfa27a'], shape: club, ring: zone, ringColor: '#e9e0cc', scales: '#eee7d6' }
