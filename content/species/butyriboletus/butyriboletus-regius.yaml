id: butyriboletus-regius
edition: lite
sciName: Butyriboletus regius
authority: "(Krombh.) D. Arora & J.L. Frank"
family: Boletaceae
order: Boletales
synonyms: [Boletus regius]
commonNames:
  en: [Royal Bolete]
  fr: [Bolet royal]
  it: []
  de: [Königsröhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, wikidata]
franceRecordCount: 104
fruitingMonths: [5, 6, 7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "Edible when well cooked, but rare, declining and protected by law in several countries. Photograph it and leave it."
  fr: "Comestible bien cuit, mais rare, en régression et protégé dans plusieurs pays. Contentez-vous de le photographier."
description:
  en: >-
    The thick cap, 7 to 18 cm across, is a striking rose pink to raspberry red, dry and finely fibrous, and
    may crack or fade to yellowish with age. The tiny pores are golden yellow and normally do not bruise blue.
    The stout, swollen stem is bright yellow with a fine net of the same colour, at most spotted with red at
    the base. The compact yellow flesh stays unchanged or blues only very faintly, and has a mild smell. It
    grows with oak, sweet chestnut and beech in warm, open woods, mainly in southern and central Europe, from
    late spring to early autumn.
  fr: >-
    Superbe bolet au chapeau épais de 7 à 18 cm, rose vif à rouge framboise, sec, finement fibrilleux, parfois
    craquelé ou décoloré de jaunâtre avec l’âge. Pores très fins, jaune d’or, normalement non bleuissants. Le
    pied, trapu et ventru, jaune vif, à fin réseau concolore, est tout au plus taché de rouge à la base. Chair
    compacte, jaune, immuable ou à peine bleutée, d’odeur douce. Il habite les bois chauds et clairs de
    chênes, de châtaigniers et de hêtres, surtout en Europe méridionale et centrale, de la fin du printemps au
    début de l’automne.
summary:
  en: ["Rose-pink to raspberry cap", "Golden pores", "Bright yellow stem with a fine net", "Yellow flesh that hardly ever blues"]
  fr: ["Chapeau rose à framboise", "Pores jaune d’or", "Pied jaune vif finement réticulé", "Chair jaune presque immuable"]
lookAlikes: []
traits:
  hymenophore: [pores]
  cap-color: [pink, red, yellow, purple]
  pore-color: [yellow, olive]
  pore-bruising: [none, blue]
  stipe-ornament: [reticulum]
  host-tree: [oak, chestnut, beech]
  flesh-color-change: [none, weak-blue]
  flesh-color: [yellow]
  pore-size: [fine]
  cap-surface: [dry, cracked, fibrous]
  cap-diameter: [6-to-12, over-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow, yellow-and-red]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same, wine-red, brown]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [yellow]
  flesh-change-zone: [cap]
  stipe-thickness: [over-2]
  cap-bruising: [none]
  region: [lowland, mediterranean, mountain-or-north]
  cap-shade: [deep, pale]
  reticulum-mesh: [fine]
morphology:
  cap: { diameter: 13, heightRatio: 0.68, waviness: 0.75, colors: ['#b04452', '#b84c5a', '#c05864', '#c6666e', '#cc7a78'], mottleColor: '#d09c80', velvet: 0.4, fibrils: 0.4, wrinkles: 0.2 }
  hymenophore: { kind: pores, youngColor: '#eed84c', color: '#e2c23c', marginColor: '#e8ce48', tubeColor: '#ccbc40', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 9, radii: [2, 2.35, 2.85, 3.1, 2.5], colors: ['#eed650', '#ecd254', '#e8cc58', '#dcbc58', '#bc8858'], reticulum: { colors: ['#f4e488', '#e2c450'], cellSize: 0.1, extent: 0.75, lineWidth: 0.18, relief: 0.35 } }
  flesh: { color: '#f0df7c', pigments: [{ zone: subcuticle, color: '#d8808c', strength: 0.5 }, { zone: base, color: '#d4a080', strength: 0.45 }], changes: [] }
