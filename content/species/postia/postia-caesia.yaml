id: postia-caesia
edition: full
sciName: Postia caesia
authority: "(Schrad.) P. Karst."
family: Dacryobolaceae
order: Polyporales
synonyms: [Cyanosporus caesius, Leptoporus caesius, Oligoporus caesius, Spongiporus caesius, Tyromyces caesius]
commonNames:
  en: [Conifer Blueing Bracket, Blue Cheese Polypore]
  fr: [Polypore bleuté]
  it: []
  de: [Blauer Saftporling, Blauender Saftporling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 1309
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Watery and fibrous; not rated in the lists consulted."
  fr: "Aqueux et fibreux ; non évalué dans les listes consultées."
description:
  en: >-
    A small, soft bracket, 2 to 6 cm across, with a finely hairy, whitish top that turns grey-blue with age or handling. The small white pores also bruise blue. The flesh is white, spongy and full of water. It grows singly or in small tiers on rotting spruce and other conifer wood in late summer and autumn. Several close species can only be separated with a microscope.
  fr: >-
    Petite console molle de 2 à 6 cm, à dessus blanchâtre finement velu, qui devient gris-bleu avec l’âge ou au toucher. Les petits pores blancs bleuissent eux aussi. La chair est blanche, spongieuse, gorgée d’eau. Il pousse isolé ou en petits étages sur le bois pourrissant d’épicéa et d’autres conifères, en fin d’été et en automne. Plusieurs espèces voisines ne s’en séparent qu’au microscope.
summary:
  en: ["Small, soft, white bracket", "Turns blue when handled", "On conifer wood"]
  fr: ["Petite console blanche et molle", "Bleuit au toucher", "Sur bois de conifères"]
lookAlikes:
  - id: postia-subcaesia
    distinguishingFeature:
      en: "A paler bracket, barely blue, on broadleaved wood."
      fr: "Une console plus pâle, à peine bleutée, sur feuillus."
    reverseFeature:
      en: "A clear blue colour, on conifers."
      fr: "Une teinte bleue nette, sur conifères."
  - id: postia-stiptica
    distinguishingFeature:
      en: "A bald white bracket with no blue."
      fr: "Une console blanche et glabre, sans bleu."
    reverseFeature:
      en: "A hairy top that turns blue."
      fr: "Un dessus velu qui bleuit."
traits:
  hymenophore: [pores]
  cap-color: [blue, white, gray]
  host-tree: [spruce, pine, larch]
  flesh-color: [white, gray]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  cap-surface: [hairy, dry, zoned]
  stipe-position: [lateral-or-absent]
  pore-color: [white, gray]
  pore-bruising: [blue]
  pore-size: [fine]
  flesh-color-change: [none, weak-blue]
  cap-bruising: [blue-black]
  region: [mountain-or-north, lowland]
  cap-shade: [pale]
  woodland-type: [conifer]
morphology: { form: bracket, shape: thick, width: 4.5, thickness: 1.2, colors: ['#94a6b2', '#c4ced0', '#dce0dc'], marginColor: '#e8e8e0', zones: 0.3, surface: velvety, hymenophore: { kind: pores, color: '#dce0dc', bruiseColor: '#6488a4' }, flesh: { color: '#e6e8e2' } }
