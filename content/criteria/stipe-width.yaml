id: stipe-width
edition: full
order: 29
difficulty: hard
appliesWhen:
  hymenophore: [gills]
  stipe-position: [central]
label:
  en: Stem thickness
  fr: Épaisseur du pied
question:
  en: How thick is the stem?
  fr: Quelle est l’épaisseur du pied ?
instruction:
  en: Measure halfway up.
  fr: Mesurez à mi-hauteur.
checkLabel:
  en: Measure the stem
  fr: Mesurer le pied
helpText:
  en: >-
    Measure across the stem of a grown mushroom, halfway between the cap and the ground. Without a
    ruler, compare it with a match and a pencil.


    Leave out the ring and any bulb, and do not squeeze a hollow stem flat.
  fr: >-
    Mesurez la largeur du pied d’un exemplaire adulte, à mi-chemin entre le chapeau et le sol. Sans
    règle, comparez-le à une allumette et à un crayon.


    Ne comptez ni l’anneau ni le bulbe, et n’écrasez pas un pied creux.
answers:
  - id: under-3
    label:
      en: Under 3 mm
      fr: Moins de 3 mm
    imperialLabel:
      en: Under ⅛ in
      fr: Moins de ⅛ po
    hint:
      en: A match or thinner
      fr: Une allumette ou moins
    helpText:
      en: From a thread to the thickness of a match.
      fr: De l’épaisseur d’un fil à celle d’une allumette.
  - id: 3-to-10
    label:
      en: 3 to 10 mm
      fr: De 3 à 10 mm
    imperialLabel:
      en: ⅛ to ⅜ in
      fr: De ⅛ à ⅜ po
    hint:
      en: About a pencil
      fr: Environ un crayon
    helpText:
      en: Thicker than a match, thinner than a little finger.
      fr: Plus épais qu’une allumette, plus fin que le petit doigt.
  - id: over-10
    label:
      en: Over 10 mm
      fr: Plus de 10 mm
    imperialLabel:
      en: Over ⅜ in
      fr: Plus de ⅜ po
    hint:
      en: A finger or thicker
      fr: Un doigt ou plus
    helpText:
      en: Clearly thicker than a pencil.
      fr: Nettement plus épais qu’un crayon.
