id: laetiporus-sulphureus
edition: lite
sciName: Laetiporus sulphureus
authority: "(Bull.) Murrill"
family: Laetiporaceae
order: Polyporales
synonyms: [Grifola sulphurea, Polyporus sulphureus]
commonNames:
  en: [Chicken of the Woods]
  fr: [Polypore soufré]
  it: [Poliporo sulfureo]
  de: [Schwefelporling, Gemeiner Schwefelporling]
  es: [Pollo del bosque]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 1028
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: Only young, juicy brackets are eaten, and only thoroughly cooked; even then they make some people sick or dizzy. Leave any that grow on yew, laburnum, false acacia or eucalyptus.
  fr: Seuls les jeunes chapeaux juteux se consomment, et toujours longuement cuits ; même ainsi, ils causent nausées ou vertiges chez certaines personnes. Laissez ceux qui poussent sur if, cytise, robinier ou eucalyptus.
description:
  en: >-
    Fan-shaped brackets 10 to 40 cm across grow in overlapping tiers, without a stem. The top is suede-like and uneven, orange
    to egg yellow, with a thick, wavy, sulphur-yellow edge; the whole clump bleaches to dirty white with age. The very fine pores
    are sulphur yellow and may weep clear drops when young. The flesh is whitish to pale yellow, at first juicy and tearing
    into fibres like cooked chicken, later dry and crumbly as chalk. The smell is mushroomy, then sour. It grows on living
    or fallen oak, chestnut, willow, poplar and fruit trees, sometimes on yew or larch, from spring to autumn.
  fr: >-
    Chapeaux en éventail de 10 à 40 cm, sessiles, imbriqués en étages. La face supérieure, bosselée et feutrée, est orange
    à jaune d’œuf, bordée d’une marge épaisse, ondulée, jaune soufre ; toute la touffe pâlit jusqu’au blanc sale en vieillissant.
    Les pores, très fins, sont jaune soufre et parfois larmoyants dans la jeunesse. La chair blanchâtre à jaune pâle, d’abord juteuse
    et fibreuse comme du blanc de poulet, devient sèche et crayeuse. L’odeur est fongique, puis aigre. Il pousse sur les chênes,
    châtaigniers, saules, peupliers et fruitiers, vivants ou tombés, parfois sur if ou mélèze, du printemps à l’automne.
summary:
  en: ["Large orange and yellow brackets in tiers", "Very fine sulphur-yellow pores", "Pale juicy flesh that turns chalky with age"]
  fr: ["Grandes consoles orange et jaunes, étagées", "Pores très fins, jaune soufre", "Chair pâle et juteuse, crayeuse avec l’âge"]
traits:
  hymenophore: [pores]
  cap-color: [orange, yellow, white, light-brown]
  pore-color: [yellow, white]
  pore-bruising: [none]
  host-tree: [oak, chestnut, other-broadleaf, poplar, beech, alder, larch, spruce]
  flesh-color-change: [none]
  flesh-color: [white, yellow, orange-red]
  pore-size: [fine]
  cap-surface: [dry, zoned]
  cap-diameter: [over-12, 6-to-12]
  stipe-position: [lateral-or-absent]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [fleshy, brittle]
  woodland-type: [broadleaf, conifer]
  cap-bruising: [none]
  region: [lowland, mediterranean, mountain-or-north]
  cap-shade: [deep, pale]
morphology:
  form: bracket
  shape: thick
  width: 24
  thickness: 3.4
  colors: ['#d99c52', '#d77c32', '#df963c']
  marginColor: '#e6cd5c'
  zones: 0.25
  waviness: 1
  surface: velvety
  hymenophore: { kind: pores, color: '#e8d052', poreSize: 0.04 }
  flesh: { color: '#f2e4bf' }
