id: tricholoma-sciodes
edition: full
sciName: Tricholoma sciodes
authority: "(Pers.) C. Martín"
family: Tricholomataceae
order: Agaricales
synonyms: []
commonNames:
  en: [Beech Knight]
  fr: [Tricholome gris, Tricholome gris perfide]
  it: []
  de: [Schärflicher Ritterling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 562
fruitingMonths: [9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Bitter then acrid, it can cause stomach and bowel upsets within a few hours. It is picked by mistake for the edible grey knights."
  fr: "Amer puis âcre, il peut provoquer des troubles gastro-intestinaux en quelques heures. Il est ramassé par erreur pour les petits-gris comestibles."
description:
  en: >-
    This grey knight of beech woods has a dry cap of 4 to 8 cm with a blunt boss, darkly streaked or finely scaly and sometimes tinged violet. The greyish gills often have a pink cast, and their edges become dotted with black. The solid stem is pale grey and fibrous. The flesh smells earthy rather than mealy. It appears in autumn, usually in small groups.
  fr: >-
    Ce tricholome gris des hêtraies porte un chapeau sec de 4 à 8 cm, à mamelon obtus, vergeté de sombre ou finement squamuleux, parfois nuancé de violacé. Lames grisâtres, souvent à reflet rosé, dont l’arête se ponctue de noir. Pied plein, gris pâle, fibrilleux. Odeur terreuse et non farineuse. Il paraît en automne, d’ordinaire en petits groupes.
summary:
  en: ["Streaked grey cap with a blunt boss", "Gill edges dotted black", "Earthy smell, under beech"]
  fr: ["Chapeau gris vergeté à mamelon obtus", "Arête des lames ponctuée de noir", "Odeur terreuse, sous hêtres"]
lookAlikes:
  - id: tricholoma-atrosquamosum
    distinguishingFeature:
      en: "Distinct blackish scales and a peppery smell."
      fr: "Des écailles noirâtres nettes et une odeur poivrée."
    reverseFeature:
      en: "A mostly streaked cap and an earthy smell."
      fr: "Un chapeau surtout vergeté et une odeur terreuse."
  - id: tricholoma-terreum
    distinguishingFeature:
      en: "A felted cap and plain gill edges, under pines."
      fr: "Un chapeau feutré et des arêtes unies, sous les pins."
    reverseFeature:
      en: "Black-dotted gill edges, under beech."
      fr: "Des arêtes ponctuées de noir, sous les hêtres."
  - id: lyophyllum-decastes
    isExpertOnly: true
    distinguishingFeature:
      en: "A smooth cap and elastic flesh, usually in fused clumps; leave any that grows singly."
      fr: "Un chapeau lisse et une chair élastique, d’ordinaire en touffes soudées ; laissez les sujets isolés."
    reverseFeature:
      en: "A darkly streaked cap with a boss, and notched gills whose edges become dotted with black."
      fr: "Un chapeau mamelonné, vergeté de sombre, et des lames échancrées dont l’arête se ponctue de noir."
  - id: hygrophorus-marzuolus
    isExpertOnly: true
    distinguishingFeature:
      en: "Very thick, waxy, widely spaced gills, from late winter to spring."
      fr: "Des lames très épaisses, cireuses et espacées, de la fin de l’hiver au printemps."
    reverseFeature:
      en: "A streaked cap and thin, notched gills whose edges become dotted with black, in autumn."
      fr: "Un chapeau vergeté et des lames minces, échancrées, dont l’arête se ponctue de noir, en automne."
traits:
  hymenophore: [gills]
  cap-color: [gray, dark-brown]
  host-tree: [beech, oak, hornbeam]
  cap-surface: [fibrous, scaly, dry]
  cap-diameter: [under-6, 6-to-12]
  gill-color: [gray, white, pink]
  gill-spacing: [crowded, distant]
  smell: [foul, mild, radish]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [umbonate, convex, bell]
  stipe-width: [over-10, 3-to-10]
  stipe-position: [central]
  flesh-color: [white, gray]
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
  cap: { shape: umbonate, diameter: 6.5, colors: ['#5a5458','#847e80','#a29c9a'], fibrils: '#464044' }
  hymenophore: { color: '#d8d0cc', attachment: notched, edgeColor: '#a09a98' }
  stipe: { height: 7, width: 1.4, colors: ['#dedad4'], fibrils: '#aca6a2' }
