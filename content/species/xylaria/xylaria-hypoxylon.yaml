id: xylaria-hypoxylon
edition: full
sciName: Xylaria hypoxylon
authority: "(L.) Grev."
family: Xylariaceae
order: Xylariales
synonyms: []
commonNames:
  en: [Candlesnuff Fungus]
  fr: [Xylaire du bois]
  it: []
  de: [Geweihförmige Holzkeule]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 3471
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Thin and as tough as cork."
  fr: "Mince et coriace comme du liège."
description:
  en: >-
    Tough, upright straps, 2 to 6 cm tall, are black and hairy at the base and usually flattened and forked like antlers above. The tips are powdered white with asexual spores, like a snuffed wick; later they turn black and pimpled. The flesh is white. It is very common all year on stumps and dead branches of broadleaved trees, and most visible in autumn and winter.
  fr: >-
    Lanières dressées et coriaces, hautes de 2 à 6 cm, noires et velues à la base, d’ordinaire aplaties et fourchues en bois de cerf. Les extrémités, poudrées de conidies blanches comme une mèche éteinte, deviennent ensuite noires et verruqueuses. La chair est blanche. Très commune toute l’année sur les souches et branches mortes de feuillus, elle se remarque surtout en automne et en hiver.
summary:
  en: ["Small black antlers", "Powdery white tips", "On broadleaved stumps"]
  fr: ["Petits bois de cerf noirs", "Pointes poudrées de blanc", "Sur souches de feuillus"]
lookAlikes:
  - id: xylaria-longipes
    distinguishingFeature:
      en: "Unbranched, rounded black clubs."
      fr: "Des massues noires arrondies, non ramifiées."
    reverseFeature:
      en: "Flat, forked straps with white tips."
      fr: "Des lanières plates et fourchues, à pointes blanches."
traits:
  hymenophore: [smooth]
  cap-color: [black, white, gray]
  host-tree: [beech, oak, hornbeam, birch, other-broadleaf, alder]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [leathery, woody]
  growth-form: [coral, club]
  coral-branching: [branches]
morphology: { form: coral, shape: flattened, height: 5, width: 1.8, colors: ['#24211f', '#2e2b29', '#8c8a86'], tipColor: '#ecebe4', flesh: { color: '#eee8d8' } }
