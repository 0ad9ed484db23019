id: crepidotus-mollis
edition: full
sciName: Crepidotus mollis
authority: "(Schaeff.) Staude"
family: Inocybaceae
order: Agaricales
synonyms: [Crepidotus alabamensis, Crepidotus alveolus, Crepidotus fraxinicola]
commonNames:
  en: ["Peeling Oysterling"]
  fr: ["Crépidote mou"]
  it: []
  de: [Gallertfleischiges Stummelfüßchen]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 1425
fruitingMonths: [6, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Flabby, gelatinous and not eaten."
  fr: "Flasque et gélatineux, il ne se consomme pas."
description:
  en: >-
    The soft, kidney-shaped cap, 2 to 7 cm wide, is watery grey-beige and dries to cream, sometimes with tiny brown scales. Pulled gently apart, it shows a transparent, elastic, jelly-like skin. The crowded gills turn from pale to cinnamon, and there is no real stem. It grows in tiers on dead trunks of ash, poplar, beech and other broadleaf trees.
  fr: >-
    Chapeau mou et réniforme de 2 à 7 cm, gris-beige aqueux, crème au sec, parfois ponctué de fines squamules brunes. Étiré doucement, il révèle une pellicule gélatineuse, transparente et élastique. Lames serrées, pâles puis cannelle ; pied pratiquement nul. Étagé sur les troncs morts de frênes, peupliers, hêtres et autres feuillus.
summary:
  en: ["Flabby beige shell", "Elastic, jelly-like skin", "Cinnamon gills"]
  fr: ["Coquille beige et flasque", "Pellicule gélatineuse élastique", "Lames cannelle"]
lookAlikes:
  - id: pleurotus-pulmonarius
    distinguishingFeature:
      en: "Firm flesh, a short stem and gills that stay pale."
      fr: "Une chair ferme, un pied court et des lames restant pâles."
    reverseFeature:
      en: "A jelly-like skin and gills turning brown."
      fr: "Une pellicule gélatineuse et des lames brunissantes."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [lateral-or-absent]
  latex: [none]
  cap-color: [white, light-brown, gray, yellow]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf]
  flesh-color: [white]
  cap-surface: [dry, viscid, scaly]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [gelatinous, fleshy]
  gill-color: [brown, white, gray]
  gill-spacing: [crowded]
  smell: [mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: fan, diameter: 5, colors: ['#d8c8a4', '#cfc2a6'], features: [striate] }
  hymenophore: { color: '#b09572', attachment: decurrent, spacing: crowded }
