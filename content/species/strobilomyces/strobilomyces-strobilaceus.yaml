id: strobilomyces-strobilaceus
edition: lite
sciName: Strobilomyces strobilaceus
authority: "(Scop.) Berk."
family: Boletaceae
order: Boletales
synonyms: [Strobilomyces floccopus]
commonNames:
  en: [Old Man of the Woods]
  fr: [Bolet pomme de pin]
  it: []
  de: [Strubbelkopfröhrling, Gemeiner Strubbelkopfröhrling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 668
fruitingMonths: [7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Only one of the lists consulted calls it edible. It is fibrous, blackens and is uncommon: do not eat it."
  fr: "Une seule des listes consultées le dit comestible. Fibreux, noircissant et peu commun, il n’est pas à consommer."
description:
  en: >-
    The cap, 5 to 15 cm wide, is covered in thick, soft, grey-black scales on a paler ground, like a pine cone,
    and fringed with shreds of veil. The wide, angular pores are whitish, then grey, and bruise reddish before
    blackening. The tough grey stem is shaggy below a woolly ring that soon collapses. The whitish flesh turns
    brick pink when cut, then slowly black; the smell is faint and earthy. Old specimens often dry where they
    stand. It grows singly in summer and autumn in shady beech, oak or conifer woods, mainly in the hills.
  fr: >-
    Le chapeau, de 5 à 15 cm, hérissé de grosses écailles molles gris-noir sur fond pâle, évoque une pomme de pin
    ; sa marge est frangée de lambeaux de voile. Pores amples et anguleux, blanchâtres puis gris, rougissant puis
    noircissant au toucher. Pied gris, tenace, laineux sous un anneau floconneux et fugace. La chair blanchâtre
    devient rouge brique à la coupe, puis lentement noire ; odeur faible, terreuse. Les vieux exemplaires sèchent
    souvent sur pied. Isolé, en été et en automne, dans les hêtraies, chênaies et sapinières ombragées, surtout à
    l’étage collinéen et montagnard.
summary:
  en: ["Cap covered in thick grey-black scales", "Shaggy stem with a woolly ring", "Flesh turning red, then black"]
  fr: ["Chapeau à grosses écailles gris-noir", "Pied laineux à anneau floconneux", "Chair rougissant puis noircissant"]
traits:
  hymenophore: [pores]
  cap-color: [gray, dark-brown, black]
  pore-color: [gray, white, brown]
  pore-bruising: [brown]
  stipe-ornament: [scabers, plain]
  host-tree: [beech, oak, spruce, pine, chestnut]
  flesh-color-change: [pink-red, gray-black]
  flesh-color: [white]
  pore-size: [wide]
  cap-surface: [scaly]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-color: [gray, brown, black]
  stipe-shape: [cylindrical]
  stipe-base-flesh: [same, brown]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf, conifer]
  stipe-ornament-color: [black, brown]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none, blue-black]
  region: [mountain-or-north, lowland]
  cap-shade: [deep, pale]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 9, heightRatio: 0.66, waviness: 0.7, colors: ['#7c746a', '#999186', '#b5aea2'], mottleColor: '#5c544c', velvet: 0.8, overhang: 0.4, scales: { color: '#302a27', size: 1.1, relief: 1 } }
  hymenophore: { kind: pores, youngColor: '#ddd9d0', color: '#9c958a', marginColor: '#b4aea4', tubeColor: '#8c857c', bruiseColor: '#5c3c34', poreSize: 0.13, angularity: 0.9, bulge: 0.08 }
  stipe: { height: 11, radii: [0.8, 0.82, 0.88, 0.95, 1.05], colors: ['#b0aaa0', '#756d64', '#5a524b', '#48413c'], scabers: { color: '#322c29', spacing: 0.25 }, ring: { position: 0.2, length: 0.8, flare: 0.25, color: '#aaa49a', edgeColor: '#5c554e' } }
  flesh: { color: '#e8e3d8', pigments: [], changes: [{ zone: all, color: '#c4806a', strength: 0.75 }, { zone: stipe, color: '#6c5650', strength: 0.6 }, { zone: base, color: '#38302e', strength: 0.8 }] }
