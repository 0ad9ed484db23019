id: hydnellum-concrescens
edition: full
sciName: Hydnellum concrescens
authority: "(Pers.) Banker"
family: Thelephoraceae
order: Thelephorales
synonyms: [Hydnum concrescens, Calodon zonatus, Hydnum zonatum]
commonNames:
  en: [Zoned Tooth]
  fr: [Hydnelle zoné, Hydne concrescent]
  it: []
  de: [Gezonter Korkstacheling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets]
franceRecordCount: 273
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Thin and corky; it cannot be eaten."
  fr: "Mince et subéreux, il est immangeable."
description:
  en: >-
    Thin, shallow funnels, 2 to 7 cm across, fuse into rosettes and engulf twigs as they grow. They are concentrically zoned in pinkish and rusty brown, radially ridged, and pale at the edge. Short red-brown spines run down the stem. The corky, brown flesh smells of flour. It grows on mossy banks under oak, chestnut, beech or conifers in autumn; close relatives need a microscope.
  fr: >-
    De minces entonnoirs de 2 à 7 cm se soudent en rosettes et englobent les brindilles en grandissant. Zonés de brun rosé et de rouille, ridés radialement, ils sont pâles au bord. De courts aiguillons brun-rouge descendent sur le pied. La chair brune, subéreuse, sent la farine. Il pousse en automne sur les talus moussus, sous chênes, châtaigniers, hêtres ou conifères ; les espèces voisines demandent le microscope.
summary:
  en: ["Thin, fused, zoned brown caps", "Red-brown spines", "Corky flesh"]
  fr: ["Minces chapeaux bruns, zonés et soudés", "Aiguillons brun-rouge", "Chair subéreuse"]
lookAlikes:
  - id: coltricia-perennis
    distinguishingFeature:
      en: "Pores under the cap."
      fr: "Des pores sous le chapeau."
    reverseFeature:
      en: "Spines under the cap."
      fr: "Des aiguillons sous le chapeau."
traits:
  hymenophore: [spines]
  cap-color: [dark-brown, light-brown, pink, red]
  host-tree: [oak, chestnut, beech, spruce, pine]
  flesh-color: [brown]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [leathery, woody]
  growth-form: [cap-and-stem]
  cap-surface: [zoned, fibrous]
  stipe-position: [central]
morphology: { form: stipitate-polypore, shape: funnel, width: 5, thickness: 0.3, colors: ['#583426', '#8c5840', '#b08468'], marginColor: '#e0ccbc', zones: 0.9, waviness: 0.8, surface: fibrous, stipe: { length: 2.5, width: 0.8, color: '#6c4230' }, hymenophore: { kind: spines, color: '#80523e' }, flesh: { color: '#7c4e38' } }
