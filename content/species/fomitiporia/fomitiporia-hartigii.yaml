id: fomitiporia-hartigii
edition: full
sciName: Fomitiporia hartigii
authority: "(Allesch. & Schnabl) Fiasson & Niemelä"
family: Hymenochaetaceae
order: Hymenochaetales
synonyms: [Phellinus hartigii]
commonNames:
  en: []
  fr: [Polypore du sapin, Phellin de Hartig]
  it: []
  de: [Tannen-Feuerschwamm]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 311
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "As hard as wood, and unrated in the lists consulted."
  fr: "Dur comme du bois, et non évalué dans les listes consultées."
description:
  en: >-
    A very hard, perennial hoof or knob, 8 to 25 cm across, firmly fixed to the trunk. The top has broad, rounded ridges, grey-brown to blackish and often green with algae, and the margin is thick and blunt. The minute pores are yellowish to grey-brown, and the woody flesh is yellow-brown with a silky sheen. It grows on living and dead silver fir, rarely spruce, in mountain forests.
  fr: >-
    Sabot ou bosse vivace, très dur, de 8 à 25 cm, solidement fixé au tronc. Le dessus, à larges bourrelets, brun-gris à noirâtre, est souvent verdi par les algues ; la marge est épaisse et obtuse. Les pores minuscules sont jaunâtres à brun-gris, la chair ligneuse brun-jaune, à reflet soyeux. Il pousse sur les sapins vivants ou morts, rarement les épicéas, dans les forêts de montagne.
summary:
  en: ["Very hard, blunt hoof", "Yellow-brown, woody flesh", "On silver fir"]
  fr: ["Sabot obtus, très dur", "Chair ligneuse brun-jaune", "Sur sapin"]
lookAlikes:
  - id: fomitiporia-robusta
    distinguishingFeature:
      en: "Almost identical, but on oak or chestnut."
      fr: "Presque identique, mais sur chêne ou châtaignier."
    reverseFeature:
      en: "Grows on fir."
      fr: "Pousse sur le sapin."
traits:
  hymenophore: [pores]
  cap-color: [gray, dark-brown, light-brown, black, olive]
  host-tree: [spruce]
  flesh-color: [brown, yellow]
  cap-diameter: [over-12, 6-to-12]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [woody]
  cap-surface: [dry, cracked, zoned]
  stipe-position: [lateral-or-absent]
  pore-color: [brown, yellow, gray]
  pore-bruising: [none]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [mountain-or-north]
  cap-shade: [deep, pale]
  woodland-type: [conifer]
morphology: { form: bracket, shape: hoof, width: 15, colors: ['#4c4c3c', '#746c5a', '#8c7c62'], marginColor: '#a8885c', zones: 0.4, hymenophore: { kind: pores, color: '#9c7c50', tubeColor: '#946c34' }, flesh: { color: '#b08438' } }
