id: tremella-aurantia
edition: full
sciName: Tremella aurantia
authority: "Schwein."
family: Tremellaceae
order: Tremellales
synonyms: [Tremella australiensis]
commonNames:
  en: []
  fr: []
  it: []
  de: [Oranger Schichtpilz-Zitterling]
  es: []
references: [dgfm-taxref, fongibase]
franceRecordCount: 303
fruitingMonths: [1, 2, 3, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Not rated in the European lists consulted. Do not eat it."
  fr: "Non évaluée dans les listes européennes consultées. Ne la consommez pas."
description:
  en: >-
    A yellow-orange mass of folded, leafy lobes, 3 to 10 cm across, with a rather matt, frosted surface. The jelly is firm, with whitish fibres inside, and keeps its shape as it dries. It is a parasite of the hairy curtain crust, whose brackets are nearly always beside it, on dead oak, beech and other broadleaved wood, mainly in autumn and winter.
  fr: >-
    Masse jaune orangé de lobes plissés et foliacés, de 3 à 10 cm, à surface plutôt mate, comme givrée. La gelée est ferme, parcourue de fibres blanchâtres, et garde sa forme en séchant. Elle parasite la stérée hirsute, dont les chapeaux l’accompagnent presque toujours, sur le bois mort de chêne, de hêtre et d’autres feuillus, surtout en automne et en hiver.
summary:
  en: ["Matt, yellow-orange jelly lobes", "Keeps its shape when dry", "Beside small hairy brackets"]
  fr: ["Lobes gélatineux jaune orangé, mats", "Garde sa forme au sec", "À côté de petites consoles hirsutes"]
lookAlikes:
  - id: tremella-mesenterica
    distinguishingFeature:
      en: "Shiny, softer lobes, beside a flat crust rather than brackets."
      fr: "Des lobes luisants, plus mous, près d’une croûte plate et non de consoles."
    reverseFeature:
      en: "Matt lobes among the brackets of the hairy curtain crust."
      fr: "Des lobes mats parmi les chapeaux de la stérée hirsute."
traits:
  hymenophore: [smooth]
  cap-color: [yellow, orange]
  host-tree: [oak, beech, hornbeam, birch, other-broadleaf]
  flesh-color: [yellow, white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood, fungus]
  clustering: [single, tufted]
  flesh-texture: [gelatinous]
  growth-form: [cushion]
morphology: { form: cushion, shape: leafy, width: 7, colors: ['#e09a28', '#eab848'], gloss: 0.25, flesh: { color: '#ecca74' } }
