id: boletus-reticulatus
edition: lite
sciName: Boletus reticulatus
authority: "Schaeff."
family: Boletaceae
order: Boletales
synonyms: [Boletus aestivalis]
commonNames:
  en: ["Summer Bolete", "Summer Cep"]
  fr: ["Cèpe d’été", "Bolet réticulé"]
  it: [Porcino estivo]
  de: [Sommersteinpilz, Eichensteinpilz]
  es: [Boleto reticulado, Boleto de verano]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 1437
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "A very good, fragrant edible once cooked. It softens quickly and is often full of maggots, so keep only firm young specimens."
  fr: "Très bon comestible une fois cuit, parfumé mais vite mou et véreux : ne gardez que les jeunes exemplaires fermes."
description:
  en: >-
    Often the first cep of the year, this species has a matt, suede-like cap of 7 to 20 cm, evenly
    milky-coffee to cinnamon brown, which cracks finely in dry weather. The small pores pass from white
    through yellow to olive and never bruise blue. The pale brown stem is covered, often to the base, by a
    raised net that is whitish at first and browner with age. The flesh is white throughout, unchanging,
    sweet-smelling and soon rather soft. Look for it with oak, beech and sweet chestnut, in sunny clearings
    and on grassy wood edges, from May to autumn.
  fr: >-
    Souvent le premier cèpe de l’année. Chapeau de 7 à 20 cm, mat, finement feutré, d’un café au lait ou brun
    cannelle uniforme, se craquelant par temps sec. Pores fins, blancs puis jaunes et olivâtres, non
    bleuissants. Le pied, brun pâle, est couvert souvent jusqu’à la base d’un réseau en relief, blanchâtre
    puis brunissant. Chair immuable, blanche même sous la cuticule, d’odeur suave, assez vite molle. On le
    cherche sous les chênes, les hêtres et les châtaigniers, dans les clairières et les lisières ensoleillées,
    de mai à l’automne.
summary:
  en: ["Dry, suede-like pale brown cap, often cracked", "Raised pale net over most of the stem", "Unchanging white flesh", "Broadleaved woods from late spring"]
  fr: ["Chapeau brun clair sec et feutré, souvent craquelé", "Réseau pâle en relief sur presque tout le pied", "Chair blanche immuable", "Sous feuillus dès la fin du printemps"]
lookAlikes: []
traits:
  hymenophore: [pores]
  cap-color: [light-brown, dark-brown]
  pore-color: [white, yellow, olive]
  pore-bruising: [none]
  stipe-ornament: [reticulum]
  host-tree: [oak, beech, chestnut, hornbeam, other-broadleaf, spruce]
  flesh-color-change: [none]
  flesh-color: [white]
  pore-size: [fine]
  cap-surface: [dry, cracked]
  cap-diameter: [over-12, 6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [brown, white]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf, conifer]
  stipe-ornament-color: [white, brown]
  stipe-thickness: [over-2]
  cap-bruising: [none]
  region: [lowland, mediterranean, mountain-or-north]
  cap-shade: [deep, pale]
  reticulum-mesh: [fine, coarse]
morphology:
  cap: { diameter: 13, heightRatio: 0.62, waviness: 0.7, colors: ['#96703f', '#9d7747', '#a68152', '#ae8b5c', '#b89869'], mottleColor: '#b99c70', velvet: 0.85, wrinkles: 0.2 }
  hymenophore: { kind: pores, youngColor: '#efe9d4', color: '#d9ca84', marginColor: '#e0d59c', tubeColor: '#c2b562', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 11.5, radii: [1.6, 1.85, 2.3, 2.65, 2.3], colors: ['#c0a072', '#b59262', '#b08d5e', '#b89a6e', '#d2c2a0'], reticulum: { colors: ['#f4ecd8', '#eadcbd', '#dcc8a0'], cellSize: 0.17, extent: 1.1, lineWidth: 0.18, relief: 0.75 } }
  flesh: { color: '#f3edda', pigments: [], changes: [] }
