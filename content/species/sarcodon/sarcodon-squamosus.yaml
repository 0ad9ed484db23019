id: sarcodon-squamosus
edition: full
sciName: Sarcodon squamosus
authority: "(Schaeff.) Quél."
family: Thelephoraceae
order: Thelephorales
synonyms: [Sarcodon squamosum]
commonNames:
  en: [Scaly Tooth]
  fr: []
  it: []
  de: [Kiefern-Habichtspilz]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 19
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Accepted only with reservations by one list, and more valued by dyers than by cooks. Do not eat it."
  fr: "Admis avec réserves par une seule liste, et plus prisé des teinturiers que des cuisiniers. Ne le consommez pas."
description:
  en: >-
    The fleshy cap, 6 to 18 cm across, stays convex or flat with a long-inrolled margin, and is covered in blackish-brown, rather flat scales on a dark ground. Short, crowded, greyish spines run onto a stem that narrows and is paler at the base. The flesh is whitish, with a spicy smell. It grows in dry, sandy pine woods among lichens and heather, in autumn.
  fr: >-
    Le chapeau charnu, de 6 à 18 cm, reste convexe ou plan, à marge longtemps enroulée ; il est couvert d’écailles brun-noir assez appliquées, sur fond sombre. Des aiguillons courts, serrés et grisâtres descendent sur un pied atténué et plus pâle à la base. La chair blanchâtre a une odeur épicée. Il pousse en automne dans les pinèdes sèches et sablonneuses, parmi les lichens et la callune.
summary:
  en: ["Dark cap with blackish scales", "Short, greyish spines", "In sandy pine woods"]
  fr: ["Chapeau sombre à écailles noirâtres", "Aiguillons courts, grisâtres", "Dans les pinèdes sablonneuses"]
traits:
  hymenophore: [spines]
  cap-color: [dark-brown, black, light-brown]
  host-tree: [pine]
  flesh-color: [white, brown, gray]
  cap-diameter: [6-to-12, over-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [cap-and-stem]
  cap-surface: [scaly]
  stipe-position: [central]
morphology: { form: gilled, cap: { shape: flat, diameter: 12, colors: ['#60483a', '#8c7058'], scales: '#30241f', scaleKind: coarse, features: [inrolled] }, hymenophore: { kind: spines, color: '#a09888', attachment: decurrent }, stipe: { height: 6.5, width: 2.3, colors: ['#9c8870', '#c8bca6'], shape: tapering }, flesh: { color: '#e4dccb' } }
