id: xerocomellus-ripariellus
edition: lite
sciName: Xerocomellus ripariellus
authority: "(Redeuilh) Šutara"
family: Boletaceae
order: Boletales
synonyms: [Boletellus ripariellus, Boletus ripariellus, Xerocomus ripariellus, Boletellus catalaunicus]
commonNames:
  en: [Riverine Bolete]
  fr: [Bolet des bords de mares, Bolet des rives]
  it: []
  de: [Gestreiftsporiger Rotfußröhrling, Ufer-Rotfußröhrling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 99
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "The lists consulted do not rate this uncommon wetland species. Do not eat it."
  fr: "Les listes consultées n’évaluent pas cette espèce peu commune des lieux humides. Ne la consommez pas."
description:
  en: >-
    A small red bolete of wet ground. The velvety cap, 3 to 7 cm wide, is blood red to cherry or wine red, fades
    to brownish from the centre and soon becomes finely cracked. The angular yellow pores bruise blue. The stem is
    yellow at the top and densely dotted with red below. The pale yellow flesh turns blue, especially in the stem,
    whose base may be dull purplish but has no orange specks. It fruits in summer and autumn beside ponds, ditches
    and rivers, with willow, alder, poplar or oak. Certain identification needs a microscope.
  fr: >-
    Petit bolet rouge des sols mouillés. Chapeau de 3 à 7 cm, velouté, rouge sang, cerise ou vineux, brunissant à
    partir du centre et bientôt finement craquelé. Pores jaunes, anguleux, bleuissants. Pied jaune au sommet,
    densément ponctué de rouge plus bas. La chair, jaune pâle, bleuit surtout dans le pied, dont la base peut être
    pourpre terne mais ne montre aucun point orangé. Été et automne, au bord des mares, des fossés et des
    rivières, sous saules, aulnes, peupliers ou chênes. Ses spores finement striées permettent de le confirmer au
    microscope.
summary:
  en: ["Red, finely cracked cap", "On wet ground near willow, alder or poplar", "Bluing stem flesh with no orange specks"]
  fr: ["Chapeau rouge finement craquelé", "Sur sol humide, près des saules, aulnes ou peupliers", "Chair du pied bleuissante, sans points orangés"]
lookAlikes:
  - id: hortiboletus-rubellus
    distinguishingFeature:
      en: "Orange-red specks in the flesh of the stem base."
      fr: "Des points rouge orangé dans la chair de la base du pied."
    reverseFeature:
      en: "A soon cracked cap, no orange specks, and wet ground."
      fr: "Un chapeau vite craquelé, pas de points orangés, un sol mouillé."
  - id: xerocomellus-fennicus
    distinguishingFeature:
      en: "A mainly northern range, with birch or alder; only the spores separate it for certain."
      fr: "Une répartition surtout nordique, sous bouleaux ou aulnes ; seules les spores le distinguent à coup sûr."
    reverseFeature:
      en: "A wider range, often with willow or poplar, and spores without a cut-off tip."
      fr: "Une aire plus vaste, souvent sous saules ou peupliers, et des spores non tronquées."
traits:
  hymenophore: [pores]
  cap-color: [red, pink, light-brown, dark-brown]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [dots, plain]
  host-tree: [other-broadleaf, alder, poplar, oak, birch, beech]
  flesh-color-change: [weak-blue, strong-blue]
  flesh-color: [yellow, white]
  pore-size: [wide, fine]
  cap-surface: [cracked, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow-and-red, red, yellow]
  stipe-shape: [cylindrical, swollen]
  stipe-base-flesh: [wine-red, same, brown, blue-green]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [red]
  flesh-change-zone: [stipe, everywhere]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none, blue-black]
  region: [lowland, mediterranean]
  cap-shade: [deep]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 5.5, heightRatio: 0.55, waviness: 0.9, colors: ['#844038', '#9c3638', '#b04a48'], mottleColor: '#8c5c4c', velvet: 0.8, cracks: { cellSize: 0.28, color: '#e0c898', edgeColor: '#bc6c5c' } }
  hymenophore: { kind: pores, youngColor: '#ead868', color: '#dac658', marginColor: '#e0d060', tubeColor: '#c0b646', bruiseColor: '#486c7c', poreSize: 0.1, angularity: 1, bulge: 0.09 }
  stipe: { height: 5.5, radii: [0.64, 0.62, 0.68, 0.7, 0.55], colors: ['#e0c860', '#c88850', '#ac4c44', '#8c4c44'], dots: { color: '#9c2c34', spacing: 0.04, start: 0.12, end: 0.95, coverage: 0.55 } }
  flesh: { color: '#f0e6ac', pigments: [{ zone: subcuticle, color: '#c05860', strength: 0.7 }, { zone: base, color: '#945058', strength: 0.6 }], changes: [{ zone: stipe, color: '#6c98b0', strength: 0.65 }, { zone: aboveTubes, color: '#8cb0b8', strength: 0.5 }] }
