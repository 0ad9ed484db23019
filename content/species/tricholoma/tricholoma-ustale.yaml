id: tricholoma-ustale
edition: full
sciName: Tricholoma ustale
authority: "(Fr.) P. Kumm."
family: Tricholomataceae
order: Agaricales
synonyms: []
commonNames:
  en: [Burnt Knight]
  fr: [Tricholome brûlé]
  it: []
  de: [Brandiger Ritterling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 880
fruitingMonths: [9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Causes vomiting and diarrhoea within a few hours. Poisonings under this name are frequent in Japan, where they are attributed to ustalic acid."
  fr: "Cause vomissements et diarrhées en quelques heures. Les intoxications rapportées sous ce nom sont fréquentes au Japon, où on les attribue à l’acide ustalique."
description:
  en: >-
    The smooth, sticky chestnut cap, 4 to 10 cm wide, blackens with age as though scorched. Its cream, notched gills develop rusty then blackish spots. The fibrous stem is pale above and shades gradually to red-brown below, with no sharp boundary. The whitish flesh browns slightly when cut and has hardly any smell. It is a typical autumn species of beech woods.
  fr: >-
    Chapeau de 4 à 10 cm, lisse et visqueux, châtain, noircissant avec l’âge comme s’il avait brûlé. Lames crème, échancrées, piquées de rouille puis de noirâtre. Le pied, fibrilleux, pâle en haut, passe graduellement au brun-roux, sans limite nette. Chair blanchâtre, roussissant un peu à la coupe, presque inodore. Espèce automnale typique des hêtraies.
summary:
  en: ["Sticky chestnut cap that blackens", "No mealy smell", "Under beech"]
  fr: ["Chapeau châtain visqueux, noircissant", "Pas d’odeur de farine", "Sous les hêtres"]
lookAlikes:
  - id: tricholoma-ustaloides
    distinguishingFeature:
      en: "A strong mealy smell and a sharply defined white zone at the stem top."
      fr: "Une forte odeur de farine et une zone blanche nette au sommet du pied."
    reverseFeature:
      en: "Little smell, and a stem that darkens gradually downwards."
      fr: "Une odeur faible et un pied fonçant graduellement vers le bas."
  - id: tricholoma-fulvum
    distinguishingFeature:
      en: "Yellow gills and yellow stem flesh, under birch."
      fr: "Des lames jaunes et un pied à chair jaune, sous bouleaux."
    reverseFeature:
      en: "Cream gills and whitish flesh, under beech."
      fr: "Des lames crème et une chair blanchâtre, sous hêtres."
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown, red, orange, black]
  host-tree: [beech, hornbeam, oak]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  gill-color: [white, brown, yellow]
  gill-spacing: [crowded, distant]
  smell: [mild]
  stipe-color: [brown, white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  gill-attachment: [attached]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10, 3-to-10]
  stipe-position: [central]
  flesh-color: [white, brown]
  flesh-color-change: [none, pink-red]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7, colors: ['#54301e','#84492a','#a8703f'], features: [viscid] }
  hymenophore: { color: '#e4d6b8', attachment: notched, spots: '#8e5634' }
  stipe: { height: 6.5, width: 1.3, colors: ['#e6dac2','#c29c74','#96623e'], fibrils: '#8c5a38' }
