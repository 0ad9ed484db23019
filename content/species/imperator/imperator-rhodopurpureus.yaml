id: imperator-rhodopurpureus
edition: lite
sciName: Imperator rhodopurpureus
referenceName: Boletus rhodopurpureus
authority: "(Smotl.) Assyov et al."
family: Boletaceae
order: Boletales
synonyms: [Boletus rhodopurpureus, Suillellus rhodopurpureus, Boletus purpureus, Boletus xanthopurpureus]
commonNames:
  en: [Oldrose Bolete]
  fr: [Bolet rouge pourpre, Bolet vieux-rose]
  it: []
  de: ["Blaufleckender Purpur-Röhrling", "Purpur-Röhrling"]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 186
fruitingMonths: [7, 8, 9, 10]
edibility: toxic
edibilityNote:
  en: "Can cause vomiting and diarrhoea, especially raw or undercooked. It is a rare species of old woods and should not be picked."
  fr: "Peut provoquer vomissements et diarrhées, surtout cru ou mal cuit. Espèce rare des vieilles futaies, à ne pas cueillir."
description:
  en: >-
    Every part of this heavy bolete turns blue-black at the lightest touch. The cap, 7 to 20 cm wide, is
    uneven, as if hammered, and old rose to wine-purple, though partly or wholly yellow forms occur. The fine
    pores are orange to blood red, sometimes long yellow. The short, swollen stem is yellow above and purplish
    red below, covered with a fine red net. The bright yellow flesh turns dark blue instantly and is beetroot
    red in the base. The smell is slightly sour and fruity. It grows in warm, open woods of oak, beech and
    sweet chestnut in summer and early autumn.
  fr: >-
    Toutes les parties de ce lourd bolet virent au bleu-noir au moindre effleurement. Chapeau de 7 à 20 cm,
    bosselé, comme martelé, vieux rose à pourpre vineux, mais plus ou moins jaune dans certaines formes. Pores
    fins, orangés à rouge sang, parfois longtemps jaunes. Pied court et ventru, jaune en haut, pourpre en bas,
    couvert d’un fin réseau rouge. La chair, jaune vif, rouge betterave à la base, devient instantanément bleu
    sombre. Odeur acidulée, fruitée. Dans les bois chauds et clairs de chênes, de hêtres ou de châtaigniers,
    en été et au début de l’automne.
summary:
  en: ["Hammered old-rose to purple cap", "Whole surface turns blue-black at a touch", "Red pores and a fine red net", "Yellow flesh, instantly dark blue"]
  fr: ["Chapeau martelé, vieux rose à pourpre", "Toute la surface bleu-noir au toucher", "Pores rouges et fin réseau rouge", "Chair jaune aussitôt bleu sombre"]
lookAlikes:
  - id: neoboletus-erythropus
    distinguishingFeature:
      en: "A velvety dark brown cap, and a stem dotted with red, without a net."
      fr: "Un chapeau brun sombre velouté et un pied ponctué de rouge, sans réseau."
    reverseFeature:
      en: "A bumpy pink to purple cap that turns blue-black at a touch, and a fine red net."
      fr: "Un chapeau bosselé, rose à pourpre, bleu-noir au moindre contact, et un fin réseau rouge."
  - id: suillellus-luridus
    distinguishingFeature:
      en: "A coarse, long-meshed net, an olive to ochre cap, and usually a red line above the tubes."
      fr: "Un gros réseau à mailles étirées, un chapeau olivâtre à ochracé et, d’ordinaire, une ligne rouge au-dessus des tubes."
    reverseFeature:
      en: "A bumpy pink to purple cap that turns blue-black at a touch, and a fine red net."
      fr: "Un chapeau bosselé, rose à pourpre, bleu-noir au moindre contact, et un fin réseau rouge."
    isExpertOnly: true
  - id: rubroboletus-legaliae
    distinguishingFeature:
      en: "A cap that does not turn blue-black, and paler flesh that blues moderately."
      fr: "Un chapeau qui ne vire pas au bleu-noir et une chair plus pâle, modérément bleuissante."
    reverseFeature:
      en: "A cap that turns blue-black at a touch, and flesh that turns inky blue."
      fr: "Un chapeau bleu-noir au toucher et une chair virant au bleu d’encre."
traits:
  hymenophore: [pores]
  cap-color: [pink, purple, red, yellow, orange, light-brown, gray]
  pore-color: [red, orange, yellow]
  pore-bruising: [blue]
  stipe-ornament: [reticulum]
  host-tree: [oak, beech, chestnut, hornbeam]
  flesh-color-change: [strong-blue]
  flesh-color: [yellow]
  pore-size: [fine]
  cap-surface: [dry, viscid, cracked]
  cap-diameter: [over-12, 6-to-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow-and-red, red, yellow, orange]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [wine-red, same]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [red, yellow]
  flesh-change-zone: [everywhere]
  stipe-thickness: [over-2]
  cap-bruising: [blue-black]
  region: [lowland, mediterranean, mountain-or-north]
  cap-shade: [deep, pale]
  reticulum-mesh: [fine]
  line-above-tubes: [none]
morphology:
  cap: { diameter: 14, heightRatio: 0.64, waviness: 1.2, colors: ['#974a52', '#a2525a', '#ad5e62', '#b66c68', '#c08468'], mottleColor: '#6c4c58', velvet: 0.35, wrinkles: 1 }
  hymenophore: { kind: pores, youngColor: '#dc9c34', color: '#ac2c24', marginColor: '#d07430', tubeColor: '#c6b840', bruiseColor: '#141e38', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 9, radii: [2, 2.4, 3.1, 3.4, 2.7], colors: ['#e4b83e', '#dc9c3c', '#c4603e', '#9c3038', '#6c2434'], reticulum: { colors: ['#bc3826', '#9c1e26', '#7c1628'], cellSize: 0.12, extent: 1, lineWidth: 0.18, relief: 0.45 } }
  flesh: { color: '#ead458', pigments: [{ zone: base, color: '#7c1c32', strength: 0.9 }], changes: [{ zone: all, color: '#1f3556', strength: 1 }, { zone: aboveTubes, color: '#142240', strength: 0.75 }, { zone: tubes, color: '#1c303c', strength: 0.95 }] }
