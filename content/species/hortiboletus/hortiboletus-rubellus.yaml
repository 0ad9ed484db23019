id: hortiboletus-rubellus
edition: lite
sciName: Hortiboletus rubellus
authority: "(Krombh.) Simonini, Vizzini & Gelardi"
family: Boletaceae
order: Boletales
synonyms: [Boletus rubellus, Xerocomellus rubellus, Xerocomus rubellus, Boletus versicolor, Xerocomus versicolor]
commonNames:
  en: [Ruby Bolete]
  fr: [Bolet framboise, Bolet rougeâtre]
  it: []
  de: [Blutroter Röhrling, Blutroter Filzröhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, wikidata, wikipedia-mycomorphbox]
franceRecordCount: 640
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked, but soft and often full of maggots. Avoid roadsides and treated lawns, where it often grows."
  fr: "Comestible cuit, mais mou et souvent véreux. Évitez les bords de route et les pelouses traitées, où il pousse volontiers."
description:
  en: >-
    A small, bright bolete of parks and grassy rides. The dry, velvety cap, 3 to 7 cm wide, is blood red to
    raspberry, fading to pinkish brown and sometimes finely cracking. The angular pores are yellow, then greenish,
    and bruise blue. The slender stem is yellow at the top and streaked or dotted with red below. The yellowish
    flesh blues slowly; cut the very base of the stem to see its tiny carrot-red specks. The smell is faint. It
    fruits from summer to autumn, often in groups, under oak, lime and other broadleaved trees.
  fr: >-
    Petit bolet vivement coloré des parcs et des allées herbeuses. Chapeau de 3 à 7 cm, sec et velouté, rouge sang
    à framboise, pâlissant en brun rosé, parfois finement gercé. Pores anguleux, jaunes puis verdâtres,
    bleuissants. Pied grêle, jaune au sommet, strié ou ponctué de rouge en dessous. La chair, jaunâtre, bleuit
    lentement ; en coupant l’extrême base du pied, on découvre de minuscules points rouge carotte. Odeur faible.
    Il fructifie de l’été à l’automne, souvent en petites troupes, sous les chênes, les tilleuls et d’autres
    feuillus.
summary:
  en: ["Small velvety red cap", "Carrot-red specks inside the stem base", "Yellow pores that bruise blue"]
  fr: ["Petit chapeau velouté rouge", "Points rouge carotte dans la base du pied", "Pores jaunes bleuissants"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: hortiboletus-engelii
    distinguishingFeature:
      en: "A brown cap, at most tinged with red."
      fr: "Un chapeau brun, tout au plus nuancé de rouge."
    reverseFeature:
      en: "A cap that is evenly bright red when young."
      fr: "Un chapeau uniformément rouge vif dans la jeunesse."
traits:
  hymenophore: [pores]
  cap-color: [red, pink, light-brown]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [dots, plain]
  host-tree: [oak, other-broadleaf, beech, hornbeam, chestnut, birch, poplar]
  flesh-color-change: [weak-blue, none]
  flesh-color: [yellow, white]
  pore-size: [wide, fine]
  cap-surface: [dry, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow-and-red, red, yellow]
  stipe-shape: [cylindrical, rooting]
  stipe-base-flesh: [orange, same]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [red]
  flesh-change-zone: [cap, everywhere]
  stipe-thickness: [under-2]
  cap-bruising: [none, blue-black]
  region: [lowland, mediterranean]
  cap-shade: [deep]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 5.5, heightRatio: 0.54, waviness: 0.9, colors: ['#982c30', '#ac383a', '#c05450'], mottleColor: '#a85450', velvet: 0.9 }
  hymenophore: { kind: pores, youngColor: '#ecda60', color: '#dcc850', marginColor: '#e2d25a', tubeColor: '#c2b844', bruiseColor: '#4c7078', poreSize: 0.095, angularity: 0.9, bulge: 0.08 }
  stipe: { height: 6, radii: [0.62, 0.58, 0.64, 0.66, 0.45], colors: ['#e4c858', '#cc7c4c', '#b84840', '#c49450'], dots: { color: '#a82c30', spacing: 0.04, start: 0.12, end: 0.88, coverage: 0.5 }, streaks: { color: '#a43034', strength: 0.5 } }
  flesh: { color: '#f0e4a0', pigments: [{ zone: subcuticle, color: '#c8545c', strength: 0.7 }, { zone: base, color: '#e4702c', strength: 0.8 }], changes: [{ zone: aboveTubes, color: '#90b0b8', strength: 0.5 }, { zone: apex, color: '#9cb8b8', strength: 0.4 }] }
