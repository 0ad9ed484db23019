id: buchwaldoboletus-sphaerocephalus
edition: lite
sciName: Buchwaldoboletus sphaerocephalus
authority: "(Barla) Watling & T.H. Li"
family: Boletaceae
order: Boletales
synonyms: [Boletus sphaerocephalus, Buchwaldoboletus sulphureus]
commonNames:
  en: [Golden Bolete]
  fr: [Bolet soufré]
  it: []
  de: []
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 4
fruitingMonths: [8, 9, 10]
edibility: unknown
edibilityNote:
  en: "The lists consulted do not rate this very rare bolete. Do not pick it."
  fr: "Les listes consultées n’évaluent pas ce bolet très rare. Ne le récoltez pas."
description:
  en: >-
    A very rare bolete, sulphur yellow all over, that grows in tufts on dead conifer wood. The thick, rounded
    cap reaches 5 to 15 cm or more; it is finely felted, slightly sticky when wet, and develops ochre or rusty
    stains. The tubes are short, with small yellow pores that bruise blue. The stout yellow stem has no net
    and is often spindle-shaped, with yellow mycelium at its base. The firm, whitish to yellow flesh usually
    turns blue when cut. It appears from late summer to autumn on pine stumps and especially on old heaps of
    sawdust.
  fr: >-
    Bolet rarissime, entièrement jaune soufre, venant en touffes sur le bois mort de conifères. Le chapeau,
    épais et longtemps globuleux, mesure de 5 à 15 cm, parfois plus ; finement feutré, un peu visqueux à
    l’humidité, il se macule d’ocre ou de roux. Tubes courts, à petits pores jaunes bleuissant au toucher.
    Pied robuste, jaune, souvent fusiforme, sans réseau, à mycélium jaune. Chair ferme, blanchâtre à jaune,
    bleuissant d’ordinaire à la coupe. On le trouve de la fin de l’été à l’automne sur les souches de pins et
    surtout sur les vieux tas de sciure.
summary:
  en: ["Sulphur yellow all over", "Tufts on conifer stumps or sawdust", "Pores and flesh that turn blue"]
  fr: ["Entièrement jaune soufre", "En touffes sur souches ou sciure de conifères", "Pores et chair bleuissants"]
traits:
  hymenophore: [pores]
  cap-color: [yellow, white, light-brown]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [plain]
  host-tree: [pine, spruce]
  flesh-color-change: [weak-blue, strong-blue, none]
  flesh-color: [yellow, white]
  pore-size: [fine]
  cap-surface: [dry, viscid, cracked]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-color: [yellow]
  stipe-shape: [swollen, cylindrical, rooting]
  stipe-base-flesh: [same, yellow, brown]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  flesh-change-zone: [cap, everywhere]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [none, blue-black]
  region: [lowland, mediterranean]
  cap-shade: [deep, pale]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 10.5, heightRatio: 0.7, waviness: 0.9, colors: ['#dcb840', '#e4c850', '#ead86c'], mottleColor: '#c89c40', velvet: 0.5, viscidity: 0.2 }
  hymenophore: { kind: pores, youngColor: '#eede58', color: '#dcc840', marginColor: '#e4d24c', tubeColor: '#c6b83c', bruiseColor: '#3c6470', poreSize: 0.065, angularity: 0.4, bulge: 0.03 }
  stipe: { height: 7.5, radii: [1.4, 1.6, 1.85, 1.7, 1.1], colors: ['#ead456', '#e4c84c', '#d4ac44', '#bc8c3c'], myceliumColor: '#e8d04c' }
  flesh: { color: '#eee07c', pigments: [], changes: [{ zone: cap, color: '#88acb4', strength: 0.55 }, { zone: aboveTubes, color: '#5c8ca4', strength: 0.75 }, { zone: tubes, color: '#517c78', strength: 0.6 }] }
