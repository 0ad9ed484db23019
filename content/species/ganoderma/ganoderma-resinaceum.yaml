id: ganoderma-resinaceum
edition: full
sciName: Ganoderma resinaceum
authority: "Boud."
family: Polyporaceae
order: Polyporales
synonyms: []
commonNames:
  en: []
  fr: [Polypore résineux, Ganoderme résineux]
  it: []
  de: [Harziger Lackporling]
  es: []
references: [dgfm-taxref, fongibase, taxref-v18]
franceRecordCount: 248
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Resinous and corky, with no rating in the lists consulted."
  fr: "Résineux et subéreux, non évalué dans les listes consultées."
description:
  en: >-
    A large, annual, usually stemless bracket, 15 to 40 cm across, with a red-brown varnish that dulls under spore dust and a thick, cream to yellow margin. When damaged it oozes a yellow resin that quickly sets. The whitish pores bruise brown, and the corky flesh is light brown. It grows at the base of living oaks, and also plane, beech and willow, in summer and autumn.
  fr: >-
    Grande console annuelle, d’ordinaire sessile, de 15 à 40 cm, à vernis brun-rouge terni par les spores et à marge épaisse, crème à jaune. Blessée, elle exsude une résine jaune qui fige vite. Les pores blanchâtres brunissent au toucher ; la chair subéreuse est brun clair. Il pousse à la base des chênes vivants, ainsi que des platanes, hêtres et saules, en été et en automne.
summary:
  en: ["Large, varnished, stemless bracket", "Yellow resin where damaged", "At the base of living oaks"]
  fr: ["Grande console vernie et sessile", "Résine jaune aux blessures", "À la base des chênes vivants"]
traits:
  hymenophore: [pores]
  cap-color: [red, dark-brown, orange, black]
  host-tree: [oak, other-broadleaf, beech, poplar]
  flesh-color: [brown]
  cap-diameter: [over-12, 6-to-12]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [woody]
  cap-surface: [zoned, dry, viscid]
  stipe-position: [lateral-or-absent]
  pore-color: [white, yellow, brown]
  pore-bruising: [brown]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mediterranean]
  cap-shade: [deep]
  woodland-type: [broadleaf]
morphology: { form: bracket, shape: thick, width: 26, thickness: 6, colors: ['#54241a', '#843a1e', '#b8702c'], marginColor: '#ead8a0', zones: 0.4, surface: lacquered, hymenophore: { kind: pores, color: '#e8dfc4', tubeColor: '#8c6440', bruiseColor: '#74502f' }, flesh: { color: '#b48c5c' } }
