id: postia-subcaesia
edition: full
sciName: Postia subcaesia
authority: "(A. David) Jülich"
family: Dacryobolaceae
order: Polyporales
synonyms: [Cyanosporus subcaesius, Oligoporus subcaesius, Spongiporus subcaesius, Tyromyces subcaesius]
commonNames:
  en: [Blueing Bracket]
  fr: [Polypore bleuté des feuillus]
  it: []
  de: []
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 894
fruitingMonths: [8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Of no food interest, and unrated in the lists consulted."
  fr: "Sans intérêt alimentaire, et non évalué dans les listes consultées."
description:
  en: >-
    A soft, watery bracket, 2 to 8 cm across, white to pale ochre with a downy top and only a faint wash of blue-grey. The fine pores are white, becoming greyish blue as the spores ripen, and hardly bruise. It grows on fallen branches of beech, ash, hazel and other broadleaved trees in autumn. It belongs to a group of species that require a microscope.
  fr: >-
    Console molle et aqueuse de 2 à 8 cm, blanche à ocre pâle, à dessus duveteux à peine lavé de gris-bleu. Les pores fins, blancs, deviennent gris bleuté à la maturité des spores et ne se tachent guère. Il pousse en automne sur les branches tombées de hêtre, de frêne, de noisetier et d’autres feuillus. Il appartient à un groupe d’espèces qui exigent le microscope.
summary:
  en: ["Soft, whitish bracket", "Faint blue-grey wash", "On broadleaved branches"]
  fr: ["Console blanchâtre et molle", "Léger lavis gris-bleu", "Sur branches de feuillus"]
traits:
  hymenophore: [pores]
  cap-color: [white, gray, blue, light-brown]
  host-tree: [beech, other-broadleaf, hornbeam, oak, alder]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  cap-surface: [hairy, dry]
  stipe-position: [lateral-or-absent]
  pore-color: [white, gray]
  pore-bruising: [none, blue]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none, blue-black]
  region: [lowland, mountain-or-north]
  cap-shade: [pale]
  woodland-type: [broadleaf]
morphology: { form: bracket, shape: thick, width: 5, thickness: 1.5, colors: ['#b4bcbc', '#dcd8c8'], marginColor: '#eeeade', surface: velvety, hymenophore: { kind: pores, color: '#dee0da' }, flesh: { color: '#eeece2' } }
