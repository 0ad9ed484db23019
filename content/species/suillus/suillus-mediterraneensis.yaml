id: suillus-mediterraneensis
edition: lite
sciName: Suillus mediterraneensis
authority: "(Jacquet. & J. Blum) Redeuilh"
family: Suillaceae
order: Boletales
synonyms: []
commonNames:
  en: []
  fr: [Bolet méditerranéen]
  it: []
  de: [Mediterraner Schmierröhrling]
  es: []
references: [dgfm-taxref, fongibase, taxref-v18, uib-bolets]
franceRecordCount: 48
fruitingMonths: [9,10,11,12]
edibility: unknown
edibilityNote:
  en: "Only one of the lists consulted rates it edible, and its close relatives are laxative. Do not eat it."
  fr: "Une seule des listes consultées le donne comestible, et ses proches parents sont laxatifs. Ne pas le consommer."
description:
  en: >-
    A southern counterpart of the Weeping Bolete. The slimy cap, 5–12 cm wide, is pale yellowish at first, then ochre
    to olive-tinged or reddish brown. The small yellow pores turn olive with age and may bear droplets when young. The
    ringless, pale yellow stem is dotted with granules that become red-brown, and its base is not pink. The unchanging
    flesh is distinctly yellow, deepest above the tubes and in the stem. The smell is faint. It grows chiefly under
    Aleppo pine on limestone around the Mediterranean, in autumn and early winter.
  fr: >-
    Pendant méridional du Bolet granuleux. Chapeau visqueux de 5 à 12 cm, d’abord jaunâtre pâle, puis ocre à brun
    olivacé ou roussâtre. Les petits pores jaunes, parfois perlés de gouttelettes dans la jeunesse, deviennent
    olivacés. Le pied, jaune pâle et sans anneau, est semé de granulations qui virent au brun-roux ; sa base n’est pas
    rose. Chair immuable, franchement jaune, surtout au-dessus des tubes et dans le pied. Odeur faible. Principalement
    sous le pin d’Alep, sur calcaire, en région méditerranéenne, en automne et au début de l’hiver.
summary:
  en: ["Slimy ochre to olive-brown cap", "Distinctly yellow flesh", "Dotted, ringless stem without a pink base", "Under Aleppo pine"]
  fr: ["Chapeau visqueux ocre à brun olivacé", "Chair franchement jaune", "Pied ponctué, sans anneau ni base rose", "Sous le pin d’Alep"]
lookAlikes:
  - id: suillus-collinitus
    distinguishingFeature:
      en: "A darker, streaked cap and a pink stem base."
      fr: "Un chapeau plus sombre, vergeté, et une base du pied rose."
    reverseFeature:
      en: "A yellower cap, and no pink at the base."
      fr: "Un chapeau plus jaune et pas de rose à la base."
  - id: suillus-granulatus
    distinguishingFeature:
      en: "A rustier cap and paler flesh."
      fr: "Un chapeau plus roux et une chair plus pâle."
    reverseFeature:
      en: "An olive-tinged cap and yellower flesh; mainly with Aleppo pine."
      fr: "Un chapeau olivacé et une chair plus jaune ; surtout sous le pin d’Alep."
  - id: suillus-bellinii
    distinguishingFeature:
      en: "A white-edged cap, white flesh and a very short stem."
      fr: "Un chapeau à marge blanche, une chair blanche et un pied très court."
    reverseFeature:
      en: "An ochre cap and yellow flesh."
      fr: "Un chapeau ocre et une chair jaune."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, yellow, olive]
  pore-color: [yellow, olive]
  pore-bruising: [none]
  stipe-ornament: [dots]
  host-tree: [pine]
  flesh-color-change: [none]
  flesh-color: [yellow, white]
  pore-size: [fine]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-ring: [absent]
  stipe-color: [yellow, white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same, brown]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  stipe-ornament-color: [brown, red, yellow]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [mediterranean]
  cap-shade: [deep, pale]
morphology:
  cap: { diameter: 8.5, heightRatio: 0.54, waviness: 0.7, colors: ['#94703a', '#ae8c48', '#ccb068'], mottleColor: '#9c8c4c', viscidity: 0.9, fibrils: 0.25 }
  hymenophore: { kind: pores, youngColor: '#f0e080', color: '#dcc454', marginColor: '#e6d268', tubeColor: '#ccb844', poreSize: 0.068, angularity: 0.45, bulge: 0.05 }
  stipe: { height: 5.8, radii: [0.88, 0.85, 0.86, 0.88, 0.72], colors: ['#eedc74', '#ebdf9c', '#d8c48e'], dots: { color: '#9c6238', spacing: 0.095, start: 0, end: 0.75, coverage: 0.35 } }
  flesh: { color: '#f2e490', pigments: [{ zone: aboveTubes, color: '#ecd658', strength: 0.7 }, { zone: stipe, color: '#ecd660', strength: 0.6 }], changes: [] }
