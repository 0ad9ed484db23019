id: trametes-pubescens
edition: full
sciName: Trametes pubescens
authority: "(Schumach.) Pilát"
family: Polyporaceae
order: Polyporales
synonyms: []
commonNames:
  en: []
  fr: ["Tramète pubescente"]
  it: []
  de: [Samtige Tramete]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 429
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Light and corky, with no rating in the lists consulted."
  fr: "Légère et subéreuse, non évaluée dans les listes consultées."
description:
  en: >-
    White to cream brackets, 3 to 8 cm across, have a softly downy top with little or no zoning, and turn straw yellow as they age. The small, angular pores also yellow. The white flesh is pliant when fresh and very light when dry, and is quickly eaten by insects. It grows in tiers on dead alder, birch and willow in damp woods, mainly from summer to autumn.
  fr: >-
    Ses consoles blanches à crème, de 3 à 8 cm, à dessus finement duveteux, peu ou pas zoné, deviennent jaune paille en vieillissant. Les petits pores anguleux jaunissent aussi. La chair blanche, souple à l’état frais, très légère une fois sèche, est vite dévorée par les insectes. Elle pousse en étages sur les aulnes, bouleaux et saules morts des bois humides, surtout de l’été à l’automne.
summary:
  en: ["Downy, cream, barely zoned bracket", "Yellows with age", "Very light when dry"]
  fr: ["Console crème duveteuse, à peine zonée", "Jaunit avec l’âge", "Très légère une fois sèche"]
traits:
  hymenophore: [pores]
  cap-color: [white, yellow]
  host-tree: [alder, birch, other-broadleaf, poplar, beech]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [leathery]
  cap-surface: [hairy, dry]
  stipe-position: [lateral-or-absent]
  pore-color: [white, yellow]
  pore-bruising: [none]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [pale]
  woodland-type: [broadleaf]
morphology: { form: bracket, shape: thin, width: 5.5, thickness: 0.8, colors: ['#e0d0a4', '#ece4cc'], zones: 0.2, surface: velvety, hymenophore: { kind: pores, color: '#eadfbc', poreSize: 0.04 }, flesh: { color: '#f0ebdd' } }
