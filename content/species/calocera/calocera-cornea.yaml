id: calocera-cornea
edition: full
sciName: Calocera cornea
authority: "(Batsch) Fr."
family: Dacrymycetaceae
order: Dacrymycetales
synonyms: [Calocera palmata]
commonNames:
  en: [Small Stagshorn]
  fr: [Calocère petite-corne]
  it: []
  de: [Pfriemförmiger Hörnling, Pfriemlicher Hörnling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 1691
fruitingMonths: [6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Minute and rubbery, of no use as food."
  fr: "Minuscule et élastique, sans usage alimentaire."
description:
  en: >-
    Little yellow to orange spikes, seldom more than 1 cm tall, pointed and unbranched or just occasionally forked. They are slippery, firmly gelatinous and dry to hard, darker bristles. Troops of them emerge in rows from cracks in barkless trunks and branches of beech, oak and other broadleaved trees. They appear after rain for much of the year, most often in autumn.
  fr: >-
    Petites pointes jaunes à orangées, dépassant rarement 1 cm, simples ou exceptionnellement fourchues. Glissantes, gélatineuses mais fermes, elles sèchent en soies dures et plus foncées. Elles sortent en troupes, alignées dans les fentes des troncs et des branches écorcés de hêtre, de chêne et d’autres feuillus. On les voit après la pluie une grande partie de l’année, surtout en automne.
summary:
  en: ["Tiny, unbranched yellow spikes", "Rubbery and slippery", "On barkless broadleaved wood"]
  fr: ["Minuscules pointes jaunes simples", "Élastiques et glissantes", "Sur bois écorcé de feuillus"]
lookAlikes:
  - id: calocera-viscosa
    distinguishingFeature:
      en: "Taller, forked orange branches on conifer wood."
      fr: "Des rameaux orange plus hauts, fourchus, sur conifères."
    reverseFeature:
      en: "Simple spikes about 1 cm tall, on broadleaved wood."
      fr: "Des pointes simples d’environ 1 cm, sur feuillus."
traits:
  hymenophore: [smooth]
  cap-color: [yellow, orange]
  host-tree: [beech, oak, hornbeam, other-broadleaf, birch]
  flesh-color: [yellow]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [gelatinous]
  growth-form: [club]
morphology: { form: club, shape: spindle, height: 1, width: 0.15, color: '#e8b434', gloss: 0.7, flesh: { color: '#e8c050' } }
