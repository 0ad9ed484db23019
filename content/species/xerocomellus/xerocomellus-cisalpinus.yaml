id: xerocomellus-cisalpinus
edition: lite
sciName: Xerocomellus cisalpinus
authority: "(Simonini, H. Ladurner & Peintner) Klofac"
family: Boletaceae
order: Boletales
synonyms: [Boletus cisalpinus, Xerocomus cisalpinus]
commonNames:
  en: [Bluefoot Bolete]
  fr: [Bolet cisalpin]
  it: []
  de: [Starkblauender Rotfußröhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 66
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked when young, but soft and of little merit. Reject specimens with any white or yellow mould."
  fr: "Comestible cuit à l’état jeune, mais mou et de peu de valeur. Rejetez ceux qui portent une moisissure blanche ou jaune."
description:
  en: >-
    Long mistaken for the Red Cracking Bolete, this species has a dry, grey-brown to olive cap of 3 to 8 cm that
    breaks early into small plates with pinkish cracks. The angular pores are yellow, then olive, and bruise blue.
    The stem is bright yellow above and dark red below, and blues where handled. Cut lengthwise, the pale yellow
    flesh turns deep blue in the stem within a few minutes, while the cap hardly changes. It is common in summer
    and autumn in parks and woods, chiefly with oak, also with beech, pine and cedar.
  fr: >-
    Longtemps confondu avec le bolet à chair jaune, il a un chapeau de 3 à 8 cm, sec, gris-brun à olivâtre, très
    tôt craquelé en petites plaques sur fond rosé. Pores anguleux, jaunes puis olivacés, bleuissants. Le pied,
    jaune vif en haut et rouge sombre en bas, bleuit à la manipulation. À la coupe, la chair jaune pâle devient en
    quelques minutes d’un bleu intense dans le pied, alors que celle du chapeau change à peine. Répandu en été et
    en automne dans les parcs et les bois, surtout sous chênes, parfois sous hêtres, pins ou cèdres.
summary:
  en: ["Finely cracked cap with pinkish cracks", "Stem flesh deep blue within minutes", "Stem yellow above, red below"]
  fr: ["Chapeau finement craquelé sur fond rosé", "Chair du pied bleu intense en quelques minutes", "Pied jaune en haut, rouge en bas"]
hasNoKnownToxicLookAlike: true
traits:
  hymenophore: [pores]
  cap-color: [light-brown, olive, gray, dark-brown, red]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [dots, plain]
  host-tree: [oak, beech, pine, chestnut, other-broadleaf]
  flesh-color-change: [weak-blue, strong-blue]
  flesh-color: [yellow, white]
  pore-size: [wide]
  cap-surface: [cracked, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow-and-red, red, yellow]
  stipe-shape: [cylindrical]
  stipe-base-flesh: [blue-green, wine-red, brown]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf, conifer]
  stipe-ornament-color: [red]
  flesh-change-zone: [stipe]
  stipe-thickness: [under-2]
  cap-bruising: [none]
  region: [lowland, mediterranean]
  cap-shade: [deep, pale]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 6, heightRatio: 0.53, waviness: 0.9, colors: ['#6c5c44', '#7e6c50', '#94805e'], mottleColor: '#807858', velvet: 0.8, cracks: { cellSize: 0.28, color: '#dcc0a0', edgeColor: '#bc7c70' } }
  hymenophore: { kind: pores, youngColor: '#ead864', color: '#d8c456', marginColor: '#e0ce5c', tubeColor: '#bcb244', bruiseColor: '#40647c', poreSize: 0.1, angularity: 1, bulge: 0.1 }
  stipe: { height: 6, radii: [0.62, 0.58, 0.6, 0.62, 0.48], colors: ['#e6cc50', '#dcb850', '#b05c44', '#883840'], dots: { color: '#922c38', spacing: 0.04, start: 0.3, end: 0.95, coverage: 0.5 } }
  flesh: { color: '#f0e8b8', pigments: [{ zone: subcuticle, color: '#cc8484', strength: 0.5 }, { zone: stipe, color: '#ecd868', strength: 0.6 }, { zone: base, color: '#9c4848', strength: 0.6 }], changes: [{ zone: stipe, color: '#35689c', strength: 0.9 }, { zone: base, color: '#305884', strength: 0.8 }] }
