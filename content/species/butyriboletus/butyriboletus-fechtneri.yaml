id: butyriboletus-fechtneri
edition: lite
sciName: Butyriboletus fechtneri
authority: "(Velen.) D. Arora & J.L. Frank"
family: Boletaceae
order: Boletales
synonyms: [Boletus fechtneri, Boletus pallescens]
commonNames:
  en: [Pale Bolete]
  fr: ["Bolet de Fechtner", "Bolet argenté"]
  it: [Boleto dal piede dorato]
  de: [Silber-Röhrling, Sommer-Röhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 120
fruitingMonths: [6, 7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "Edible when well cooked, but rare, protected in several countries and easily confused with bitter, poisonous pale boletes. Leave it standing."
  fr: "Comestible bien cuit, mais rare, protégé dans plusieurs pays et facile à confondre avec des bolets pâles amers et toxiques. Laissez-le en place."
description:
  en: >-
    The silky cap, 6 to 16 cm wide, is silvery grey to pale milky coffee, browning with age and handling. The
    fine pores are bright yellow and bruise blue. The stout yellow stem has a fine yellow net and, typically,
    a pink-red belt around its middle or lower part. When cut, the pale yellow flesh turns sky blue in the cap
    while the stem base shows pink. The smell is faint. This rare bolete is confined to chalk and limestone,
    where it grows with beech and oak, sometimes fir, on warm slopes in summer and early autumn.
  fr: >-
    Chapeau de 6 à 16 cm, soyeux, gris argenté à café au lait pâle, brunissant avec l’âge et au toucher. Pores
    fins, jaune vif, bleuissants. Le pied, robuste, jaune, finement réticulé de jaune, est typiquement ceint
    d’une zone rose-rouge vers le milieu ou un peu plus bas. À la coupe, la chair jaune pâle vire au bleu ciel
    dans le chapeau, tandis que la base du pied se montre rosée. Odeur faible. Rare et strictement calcicole,
    il croît sous hêtres et chênes, parfois sous sapins, sur les versants chauds, en été et au début de
    l’automne.
summary:
  en: ["Silvery grey cap", "Yellow netted stem with a pink-red belt", "Flesh blue in the cap, pink in the stem base"]
  fr: ["Chapeau gris argenté", "Pied jaune réticulé, à zone rose-rouge", "Chair bleue dans le chapeau, rosée à la base du pied"]
lookAlikes:
  - id: butyriboletus-fuscoroseus
    distinguishingFeature:
      en: "A pinkish-brown to dull red cap."
      fr: "Un chapeau brun rosé à rouge terne."
    reverseFeature:
      en: "A silvery grey to pale beige cap."
      fr: "Un chapeau gris argenté à beige pâle."
traits:
  hymenophore: [pores]
  cap-color: [gray, white, light-brown, pink]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [reticulum]
  host-tree: [beech, oak, spruce, chestnut, hornbeam]
  flesh-color-change: [weak-blue, strong-blue]
  flesh-color: [yellow, white]
  pore-size: [fine]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, over-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow-and-red, yellow]
  stipe-shape: [swollen, cylindrical, rooting]
  stipe-interior: [solid]
  stipe-base-flesh: [wine-red, brown, same]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf, conifer]
  stipe-ornament-color: [yellow]
  flesh-change-zone: [cap, everywhere]
  stipe-thickness: [over-2]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [pale]
  reticulum-mesh: [fine]
morphology:
  cap: { diameter: 12, heightRatio: 0.62, waviness: 0.75, colors: ['#a89c8a', '#b2a896', '#bcb3a2', '#c4bcad', '#cac3b5'], mottleColor: '#a89478', velvet: 0.3, fibrils: 0.3, wrinkles: 0.3 }
  hymenophore: { kind: pores, youngColor: '#eed84c', color: '#e2c23c', marginColor: '#e8ce48', tubeColor: '#ccbc40', bruiseColor: '#44707e', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 9.5, radii: [1.7, 1.95, 2.35, 2.55, 2], colors: ['#ecd65c', '#e8d064', '#e0bc68', '#c8645c', '#d0a070', '#b8a078'], reticulum: { colors: ['#f2e48c', '#e8cc78', '#d89878'], cellSize: 0.1, extent: 0.75, lineWidth: 0.18, relief: 0.35 } }
  flesh: { color: '#f1e6a8', pigments: [{ zone: base, color: '#d89c94', strength: 0.7 }], changes: [{ zone: cap, color: '#84aec8', strength: 0.8 }, { zone: aboveTubes, color: '#6094b8', strength: 0.85 }, { zone: tubes, color: '#4c7c7c', strength: 0.7 }] }
