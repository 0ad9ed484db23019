id: xerocomus-silwoodensis
edition: lite
sciName: Xerocomus silwoodensis
authority: "A.E. Hills, U. Eberh. & A.F.S. Taylor"
family: Boletaceae
order: Boletales
synonyms: []
commonNames:
  en: [Poplar Bolete]
  fr: [Bolet brun-rouge des peupliers]
  it: []
  de: []
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 10
fruitingMonths: [7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Described only in 2007 and rarely recorded, it has no rating in the lists consulted. Do not eat it."
  fr: "Décrit en 2007 seulement et rarement signalé, il n’est pas évalué dans les listes consultées. Ne le consommez pas."
description:
  en: >-
    A rare poplar associate, described from Silwood Park in England. The finely velvety cap, usually 3 to 10 cm
    wide, is rich reddish brown to bronze. The angular pores are bright yellow, duller with age, and show little
    or no bluing. The stem is yellow at the top and flushed with the cap colour below, often with coarse ribs or a
    loose net, and tends to root. The flesh is whitish to pale yellow and barely changes. It fruits in late summer
    and autumn, especially with white and grey poplars. A microscope helps to confirm it.
  fr: >-
    Rare compagnon des peupliers, décrit du parc de Silwood, en Angleterre. Chapeau de 3 à 10 cm en général,
    finement velouté, d’un brun-rouge chaud à bronze. Pores anguleux, jaune vif puis plus ternes, peu ou pas
    bleuissants. Le pied, jaune au sommet, prend plus bas la teinte du chapeau ; volontiers radicant, il est
    souvent marqué de fortes côtes ou d’un réseau lâche. Chair blanchâtre à jaune pâle, presque immuable. En fin
    d’été et en automne, surtout sous peupliers blancs et grisards. La détermination gagne à être confirmée au
    microscope.
summary:
  en: ["Velvety red-brown cap", "Coarsely ribbed, often rooting stem", "Under poplars"]
  fr: ["Chapeau velouté brun-rouge", "Pied à fortes côtes, souvent radicant", "Sous les peupliers"]
lookAlikes:
  - id: xerocomus-ferrugineus
    distinguishingFeature:
      en: "Whiter flesh, and usually conifers, beech or birch nearby."
      fr: "Une chair plus blanche, le plus souvent sous conifères, hêtres ou bouleaux."
    reverseFeature:
      en: "A stem flushed red-brown, under poplars."
      fr: "Un pied lavé de brun-rouge, sous les peupliers."
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, red, light-brown]
  pore-color: [yellow, olive]
  pore-bruising: [none, blue]
  stipe-ornament: [reticulum, plain]
  host-tree: [poplar]
  flesh-color-change: [none, weak-blue]
  flesh-color: [white, yellow]
  pore-size: [wide]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [yellow-and-red, brown, yellow]
  stipe-shape: [rooting, cylindrical]
  stipe-base-flesh: [same, yellow]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [brown, red, yellow]
  flesh-change-zone: [cap]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [lowland, mediterranean]
  cap-shade: [deep]
  reticulum-mesh: [coarse]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 6.5, heightRatio: 0.56, waviness: 0.8, colors: ['#783a26', '#8a482c', '#a06238'], mottleColor: '#94583a', velvet: 0.9 }
  hymenophore: { kind: pores, youngColor: '#eed84c', color: '#e0c63e', marginColor: '#e6d048', tubeColor: '#cbbb40', poreSize: 0.12, angularity: 1, bulge: 0.08 }
  stipe: { height: 6, radii: [0.9, 0.9, 0.9, 0.75, 0.48], colors: ['#e2ca66', '#c8985a', '#b0744a', '#ccb068'], reticulum: { colors: ['#a4603a', '#8c482e'], cellSize: 0.38, extent: 0.55, lineWidth: 0.17, relief: 0.8 }, rootLength: 1 }
  flesh: { color: '#f2eac4', pigments: [{ zone: stipe, color: '#eee09a', strength: 0.5 }], changes: [] }
