id: aureoboletus-projectellus
edition: lite
sciName: Aureoboletus projectellus
authority: "(Murrill) Halling"
family: Boletaceae
order: Boletales
synonyms: [Boletellus projectellus]
commonNames:
  en: []
  fr: []
  it: []
  de: [Falsche Rotkappe, Großsporiger Kiefernröhrling]
  es: []
references: [dgfm-lists, dgfm-taxref]
franceRecordCount: 0
fruitingMonths: [8, 9, 10]
edibility: edible
edibilityNote:
  en: "Edible cooked, and widely gathered along the Baltic coast. Check that the pores are yellow, not pink."
  fr: "Comestible cuit, couramment récolté sur le littoral baltique. Vérifiez que les pores sont jaunes et non rosés."
description:
  en: >-
    A tall North American bolete that has spread along the Baltic coast and inland since the start of this
    century. The dry, suede-like cap, 4 to 15 cm or more, is cinnamon to dark reddish brown, and its skin
    overhangs the margin. The fairly wide pores are yellow, then olive, and do not turn blue. The long reddish
    buff stem carries deep ridges joined into a coarse net, with white felt at the base. The whitish, pink-tinged
    flesh may slowly brown. It fruits from late summer to autumn, often in great numbers, under pines on dunes and
    poor sand.
  fr: >-
    Grand bolet nord-américain qui, depuis le début du siècle, se répand sur les côtes de la Baltique et vers
    l’intérieur. Chapeau de 4 à 15 cm ou davantage, sec, feutré, cannelle à brun-rouge sombre, à cuticule
    nettement débordante. Pores assez amples, jaunes puis olivacés, non bleuissants. Le pied, élancé, beige
    rougeâtre, est creusé de fortes côtes anastomosées en réseau grossier et feutré de blanc à la base. Chair
    blanchâtre nuancée de rose, brunissant parfois lentement. Souvent en troupes nombreuses, de la fin de l’été à
    l’automne, sous les pins des dunes et des sables pauvres.
summary:
  en: ["Long stem with deep net-like ridges", "Red-brown cap with an overhanging skin", "Yellow pores that do not turn blue", "Under pines on sand"]
  fr: ["Long pied à fortes côtes en réseau", "Chapeau brun-rouge à cuticule débordante", "Pores jaunes non bleuissants", "Sous les pins, sur sable"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: imleria-badia
    distinguishingFeature:
      en: "A stem without ridges, and pores that bruise blue."
      fr: "Un pied sans côtes et des pores bleuissants."
    reverseFeature:
      en: "A long, deeply ridged stem and pores that do not turn blue."
      fr: "Un long pied fortement côtelé et des pores non bleuissants."
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, light-brown, red]
  pore-color: [yellow, olive]
  pore-bruising: [none]
  stipe-ornament: [reticulum]
  host-tree: [pine]
  flesh-color-change: [none]
  flesh-color: [white, orange-red]
  pore-size: [wide, fine]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-color: [brown, red, yellow-and-red]
  stipe-shape: [cylindrical, swollen]
  stipe-base-flesh: [same, brown]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  stipe-ornament-color: [brown, red, yellow]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [deep]
  reticulum-mesh: [coarse]
morphology:
  cap: { diameter: 10, heightRatio: 0.6, waviness: 0.5, colors: ['#6e3c2a', '#834a32', '#9a6242'], mottleColor: '#8c5a44', velvet: 0.8, overhang: 0.35 }
  hymenophore: { kind: pores, youngColor: '#ecdc70', color: '#cfc050', marginColor: '#d9cb5e', tubeColor: '#bab448', poreSize: 0.11, angularity: 0.6, bulge: 0.12 }
  stipe: { height: 13, radii: [0.95, 1.05, 1.25, 1.5, 1.45], colors: ['#cfa878', '#b8825c', '#b07a58', '#dccab0'], reticulum: { colors: ['#a06846', '#86503a'], cellSize: 0.45, extent: 0.9, lineWidth: 0.22, relief: 1 }, myceliumColor: '#f2eee4' }
  flesh: { color: '#f1e6d6', pigments: [{ zone: cap, color: '#e6c4b8', strength: 0.4 }], changes: [] }
