id: russula-badia
edition: full
sciName: Russula badia
authority: "Quél."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Burning Brittlegill]
  fr: [Russule perfide, Russule baie, Russule très âcre]
  it: []
  de: [Zedernholz-Täubling, Heimtückischer Täubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 521
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Intensely acrid and irritant; it can cause vomiting and diarrhoea within a few hours."
  fr: "Extrêmement âcre et irritante, elle peut causer vomissements et diarrhées en quelques heures."
description:
  en: >-
    A sturdy species with a dark brownish-red to purple cap 6 to 12 cm wide, often blackish in the middle, sometimes a brighter carmine. The crowded gills ripen ochre and smell of cedar pencils when rubbed, at times only faintly. The firm white stem is usually touched with pink. Its flesh is among the most burning in the genus. It grows under spruce and pine on acid soil, chiefly in the mountains.
  fr: >-
    Espèce robuste, à chapeau de 6 à 12 cm, brun-rouge sombre à pourpre, souvent noirâtre au centre, parfois d’un carmin plus vif. Les lames, serrées, deviennent ocre et sentent plus ou moins nettement le bois de cèdre au froissement. Le pied, blanc et ferme, est d’ordinaire touché de rose. Sa chair compte parmi les plus brûlantes du genre. Elle pousse sous épicéas et pins, sur sol acide, surtout en montagne.
summary:
  en: ["Dark brownish-red cap", "Ochre gills smelling of cedar wood", "Pink-flushed stem, under conifers"]
  fr: ["Chapeau brun-rouge sombre", "Lames ocre à odeur de cèdre", "Pied lavé de rose, sous conifères"]
lookAlikes:
  - id: russula-integra
    isExpertOnly: true
    distinguishingFeature:
      en: "A shiny, mostly brown cap, a white stem and no cedar smell; none of these alone rules out the poisonous species."
      fr: "Un chapeau luisant, surtout brun, un pied blanc et aucune odeur de cèdre ; aucun de ces caractères ne suffit à écarter l’espèce toxique."
    reverseFeature:
      en: "Rubbed gills smell of cedar, sometimes faintly; the stem is often pink but can be pure white."
      fr: "Des lames sentant le cèdre au froissement, parfois faiblement ; le pied, souvent rosé, peut être tout blanc."
  - id: russula-xerampelina
    isExpertOnly: true
    distinguishingFeature:
      en: "A shellfish smell and flesh that browns."
      fr: "Une odeur de crustacés et une chair brunissante."
    reverseFeature:
      en: "A cedar smell and flesh that stays white."
      fr: "Une odeur de cèdre et une chair immuable."
  - id: russula-vinosa
    isExpertOnly: true
    distinguishingFeature:
      en: "Flesh and stem that turn grey to black."
      fr: "Une chair et un pied qui grisonnent puis noircissent."
    reverseFeature:
      en: "Flesh that never greys."
      fr: "Une chair qui ne grisonne jamais."
  - id: russula-aurea
    isExpertOnly: true
    distinguishingFeature:
      en: "A red and gold cap, with bright yellow on the gill edges and under the skin."
      fr: "Un chapeau rouge et or, du jaune vif sur l’arête des lames et sous la cuticule."
    reverseFeature:
      en: "A dark brownish-red cap, ochre gills smelling of cedar wood, and often a pink-flushed stem."
      fr: "Un chapeau brun-rouge sombre, des lames ocre à odeur de cèdre et un pied souvent lavé de rose."
  - id: russula-decolorans
    isExpertOnly: true
    distinguishingFeature:
      en: "A coppery orange cap, and a white stem and flesh that turn grey."
      fr: "Un chapeau orangé cuivré, un pied et une chair blancs qui grisonnent."
    reverseFeature:
      en: "A dark brownish-red cap, ochre gills smelling of cedar wood, and often a pink-flushed stem."
      fr: "Un chapeau brun-rouge sombre, des lames ocre à odeur de cèdre et un pied souvent lavé de rose."
  - id: russula-mustelina
    isExpertOnly: true
    distinguishingFeature:
      en: "A smooth hazel-brown cap, cream gills and a hard stem with no pink or violet."
      fr: "Un chapeau lisse brun noisette, des lames crème et un pied dur, sans rose ni violet."
    reverseFeature:
      en: "A dark brownish-red cap, ochre gills smelling of cedar wood, and often a pink-flushed stem."
      fr: "Un chapeau brun-rouge sombre, des lames ocre à odeur de cèdre et un pied souvent lavé de rose."
  - id: russula-paludosa
    isExpertOnly: true
    distinguishingFeature:
      en: "A shiny, apple-red cap, often orange at the centre, a long stem and no cedar smell."
      fr: "Un chapeau brillant, rouge pomme, souvent orangé au centre, un long pied et aucune odeur de cèdre."
    reverseFeature:
      en: "A usually darker, duller cap and rubbed gills that smell of cedar, sometimes faintly; it too can be bright red, with butter-yellow gills, on peat."
      fr: "Un chapeau d’ordinaire plus sombre et plus mat, des lames sentant le cèdre au froissement, parfois faiblement ; elle aussi peut être rouge vif, à lames jaune beurre, sur tourbe."
  - id: russula-turci
    isExpertOnly: true
    distinguishingFeature:
      en: "A white stem smelling of iodine at the base."
      fr: "Un pied blanc à base sentant l’iode."
    reverseFeature:
      en: "A dark brownish-red cap, ochre gills smelling of cedar wood, and often a pink-flushed stem."
      fr: "Un chapeau brun-rouge sombre, des lames ocre à odeur de cèdre et un pied souvent lavé de rose."
  - id: russula-violeipes
    isExpertOnly: true
    distinguishingFeature:
      en: "A velvety cap, often partly yellow, greasy cream gills and a faint shellfish smell."
      fr: "Un chapeau velouté, souvent en partie jaune, des lames crème un peu grasses et une légère odeur de crustacés."
    reverseFeature:
      en: "A dark brownish-red cap, ochre gills smelling of cedar wood, and often a pink-flushed stem."
      fr: "Un chapeau brun-rouge sombre, des lames ocre à odeur de cèdre et un pied souvent lavé de rose."
traits:
  hymenophore: [gills]
  cap-color: [red, purple, dark-brown]
  host-tree: [spruce, pine]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-color: [white, red]
  stipe-width: [over-10]
  gill-color: [yellow, white]
  spore-print: [yellow]
  smell: [spicy, mild]
  cap-margin: [plain, striate]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 9, colors: ['#48181c', '#7c2428', '#943436'] }
  hymenophore: { color: '#e2c884', attachment: adnate, hasEqualGills: true }
  stipe: { height: 7, width: 2.2, colors: ['#f0ece0', '#e4b8b0'] }
