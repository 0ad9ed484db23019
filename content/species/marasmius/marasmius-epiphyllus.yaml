id: marasmius-epiphyllus
edition: full
sciName: Marasmius epiphyllus
authority: "(Pers.) Fr."
family: Marasmiaceae
order: Agaricales
synonyms: [Androsaceus epiphyllus, Marasmius plantaginis, Marasmius squamula, Marasmius tenuiparietalis]
commonNames:
  en: [Leaf Parachute]
  fr: [Marasme des feuilles]
  it: []
  de: [Aderblättriger Schwindling, Runzeliger Schwindling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 372
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Too minute to have any food value."
  fr: "Trop minuscule pour avoir la moindre valeur alimentaire."
description:
  en: >-
    The milk-white cap, 3 to 10 mm wide, is flat, wrinkled and almost translucent. Its underside shows only a handful of shallow, often forked gills that look more like veins, with no collar. The thread-like stem is finely powdery and browns from the base. It grows on the stalks and ribs of fallen leaves, particularly ash and poplar, in wet woodland in summer and autumn.
  fr: >-
    Chapeau de 3 à 10 mm, blanc de lait, plat, ridé, presque translucide. Le dessous ne montre que quelques lames basses, souvent fourchues, semblables à des veines, sans collier. Le pied, filiforme et finement pruineux, brunit à partir de la base. Il pousse sur les pétioles et les nervures des feuilles tombées, de frêne et de peuplier notamment, dans les bois humides, en été et en automne.
summary:
  en: ["Tiny, flat white cap", "Sparse, vein-like gills", "On fallen leaf stalks"]
  fr: ["Minuscule chapeau blanc et plat", "Lames rares, en forme de veines", "Sur pétioles de feuilles mortes"]
lookAlikes:
  - id: marasmius-rotula
    distinguishingFeature:
      en: "Well-formed gills joined to a collar, and a black stem."
      fr: "Des lames bien formées, réunies en collier, et un pied noir."
    reverseFeature:
      en: "Vein-like gills with no collar."
      fr: "Des lames réduites à des veines, sans collier."
traits:
  hymenophore: [gills]
  cap-color: [white]
  host-tree: [other-broadleaf, poplar, oak, beech, hornbeam, chestnut, birch, alder]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [fleshy, leathery]
  gill-color: [white]
  gill-attachment: [attached, decurrent]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  cap-margin: [plain, striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 0.8, colors: ['#ebe5d4','#f0ece0'], features: [wrinkled] }
  hymenophore: { color: '#f0ece0', attachment: adnate, spacing: distant }
  stipe: { height: 2, width: 0.05, colors: ['#eee8da','#b08c60','#6c482c'] }
