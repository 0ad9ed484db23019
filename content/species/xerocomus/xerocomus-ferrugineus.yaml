id: xerocomus-ferrugineus
edition: lite
sciName: Xerocomus ferrugineus
authority: "(Schaeff.) Bon"
family: Boletaceae
order: Boletales
synonyms: [Boletus ferrugineus, Boletus citrinovirens, Boletus hieroglyphicus, Boletus leguei, Boletus spadiceus, Xerocomus spadiceus]
commonNames:
  en: [Rusty Bolete]
  fr: [Bolet ferrugineux]
  it: []
  de: [Rostbrauner Filzröhrling, Brauner Filzröhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, taxref-v18, uib-bolets]
franceRecordCount: 641
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked, of modest quality. It softens quickly: discard old or mouldy specimens."
  fr: "Comestible cuit, de qualité modeste. Il ramollit vite : écartez les exemplaires âgés ou moisis."
description:
  en: >-
    A velvety bolete with a cap of 4 to 10 cm that is rusty or reddish brown, sometimes olive or frankly green,
    and rarely cracks. The wide, angular pores are golden yellow and bruise slightly blue at most. The pale stem
    is often marked near the top with brown ribs or a coarse, stretched net, and springs from yellow mycelium. The
    flesh is whitish to cream right down to the base and scarcely changes; its smell is faint. It grows in summer
    and autumn on acid soil with spruce, pine, beech or birch, especially in uplands.
  fr: >-
    Bolet velouté à chapeau de 4 à 10 cm, brun rouillé ou brun-rouge, parfois olivâtre ou franchement vert,
    rarement craquelé. Pores amples, anguleux, jaune d’or, tout au plus faiblement bleuissants. Le pied, pâle, est
    souvent orné en haut de côtes brunes ou d’un réseau grossier à mailles étirées ; il naît d’un mycélium jaune.
    Chair blanchâtre à crème jusqu’à la base, pratiquement immuable, d’odeur faible. Il pousse en été et en
    automne sur sol acide, sous épicéas, pins, hêtres ou bouleaux, avec une préférence pour les régions de
    montagne.
summary:
  en: ["Velvety rusty brown or olive cap", "Whitish, unchanging flesh", "Ribbed stem with yellow mycelium"]
  fr: ["Chapeau velouté brun rouillé ou olivâtre", "Chair blanchâtre immuable", "Pied côtelé à mycélium jaune"]
hasNoKnownToxicLookAlike: true
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, light-brown, olive, red, yellow]
  pore-color: [yellow, olive]
  pore-bruising: [none, blue]
  stipe-ornament: [reticulum, plain, dots]
  host-tree: [spruce, pine, beech, birch, oak, chestnut, other-broadleaf]
  flesh-color-change: [none, weak-blue]
  flesh-color: [white, yellow]
  pore-size: [wide]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [yellow, brown, white]
  stipe-shape: [cylindrical, rooting, swollen]
  stipe-base-flesh: [same, yellow]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [conifer, broadleaf]
  stipe-ornament-color: [brown, red, yellow]
  flesh-change-zone: [cap]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [mountain-or-north, lowland, mediterranean]
  cap-shade: [deep]
  reticulum-mesh: [coarse]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 7.5, heightRatio: 0.55, waviness: 0.8, colors: ['#69412a', '#7a5030', '#8c683c'], mottleColor: '#726238', velvet: 1 }
  hymenophore: { kind: pores, youngColor: '#eeda50', color: '#e0c63c', marginColor: '#e6d048', tubeColor: '#cbbb40', poreSize: 0.125, angularity: 1, bulge: 0.09 }
  stipe: { height: 7.5, radii: [0.95, 0.92, 0.98, 0.92, 0.65], colors: ['#dfcc84', '#d4bc80', '#ccb482', '#d8c878'], reticulum: { colors: ['#a87844', '#94603a'], cellSize: 0.42, extent: 0.5, lineWidth: 0.16, relief: 0.7 }, myceliumColor: '#e6cf4c' }
  flesh: { color: '#f2ecd8', pigments: [{ zone: subcuticle, color: '#a87c58', strength: 0.5 }], changes: [] }
