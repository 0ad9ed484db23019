id: bondarzewia-mesenterica
edition: full
sciName: Bondarzewia mesenterica
authority: "(Schaeff.) Kreisel"
family: Bondarzewiaceae
order: Russulales
synonyms: [Bondarzewia montana]
commonNames:
  en: [Mountain polypore]
  fr: [Polypore des montagnes]
  it: []
  de: [Bergporling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 164
fruitingMonths: [7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Acrid with age, rare, and unrated in the lists consulted."
  fr: "Âcre avec l’âge, rare et non évalué dans les listes consultées."
description:
  en: >-
    Several broad, wavy fans, ochre-brown and finely velvety, spread from a short, rooting trunk into a rosette 20 to 50 cm across. The cream pores are fairly wide and angular, and do not blacken when touched. The whitish flesh is firm and becomes acrid. It grows at the foot of old silver firs and their stumps, in mountain forests, in late summer and autumn.
  fr: >-
    Plusieurs larges éventails ondulés, brun ocre et finement veloutés, s’étalent depuis un tronc court et radicant en une rosette de 20 à 50 cm. Les pores crème, assez larges et anguleux, ne noircissent pas au toucher. La chair blanchâtre est ferme et devient âcre. Il pousse au pied des vieux sapins et de leurs souches, dans les forêts de montagne, en fin d’été et en automne.
summary:
  en: ["Large rosette of ochre-brown fans", "Wide cream pores that do not blacken", "At the foot of firs"]
  fr: ["Grande rosette d’éventails brun ocre", "Larges pores crème ne noircissant pas", "Au pied des sapins"]
lookAlikes:
  - id: meripilus-giganteus
    distinguishingFeature:
      en: "Very fine pores that blacken, usually with beech."
      fr: "Des pores très fins, noircissants, d’ordinaire sur hêtre."
    reverseFeature:
      en: "Wider pores that stay pale, with fir."
      fr: "Des pores plus larges qui restent pâles, sur sapin."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, yellow, dark-brown]
  host-tree: [spruce]
  flesh-color: [white]
  cap-diameter: [over-12, 6-to-12]
  substrate: [wood, soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy, leathery]
  cap-surface: [dry, zoned]
  stipe-position: [lateral-or-absent]
  pore-color: [white, yellow]
  pore-bruising: [none]
  pore-size: [wide]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [mountain-or-north]
  cap-shade: [pale, deep]
  woodland-type: [conifer]
morphology: { form: rosette, shape: fans, width: 32, lobeWidth: 14, colors: ['#946c40', '#bc9860'], marginColor: '#dcc8a0', zones: 0.3, surface: velvety, hymenophore: { kind: pores, color: '#ece2c6', poreSize: 0.12 }, flesh: { color: '#f0ebdd' } }
