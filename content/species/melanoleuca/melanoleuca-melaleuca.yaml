id: melanoleuca-melaleuca
edition: full
sciName: Melanoleuca melaleuca
authority: "(Pers.) Murrill"
family: Tricholomataceae
order: Agaricales
synonyms: [Melanoleuca brevispora, Melanoleuca robertiana]
commonNames:
  en: [Bald Knight]
  fr: [Melanoleuca blanc et noir, Tricholome noir et blanc]
  it: []
  de: [Gemeiner Weichritterling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 387
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "The name covers several species that only specialists separate, and our sources give no edibility rating."
  fr: "Ce nom recouvre plusieurs espèces que seuls les spécialistes séparent, et nos sources n’en établissent pas la comestibilité."
description:
  en: >-
    The smooth cap, 3 to 8 cm wide, is dark brown when moist and paler when dry, flat with a low boss. Crowded, notched, white gills contrast sharply with it. The straight, slender stem is streaked grey-brown, and the soft flesh is pale, with little smell. It grows in grass and along woodland paths in autumn. Only a microscope separates it from neighbouring cavaliers.
  fr: >-
    Chapeau lisse de 3 à 8 cm, brun sombre quand il est imbu, plus pâle au sec, plan à mamelon bas. Les lames, blanches, serrées et échancrées, contrastent vivement avec lui. Pied droit, élancé, fibrillé de gris-brun ; chair molle, pâle, peu odorante. Dans l’herbe et le long des chemins forestiers, en automne. Seul le microscope le sépare des espèces voisines.
summary:
  en: ["Flat, dark brown cap with a boss", "Contrasting white gills", "Straight, streaked stem"]
  fr: ["Chapeau plan, brun sombre, mamelonné", "Lames blanches contrastantes", "Pied droit et fibrilleux"]
lookAlikes:
  - id: melanoleuca-polioleuca
    distinguishingFeature:
      en: "Dark brown flesh in the stem base; a microscope is needed to be sure."
      fr: "Une chair brun sombre à la base du pied ; seul le microscope tranche."
    reverseFeature:
      en: "Usually paler stem flesh, and no cystidia under the microscope."
      fr: "Une chair du pied d’ordinaire plus pâle, et pas de cystides au microscope."
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, gray, light-brown]
  host-tree: [grassland, spruce, pine, beech, oak]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  gill-color: [white]
  gill-spacing: [crowded]
  smell: [mild]
  stipe-color: [brown, gray, white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [umbonate, convex]
  stipe-width: [3-to-10]
  stipe-position: [central]
  flesh-color: [white, brown]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 6, colors: ['#3e3228','#5a4a3c','#72624f'] }
  hymenophore: { color: '#efece2', attachment: notched, spacing: crowded }
  stipe: { height: 6.5, width: 0.7, colors: ['#bcb09e','#968670'], shape: club, fibrils: '#74644f' }
