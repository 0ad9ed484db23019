id: hydnellum-ferrugineum
edition: full
sciName: Hydnellum ferrugineum
authority: "(Fr.) P. Karst."
family: Thelephoraceae
order: Thelephorales
synonyms: []
commonNames:
  en: [Mealy Tooth]
  fr: [Hydne ferrugineux]
  it: []
  de: [Rotbrauner Korkstacheling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 242
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Spongy and corky, with no food value."
  fr: "Spongieux et subéreux, sans valeur alimentaire."
description:
  en: >-
    Young caps are velvety white cushions that ooze blood-red drops in damp weather. They spread to 3 to 10 cm, becoming lumpy and rusty brown from the centre. The spines turn from whitish to red-brown. The flesh is red-brown, spongy above and corky below, with a smell of flour and no peppery heat. It grows in poor, dry pine and spruce woods in late summer and autumn.
  fr: >-
    Les jeunes chapeaux sont des coussins blancs et veloutés, qui exsudent des gouttes rouge sang par temps humide. Ils s’étalent sur 3 à 10 cm, bosselés, et deviennent brun rouille à partir du centre. Les aiguillons passent du blanchâtre au brun-rouge. La chair brun-rouge, spongieuse dessus et subéreuse dessous, sent la farine et n’est pas âcre. Il pousse dans les pinèdes et pessières pauvres et sèches, en fin d’été et en automne.
summary:
  en: ["Velvety white cap turning rusty", "Red drops when young", "Spongy, red-brown flesh"]
  fr: ["Chapeau blanc velouté, puis rouille", "Gouttes rouges dans la jeunesse", "Chair spongieuse brun-rouge"]
lookAlikes:
  - id: hydnellum-peckii
    distinguishingFeature:
      en: "A cap that becomes radially ridged and scaly, with clamped hyphae under the microscope."
      fr: "Un chapeau devenant ridé et écailleux, et des hyphes bouclées au microscope."
    reverseFeature:
      en: "A cap that stays felty and spongy, with no clamps under the microscope."
      fr: "Un chapeau restant feutré et spongieux, sans boucles au microscope."
traits:
  hymenophore: [spines]
  cap-color: [white, dark-brown, light-brown, red, pink]
  host-tree: [pine, spruce]
  flesh-color: [brown, orange-red]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [woody, leathery]
  growth-form: [cap-and-stem]
  cap-surface: [dry, hairy]
  stipe-position: [central]
morphology: { form: stipitate-polypore, shape: flat, width: 7, thickness: 1.5, colors: ['#7c4630', '#a87458', '#dcc8b4'], marginColor: '#eee6d8', waviness: 0.7, surface: velvety, stipe: { length: 3, width: 1.8, color: '#74442e' }, hymenophore: { kind: spines, color: '#a07c68', dropletColor: '#9c1c20' }, flesh: { color: '#88503a' } }
