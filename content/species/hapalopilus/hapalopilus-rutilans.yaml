id: hapalopilus-rutilans
edition: lite
sciName: Hapalopilus rutilans
referenceName: Hapalopilus nidulans
authority: "(Pers.) Murrill"
family: Phanerochaetaceae
order: Polyporales
synonyms: [Hapalopilus nidulans, Phaeolus nidulans]
commonNames:
  en: [Cinnamon Bracket]
  fr: [Polypore rutilant]
  it: []
  de: [Zimtfarbener Weichporling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 841
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: Contains polyporic acid, which harms the nervous system, liver and kidneys. Vomiting, dizziness, disturbed vision and violet urine begin about 12 hours after the meal.
  fr: Contient de l’acide polyporique, toxique pour le système nerveux, le foie et les reins. Vomissements, vertiges, troubles de la vue et urines violettes apparaissent environ 12 heures après le repas.
description:
  en: >-
    A small, stemless bracket, 2 to 10 cm across, that is the same dull cinnamon to ochre-brown all over, inside and out.
    The top is convex, dry and finely felted, later smooth, without clear zones. The pores are fine and angular, two to four
    per millimetre. The flesh is soft and spongy when fresh, gives no red juice, and dries light and brittle. A drop of ammonia
    or potash turns any part bright violet. The smell is faint and sweetish. It grows alone or in small groups on dead branches
    of oak, hazel, beech, birch and rowan, occasionally fir, mainly in summer and autumn.
  fr: >-
    Petite console sessile de 2 à 10 cm, entièrement d’un même cannelle terne à brun ocré, à l’extérieur comme à l’intérieur.
    La face supérieure est convexe, sèche, finement feutrée puis glabre, sans zones nettes. Les pores sont fins et anguleux, de deux
    à quatre par millimètre. La chair, molle et spongieuse à l’état frais, sans suc rouge, devient légère et cassante en séchant.
    Une goutte d’ammoniaque ou de potasse la colore en violet vif. L’odeur est faible, douceâtre. Il vient seul ou en petits groupes
    sur les branches mortes de chêne, noisetier, hêtre, bouleau et sorbier, parfois de sapin, surtout en été et en automne.
summary:
  en: ["Small bracket, cinnamon all over", "Soft, spongy flesh of the same colour", "Turns violet with ammonia", "On dead branches"]
  fr: ["Petite console entièrement cannelle", "Chair molle, spongieuse et concolore", "Vire au violet à l’ammoniaque", "Sur branches mortes"]
lookAlikes:
  - id: fistulina-hepatica
    isExpertOnly: true
    distinguishingFeature:
      en: A sticky red top, pores that are cream when young, and marbled flesh that oozes red juice.
      fr: Un dessus rouge et gluant, des pores d’abord crème et une chair marbrée laissant couler un suc rouge.
    reverseFeature:
      en: Dry and plain cinnamon throughout, pores included, with no marbling and no red juice.
      fr: Sec et uniformément cannelle, pores compris, sans marbrures ni suc rouge.
  - id: laetiporus-sulphureus
    distinguishingFeature:
      en: Large tiers with sulphur-yellow pores and whitish flesh.
      fr: De grandes consoles étagées, à pores jaune soufre et à chair blanchâtre.
    reverseFeature:
      en: Small, with cinnamon pores and cinnamon flesh, and no sulphur yellow anywhere.
      fr: Petit, à pores et à chair cannelle, sans aucune trace de jaune soufre.
traits:
  hymenophore: [pores]
  cap-color: [light-brown, orange]
  pore-color: [brown, orange]
  pore-bruising: [none, brown]
  host-tree: [oak, hornbeam, beech, birch, other-broadleaf, chestnut, alder, poplar, spruce]
  flesh-color-change: [none]
  flesh-color: [brown, orange-red]
  pore-size: [fine]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [lateral-or-absent]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy, woody]
  woodland-type: [broadleaf, conifer]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [deep, pale]
morphology:
  form: bracket
  shape: thick
  width: 7
  thickness: 2.2
  colors: ['#9c6a3e', '#ad7b4a', '#b98a58']
  waviness: 0.3
  surface: velvety
  hymenophore: { kind: pores, color: '#b07e4e', poreSize: 0.045, tubeColor: '#a87444' }
  flesh: { color: '#c79660' }
