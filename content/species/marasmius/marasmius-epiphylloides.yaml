id: marasmius-epiphylloides
edition: full
sciName: Marasmius epiphylloides
authority: "(Rea) Sacc. & Trotter"
family: Marasmiaceae
order: Agaricales
synonyms: [Androsaceus epiphylloides, Androsaceus hederae]
commonNames:
  en: [Ivy Parachute]
  fr: [Marasme du lierre]
  it: []
  de: [Efeublatt-Schwindling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 252
fruitingMonths: [1, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "A few millimetres wide, and of no use as food."
  fr: "Large de quelques millimètres, sans usage alimentaire."
description:
  en: >-
    Found only on dead ivy leaves, this is one of the smallest parachutes. The white, membranous cap measures 2 to 6 mm and is slightly wrinkled. Beneath it are just a few gills, often reduced to low veins. The hair-thin stem is white above and brownish below, and rises straight from the leaf. It appears in damp, shaded places in autumn and mild winters.
  fr: >-
    Strictement lié aux feuilles mortes de lierre, c’est l’un des plus petits marasmes. Le chapeau, blanc, membraneux, un peu ridé, mesure 2 à 6 mm. Il ne couvre que quelques lames, souvent réduites à des veines. Le pied, capillaire, blanc en haut et brunâtre en bas, sort directement de la feuille. On le rencontre dans les lieux frais et ombragés, en automne et pendant les hivers doux.
summary:
  en: ["Only on dead ivy leaves", "Minute white cap", "A few vein-like gills"]
  fr: ["Uniquement sur feuilles mortes de lierre", "Minuscule chapeau blanc", "Quelques lames en forme de veines"]
lookAlikes:
  - id: marasmius-epiphyllus
    distinguishingFeature:
      en: "Slightly larger, on the leaf stalks of ash, poplar and other trees."
      fr: "Un peu plus grand, sur les pétioles de frêne, de peuplier et d’autres arbres."
    reverseFeature:
      en: "Confined to ivy leaves."
      fr: "Limité aux feuilles de lierre."
traits:
  hymenophore: [gills]
  cap-color: [white]
  host-tree: [other-broadleaf, oak, beech, hornbeam, chestnut, birch, alder, poplar]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy, leathery]
  gill-color: [white]
  gill-attachment: [attached]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex]
  cap-margin: [plain, striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 0.5, colors: ['#e9e2d0','#f0ece0'], features: [wrinkled] }
  hymenophore: { color: '#f0ece0', attachment: adnate, spacing: distant }
  stipe: { height: 1.2, width: 0.04, colors: ['#eee8da','#8c6844'] }
