id: suillellus-queletii
edition: lite
sciName: Suillellus queletii
authority: "(Schulzer) Vizzini, Simonini & Gelardi"
family: Boletaceae
order: Boletales
synonyms: [Boletus queletii]
commonNames:
  en: [Deceiving Bolete]
  fr: ["Bolet de Quélet"]
  it: []
  de: [Glattstieliger Hexenröhrling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, uib-bolets, wikidata]
franceRecordCount: 748
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Toxic raw or undercooked, and edible only after long, thorough cooking. It is uncommon in the north and resembles poisonous red-pored boletes, so is often better left."
  fr: "Toxique cru ou mal cuit, comestible seulement après une longue cuisson. Peu commun dans le Nord et proche de bolets toxiques à pores rouges, il gagne souvent à être laissé en place."
description:
  en: >-
    The finely velvety cap, 5 to 15 cm wide, may be orange-brown, brick, garnet red or olive-tinged. The small
    pores are yellow when very young, then apricot to rusty orange, seldom truly red, and bruise blue. The
    stem has no net: it is smooth or minutely powdered, yellow above and beetroot red at the often tapering
    base. The yellow flesh blues quickly, except in the base, where it is the same deep beetroot colour. The
    smell is faint and slightly sharp. It prefers warm broadleaved woods and parks on chalk or clay, mainly
    with oak, from early summer to autumn.
  fr: >-
    Chapeau de 5 à 15 cm, finement velouté, brun orangé, brique, grenat ou olivacé selon les formes. Pores
    fins, jaunes au tout début, puis abricot à orange rouillé, rarement d’un rouge franc, bleuissants. Le
    pied, sans réseau, lisse ou à peine poudré, est jaune en haut et rouge betterave à la base, souvent
    atténuée. La chair, jaune, bleuit rapidement, sauf dans le bas du pied où elle est du même pourpre
    profond. Odeur faible, acidulée. Espèce thermophile des bois feuillus et des parcs argilo-calcaires,
    surtout sous chênes, du début de l’été à l’automne.
summary:
  en: ["Almost smooth stem with no net", "Beetroot-red flesh in the stem base", "Orange pores that bruise blue", "Orange-brown to garnet cap"]
  fr: ["Pied presque lisse, sans réseau", "Chair rouge betterave à la base du pied", "Pores orangés bleuissants", "Chapeau brun orangé à grenat"]
lookAlikes: []
traits:
  hymenophore: [pores]
  cap-color: [orange, red, light-brown, dark-brown, olive, yellow]
  pore-color: [orange, red, yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [plain, dots]
  host-tree: [oak, beech, hornbeam, chestnut, other-broadleaf, birch]
  flesh-color-change: [strong-blue]
  flesh-color: [yellow]
  pore-size: [fine]
  cap-surface: [dry]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow-and-red, yellow, orange]
  stipe-shape: [cylindrical, swollen, rooting]
  stipe-interior: [solid]
  stipe-base-flesh: [wine-red]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [red, yellow]
  flesh-change-zone: [everywhere]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [blue-black, none]
  region: [lowland, mediterranean, mountain-or-north]
  cap-shade: [deep]
  line-above-tubes: [none]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 11, heightRatio: 0.6, waviness: 0.7, colors: ['#94432a', '#9f4c2b', '#ac592e', '#b86a34', '#c47e3e'], mottleColor: '#93622f', velvet: 0.7, wrinkles: 0.2 }
  hymenophore: { kind: pores, youngColor: '#dfb040', color: '#d07c30', marginColor: '#dca040', tubeColor: '#c4b844', bruiseColor: '#20324a', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 10, radii: [1.3, 1.5, 1.8, 1.85, 1.2], colors: ['#e6c65a', '#e2bc54', '#d6a04c', '#a8503c', '#722632'], streaks: { color: '#b46a3c', strength: 0.2 } }
  flesh: { color: '#ead77e', pigments: [{ zone: base, color: '#741a30', strength: 1 }], changes: [{ zone: cap, color: '#365a80', strength: 0.9 }, { zone: apex, color: '#2f4e72', strength: 0.9 }, { zone: stipe, color: '#3c5e80', strength: 0.55 }, { zone: tubes, color: '#28444c', strength: 0.85 }] }
