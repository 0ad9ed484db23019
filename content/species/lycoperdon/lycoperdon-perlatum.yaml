id: lycoperdon-perlatum
edition: full
sciName: Lycoperdon perlatum
authority: "Pers."
family: Lycoperdaceae
order: Agaricales
synonyms: [Lycoperdon gemmatum]
commonNames:
  en: ["Common Puffball", "Devil's snuffbox"]
  fr: [Vesse de loup perlée]
  it: [Vescia perlata]
  de: [Flaschen-Stäubling, Flaschenbovist]
  es: ["Bejín perlado", "Cuesco de lobo"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 4475
fruitingMonths: [7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked while pure white and uniform inside. Cut each one from top to bottom: the outline of a cap and gills means a young Amanita, which can kill."
  fr: "Comestible cuite tant que l’intérieur est uniformément blanc. Coupez chaque exemplaire de haut en bas : l’ébauche d’un chapeau et de lames trahit une jeune amanite, parfois mortelle."
description:
  en: >-
    A white, pear-shaped puffball, 3 to 8 cm tall, studded with conical warts that rub off and leave a net-like pattern. The inside is white and soft like marshmallow, above a spongy sterile base. With age the skin browns and the interior becomes olive powder, which escapes through a hole at the top. It is very common in groups on woodland soil in summer and autumn.
  fr: >-
    Vesse blanche en forme de poire, haute de 3 à 8 cm, perlée d’aiguillons coniques qui tombent au frottement en laissant un dessin en réseau. L’intérieur est blanc, tendre comme de la guimauve, au-dessus d’une base stérile spongieuse. Avec l’âge, la peau brunit et la gléba devient une poudre olive qui s’échappe par un orifice apical. Très commune en groupes sur le sol des bois, en été et en automne.
summary:
  en: ["White, pear-shaped ball", "Conical warts that leave a net pattern", "On woodland soil"]
  fr: ["Boule blanche en forme de poire", "Aiguillons coniques laissant un réseau", "Sur le sol des bois"]
lookAlikes:
  - id: apioperdon-pyriforme
    distinguishingFeature:
      en: "An almost smooth skin and white cords, in crowds on wood."
      fr: "Une peau presque lisse et des cordons blancs, en colonies sur le bois."
    reverseFeature:
      en: "Conical warts, on soil."
      fr: "Des aiguillons coniques, au sol."
traits:
  hymenophore: [enclosed]
  cap-color: [white, light-brown]
  host-tree: [beech, oak, spruce, pine, birch, hornbeam, chestnut, larch]
  flesh-color: [white, yellow, brown]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  growth-form: [ball]
morphology: { form: ball, shape: pear, height: 6, width: 4, colors: ['#ddd2b8', '#ebe3cf', '#d9c8a4'], ornament: warts, matureColor: '#77683c', flesh: { color: '#f2eee2' } }
