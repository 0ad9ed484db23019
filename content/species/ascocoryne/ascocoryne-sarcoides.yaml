id: ascocoryne-sarcoides
edition: full
sciName: Ascocoryne sarcoides
authority: "(Jacq.) J.W. Groves & D.E. Wilson"
family: Gelatinodiscaceae
order: Helotiales
synonyms: [Coryne sarcoides, Coryne dubia, Scleroderris majuscula]
commonNames:
  en: [Purple Jellydisc]
  fr: [Ascocoryne charnue]
  it: []
  de: [Fleischroter Gallertbecher, Violetter Gallertbecher]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 843
fruitingMonths: [1, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "A small jelly with no rating in the lists consulted."
  fr: "Petite espèce gélatineuse non évaluée dans les listes consultées."
description:
  en: >-
    Pinkish-purple, gelatinous lobes huddle in brain-like clusters a few centimetres across. These are the asexual stage; among them develop smooth, flat or wavy discs 5 to 15 mm wide, of the same colour. It grows on stumps and fallen trunks of beech and other broadleaved trees in autumn and early winter. When only discs are present, a microscope is needed to separate it from Ascocoryne cylichnium.
  fr: >-
    Des lobes gélatineux rose pourpré se pressent en amas cérébriformes de quelques centimètres. Il s’agit du stade asexué, au milieu duquel naissent des disques lisses, plans ou ondulés, de 5 à 15 mm, de même couleur. Elle pousse sur les souches et troncs tombés de hêtre et d’autres feuillus, en automne et en début d’hiver. Réduite aux disques, elle ne se sépare d’Ascocoryne cylichnium qu’au microscope.
summary:
  en: ["Pinkish-purple jelly", "Clustered lobes and small discs", "On dead broadleaved wood"]
  fr: ["Gelée rose pourpré", "Lobes et petits disques agglomérés", "Sur bois mort de feuillus"]
lookAlikes:
  - id: ombrophila-pura
    distinguishingFeature:
      en: "Larger, paler, translucent tops with a flat disc."
      fr: "Des toupies plus grosses, plus pâles, translucides, à disque plat."
    reverseFeature:
      en: "Small, deep pinkish-purple lobes and discs."
      fr: "De petits lobes et disques d’un rose pourpré soutenu."
traits:
  hymenophore: [smooth]
  cap-color: [purple, pink]
  host-tree: [beech, oak, birch, other-broadleaf]
  flesh-color: [purple]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [gelatinous]
  growth-form: [cushion, cup]
morphology: { form: cushion, shape: brain, width: 3, colors: ['#844468', '#a06080'], gloss: 0.8, flesh: { color: '#9c6482' } }
