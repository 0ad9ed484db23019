id: leccinum-scabrum
edition: lite
sciName: Leccinum scabrum
authority: "(Bull.) Gray"
family: Boletaceae
order: Boletales
synonyms: ["Krombholziella scabra", "Boletus scaber"]
commonNames:
  en: [Brown Birch Bolete]
  fr: [Bolet rude]
  it: ["Porcinello grigio"]
  de: ["Gewöhnlicher Birkenpilz", "Gemeiner Birkenpilz"]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1687
fruitingMonths: [7,8,9,10,11]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Edible after thorough cooking; raw or undercooked, it upsets the stomach. Only young, firm caps are worth keeping, as the flesh soon turns spongy."
  fr: "Comestible après une cuisson complète ; cru ou mal cuit, il cause des troubles digestifs. Seuls les jeunes chapeaux fermes valent la récolte, la chair devenant vite spongieuse."
description:
  en: >-
    The commonest bolete of birches has a cushion-shaped cap of 5–15 cm, evenly beige-brown to grey-brown, matt when
    dry and a little greasy after rain. Its long tubes bulge below the edge with age; the fine pores are whitish, then
    dingy grey-brown, and bruise brownish. The slender stem is off-white with grey to blackish scales, coarser towards
    the base. The white flesh soon softens, stays unchanged or turns barely pink, and never shows blue. It smells
    faint and pleasant. Summer and autumn, in woods, heaths and gardens, always with birch.
  fr: >-
    Le plus commun des bolets des bouleaux. Chapeau en coussin de 5 à 15 cm, d’un brun beige à brun-gris uniforme, mat
    par temps sec, un peu gras sous la pluie. Tubes longs, ventrus avec l’âge ; pores fins, blanchâtres puis gris-brun
    sale, brunissant au toucher. Pied élancé, blanc cassé, hérissé de mèches grises à noirâtres, plus grossières vers
    le bas. Chair blanche, vite molle, immuable ou à peine rosissante, jamais bleue. Odeur faible, agréable. Été et
    automne, dans les bois, les landes et les jardins, toujours sous bouleaux.
summary:
  en: ["Evenly brown cap", "Slender stem with grey-black scales", "Soft white flesh that hardly changes", "Always with birch"]
  fr: ["Chapeau d’un brun uniforme", "Pied élancé à mèches gris-noir", "Chair blanche, molle, presque immuable", "Toujours sous bouleaux"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: leccinum-variicolor
    distinguishingFeature:
      en: "A mottled sooty cap, and flesh turning pink above and blue-green at the base."
      fr: "Un chapeau fuligineux marbré, une chair rose en haut et bleu-vert à la base."
    reverseFeature:
      en: "An evenly brown cap, and no blue-green in the stem."
      fr: "Un chapeau brun uni et aucune trace de bleu-vert dans le pied."
  - id: leccinellum-pseudoscabrum
    distinguishingFeature:
      en: "A dented cap and blackening flesh; with hornbeam or hazel."
      fr: "Un chapeau cabossé et une chair noircissante ; sous charmes ou noisetiers."
    reverseFeature:
      en: "A smooth cap and flesh that does not blacken when cut; with birch."
      fr: "Un chapeau lisse et une chair qui ne noircit pas à la coupe ; sous bouleaux."
  - id: leccinum-duriusculum
    distinguishingFeature:
      en: "Hard flesh that turns salmon, then grey; with poplars."
      fr: "Une chair dure, saumonée puis grise à la coupe ; sous peupliers."
    reverseFeature:
      en: "Soft, almost unchanging flesh; with birch."
      fr: "Une chair molle, presque immuable ; sous bouleaux."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, dark-brown, gray]
  pore-color: [white, gray, brown]
  pore-bruising: [brown, none]
  stipe-ornament: [scabers]
  host-tree: [birch]
  flesh-color-change: [none, pink-red]
  flesh-color: [white]
  pore-size: [fine]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-ring: [absent]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [same, yellow]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [black, brown]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [deep, pale]
morphology:
  cap: { diameter: 9.5, heightRatio: 0.62, waviness: 0.5, colors: ['#80603f', '#94734f', '#a98b66'], mottleColor: '#a2835e', velvet: 0.2, viscidity: 0.2, wrinkles: 0.2 }
  hymenophore: { kind: pores, youngColor: '#ebe6d8', color: '#cfc4ae', marginColor: '#dcd4c2', tubeColor: '#c9bfa8', bruiseColor: '#97795c', poreSize: 0.06, angularity: 0.1, bulge: 0.18 }
  stipe: { height: 13, radii: [0.8, 0.95, 1.15, 1.35, 1.35], colors: ['#e6e0d0', '#ded7c6', '#d8cfba'], scabers: { color: '#3e3630', spacing: 0.115 } }
  flesh: { color: '#f0ebde', pigments: [], changes: [] }
