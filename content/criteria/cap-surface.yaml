id: cap-surface
edition: lite
order: 10
difficulty: hard
appliesWhen:
  hymenophore: [pores, gills, ridges, spines]
label:
  en: Cap surface
  fr: Surface du chapeau
question:
  en: What is the top of the cap like?
  fr: Comment est le dessus du chapeau ?
instruction:
  en: Look closely, then touch it with a damp finger.
  fr: Regardez de près, puis touchez d’un doigt humide.
checkLabel:
  en: Check the cap
  fr: Regarder le chapeau
helpText:
  en: >-
    Tilt the cap in the light, then stroke it with a damp fingertip. Choose its most striking
    feature.


    Weather can mislead you. A slimy cap dries shiny, with leaves or needles glued to it. Rain makes
    any cap wet, but not slippery like soap, and drought can crack a cap that is normally smooth.
    Compare several mushrooms if you can.
  fr: >-
    Inclinez le chapeau dans la lumière, puis caressez-le d’un doigt humide. Choisissez son
    caractère le plus frappant.


    La météo peut tromper. Un chapeau visqueux devient luisant en séchant et garde des feuilles ou
    des aiguilles collées. La pluie mouille tout chapeau sans le rendre glissant comme du savon, et
    la sécheresse peut craqueler un chapeau normalement lisse. Comparez plusieurs exemplaires si
    possible.
answers:
  - id: dry
    label:
      en: Dry
      fr: Sec
    hint:
      en: Smooth, matt or like suede
      fr: Lisse, mat ou comme du daim
    helpText:
      en: An even surface, bare or finely velvety, that does not stick to a damp finger.
      fr: Une surface unie, nue ou finement veloutée, qui ne colle pas au doigt humide.
    exampleSpeciesId: xerocomus-subtomentosus
  - id: viscid
    label:
      en: Slimy or sticky
      fr: Visqueux ou collant
    hint:
      en: Debris sticks to it
      fr: Les débris y restent collés
    helpText:
      en: Slippery when wet; tacky or shiny when dry.
      fr: Glissant par temps humide, poisseux ou luisant par temps sec.
    exampleSpeciesId: suillus-luteus
  - id: cracked
    label:
      en: Cracked
      fr: Craquelé
    hint:
      en: Like dried mud
      fr: Comme de la boue séchée
    helpText:
      en: The skin splits into small plates and the flesh shows between them.
      fr: La peau se fend en petites plaques et laisse voir la chair.
    exampleSpeciesId: xerocomellus-chrysenteron
  - id: scaly
    label:
      en: Scaly
      fr: Écailleux
    hint:
      en: Like tiles or tufts
      fr: En tuiles ou en mèches
    helpText:
      en: Flat or raised scales that are part of the skin and do not wipe off.
      fr: Des écailles plaquées ou dressées, qui font partie de la peau et ne s’essuient pas.
    exampleSpeciesId: suillus-cavipes
  - id: warty
    label:
      en: Loose patches
      fr: À flocons
    hint:
      en: They rub off
      fr: Ils partent au doigt
    helpText:
      en: Warts or patches that lie on the skin and slide off without tearing it. Rain can wash them away.
      fr:
        Des verrues ou des plaques posées sur la peau, qui s’enlèvent sans la déchirer. La pluie peut
        les emporter.
    exampleSpeciesId: amanita-muscaria
  - id: fibrous
    label:
      en: Fibrous
      fr: Fibreux
    hint:
      en: As if combed
      fr: Comme peigné
    helpText:
      en: Fine fibres or streaks run from the centre to the edge.
      fr: De fines fibres ou rayures vont du centre vers le bord.
    exampleSpeciesId: grifola-frondosa
  - id: zoned
    label:
      en: Zoned
      fr: Zoné
    hint:
      en: Rings, like a target
      fr: En cercles, comme une cible
    helpText:
      en: Bands of different shades follow the curve of the edge.
      fr: Des bandes de teintes différentes suivent la courbe du bord.
    exampleSpeciesId: meripilus-giganteus
  - id: hairy
    label:
      en: Hairy
      fr: Poilu
    hint:
      en: Woolly or bristly
      fr: Laineux ou hérissé
    helpText:
      en: Hairs long enough to see, all over the cap or around its edge.
      fr: Des poils bien visibles, sur tout le chapeau ou sur son pourtour.
    exampleSpeciesId: trametes-hirsuta
