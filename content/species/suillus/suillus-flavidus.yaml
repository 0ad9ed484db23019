id: suillus-flavidus
edition: lite
sciName: Suillus flavidus
authority: "(Fr.) J. Presl"
family: Suillaceae
order: Boletales
synonyms: ["Ixocomus flavidus"]
commonNames:
  en: [Jellied Bolete]
  fr: [Bolet jaunâtre, Bolet jaune des tourbières]
  it: []
  de: [Moor-Röhrling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 86
fruitingMonths: [7,8,9,10,11]
edibility: unknown
edibilityNote:
  en: "Only one of the lists consulted rates it edible, so do not eat it. It is a rare species of threatened bogs and should be left in place."
  fr: "Une seule des listes consultées le donne comestible : ne pas le consommer. Cette espèce rare des tourbières, milieux menacés, doit rester en place."
description:
  en: >-
    A small, slender bog bolete. The slimy cap, 2–7 cm wide, is straw-yellow to greyish ochre, sometimes tinged
    greenish, and usually has a low central hump. The wide, angular pores are dull golden yellow and run slightly down
    the stem. The thin, yellowish stem carries a narrow, jelly-like ring that turns brownish, with fine dots above it.
    The pale yellow flesh is unchanging or reddens slightly, and has little smell. It grows in sphagnum with Scots
    pine or mountain pine, in northern and upland bogs, from summer to autumn.
  fr: >-
    Petit bolet grêle des tourbières. Chapeau visqueux de 2 à 7 cm, jaune paille à ocre grisâtre, parfois nuancé de
    verdâtre, d’ordinaire un peu mamelonné. Pores amples, anguleux, jaune d’or terne, légèrement décurrents. Le pied,
    mince et jaunâtre, finement ponctué au sommet, porte un étroit anneau gélatineux qui brunit. Chair jaune pâle,
    immuable ou faiblement rougissante, presque inodore. Dans les sphaignes, sous pins sylvestres ou pins à crochets,
    dans les tourbières du Nord et des montagnes, de l’été à l’automne.
summary:
  en: ["Small, slimy, humped yellowish cap", "Wide yellow pores", "Jelly-like ring on a thin stem", "In bogs with pine"]
  fr: ["Petit chapeau jaunâtre, visqueux, mamelonné", "Pores amples et jaunes", "Anneau gélatineux sur un pied grêle", "En tourbière, sous les pins"]
lookAlikes:
  - id: suillus-grevillei
    distinguishingFeature:
      en: "Sturdier and brighter, with small pores; with larch."
      fr: "Plus robuste et plus vif, à petits pores ; sous mélèzes."
    reverseFeature:
      en: "Wide pores and a jelly-like ring; with pine in bogs."
      fr: "Des pores amples et un anneau gélatineux ; sous les pins, en tourbière."
  - id: suillus-bovinus
    distinguishingFeature:
      en: "No ring, and a pinkish-ochre cap."
      fr: "Pas d’anneau, et un chapeau ocre carné."
    reverseFeature:
      en: "A jelly-like ring and a humped, straw-yellow cap."
      fr: "Un anneau gélatineux et un chapeau jaune paille mamelonné."
traits:
  hymenophore: [pores]
  cap-color: [yellow, light-brown, olive]
  pore-color: [yellow, olive]
  pore-bruising: [none]
  stipe-ornament: [dots, plain]
  host-tree: [pine]
  flesh-color-change: [none, pink-red]
  flesh-color: [yellow, white]
  pore-size: [wide]
  cap-surface: [viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [present, absent]
  stipe-color: [yellow, white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same, brown]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  stipe-ornament-color: [brown, yellow]
  stipe-thickness: [under-2]
  cap-bruising: [none]
  region: [mountain-or-north, lowland]
  cap-shade: [pale, deep]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 4.8, heightRatio: 0.55, waviness: 0.55, colors: ['#b09450', '#c4b068', '#d4c684'], mottleColor: '#b0a468', viscidity: 1, fibrils: 0.35, wrinkles: 0.3 }
  hymenophore: { kind: pores, youngColor: '#e6d264', color: '#d4b848', marginColor: '#dec65a', tubeColor: '#c8b044', poreSize: 0.14, angularity: 1, bulge: 0.03, isDecurrent: true }
  stipe: { height: 6.2, radii: [0.36, 0.34, 0.36, 0.4, 0.38], colors: ['#e4d47c', '#dacb94', '#c2aa7c'], dots: { color: '#9c7c44', spacing: 0.07, start: 0, end: 0.24, coverage: 0.25 }, streaks: { color: '#a48858', strength: 0.35 }, ring: { position: 0.26, length: 0.3, flare: 0.08, color: '#c4b468', edgeColor: '#8e7444' } }
  flesh: { color: '#efe4a8', pigments: [{ zone: base, color: '#cdb080', strength: 0.5 }], changes: [] }
