id: mutinus-caninus
edition: full
sciName: Mutinus caninus
authority: "(Huds.) Fr."
family: Phallaceae
order: Phallales
synonyms: [Phallus caninus, Phallus inodorus]
commonNames:
  en: [Dog Stinkhorn]
  fr: [Satyre des chiens, Satyre du chien, Phallus de chien]
  it: []
  de: [Gewöhnliche Hundsrute, Hundsrute, Gemeine Hundsrute]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 769
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Slight, slimy and of no food value."
  fr: "Grêle, visqueux et sans valeur alimentaire."
description:
  en: >-
    A slender, spongy, hollow stem, 6 to 12 cm tall and about 1 cm thick, whitish to pale orange, rises from a small, elongated egg. There is no separate cap: the pointed tip is coated in olive slime, and shows orange-red once flies have cleaned it. The smell is fairly weak. It grows in leaf litter and beside rotten stumps in summer and autumn.
  fr: >-
    Un pied grêle, spongieux et creux, haut de 6 à 12 cm pour environ 1 cm d’épaisseur, blanchâtre à orangé pâle, sort d’un petit œuf allongé. Il n’y a pas de chapeau distinct : la pointe, enduite de gléba olive, apparaît rouge orangé une fois nettoyée par les mouches. L’odeur est assez faible. Il pousse dans la litière et près des souches pourries, en été et en automne.
summary:
  en: ["Slender, spongy stem", "Orange tip under olive slime", "No separate cap"]
  fr: ["Pied grêle et spongieux", "Pointe orange sous une gléba olive", "Pas de chapeau distinct"]
lookAlikes:
  - id: phallus-impudicus
    distinguishingFeature:
      en: "A much stouter stem, a honeycombed cap and an overpowering smell."
      fr: "Un pied bien plus fort, un chapeau alvéolé et une odeur envahissante."
    reverseFeature:
      en: "A thin stem with an orange tip and no cap."
      fr: "Un pied fin à pointe orange, sans chapeau."
traits:
  hymenophore: [enclosed, smooth]
  cap-color: [orange, white, olive]
  host-tree: [beech, oak, hornbeam, spruce, other-broadleaf]
  flesh-color: [white]
  cap-diameter: [6-to-12, under-6]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [brittle, gelatinous, fleshy]
  growth-form: [stinkhorn]
morphology: { form: stinkhorn, shape: tapered, height: 10, width: 1.1, color: '#ecd9b4', tipColor: '#d2602e', eggColor: '#e9e0ca' }
