id: leccinum-versipelle
edition: lite
sciName: Leccinum versipelle
authority: "(Fr.) Snell"
family: Boletaceae
order: Boletales
synonyms: [Boletus versipellis, Boletus rufescens, Leccinum percandidum, Leccinum roseotinctum, Leccinum rufescens, Leccinum testaceoscabrum]
commonNames:
  en: [Orange Birch Bolete]
  fr: [Bolet roux, Bolet orange terne, Bolet orangé des bouleaux]
  it: []
  de: [Birken-Rotkappe, Heide-Rotkappe, Schwarzschuppige Rotkappe]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 386
fruitingMonths: [7,8,9,10,11]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Edible only when thoroughly cooked, for at least 15 to 20 minutes; undercooked, it regularly causes violent stomach upsets. It turns black in the pan."
  fr: "Comestible seulement bien cuit, 15 à 20 minutes au moins ; mal cuit, il est régulièrement la cause de violents troubles digestifs. Il noircit à la poêle."
description:
  en: >-
    A large northern and upland bolete with a dry, yellow-orange to tawny cap of 8–20 cm, rarely almost white, its
    skin hanging over the edge. The minute pores are smoky grey in buttons and become paler, greyish ochre, with age.
    The stout white stem is densely peppered with scales that are black from the start. The firm white flesh turns
    greyish pink, then violet-black, and often blue-green at the base. The smell is faint and pleasant. It grows only
    with birch, on heaths and in acid woods, from summer to autumn.
  fr: >-
    Grand bolet surtout nordique et montagnard, au chapeau sec de 8 à 20 cm, jaune orangé à fauve, rarement presque
    blanc, à cuticule débordante. Les pores, minuscules, sont gris fumée chez les jeunes, puis pâlissent en ocre
    grisâtre. Pied épais, blanc, densément piqueté de mèches noires dès le début. La chair, ferme et blanche, passe au
    gris rosé puis au noir violacé, souvent au bleu-vert à la base. Odeur faible, agréable. Strictement lié aux
    bouleaux, dans les landes et les bois acides, de l’été à l’automne.
summary:
  en: ["Yellow-orange cap with overhanging skin", "Stem scales black from the start", "Flesh turning violet-black", "Always with birch"]
  fr: ["Chapeau jaune orangé à cuticule débordante", "Mèches du pied noires dès le début", "Chair virant au noir violacé", "Toujours sous bouleaux"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: leccinum-albostipitatum
    distinguishingFeature:
      en: "White stem scales and whitish young pores; with aspen."
      fr: "Des mèches blanches et des pores blanchâtres chez les jeunes ; sous trembles."
    reverseFeature:
      en: "Black stem scales and grey young pores; with birch."
      fr: "Des mèches noires et des pores gris chez les jeunes ; sous bouleaux."
  - id: leccinum-scabrum
    distinguishingFeature:
      en: "A brown cap without overhanging skin, and flesh that does not blacken when cut."
      fr: "Un chapeau brun sans cuticule débordante et une chair qui ne noircit pas à la coupe."
    reverseFeature:
      en: "An orange cap with overhanging skin, and blackening flesh."
      fr: "Un chapeau orangé à cuticule débordante et une chair noircissante."
traits:
  hymenophore: [pores]
  cap-color: [orange, yellow, light-brown, white, red]
  pore-color: [gray, white, brown]
  pore-bruising: [brown]
  stipe-ornament: [scabers]
  host-tree: [birch]
  flesh-color-change: [gray-black, pink-red, weak-blue]
  flesh-color: [white]
  pore-size: [fine]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-ring: [absent]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [blue-green, same]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [black, white]
  flesh-change-zone: [stipe]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [none]
  region: [mountain-or-north, lowland]
  cap-shade: [deep, pale]
morphology:
  cap: { diameter: 12.5, heightRatio: 0.64, waviness: 0.45, colors: ['#c06a2a', '#cb7c34', '#d6934a'], mottleColor: '#d89f58', velvet: 0.35, wrinkles: 0.2, overhang: 0.45 }
  hymenophore: { kind: pores, youngColor: '#9c9484', color: '#d0c4ae', marginColor: '#ddd1bc', tubeColor: '#cbc2a4', bruiseColor: '#7d6a62', poreSize: 0.06, angularity: 0.1, bulge: 0.11 }
  stipe: { height: 15, radii: [1.25, 1.5, 1.8, 2.1, 2.05], colors: ['#e0d8c6', '#e2dac9', '#dbd3c2', '#d5cebc', '#c3cbc0'], scabers: { color: '#26201c', spacing: 0.125 } }
  flesh: { color: '#f1ecdf', pigments: [], changes: [{ zone: all, color: '#b0a0a0', strength: 0.8 }, { zone: cap, color: '#756870', strength: 0.7 }, { zone: apex, color: '#504850', strength: 0.8 }, { zone: base, color: '#4f8280', strength: 0.75 }] }
