id: cyathus-olla
edition: full
sciName: Cyathus olla
authority: "(Batsch) Pers."
family: Agaricaceae
order: Agaricales
synonyms: [Cyathus campanulatus, Cyathus vernicosus]
commonNames:
  en: ["Field Bird's Nest"]
  fr: [Cyathe en vase, Cyathus en forme de pot]
  it: []
  de: [Bleigrauer Topf-Teuerling, Topfteuerling, Bleigrauer Teuerling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 350
fruitingMonths: [1, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Far too small and leathery to eat."
  fr: "Bien trop petit et coriace pour être mangé."
description:
  en: >-
    A little grey-brown vase, 10 to 15 mm tall, with a widely flared, wavy rim. The outside is finely felted and the inside smooth and silvery grey. It holds up to about ten grey, disc-shaped spore packets, each some 3 mm wide. It grows in groups on soil, straw and woody debris in gardens, fields and dunes, and the empty cups last for months.
  fr: >-
    Petit vase brun-gris, haut de 10 à 15 mm, à bord largement évasé et ondulé. L’extérieur est finement feutré, l’intérieur lisse et gris argenté. Il contient jusqu’à une dizaine de péridioles gris, discoïdes, larges d’environ 3 mm. Il vient en groupes sur la terre, la paille et les débris ligneux des jardins, des champs et des dunes ; les coupes vides persistent des mois.
summary:
  en: ["Small vase with a flared rim", "Smooth, silvery inside", "Large grey eggs"]
  fr: ["Petit vase à bord évasé", "Intérieur lisse, argenté", "Gros œufs gris"]
lookAlikes:
  - id: cyathus-striatus
    distinguishingFeature:
      en: "A shaggy brown outside and a fluted inside."
      fr: "Un extérieur brun hirsute et un intérieur cannelé."
    reverseFeature:
      en: "A finely felted outside and a smooth inside."
      fr: "Un extérieur finement feutré et un intérieur lisse."
traits:
  hymenophore: [enclosed, smooth]
  cap-color: [gray, light-brown]
  host-tree: [grassland, other-broadleaf]
  flesh-color: [gray, white]
  cap-diameter: [under-6]
  substrate: [soil, wood]
  clustering: [single, tufted]
  flesh-texture: [leathery]
  growth-form: [cup]
morphology: { form: nest, height: 1.3, width: 1.2, outerColor: '#9c8c70', innerColor: '#9c9a94', eggColor: '#7c766a' }
