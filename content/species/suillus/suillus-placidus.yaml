id: suillus-placidus
edition: lite
sciName: Suillus placidus
authority: "(Bonord.) Singer"
family: Suillaceae
order: Boletales
synonyms: [Boletus fusipes]
commonNames:
  en: ["Slippery White Bolete", "White Suillus"]
  fr: [Bolet ivoire, Bolet placide]
  it: [Pinarolo bianco]
  de: [Elfenbeinröhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 82
fruitingMonths: [6,7,8,9,10,11]
edibility: edible
edibilityNote:
  en: "Edible peeled and well cooked, but watery and possibly laxative. Being uncommon, it is better left in place."
  fr: "Comestible pelé et bien cuit, mais aqueux et parfois laxatif. Peu commun, il vaut mieux le laisser en place."
description:
  en: >-
    An ivory-white bolete whose slimy cap, 3–10 cm wide, yellows or takes on a violet-grey tint with age. The pores
    pass from whitish to yellow, run slightly down the stem, and weep milky drops when young. The slender, often
    curved stem is ringless and white, conspicuously spotted with wine-red to brown dots. The soft flesh is white,
    yellowish above the tubes, and at most slowly turns pinkish. The smell is slight. It grows only with five-needled
    pines, Weymouth pine in plantations and Arolla pine in the Alps, in summer and autumn.
  fr: >-
    Bolet blanc ivoire dont le chapeau visqueux, de 3 à 10 cm, jaunit ou se nuance de gris violacé avec l’âge. Pores
    blanchâtres puis jaunes, un peu décurrents, perlés de gouttes laiteuses dans la jeunesse. Le pied, grêle, souvent
    courbé et sans anneau, est blanc, nettement moucheté de granulations rouge vineux à brunes. Chair molle, blanche,
    jaunâtre au-dessus des tubes, tout au plus lentement rosissante. Odeur faible. Uniquement sous les pins à cinq
    aiguilles, pin Weymouth en plantation et arole dans les Alpes, en été et en automne.
summary:
  en: ["Slimy ivory cap", "Slender white stem with wine-red dots", "With five-needled pines"]
  fr: ["Chapeau visqueux ivoire", "Pied grêle, blanc, ponctué de rouge vineux", "Sous les pins à cinq aiguilles"]
hasNoKnownToxicLookAlike: true
lookAlikes: []
traits:
  hymenophore: [pores]
  cap-color: [white, yellow, light-brown]
  pore-color: [yellow, white, olive]
  pore-bruising: [none]
  stipe-ornament: [dots]
  host-tree: [pine]
  flesh-color-change: [none, pink-red]
  flesh-color: [white, yellow]
  pore-size: [fine, wide]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-ring: [absent]
  stipe-color: [white, yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same]
  clustering: [single, tufted]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  stipe-ornament-color: [red, brown]
  stipe-thickness: [under-2]
  cap-bruising: [none]
  region: [mountain-or-north, lowland]
  cap-shade: [pale]
morphology:
  cap: { diameter: 6.8, heightRatio: 0.5, waviness: 0.7, colors: ['#e0d4b0', '#eae2c8', '#efeadb'], mottleColor: '#d6c8a8', viscidity: 0.95 }
  hymenophore: { kind: pores, youngColor: '#f0ead0', color: '#e6d484', marginColor: '#ece0a6', tubeColor: '#dcc868', poreSize: 0.085, angularity: 0.6, bulge: 0.03, isDecurrent: true, hasDroplets: true }
  stipe: { height: 7.5, radii: [0.62, 0.56, 0.56, 0.56, 0.45], colors: ['#efe8cc', '#eee9da', '#e6dcc6'], dots: { color: '#84403c', spacing: 0.15, start: 0, end: 0.9, coverage: 0.5 } }
  flesh: { color: '#f3f0e2', pigments: [{ zone: aboveTubes, color: '#eee098', strength: 0.6 }], changes: [] }
