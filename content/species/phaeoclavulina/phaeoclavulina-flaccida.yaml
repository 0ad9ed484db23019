id: phaeoclavulina-flaccida
edition: full
sciName: Phaeoclavulina flaccida
authority: "(Fr.) Giachini"
family: Gomphaceae
order: Gomphales
synonyms: [Clavaria flaccida, Clavariella flaccida, Ramaria flaccida, Clavaria crispula]
commonNames:
  en: []
  fr: [Ramaire flasque, Clavaire élastique]
  it: []
  de: [Flattrige Fichtenkoralle, Flatterige Koralle]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 243
fruitingMonths: [8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Unrated in the lists consulted, and close to corals that upset the stomach. Do not eat it."
  fr: "Non évaluée dans les listes consultées, et proche de ramaires indigestes. Ne la consommez pas."
description:
  en: >-
    A small, limp coral, 2 to 6 cm tall, with thin, crowded branches that are cream-ochre, then dull tan, and slightly paler at the tips. It does not turn green or red when bruised. The slender base rises from a white felt that binds the litter. It grows in rows and rings on spruce and pine needles in late summer and autumn. A microscope is needed to confirm it.
  fr: >-
    Petite ramaire molle, haute de 2 à 6 cm, à rameaux fins et serrés, crème ochracé puis fauve terne, un peu plus pâles aux pointes. Elle ne verdit ni ne rougit au froissement. La base grêle naît d’un feutrage blanc qui agglomère la litière. Elle pousse en lignes et en cercles sur les aiguilles d’épicéas et de pins, en fin d’été et en automne. Le microscope est nécessaire pour la confirmer.
summary:
  en: ["Small, limp ochre coral", "No colour change", "On conifer needles"]
  fr: ["Petite touffe ocre et molle", "Aucun changement de couleur", "Sur aiguilles de conifères"]
traits:
  hymenophore: [smooth]
  cap-color: [light-brown, yellow]
  host-tree: [spruce, pine]
  flesh-color: [white, yellow]
  cap-diameter: [under-6]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy, leathery]
  growth-form: [coral]
  coral-branching: [branches]
morphology: { form: coral, shape: bushy, height: 4.5, width: 3.5, colors: ['#dcd0b0', '#c4a464'], tipColor: '#d8c48c', flesh: { color: '#e8dec4' } }
