id: tremella-mesenterica
edition: full
sciName: Tremella mesenterica
authority: "Retz."
family: Tremellaceae
order: Tremellales
synonyms: [Tremella lutescens]
commonNames:
  en: [Yellow Brain]
  fr: [Trémelle mésentérique]
  it: []
  de: [Goldgelber Zitterling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 2515
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Almost all water; the lists disagree, and it has no value as food."
  fr: "Faite presque uniquement d’eau ; les listes divergent, et elle n’a aucune valeur alimentaire."
description:
  en: >-
    A shiny, golden-yellow jelly, 2 to 8 cm across, folded into soft, brain-like lobes. It fades almost to white in prolonged rain and shrivels to a small, hard, orange crust when dry. It feeds on Peniophora crust fungi on dead branches of oak, hazel, hornbeam and gorse, often still attached. It occurs all year but is most conspicuous in winter.
  fr: >-
    Gelée luisante, jaune d’or, de 2 à 8 cm, plissée en lobes mous et cérébriformes. Elle pâlit presque jusqu’au blanc sous les pluies prolongées et se ratatine au sec en une petite croûte orange et dure. Elle parasite des Peniophora sur les branches mortes, souvent encore en place, de chêne, de noisetier, de charme et d’ajonc. Présente toute l’année, elle se remarque surtout en hiver.
summary:
  en: ["Shiny, golden, folded jelly", "Shrivels when dry", "On dead branches"]
  fr: ["Gelée dorée, luisante et plissée", "Se ratatine au sec", "Sur branches mortes"]
traits:
  hymenophore: [smooth]
  cap-color: [yellow, orange, white]
  host-tree: [oak, hornbeam, beech, other-broadleaf, birch]
  flesh-color: [yellow]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood, fungus]
  clustering: [single, tufted]
  flesh-texture: [gelatinous]
  growth-form: [cushion]
morphology: { form: cushion, shape: leafy, width: 6, colors: ['#e5981c', '#ecb62e'], gloss: 0.8, flesh: { color: '#e8b23c' } }
