id: butyriboletus-fuscoroseus
edition: lite
sciName: Butyriboletus fuscoroseus
authority: "(Smotl.) Vizzini & Gelardi"
family: Boletaceae
order: Boletales
synonyms: [Boletus fuscoroseus, Boletus pseudoregius, Butyriboletus pseudoregius]
commonNames:
  en: ["The Pretender"]
  fr: ["Bolet faux royal"]
  it: []
  de: [Blauender Königsröhrling]
  es: []
references: [dgfm-taxref, fongibase]
franceRecordCount: 184
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "None of the lists consulted rates it. It is rare, protected in some countries and resembles poisonous pink-capped boletes; do not eat it."
  fr: "Aucune des listes consultées ne l’évalue. Rare, protégé dans certains pays et proche d’aspect de bolets toxiques à chapeau rose, il ne doit pas être consommé."
description:
  en: >-
    Long known as Boletus pseudoregius, this bolete has a finely felted cap of 6 to 16 cm in muted pink,
    reddish brown or brownish purple. The fine pores are bright yellow and bruise blue. The yellow stem
    carries a fine net and usually a pink-red belt on its lower half. The pale yellow flesh turns sky blue in
    the cap, above the tubes especially, and is pinkish in the stem base. The smell is faint and pleasant. It
    grows with oak, less often beech, in warm broadleaved woods and old parkland, often on chalky soils, from summer
    to autumn.
  fr: >-
    Longtemps appelé Boletus pseudoregius, ce bolet a un chapeau de 6 à 16 cm, finement feutré, vieux rose,
    brun-rouge ou brun purpurin. Pores fins, jaune vif, bleuissant au toucher. Le pied, jaune et finement
    réticulé, présente d’ordinaire une zone rose-rouge dans sa moitié inférieure. La chair, jaune pâle, vire
    au bleu ciel dans le chapeau, surtout au-dessus des tubes, et se teinte de rose à la base du pied. Odeur
    faible, agréable. Sous les chênes, plus rarement les hêtres, dans les bois chauds et les vieux parcs,
    souvent sur calcaire, en été et en automne.
summary:
  en: ["Dull pink to reddish-brown cap", "Yellow pores that bruise blue", "Yellow netted stem with a red belt", "Flesh blue in the cap, pink in the stem base"]
  fr: ["Chapeau vieux rose à brun-rouge", "Pores jaunes bleuissants", "Pied jaune réticulé, à zone rouge", "Chair bleue dans le chapeau, rosée à la base du pied"]
lookAlikes:
  - id: butyriboletus-regius
    distinguishingFeature:
      en: "A brighter pink cap, and pores and flesh that hardly ever blue."
      fr: "Un chapeau d’un rose plus vif, des pores et une chair presque immuables."
    reverseFeature:
      en: "A browner cap, a red belt on the stem, and flesh that turns blue."
      fr: "Un chapeau plus brun, une zone rouge sur le pied et une chair bleuissante."
traits:
  hymenophore: [pores]
  cap-color: [pink, red, light-brown, dark-brown, purple]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [reticulum]
  host-tree: [oak, beech, hornbeam, chestnut]
  flesh-color-change: [weak-blue, strong-blue]
  flesh-color: [yellow, white]
  pore-size: [fine]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, over-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow-and-red, yellow]
  stipe-shape: [swollen, cylindrical, rooting]
  stipe-interior: [solid]
  stipe-base-flesh: [wine-red, brown, same]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [yellow, red]
  flesh-change-zone: [cap]
  stipe-thickness: [over-2]
  cap-bruising: [none]
  region: [lowland, mediterranean]
  cap-shade: [deep]
  reticulum-mesh: [fine]
morphology:
  cap: { diameter: 12, heightRatio: 0.62, waviness: 0.75, colors: ['#8e5448', '#985a4e', '#a26056', '#ac685e', '#b47468'], mottleColor: '#a07c60', velvet: 0.6, wrinkles: 0.25 }
  hymenophore: { kind: pores, youngColor: '#eed84c', color: '#e2c23c', marginColor: '#e8ce48', tubeColor: '#ccbc40', bruiseColor: '#44707e', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 9.5, radii: [1.65, 1.9, 2.25, 2.35, 1.7], colors: ['#ecd456', '#e8ce5c', '#dcac5c', '#bc5450', '#a87058'], reticulum: { colors: ['#f2e288', '#e4c068', '#cc8064'], cellSize: 0.1, extent: 0.75, lineWidth: 0.18, relief: 0.35 } }
  flesh: { color: '#f1e6a4', pigments: [{ zone: base, color: '#d4908c', strength: 0.7 }], changes: [{ zone: cap, color: '#8cb2c8', strength: 0.75 }, { zone: aboveTubes, color: '#6094b8', strength: 0.85 }, { zone: tubes, color: '#4c7c7c', strength: 0.7 }] }
