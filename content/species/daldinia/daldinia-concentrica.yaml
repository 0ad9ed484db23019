id: daldinia-concentrica
edition: full
sciName: Daldinia concentrica
authority: "(Bolton) Ces. & De Not."
family: Hypoxylaceae
order: Xylariales
synonyms: [Hypoxylon concentricum, Sphaeria concentrica]
commonNames:
  en: ["King Alfred’s Cakes", "Cramp Balls"]
  fr: [Daldinie concentrique, Daldinia concentrique]
  it: []
  de: [Kohliger Kugelpilz]
  es: []
references: [dgfm-taxref, fongibase, fungid, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 936
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "As hard and dry as charcoal."
  fr: "Dure et sèche comme du charbon de bois."
description:
  en: >-
    Hard, rounded cushions, 2 to 7 cm across, are reddish brown at first, then black and slightly shiny, like burnt buns. Cut open, they show concentric silver-grey and black bands. Ripe ones coat the surrounding bark with sooty spores and become light and brittle. They persist all year on dead trunks and branches, nearly always of ash; those on other trees are often related species.
  fr: >-
    Coussins durs et arrondis, de 2 à 7 cm, d’abord brun rougeâtre, puis noirs et un peu luisants, comme des petits pains brûlés. La coupe révèle des zones concentriques gris argenté et noires. Mûrs, ils poudrent l’écorce de spores fuligineuses et deviennent légers et friables. Ils persistent toute l’année sur le bois mort, presque toujours de frêne ; sur d’autres essences, il s’agit souvent d’espèces voisines.
summary:
  en: ["Hard, brown to black ball", "Concentric silver bands inside", "On dead ash"]
  fr: ["Boule dure, brune à noire", "Zones concentriques argentées à la coupe", "Sur frêne mort"]
lookAlikes:
  - id: xylaria-polymorpha
    distinguishingFeature:
      en: "Upright fingers, white inside."
      fr: "Des doigts dressés, blancs dedans."
    reverseFeature:
      en: "A rounded cushion, banded grey and black inside."
      fr: "Un coussin arrondi, zoné de gris et de noir dedans."
traits:
  hymenophore: [smooth, enclosed]
  cap-color: [black, dark-brown]
  host-tree: [other-broadleaf, beech, alder, birch]
  flesh-color: [gray]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [woody]
  growth-form: [cushion, ball]
morphology: { form: cushion, shape: ball, width: 5, colors: ['#2c2624', '#553a30'], gloss: 0.25, flesh: { color: '#2c2826', zoneColor: '#9c9892' } }
