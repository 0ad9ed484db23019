id: craterellus-sinuosus
edition: full
sciName: Craterellus sinuosus
authority: "(Fr.) Fr."
family: Cantharellaceae
order: Cantharellales
synonyms: [Cantharellus sinuosus, Pseudocraterellus sinuosus, Cantharellus crispus, Cantharellus undulatus, Craterellus crispus, Craterellus undulatus]
commonNames:
  en: [Sinuous chanterelle]
  fr: [Chanterelle sinueuse]
  it: []
  de: [Krause Kraterelle, Krauser Leistling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 572
fruitingMonths: [8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked, though so small and thin that it is seldom gathered."
  fr: "Comestible cuite, mais si petite et si mince qu’on la récolte rarement."
description:
  en: >-
    A small grey-brown to beige funnel, 1 to 5 cm across, with a strongly crimped, paler edge. The underside is greyish beige and only irregularly wrinkled. The slender, furrowed stem is partly solid, and several are often fused together. The thin flesh is pale and faintly fruity. It grows on bare soil and path sides under beech, oak and hazel from late summer to autumn.
  fr: >-
    Petit entonnoir brun-gris à beige, de 1 à 5 cm, à bord plus pâle et fortement crépu. Le dessous, beige grisâtre, est seulement parcouru de rides irrégulières. Le pied grêle et sillonné, en partie plein, est souvent soudé à ses voisins. Chair mince, pâle, faiblement fruitée. Elle pousse sur la terre nue et au bord des chemins, sous hêtres, chênes et noisetiers, de la fin de l’été à l’automne.
summary:
  en: ["Small grey-beige funnel with a crimped edge", "Wrinkled beige underside", "Stems often fused"]
  fr: ["Petit entonnoir gris-beige à bord crépu", "Dessous beige ridé", "Pieds souvent soudés"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: cantharellus-tubaeformis
    distinguishingFeature:
      en: "Distinct ridges and a hollow yellow stem."
      fr: "Des plis nets et un pied jaune, creux."
    reverseFeature:
      en: "Mere wrinkles and a greyish-beige stem."
      fr: "De simples rides et un pied beige grisâtre."
traits:
  hymenophore: [ridges, smooth]
  cap-color: [gray, light-brown]
  host-tree: [beech, oak, hornbeam, chestnut]
  flesh-color: [white, gray, brown]
  cap-diameter: [under-6]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  growth-form: [cap-and-stem]
  cap-surface: [dry]
  stipe-position: [central]
morphology: { form: gilled, cap: { shape: funnel, diameter: 3, colors: ['#74624e', '#9a8870', '#bcae96'], features: [wavy] }, hymenophore: { kind: smooth, color: '#bab09c', attachment: decurrent }, stipe: { height: 3.5, width: 0.5, colors: ['#b0a48c', '#a8966e'], features: [grooved] }, flesh: { color: '#cfc4ae' } }
