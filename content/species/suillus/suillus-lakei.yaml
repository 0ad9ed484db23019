id: suillus-lakei
edition: lite
sciName: Suillus lakei
authority: "(Murrill) A.H. Sm. & Thiers"
family: Suillaceae
order: Boletales
synonyms: [Boletinus lakei, Ixocomus lakei]
commonNames:
  en: [Western Painted Suillus]
  fr: ["Bolet de Lake", "Bolet du douglas"]
  it: []
  de: [Douglasien-Röhrling]
  es: []
references: [dgfm-taxref, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 0
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Only one of the lists consulted rates this introduced species edible, which is too little to recommend it. Do not eat it."
  fr: "Une seule des listes consultées donne cette espèce introduite pour comestible, ce qui ne suffit pas pour la recommander. Ne pas la consommer."
description:
  en: >-
    A North American bolete brought to Europe with Douglas fir, its only host. The cap, 5–15 cm wide, is covered in
    brick-red to pinkish-brown fibrous scales on a yellowish ground, and is dry except after long rain. The wide,
    angular yellow pores run slightly down the stem and bruise reddish brown. The solid stem is yellow above a thin,
    woolly ring and streaked red-brown below. The yellow flesh may turn pinkish, and often blue-green in the base. The
    smell is faint. It fruits in autumn, locally, in plantations and parks.
  fr: >-
    Bolet nord-américain arrivé en Europe avec le douglas, son unique hôte. Le chapeau, de 5 à 15 cm, est couvert de
    mèches rouge brique à brun rosé sur fond jaunâtre ; il reste sec, sauf après de longues pluies. Pores jaunes,
    amples, anguleux, un peu décurrents, tachés de brun-roux au toucher. Pied plein, jaune au-dessus d’un mince anneau
    floconneux, rayé de brun-rouge en dessous. La chair jaune peut rosir, et verdit souvent à la base. Odeur faible.
    En automne, çà et là, dans les plantations et les parcs.
summary:
  en: ["Dry cap with brick-red scales", "Wide yellow pores bruising brown", "Solid stem with a thin ring", "With Douglas fir"]
  fr: ["Chapeau sec à mèches rouge brique", "Pores jaunes, amples, brunissants", "Pied plein à anneau mince", "Sous douglas"]
lookAlikes:
  - id: suillus-cavipes
    distinguishingFeature:
      en: "A hollow stem; with larch."
      fr: "Un pied creux ; sous mélèzes."
    reverseFeature:
      en: "A solid stem, often greening inside the base; with Douglas fir."
      fr: "Un pied plein, à chair souvent verdissante à la base ; sous douglas."
  - id: suillus-tridentinus
    distinguishingFeature:
      en: "Orange pores and a slimy cap; with larch."
      fr: "Des pores orangés et un chapeau visqueux ; sous mélèzes."
    reverseFeature:
      en: "Yellow pores and a dry cap; with Douglas fir."
      fr: "Des pores jaunes et un chapeau sec ; sous douglas."
traits:
  hymenophore: [pores]
  cap-color: [red, light-brown, orange, yellow]
  pore-color: [yellow, brown]
  pore-bruising: [brown]
  stipe-ornament: [plain, reticulum]
  host-tree: [spruce]
  flesh-color-change: [none, pink-red, weak-blue]
  flesh-color: [yellow]
  pore-size: [wide]
  cap-surface: [scaly, dry, viscid]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-ring: [present, absent]
  stipe-color: [yellow, yellow-and-red, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [blue-green, same]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  stipe-ornament-color: [yellow, brown]
  flesh-change-zone: [stipe]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [deep]
  reticulum-mesh: [fine, coarse]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 9, heightRatio: 0.5, waviness: 0.7, colors: ['#a85c3c', '#bc7a4c', '#d0a064'], mottleColor: '#d4ac6c', velvet: 0.7, fibrils: 0.6, scales: { color: '#923e2a', size: 0.28, relief: 0.5 } }
  hymenophore: { kind: pores, youngColor: '#ecd664', color: '#dab64c', marginColor: '#e4c85a', tubeColor: '#ceb044', bruiseColor: '#9c5c3a', poreSize: 0.15, angularity: 1, bulge: 0.02, isDecurrent: true }
  stipe: { height: 6, radii: [0.95, 0.92, 0.95, 1, 0.85], colors: ['#ead05c', '#d8b060', '#bc8850'], streaks: { color: '#9c4c32', strength: 0.55 }, ring: { position: 0.26, length: 0.45, flare: 0.12, color: '#eee2c0', edgeColor: '#c49870' } }
  flesh: { color: '#f0e09a', pigments: [], changes: [{ zone: cap, color: '#e6bc9c', strength: 0.35 }, { zone: base, color: '#74a494', strength: 0.55 }] }
