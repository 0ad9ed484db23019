id: imperator-luteocupreus
edition: lite
sciName: Imperator luteocupreus
referenceName: Boletus luteocupreus
authority: "(Bertéa & Estadès) Assyov et al."
family: Boletaceae
order: Boletales
synonyms: [Boletus luteocupreus]
commonNames:
  en: []
  fr: [Bolet cuivré, Bolet jaune cuivré]
  it: []
  de: []
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 46
fruitingMonths: [6, 7, 8, 9, 10]
edibility: toxic
edibilityNote:
  en: "Treated as poisonous to the stomach and gut, like the other species of its genus. It is rare and deserves protection."
  fr: "Tenu pour responsable de troubles digestifs, comme les autres espèces de son genre. Rare, il mérite d’être protégé."
description:
  en: >-
    The cap, 7 to 18 cm wide, is chrome yellow when young and gradually becomes orange and coppery red,
    marking blue-black wherever it is touched. In sharp contrast, the fine pores are blood red from the start.
    The stout, swollen stem is yellow to orange, dark wine-red at the base, and covered with a fine red net.
    The firm, bright yellow flesh turns deep blue immediately and is beetroot red at the bottom of the stem.
    The smell is faintly sour. This rare southern species grows with oak and sweet chestnut, sometimes beech,
    in warm woods from summer to autumn.
  fr: >-
    Chapeau de 7 à 18 cm, jaune de chrome dans la jeunesse, gagné peu à peu par l’orangé et le rouge cuivré,
    taché de bleu-noir au moindre contact. Les pores, fins, rouge sang dès le début, font avec lui un vif
    contraste. Pied robuste, ventru, jaune à orangé, vineux sombre à la base, couvert d’un fin réseau rouge.
    Chair ferme, jaune vif, aussitôt bleu foncé, rouge betterave au bas du pied. Odeur faible, acidulée.
    Espèce rare, à tendance méridionale, des bois chauds de chênes et de châtaigniers, parfois de hêtres, en
    été et en automne.
summary:
  en: ["Chrome-yellow cap that turns coppery", "Pores blood red from the start", "Fine red net on a swollen stem", "Whole surface turns blue-black at a touch"]
  fr: ["Chapeau jaune de chrome devenant cuivré", "Pores rouge sang dès le début", "Fin réseau rouge sur un pied ventru", "Toute la surface bleu-noir au toucher"]
lookAlikes:
  - id: suillellus-luridus
    distinguishingFeature:
      en: "A coarse, long-meshed net, an olive to ochre cap, and usually a red line above the tubes."
      fr: "Un gros réseau à mailles étirées, un chapeau olivâtre à ochracé et, d’ordinaire, une ligne rouge au-dessus des tubes."
    reverseFeature:
      en: "A yellow to coppery cap that turns blue-black at a touch, and a fine red net."
      fr: "Un chapeau jaune à cuivré, bleu-noir au moindre contact, et un fin réseau rouge."
    isExpertOnly: true
  - id: neoboletus-erythropus
    distinguishingFeature:
      en: "A velvety dark brown cap, and a stem dotted with red, without a net."
      fr: "Un chapeau brun sombre velouté et un pied ponctué de rouge, sans réseau."
    reverseFeature:
      en: "A yellow to coppery cap that turns blue-black at a touch, and a fine red net."
      fr: "Un chapeau jaune à cuivré, bleu-noir au moindre contact, et un fin réseau rouge."
  - id: suillellus-queletii
    distinguishingFeature:
      en: "Orange pores, and a stem with no net and beetroot-red flesh in its base."
      fr: "Des pores orangés et un pied sans réseau, à chair rouge betterave à la base."
    reverseFeature:
      en: "A yellow to coppery cap that turns blue-black at a touch, and a fine red net."
      fr: "Un chapeau jaune à cuivré, bleu-noir au moindre contact, et un fin réseau rouge."
  - id: imperator-rhodopurpureus
    distinguishingFeature:
      en: "A hammered cap, usually old rose to purple."
      fr: "Un chapeau martelé, d’ordinaire vieux rose à pourpre."
    reverseFeature:
      en: "A smoother, yellow to coppery cap without pink."
      fr: "Un chapeau plus lisse, jaune à cuivré, sans rose."
traits:
  hymenophore: [pores]
  cap-color: [yellow, orange, red, light-brown]
  pore-color: [red, orange]
  pore-bruising: [blue]
  stipe-ornament: [reticulum]
  host-tree: [oak, chestnut, beech, hornbeam]
  flesh-color-change: [strong-blue]
  flesh-color: [yellow]
  pore-size: [fine]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, over-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow-and-red, yellow, red, orange]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [wine-red, same]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [red]
  flesh-change-zone: [everywhere]
  stipe-thickness: [over-2]
  cap-bruising: [blue-black]
  region: [mediterranean, lowland]
  cap-shade: [deep]
  reticulum-mesh: [fine]
  line-above-tubes: [none]
morphology:
  cap: { diameter: 13, heightRatio: 0.64, waviness: 0.95, colors: ['#b86434', '#c47836', '#d09038', '#d8a63c', '#dcb642'], mottleColor: '#a05434', velvet: 0.35, wrinkles: 0.45 }
  hymenophore: { kind: pores, youngColor: '#b43424', color: '#9e2020', marginColor: '#c4542a', tubeColor: '#c6b840', bruiseColor: '#141e38', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 9, radii: [1.9, 2.3, 2.9, 3.2, 2.6], colors: ['#e6bc3e', '#e0a83c', '#d0803a', '#a8443a', '#6c2430'], reticulum: { colors: ['#c03c24', '#a42224', '#801826'], cellSize: 0.115, extent: 1, lineWidth: 0.18, relief: 0.45 } }
  flesh: { color: '#ebd454', pigments: [{ zone: base, color: '#7c1c32', strength: 0.9 }], changes: [{ zone: all, color: '#1f3556', strength: 1 }, { zone: aboveTubes, color: '#142240', strength: 0.75 }, { zone: tubes, color: '#1c303c', strength: 0.95 }] }
