id: hortiboletus-engelii
edition: lite
sciName: Hortiboletus engelii
authority: "(Hlaváček) Biketova & Wasser"
family: Boletaceae
order: Boletales
synonyms: [Boletus engelii, Xerocomellus engelii, Xerocomus engelii, Boletus communis, Boletus declivitatum, Xerocomus communis]
commonNames:
  en: []
  fr: [Bolet commun, Bolet piqueté]
  it: []
  de: [Eichen-Filzröhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, wikidata]
franceRecordCount: 223
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked but mediocre. Take only firm specimens free of mould, away from traffic and treated lawns."
  fr: "Comestible cuit, mais médiocre. Ne prenez que des exemplaires fermes et non moisis, loin des routes et des pelouses traitées."
description:
  en: >-
    A variable bolete of lawns and paths under oaks. The matt cap, 3 to 8 cm wide, is buff, grey-brown or dark
    brown, often with pink or reddish tints, and tends to crack finely near the edge. The angular yellow pores
    become olive and bruise blue. The slender stem is yellowish, more or less streaked with red. The pale yellow
    flesh blues slightly, and at the very base of the stem usually holds tiny orange-red specks. It is common from
    summer to autumn in parks, gardens and open woods, also with lime and hornbeam.
  fr: >-
    Bolet très variable des pelouses et des allées ombragées de chênes. Chapeau de 3 à 8 cm, mat, beige, gris-brun
    ou brun foncé, souvent nuancé de rose ou de rougeâtre, finement craquelé vers le bord. Pores anguleux, jaunes
    puis olivacés, bleuissants. Pied grêle, jaunâtre, plus ou moins strié de rouge. La chair, jaune pâle et peu
    bleuissante, est d’ordinaire piquetée de rouge orangé à l’extrême base du pied. Commun de l’été à l’automne
    dans les parcs, les jardins et les bois clairs, également sous les tilleuls et les charmes.
summary:
  en: ["Brown cap with reddish tints", "Orange-red specks inside the stem base", "In grass under oaks"]
  fr: ["Chapeau brun nuancé de rougeâtre", "Points rouge orangé dans la base du pied", "Dans l’herbe sous les chênes"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: xerocomellus-chrysenteron
    distinguishingFeature:
      en: "A cap cracked all over, and a wine-red stem base without specks."
      fr: "Un chapeau entièrement craquelé et une base de pied vineuse, sans points."
    reverseFeature:
      en: "Orange-red specks in the flesh of the stem base."
      fr: "Des points rouge orangé dans la chair de la base du pied."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, dark-brown, gray, olive, pink, red, orange]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [plain, dots]
  host-tree: [oak, other-broadleaf, hornbeam, beech, chestnut, birch]
  flesh-color-change: [weak-blue, none]
  flesh-color: [yellow, white]
  pore-size: [wide]
  cap-surface: [dry, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow-and-red, yellow, brown]
  stipe-shape: [cylindrical, rooting]
  stipe-base-flesh: [orange, same]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [red, yellow]
  flesh-change-zone: [cap, everywhere]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none, blue-black]
  region: [lowland, mediterranean]
  cap-shade: [deep, pale]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 6.2, heightRatio: 0.52, waviness: 1, colors: ['#7c5c42', '#927050', '#ac8066'], mottleColor: '#a06c58', velvet: 0.7 }
  hymenophore: { kind: pores, youngColor: '#ead866', color: '#d8c454', marginColor: '#e0ce5e', tubeColor: '#beb446', bruiseColor: '#50747a', poreSize: 0.1, angularity: 1, bulge: 0.08 }
  stipe: { height: 5.8, radii: [0.68, 0.62, 0.66, 0.66, 0.48], colors: ['#e2cc68', '#d4b464', '#c08c5c', '#bc9c60'], streaks: { color: '#a44c40', strength: 0.55 } }
  flesh: { color: '#f0e6ac', pigments: [{ zone: subcuticle, color: '#cc8c7c', strength: 0.4 }, { zone: base, color: '#e47c34', strength: 0.7 }], changes: [{ zone: aboveTubes, color: '#94b4b8', strength: 0.5 }] }
