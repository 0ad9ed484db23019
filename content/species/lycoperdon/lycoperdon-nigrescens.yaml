id: lycoperdon-nigrescens
edition: full
sciName: Lycoperdon nigrescens
authority: "(Pers.) Vittad."
family: Lycoperdaceae
order: Agaricales
synonyms: [Lycoperdon foetidum]
commonNames:
  en: [Dusky Puffball]
  fr: [Vesse-de-loup noircissante]
  it: []
  de: [Stinkender Stäubling]
  es: [Pedo de lobo]
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 687
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Only one list rates it edible, and its smell is off-putting. Do not eat it."
  fr: "Une seule liste la dit comestible, et son odeur rebute. Ne la consommez pas."
description:
  en: >-
    This dusky puffball, 2 to 5 cm across with a short base, is covered in blackish-brown spines 1 to 2 mm long that lean together in little pyramids. They fall to leave a net pattern on the pale brown skin. The young white flesh smells unpleasantly of gas and ripens to olive-brown powder. It grows on acid soil in conifer woods, heaths and poor grassland in summer and autumn.
  fr: >-
    Cette vesse sombre, de 2 à 5 cm, à base courte, est couverte d’aiguillons brun noirâtre de 1 à 2 mm, réunis en petites pyramides. Leur chute laisse un réseau sur la peau brun pâle. La jeune chair blanche a une odeur désagréable de gaz, puis se change en poudre brun olive. Elle pousse sur sol acide, dans les bois de conifères, les landes et les prés maigres, en été et en automne.
summary:
  en: ["Short blackish spines in pyramids", "Net pattern beneath them", "Unpleasant smell when cut"]
  fr: ["Courts aiguillons noirâtres en pyramides", "Réseau après leur chute", "Odeur désagréable à la coupe"]
lookAlikes:
  - id: lycoperdon-perlatum
    distinguishingFeature:
      en: "White to cream conical warts."
      fr: "Des aiguillons coniques blancs à crème."
    reverseFeature:
      en: "Blackish spines from the start, and a smell of gas."
      fr: "Des aiguillons noirâtres dès le début et une odeur de gaz."
traits:
  hymenophore: [enclosed]
  cap-color: [dark-brown, light-brown, black]
  host-tree: [spruce, pine, birch, oak, beech, grassland]
  flesh-color: [white, yellow, brown]
  cap-diameter: [under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [ball]
morphology: { form: ball, shape: pear, height: 4, width: 3.4, colors: ['#d2c2a0', '#a88e68'], ornament: warts, ornamentColor: '#40302a', matureColor: '#6c5c38', flesh: { color: '#f2eee2' } }
