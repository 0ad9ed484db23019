id: xerocomellus-fennicus
edition: lite
sciName: Xerocomellus fennicus
authority: "(Harmaja) Šutara"
family: Boletaceae
order: Boletales
synonyms: [Boletus fennicus, Xerocomus fennicus]
commonNames:
  en: []
  fr: []
  it: []
  de: [Finnischer Rotfußröhrling]
  es: []
references: [dgfm-taxref]
franceRecordCount: 0
fruitingMonths: [7, 8, 9]
edibility: unknown
edibilityNote:
  en: "Rare, little known and unrated in the lists consulted. Do not eat it."
  fr: "Rare, mal connu et non évalué dans les listes consultées. Ne le consommez pas."
description:
  en: >-
    A small, rare bolete described from Finland and known from a few other parts of northern and central Europe.
    The dry, velvety cap, about 2 to 6 cm wide, is bright red when young, then brownish to olive-grey and finely cracked. The
    angular yellow pores bruise blue. The slender stem is yellowish at the top and covered with fine red flecks
    below. The pale yellow flesh turns blue when cut. It fruits in summer and early autumn with birch or alder,
    often on damp ground. Only its finely striped spores with a cut-off tip identify it for certain.
  fr: >-
    Petit bolet rare, décrit de Finlande et connu de quelques autres régions d’Europe du Nord et centrale. Chapeau
    de 2 à 6 cm environ, sec et velouté, rouge vif dans la jeunesse, puis brunâtre à gris olivâtre et finement craquelé. Pores
    jaunes, anguleux, bleuissant au toucher. Pied grêle, jaunâtre au sommet, couvert plus bas de fins flocons
    rouges. Chair jaune pâle, bleuissant à la coupe. Il vient en été et au début de l’automne sous les bouleaux ou
    les aulnes, souvent en terrain frais. Seules ses spores, tronquées et finement striées, permettent une
    détermination certaine.
summary:
  en: ["Small bright red cap that cracks", "Yellow pores and flesh that turn blue", "With birch or alder, mainly in the north"]
  fr: ["Petit chapeau rouge vif se craquelant", "Pores et chair jaunes, bleuissants", "Sous bouleaux ou aulnes, surtout dans le Nord"]
traits:
  hymenophore: [pores]
  cap-color: [red, light-brown, dark-brown, pink, olive, gray]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [dots, plain]
  host-tree: [birch, alder]
  flesh-color-change: [weak-blue, strong-blue]
  flesh-color: [yellow, white]
  pore-size: [wide]
  cap-surface: [cracked, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow-and-red, red]
  stipe-shape: [cylindrical]
  stipe-base-flesh: [same, wine-red, brown]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [red]
  flesh-change-zone: [everywhere, cap, stipe]
  stipe-thickness: [under-2]
  cap-bruising: [none, blue-black]
  region: [mountain-or-north, lowland]
  cap-shade: [deep]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 4.5, heightRatio: 0.56, waviness: 0.8, colors: ['#983c34', '#b03c38', '#bc5448'], mottleColor: '#985c48', velvet: 0.85, cracks: { cellSize: 0.25, color: '#e2cc98', edgeColor: '#c47460' } }
  hymenophore: { kind: pores, youngColor: '#ead868', color: '#dac658', marginColor: '#e0d060', tubeColor: '#c0b646', bruiseColor: '#486c7c', poreSize: 0.095, angularity: 1, bulge: 0.09 }
  stipe: { height: 5, radii: [0.54, 0.52, 0.55, 0.58, 0.48], colors: ['#dec464', '#c4784c', '#b04840', '#9c5044'], dots: { color: '#a42c30', spacing: 0.04, start: 0.1, end: 0.95, coverage: 0.55 } }
  flesh: { color: '#f0e6ac', pigments: [{ zone: subcuticle, color: '#c05860', strength: 0.6 }, { zone: base, color: '#b07858', strength: 0.5 }], changes: [{ zone: stipe, color: '#7ca0b4', strength: 0.6 }, { zone: aboveTubes, color: '#84a8b8', strength: 0.6 }] }
