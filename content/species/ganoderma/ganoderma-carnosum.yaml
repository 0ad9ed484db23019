id: ganoderma-carnosum
edition: full
sciName: Ganoderma carnosum
authority: "Pat."
family: Polyporaceae
order: Polyporales
synonyms: [Ganoderma atkinsonii]
commonNames:
  en: []
  fr: [Ganoderme du sapin]
  it: []
  de: [Dunkler Tannen-Lackporling, Dunkler Lackporling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 247
fruitingMonths: [5, 6, 7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Corky, and not rated in the lists consulted."
  fr: "Subéreux et non évalué dans les listes consultées."
description:
  en: >-
    A lacquered, fan-shaped cap, 6 to 20 cm across, red-brown at first and soon dark wine red to almost black, on a glossy, blackish side stem. The fine, cream pores turn brown when touched. The flesh is pale and softly corky. It grows on stumps and roots of silver fir, more rarely other conifers, mainly in upland forests, from summer to autumn.
  fr: >-
    Chapeau laqué en éventail, de 6 à 20 cm, d’abord brun-rouge, bientôt rouge vineux sombre à presque noir, sur un pied latéral noirâtre et luisant. Les pores fins, crème, brunissent au toucher. La chair est pâle, d’une consistance de liège tendre. Il pousse sur les souches et les racines de sapin, plus rarement d’autres conifères, surtout en moyenne montagne, de l’été à l’automne.
summary:
  en: ["Varnished, blackish-red cap", "Glossy, dark side stem", "On fir stumps"]
  fr: ["Chapeau verni rouge noirâtre", "Pied latéral sombre et luisant", "Sur souches de sapin"]
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, red, black]
  host-tree: [spruce, larch, pine]
  flesh-color: [white, brown]
  cap-diameter: [6-to-12, over-12]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [woody]
  cap-surface: [zoned, dry, viscid]
  stipe-position: [lateral-or-absent]
  pore-color: [white, brown]
  pore-bruising: [brown]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [mountain-or-north, lowland]
  cap-shade: [deep]
  woodland-type: [conifer]
morphology: { form: bracket, shape: thick, width: 13, thickness: 2.2, colors: ['#281414', '#481816', '#74281a'], marginColor: '#dcbc84', zones: 0.3, surface: lacquered, stipe: { length: 9, width: 2.2, color: '#281414' }, hymenophore: { kind: pores, color: '#e6dcc2', tubeColor: '#96714a', bruiseColor: '#7a5535' }, flesh: { color: '#d4bc94' } }
