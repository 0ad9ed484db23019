id: imleria-badia
edition: lite
sciName: Imleria badia
authority: "(Fr.) Vizzini"
family: Boletaceae
order: Boletales
synonyms: [Boletus badius, Xerocomus badius, Rostkovites badia]
commonNames:
  en: [Bay Bolete]
  fr: [Bolet bai]
  it: [Boleto baio]
  de: [Maronenröhrling]
  es: [Boleto bayo]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, wikidata, wikipedia-mycomorphbox]
franceRecordCount: 3188
fruitingMonths: [7, 8, 9, 10, 11]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "A good edible once thoroughly cooked; it can upset the stomach raw. It concentrates radioactive caesium, so eat little where Chernobyl fallout was heavy."
  fr: "Bon comestible bien cuit, indigeste cru. Il concentre le césium radioactif : à consommer avec modération dans les régions touchées par les retombées de Tchernobyl."
description:
  en: >-
    The cap, 5 to 15 cm across, is an even bay to chocolate brown, like suede when young and dry but slimy after
    rain. The pores start cream, turn lemon then greenish yellow, and take a blue-green thumbprint. The stem is
    fairly straight, paler than the cap and streaked lengthwise with brown, without any net. The whitish to pale
    yellow flesh turns lightly blue, mainly above the tubes, and smells mild. Very common from late summer to the
    first frosts on acid soil under pine and spruce, less so under beech or oak, and sometimes on rotten stumps.
  fr: >-
    Chapeau de 5 à 15 cm, d’un beau brun bai uniforme, feutré dans la jeunesse et par temps sec, visqueux sous la
    pluie. Les pores, crème puis jaune citrin et enfin verdâtres, se tachent de bleu-vert à la pression. Pied
    subcylindrique, plus pâle que le chapeau, fibrillé de brun et toujours dépourvu de réseau. Chair blanchâtre à
    jaune pâle, bleuissant modérément, surtout au-dessus des tubes ; odeur faible. Très commun de la fin de l’été
    aux gelées dans les pinèdes et pessières acides, plus rare sous hêtres ou chênes, parfois sur souches
    pourries.
summary:
  en: ["Bay-brown cap, slimy when wet", "Pale yellow pores that bruise blue-green", "Brown-streaked stem without a net"]
  fr: ["Chapeau brun bai, visqueux par temps humide", "Pores jaune pâle bleuissant au toucher", "Pied fibrillé de brun, sans réseau"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: xerocomus-ferrugineus
    distinguishingFeature:
      en: "A cap that stays dry, bright yellow pores and often coarse ribs on the stem."
      fr: "Un chapeau toujours sec, des pores jaune vif et un pied souvent côtelé."
    reverseFeature:
      en: "A cap that is slimy when wet, and pale pores that clearly bruise blue."
      fr: "Un chapeau visqueux à l’humidité et des pores pâles nettement bleuissants."
  - id: xerocomellus-pruinatus
    distinguishingFeature:
      en: "A dry cap with a bloom, bright yellow flesh and a yellow stem that reddens."
      fr: "Un chapeau sec et pruineux, une chair jaune vif, un pied jaune se teintant de rouge."
    reverseFeature:
      en: "Whitish flesh and a brown-streaked stem with no red."
      fr: "Une chair blanchâtre et un pied fibrillé de brun, sans rouge."
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, light-brown]
  pore-color: [yellow, olive, white]
  pore-bruising: [blue]
  stipe-ornament: [plain]
  host-tree: [pine, spruce, beech, oak, chestnut, larch, birch]
  flesh-color-change: [weak-blue, none]
  flesh-color: [white, yellow]
  pore-size: [fine, wide]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-color: [brown, yellow]
  stipe-shape: [cylindrical, swollen]
  stipe-base-flesh: [same, brown]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [conifer, broadleaf]
  flesh-change-zone: [cap]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [deep]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 10, heightRatio: 0.58, waviness: 0.6, colors: ['#4f2c1b', '#63371f', '#7b4828'], mottleColor: '#6d4126', velvet: 0.35, viscidity: 0.4 }
  hymenophore: { kind: pores, youngColor: '#ece4b4', color: '#d6cc72', marginColor: '#ddd68a', tubeColor: '#bfba5a', bruiseColor: '#3f6468', poreSize: 0.08, angularity: 0.6, bulge: 0.1 }
  stipe: { height: 8.5, radii: [1.1, 1.15, 1.25, 1.35, 1.15], colors: ['#d0b57a', '#b0824c', '#a37343', '#c4a880'], streaks: { color: '#74492a', strength: 0.7 } }
  flesh: { color: '#f1ead0', pigments: [{ zone: subcuticle, color: '#a87a5a', strength: 0.5 }], changes: [{ zone: aboveTubes, color: '#8cb0c0', strength: 0.65 }, { zone: apex, color: '#a5c0c6', strength: 0.45 }, { zone: tubes, color: '#5f8680', strength: 0.55 }] }
