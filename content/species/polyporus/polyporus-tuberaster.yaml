id: polyporus-tuberaster
edition: full
sciName: Polyporus tuberaster
authority: "(Jacq.) Fr."
family: Polyporaceae
order: Polyporales
synonyms: [Cerioporus forquignonii, Polyporus coronatus, Polyporus floccipes, Polyporus forquignonii, Polyporus lentus]
commonNames:
  en: [Tuberous Polypore]
  fr: [Polypore moucheté, Polypore à sclérote]
  it: []
  de: [Sklerotienporling, Sklerotien-Stielporling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1616
fruitingMonths: [5, 6, 7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Eaten very young in some regions, but only one list rates it plainly edible, and it soon toughens."
  fr: "Consommé très jeune dans certaines régions, mais une seule liste le dit franchement comestible, et il durcit vite."
description:
  en: >-
    The round, ochre cap, 3 to 12 cm across, is sunken in the middle and covered with tawny scales that end in upright tufts. Wide, angular, cream pores run down a pale, roughly central stem, hairy at the base. The white flesh is soft, then tough. It grows on fallen beech and oak branches from late spring to autumn, and sometimes from a stone-like underground tuber.
  fr: >-
    Le chapeau circulaire, ocre, de 3 à 12 cm, déprimé au centre, est couvert d’écailles fauves terminées en mèches dressées. De larges pores anguleux, crème, descendent sur un pied pâle, à peu près central, hérissé à la base. La chair blanche est tendre, puis tenace. Il pousse sur les branches tombées de hêtre et de chêne, de la fin du printemps à l’automne, parfois sur un sclérote souterrain dur comme pierre.
summary:
  en: ["Ochre cap with tufted scales", "Wide cream pores", "Pale, central stem"]
  fr: ["Chapeau ocre à écailles en mèches", "Larges pores crème", "Pied central pâle"]
lookAlikes:
  - id: cerioporus-squamosus
    distinguishingFeature:
      en: "A much larger fan with flat scales and a black-based side stem."
      fr: "Un éventail bien plus grand, à écailles plates et pied latéral noir à la base."
    reverseFeature:
      en: "A small round cap with tufted scales, on a pale central stem."
      fr: "Un petit chapeau rond à écailles dressées, sur un pied central pâle."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, yellow, orange]
  host-tree: [beech, oak, hornbeam, other-broadleaf]
  flesh-color: [white]
  cap-diameter: [6-to-12, under-6]
  substrate: [wood, soil]
  clustering: [single]
  flesh-texture: [fleshy, leathery]
  cap-surface: [scaly]
  stipe-position: [central, lateral-or-absent]
  pore-color: [white, yellow]
  pore-bruising: [none]
  pore-size: [wide]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mediterranean, mountain-or-north]
  cap-shade: [pale]
  woodland-type: [broadleaf]
  stipe-ornament: [plain]
  stipe-ring: [absent]
  stipe-color: [white, brown, yellow]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid]
  stipe-base-flesh: [same]
  stipe-thickness: [under-2]
  stipe-structure: [uniform]
morphology: { form: stipitate-polypore, shape: funnel, width: 8, thickness: 0.8, colors: ['#c8a064', '#dcc08c'], surface: scaly, scaleColor: '#946034', stipe: { length: 4, width: 1.1, color: '#e0d2b0' }, hymenophore: { kind: pores, color: '#ece2c4', poreSize: 0.12 }, flesh: { color: '#f0ebdd' } }
