id: hemileccinum-depilatum
edition: lite
sciName: Hemileccinum depilatum
authority: "(Redeuilh) Šutara"
family: Boletaceae
order: Boletales
synonyms: [Boletus depilatus, Leccinum depilatum, Xerocomus depilatus]
commonNames:
  en: []
  fr: [Bolet chauve, Bolet cabossé]
  it: []
  de: [Gefleckthütiger Röhrling, Gehämmerter Röhrling, Verdallerter Röhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 155
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked, without the iodine-scented stem base, but rare and better left where it grows."
  fr: "Comestible cuit, sans la base du pied à odeur iodée, mais rare : mieux vaut le laisser en place."
description:
  en: >-
    The cap, 5 to 14 cm wide, is the best clue: bald, matt, ochre to hazel brown and dented all over as if beaten
    with a small hammer. The fine pores are bright yellow, then olive yellow, and do not bruise. The stem is cream
    to yellow, granular and without a net, sometimes banded with red, and often narrows to a rooting point. The
    pale yellow flesh does not turn blue and smells of iodine at the stem base. An uncommon summer and autumn
    species of warm limestone woods, especially with hornbeam and hop hornbeam.
  fr: >-
    On le reconnaît à son chapeau de 5 à 14 cm, glabre et mat, ochracé à brun noisette, tout bosselé comme s’il
    avait été martelé. Pores fins, jaune vif puis jaune olivacé, immuables. Le pied, crème à jaune, granuleux et
    sans réseau, porte parfois une zone rougeâtre et s’atténue souvent en pointe radicante. Chair jaune pâle, non
    bleuissante, à odeur iodée dans le bas du pied. Peu commun, il vient en été et en automne dans les bois chauds
    sur calcaire, avec une nette préférence pour les charmes et les charmes-houblons.
summary:
  en: ["Bald cap, dented as if hammered", "Yellow pores that do not bruise", "Iodine smell at the stem base"]
  fr: ["Chapeau glabre, d’aspect martelé", "Pores jaunes immuables", "Odeur iodée à la base du pied"]
traits:
  hymenophore: [pores]
  cap-color: [light-brown, yellow, dark-brown]
  pore-color: [yellow, olive]
  pore-bruising: [none]
  stipe-ornament: [plain, dots, scabers]
  host-tree: [hornbeam, oak, beech]
  flesh-color-change: [none]
  flesh-color: [yellow, white]
  pore-size: [fine]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-color: [yellow, yellow-and-red, white]
  stipe-shape: [rooting, cylindrical, swollen]
  stipe-base-flesh: [same, yellow, brown]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [yellow, white, brown, red]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [none]
  region: [lowland, mediterranean, mountain-or-north]
  cap-shade: [deep, pale]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 10, heightRatio: 0.6, waviness: 1.1, colors: ['#98693e', '#ab7f4e', '#c29e6c'], mottleColor: '#c4a474', wrinkles: 1 }
  hymenophore: { kind: pores, youngColor: '#eee070', color: '#e0ca48', marginColor: '#e6d65c', tubeColor: '#c6bb46', poreSize: 0.065, angularity: 0.2, bulge: 0.1 }
  stipe: { height: 10, radii: [1.25, 1.45, 1.75, 1.7, 1], colors: ['#e9d878', '#e5d59a', '#d9c28e', '#b48a62'], dots: { color: '#c4a45e', spacing: 0.07, start: 0, end: 0.85, coverage: 0.35 }, rootLength: 1.5 }
  flesh: { color: '#f1e9bc', pigments: [{ zone: aboveTubes, color: '#eedd72', strength: 0.7 }, { zone: base, color: '#c8a672', strength: 0.4 }], changes: [] }
