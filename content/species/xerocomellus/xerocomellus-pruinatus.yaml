id: xerocomellus-pruinatus
edition: lite
sciName: Xerocomellus pruinatus
authority: "(Fr.) Šutara"
family: Boletaceae
order: Boletales
synonyms: [Boletellus pruinatus, Boletus pruinatus, Xerocomus pruinatus, Boletellus fragilipes, Boletus fragilipes, Xerocomus fragilipes]
commonNames:
  en: [Matt Bolete]
  fr: [Bolet pruineux]
  it: []
  de: [Bereifter Rotfußröhrling, Dunkler Rotfußröhrling, Herbstrotfuß]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 846
fruitingMonths: [8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked, and firmer than its relatives. Discard specimens that are mouldy or have been frosted."
  fr: "Comestible cuit, plus ferme que ses proches parents. Écartez les exemplaires moisis ou ayant gelé."
description:
  en: >-
    A late, rather sturdy little bolete. The cap, 4 to 10 cm wide, is dark brown to purplish or wine red, often
    with a thin red rim; when young it is finely wrinkled and has a hoary bloom, and it seldom cracks. The yellow
    pores bruise slowly blue, if at all. The stem is bright yellow, very finely dotted, and reddens from the base
    with age. The firm flesh is clear yellow throughout and turns blue slowly, mostly low in the stem. It is
    common in autumn under beech, and also with oak, spruce and fir.
  fr: >-
    Petit bolet tardif, assez robuste. Chapeau de 4 à 10 cm, brun sombre, brun pourpré ou lie-de-vin, souvent
    liseré de rouge, ridulé et couvert d’une pruine dans la jeunesse ; il se craquelle rarement. Pores jaunes,
    lentement et faiblement bleuissants. Le pied, jaune vif, très finement ponctué, rougit à partir de la base en
    vieillissant. Chair ferme, d’un beau jaune dans toutes ses parties, bleuissant lentement, surtout dans le bas
    du pied. Commun en automne, jusqu’aux gelées, dans les hêtraies, mais aussi sous les chênes, les épicéas et
    les sapins.
summary:
  en: ["Dark cap with a bloom and often a red rim", "Firm, bright yellow flesh", "Yellow stem that reddens with age"]
  fr: ["Chapeau sombre et pruineux, souvent liseré de rouge", "Chair ferme, jaune vif", "Pied jaune rougissant avec l’âge"]
hasNoKnownToxicLookAlike: true
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, red, purple, olive, light-brown, black, pink]
  pore-color: [yellow, olive]
  pore-bruising: [blue, none]
  stipe-ornament: [plain, dots]
  host-tree: [beech, oak, spruce, pine, chestnut, hornbeam]
  flesh-color-change: [weak-blue, none]
  flesh-color: [yellow]
  pore-size: [wide, fine]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [yellow, yellow-and-red, red]
  stipe-shape: [cylindrical, swollen]
  stipe-base-flesh: [same, brown, blue-green, wine-red]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf, conifer]
  stipe-ornament-color: [red, yellow]
  flesh-change-zone: [stipe, cap]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [deep]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 7.5, heightRatio: 0.58, waviness: 0.7, colors: ['#3e2a26', '#4e302a', '#6c3a32'], mottleColor: '#6a5652', rimColor: '#ac4c40', velvet: 0.8, wrinkles: 0.7 }
  hymenophore: { kind: pores, youngColor: '#eede70', color: '#e2cc54', marginColor: '#e8d662', tubeColor: '#cbbe48', bruiseColor: '#6c8c84', poreSize: 0.09, angularity: 0.8, bulge: 0.08 }
  stipe: { height: 6.8, radii: [0.9, 0.92, 1.05, 1.15, 0.9], colors: ['#ecd454', '#e8cc50', '#dcae4c', '#bc6c44'], dots: { color: '#b8483a', spacing: 0.04, start: 0.35, end: 0.95, coverage: 0.25 } }
  flesh: { color: '#f0de70', pigments: [{ zone: subcuticle, color: '#b8505a', strength: 0.7 }, { zone: base, color: '#d0a448', strength: 0.5 }], changes: [{ zone: base, color: '#6c9ca8', strength: 0.55 }, { zone: aboveTubes, color: '#9cb8b0', strength: 0.35 }] }
