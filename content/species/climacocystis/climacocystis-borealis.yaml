id: climacocystis-borealis
edition: full
sciName: Climacocystis borealis
authority: "(Fr.) Kotl. & Pouzar"
family: Fomitopsidaceae
order: Polyporales
synonyms: [Spongipellis borealis, Bjerkandera irpicoides]
commonNames:
  en: []
  fr: [Polypore boréal]
  it: []
  de: [Nordischer Schwamm-Porling, Nördlicher Schwammporling, Nordischer Porling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 287
fruitingMonths: [7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Stringy and sodden, with no rating in the lists consulted."
  fr: "Filandreux et imbu, non évalué dans les listes consultées."
description:
  en: >-
    Fan-shaped brackets, 5 to 15 cm across, grow in overlapping groups and often narrow to a stem-like base. The top is coarsely hairy, white and then straw yellow. The whitish pores are angular to maze-like. The juicy flesh has two layers, spongy above and tough and fibrous below. It grows at the base of spruce trunks and on stumps in mountain forests, in late summer and autumn.
  fr: >-
    Ses consoles en éventail, de 5 à 15 cm, s’imbriquent en groupes et se rétrécissent souvent en un faux pied. Le dessus, grossièrement hirsute, est blanc puis jaune paille. Les pores blanchâtres sont anguleux à dédaléens. La chair juteuse comprend deux couches, spongieuse dessus, tenace et fibreuse dessous. Il pousse à la base des troncs et sur les souches d’épicéa, en montagne, en fin d’été et en automne.
summary:
  en: ["Hairy, white to straw fans", "Juicy flesh in two layers", "On mountain spruce"]
  fr: ["Éventails hirsutes, blancs à paille", "Chair juteuse en deux couches", "Sur épicéa, en montagne"]
lookAlikes:
  - id: postia-stiptica
    distinguishingFeature:
      en: "A bald top, finer pores and uniform flesh."
      fr: "Un dessus glabre, des pores plus fins et une chair homogène."
    reverseFeature:
      en: "A coarsely hairy top and two-layered flesh."
      fr: "Un dessus hirsute et une chair en deux couches."
traits:
  hymenophore: [pores]
  cap-color: [white, yellow]
  host-tree: [spruce]
  flesh-color: [white]
  cap-diameter: [6-to-12, over-12, under-6]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [fleshy, leathery]
  cap-surface: [hairy]
  stipe-position: [lateral-or-absent]
  pore-color: [white, yellow]
  pore-bruising: [none]
  pore-size: [wide, maze, fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [mountain-or-north]
  cap-shade: [pale]
  woodland-type: [conifer]
morphology: { form: bracket, shape: thick, width: 11, thickness: 2.4, colors: ['#dcc894', '#ece2c4'], surface: hairy, hymenophore: { kind: pores, color: '#ece4ca', poreSize: 0.08 }, flesh: { color: '#eee8d6' } }
