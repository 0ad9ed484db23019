id: chroogomphus-rutilus
edition: full
sciName: Chroogomphus rutilus
authority: "(Schaeff.) O.K. Mill."
family: Gomphidiaceae
order: Boletales
synonyms: [Gomphidius rutilus, Chroogomphus corallinus, Gomphidius viscidus]
commonNames:
  en: ["Copper Spike"]
  fr: [Gomphide visqueux, Gomphide cuivré, Gomphide rutilant]
  it: []
  de: [Kupferroter Gelbfuß]
  es: ["Pata de perdiz"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 832
fruitingMonths: [8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked, when it turns violet; of modest quality. Deadly webcaps have similar colours."
  fr: "Comestible moyen, qui devient violet à la cuisson. Des cortinaires mortels ont des couleurs voisines."
description:
  en: >-
    The coppery to wine-brown cap, 3 to 10 cm wide, usually has a pointed boss and is sticky in the wet, shiny when dry. Thick, widely spaced gills run down the stem and darken from ochre to purplish black. The flesh is orange, deep yellow in the tapering stem base. It grows only with pines, from late summer to autumn.
  fr: >-
    Chapeau de 3 à 10 cm, cuivré à brun vineux, d’ordinaire à mamelon pointu, visqueux par temps humide et luisant au sec. Lames épaisses, espacées et décurrentes, ocre puis noir pourpré. Chair orangée, jaune vif à la base du pied, qui est atténuée. Strictement lié aux pins, de la fin de l’été à l’automne.
summary:
  en: ["Coppery cap with a pointed boss", "Thick dark gills running down the stem", "Under pines"]
  fr: ["Chapeau cuivré à mamelon pointu", "Lames épaisses, sombres, décurrentes", "Sous les pins"]
lookAlikes:
  - id: chroogomphus-helveticus
    distinguishingFeature:
      en: "A dry, felted orange cap, under mountain conifers."
      fr: "Un chapeau orangé, sec et feutré, sous conifères de montagne."
    reverseFeature:
      en: "A smooth, sticky, copper-brown cap."
      fr: "Un chapeau brun cuivré, lisse et visqueux."
  - id: gomphidius-glutinosus
    distinguishingFeature:
      en: "A thick slime coat, white flesh and whitish young gills."
      fr: "Un épais mucus, une chair blanche et des lames d’abord blanchâtres."
    reverseFeature:
      en: "Orange flesh and a pointed cap."
      fr: "Une chair orangée et un chapeau pointu."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, dark-brown, red, orange, gray]
  host-tree: [pine]
  flesh-color: [orange-red, yellow]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-ring: [cobweb, absent]
  stipe-color: [orange, brown, yellow, red]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, black, gray, yellow, purple]
  gill-attachment: [decurrent]
  gill-spacing: [distant]
  cap-shape: [umbonate, bell, convex]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth, banded]
  smell: [mild]
  spore-print: [black]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 6.5, colors: ['#85472f', '#9c6244', '#a87856'], features: [viscid] }
  hymenophore: { color: '#6e5450', attachment: decurrent, spacing: distant }
  stipe: { height: 8, width: 1.3, colors: ['#b98654', '#b0703e', '#d2a03c'], shape: tapering, ring: zone, ringColor: '#7c5644' }
  flesh: { color: '#e0a66c', baseColor: '#e0b02e' }
