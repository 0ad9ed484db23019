id: stipe-ornament-color
edition: lite
order: 34
difficulty: hard
appliesWhen:
  hymenophore: [pores]
  stipe-ornament: [reticulum, scabers, dots]
label:
  en: Colour of the stem pattern
  fr: Couleur du dessin du pied
question:
  en: What colour are the net, scales or dots?
  fr: De quelle couleur sont le réseau, les mèches ou les points ?
instruction:
  en: Look at the pattern, not the stem behind it.
  fr: Regardez le dessin, pas le fond.
checkLabel:
  en: Check the stem pattern
  fr: Regarder le dessin du pied
helpText:
  en: >-
    Look closely at the raised lines, scales or dots themselves, in daylight, on a part of the stem
    that you have not touched. Handling darkens them.


    The colour often changes from top to bottom: choose the one that covers most of the pattern. If
    two colours share it equally, answer “Don’t know”.
  fr: >-
    Regardez de près les lignes en relief, les mèches ou les points eux-mêmes, à la lumière du jour,
    sur une partie du pied que vous n’avez pas touchée. La manipulation les fonce.


    La couleur change souvent de haut en bas : choisissez celle qui domine. Si deux couleurs sont à
    égalité, répondez « Je ne sais pas ».
answers:
  - id: white
    label:
      en: White
      fr: Blancs
    hint:
      en: Or cream
      fr: Ou crème
    helpText:
      en: The pattern is as pale as the stem, or paler.
      fr: Le dessin est aussi clair que le pied, ou plus clair.
    exampleSpeciesId: boletus-edulis
    swatchColor: '#f4efe2'
  - id: yellow
    label:
      en: Yellow
      fr: Jaunes
    hint:
      en: Often on a yellow stem
      fr: Souvent sur un pied jaune
    helpText:
      en: 'Yellow on yellow is hard to see: light the stem from the side.'
      fr: 'Le jaune sur fond jaune se voit mal : éclairez le pied de côté.'
    exampleSpeciesId: butyriboletus-appendiculatus
    swatchColor: '#e6c63a'
  - id: red
    label:
      en: Red
      fr: Rouges
    hint:
      en: Orange to wine red
      fr: D’orangé à rouge vineux
    helpText:
      en: Orange, fox-red, blood-red or wine-red lines or marks.
      fr: Des lignes ou des marques orangées, rousses, rouge sang ou vineuses.
    exampleSpeciesId: rubroboletus-rhodoxanthus
    swatchColor: '#b5302c'
  - id: brown
    label:
      en: Brown
      fr: Bruns
    hint:
      en: Tan to dark brown
      fr: De fauve à brun foncé
    helpText:
      en: A brown pattern, usually darker than the stem behind it.
      fr: Un dessin brun, en général plus foncé que le fond.
    exampleSpeciesId: tylopilus-felleus
    swatchColor: '#7d5632'
  - id: black
    label:
      en: Grey or black
      fr: Gris ou noirs
    hint:
      en: Like soot
      fr: Comme de la suie
    helpText:
      en: Grey to black marks that make the stem look sooty.
      fr: Des marques grises à noires, qui donnent au pied un aspect charbonné.
    exampleSpeciesId: leccinum-versipelle
    swatchColor: '#33302d'
