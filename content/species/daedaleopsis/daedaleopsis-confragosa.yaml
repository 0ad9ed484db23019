id: daedaleopsis-confragosa
edition: full
sciName: Daedaleopsis confragosa
authority: "(Bolton) J. Schröt."
family: Polyporaceae
order: Polyporales
synonyms: [Trametes confragosa, Daedalea rubescens, Trametes rubescens]
commonNames:
  en: ["Blushing Bracket"]
  fr: ["Tramète rougissante", "Lenzite tricolore"]
  it: []
  de: [Rötende Tramete, Braunroter Blätterwirrling, Raue Tramete]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 4197
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Corky and somewhat bitter."
  fr: "Subéreuse et un peu amère."
description:
  en: >-
    A flat, half-round, sharp-edged bracket, 5 to 15 cm across, zoned and radially wrinkled, buff at first and dark red-brown with age. The whitish to grey pores are drawn out into slots and bruise pinkish red when fresh. The variety tricolor has a wine-red top and gill-like plates. The flesh is corky and pale brown. It grows all year on dead willow, alder, birch and cherry.
  fr: >-
    Console plate, semi-circulaire, à bord aigu, de 5 à 15 cm, zonée et ridée radialement, beige puis brun-rouge sombre avec l’âge. Les pores blanchâtres à gris, étirés en fentes, rougissent au toucher à l’état frais. La variété tricolor a un dessus rouge vineux et des lames. La chair est subéreuse, brun pâle. Elle pousse toute l’année sur les saules, aulnes, bouleaux et merisiers morts.
summary:
  en: ["Flat, zoned, red-brown bracket", "Slot-like pores that bruise pink", "Often on willow"]
  fr: ["Console plate et zonée, brun-rouge", "Pores en fentes rosissant au toucher", "Souvent sur saule"]
lookAlikes:
  - id: trametes-gibbosa
    distinguishingFeature:
      en: "A thick, white, humped bracket whose pores do not redden."
      fr: "Une console blanche, épaisse et bossue, à pores ne rougissant pas."
    reverseFeature:
      en: "A brownish top and pores that bruise pink."
      fr: "Un dessus brunâtre et des pores rosissants."
traits:
  hymenophore: [pores, gills]
  cap-color: [light-brown, red, dark-brown, white]
  host-tree: [other-broadleaf, alder, birch, hornbeam, beech]
  flesh-color: [brown, white]
  cap-diameter: [6-to-12, over-12, under-6]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [woody, leathery]
  cap-surface: [zoned, dry]
  stipe-position: [lateral-or-absent]
  pore-color: [white, gray, brown]
  pore-bruising: [brown, none]
  pore-size: [maze, wide]
  flesh-color-change: [none, pink-red]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [pale, deep]
  woodland-type: [broadleaf]
  gill-color: [gray, brown, white]
  gill-spacing: [crowded, distant]
  latex: [none]
  smell: [mild]
  spore-print: [white]
morphology: { form: bracket, shape: thin, width: 10, thickness: 1.8, colors: ['#74402c', '#a87854', '#c4a47c'], marginColor: '#e2d4b8', zones: 0.7, waviness: 0.2, hymenophore: { kind: maze, color: '#d0c2a8', poreSize: 0.1, bruiseColor: '#b06c64' }, flesh: { color: '#c4a880' } }
