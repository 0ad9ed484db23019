id: volva
edition: full
order: 26
difficulty: easy
appliesWhen:
  hymenophore: [gills]
  stipe-position: [central]
label:
  en: Stem base
  fr: Base du pied
question:
  en: Is there a sac at the base of the stem?
  fr: Y a-t-il un sac à la base du pied ?
instruction:
  en: 'Dig it up whole: a cut stem hides the sac.'
  fr: 'Déterrez-le en entier : un pied coupé cache le sac.'
checkLabel:
  en: Dig up the base
  fr: Déterrer la base
helpText:
  en: >-
    The deadliest mushrooms grow out of a sac, called a volva, which is usually hidden in the soil.
    If you cut the stem or pull on it, the sac stays in the ground and the mushroom looks as if it
    never had one.


    Push a knife into the soil a few fingers’ width from the stem, go well below it and lever the
    whole mushroom up. Brush the base gently, without rubbing, and check the hole for torn pieces of
    skin.


    If the stem was cut or broke off, choose “Cut, or not dug up”, never “No sac or rim”. Keep any
    mushroom with a sac or a rimmed bulb away from those you plan to eat.
  fr: >-
    Les champignons les plus dangereux sortent d’un sac, la volve, le plus souvent caché dans la
    terre. Si vous coupez le pied ou tirez dessus, le sac reste dans le sol et le champignon semble
    n’en avoir jamais eu.


    Enfoncez un couteau à quelques doigts du pied, descendez bien en dessous et soulevez le
    champignon entier. Brossez doucement la base, sans frotter, et cherchez des lambeaux de peau
    dans le trou.


    Si le pied est coupé ou cassé, choisissez « Coupé ou non déterré », jamais « Ni sac ni rebord ».
    Tenez tout champignon à sac ou à bulbe à rebord loin de ceux que vous comptez manger.
answers:
  - id: sac
    label:
      en: A sac
      fr: Un sac
    hint:
      en: Like a torn eggshell
      fr: Comme une coquille déchirée
    helpText:
      en:
        The stem stands in a loose bag of skin with free edges. The death cap and the destroying angels
        have one.
      fr: Le pied sort d’une enveloppe de peau à bords libres. L’amanite phalloïde et les amanites
        blanches mortelles en ont une.
    exampleSpeciesId: amanita-phalloides
  - id: rimmed-bulb
    label:
      en: A rimmed bulb
      fr: Un bulbe à rebord
    hint:
      en: A ledge, or rings of warts
      fr: Un bourrelet ou des verrues
    helpText:
      en: The base is a bulb with a sharp ledge, a rolled collar or circles of warts.
      fr: La base est un bulbe à rebord net, à bourrelet ou cerclé de verrues.
    exampleSpeciesId: amanita-pantherina
  - id: none
    label:
      en: No sac or rim
      fr: Ni sac ni rebord
    hint:
      en: I can see the whole base
      fr: Je vois la base entière
    helpText:
      en: You dug up the whole base, and it is straight, pointed or smoothly swollen.
      fr: 'Vous avez déterré toute la base : elle est droite, pointue ou renflée sans rebord.'
    exampleSpeciesId: clitocybe-nebularis
  - id: not-dug-up
    label:
      en: Cut, or not dug up
      fr: Coupé ou non déterré
    hint:
      en: The base is missing
      fr: La base manque
    helpText:
      en: Without the base, a sac cannot be ruled out. This counts as “Don’t know”.
      fr: Sans la base, impossible d’exclure une volve. Cette réponse compte comme « Je ne sais pas ».
    countsAsUnknown: true
