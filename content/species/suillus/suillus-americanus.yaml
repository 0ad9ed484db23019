id: suillus-americanus
edition: lite
sciName: Suillus americanus
authority: "(Peck) Snell"
family: Suillaceae
order: Boletales
synonyms: []
commonNames:
  en: [Chicken Fat Mushroom]
  fr: [Bolet d'Amérique]
  it: []
  de: []
  es: []
references: [fongibase, inaturalist, wikipedia-mycomorphbox]
franceRecordCount: 17
fruitingMonths: [7,8,9,10]
edibility: unknown
edibilityNote:
  en: "The only list that rates it does so with a caveat, and its slime can cause a skin rash. Do not eat it; it is also rare in Europe."
  fr: "La seule liste qui l’évalue émet des réserves, et son mucus peut provoquer une irritation de la peau. Ne pas le consommer ; il est en outre rare en Europe."
description:
  en: >-
    The slimy cap, 3–10 cm wide, is straw to bright yellow with scattered reddish-brown patches, and cottony veil
    remnants hang from its edge. The wide, angular, mustard-yellow pores bruise brownish. The slim, often crooked stem
    is yellow with red-brown dots; a woolly ring is sometimes left, but often missing. The yellow flesh slowly turns
    pinkish brown. The smell is faint. It grows only with five-needled pines, in summer and autumn. European
    collections under Arolla pine were long called Suillus sibiricus, now generally included in this species.
  fr: >-
    Chapeau visqueux de 3 à 10 cm, jaune paille à jaune vif, parsemé de plaques brun-roux, à marge frangée de restes
    de voile cotonneux. Pores amples, anguleux, jaune moutarde, brunissant au toucher. Le pied, mince et souvent
    tortueux, est jaune, ponctué de brun-rouge ; l’anneau floconneux manque souvent. Chair jaune, virant lentement au
    brun rosé. Odeur faible. Uniquement sous les pins à cinq aiguilles, en été et en automne. Les récoltes européennes
    sous arole ont longtemps été nommées Suillus sibiricus, aujourd’hui généralement réuni à cette espèce.
summary:
  en: ["Slimy yellow cap with reddish patches", "Veil remnants on the cap edge", "Wide yellow pores and a dotted stem", "With five-needled pines"]
  fr: ["Chapeau jaune visqueux à plaques rousses", "Marge frangée de restes de voile", "Pores jaunes amples et pied ponctué", "Sous les pins à cinq aiguilles"]
lookAlikes:
  - id: suillus-plorans
    distinguishingFeature:
      en: "A brown cap with no veil, and darker pores."
      fr: "Un chapeau brun, sans voile, et des pores plus sombres."
    reverseFeature:
      en: "A yellow cap fringed with veil remnants."
      fr: "Un chapeau jaune frangé de restes de voile."
  - id: suillus-grevillei
    distinguishingFeature:
      en: "Small pores and a stem without resinous dots; with larch."
      fr: "De petits pores et un pied sans granulations ; sous mélèzes."
    reverseFeature:
      en: "Wide pores and a dotted stem; with five-needled pines."
      fr: "Des pores amples et un pied ponctué ; sous les pins à cinq aiguilles."
traits:
  hymenophore: [pores]
  cap-color: [yellow, light-brown]
  pore-color: [yellow, olive, brown]
  pore-bruising: [brown]
  stipe-ornament: [dots]
  host-tree: [pine]
  flesh-color-change: [pink-red, none]
  flesh-color: [yellow]
  pore-size: [wide]
  cap-surface: [viscid, scaly, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-ring: [absent, present]
  stipe-color: [yellow, brown, yellow-and-red]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  stipe-base-flesh: [same, brown, wine-red]
  clustering: [single, tufted]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  stipe-ornament-color: [brown, red]
  stipe-thickness: [under-2]
  cap-bruising: [none]
  region: [mountain-or-north, lowland]
  cap-shade: [pale, deep]
morphology:
  cap: { diameter: 6.5, heightRatio: 0.5, waviness: 0.75, colors: ['#d2ac44', '#dec056', '#e6d074'], mottleColor: '#c49848', rimColor: '#efe6c4', viscidity: 0.9, scales: { color: '#a8603a', size: 0.35, relief: 0.12 } }
  hymenophore: { kind: pores, youngColor: '#e8d260', color: '#d2b044', marginColor: '#dec254', tubeColor: '#c8aa40', bruiseColor: '#9c6a40', poreSize: 0.145, angularity: 1, bulge: 0.03 }
  stipe: { height: 6.5, radii: [0.52, 0.48, 0.5, 0.52, 0.48], colors: ['#e8d062', '#e0c672', '#c49a70'], dots: { color: '#884630', spacing: 0.1, start: 0, end: 0.88, coverage: 0.42 } }
  flesh: { color: '#f0de88', pigments: [{ zone: base, color: '#c89c74', strength: 0.5 }], changes: [{ zone: all, color: '#d8b090', strength: 0.35 }] }
