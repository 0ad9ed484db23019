id: cap-bruising
edition: lite
order: 37
difficulty: hard
appliesWhen:
  hymenophore: [pores]
label:
  en: Cap when pressed
  fr: Chapeau au toucher
question:
  en: Does the top of the cap turn blue or black when pressed?
  fr: Le dessus du chapeau bleuit-il ou noircit-il au toucher ?
instruction:
  en: Rub it firmly and wait a minute.
  fr: Frottez fermement et attendez une minute.
checkLabel:
  en: Press the cap
  fr: Appuyer sur le chapeau
helpText:
  en: >-
    Rub the top of the cap with a fingertip, without breaking the skin. Choose a fresh mushroom and
    a pale part of the cap, often near the edge.


    This is about the top of the cap, not the pores underneath. A sun-dried cap may not react, and a
    very dark one hides the mark: then answer “Don’t know”.
  fr: >-
    Frottez le dessus du chapeau du bout du doigt, sans déchirer la peau. Choisissez un exemplaire frais
    et une zone claire, souvent près du bord.


    Il s’agit du dessus du chapeau, pas des pores. Un chapeau desséché par le soleil peut ne pas réagir,
    et un chapeau très sombre cache la marque : répondez alors « Je ne sais pas ».
answers:
  - id: none
    label:
      en: No blue or black
      fr: Ni bleu ni noir
    hint:
      en: At most a duller patch
      fr: Au plus une trace terne
    helpText:
      en: The cap keeps its colour, or turns only a little browner or redder.
      fr: Le chapeau garde sa couleur, ou brunit ou rougit à peine.
  - id: blue-black
    label:
      en: Turns blue or black
      fr: Bleuit ou noircit
    hint:
      en: Like an ink stain
      fr: Comme une tache d’encre
    helpText:
      en: Your finger leaves a dark blue or blackish print.
      fr: Le doigt laisse une empreinte bleu sombre ou noirâtre.
