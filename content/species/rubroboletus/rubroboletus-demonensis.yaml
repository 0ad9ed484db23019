id: rubroboletus-demonensis
edition: lite
sciName: Rubroboletus demonensis
authority: "Vasquez, Simonini, Svetash., Mikšík & Vizzini"
family: Boletaceae
order: Boletales
synonyms: []
commonNames:
  en: []
  fr: []
  it: []
  de: []
  es: []
references: [fongibase]
franceRecordCount: 1
fruitingMonths: [6, 7, 8, 9, 10]
edibility: toxic
edibilityNote:
  en: "Little studied, and treated as poisonous because of its close kinship with the Devil’s Bolete. Its range is small: leave it in place."
  fr: "Peu étudié, il est tenu pour toxique en raison de sa parenté avec le bolet Satan. Son aire est restreinte : laissez-le en place."
description:
  en: >-
    Described from Sicily in 2017, this bolete has a cap of 6 to 15 cm, occasionally more, that is pale
    greyish when young and soon turns pink, then vivid blood red or purple. The small pores are bright red,
    sometimes orange at the edge, and bruise blue. The massive stem is deep red under a marked red net, often
    with a yellow band at the very top. The creamy yellow flesh blues mainly in the cap and upper stem. It is
    known chiefly from the mountains of Sicily and Calabria, on acid soils with oak, sweet chestnut and beech,
    in summer and warm autumns.
  fr: >-
    Décrit de Sicile en 2017, ce bolet porte un chapeau de 6 à 15 cm, parfois davantage, grisâtre pâle dans la
    jeunesse, bientôt rose puis d’un rouge sang ou pourpre éclatant. Pores petits, rouge vif, parfois orangés
    à la marge, bleuissants. Le pied, massif, rouge sombre et fortement réticulé de rouge, garde souvent une
    bande jaune tout en haut. La chair, jaune crème, bleuit surtout dans le chapeau et le haut du pied. On le
    connaît principalement des montagnes de Sicile et de Calabre, sur sol acide, sous chênes, châtaigniers et
    hêtres, en été et par automne chaud.
summary:
  en: ["Pale cap that turns vivid purplish red", "Bright red pores", "Red, netted stem with a yellow top", "Broadleaved mountain woods of southern Italy"]
  fr: ["Chapeau pâle devenant rouge pourpre vif", "Pores rouge vif", "Pied rouge réticulé, à sommet jaune", "Feuillus des montagnes d’Italie du Sud"]
lookAlikes:
  - id: neoboletus-erythropus
    distinguishingFeature:
      en: "A velvety dark brown cap, and a stem dotted with red, without a net."
      fr: "Un chapeau brun sombre velouté et un pied ponctué de rouge, sans réseau."
    reverseFeature:
      en: "A purplish-red cap, and a deep red stem with a red net."
      fr: "Un chapeau rouge pourpre et un pied rouge sombre à réseau rouge."
  - id: rubroboletus-rubrosanguineus
    distinguishingFeature:
      en: "A duller red cap, under mountain conifers on limestone."
      fr: "Un chapeau d’un rouge plus terne, sous conifères de montagne sur calcaire."
    reverseFeature:
      en: "A more vivid cap, under southern broadleaved trees on acid soil."
      fr: "Un chapeau plus éclatant, sous feuillus méridionaux sur sol acide."
  - id: suillellus-luridus
    distinguishingFeature:
      en: "An olive to ochre cap, a long-meshed net, and usually a red line above the tubes."
      fr: "Un chapeau olivâtre à ochracé, un réseau à mailles étirées et, d’ordinaire, une ligne rouge au-dessus des tubes."
    reverseFeature:
      en: "A cap that turns purplish red, and no red line above the tubes."
      fr: "Un chapeau devenant rouge pourpre et pas de ligne rouge au-dessus des tubes."
    isExpertOnly: true
traits:
  hymenophore: [pores]
  cap-color: [red, purple, pink, gray, white, light-brown]
  pore-color: [red, orange]
  pore-bruising: [blue]
  stipe-ornament: [reticulum]
  host-tree: [oak, chestnut, beech]
  flesh-color-change: [weak-blue, strong-blue]
  flesh-color: [yellow, white]
  pore-size: [fine]
  cap-surface: [dry, cracked, viscid]
  cap-diameter: [6-to-12, over-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [red, yellow-and-red]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same, wine-red, brown]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [red]
  flesh-change-zone: [cap, everywhere]
  stipe-thickness: [over-2]
  cap-bruising: [none, blue-black]
  region: [mediterranean, mountain-or-north]
  cap-shade: [deep, pale]
  reticulum-mesh: [fine, coarse]
  line-above-tubes: [none]
morphology:
  cap: { diameter: 13, heightRatio: 0.64, waviness: 0.95, colors: ['#8e2434', '#9a2838', '#a62c3e', '#b03848', '#b85060'], mottleColor: '#b4807c', velvet: 0.2, wrinkles: 0.3, viscidity: 0.25 }
  hymenophore: { kind: pores, youngColor: '#b83426', color: '#981a22', marginColor: '#bc4a2a', tubeColor: '#c4b446', bruiseColor: '#22344c', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 10, radii: [2, 2.3, 2.8, 3.1, 2.6], colors: ['#e4b440', '#c85c40', '#ac3038', '#942434', '#70242f'], reticulum: { colors: ['#b02026', '#8c1424', '#701226'], cellSize: 0.15, extent: 1, lineWidth: 0.18, relief: 0.55 } }
  flesh: { color: '#efe2a6', pigments: [{ zone: base, color: '#a45a50', strength: 0.4 }], changes: [{ zone: cap, color: '#5f8db0', strength: 0.85 }, { zone: aboveTubes, color: '#44749c', strength: 0.85 }, { zone: apex, color: '#5a88a8', strength: 0.8 }, { zone: stipe, color: '#7ba0b2', strength: 0.5 }, { zone: tubes, color: '#38605f', strength: 0.8 }] }
