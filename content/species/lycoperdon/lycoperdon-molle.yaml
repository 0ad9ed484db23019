id: lycoperdon-molle
edition: full
sciName: Lycoperdon molle
authority: "Pers."
family: Lycoperdaceae
order: Agaricales
synonyms: []
commonNames:
  en: ["Soft Puffball"]
  fr: [Lycoperdon mou]
  it: []
  de: [Weicher Stäubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 442
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Listed as inedible, and hard to tell from other brown puffballs."
  fr: "Donnée pour non comestible, et difficile à distinguer des autres vesses brunes."
description:
  en: >-
    A milky-coffee to grey-brown puffball, 3 to 6 cm tall, shaped like a pear or a spinning top. Short, soft spines mixed with granules cover the skin and leave no pattern when they wear off. The white interior ripens to a chocolate-brown powder above a spongy base. It grows in broadleaved and conifer woods in late summer and autumn. Only a microscope confirms it.
  fr: >-
    Vesse café au lait à brun-gris, haute de 3 à 6 cm, en poire ou en toupie. De courts aiguillons mous, mêlés de granules, couvrent la peau et ne laissent aucun dessin en tombant. La gléba blanche mûrit en une poudre brun chocolat, au-dessus d’une base spongieuse. Elle pousse sous feuillus et conifères, en fin d’été et en automne. Seul le microscope permet de la confirmer.
summary:
  en: ["Milky-coffee pear", "Soft, short spines mixed with granules", "Chocolate-brown powder"]
  fr: ["Poire café au lait", "Courts aiguillons mous mêlés de granules", "Poudre brun chocolat"]
lookAlikes:
  - id: lycoperdon-umbrinum
    distinguishingFeature:
      en: "Darker spines on a shiny yellowish skin, and yellow-brown powder."
      fr: "Des aiguillons plus sombres sur une peau jaunâtre luisante, une poudre brun-jaune."
    reverseFeature:
      en: "Pale, soft spines with granules, and chocolate powder."
      fr: "Des aiguillons pâles et mous mêlés de granules, une poudre chocolat."
traits:
  hymenophore: [enclosed]
  cap-color: [light-brown, gray]
  host-tree: [beech, oak, spruce, pine, hornbeam]
  flesh-color: [white, yellow, brown]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [ball]
morphology: { form: ball, shape: pear, height: 5, width: 3.6, colors: ['#dcd0b8', '#b49e80'], ornament: granules, ornamentColor: '#98805e', matureColor: '#5e4634', flesh: { color: '#f2eee2' } }
