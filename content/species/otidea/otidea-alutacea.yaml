id: otidea-alutacea
edition: full
sciName: Otidea alutacea
authority: "(Pers.) Massee"
family: Pyronemataceae
order: Pezizales
synonyms: []
commonNames:
  en: [Tan Ear]
  fr: [Oreille alutacée, Otidée couleur de cuir]
  it: []
  de: [Eingeschnittener Öhrling, Ledergelber Öhrling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets]
franceRecordCount: 358
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Thin, brittle and listed as inedible."
  fr: "Mince, cassante et donnée pour non comestible."
description:
  en: >-
    A tan to greyish-beige cup, 2 to 6 cm tall, split down one side with the edges rolled in, and cut off level at the top rather than drawn into a point. The inside is slightly darker, without pink or orange. The flesh is thin and brittle. It grows in clusters on woodland soil in late summer and autumn. The name covers several species that need a microscope.
  fr: >-
    Coupe fauve clair à beige grisâtre, haute de 2 à 6 cm, fendue sur un côté, à bords enroulés, et tronquée au sommet plutôt qu’étirée en pointe. L’intérieur est un peu plus sombre, sans rose ni orangé. Chair mince et cassante. Elle pousse en touffes sur le sol des bois, en fin d’été et en automne. Ce nom couvre plusieurs espèces, qui demandent le microscope.
summary:
  en: ["Beige cup split down one side", "Level top", "In clusters on soil"]
  fr: ["Coupe beige fendue d’un côté", "Sommet tronqué", "En touffes au sol"]
lookAlikes:
  - id: otidea-onotica
    distinguishingFeature:
      en: "Taller, pointed, yellow ears flushed pink inside."
      fr: "Des oreilles plus hautes, pointues, jaunes, rosées dedans."
    reverseFeature:
      en: "Dull beige cups with a level top."
      fr: "Des coupes beige terne, tronquées."
  - id: otidea-bufonia
    distinguishingFeature:
      en: "Dark brown cups."
      fr: "Des coupes brun sombre."
    reverseFeature:
      en: "Pale tan cups."
      fr: "Des coupes fauve clair."
traits:
  hymenophore: [smooth]
  cap-color: [light-brown, gray]
  host-tree: [oak, beech, hornbeam, spruce]
  flesh-color: [white, brown]
  cap-diameter: [under-6]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [brittle]
  growth-form: [cup]
morphology: { form: cup, shape: split, width: 3.5, innerColor: '#a88c64', outerColor: '#c8b48c', flesh: { color: '#dccfb0' } }
