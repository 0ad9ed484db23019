id: boletus-aereus
edition: lite
sciName: Boletus aereus
authority: "Bull."
family: Boletaceae
order: Boletales
synonyms: [Boletus sykorae]
commonNames:
  en: [Bronze Bolete]
  fr: ["Cèpe bronzé", "Bolet bronzé"]
  it: ["Porcino nero", "Moreccio"]
  de: [Schwarzer Steinpilz, Bronze-Röhrling]
  es: [Hongo negro]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 891
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "An excellent edible with very firm flesh, to be eaten cooked. It is rare in the north of its range and better left there."
  fr: "Excellent comestible à chair très ferme, à consommer cuit. Rare dans le nord de son aire, où il vaut mieux l’épargner."
description:
  en: >-
    The darkest of the ceps has a dry, velvety cap of 8 to 25 cm, sepia to almost black and often marbled with
    ochre or copper patches. The tiny pores stay white for a long time before turning yellow, then olive, and
    do not bruise blue. The hard, swollen stem is tan to rusty brown, with a fine net that starts pale and
    soon browns. The flesh is dense, pure white right up to the cap skin, unchanging and fragrant. It loves
    warmth, growing with oak and sweet chestnut in open woods and Mediterranean scrub from early summer to
    autumn, especially after thunderstorms.
  fr: >-
    Le plus sombre des cèpes se reconnaît à son chapeau de 8 à 25 cm, sec et velouté, sépia à presque noir,
    souvent marbré d’ocre ou de cuivré. Les pores, très fins, restent longtemps blancs avant de jaunir puis de
    verdir ; ils ne bleuissent pas. Pied dur, ventru, chamois à brun-roux, orné d’un fin réseau pâle vite
    brunissant. Chair compacte, parfumée, immuable, blanche jusque sous la cuticule. Thermophile, il fréquente
    les chênaies et châtaigneraies claires ainsi que le maquis, du début de l’été à l’automne, surtout après
    les orages.
summary:
  en: ["Velvety, blackish-brown cap marbled with ochre", "Brown stem with a fine net", "Very firm, unchanging white flesh", "Warm oak and chestnut woods"]
  fr: ["Chapeau velouté brun-noir, marbré d’ocre", "Pied brun finement réticulé", "Chair blanche très ferme, immuable", "Chênaies et châtaigneraies chaudes"]
lookAlikes:
  - id: boletus-reticulatus
    distinguishingFeature:
      en: "An evenly pale brown cap that often cracks, and softer flesh."
      fr: "Un chapeau brun clair uniforme, souvent craquelé, et une chair plus tendre."
    reverseFeature:
      en: "A blackish-brown, marbled cap and very firm flesh."
      fr: "Un chapeau brun-noir marbré et une chair très ferme."
  - id: boletus-pinophilus
    distinguishingFeature:
      en: "A wrinkled, wine-red to mahogany cap, with reddish flesh under its skin."
      fr: "Un chapeau ridé, acajou vineux, et une chair rougeâtre sous la cuticule."
    reverseFeature:
      en: "A velvety sepia cap, with white flesh under its skin."
      fr: "Un chapeau sépia velouté et une chair blanche sous la cuticule."
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, light-brown, black]
  pore-color: [white, yellow, olive]
  pore-bruising: [none]
  stipe-ornament: [reticulum]
  host-tree: [oak, chestnut, beech, cistus]
  flesh-color-change: [none]
  flesh-color: [white]
  pore-size: [fine]
  cap-surface: [dry, cracked]
  cap-diameter: [over-12, 6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [brown]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [brown, white]
  stipe-thickness: [over-2]
  cap-bruising: [none]
  region: [mediterranean, lowland, mountain-or-north]
  cap-shade: [deep]
  reticulum-mesh: [fine]
morphology:
  cap: { diameter: 14, heightRatio: 0.7, waviness: 0.8, colors: ['#2e211a', '#35251c', '#402c1f', '#4d3523', '#634529'], mottleColor: '#8f6a38', velvet: 1, wrinkles: 0.4 }
  hymenophore: { kind: pores, youngColor: '#f2eee0', color: '#e6d9a8', marginColor: '#ebe2bf', tubeColor: '#cfc078', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 10, radii: [2, 2.4, 3.05, 3.4, 2.8], colors: ['#b8925f', '#a67a48', '#9c7042', '#a88254', '#c9b48e'], reticulum: { colors: ['#e6d4b0', '#9a7044', '#805630'], cellSize: 0.11, extent: 0.7, lineWidth: 0.18, relief: 0.35 } }
  flesh: { color: '#f5f0e2', pigments: [], changes: [] }
