id: fomitiporia-robusta
edition: full
sciName: Fomitiporia robusta
authority: "(P. Karst.) Fiasson & Niemelä"
family: Hymenochaetaceae
order: Hymenochaetales
synonyms: [Fomes robustus, Phellinus robustus]
commonNames:
  en: [Robust Bracket]
  fr: [Polypore rouillé, Phellin robuste, Polypore robuste]
  it: []
  de: [Eichen-Feuerschwamm]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 257
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Far too woody to eat; the lists consulted do not rate it."
  fr: "Bien trop ligneux pour être mangé ; les listes consultées ne l’évaluent pas."
description:
  en: >-
    A heavy, extremely hard bracket, 8 to 25 cm across, cushion-shaped at first and then like a hoof. The top is broadly furrowed, grey-brown to blackish and cracked with age, above a rounded, tawny margin. The tiny pores are yellow-brown, and a cut shows bright yellow-brown flesh and distinct yearly tube layers. It lives for many years on old oaks and chestnuts, often high up near woodpecker holes.
  fr: >-
    Console lourde et extrêmement dure, de 8 à 25 cm, d’abord en coussin puis en sabot. Le dessus, largement sillonné, brun-gris à noirâtre, se crevasse avec l’âge au-dessus d’une marge fauve arrondie. Les pores minuscules sont brun-jaune ; la coupe montre une chair jaune-brun vif et des couches annuelles de tubes distinctes. Il vit de longues années sur les vieux chênes et châtaigniers, souvent haut, près des trous de pics.
summary:
  en: ["Heavy, very hard hoof", "Bright yellow-brown flesh", "High on old oaks"]
  fr: ["Sabot lourd et très dur", "Chair jaune-brun vif", "En hauteur sur les vieux chênes"]
lookAlikes:
  - id: phellinus-igniarius
    distinguishingFeature:
      en: "Dark red-brown flesh, mostly on willow."
      fr: "Une chair brun-rouge sombre, surtout sur saule."
    reverseFeature:
      en: "Yellow-brown flesh, on oak."
      fr: "Une chair brun-jaune, sur chêne."
traits:
  hymenophore: [pores]
  cap-color: [gray, dark-brown, light-brown, black, olive]
  host-tree: [oak, chestnut]
  flesh-color: [brown, yellow]
  cap-diameter: [over-12, 6-to-12]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [woody]
  cap-surface: [dry, cracked, zoned]
  stipe-position: [lateral-or-absent]
  pore-color: [brown, yellow]
  pore-bruising: [none]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mediterranean]
  cap-shade: [deep, pale]
  woodland-type: [broadleaf]
morphology: { form: bracket, shape: hoof, width: 16, colors: ['#403a34', '#6c6252', '#8c7858'], marginColor: '#b08850', zones: 0.5, surface: cracked, hymenophore: { kind: pores, color: '#a47c44', tubeColor: '#946c34' }, flesh: { color: '#b88a38' } }
