id: rubroboletus-dupainii
edition: lite
sciName: Rubroboletus dupainii
authority: "(Boud.) Kuan Zhao & Zhu L. Yang"
family: Boletaceae
order: Boletales
synonyms: [Boletus dupainii, Suillellus dupainii]
commonNames:
  en: []
  fr: ["Bolet de Dupain"]
  it: []
  de: [Blutroter Hexenröhrling]
  es: []
references: [dgfm-taxref, fongibase]
franceRecordCount: 62
fruitingMonths: [7, 8, 9, 10]
edibility: toxic
edibilityNote:
  en: "Treated as poisonous, like the rest of the Devil’s Bolete’s genus. It is rare and threatened across Europe: do not pick it."
  fr: "Tenu pour toxique, comme tout le genre du bolet Satan. Rare et menacé dans toute l’Europe, il ne doit pas être cueilli."
description:
  en: >-
    The scarlet to blood-red cap, 5 to 13 cm across, is slimy in rain and dries as shiny as lacquer, sometimes
    fading to yellowish in patches. The fine pores are red, more orange towards the edge, and bruise blue. The
    rather short stem is yellow at the top and finely stippled with red lower down, sometimes with a short net
    just under the cap. The whitish to pale yellow flesh turns blue when cut and has a faint, pleasant smell.
    This rare, warmth-loving species grows on limestone with oak, sometimes beech or sweet chestnut, mainly in
    southern Europe, in summer and early autumn.
  fr: >-
    Remarquable par son chapeau de 5 à 13 cm, écarlate à rouge sang, visqueux par la pluie et brillant comme
    une laque par le sec, parfois décoloré de jaunâtre. Pores fins, rouges, plus orangés vers la marge,
    bleuissants. Le pied, assez court, jaune au sommet, est finement pointillé de rouge plus bas, avec parfois
    un court réseau sous le chapeau. Chair blanchâtre à jaune pâle, bleuissant à la coupe, d’odeur faible et
    agréable. Espèce rare et thermophile, surtout méridionale, des chênaies sur calcaire, parfois sous hêtres
    ou châtaigniers, en été et au début de l’automne.
summary:
  en: ["Scarlet cap, sticky or shiny as lacquer", "Red pores", "Yellow stem dotted with red, usually without a net"]
  fr: ["Chapeau écarlate, visqueux ou laqué", "Pores rouges", "Pied jaune pointillé de rouge, d’ordinaire sans réseau"]
lookAlikes:
  - id: neoboletus-erythropus
    distinguishingFeature:
      en: "A dry, velvety dark brown cap, and deep yellow flesh that turns inky blue."
      fr: "Un chapeau brun sombre, sec et velouté, et une chair jaune vif virant au bleu d’encre."
    reverseFeature:
      en: "A shiny scarlet cap, sticky when wet, and paler flesh."
      fr: "Un chapeau écarlate laqué, visqueux par temps humide, et une chair plus pâle."
  - id: suillellus-queletii
    distinguishingFeature:
      en: "A matt, velvety cap, orange pores, and beetroot-red flesh in the stem base."
      fr: "Un chapeau mat et velouté, des pores orangés et une chair betterave à la base du pied."
    reverseFeature:
      en: "A shiny scarlet cap, sticky when wet, and paler flesh."
      fr: "Un chapeau écarlate laqué, visqueux par temps humide, et une chair plus pâle."
    isExpertOnly: true
  - id: suillellus-luridus
    distinguishingFeature:
      en: "A matt, usually olive to ochre cap, and a coarse net over most of the stem."
      fr: "Un chapeau mat, d’ordinaire olivâtre à ochracé, et un gros réseau sur presque tout le pied."
    reverseFeature:
      en: "A shiny scarlet cap, and a dotted stem with at most a short net at the top."
      fr: "Un chapeau écarlate laqué et un pied ponctué, tout au plus réticulé au sommet."
    isExpertOnly: true
traits:
  hymenophore: [pores]
  cap-color: [red, pink, orange, yellow]
  pore-color: [red, orange]
  pore-bruising: [blue]
  stipe-ornament: [dots, plain, reticulum]
  host-tree: [oak, beech, chestnut, hornbeam]
  flesh-color-change: [weak-blue, strong-blue]
  flesh-color: [yellow, white]
  pore-size: [fine]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow-and-red, red, orange]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same, wine-red]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [red]
  flesh-change-zone: [everywhere, cap]
  stipe-thickness: [over-2]
  cap-bruising: [none, blue-black]
  region: [mediterranean, lowland, mountain-or-north]
  cap-shade: [deep]
  line-above-tubes: [none]
  stipe-structure: [uniform]
  reticulum-mesh: [fine]
morphology:
  cap: { diameter: 9.5, heightRatio: 0.6, waviness: 0.6, colors: ['#951a1e', '#a41e20', '#b22422', '#bc2e26', '#c4402c'], mottleColor: '#c45438', viscidity: 0.95, wrinkles: 0.15 }
  hymenophore: { kind: pores, youngColor: '#cf6a2c', color: '#a82a22', marginColor: '#cc6830', tubeColor: '#c4b548', bruiseColor: '#24384e', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 7.5, radii: [1.35, 1.55, 1.9, 2.15, 1.8], colors: ['#e6c050', '#e0ac4c', '#d48848', '#bc5840', '#9c5040'], dots: { color: '#ac2426', spacing: 0.06, start: 0.1, end: 0.95, coverage: 0.65 } }
  flesh: { color: '#f0e4ac', pigments: [{ zone: subcuticle, color: '#c85050', strength: 0.5 }, { zone: base, color: '#b86058', strength: 0.4 }], changes: [{ zone: cap, color: '#5f8db0', strength: 0.85 }, { zone: aboveTubes, color: '#44749c', strength: 0.85 }, { zone: apex, color: '#5a88a8', strength: 0.8 }, { zone: stipe, color: '#7ba0b2', strength: 0.5 }, { zone: tubes, color: '#38605f', strength: 0.8 }] }
