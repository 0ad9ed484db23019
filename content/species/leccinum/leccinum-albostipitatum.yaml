id: leccinum-albostipitatum
edition: lite
sciName: Leccinum albostipitatum
referenceName: Leccinum leucopodium
authority: "den Bakker & Noordel."
family: Boletaceae
order: Boletales
synonyms: ["Leccinum leucopodium"]
commonNames:
  en: ["Aspen Bolete"]
  fr: [Bolet orangé à pied blanc]
  it: []
  de: ["Espen-Rotkappe"]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas]
franceRecordCount: 68
fruitingMonths: [7,8,9,10,11]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Edible only when thoroughly cooked, for at least 15 to 20 minutes; raw or undercooked, it causes nausea and vomiting. Its flesh darkens strongly as it cooks."
  fr: "Comestible seulement bien cuit, 15 à 20 minutes au moins ; cru ou mal cuit, il provoque nausées et vomissements. Sa chair fonce beaucoup à la cuisson."
description:
  en: >-
    The bright orange cap, 7–20 cm wide, is finely felted and fringed by a flap of overhanging skin. Below it the tiny
    pores are creamy white, later greyish buff, and bruise brownish. The tall stem looks clean and white when young,
    for its scales are white too and only turn reddish brown with age or handling; the base often stains blue-green.
    The firm white flesh becomes wine-grey, then blackish. The smell is slight. It grows with aspen and other poplars
    at wood edges and along tracks, in summer and autumn.
  fr: >-
    Chapeau de 7 à 20 cm, d’un orange vif, finement feutré, bordé d’un lambeau de cuticule débordante. Pores très
    fins, blanc crème puis beige grisâtre, brunissant au toucher. Le pied, élevé, paraît tout blanc dans la jeunesse,
    car ses mèches sont blanches elles aussi et ne roussissent qu’avec l’âge ou la manipulation ; la base se tache
    souvent de bleu-vert. Chair ferme, blanche, virant au gris vineux puis au noirâtre. Odeur faible. Sous trembles et
    autres peupliers, en lisière et le long des chemins, en été et en automne.
summary:
  en: ["Bright orange cap with overhanging skin", "Stem scales white, browning late", "Blackening flesh", "With aspen"]
  fr: ["Chapeau orange vif à cuticule débordante", "Mèches du pied blanches, roussissant tard", "Chair noircissante", "Sous trembles"]
hasNoKnownToxicLookAlike: true
lookAlikes: []
traits:
  hymenophore: [pores]
  cap-color: [orange, red]
  pore-color: [white, gray, brown]
  pore-bruising: [brown]
  stipe-ornament: [scabers]
  host-tree: [poplar]
  flesh-color-change: [gray-black, pink-red, weak-blue]
  flesh-color: [white]
  pore-size: [fine]
  cap-surface: [dry, viscid, cracked]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-ring: [absent]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [blue-green, same]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [white, red, brown]
  flesh-change-zone: [stipe]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [deep]
morphology:
  cap: { diameter: 11.5, heightRatio: 0.68, waviness: 0.4, colors: ['#cb5f20', '#d67028', '#de883c'], mottleColor: '#e0934c', velvet: 0.4, overhang: 0.45 }
  hymenophore: { kind: pores, youngColor: '#f0ead8', color: '#e0d6bc', marginColor: '#e8e0ca', tubeColor: '#d4caac', bruiseColor: '#927868', poreSize: 0.06, angularity: 0.1, bulge: 0.1 }
  stipe: { height: 14.5, radii: [1.1, 1.3, 1.55, 1.8, 1.7], colors: ['#f0ebde', '#ece6d8', '#e8e1d0', '#cbd6ca'], scabers: { color: '#d2bda0', spacing: 0.13 } }
  flesh: { color: '#f2eee2', pigments: [], changes: [{ zone: all, color: '#b8a2a6', strength: 0.8 }, { zone: cap, color: '#7c6c78', strength: 0.65 }, { zone: apex, color: '#574c58', strength: 0.75 }, { zone: base, color: '#528886', strength: 0.65 }] }
