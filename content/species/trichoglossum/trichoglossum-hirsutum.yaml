id: trichoglossum-hirsutum
edition: full
sciName: Trichoglossum hirsutum
authority: "(Pers.) Boud."
family: Geoglossaceae
order: Geoglossales
synonyms: [Geoglossum hirsutum]
commonNames:
  en: [Hairy Earthtongue]
  fr: [Trichoglosse hirsute]
  it: []
  de: [Behaarte Erdzunge]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 238
fruitingMonths: [8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Not rated in the lists consulted, and a sign of old grassland worth protecting."
  fr: "Non évalué dans les listes consultées ; il signale de vieilles prairies à préserver."
description:
  en: >-
    A black club, 3 to 8 cm tall, with a flattened, spade-shaped head on a slender stem. A lens shows that it is covered in minute, stiff bristles, which make the stem look like velvet. The flesh is thin and dark. It grows among moss in damp, unfertilised grassland and bogs, from late summer to early winter. Earthtongues can only be named with certainty under a microscope.
  fr: >-
    Massue noire de 3 à 8 cm, à tête aplatie en fer de lance sur un pied grêle. La loupe la montre hérissée de minuscules soies raides, qui donnent au pied un aspect de velours. Chair mince et sombre. Il pousse parmi les mousses des prés humides non amendés et des tourbières, de la fin de l’été au début de l’hiver. Les langues de terre ne se déterminent sûrement qu’au microscope.
summary:
  en: ["Black club with a flattened head", "Velvety with tiny bristles", "In damp, mossy grass"]
  fr: ["Massue noire à tête aplatie", "Veloutée de fines soies", "Dans l’herbe humide et moussue"]
lookAlikes:
  - id: xylaria-longipes
    distinguishingFeature:
      en: "A hard club, white inside, on wood."
      fr: "Une massue dure, blanche dedans, sur bois."
    reverseFeature:
      en: "A soft, velvety club, dark inside, on soil."
      fr: "Une massue souple, veloutée, sombre dedans, au sol."
traits:
  hymenophore: [smooth]
  cap-color: [black]
  host-tree: [grassland]
  flesh-color: [gray, brown]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy, leathery]
  growth-form: [club]
morphology: { form: club, shape: tongue, height: 6, width: 0.8, color: '#282524', stipeColor: '#24211f', flesh: { color: '#403834' } }
