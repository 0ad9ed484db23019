id: phellinus-igniarius
edition: full
sciName: Phellinus igniarius
authority: "(L.) Quél."
family: Hymenochaetaceae
order: Hymenochaetales
synonyms: [Fomes igniarius, Ochroporus igniarius, Polyporus igniarius, Ochroporus ossatus, Phellinus trivialis, Polyporus ungulatus]
commonNames:
  en: ["Willow Bracket"]
  fr: ["Faux amadouvier"]
  it: []
  de: [Weiden-Feuerschwamm, Falscher Zunderschwamm, Gemeiner Feuerschwamm]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 396
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Hard as wood; the lists consulted give it no rating."
  fr: "Dur comme du bois ; les listes consultées ne l’évaluent pas."
description:
  en: >-
    A perennial hoof, 10 to 25 cm across, very hard and difficult to detach. The top is concentrically ridged, grey and then black and deeply cracked, with a thick, rounded, paler rim. The minute pores are cinnamon to grey-brown. The woody flesh is dark red-brown, and old tubes are stuffed with white threads. It grows on living willows, with very similar forms on apple, alder and birch.
  fr: >-
    Sabot vivace de 10 à 25 cm, très dur et difficile à détacher. Le dessus, à bourrelets concentriques, est gris puis noir et profondément crevassé, avec une marge épaisse, arrondie, plus pâle. Les pores minuscules sont cannelle à brun-gris. La chair ligneuse est brun-rouge sombre et les vieux tubes sont farcis de filaments blancs. Il pousse sur les saules vivants ; des formes très proches viennent sur pommier, aulne et bouleau.
summary:
  en: ["Black, cracked, very hard hoof", "Dark red-brown flesh", "On living willow"]
  fr: ["Sabot noir, crevassé, très dur", "Chair brun-rouge sombre", "Sur saule vivant"]
lookAlikes:
  - id: fomes-fomentarius
    distinguishingFeature:
      en: "A smooth grey crust over tawny, felt-like flesh."
      fr: "Une croûte grise et lisse sur une chair fauve, feutrée."
    reverseFeature:
      en: "A cracked black top and dark, woody flesh."
      fr: "Un dessus noir crevassé et une chair sombre, ligneuse."
  - id: phellinus-pomaceus
    distinguishingFeature:
      en: "Small, slanting cushions on plum and blackthorn."
      fr: "De petits coussins obliques, sur pruniers et prunelliers."
    reverseFeature:
      en: "A large black hoof, on willow."
      fr: "Un gros sabot noir, sur saule."
traits:
  hymenophore: [pores]
  cap-color: [black, gray, dark-brown]
  host-tree: [other-broadleaf, alder, birch, poplar]
  flesh-color: [brown]
  cap-diameter: [over-12, 6-to-12]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [woody]
  cap-surface: [cracked, zoned, dry]
  stipe-position: [lateral-or-absent]
  pore-color: [brown, gray]
  pore-bruising: [none]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [deep]
  woodland-type: [broadleaf]
morphology: { form: bracket, shape: hoof, width: 16, colors: ['#282624', '#403e3a', '#6c6860'], marginColor: '#98846a', zones: 0.6, surface: cracked, hymenophore: { kind: pores, color: '#846444', tubeColor: '#644026' }, flesh: { color: '#643a20' } }
