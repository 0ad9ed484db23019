id: grifola-frondosa
edition: lite
sciName: Grifola frondosa
authority: "(Dicks.) Gray"
family: Grifolaceae
order: Polyporales
synonyms: [Polyporus frondosus]
commonNames:
  en: [Hen of the Woods]
  fr: [Polypore en touffes, Poule des bois]
  it: [Griffone, Poliporo frondoso]
  de: [Klapperschwamm, Gemeiner Klapperschwamm, Laubporling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 544
fruitingMonths: [8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: Good when young and cooked; old clumps turn tough and sour. It is uncommon and returns to the same old tree for years, so take only part of a clump.
  fr: Bon comestible jeune et cuit ; les vieilles touffes deviennent coriaces et aigres. Peu commun, il revient des années au pied du même arbre, aussi n’en prélevez qu’une partie.
description:
  en: >-
    A dense rosette 20 to 50 cm across, made of dozens of small overlapping fronds that branch from one thick white base.
    Each frond is 3 to 7 cm wide, thin, spoon-shaped or fan-shaped, grey-brown and finely streaked, with a wavy edge. The small white
    pores run down the branches and do not blacken when handled. The flesh is white, tender and fibrous, and keeps its colour.
    The smell is pleasant at first and becomes unpleasant with age. It grows at the foot of old oaks and sweet chestnuts,
    more rarely beeches, from late summer to autumn.
  fr: >-
    Touffe dense de 20 à 50 cm, formée de dizaines de petits chapeaux imbriqués, issus d’un tronc blanc épais et ramifié.
    Chaque chapeau, large de 3 à 7 cm, est mince, en spatule ou en éventail, gris-brun, finement vergeté, à marge ondulée. Les pores,
    petits et blancs, descendent sur les rameaux et ne noircissent pas au toucher. La chair est blanche, tendre, fibreuse et immuable.
    L’odeur, agréable au début, devient déplaisante avec l’âge. Il pousse au pied des vieux chênes et châtaigniers,
    plus rarement des hêtres, de la fin de l’été à l’automne.
summary:
  en: ["Rosette of many small grey-brown fronds", "White pores that do not blacken", "At the foot of old oaks and chestnuts"]
  fr: ["Touffe de nombreux petits chapeaux gris-brun", "Pores blancs ne noircissant pas", "Au pied des vieux chênes et châtaigniers"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: meripilus-giganteus
    distinguishingFeature:
      en: Much wider, zoned, ochre-brown fans, with pores that blacken where they are handled.
      fr: Des éventails bien plus larges, zonés, brun ocre, aux pores noircissant au toucher.
    reverseFeature:
      en: Many small grey-brown fronds, with white pores that never blacken.
      fr: De nombreux petits chapeaux gris-brun, aux pores blancs ne noircissant jamais.
traits:
  hymenophore: [pores]
  cap-color: [gray, light-brown, dark-brown]
  pore-color: [white]
  pore-bruising: [none]
  host-tree: [oak, chestnut, beech, hornbeam]
  flesh-color-change: [none]
  flesh-color: [white]
  pore-size: [fine, wide]
  cap-surface: [dry, fibrous, zoned]
  cap-diameter: [over-12, under-6, 6-to-12]
  stipe-position: [lateral-or-absent]
  substrate: [wood, soil]
  clustering: [tufted]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  cap-bruising: [none]
  region: [lowland, mediterranean, mountain-or-north]
  cap-shade: [deep, pale]
morphology:
  form: rosette
  shape: fans
  width: 32
  lobeWidth: 6.2
  colors: ['#d3c6aa', '#9c8564', '#786044']
  marginColor: '#bfad8c'
  zones: 0.25
  waviness: 1
  surface: fibrous
  hymenophore: { kind: pores, color: '#eee8d6', poreSize: 0.06 }
  flesh: { color: '#f1ecde' }
