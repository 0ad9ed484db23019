id: craterellus-cornucopioides
edition: full
sciName: Craterellus cornucopioides
authority: "(L.) Pers."
family: Cantharellaceae
order: Cantharellales
synonyms: [Cantharellus cornucopioides, Craterella nigrescens, Helvella punctata, Merulius pezizoides]
commonNames:
  en: [Horn of Plenty, Black Trumpet]
  fr: ["Trompette de la mort", "Trompette des morts", "Corne d’abondance"]
  it: [Trombetta dei morti]
  de: [Totentrompete, Herbsttrompete, Toten-Trichterling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1539
fruitingMonths: [8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "An aromatic edible, cooked fresh or dried. Split each trumpet to clean it, discard slimy black ones, and eat moderate portions."
  fr: "Comestible aromatique, à cuire frais ou séché. Fendez chaque trompette pour la nettoyer, jetez celles qui sont noires et visqueuses, et restez modéré sur les portions."
description:
  en: >-
    A thin trumpet, 3 to 8 cm wide and hollow right down to the base. The inside is finely scaly, black when wet and grey-brown when dry; the outside is ash grey and smooth or faintly wrinkled. The flesh is thin, dark and pleasantly aromatic. Hard to spot among dead leaves, it grows in dense groups under beech, oak and hornbeam in autumn, especially on clay.
  fr: >-
    Mince trompette de 3 à 8 cm de large, creuse jusqu’à la base. L’intérieur, finement pelucheux, est noir par temps humide et brun-gris par temps sec ; l’extérieur, gris cendré, est lisse ou à peine ridé. La chair, mince et sombre, est agréablement aromatique. Difficile à repérer dans les feuilles mortes, elle vient en troupes denses sous hêtres, chênes et charmes, en automne, surtout sur argile.
summary:
  en: ["Blackish trumpet, hollow to the base", "Smooth, ash-grey outer face", "In troops among dead leaves"]
  fr: ["Cornet noirâtre, creux jusqu’à la base", "Face externe lisse, gris cendré", "En troupes dans les feuilles mortes"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: craterellus-cinereus
    distinguishingFeature:
      en: "Distinct, forked grey ridges."
      fr: "Des plis gris nets et fourchus."
    reverseFeature:
      en: "A smooth or barely wrinkled outer face."
      fr: "Une face externe lisse ou à peine ridée."
traits:
  hymenophore: [smooth]
  cap-color: [black, gray, dark-brown]
  host-tree: [beech, oak, hornbeam, chestnut]
  flesh-color: [gray]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  growth-form: [cap-and-stem]
morphology: { form: gilled, cap: { shape: trumpet, diameter: 5.5, colors: ['#24201f', '#3c3430'], scales: '#2a2624', features: [wavy] }, hymenophore: { kind: smooth, color: '#868488', attachment: decurrent }, stipe: { height: 7, width: 1.2, colors: ['#6c6a6e', '#302c2c'], shape: tapering }, flesh: { color: '#77726e' } }
