id: lentinus-substrictus
edition: full
sciName: Lentinus substrictus
authority: "(Bolton) Zmitr. & Kovalenko"
family: Polyporaceae
order: Polyporales
synonyms: [Polyporellus ciliatus, Polyporus ciliatus, Polyporus lepideus]
commonNames:
  en: [Fringed Polypore]
  fr: [Polypore cilié]
  it: []
  de: [Maiporling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 887
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "A tough little polypore with no rating in the lists consulted."
  fr: "Petit polypore coriace, non évalué dans les listes consultées."
description:
  en: >-
    The grey-brown to olive-tan cap, 3 to 10 cm across, is flat, finely velvety and often edged with short bristles. Its white pores are so tiny, five or six to the millimetre, that the underside looks smooth. The central stem is mottled with brownish felt. The flesh is white and leathery. It grows on dead branches and stumps of broadleaved trees, mainly in spring and early summer.
  fr: >-
    Le chapeau, brun-gris à fauve olivâtre, de 3 à 10 cm, est plan, finement velouté et souvent bordé de cils courts. Ses pores blancs sont si petits, cinq ou six par millimètre, que le dessous paraît lisse. Le pied central est chiné d’un feutrage brunâtre. Chair blanche et coriace. Il pousse sur les branches mortes et les souches de feuillus, surtout au printemps et en début d’été.
summary:
  en: ["Grey-brown cap on a mottled stem", "Pores barely visible", "On dead wood in spring"]
  fr: ["Chapeau brun-gris sur pied chiné", "Pores à peine visibles", "Sur bois mort au printemps"]
lookAlikes:
  - id: cerioporus-leptocephalus
    distinguishingFeature:
      en: "An ochre cap and a black stem base."
      fr: "Un chapeau ocre et un pied noir à la base."
    reverseFeature:
      en: "A grey-brown cap and a stem with no black."
      fr: "Un chapeau brun-gris et un pied sans noir."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, gray, dark-brown, olive]
  host-tree: [beech, birch, alder, oak, other-broadleaf]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [leathery]
  cap-surface: [dry, hairy]
  stipe-position: [central]
  pore-color: [white]
  pore-bruising: [none]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [pale, deep]
  woodland-type: [broadleaf]
  stipe-ornament: [plain]
  stipe-ring: [absent]
  stipe-color: [brown, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same]
  stipe-thickness: [under-2]
  stipe-structure: [uniform]
morphology: { form: stipitate-polypore, shape: flat, width: 6.5, thickness: 0.4, colors: ['#84704e', '#a4906c'], surface: velvety, stipe: { length: 3.5, width: 0.7, color: '#948060' }, hymenophore: { kind: pores, color: '#ece6d4', poreSize: 0.03 }, flesh: { color: '#eee8d8' } }
