id: lycoperdon-excipuliforme
edition: full
sciName: Lycoperdon excipuliforme
authority: "Scop."
family: Lycoperdaceae
order: Agaricales
synonyms: [Calvatia excipuliformis, Handkea excipuliformis, Calvatia saccata, Lycoperdon saccatum]
commonNames:
  en: [Pestle Puffball]
  fr: [Calvatie en coupe]
  it: []
  de: ["Beutelstäubling", "Beutel-Spaltsporenstäubling"]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 1527
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Some people eat it young, but only one of the lists consulted rates it edible, which is too little to recommend it."
  fr: "Certains la mangent jeune, mais une seule des listes consultées la dit comestible, ce qui ne suffit pas pour la conseiller."
description:
  en: >-
    A tall puffball, 8 to 15 cm high, shaped like a pestle, with a rounded head on a long, thick, often wrinkled stalk. The whitish to buff skin bears fine, fleeting spines and granules. When ripe the whole head breaks open to shed olive-brown powder, and the spongy stalk stands on through the winter. It grows in woods, heaths and grassy edges in late summer and autumn.
  fr: >-
    Grande vesse de 8 à 15 cm de haut, en forme de pilon, à tête arrondie sur un pied long, épais et souvent plissé. La peau, blanchâtre à beige, porte de fins aiguillons et des granules fugaces. À maturité, toute la tête se déchire et libère une poudre brun olive ; le pied spongieux persiste durant l’hiver. Elle pousse dans les bois, les landes et les lisières herbeuses, en fin d’été et en automne.
summary:
  en: ["Tall, with a long, thick stalk", "Fine, fleeting spines", "Whole head breaks open"]
  fr: ["Haute, à pied long et épais", "Fins aiguillons fugaces", "Tête se déchirant en entier"]
lookAlikes:
  - id: lycoperdon-perlatum
    distinguishingFeature:
      en: "Firm conical warts, and a small pore when ripe."
      fr: "Des aiguillons coniques fermes et un petit pore à maturité."
    reverseFeature:
      en: "A taller stalk, fine scurf and a head that breaks up entirely."
      fr: "Un pied plus haut, un fin revêtement et une tête qui se désagrège."
traits:
  hymenophore: [enclosed]
  cap-color: [white, light-brown, gray]
  host-tree: [oak, beech, birch, spruce, pine, grassland]
  flesh-color: [white, yellow, brown]
  cap-diameter: [6-to-12, over-12, under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [ball]
morphology: { form: ball, shape: pestle, height: 12, width: 6.5, colors: ['#d4c6a6', '#e0d4b8', '#cfbc98'], ornament: granules, matureColor: '#6c5a38', flesh: { color: '#f2eee2' } }
