id: lycoperdon-umbrinum
edition: full
sciName: Lycoperdon umbrinum
authority: "Pers."
family: Lycoperdaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Umber-brown Puffball, Umber puffball]
  fr: [Vesse de loup couleur brun d'ombre]
  it: []
  de: [Bräunlicher Stäubling, Brauner Stäubling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 619
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "A single list rates it edible, which is not enough to recommend it."
  fr: "Une seule liste la donne comestible, ce qui ne suffit pas pour la conseiller."
description:
  en: >-
    A pear-shaped puffball, 2 to 5 cm across, with fine, dark brown spines about 1 mm long. The shiny, yellowish-brown skin shows between them, and no net pattern is left when they fall. The white interior turns to olive or yellow-brown powder. It grows in groups on needle litter, chiefly under spruce on acid soil, in summer and autumn. A microscope is needed for certainty.
  fr: >-
    Vesse en poire de 2 à 5 cm, à fins aiguillons brun sombre d’environ 1 mm. La peau, brun jaunâtre et luisante, apparaît entre eux, et leur chute ne laisse pas de réseau. La gléba blanche devient une poudre olive à brun-jaune. Elle vient en groupes sur les aiguilles, surtout sous les épicéas en sol acide, en été et en automne. Le microscope est nécessaire pour conclure.
summary:
  en: ["Fine dark spines on a yellowish skin", "No net pattern", "Under spruce"]
  fr: ["Fins aiguillons sombres sur peau jaunâtre", "Pas de réseau", "Sous les épicéas"]
lookAlikes:
  - id: lycoperdon-nigrescens
    distinguishingFeature:
      en: "Coarser spines that leave a net pattern."
      fr: "Des aiguillons plus forts qui laissent un réseau."
    reverseFeature:
      en: "Fine spines that leave a smooth skin."
      fr: "De fins aiguillons qui laissent la peau lisse."
traits:
  hymenophore: [enclosed]
  cap-color: [dark-brown, light-brown]
  host-tree: [spruce, pine, beech]
  flesh-color: [white, yellow, brown]
  cap-diameter: [under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [ball]
morphology: { form: ball, shape: pear, height: 4.5, width: 3.6, colors: ['#cdb78a', '#a07c48'], ornament: granules, ornamentColor: '#4e3624', matureColor: '#7c6636', flesh: { color: '#f2eee2' } }
