id: flesh-color-change
edition: lite
order: 7
difficulty: easy
appliesWhen:
  hymenophore: [pores, gills]
label:
  en: Flesh after cutting
  fr: Chair après la coupe
question:
  en: Does the cut flesh change colour within 10 minutes?
  fr: La chair coupée change-t-elle de couleur en 10 minutes ?
instruction:
  en: Cut it from top to bottom and watch.
  fr: Coupez de haut en bas et observez.
checkLabel:
  en: Cut it in half
  fr: Couper en deux
helpText:
  en: >-
    Cut a fresh mushroom in half, from the top of the cap to the base of the stem. Watch both halves
    for the first minute, then look again after five and ten minutes. A photo taken straight away
    makes slow changes easier to see.


    If one colour follows another, choose the first clear one. Do not answer “No change” before the
    ten minutes are up.


    Old, dry or waterlogged mushrooms react weakly. Ignore maggot tunnels. No change of colour, or
    lack of one, shows that a mushroom is edible.
  fr: >-
    Coupez un champignon frais en deux, du sommet du chapeau à la base du pied. Observez les moitiés
    pendant la première minute, puis après cinq et dix minutes. Une photo prise aussitôt aide à voir
    les changements lents.


    Si plusieurs couleurs se succèdent, choisissez la première bien nette. Ne répondez pas « Pas de
    changement » avant la fin des dix minutes.


    Un champignon vieux, sec ou gorgé d’eau réagit peu. Ignorez les galeries de larves. Que la chair
    change ou non ne prouve jamais qu’un champignon est comestible.
answers:
  - id: none
    label:
      en: No change
      fr: Pas de changement
    hint:
      en: The same after 10 minutes
      fr: Identique après 10 minutes
    helpText:
      en: The flesh keeps the colour that it had when you cut it.
      fr: La chair garde la couleur qu’elle avait à la coupe.
    exampleSpeciesId: boletus-edulis
  - id: weak-blue
    label:
      en: Turns slightly blue
      fr: Bleuit un peu
    hint:
      en: Pale, slow or patchy
      fr: Pâle, lent ou par endroits
    helpText:
      en: A light blue appears in places, often just above the tubes or in the stem.
      fr: Un bleu léger apparaît par endroits, souvent juste au-dessus des tubes ou dans le pied.
    exampleSpeciesId: imleria-badia
    swatchColor: '#9db8cc'
  - id: strong-blue
    label:
      en: Turns deep blue
      fr: Bleuit fortement
    hint:
      en: Within seconds
      fr: En quelques secondes
    helpText:
      en: Most of the cut surface turns a strong blue while you watch.
      fr: Presque toute la coupe devient d’un bleu intense sous vos yeux.
    exampleSpeciesId: neoboletus-erythropus
    swatchColor: '#26457f'
  - id: pink-red
    label:
      en: Turns pink or red
      fr: Rosit ou rougit
    hint:
      en: Salmon to wine red
      fr: De saumon à vineux
    helpText:
      en: The flesh flushes pink, orange-red or wine red. It may darken afterwards.
      fr: La chair se teinte de rose, de rouge orangé ou de vineux. Elle peut foncer ensuite.
    exampleSpeciesId: strobilomyces-strobilaceus
    swatchColor: '#d0817a'
  - id: purple
    label:
      en: Turns violet
      fr: Devient violette
    hint:
      en: Lilac to purple, not greyish
      fr: De lilas à violet, sans gris
    helpText:
      en:
        The flesh, or the milk on it, turns a clear lilac or violet. For the greyish violet of some
        boletes, choose “Turns grey or black”.
      fr:
        La chair, ou le lait qui la couvre, devient franchement lilas ou violette. Pour le gris violacé
        de certains bolets, choisissez « Grisonne ou noircit ».
    exampleSpeciesId: lactarius-uvidus
    swatchColor: '#946aa6'
  - id: gray-black
    label:
      en: Turns grey or black
      fr: Grisonne ou noircit
    hint:
      en: Often with a violet tint
      fr: Souvent teinté de violet
    helpText:
      en: The flesh slowly darkens to slate grey or black, sometimes after a brief pink stage.
      fr: La chair fonce lentement jusqu’au gris ardoise ou au noir, parfois après un bref rosissement.
    exampleSpeciesId: leccinellum-pseudoscabrum
    swatchColor: '#4b454d'
  - id: yellow
    label:
      en: Turns yellow
      fr: Jaunit
    hint:
      en: Lemon to chrome yellow
      fr: De citron à jaune de chrome
    helpText:
      en: Pale flesh turns yellow. Check the very base of the stem, where this can be strongest.
      fr:
        La chair pâle devient jaune. Regardez tout en bas du pied, où la réaction peut être la plus
        vive.
    exampleSpeciesId: albatrellus-ovinus
    swatchColor: '#e5c63a'
