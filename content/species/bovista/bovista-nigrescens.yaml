id: bovista-nigrescens
edition: full
sciName: Bovista nigrescens
authority: "Pers."
family: Lycoperdaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Brown Puffball, Dusty Puffball]
  fr: [Boviste noircissant, Boviste noircissante]
  it: []
  de: [Schwärzender Bovist]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 116
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Eaten cooked when young and entirely white inside. Slice it first, and discard any that shows colour or the outline of a mushroom."
  fr: "Se mange cuite, jeune et entièrement blanche dedans. Tranchez-la d’abord et jetez tout exemplaire coloré ou montrant l’ébauche d’un champignon."
description:
  en: >-
    A stemless ball, 3 to 6 cm across or a little more, smooth and white at first. The outer layer wears away to leave a shiny, parchment-like skin, dark brown to black, with a wide, ragged opening. The white interior ripens to purple-brown powder and has no sterile base. It grows in pastures, especially in the uplands, in summer and autumn; dry balls last through the winter.
  fr: >-
    Boule sans pied de 3 à 6 cm, parfois davantage, d’abord lisse et blanche. La couche externe disparaît et laisse une peau parcheminée, luisante, brun sombre à noire, largement déchirée au sommet. La gléba blanche, sans base stérile, mûrit en une poudre brun pourpré. Elle vient dans les pâturages, surtout en montagne, en été et en automne ; les boules sèches persistent tout l’hiver.
summary:
  en: ["Stemless white ball ripening shiny black-brown", "Purple-brown spore powder", "In upland pasture"]
  fr: ["Boule blanche sans pied, brun-noir luisant à maturité", "Poudre brun pourpré", "Dans les pâturages d’altitude"]
lookAlikes:
  - id: scleroderma-bovista
    distinguishingFeature:
      en: "A firm, heavy, brownish ball on a tuft of cords, soon blackish inside."
      fr: "Une boule brunâtre, ferme et lourde, sur une touffe de cordons, vite noirâtre dedans."
    reverseFeature:
      en: "A light ball, white outside and soft and white inside when young."
      fr: "Une boule légère, blanche dehors, tendre et blanche dedans à l’état jeune."
  - id: amanita-phalloides
    distinguishingFeature:
      en: "In the egg stage, the outline of a cap, gills and stem when cut."
      fr: "Au stade d’œuf, l’ébauche d’un chapeau, de lames et d’un pied à la coupe."
    reverseFeature:
      en: "A uniform interior with no outline of a mushroom."
      fr: "Un intérieur homogène, sans ébauche de champignon."
traits:
  hymenophore: [enclosed]
  cap-color: [white, dark-brown, black]
  host-tree: [grassland]
  flesh-color: [white, yellow, brown, purple]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [ball]
morphology: { form: ball, shape: round, height: 4.2, width: 5, colors: ['#d8cfba', '#ece6d6'], matureColor: '#4c3634', flesh: { color: '#f2eee2' } }
