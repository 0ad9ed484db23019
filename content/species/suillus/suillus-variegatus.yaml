id: suillus-variegatus
edition: lite
sciName: Suillus variegatus
authority: "(Sw.) Richon & Roze"
family: Suillaceae
order: Boletales
synonyms: [Boletus variegatus]
commonNames:
  en: [Velvet Bolete]
  fr: [Bolet moucheté, Bolet tacheté]
  it: []
  de: [Sandröhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 526
fruitingMonths: [8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible when young and well cooked, though mediocre, with an odour that many dislike. It may loosen the bowels, like other Suillus."
  fr: "Comestible jeune et bien cuit, mais médiocre, d’une odeur qui déplaît souvent. Il peut être laxatif, comme les autres Suillus."
description:
  en: >-
    Unlike most of its genus, this bolete has a dry cap, tacky only in prolonged rain: 6–13 cm wide, sandy ochre and
    speckled with tiny felty brown scales. The small pores are dark from the start, olive-brown to cinnamon, and may
    bruise slightly blue. The thick, smooth, ochre stem has neither ring nor dots. The pale yellow to orange-tinged
    flesh usually turns light blue above the tubes. Its smell is sourish, a little like bleach. It grows with pine on
    acid heaths, sands and bog margins, from late summer to autumn.
  fr: >-
    À la différence de la plupart des Suillus, son chapeau est sec, à peine collant par pluie prolongée : large de 6 à
    13 cm, ocre sable, il est moucheté de fines mèches brunes feutrées. Pores petits, sombres dès le début, brun olive
    à cannelle, parfois un peu bleuissants. Pied épais, lisse, ocre, sans anneau ni granulations. La chair, jaune pâle
    à orangée, bleuit d’ordinaire légèrement au-dessus des tubes. Odeur acidulée, un peu chlorée. Sous les pins, dans
    les landes acides, sur sable et au bord des tourbières, en fin d’été et en automne.
summary:
  en: ["Dry ochre cap speckled with tiny scales", "Small, dark olive-brown pores", "Flesh faintly bluing", "Under pines on acid soil"]
  fr: ["Chapeau ocre sec, finement moucheté", "Petits pores brun olive sombre", "Chair faiblement bleuissante", "Sous les pins, sur sol acide"]
lookAlikes:
  - id: gyroporus-ammophilus
    distinguishingFeature:
      en: "Cream pores, an unspeckled cap, and a brittle stem that becomes chambered."
      fr: "Des pores crème, un chapeau non moucheté et un pied cassant, vite caverneux."
    reverseFeature:
      en: "Dark olive-brown pores, a speckled cap and a solid stem."
      fr: "Des pores brun olive sombre, un chapeau moucheté et un pied plein."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, yellow, orange, olive]
  pore-color: [brown, olive, yellow]
  pore-bruising: [blue, none, brown]
  stipe-ornament: [plain]
  host-tree: [pine]
  flesh-color-change: [weak-blue, none]
  flesh-color: [yellow, white, orange-red]
  pore-size: [fine]
  cap-surface: [scaly, dry, viscid]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-ring: [absent]
  stipe-color: [yellow, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [same, orange, brown]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  flesh-change-zone: [cap, everywhere]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [none]
  region: [mountain-or-north, lowland]
  cap-shade: [deep, pale]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 9.5, heightRatio: 0.6, waviness: 0.55, colors: ['#a67c38', '#b68e44', '#c4a056'], mottleColor: '#9c7c40', velvet: 0.7, scales: { color: '#7a562c', size: 0.14, relief: 0.25 } }
  hymenophore: { kind: pores, youngColor: '#8e7238', color: '#826c34', marginColor: '#9c8442', tubeColor: '#988438', bruiseColor: '#56666a', poreSize: 0.07, angularity: 0.5, bulge: 0.04 }
  stipe: { height: 7.5, radii: [1.05, 1.05, 1.15, 1.3, 1.25], colors: ['#d2b45c', '#c8a456', '#b48650'], streaks: { color: '#a8803e', strength: 0.25 } }
  flesh: { color: '#eedc9c', pigments: [{ zone: stipe, color: '#e4bc70', strength: 0.55 }, { zone: base, color: '#c48c54', strength: 0.6 }], changes: [{ zone: aboveTubes, color: '#92b0b8', strength: 0.6 }, { zone: cap, color: '#b8c8bc', strength: 0.35 }] }
