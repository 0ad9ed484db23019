id: xylaria-longipes
edition: full
sciName: Xylaria longipes
authority: "Nitschke"
family: Xylariaceae
order: Xylariales
synonyms: []
commonNames:
  en: [Dead Moll's Fingers]
  fr: [Xylaire à long pied, Xylaire à pied élancé]
  it: []
  de: [Langstielige Ahorn-Holzkeule]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 493
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Too hard to eat; the lists consulted do not rate it."
  fr: "Trop dure pour être mangée ; les listes consultées ne l’évaluent pas."
description:
  en: >-
    Slender black clubs, 3 to 8 cm tall and seldom over 1 cm thick, narrow into a distinct stalk. Under a lens the surface is finely cracked and pimpled. The inside is white and corky. They stand singly or in small groups on fallen branches of sycamore and other maples, more rarely ash or beech, all year. A microscope confirms it by a spiral slit on the spores.
  fr: >-
    Massues noires et élancées, hautes de 3 à 8 cm, dépassant rarement 1 cm d’épaisseur, atténuées en un pied distinct. À la loupe, la surface est finement craquelée et ponctuée. L’intérieur est blanc et subéreux. Elles se dressent toute l’année, isolées ou en petits groupes, sur les branches tombées d’érable sycomore, plus rarement de frêne ou de hêtre. Le sillon spiralé des spores la confirme au microscope.
summary:
  en: ["Slender black club with a stalk", "White, corky inside", "On sycamore branches"]
  fr: ["Massue noire élancée, pédicellée", "Intérieur blanc, subéreux", "Sur branches d’érable"]
lookAlikes:
  - id: xylaria-polymorpha
    distinguishingFeature:
      en: "Thick, knobbly fingers with hardly any stalk, on stumps."
      fr: "Des doigts épais et bosselés, presque sans pied, sur souches."
    reverseFeature:
      en: "Slim, stalked clubs, on maple branches."
      fr: "Des massues fines et pédicellées, sur branches d’érable."
traits:
  hymenophore: [smooth]
  cap-color: [black, dark-brown, gray]
  host-tree: [other-broadleaf, beech]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [woody]
  growth-form: [club]
morphology: { form: club, shape: club, height: 5.5, width: 0.8, color: '#302a26', stipeColor: '#3a302a', isPimpled: true, flesh: { color: '#eee8d8' } }
