id: tuber-melanosporum
edition: full
sciName: Tuber melanosporum
authority: "Vittad."
family: Tuberaceae
order: Pezizales
synonyms: [Tuber nigrum]
commonNames:
  en: [Black Périgord Truffle, Black Truffle]
  fr: [Truffe noire, Truffe du Périgord, Truffe noire du Périgord]
  it: [Tartufo nero]
  de: [Perigord-Trüffel]
  es: ["Trufa negra"]
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 35
fruitingMonths: [1, 2, 3, 11, 12]
edibility: unknown
edibilityNote:
  en: "A celebrated delicacy, widely sold, but absent from the edibility lists on which this app relies. Have any find checked by a specialist."
  fr: "Mets réputé et largement commercialisé, mais absent des listes de comestibilité sur lesquelles s’appuie l’application. Faites contrôler toute récolte par un spécialiste."
description:
  en: >-
    A rounded underground lump, 2 to 8 cm across, with a black skin of small, many-sided warts, reddish when young. The ripe flesh is purple-black, crossed by thin, dense white veins that redden slightly in the air. The aroma is powerful and lasting. It ripens in winter in stony, chalky southern soil under oak and hazel, where the grass around the tree often looks scorched.
  fr: >-
    Tubercule souterrain arrondi, de 2 à 8 cm, à peau noire, rougeâtre dans la jeunesse, ornée de petites verrues polygonales. La chair mûre, noir violacé, est parcourue de veines blanches fines et serrées, qui rougissent un peu à l’air. Le parfum est puissant et tenace. Elle mûrit en hiver dans les sols calcaires caillouteux du Midi, sous chênes et noisetiers, où un « brûlé » signale souvent sa présence.
summary:
  en: ["Underground, with small black warts", "Purple-black flesh with fine white veins", "Powerful aroma, in winter"]
  fr: ["Souterraine, à petites verrues noires", "Chair noir violacé à fines veines blanches", "Parfum puissant, en hiver"]
traits:
  hymenophore: [enclosed]
  cap-color: [black, dark-brown]
  host-tree: [oak, hornbeam]
  flesh-color: [gray, purple, brown, white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [ball, cushion]
morphology: { form: cushion, shape: lump, width: 5, colors: ['#302624'], surface: warty, flesh: { color: '#33282a', veinColor: '#ddd2c2' } }
