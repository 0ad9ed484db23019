id: postia-stiptica
edition: full
sciName: Postia stiptica
authority: "(Pers.) Jülich"
family: Dacryobolaceae
order: Polyporales
synonyms: [Amaropostia stiptica, Oligoporus stipticus, Spongiporus stipticus, Tyromyces stipticus, Boletus patella, Leptoporus albidus]
commonNames:
  en: [Bitter Bracket]
  fr: [Polypore amer]
  it: []
  de: [Bitterer Saftporling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 1153
fruitingMonths: [7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Intensely bitter, and unrated in the lists consulted. Do not eat it."
  fr: "D’une amertume intense, et non évalué dans les listes consultées. Ne le consommez pas."
description:
  en: >-
    A chalk-white to cream bracket, 3 to 10 cm across, triangular in section, with a rough, uneven top that is often dotted with black. The fine white pores exude milky drops in damp weather. The flesh is white, soft and then hard, and extremely bitter and astringent. It is common on stumps and logs of spruce and pine, from summer to early winter.
  fr: >-
    Console blanc de craie à crème, de 3 à 10 cm, de section triangulaire, à dessus rugueux et inégal, souvent ponctué de noir. Les fins pores blancs exsudent des gouttes laiteuses par temps humide. La chair blanche, molle puis dure, est extrêmement amère et astringente. Il est commun sur les souches et les troncs d’épicéa et de pin, de l’été au début de l’hiver.
summary:
  en: ["White bracket with a rough top", "Milky drops on the pores", "On conifer wood"]
  fr: ["Console blanche à dessus rugueux", "Gouttes laiteuses sur les pores", "Sur bois de conifères"]
traits:
  hymenophore: [pores]
  cap-color: [white, yellow]
  host-tree: [spruce, pine, larch]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  cap-surface: [dry]
  stipe-position: [lateral-or-absent]
  pore-color: [white]
  pore-bruising: [none]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [mountain-or-north, lowland]
  cap-shade: [pale]
  woodland-type: [conifer]
morphology: { form: bracket, shape: thick, width: 7, thickness: 2.2, colors: ['#e0d6bc', '#eee9da'], surface: rough, hymenophore: { kind: pores, color: '#eeeadc', dropletColor: '#f0eee4' }, flesh: { color: '#f0ece0' } }
