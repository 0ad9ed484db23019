id: auricularia-auricula-judae
edition: full
sciName: Auricularia auricula-judae
authority: "(Bull.) Wettst."
family: Auriculariaceae
order: Auriculariales
synonyms: [Hirneola auricula-judae, Auricularia sambuci, Auricularia sambucina]
commonNames:
  en: [Jelly Ear]
  fr: ["Oreille de Judas", "Oreille du diable"]
  it: ["Orecchio di Giuda"]
  de: [Judasohr]
  es: [Oreja de Judas]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 1482
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "Eaten cooked, fresh or dried, for its crunch. Large or repeated helpings may affect blood clotting; soak dried ones briefly and cook them at once."
  fr: "Se mange cuite, fraîche ou séchée, pour son croquant. En quantité ou de façon répétée, elle peut agir sur la coagulation ; réhydratez-la brièvement et cuisez-la aussitôt."
description:
  en: >-
    A rubbery, translucent, red-brown ear, 3 to 10 cm across, hanging from wood with its hollow side down. The outside is finely downy; the inside is smooth, shiny and folded into veins. It dries hard and dark, then swells again after rain. It grows in groups on dead or dying branches, above all of elder, and can be found all year, especially in the cool months.
  fr: >-
    Oreille élastique et translucide, brun-rouge, de 3 à 10 cm, suspendue au bois, le creux tourné vers le bas. L’extérieur est finement velouté ; l’intérieur, lisse et luisant, est plissé de veines. Elle durcit et noircit au sec, puis regonfle à la pluie. Elle pousse en groupes sur les branches mortes ou dépérissantes, surtout de sureau, toute l’année et plus encore en saison fraîche.
summary:
  en: ["Rubbery, red-brown ear shape", "Downy outside, veined inside", "Mostly on elder"]
  fr: ["Forme d’oreille élastique, brun-rouge", "Veloutée dehors, veinée dedans", "Surtout sur sureau"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: auricularia-mesenterica
    distinguishingFeature:
      en: "Tiered brackets with a hairy, grey-zoned top."
      fr: "Des consoles étagées à dessus hirsute, zoné de gris."
    reverseFeature:
      en: "Separate, unzoned, finely downy ears."
      fr: "Des oreilles distinctes, non zonées, finement veloutées."
  - id: exidia-recisa
    distinguishingFeature:
      en: "Small, soft amber tops on willow twigs, with no down."
      fr: "De petites toupies molles, ambrées, non veloutées, sur rameaux de saule."
    reverseFeature:
      en: "A larger, tougher ear with a downy back."
      fr: "Une oreille plus grande et plus tenace, à dos velouté."
  - id: peziza-varia
    distinguishingFeature:
      en: "A brittle cup that opens upwards."
      fr: "Une coupe cassante, ouverte vers le haut."
    reverseFeature:
      en: "Elastic flesh and a hollow that faces down."
      fr: "Une chair élastique et un creux tourné vers le bas."
traits:
  hymenophore: [smooth]
  cap-color: [dark-brown, light-brown, red, purple]
  host-tree: [other-broadleaf, beech]
  flesh-color: [brown]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [gelatinous]
  growth-form: [cup, bracket]
morphology: { form: cup, shape: ear, width: 6, innerColor: '#7a4634', outerColor: '#996248', wrinkles: 0.8, gloss: 0.5, flesh: { color: '#8d5c44' } }
