id: inocybe-whitei
edition: full
sciName: Inocybe whitei
authority: "(Berk. & Broome) Sacc."
family: Inocybaceae
order: Agaricales
synonyms: [Inocybe pudica, Inocybe armeniaca, Inocybe flavidolilacina, Inocybe rubescens]
commonNames:
  en: ["Blushing Fibrecap"]
  fr: [Inocybe pudique]
  it: []
  de: ["Weißrosa Risspilz", "Weißroter Risspilz"]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 257
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Rich in muscarine, which acts within 2 hours. Severe poisoning is possible: the Danish list rates it deadly."
  fr: "Riche en muscarine, qui agit dans les 2 heures. Une intoxication grave est possible : la liste danoise le classe mortel."
description:
  en: >-
    At first pure white and silky, this fibrecap slowly blushes salmon pink to orange-red in patches on cap, gills and stem. The cap, 2 to 5 cm wide, is conical and then bossed. The gills end clay brown, the young stem has a cobweb veil and the smell is spermatic. It grows in troops in autumn, mainly under pine and spruce.
  fr: >-
    D’abord blanc pur et soyeux, cet inocybe se tache lentement de rose saumon à rouge orangé sur le chapeau, les lames et le pied. Chapeau de 2 à 5 cm, conique puis mamelonné. Lames finalement argile ; pied cortiné dans la jeunesse ; odeur spermatique. En troupes à l’automne, principalement sous pins et épicéas.
summary:
  en: ["Silky white cap blushing salmon", "Clay-brown gills", "Mostly under conifers"]
  fr: ["Chapeau blanc soyeux taché de saumon", "Lames argile", "Surtout sous conifères"]
lookAlikes:
  - id: inocybe-geophylla
    distinguishingFeature:
      en: "A white or lilac cap that never reddens."
      fr: "Un chapeau blanc ou lilas, jamais rougissant."
    reverseFeature:
      en: "Salmon-red stains with age."
      fr: "Des taches rouge saumon avec l’âge."
traits:
  hymenophore: [gills]
  flesh-color-change: [none, pink-red]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [white, pink, orange, red]
  host-tree: [pine, spruce, beech, oak, birch]
  flesh-color: [white, orange-red]
  cap-surface: [fibrous, dry]
  cap-diameter: [under-6]
  stipe-ring: [absent, cobweb]
  stipe-color: [white, red, orange]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, white, gray, pink]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [umbonate, bell, convex]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [foul]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3.4, colors: ['#e6c8ac', '#eee6d8'], mottle: '#dc9272' }
  hymenophore: { color: '#b89e84', attachment: notched, spacing: crowded }
  stipe: { height: 5, width: 0.55, colors: ['#efe9de', '#e6bca4'] }
