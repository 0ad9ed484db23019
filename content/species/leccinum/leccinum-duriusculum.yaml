id: leccinum-duriusculum
edition: lite
sciName: Leccinum duriusculum
authority: "(Schulzer) Singer"
family: Boletaceae
order: Boletales
synonyms: [Leccinum nigellum]
commonNames:
  en: [Slate Bolete]
  fr: ["Bolet des peupliers", "Bolet rude des trembles"]
  it: []
  de: ["Pappel-Raufuß", "Harter Pappel-Raufußröhrling"]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 362
fruitingMonths: [7,8,9,10,11]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Edible after thorough cooking, which its dense flesh needs more than most; raw or undercooked, it upsets the stomach. Discard the tough stem."
  fr: "Comestible après une cuisson prolongée, qu’exige sa chair dense ; cru ou mal cuit, il cause des troubles digestifs. Rejeter le pied, coriace."
description:
  en: >-
    A heavy, notably hard bolete of poplars. The matt cap, 6–15 cm wide, is grey-brown to milky coffee and may crack
    finely in dry weather. Its small pores are cream, then greyish beige, bruising brownish. The solid white stem
    bears fine grey-brown to blackish scales, paler and arranged in lines near the top, and is often marked blue-green
    at the foot. Cut flesh turns salmon-pink, then slowly slate-grey. The smell is faint. It grows with aspen and
    white or grey poplar, often on clay or chalky soil, in summer and autumn.
  fr: >-
    Bolet lourd et remarquablement dur, lié aux peupliers. Chapeau mat de 6 à 15 cm, gris-brun à café au lait, parfois
    finement gercé par temps sec. Pores petits, crème puis beige grisâtre, brunissant au toucher. Le pied, plein et
    blanc, porte de fines mèches gris-brun à noirâtres, plus pâles et alignées au sommet ; sa base est souvent tachée
    de bleu-vert. À la coupe, la chair devient rose saumon, puis lentement gris ardoise. Odeur faible. Été et automne,
    sous trembles, peupliers blancs et grisards, volontiers sur sol argileux ou calcaire.
summary:
  en: ["Matt grey-brown cap", "Hard flesh turning salmon, then slate-grey", "With poplar or aspen"]
  fr: ["Chapeau gris-brun mat", "Chair dure, saumonée puis gris ardoise", "Sous peupliers ou trembles"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: leccinellum-pseudoscabrum
    distinguishingFeature:
      en: "A dented cap, softer flesh and seldom any blue-green at the base; with hornbeam or hazel."
      fr: "Un chapeau cabossé, une chair plus molle, rarement du bleu-vert à la base ; sous charmes ou noisetiers."
    reverseFeature:
      en: "An even cap, hard flesh and often a blue-green base; with poplars."
      fr: "Un chapeau uni, une chair dure et une base souvent bleu-vert ; sous peupliers."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, gray, dark-brown]
  pore-color: [white, gray, brown]
  pore-bruising: [brown]
  stipe-ornament: [scabers]
  host-tree: [poplar]
  flesh-color-change: [pink-red, gray-black, weak-blue]
  flesh-color: [white]
  pore-size: [fine]
  cap-surface: [dry, cracked]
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
  stipe-ornament-color: [black, brown, white]
  flesh-change-zone: [stipe]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [none]
  region: [lowland, mediterranean, mountain-or-north]
  cap-shade: [deep, pale]
morphology:
  cap: { diameter: 11, heightRatio: 0.64, waviness: 0.45, colors: ['#77634f', '#8a7660', '#a08d76'], mottleColor: '#9a8a78', velvet: 0.55, wrinkles: 0.15 }
  hymenophore: { kind: pores, youngColor: '#eee8d6', color: '#d9cfb6', marginColor: '#e3dbc6', tubeColor: '#cfc5aa', bruiseColor: '#8f775a', poreSize: 0.055, angularity: 0.1, bulge: 0.1 }
  stipe: { height: 12.5, radii: [1.15, 1.4, 1.65, 1.7, 1.35], colors: ['#ebe6d8', '#e2dccc', '#dcd6c6', '#b9c8bc'], scabers: { color: '#4e443c', spacing: 0.1 } }
  flesh: { color: '#f2ede0', pigments: [], changes: [{ zone: all, color: '#dcab98', strength: 0.75 }, { zone: cap, color: '#a48c88', strength: 0.5 }, { zone: apex, color: '#8a7878', strength: 0.55 }, { zone: base, color: '#5e948c', strength: 0.6 }] }
