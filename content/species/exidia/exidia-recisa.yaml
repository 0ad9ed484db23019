id: exidia-recisa
edition: full
sciName: Exidia recisa
authority: "(Ditmar) Fr."
family: Auriculariaceae
order: Auriculariales
synonyms: []
commonNames:
  en: [Amber jelly]
  fr: []
  it: []
  de: [Kreisel-Drüsling]
  es: []
references: [dgfm-taxref, fongibase, fungid]
franceRecordCount: 146
fruitingMonths: [1, 2, 3, 4, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "A small jelly that the lists consulted do not rate. Do not eat it."
  fr: "Petite espèce gélatineuse non évaluée dans les listes consultées. Ne la mangez pas."
description:
  en: >-
    Amber to dark red-brown jellies, 1 to 3 cm across, shaped like small spinning tops and hanging by a short stalk. The fertile face is smooth, shiny and shallowly faceted, and the back is slightly rough. They become limp with age and dry to a dark film. Rows of them appear in mild, wet winter weather on dead willow twigs still attached to the tree.
  fr: >-
    Petites toupies gélatineuses de 1 à 3 cm, ambrées à brun-rouge sombre, suspendues par un court pédicelle. La face fertile est lisse, luisante, creusée de facettes peu profondes ; le revers est un peu rugueux. Elles s’affaissent avec l’âge et sèchent en une pellicule sombre. On les trouve en files, par temps d’hiver doux et humide, sur les rameaux morts de saule encore en place.
summary:
  en: ["Small, translucent amber tops", "Smooth, faceted face", "On willow twigs in winter"]
  fr: ["Petites toupies de gelée ambrée", "Face lisse à facettes", "Sur rameaux de saule en hiver"]
traits:
  hymenophore: [smooth]
  cap-color: [light-brown, dark-brown, orange]
  host-tree: [other-broadleaf, poplar]
  flesh-color: [brown]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [gelatinous]
  growth-form: [cushion, cup]
morphology: { form: cup, shape: top, width: 2.2, innerColor: '#96562a', outerColor: '#7c4a28', gloss: 0.9, waviness: 0.7, flesh: { color: '#a86c38' } }
