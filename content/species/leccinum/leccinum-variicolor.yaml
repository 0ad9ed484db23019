id: leccinum-variicolor
edition: lite
sciName: Leccinum variicolor
authority: "Watling"
family: Boletaceae
order: Boletales
synonyms: []
commonNames:
  en: [Mottled Bolete]
  fr: ["Bolet ramoneur"]
  it: []
  de: [Vielverfärbender Birkenpilz, Buntverfärbender Birkenpilz, Gefleckter Raufuß]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 523
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Only one of the lists consulted rates it edible, which is too little to recommend it. Do not eat it."
  fr: "Une seule des listes consultées le donne comestible, ce qui ne suffit pas pour le recommander. Ne pas le consommer."
description:
  en: >-
    The felted cap, 4–10 cm wide, is sooty grey to blackish brown and marbled with paler spots and streaks, as if
    partly bleached. The small pores are whitish to cream-grey and bruise pinkish brown. Dark grey scales cover the
    white stem, which is often stained blue-green low down. A lengthwise cut shows two colours: pink in the cap and
    upper stem and, more slowly, a strong blue-green at the base, drying yellow. The smell is unremarkable. It grows
    with birch on wet, acid ground, often in sphagnum, from late summer to autumn.
  fr: >-
    Chapeau feutré de 4 à 10 cm, gris de suie à brun noirâtre, marbré de taches et de traînées claires, comme décoloré
    par places. Pores petits, blanchâtres à gris crème, brun rosé au froissement. Le pied blanc, couvert de mèches
    gris sombre, est souvent maculé de bleu-vert vers le bas. La coupe est bicolore : rose dans le chapeau et le haut
    du pied, puis, plus lentement, d’un bleu-vert soutenu à la base, qui jaunit en séchant. Odeur banale. Sous
    bouleaux, en terrain acide et mouillé, souvent dans les sphaignes, en fin d’été et en automne.
summary:
  en: ["Sooty cap marbled with pale spots", "Flesh pink above, blue-green at the base", "With birch on wet ground"]
  fr: ["Chapeau fuligineux marbré de clair", "Chair rose en haut, bleu-vert à la base", "Sous bouleaux en terrain mouillé"]
lookAlikes: []
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, gray, light-brown, black, white]
  pore-color: [white, gray, brown]
  pore-bruising: [brown]
  stipe-ornament: [scabers]
  host-tree: [birch]
  flesh-color-change: [pink-red, weak-blue]
  flesh-color: [white]
  pore-size: [fine]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-ring: [absent]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [blue-green, yellow]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [black, brown]
  flesh-change-zone: [stipe]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [deep, pale]
morphology:
  cap: { diameter: 8, heightRatio: 0.62, waviness: 0.55, colors: ['#3b342f', '#4b423a', '#665b4e'], mottleColor: '#b0a48c', velvet: 0.6, fibrils: 0.3 }
  hymenophore: { kind: pores, youngColor: '#ece8da', color: '#d8d0bc', marginColor: '#e2dccb', tubeColor: '#cfc7b2', bruiseColor: '#a8806c', poreSize: 0.06, angularity: 0.1, bulge: 0.16 }
  stipe: { height: 12, radii: [0.75, 0.9, 1.1, 1.3, 1.25], colors: ['#e8e4d8', '#e0dcd0', '#d6d8c8', '#9dbcb0'], scabers: { color: '#3a3633', spacing: 0.115 } }
  flesh: { color: '#f1ede2', pigments: [], changes: [{ zone: cap, color: '#e2aea4', strength: 0.7 }, { zone: apex, color: '#dfa49c', strength: 0.7 }, { zone: base, color: '#3d8f8c', strength: 0.85 }] }
