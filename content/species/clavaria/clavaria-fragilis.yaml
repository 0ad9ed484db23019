id: clavaria-fragilis
edition: full
sciName: Clavaria fragilis
authority: "Holmsk."
family: Clavariaceae
order: Agaricales
synonyms: [Clavaria vermicularis]
commonNames:
  en: [White Spindles, Fairy Fingers]
  fr: [Clavaire vermicelle, Clavaire vermiforme, Clavaire fragile]
  it: []
  de: [Wurmförmiges Büschelkeulchen, Wurmförmige Keule, Wurmförmiges Keulchen]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 293
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Rated edible by one list only. It is insubstantial and belongs to threatened old grassland, so leave it."
  fr: "Donnée comestible par une seule liste. Sans consistance et liée à de vieilles prairies menacées, elle est à laisser."
description:
  en: >-
    Pure white, unbranched spindles, 3 to 12 cm tall and only 3 to 5 mm thick, rise in dense tufts. They are smooth, often curved or flattened, and yellow at the tip with age. The flesh is so brittle that they snap at a touch. The species grows in old, unfertilised grassland and sometimes in open broadleaved woods, from late summer to autumn.
  fr: >-
    Des fuseaux blanc pur, non ramifiés, hauts de 3 à 12 cm pour 3 à 5 mm d’épaisseur, se dressent en touffes denses. Lisses, souvent courbés ou aplatis, ils jaunissent à la pointe avec l’âge. La chair est si cassante qu’ils se brisent au moindre contact. L’espèce pousse dans les vieilles prairies non amendées, parfois dans les bois clairs de feuillus, de la fin de l’été à l’automne.
summary:
  en: ["Tufts of slender, unbranched white stalks", "Extremely brittle", "In old grassland"]
  fr: ["Touffes de fuseaux blancs non ramifiés", "Extrêmement cassante", "Dans les vieilles prairies"]
lookAlikes:
  - id: clavulina-rugosa
    distinguishingFeature:
      en: "Thicker, wrinkled, blunt clubs in woods."
      fr: "Des massues plus épaisses, ridées et obtuses, en forêt."
    reverseFeature:
      en: "Smooth, slender spindles in dense tufts."
      fr: "Des fuseaux lisses et grêles, en touffes denses."
traits:
  hymenophore: [smooth]
  cap-color: [white]
  host-tree: [grassland, other-broadleaf]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [tufted]
  flesh-texture: [brittle]
  growth-form: [club]
morphology: { form: club, shape: spindle, height: 8, width: 0.4, color: '#efebde', tipColor: '#dccc98', flesh: { color: '#f0ece0' } }
