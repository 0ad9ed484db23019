id: macrotyphula-filiformis
edition: full
sciName: Macrotyphula filiformis
authority: "(Bull.) Paechn."
family: Typhulaceae
order: Agaricales
synonyms: [Macrotyphula juncea, Typhula filiformis, Clavaria juncea, Clavariadelphus junceus, Macrotyphula junceus]
commonNames:
  en: [Slender Club]
  fr: [Clavaire filiforme]
  it: []
  de: [Gewöhnliche Binsenkeule, Binsen-Röhrenkeule]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 423
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Thread-thin and unrated in the lists consulted."
  fr: "Fine comme un fil et non évaluée dans les listes consultées."
description:
  en: >-
    Upright, pale ochre threads, 3 to 10 cm tall and barely 1 to 2 mm thick, stiff at first and then drooping. The lower part is slightly darker and thinner, and is anchored to dead leaves by fine strands. The smell is faintly sour. Easily overlooked, it can stand in hundreds on the wet leaf litter of broadleaved woods in the second half of autumn.
  fr: >-
    Filaments dressés, ocre pâle, hauts de 3 à 10 cm pour à peine 1 à 2 mm d’épaisseur, d’abord raides puis fléchis. La partie inférieure, un peu plus sombre et plus fine, s’ancre aux feuilles mortes par de minces cordons. Odeur faiblement acidulée. Très discrète, elle se dresse parfois par centaines sur la litière mouillée des bois de feuillus, dans la seconde moitié de l’automne.
summary:
  en: ["Pale, upright threads", "Under 2 mm thick", "In troops on wet dead leaves"]
  fr: ["Filaments pâles et dressés", "Moins de 2 mm d’épaisseur", "En troupes sur feuilles mortes humides"]
lookAlikes:
  - id: macrotyphula-fistulosa
    distinguishingFeature:
      en: "A taller, hollow club several millimetres thick, on twigs."
      fr: "Une massue plus haute, creuse, épaisse de plusieurs millimètres, sur brindilles."
    reverseFeature:
      en: "Mere threads, on dead leaves."
      fr: "De simples filaments, sur feuilles mortes."
traits:
  hymenophore: [smooth]
  cap-color: [light-brown, white, yellow]
  host-tree: [beech, oak, other-broadleaf, birch, alder, poplar, hornbeam]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [club]
morphology: { form: club, shape: spindle, height: 7, width: 0.15, color: '#d4bc8c', stipeColor: '#b0905c', flesh: { color: '#e4d6b4' } }
