id: suillellus-mendax
edition: lite
sciName: Suillellus mendax
authority: "(Simonini & Vizzini) Vizzini, Simonini & Gelardi"
family: Boletaceae
order: Boletales
synonyms: [Boletus mendax]
commonNames:
  en: []
  fr: []
  it: []
  de: []
  es: []
references: [dgfm-taxref, fongibase]
franceRecordCount: 21
fruitingMonths: [6, 7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Separated from the Lurid Bolete only recently, and rated by none of the lists consulted. Its relatives are toxic raw; do not eat it."
  fr: "Séparé depuis peu du bolet blafard, il n’est évalué par aucune des listes consultées. Ses proches sont toxiques crus ; ne le consommez pas."
description:
  en: >-
    This double of the Lurid Bolete has a felted cap of 5 to 13 cm, buff to olive-brown and often flushed
    crimson or pinkish red. The fine pores are orange to red and bruise dark blue. The stem is yellow at the
    top and wine-red below; its fine net is usually confined to the upper part and gives way to red dots lower
    down. The yellow flesh blues strongly, is dark red in the base, and may or may not show a red line above the
    tubes. It favours acid soils under beech, sweet chestnut and oak in summer and autumn. Its narrow spores
    confirm it under the microscope.
  fr: >-
    Sosie du bolet blafard, au chapeau de 5 à 13 cm, feutré, chamois à brun olivâtre, souvent lavé de cramoisi
    ou de rouge rosé. Pores fins, orangés à rouges, très bleuissants. Le pied, jaune au sommet, vineux plus
    bas, ne porte d’ordinaire un fin réseau que dans sa partie haute, relayé au-dessous par des ponctuations
    rouges. Chair jaune, fortement bleuissante, rouge sombre à la base, rouge ou jaune au-dessus des tubes. Il préfère les sols acides, sous hêtres, châtaigniers et chênes, en été et en automne. Ses spores
    étroites confirment la détermination au microscope.
summary:
  en: ["Net on the upper stem only, red dots below", "Felted cap often flushed crimson", "Strongly bluing flesh, dark red at the base"]
  fr: ["Réseau limité au haut du pied, ponctué plus bas", "Chapeau feutré souvent lavé de cramoisi", "Chair très bleuissante, rouge sombre à la base"]
lookAlikes:
  - id: suillellus-luridus
    distinguishingFeature:
      en: "A coarse net over most of the stem, usually on chalky soil."
      fr: "Un gros réseau sur presque tout le pied, d’ordinaire sur calcaire."
    reverseFeature:
      en: "A finer net that gives way to dots, usually on acid soil."
      fr: "Un réseau plus fin, relayé par des ponctuations, d’ordinaire sur sol acide."
  - id: neoboletus-erythropus
    distinguishingFeature:
      en: "A dark brown cap, and no net at all on the dotted stem."
      fr: "Un chapeau brun sombre et aucun réseau sur le pied ponctué."
    reverseFeature:
      en: "A net at the top of the stem, and a paler or redder cap."
      fr: "Un réseau en haut du pied et un chapeau plus clair ou plus rouge."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, red, olive, pink, orange, dark-brown]
  pore-color: [red, orange, yellow]
  pore-bruising: [blue]
  stipe-ornament: [reticulum, dots]
  host-tree: [beech, chestnut, oak, hornbeam, spruce]
  flesh-color-change: [strong-blue]
  flesh-color: [yellow]
  pore-size: [fine]
  cap-surface: [dry]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow-and-red, red, orange]
  stipe-shape: [cylindrical, swollen, rooting]
  stipe-interior: [solid]
  stipe-base-flesh: [wine-red]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf, conifer]
  stipe-ornament-color: [red]
  flesh-change-zone: [everywhere]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [blue-black, none]
  region: [lowland, mediterranean, mountain-or-north]
  cap-shade: [deep, pale]
  reticulum-mesh: [fine, coarse]
  line-above-tubes: [red, none]
morphology:
  cap: { diameter: 10, heightRatio: 0.58, waviness: 0.75, colors: ['#8a6244', '#966446', '#a0604a', '#aa5c4c', '#b26c52'], mottleColor: '#8c784c', velvet: 0.8, wrinkles: 0.2 }
  hymenophore: { kind: pores, youngColor: '#d48434', color: '#b43c26', marginColor: '#d07c38', tubeColor: '#bdb444', bruiseColor: '#1c2c44', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 9, radii: [1.2, 1.3, 1.55, 1.85, 1.6], colors: ['#e0b44c', '#d49044', '#b85c40', '#943438', '#642430'], reticulum: { colors: ['#b43c28', '#982826'], cellSize: 0.15, extent: 0.45, lineWidth: 0.18, relief: 0.5 }, dots: { color: '#8c1e24', spacing: 0.06, start: 0.35, end: 0.95, coverage: 0.65 } }
  flesh: { color: '#ead680', pigments: [{ zone: aboveTubes, color: '#c4502e', strength: 0.7 }, { zone: base, color: '#741c30', strength: 0.95 }], changes: [{ zone: cap, color: '#33547a', strength: 0.9 }, { zone: apex, color: '#2c4a6c', strength: 0.9 }, { zone: stipe, color: '#38587a', strength: 0.65 }, { zone: tubes, color: '#264048', strength: 0.9 }] }
