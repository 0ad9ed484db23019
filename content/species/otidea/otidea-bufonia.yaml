id: otidea-bufonia
edition: full
sciName: Otidea bufonia
authority: "(Pers.) Boud."
family: Pyronemataceae
order: Pezizales
synonyms: [Otidea grandis, Otidea umbrina]
commonNames:
  en: [Toad's Ear]
  fr: [Otidée peau de crapaud]
  it: []
  de: ["Kröten-Öhrling"]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 269
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "The lists consulted give it no rating. Do not eat it."
  fr: "Les listes consultées ne l’évaluent pas. Ne la consommez pas."
description:
  en: >-
    Dark brown cups, 2 to 6 cm across, are split down one side and often contorted by their neighbours. The inside is smooth and deep brown, sometimes with an olive tinge; the outside is duller and finely warty. A short, felted base binds the litter. It grows in clusters under oak, beech and conifers in autumn, and needs a microscope to be separated from other dark species.
  fr: >-
    Coupes brun sombre de 2 à 6 cm, fendues sur un côté et souvent déformées par leurs voisines. L’intérieur est lisse, brun foncé, parfois nuancé d’olive ; l’extérieur, plus terne, est finement verruqueux. Une courte base feutrée agglomère la litière. Elle pousse en touffes sous chênes, hêtres et conifères, en automne, et ne se sépare des autres otidées sombres qu’au microscope.
summary:
  en: ["Dark brown cup split down one side", "Finely warty outside", "Clustered in woodland litter"]
  fr: ["Coupe brun sombre fendue d’un côté", "Extérieur finement verruqueux", "En touffes dans la litière"]
lookAlikes:
  - id: legaliana-badia
    distinguishingFeature:
      en: "An entire cup, not split down one side."
      fr: "Une coupe entière, non fendue sur le côté."
    reverseFeature:
      en: "A cup slit to the base on one side."
      fr: "Une coupe fendue d’un côté jusqu’à la base."
traits:
  hymenophore: [smooth]
  cap-color: [dark-brown]
  host-tree: [oak, beech, spruce, pine, birch]
  flesh-color: [brown]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [brittle]
  growth-form: [cup]
morphology: { form: cup, shape: split, width: 4, innerColor: '#4c3626', outerColor: '#664c36', waviness: 0.6, flesh: { color: '#a08868' } }
