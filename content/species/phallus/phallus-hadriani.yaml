id: phallus-hadriani
edition: full
sciName: Phallus hadriani
authority: "Vent."
family: Phallaceae
order: Phallales
synonyms: [Hymenophallus hadriani, Phallus arenarius, Phallus clusianus, Phallus imperialis, Phallus iosmus]
commonNames:
  en: [Sand Stinkhorn, Purple-egg Stinkhorn, Dune stinkhorn]
  fr: [Satyre des dunes]
  it: []
  de: [Dünen-Stinkmorchel]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 82
fruitingMonths: [4, 5, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "One list accepts the egg stage with reservations. It belongs to fragile dunes and should be left."
  fr: "Une liste admet l’œuf avec réserves. Hôte de dunes fragiles, il est à laisser en place."
description:
  en: >-
    The egg, half buried in sand, turns pink to violet in the air. From it rises a white, spongy, hollow stem 10 to 18 cm tall, with a honeycombed cap covered in olive slime and topped by a broad, often toothed disc. The smell is sickly but weaker than the common stinkhorn’s. It grows among marram grass on coastal dunes, rarely on sandy ground inland, mainly in autumn.
  fr: >-
    L’œuf, à demi enfoui dans le sable, devient rose à violet à l’air. Il en sort un pied blanc, spongieux et creux, de 10 à 18 cm, dont le chapeau alvéolé, couvert de gléba olive, se termine par un large disque souvent denté. L’odeur, écœurante, est moins forte que celle du satyre puant. Il pousse parmi les oyats des dunes littorales, rarement dans l’intérieur, surtout en automne.
summary:
  en: ["Pink to violet egg", "Honeycombed cap with olive slime", "In sand dunes"]
  fr: ["Œuf rose à violet", "Chapeau alvéolé à gléba olive", "Dans le sable des dunes"]
lookAlikes:
  - id: phallus-impudicus
    distinguishingFeature:
      en: "A white egg, in woods and gardens."
      fr: "Un œuf blanc, dans les bois et les jardins."
    reverseFeature:
      en: "A pink-violet egg, in dunes."
      fr: "Un œuf rose violacé, dans les dunes."
traits:
  hymenophore: [pitted, enclosed, smooth]
  cap-color: [olive, white, pink, purple]
  host-tree: [grassland]
  flesh-color: [white]
  cap-diameter: [over-12, 6-to-12, under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle, gelatinous, fleshy]
  growth-form: [stinkhorn]
morphology: { form: stinkhorn, ground: sand, shape: capped, height: 14, width: 2.8, color: '#eee9da', eggColor: '#c498a8' }
