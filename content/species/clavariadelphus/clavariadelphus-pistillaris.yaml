id: clavariadelphus-pistillaris
edition: full
sciName: Clavariadelphus pistillaris
authority: "(L.) Donk"
family: Clavariadelphaceae
order: Gomphales
synonyms: [Clavaria pistillaris, Clavariella pistillaris]
commonNames:
  en: ["Giant Club", "Common club coral"]
  fr: [Clavaire en pilon, Clavaire en massue]
  it: []
  de: [Große Herkuleskeule, Herkuleskeule, Herkules-Riesenkeule]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 683
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Spongy and often bitter, with no rating in the lists consulted. Do not eat it."
  fr: "Spongieuse et souvent amère, non évaluée dans les listes consultées. Ne la consommez pas."
description:
  en: >-
    A stout, unbranched club, 8 to 25 cm tall and 2 to 6 cm thick, rounded at the top and wrinkled lengthwise with age. It is pale yellow, then ochre to cinnamon, often tinged lilac below. The white flesh is soft and spongy and turns purplish brown when cut. It grows singly or in groups in beech and oak woods on chalky soil, in autumn.
  fr: >-
    Massue simple et robuste, haute de 8 à 25 cm pour 2 à 6 cm d’épaisseur, arrondie au sommet et ridée en long avec l’âge. Jaune pâle puis ocre à cannelle, elle est souvent teintée de lilas vers le bas. La chair blanche, molle et spongieuse, devient brun violacé à la coupe. Elle pousse isolée ou en groupes dans les hêtraies et chênaies calcaires, en automne.
summary:
  en: ["Large ochre club with a rounded top", "Spongy white flesh that browns", "Under beech on chalk"]
  fr: ["Grande massue ocre à sommet arrondi", "Chair blanche spongieuse, brunissante", "Sous hêtres, sur calcaire"]
lookAlikes:
  - id: macrotyphula-fistulosa
    distinguishingFeature:
      en: "A hollow club under 1 cm thick, on twigs."
      fr: "Une massue creuse de moins de 1 cm d’épaisseur, sur brindilles."
    reverseFeature:
      en: "A solid club several centimetres thick, on soil."
      fr: "Une massue pleine, épaisse de plusieurs centimètres, au sol."
traits:
  hymenophore: [smooth]
  cap-color: [yellow, light-brown, orange]
  host-tree: [beech, oak]
  flesh-color: [white, brown]
  cap-diameter: [over-12, 6-to-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [club]
morphology: { form: club, shape: club, height: 15, width: 4, color: '#c99c56', stipeColor: '#b08a6c', flesh: { color: '#eee8d8', changeColor: '#a98672' } }
