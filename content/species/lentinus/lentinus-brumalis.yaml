id: lentinus-brumalis
edition: full
sciName: Lentinus brumalis
authority: "(Pers.) Zmitr."
family: Polyporaceae
order: Polyporales
synonyms: [Boletus brumalis, Polyporellus brumalis, Polyporus brumalis, Polyporus subarcularius]
commonNames:
  en: [Winter Polypore]
  fr: [Polypore d'hiver]
  it: []
  de: [Winterporling, Winter-Stielporling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 712
fruitingMonths: [1, 2, 3, 4, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Too leathery to eat, and unrated in the lists consulted."
  fr: "Trop coriace pour être mangé, et non évalué dans les listes consultées."
description:
  en: >-
    The round, grey-brown to dark brown cap, 2 to 8 cm across, is finely felted, then smooth, with a slightly sunken centre. The white to cream pores are easily seen, two or three to the millimetre, and a little elongated. The slender, central stem is pale brown with no black base. The flesh is white and leathery. It grows on fallen broadleaved branches from late autumn to spring.
  fr: >-
    Le chapeau circulaire, brun-gris à brun sombre, de 2 à 8 cm, finement feutré puis lisse, est un peu déprimé au centre. Les pores blancs à crème, bien visibles, deux ou trois par millimètre, sont légèrement allongés. Le pied central, grêle, brun pâle, n’a pas de base noire. Chair blanche et coriace. Il pousse sur les branches tombées de feuillus, de la fin de l’automne au printemps.
summary:
  en: ["Round brown cap on a central stem", "Clearly visible white pores", "On branches in winter"]
  fr: ["Chapeau brun circulaire à pied central", "Pores blancs bien visibles", "Sur branches, en hiver"]
lookAlikes:
  - id: lentinus-substrictus
    distinguishingFeature:
      en: "Pores almost too fine to see, in spring and summer."
      fr: "Des pores presque invisibles à l’œil nu, au printemps et en été."
    reverseFeature:
      en: "Pores plain to the naked eye, in the cold season."
      fr: "Des pores bien visibles à l’œil nu, en saison froide."
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, light-brown, gray]
  host-tree: [beech, birch, alder, oak, other-broadleaf, hornbeam]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [leathery]
  cap-surface: [dry]
  stipe-position: [central]
  pore-color: [white]
  pore-bruising: [none]
  pore-size: [fine, wide]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [deep, pale]
  woodland-type: [broadleaf]
  stipe-ornament: [plain]
  stipe-ring: [absent]
  stipe-color: [brown, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same]
  stipe-thickness: [under-2]
  stipe-structure: [uniform]
morphology: { form: stipitate-polypore, shape: flat, width: 5, thickness: 0.4, colors: ['#5c4632', '#80664a'], surface: velvety, stipe: { length: 3.5, width: 0.5, color: '#a08c70' }, hymenophore: { kind: pores, color: '#ece4d0', poreSize: 0.06 }, flesh: { color: '#eee8d8' } }
