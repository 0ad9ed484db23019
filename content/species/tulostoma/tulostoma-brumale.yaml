id: tulostoma-brumale
edition: full
sciName: Tulostoma brumale
authority: "Pers."
family: Agaricaceae
order: Agaricales
synonyms: [Tulostoma mammosum, Tulostoma pallidum, Tulostoma pedunculatum]
commonNames:
  en: [Winter Stalkball, Winter Stalk-puffball]
  fr: [Tulostome des brumes]
  it: []
  de: [Zitzen-Stielbovist, Winter-Stielbovist]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets, wikidata]
franceRecordCount: 708
fruitingMonths: [1, 2, 3, 4, 5, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Dry, papery and filled with powder."
  fr: "Sec, parcheminé et rempli de poudre."
description:
  en: >-
    A pea-sized, whitish to ochre ball, about 1 cm across, on a thin, stiff stalk 2 to 5 cm long that is partly buried. The spores escape through a tiny tube at the top, ringed by a brown halo. The inside is rusty powder. It grows among moss on dunes, dry chalky turf and old walls, from autumn through winter. Close relatives need a microscope.
  fr: >-
    Boule blanchâtre à ochracée d’environ 1 cm, grosse comme un pois, sur un pied grêle et rigide de 2 à 5 cm, en partie enterré. Les spores sortent par un minuscule tube apical, cerné d’une auréole brune. L’intérieur est une poudre rouille. Il pousse parmi les mousses des dunes, des pelouses calcaires sèches et des vieux murs, en automne et en hiver. Les espèces voisines se séparent au microscope.
summary:
  en: ["Pea-sized ball on a thin stalk", "Tiny mouth with a brown halo", "In dunes and dry turf"]
  fr: ["Boule de la taille d’un pois sur un pied grêle", "Petit orifice auréolé de brun", "Dunes et pelouses sèches"]
lookAlikes:
  - id: lycoperdon-lividum
    distinguishingFeature:
      en: "A pear shape with no thin stalk."
      fr: "Une forme de poire, sans pied grêle."
    reverseFeature:
      en: "A thin, woody stalk and a tubular mouth."
      fr: "Un pied grêle, ligneux, et un orifice tubulaire."
traits:
  hymenophore: [enclosed]
  cap-color: [white, light-brown, gray]
  host-tree: [grassland]
  flesh-color: [brown, white]
  cap-diameter: [under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [leathery]
  growth-form: [ball]
morphology: { form: ball, shape: stalked, height: 4, width: 1, colors: ['#a48c68', '#dcd0b4', '#d4c4a2'], matureColor: '#a8703c', flesh: { color: '#d8bc8c' } }
