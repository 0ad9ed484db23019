id: phaeolus-schweinitzii
edition: full
sciName: Phaeolus schweinitzii
authority: "(Fr.) Pat."
family: Laetiporaceae
order: Polyporales
synonyms: [Phaeolus spadiceus]
commonNames:
  en: [Dyer's Mazegill, Dye Polypore, Dyer's Polypore]
  fr: [Polypore éponge, Polypore de Schweinitz, Phéole de Schweinitz]
  it: [Feolo di Schweinitz]
  de: [Kiefern-Braunporling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 814
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Spongy, then corky, and of use only for dyeing wool."
  fr: "Spongieux puis subéreux, il ne sert qu’à teindre la laine."
description:
  en: >-
    Thick, felted plates, 10 to 30 cm across, overlap on a short, dark stem. They are sulphur yellow at the growing edge and rusty to dark brown within, finally blackish all over. The greenish-yellow, maze-like pores bruise dark brown. The rusty flesh is spongy and wet, later light and brittle. It grows at the foot of pines, larches and other conifers, rotting their roots, in summer and autumn.
  fr: >-
    D’épais plateaux feutrés, de 10 à 30 cm, se superposent sur un pied court et sombre. Jaune soufre à la marge en croissance, rouille à brun foncé ailleurs, ils finissent entièrement noirâtres. Les pores dédaléens, jaune verdâtre, brunissent au toucher. La chair rouille, spongieuse et imbue, devient légère et cassante. Il pousse en été et en automne au pied des pins, mélèzes et autres conifères, dont il pourrit les racines.
summary:
  en: ["Felted brown plates with a yellow edge", "Greenish-yellow pores bruising brown", "At the foot of conifers"]
  fr: ["Plateaux bruns feutrés à marge jaune", "Pores jaune verdâtre brunissants", "Au pied des conifères"]
lookAlikes:
  - id: laetiporus-sulphureus
    distinguishingFeature:
      en: "Smooth, orange and yellow shelves with pale flesh."
      fr: "Des consoles lisses, orange et jaunes, à chair pâle."
    reverseFeature:
      en: "A felted brown top and rusty flesh."
      fr: "Un dessus brun feutré et une chair rouille."
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, yellow, orange, light-brown, black]
  host-tree: [pine, larch, spruce]
  flesh-color: [brown]
  cap-diameter: [over-12, 6-to-12]
  substrate: [wood, soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy, woody]
  cap-surface: [hairy, zoned]
  stipe-position: [central, lateral-or-absent]
  pore-color: [olive, yellow, brown]
  pore-bruising: [brown]
  pore-size: [maze, wide]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [deep]
  woodland-type: [conifer]
  stipe-ornament: [plain]
  stipe-ring: [absent]
  stipe-color: [brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [same]
  stipe-thickness: [over-2]
  stipe-structure: [uniform]
morphology: { form: rosette, shape: fans, width: 28, lobeWidth: 15, colors: ['#48301f', '#7c4a26', '#b0742c'], marginColor: '#dcc04c', zones: 0.5, waviness: 0.8, surface: velvety, hymenophore: { kind: maze, color: '#b0a444', poreSize: 0.14, bruiseColor: '#4c3420' }, flesh: { color: '#94602c' } }
