id: suillus-plorans
edition: lite
sciName: Suillus plorans
authority: "(Rolland) Kuntze"
family: Suillaceae
order: Boletales
synonyms: []
commonNames:
  en: []
  fr: [Bolet larmoyant]
  it: []
  de: [Zirben-Röhrling, Alpiner Körnchen-Röhrling, Arven-Röhrling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 30
fruitingMonths: [7,8,9,10]
edibility: unknown
edibilityNote:
  en: "None of the lists consulted rates this species of high mountain forests. Do not eat it, and leave it in place."
  fr: "Aucune des listes consultées n’évalue cette espèce des forêts d’altitude. Ne pas la consommer et la laisser en place."
description:
  en: >-
    A bolete of the upper tree line, tied to Arolla pine. The cap, 4–12 cm wide, is yellow-brown to dark brown,
    streaked with fibres, slimy in rain and soon dry. The pores are dark for the genus, orange-ochre to olive-brown,
    and weep milky drops when young. The ringless, ochre-orange stem is covered in red-brown resinous dots, with
    pinkish mycelium at its base. The yellow to orange-ochre flesh usually does not change. The smell is slightly
    fruity. It grows in the Alps and Carpathians, from summer to early autumn.
  fr: >-
    Bolet de la limite supérieure des forêts, lié à l’arole. Chapeau de 4 à 12 cm, brun-jaune à brun sombre,
    fibrilleux, visqueux sous la pluie mais vite sec. Les pores, foncés pour le genre, ocre orangé à brun olive,
    pleurent des gouttes laiteuses dans la jeunesse. Le pied, sans anneau, ocre orangé, est couvert de granulations
    résineuses brun-rouge ; le mycélium est rosâtre. Chair jaune à ocre orangé, d’ordinaire immuable. Odeur un peu
    fruitée. Dans les Alpes et les Carpates, de l’été au début de l’automne.
summary:
  en: ["Brown, fibre-streaked cap", "Weeping orange-brown to olive pores", "Dark-dotted stem without a ring", "With Arolla pine"]
  fr: ["Chapeau brun fibrilleux", "Pores larmoyants, brun orangé à olive", "Pied ponctué de sombre, sans anneau", "Sous les aroles"]
lookAlikes:
  - id: suillus-placidus
    distinguishingFeature:
      en: "An ivory cap, a white stem and white flesh."
      fr: "Un chapeau ivoire, un pied blanc et une chair blanche."
    reverseFeature:
      en: "A brown cap, dark pores and ochre flesh."
      fr: "Un chapeau brun, des pores foncés et une chair ocre."
  - id: suillus-granulatus
    distinguishingFeature:
      en: "Pale yellow pores and pale flesh; with two-needled pines."
      fr: "Des pores jaune clair et une chair pâle ; sous les pins à deux aiguilles."
    reverseFeature:
      en: "Orange-brown pores and ochre flesh; with Arolla pine."
      fr: "Des pores brun orangé et une chair ocre ; sous les aroles."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, dark-brown, yellow, orange]
  pore-color: [brown, olive, orange, yellow]
  pore-bruising: [none, brown]
  stipe-ornament: [dots]
  host-tree: [pine]
  flesh-color-change: [none, weak-blue]
  flesh-color: [yellow, orange-red]
  pore-size: [fine, wide]
  cap-surface: [viscid, dry, fibrous]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-ring: [absent]
  stipe-color: [yellow, brown, orange]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [same, orange, brown]
  clustering: [single, tufted]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  stipe-ornament-color: [brown, red]
  flesh-change-zone: [cap, stipe]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [mountain-or-north]
  cap-shade: [deep]
morphology:
  cap: { diameter: 8.5, heightRatio: 0.58, waviness: 0.65, colors: ['#74492a', '#906234', '#b48642'], mottleColor: '#b88c44', viscidity: 0.55, fibrils: 0.9 }
  hymenophore: { kind: pores, youngColor: '#c8923e', color: '#a47c38', marginColor: '#bc9040', tubeColor: '#a88c3c', poreSize: 0.085, angularity: 0.6, bulge: 0.04, hasDroplets: true }
  stipe: { height: 7.5, radii: [0.82, 0.85, 0.95, 1.1, 1], colors: ['#dcae50', '#d0a050', '#ba8654'], dots: { color: '#6c3624', spacing: 0.11, start: 0, end: 0.9, coverage: 0.5 }, myceliumColor: '#e0b4a4' }
  flesh: { color: '#eed088', pigments: [{ zone: stipe, color: '#e2b060', strength: 0.6 }, { zone: base, color: '#c48c58', strength: 0.55 }], changes: [] }
