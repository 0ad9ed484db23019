id: suillus-granulatus
edition: lite
sciName: Suillus granulatus
authority: "(L.) Roussel"
family: Suillaceae
order: Boletales
synonyms: [Boletus granulatus]
commonNames:
  en: ["Weeping Bolete"]
  fr: ["Bolet granuleux", "Bolet granulé"]
  it: ["Pinarolo"]
  de: [Körnchenröhrling, Schmerling]
  es: ["Boleto granulado"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 985
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible young, peeled and well cooked, but often laxative, sometimes strongly so. Keep portions small."
  fr: "Comestible jeune, pelé et bien cuit, mais souvent laxatif, parfois fortement. À ne consommer qu’en petite quantité."
description:
  en: >-
    The cap, 4–10 cm wide, is an even rusty brown to yellow-ochre, slimy when wet and shiny when dry. On young
    specimens the small, pale yellow pores weep milky droplets; they become a dingier yellow with age. The ringless
    stem is pale yellow, sprinkled at the top with cream granules that later turn brown. The tender, whitish to yellow
    flesh does not change when cut and smells faintly pleasant. It forms troops under two-needled pines, preferring
    chalky ground, grassy edges and parks, from early summer until the end of autumn.
  fr: >-
    Chapeau de 4 à 10 cm, d’un brun-roux à ocre jaune uniforme, visqueux par temps humide, brillant par temps sec.
    Chez les jeunes, les petits pores jaune pâle pleurent des gouttelettes laiteuses ; ils deviennent ensuite jaune
    sale. Le pied, sans anneau, jaune clair, est semé au sommet de granulations crème qui brunissent. Chair tendre,
    blanchâtre à jaune, immuable, d’odeur faible et agréable. En troupes sous les pins à deux aiguilles, de préférence
    sur calcaire, dans les lisières herbeuses et les parcs, du début de l’été à la fin de l’automne.
summary:
  en: ["Slimy, evenly rusty-ochre cap", "Milky droplets on young pores", "Granular stem top and no ring"]
  fr: ["Chapeau visqueux, roux ocré uniforme", "Gouttelettes laiteuses sur les jeunes pores", "Sommet du pied granuleux, sans anneau"]
hasNoKnownToxicLookAlike: true
lookAlikes: []
traits:
  hymenophore: [pores]
  cap-color: [light-brown, orange, yellow, dark-brown]
  pore-color: [yellow, white, olive]
  pore-bruising: [none]
  stipe-ornament: [dots]
  host-tree: [pine]
  flesh-color-change: [none]
  flesh-color: [yellow, white]
  pore-size: [fine]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6, over-12]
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
  stipe-ornament-color: [white, yellow, brown]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [deep, pale]
morphology:
  cap: { diameter: 7.5, heightRatio: 0.55, waviness: 0.6, colors: ['#9a5a2c', '#ae7036', '#c48e4a'], mottleColor: '#c08c4c', viscidity: 0.95 }
  hymenophore: { kind: pores, youngColor: '#f2e8a6', color: '#e8d272', marginColor: '#eedd8a', tubeColor: '#dcc452', poreSize: 0.062, angularity: 0.35, bulge: 0.04, hasDroplets: true }
  stipe: { height: 5.8, radii: [0.75, 0.72, 0.75, 0.8, 0.72], colors: ['#f0e290', '#eee4b0', '#d8c298'], dots: { color: '#b08850', spacing: 0.08, start: 0, end: 0.42, coverage: 0.35 } }
  flesh: { color: '#f4edc6', pigments: [{ zone: aboveTubes, color: '#f0e07c', strength: 0.7 }, { zone: apex, color: '#f0e080', strength: 0.7 }], changes: [] }
