id: xerocomellus-porosporus
edition: lite
sciName: Xerocomellus porosporus
authority: "(Imler ex G. Moreno & Bon) Šutara"
family: Boletaceae
order: Boletales
synonyms: [Boletus porosporus, Xerocomus porosporus]
commonNames:
  en: [Sepia Bolete]
  fr: [Bolet fissuré, Bolet à spores porées]
  it: []
  de: [Gelbrissiger Rotfußröhrling, Falscher Rotfußröhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 303
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked but poor, with flesh that soon goes soft. Discard any specimen with mould on it."
  fr: "Comestible cuit mais sans grand intérêt, à chair vite molle. Jetez tout exemplaire moisi."
description:
  en: >-
    The dullest of the cracking boletes. Its cap, 3 to 8 cm wide, is sepia to olive grey-brown and breaks into a
    mosaic whose cracks are whitish or yellowish, not red. The angular pores are lemon, then olive, and bruise
    blue. The stem is yellow at the top and grey-brown below, at most with a narrow reddish band between. The pale
    flesh blues mainly above the tubes and is dingy brown or wine-tinged in the stem base. It grows in summer and
    autumn under oak and other broadleaved trees, in woods and parks.
  fr: >-
    Le plus terne des bolets craquelés. Son chapeau de 3 à 8 cm, sépia à gris-brun olivâtre, se fend en une
    mosaïque dont les crevasses sont blanchâtres ou jaunâtres, et non rouges. Pores anguleux, citrins puis
    olivacés, bleuissants. Pied jaune au sommet, gris-brun en dessous, avec tout au plus une étroite zone
    rougeâtre entre les deux. La chair, pâle, bleuit surtout au-dessus des tubes ; elle est brun sale ou vineuse à
    la base. En été et en automne sous les chênes et autres feuillus. Ses spores tronquées le signent au
    microscope.
summary:
  en: ["Sepia cap with pale cracks, not red ones", "Dull grey-brown stem, yellow at the top", "Yellow pores that bruise blue"]
  fr: ["Chapeau sépia à craquelures pâles, sans rouge", "Pied gris-brun terne, jaune au sommet", "Pores jaunes bleuissants"]
hasNoKnownToxicLookAlike: true
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, gray, olive, light-brown]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [plain, dots]
  host-tree: [oak, beech, hornbeam, chestnut, other-broadleaf, birch]
  flesh-color-change: [weak-blue, none, strong-blue]
  flesh-color: [yellow, white]
  pore-size: [wide]
  cap-surface: [cracked, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [brown, gray, yellow, yellow-and-red]
  stipe-shape: [cylindrical]
  stipe-base-flesh: [brown, wine-red]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [brown, black, red]
  flesh-change-zone: [cap, everywhere]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [lowland, mediterranean]
  cap-shade: [deep]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 6.2, heightRatio: 0.55, waviness: 0.9, colors: ['#524634', '#625540', '#786a50'], mottleColor: '#6a6448', velvet: 0.8, cracks: { cellSize: 0.55, color: '#ddd0a4', edgeColor: '#b8a880' } }
  hymenophore: { kind: pores, youngColor: '#e4d66c', color: '#ccbe58', marginColor: '#d6c862', tubeColor: '#b4ac46', bruiseColor: '#486c74', poreSize: 0.1, angularity: 1, bulge: 0.11 }
  stipe: { height: 6, radii: [0.68, 0.64, 0.68, 0.7, 0.55], colors: ['#dcc860', '#ac8458', '#84745a', '#6c5e4c'], streaks: { color: '#54463a', strength: 0.6 } }
  flesh: { color: '#eee6b8', pigments: [{ zone: stipe, color: '#d8c484', strength: 0.5 }, { zone: base, color: '#745040', strength: 0.85 }], changes: [{ zone: aboveTubes, color: '#7ca4b4', strength: 0.65 }, { zone: apex, color: '#8cb0b8', strength: 0.5 }, { zone: tubes, color: '#608478', strength: 0.5 }] }
