id: hortiboletus-bubalinus
edition: lite
sciName: Hortiboletus bubalinus
authority: "(Oolbekk. & Duin) L. Albert & Dima"
family: Boletaceae
order: Boletales
synonyms: [Boletus bubalinus, Xerocomellus bubalinus, Xerocomus bubalinus]
commonNames:
  en: [Ascot Hat]
  fr: [Bolet chamois, Bolet des parcs]
  it: []
  de: [Rötender Filzröhrling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 18
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "The lists consulted do not rate this little-known town species. Do not eat it."
  fr: "Les listes consultées n’évaluent pas cette espèce urbaine méconnue. Ne la consommez pas."
description:
  en: >-
    A bolete of parks and avenues, first described from the Netherlands. The matt cap, 3 to 8 cm wide, is buff to
    reddish brown, often pinker and paler at the margin, and cracks little. The angular yellow pores bruise blue.
    The yellowish stem is streaked lengthwise with pinkish red or brown. The cut cap is distinctive: its whitish
    flesh is flushed pink under the skin and turns blue just above the tubes. The stem base is ochre brown inside,
    seldom with orange specks. It fruits in summer and autumn, mostly with poplar or lime.
  fr: >-
    Bolet des parcs et des avenues, décrit des Pays-Bas. Chapeau de 3 à 8 cm, mat, chamois à brun rougeâtre,
    souvent plus pâle et rosé à la marge, peu craquelé. Pores jaunes, anguleux, bleuissants. Pied jaunâtre, rayé
    en long de rouge rosé ou de brun. La coupe du chapeau est caractéristique : la chair, blanchâtre, rosit sous
    la cuticule et bleuit juste au-dessus des tubes. Elle est brun ochracé à la base du pied, rarement piquetée
    d’orangé. Il pousse en été et en automne, principalement sous les peupliers et les tilleuls.
summary:
  en: ["Cap flesh pink above, blue next to the tubes", "Buff to pinkish brown cap", "In parks, with poplar or lime"]
  fr: ["Chair du chapeau rose en haut, bleue près des tubes", "Chapeau chamois à brun rosé", "Dans les parcs, sous peupliers ou tilleuls"]
lookAlikes:
  - id: hortiboletus-engelii
    distinguishingFeature:
      en: "Yellowish cap flesh and usually orange-red specks in the stem base, under oak."
      fr: "Une chair jaunâtre dans le chapeau, d’ordinaire piquetée de rouge orangé à la base, sous les chênes."
    reverseFeature:
      en: "Cap flesh that turns pink above a blue line, with poplar or lime."
      fr: "Une chair rosissant dans le chapeau au-dessus d’une ligne bleue, sous peupliers ou tilleuls."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, pink, dark-brown, red, yellow]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [plain, dots]
  host-tree: [poplar, other-broadleaf, birch, hornbeam, oak, beech, spruce]
  flesh-color-change: [weak-blue, pink-red]
  flesh-color: [white, yellow, orange-red]
  pore-size: [wide]
  cap-surface: [dry, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow-and-red, yellow, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-base-flesh: [brown, same, orange]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf, conifer]
  stipe-ornament-color: [red, brown]
  flesh-change-zone: [cap]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [lowland, mediterranean]
  cap-shade: [deep, pale]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 6.2, heightRatio: 0.54, waviness: 0.9, colors: ['#946844', '#ac7e58', '#c49c7c'], mottleColor: '#b47c64', velvet: 0.55 }
  hymenophore: { kind: pores, youngColor: '#ead86c', color: '#d8c658', marginColor: '#e0d062', tubeColor: '#beb448', bruiseColor: '#486c7c', poreSize: 0.1, angularity: 1, bulge: 0.08 }
  stipe: { height: 6, radii: [0.72, 0.68, 0.72, 0.74, 0.56], colors: ['#e0c878', '#d0a870', '#c08c64', '#b8986c'], streaks: { color: '#a45444', strength: 0.65 } }
  flesh: { color: '#f2ead0', pigments: [{ zone: stipe, color: '#e4cc88', strength: 0.6 }, { zone: base, color: '#bc8c50', strength: 0.7 }], changes: [{ zone: cap, color: '#e4aca4', strength: 0.6 }, { zone: aboveTubes, color: '#78a0b8', strength: 0.75 }] }
