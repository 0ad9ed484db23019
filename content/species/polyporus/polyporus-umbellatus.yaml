id: polyporus-umbellatus
edition: full
sciName: Polyporus umbellatus
authority: "(Pers.) Fr."
family: Polyporaceae
order: Polyporales
synonyms: [Cladomeris umbellata, Dendropolyporus umbellatus, Grifola umbellata, Polyporus ramosissimus]
commonNames:
  en: [Umbrella Polypore]
  fr: [Polypore en ombelle]
  it: []
  de: [Eichhase, Ästiger Büschel-Porling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 203
fruitingMonths: [6, 7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "Edible young and well cooked, but it spoils quickly. It is uncommon and best left in place."
  fr: "Comestible jeune et bien cuit, mais il s’altère vite. Peu commun, il mérite d’être épargné."
description:
  en: >-
    Dozens or hundreds of small, round caps form a bouquet up to 40 cm wide. Each is 1 to 4 cm across, grey-beige and dimpled, and sits centrally on its own white branch, with white pores running down beneath. The flesh is soft and white. The clump rises in summer from a black, knobbly underground mass near oak, beech or hornbeam, often returning for years.
  fr: >-
    Des dizaines, voire des centaines de petits chapeaux ronds forment un bouquet atteignant 40 cm. Chacun, de 1 à 4 cm, gris-beige et ombiliqué, est porté en son centre par un rameau blanc, sur lequel descendent des pores blancs. Chair blanche et tendre. La touffe naît en été d’un sclérote noir et noueux, près des chênes, hêtres ou charmes, souvent plusieurs années de suite.
summary:
  en: ["Bouquet of small, round, dimpled caps", "Each cap on a central white branch", "White pores that do not blacken"]
  fr: ["Bouquet de petits chapeaux ronds ombiliqués", "Chaque chapeau centré sur un rameau blanc", "Pores blancs ne noircissant pas"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: grifola-frondosa
    distinguishingFeature:
      en: "Fan-shaped lobes attached by one side."
      fr: "Des lobes en éventail, fixés par le côté."
    reverseFeature:
      en: "Round little caps, each on a central stalk."
      fr: "De petits chapeaux ronds, chacun sur un pied central."
  - id: meripilus-giganteus
    distinguishingFeature:
      en: "Broad fans that blacken when bruised."
      fr: "De larges éventails qui noircissent au froissement."
    reverseFeature:
      en: "Small round caps that do not blacken."
      fr: "De petits chapeaux ronds qui ne noircissent pas."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, gray, white]
  pore-color: [white]
  pore-bruising: [none]
  stipe-ornament: [plain]
  host-tree: [oak, beech, hornbeam, chestnut]
  flesh-color-change: [none]
  flesh-color: [white]
  pore-size: [fine, wide]
  cap-surface: [dry, fibrous, scaly]
  cap-diameter: [over-12, under-6, 6-to-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same]
  substrate: [soil, wood]
  clustering: [tufted]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [pale]
  stipe-structure: [uniform]
morphology: { form: rosette, shape: umbrellas, width: 28, lobeWidth: 3.5, colors: ['#8f7654','#c2aa82'], surface: fibrous, hymenophore: { kind: pores, color: '#eee7d4', poreSize: 0.07 }, flesh: { color: '#f0ebdd' } }
