id: stipe-thickness
edition: lite
order: 36
difficulty: easy
appliesWhen:
  hymenophore: [pores]
  stipe-position: [central]
label:
  en: Stem thickness
  fr: Épaisseur du pied
question:
  en: How thick is the stem?
  fr: Quelle est l’épaisseur du pied ?
instruction:
  en: Hold a finger beside its widest part.
  fr: Placez un doigt contre sa partie la plus large.
checkLabel:
  en: Measure the stem
  fr: Mesurer le pied
helpText:
  en: >-
    Choose a fully grown mushroom and compare the widest part of its stem with your hand. An adult’s
    thumb is about as wide as the limit between the two answers.


    If the stem is about as thick as your thumb, or you have only a young button, answer “Don’t know”.
  fr: >-
    Choisissez un exemplaire adulte et comparez la partie la plus large du pied à votre main. Un pouce
    d’adulte correspond à peu près à la limite entre les deux réponses.


    Si le pied a l’épaisseur de votre pouce, ou si vous n’avez qu’un tout jeune exemplaire, répondez
    « Je ne sais pas ».
answers:
  - id: under-2
    label:
      en: Under 2 cm
      fr: Moins de 2 cm
    imperialLabel:
      en: Under ¾ in
      fr: Moins de ¾ po
    hint:
      en: A finger or thinner
      fr: Un doigt ou moins
    helpText:
      en: A slender stem that one finger can hide.
      fr: Un pied grêle, qu’un doigt suffit à cacher.
  - id: over-2
    label:
      en: Over 2 cm
      fr: Plus de 2 cm
    imperialLabel:
      en: Over ¾ in
      fr: Plus de ¾ po
    hint:
      en: Thicker than a thumb
      fr: Plus épais qu’un pouce
    helpText:
      en: A stout stem that shows on both sides of your thumb.
      fr: Un pied robuste, qui dépasse des deux côtés de votre pouce.
