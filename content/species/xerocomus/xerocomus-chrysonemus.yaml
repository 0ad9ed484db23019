id: xerocomus-chrysonemus
edition: lite
sciName: Xerocomus chrysonemus
authority: "A.E. Hills & A.F.S. Taylor"
family: Boletaceae
order: Boletales
synonyms: []
commonNames:
  en: []
  fr: []
  it: []
  de: []
  es: []
references: [dgfm-taxref, fongibase]
franceRecordCount: 28
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "A rare, recently described species that the lists consulted do not rate. Do not eat it."
  fr: "Espèce rare, de description récente, non évaluée dans les listes consultées. Ne la consommez pas."
description:
  en: >-
    A small suede bolete named for the golden threads of mycelium at its foot. The dry, felted cap is 3 to 7 cm
    wide, mustard yellow to olive, later browner or coppery. The large, angular pores are bright yellow and do not
    turn blue. The yellow stem tapers downwards and may be ribbed or flecked with reddish brown. The flesh is
    whitish to pale lemon in the cap and deepens to golden yellow in the stem base, without bluing. It is rarely
    recorded, from summer to autumn, under oaks in old woods and parkland.
  fr: >-
    Petit bolet feutré qui doit son nom aux filaments dorés de son mycélium. Chapeau de 3 à 7 cm, sec, jaune
    moutarde à olivâtre, puis plus brun ou cuivré. Pores amples, anguleux, jaune vif, non bleuissants. Pied jaune,
    atténué vers le bas, parfois côtelé ou moucheté de brun rougeâtre. La chair, blanchâtre à citrin pâle dans le
    chapeau, passe au jaune d’or à la base du pied et ne bleuit pas. Rarement signalé, sans doute méconnu, il
    vient de l’été à l’automne sous les chênes des vieilles forêts et des parcs.
summary:
  en: ["Golden flesh and mycelium at the stem base", "Mustard to olive suede cap", "No bluing"]
  fr: ["Chair et mycélium jaune d’or à la base du pied", "Chapeau feutré moutarde à olivâtre", "Aucun bleuissement"]
lookAlikes:
  - id: xerocomus-subtomentosus
    distinguishingFeature:
      en: "Pinkish brown flesh low in the stem, and often slight bluing."
      fr: "Une chair brun rosé dans le bas du pied, souvent un peu bleuissante."
    reverseFeature:
      en: "Golden yellow flesh and mycelium at the stem base."
      fr: "Une chair et un mycélium jaune d’or à la base du pied."
traits:
  hymenophore: [pores]
  cap-color: [olive, yellow, light-brown, dark-brown]
  pore-color: [yellow, olive]
  pore-bruising: [none]
  stipe-ornament: [plain, dots, reticulum]
  host-tree: [oak, beech]
  flesh-color-change: [none]
  flesh-color: [yellow, white]
  pore-size: [wide]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow, brown]
  stipe-shape: [rooting, cylindrical]
  stipe-base-flesh: [yellow]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [brown, red, yellow]
  stipe-thickness: [under-2]
  cap-bruising: [none]
  region: [lowland, mediterranean]
  cap-shade: [deep, pale]
  reticulum-mesh: [coarse]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 5.5, heightRatio: 0.56, waviness: 0.8, colors: ['#8c7838', '#a08a40', '#b49e50'], mottleColor: '#967644', velvet: 1 }
  hymenophore: { kind: pores, youngColor: '#f0da44', color: '#e4ca36', marginColor: '#ead240', tubeColor: '#d0be3a', poreSize: 0.12, angularity: 1, bulge: 0.08 }
  stipe: { height: 5, radii: [0.75, 0.72, 0.7, 0.6, 0.42], colors: ['#e4ce60', '#d8bc5c', '#ccac54', '#dcb830'], streaks: { color: '#a0743c', strength: 0.45 }, myceliumColor: '#e8bc20' }
  flesh: { color: '#f2eabc', pigments: [{ zone: stipe, color: '#eedc70', strength: 0.6 }, { zone: base, color: '#e8bc24', strength: 0.95 }], changes: [] }
