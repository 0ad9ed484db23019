id: suillellus-luridus
edition: lite
sciName: Suillellus luridus
authority: "(Schaeff.) Murrill"
family: Boletaceae
order: Boletales
synonyms: [Boletus luridus, Boletus caucasicus]
commonNames:
  en: ["Lurid Bolete"]
  fr: [Bolet blafard]
  it: []
  de: [Netzstieliger Hexenröhrling]
  es: [Boleto cetrino]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 1159
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Toxic raw or undercooked, and traditionally eaten only after long, thorough cooking; some people still react to it, reportedly more so with alcohol. It is easily confused with poisonous red-pored boletes."
  fr: "Toxique cru ou mal cuit, il ne se consomme traditionnellement qu’après une longue cuisson ; des intolérances sont signalées, notamment avec l’alcool. La confusion avec les bolets toxiques à pores rouges est facile."
description:
  en: >-
    The suede-like cap, 6 to 20 cm across, varies from olive-yellow through apricot to dull brown and darkens
    where touched. The fine pores are orange to brick red and bruise deep blue. The stem, yellow above and
    wine-red below, carries a bold red-brown net with long meshes. The yellowish flesh blues at once and is
    beetroot red in the stem base. Peeling off the tubes normally reveals an orange-red surface, seen as a
    thin red line in section. The smell is slight. It is common on chalky soils with oak, beech, lime and
    birch, in parks as well as woods, from early summer to autumn.
  fr: >-
    Chapeau de 6 à 20 cm, feutré, variant du jaune olivâtre à l’abricot ou au brun terne, taché de sombre au
    toucher. Pores fins, orangés à rouge brique, très bleuissants. Le pied, jaune en haut, vineux en bas,
    porte un fort réseau brun-rouge à mailles étirées. Chair jaunâtre, aussitôt bleue, rouge betterave à la
    base, d’odeur faible. Sous les tubes, elle est normalement rouge orangé, ce qui dessine à la coupe la
    ligne de Bataille. Commun sur calcaire sous chênes, hêtres, tilleuls et bouleaux, dans les parcs comme en
    forêt, du début de l’été à l’automne.
summary:
  en: ["Bold, long-meshed red net on the stem", "Orange-red pores", "Red line above the tubes when cut", "Strongly bluing flesh, beetroot red at the base"]
  fr: ["Fort réseau rouge à mailles étirées", "Pores rouge orangé", "Ligne rouge au-dessus des tubes à la coupe", "Chair très bleuissante, betterave à la base"]
lookAlikes:
  - id: suillellus-queletii
    distinguishingFeature:
      en: "A stem with no net, and no red line above the tubes."
      fr: "Un pied sans réseau et pas de ligne rouge au-dessus des tubes."
    reverseFeature:
      en: "A bold, long-meshed net on the stem."
      fr: "Un fort réseau à mailles étirées sur le pied."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, olive, yellow, orange, dark-brown, pink, red]
  pore-color: [orange, red, yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [reticulum]
  host-tree: [oak, beech, other-broadleaf, birch, hornbeam, chestnut, spruce, pine, cistus]
  flesh-color-change: [strong-blue]
  flesh-color: [yellow, white, orange-red]
  pore-size: [fine]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow-and-red, red, yellow, orange]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [wine-red]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf, conifer]
  stipe-ornament-color: [red, brown]
  flesh-change-zone: [everywhere]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [blue-black, none]
  region: [lowland, mediterranean, mountain-or-north]
  cap-shade: [deep, pale]
  reticulum-mesh: [coarse, fine]
  line-above-tubes: [red, none]
morphology:
  cap: { diameter: 13, heightRatio: 0.58, waviness: 0.8, colors: ['#8c7440', '#967c44', '#a4864a', '#b48e50', '#c49858'], mottleColor: '#7c7444', velvet: 0.7, wrinkles: 0.2 }
  hymenophore: { kind: pores, youngColor: '#d48a34', color: '#bf5428', marginColor: '#d68e3c', tubeColor: '#bdb444', bruiseColor: '#1c2c44', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 11, radii: [1.4, 1.55, 1.9, 2.25, 2], colors: ['#e2bc50', '#dca848', '#c98444', '#a04c3c', '#6c3034'], reticulum: { colors: ['#b8482a', '#962c24', '#6c2426'], cellSize: 0.26, extent: 1.05, lineWidth: 0.18, relief: 0.85 } }
  flesh: { color: '#ead88a', pigments: [{ zone: aboveTubes, color: '#c4502e', strength: 0.9 }, { zone: base, color: '#7c1f30', strength: 0.95 }], changes: [{ zone: cap, color: '#33547a', strength: 0.9 }, { zone: apex, color: '#2c4a6c', strength: 0.9 }, { zone: stipe, color: '#38587a', strength: 0.65 }, { zone: tubes, color: '#264048', strength: 0.9 }] }
