id: pore-bruising
edition: lite
order: 4
difficulty: easy
appliesWhen:
  hymenophore: [pores]
label:
  en: Pressed pores
  fr: Pores au toucher
question:
  en: Do the pores change colour when pressed?
  fr: Les pores changent-ils de couleur au toucher ?
instruction:
  en: Press with a finger and wait one minute.
  fr: Appuyez du doigt et attendez une minute.
checkLabel:
  en: Press the pores
  fr: Appuyer sur les pores
helpText:
  en: >-
    Find a clean, unmarked patch of pores. Press it firmly with your thumb, or draw a line with the
    back of a knife. Watch the mark for a full minute and compare it with the pores around it.


    Old or dry mushrooms react slowly, so use a fresh one. A dent that only looks wet is not a
    change of colour. Turning blue does not tell you whether a mushroom is poisonous: edible and
    poisonous species both do it.
  fr: >-
    Choisissez une zone de pores propre et intacte. Appuyez fermement avec le pouce, ou tracez un
    trait avec le dos du couteau. Observez la marque une bonne minute et comparez-la aux pores
    voisins.


    Un champignon vieux ou sec réagit lentement : prenez-en un frais. Un creux qui paraît seulement
    mouillé n’est pas un changement de couleur. Le bleuissement ne dit rien de la toxicité : des
    espèces comestibles et toxiques bleuissent.
answers:
  - id: none
    label:
      en: No change
      fr: Pas de changement
    hint:
      en: Only a dent
      fr: Juste un creux
    helpText:
      en: After a minute the mark is the same colour as the pores around it.
      fr: Après une minute, la marque a la même couleur que les pores voisins.
    exampleSpeciesId: boletus-edulis
  - id: blue
    label:
      en: Turn blue
      fr: Bleuissent
    hint:
      en: Blue-green to ink blue
      fr: De bleu-vert à bleu d’encre
    helpText:
      en: The mark turns blue or blue-green, at once or slowly. It may darken later.
      fr: La marque devient bleue ou bleu-vert, aussitôt ou lentement. Elle peut foncer ensuite.
    exampleSpeciesId: imleria-badia
    swatchColor: '#35587f'
  - id: brown
    label:
      en: Turn brown
      fr: Brunissent
    hint:
      en: Or pinkish, reddish, blackish
      fr: Ou rosissent, rougissent, noircissent
    helpText:
      en: The mark turns brown, pinkish, rusty or black without ever being blue.
      fr: La marque devient brune, rosâtre, rouille ou noire sans passer par le bleu.
    exampleSpeciesId: tylopilus-felleus
    swatchColor: '#80553a'
