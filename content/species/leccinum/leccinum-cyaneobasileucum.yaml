id: leccinum-cyaneobasileucum
edition: lite
sciName: Leccinum cyaneobasileucum
authority: "Lannoy & Estadès"
family: Boletaceae
order: Boletales
synonyms: [Leccinum brunneogriseolum]
commonNames:
  en: ["Greyshank Bolete"]
  fr: [Bolet rude à base bleue]
  it: []
  de: ["Blaufüßiger Birkenpilz", "Blaufüßiger Raufuß"]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 564
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "None of the lists consulted rates this species, long confused with the Brown Birch Bolete. Do not eat it."
  fr: "Aucune des listes consultées n’évalue cette espèce, longtemps confondue avec le Bolet rude. Ne pas la consommer."
description:
  en: >-
    A slender birch bolete whose softly felted cap, 4–10 cm across, is usually hazel to grey-brown, although an almost
    white form occurs. The fine pores are whitish, then pale grey-brown, and bruise brownish. The stem is clothed in
    rather woolly scales, whitish at first and later mouse-grey rather than black. The soft white flesh stays
    unchanged or flushes faintly pink, while the base slowly develops blue spots, often seen where slugs have fed. The
    smell is slight. It fruits from late summer in damp, mossy birch woods on acid soil.
  fr: >-
    Bolet élancé au chapeau de 4 à 10 cm, doucement feutré, d’ordinaire noisette à gris-brun, mais dont il existe une
    forme presque blanche. Pores fins, blanchâtres puis gris-brun pâle, brunissant au toucher. Le pied est vêtu de
    mèches un peu laineuses, d’abord blanchâtres, puis gris souris plutôt que noires. Chair molle, blanche, immuable
    ou faiblement rosée ; la base se tache lentement de bleu, souvent dans les morsures de limaces. Odeur faible. Dès
    la fin de l’été, dans les boulaies humides et moussues, sur sol acide.
summary:
  en: ["Woolly, pale grey stem scales", "Blue spots at the stem base", "Grey-brown, rarely white cap, under birch"]
  fr: ["Mèches du pied laineuses, gris pâle", "Base du pied tachée de bleu", "Chapeau gris-brun, rarement blanc, sous bouleaux"]
lookAlikes:
  - id: leccinum-scabrum
    distinguishingFeature:
      en: "Blackish stem scales and no blue at the base."
      fr: "Des mèches noirâtres et pas de bleu à la base."
    reverseFeature:
      en: "Pale, woolly stem scales and a blue-spotted base."
      fr: "Des mèches pâles, laineuses, et une base tachée de bleu."
  - id: leccinum-variicolor
    distinguishingFeature:
      en: "A dark mottled cap, blackish scales and clearly pinking flesh."
      fr: "Un chapeau sombre et marbré, des mèches noirâtres, une chair nettement rosissante."
    reverseFeature:
      en: "An evenly coloured cap and pale grey scales."
      fr: "Un chapeau de teinte uniforme et des mèches gris pâle."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, gray, dark-brown, white]
  pore-color: [white, gray, brown]
  pore-bruising: [brown]
  stipe-ornament: [scabers]
  host-tree: [birch]
  flesh-color-change: [none, pink-red, weak-blue]
  flesh-color: [white]
  pore-size: [fine]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6, over-12]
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
  stipe-ornament-color: [white, black, brown]
  flesh-change-zone: [stipe]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [deep, pale]
morphology:
  cap: { diameter: 7.5, heightRatio: 0.62, waviness: 0.5, colors: ['#7e6a54', '#917d65', '#a89680'], mottleColor: '#9c8a72', velvet: 0.5 }
  hymenophore: { kind: pores, youngColor: '#ece8dc', color: '#d5ccba', marginColor: '#e0d9ca', tubeColor: '#ccc3ae', bruiseColor: '#9a8066', poreSize: 0.06, angularity: 0.1, bulge: 0.17 }
  stipe: { height: 11.5, radii: [0.65, 0.75, 0.9, 1.1, 1.05], colors: ['#e6e2d6', '#dcd8cc', '#d8d4c8', '#b4c6c6'], scabers: { color: '#918a80', spacing: 0.13 } }
  flesh: { color: '#f1ede2', pigments: [], changes: [{ zone: base, color: '#5f93ab', strength: 0.65 }] }
