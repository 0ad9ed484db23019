id: clavulinopsis-fusiformis
edition: full
sciName: Clavulinopsis fusiformis
authority: "(Sowerby) Corner"
family: Clavariaceae
order: Agaricales
synonyms: [Ramariopsis fusiformis]
commonNames:
  en: [Golden Spindles, Spindle-shaped Fairy Club, Spindle-shaped Yellow Coral]
  fr: [Clavaire en fuseau]
  it: []
  de: [Spindelförmiges Wiesenkeulchen, Spindelförmige Wiesenkeule]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 281
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Bitter and unrated in the lists consulted. Do not eat it."
  fr: "Amère et non évaluée dans les listes consultées. Ne la consommez pas."
description:
  en: >-
    Bright yellow spindles, 5 to 12 cm tall, are joined at the base in dense bundles. Each is unbranched, often flattened and grooved, hollow with age, and ends in a sharp tip that withers brown. The flesh is yellow and bitter. It grows in acid, unfertilised grassland, on heaths and in grassy woodland clearings, from late summer to the end of autumn.
  fr: >-
    Des fuseaux jaune vif, hauts de 5 à 12 cm, sont soudés à la base en faisceaux denses. Chacun est simple, souvent aplati et sillonné, creux avec l’âge, et se termine par une pointe aiguë qui brunit. La chair est jaune et amère. Elle pousse dans les prés acides non amendés, les landes et les clairières herbeuses, de la fin de l’été à la fin de l’automne.
summary:
  en: ["Dense bundles of yellow spindles", "Pointed tips that brown", "In acid grassland"]
  fr: ["Faisceaux denses de fuseaux jaunes", "Pointes aiguës brunissantes", "Dans les prés acides"]
lookAlikes:
  - id: clavulinopsis-helvola
    distinguishingFeature:
      en: "Smaller, blunt clubs growing singly or in loose groups."
      fr: "Des massues plus petites, obtuses, isolées ou en groupes lâches."
    reverseFeature:
      en: "Tall, pointed spindles fused at the base."
      fr: "De hauts fuseaux pointus, soudés à la base."
traits:
  hymenophore: [smooth]
  cap-color: [yellow]
  host-tree: [grassland]
  flesh-color: [yellow]
  cap-diameter: [6-to-12, under-6, over-12]
  substrate: [soil]
  clustering: [tufted]
  flesh-texture: [brittle, fleshy]
  growth-form: [club]
morphology: { form: club, shape: spindle, height: 9, width: 0.6, color: '#e5bd32', tipColor: '#b98428', isHollow: true, flesh: { color: '#e8cf6a' } }
