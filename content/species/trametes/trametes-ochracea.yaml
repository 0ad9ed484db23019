id: trametes-ochracea
edition: full
sciName: Trametes ochracea
authority: "(Pers.) Gilb. & Ryvarden"
family: Polyporaceae
order: Polyporales
synonyms: [Boletus multicolor, Coriolus zonatus, Polyporus zonatus, Trametes multicolor, Trametes zonatella]
commonNames:
  en: [Ochre Bracket]
  fr: [Tramète zonée, Coriole zoné]
  it: []
  de: [Zonen-Tramete, Ockerfarbene Tramete]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 644
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Too tough to eat, and unrated in the lists consulted."
  fr: "Trop tenace pour être mangée, et non évaluée dans les listes consultées."
description:
  en: >-
    Brackets 2 to 7 cm across, thickened into a small hump at the attachment, are finely velvety and zoned in ochre, orange-brown and grey, without blue or black bands or a silky shine. The small pores are cream to pale ochre. The flesh is white and leathery. It grows in tiers all year on dead aspen, birch and other broadleaved trees, and is commonest in the north.
  fr: >-
    Ses consoles de 2 à 7 cm, épaissies en une petite bosse à l’attache, sont finement veloutées, zonées d’ocre, de brun orangé et de gris, sans bandes bleues ou noires ni éclat soyeux. Les petits pores sont crème à ocre pâle. La chair est blanche et coriace. Elle pousse en étages, toute l’année, sur les trembles, bouleaux et autres feuillus morts, surtout dans le Nord.
summary:
  en: ["Matt zones of ochre and brown", "Hump at the attachment", "Cream pores"]
  fr: ["Zones mates, ocre et brunes", "Bosse au point d’attache", "Pores crème"]
lookAlikes:
  - id: trametes-versicolor
    distinguishingFeature:
      en: "Thinner brackets with silky, often blue-black bands."
      fr: "Des consoles plus minces, à zones soyeuses souvent bleu-noir."
    reverseFeature:
      en: "A thicker base and matt, ochre bands."
      fr: "Une base plus épaisse et des zones ocre, mates."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, orange, gray, yellow]
  host-tree: [poplar, birch, other-broadleaf, beech, oak, alder]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [leathery]
  cap-surface: [zoned, hairy, dry]
  stipe-position: [lateral-or-absent]
  pore-color: [white, yellow]
  pore-bruising: [none]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [pale, deep]
  woodland-type: [broadleaf]
morphology: { form: bracket, shape: thin, width: 5, thickness: 0.9, colors: ['#98703c', '#c8a86c', '#a89c84', '#b8803c'], marginColor: '#e6d8b4', zones: 0.8, surface: velvety, hymenophore: { kind: pores, color: '#e4d4ac' }, flesh: { color: '#eee8d8' } }
