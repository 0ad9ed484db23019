id: spathularia-flavida
edition: full
sciName: Spathularia flavida
authority: "Pers."
family: Cudoniaceae
order: Helotiales
synonyms: [Spathularia clavata, Spathularia flava]
commonNames:
  en: [Yellow fan]
  fr: [Spathulaire jaune]
  it: []
  de: [Dottergelber Spateling]
  es: []
references: [dgfm-taxref, fongibase, fungid, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 168
fruitingMonths: [6, 7, 8, 9, 10]
edibility: inedible
edibilityNote:
  en: "Small, rather tough and declining; not for the table."
  fr: "Petite, assez tenace et en raréfaction ; sans intérêt pour la table."
description:
  en: >-
    A flat, yellow, fan-shaped head, 1 to 3 cm wide and often wavy, runs down both sides of a paler stem, like a little spatula. The whole fungus is 3 to 8 cm tall, with soft, whitish flesh. It grows in troops and rings in the mossy needle litter of spruce and larch woods, mainly in the mountains, in summer and early autumn.
  fr: >-
    Une tête jaune, aplatie en éventail, large de 1 à 3 cm et souvent ondulée, descend des deux côtés d’un pied plus pâle, comme une petite spatule. L’ensemble mesure 3 à 8 cm ; la chair est tendre et blanchâtre. Elle pousse en troupes et en cercles dans les aiguilles moussues des bois d’épicéas et de mélèzes, surtout en montagne, en été et en début d’automne.
summary:
  en: ["Flat yellow head like a spatula", "Paler stem", "In mountain conifer litter"]
  fr: ["Tête jaune aplatie en spatule", "Pied plus pâle", "Dans les aiguilles, en montagne"]
lookAlikes:
  - id: cudonia-circinans
    distinguishingFeature:
      en: "A rounded, cream, cap-like head."
      fr: "Une tête crème, arrondie en chapeau."
    reverseFeature:
      en: "A flat, upright yellow head."
      fr: "Une tête jaune, plate et verticale."
traits:
  hymenophore: [smooth]
  cap-color: [yellow, white]
  host-tree: [spruce, larch, pine]
  flesh-color: [white, yellow]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  growth-form: [club]
morphology: { form: club, shape: tongue, height: 5, width: 2, color: '#e4c454', stipeColor: '#eadfb8', flesh: { color: '#eee6c8' } }
