id: latex
edition: full
order: 25
difficulty: easy
appliesWhen:
  hymenophore: [gills]
label:
  en: Milk
  fr: Lait
question:
  en: Does it leak milk when cut?
  fr: Un lait s’écoule-t-il à la coupe ?
instruction:
  en: Nick the gills and wait a few seconds.
  fr: Entaillez les lames et attendez quelques secondes.
checkLabel:
  en: Look for milk
  fr: Chercher du lait
helpText:
  en: >-
    Draw the tip of a knife across the gills and watch the cut for half a minute. On a small, thin
    mushroom, snap the stem near its base instead. Answer with the colour of the first drops,
    because some milk changes in the air.


    Old or dry mushrooms may give almost none: try a young one and dab the cut with white paper.
    Rainwater squeezed out of the flesh is not milk. Keep the milk away from your mouth and eyes.
  fr: >-
    Passez la pointe du couteau en travers des lames et observez l’entaille une demi-minute. Sur un
    petit champignon grêle, cassez plutôt le pied près de la base. Répondez avec la couleur des
    premières gouttes, car certains laits changent à l’air.


    Un exemplaire vieux ou sec n’en donne presque plus : essayez un jeune et tamponnez avec un
    papier blanc. L’eau de pluie qui sort de la chair n’est pas du lait. Évitez tout contact avec la
    bouche et les yeux.
answers:
  - id: none
    label:
      en: No milk
      fr: Pas de lait
    hint:
      en: The cut stays dry
      fr: L’entaille reste sèche
    helpText:
      en: No drops form, even on a fresh young mushroom.
      fr: Aucune goutte ne perle, même sur un exemplaire jeune et frais.
    exampleSpeciesId: russula-ochroleuca
  - id: white
    label:
      en: White milk
      fr: Lait blanc
    hint:
      en: White or cream at first
      fr: Blanc ou crème au début
    helpText:
      en: White drops, which may later turn yellow, grey, pink or violet.
      fr: Des gouttes blanches, qui peuvent ensuite jaunir, grisonner, rosir ou devenir violettes.
    exampleSpeciesId: lactarius-quietus
    swatchColor: '#f6f2e6'
  - id: orange-red
    label:
      en: Orange or red milk
      fr: Lait orange ou rouge
    hint:
      en: Carrot to blood red
      fr: De carotte à rouge sang
    helpText:
      en: The liquid is orange or red from the very first moment.
      fr: Le liquide est orange ou rouge dès le premier instant.
    exampleSpeciesId: lactarius-deliciosus
    swatchColor: '#dc6526'
  - id: clear
    label:
      en: Watery milk
      fr: Lait aqueux
    hint:
      en: Clear, or like whey
      fr: Limpide ou comme du petit-lait
    helpText:
      en: Colourless or slightly cloudy drops well up along the cut.
      fr: Des gouttes incolores ou à peine troubles perlent le long de l’entaille.
    exampleSpeciesId: lactarius-helvus
    swatchColor: '#e3e6e1'
