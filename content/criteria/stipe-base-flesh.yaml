id: stipe-base-flesh
edition: lite
order: 17
difficulty: hard
appliesWhen:
  hymenophore: [pores]
  stipe-position: [central]
label:
  en: Flesh at the stem base
  fr: Chair à la base du pied
question:
  en: What colour is the flesh at the base of the stem?
  fr: De quelle couleur est la chair à la base du pied ?
instruction:
  en: Cut right through the bottom tip.
  fr: Fendez le pied jusqu’à son extrémité.
checkLabel:
  en: Cut the stem base
  fr: Couper la base du pied
helpText:
  en: >-
    Lift the mushroom out whole and split the stem right down to its tip. Compare the flesh in the
    lowest finger’s width with the flesh higher up. Look at once, and again after a few minutes.


    Wipe the blade first so that it does not drag soil across the cut. Ignore maggot tunnels. If the
    whole stem turns blue, the base included, answer “Same as the rest”.
  fr: >-
    Sortez le champignon entier et fendez le pied jusqu’à sa pointe. Comparez la chair du bas, sur
    la largeur d’un doigt, à celle du dessus. Regardez aussitôt, puis après quelques minutes.


    Essuyez d’abord la lame pour ne pas étaler de terre. Ignorez les galeries de larves. Si tout le
    pied bleuit, base comprise, répondez « Comme le reste ».
answers:
  - id: same
    label:
      en: Same as the rest
      fr: Comme le reste
    hint:
      en: No different colour
      fr: Pas de couleur distincte
    helpText:
      en: The base matches the rest of the stem’s flesh.
      fr: La base a la même couleur que le reste de la chair du pied.
    exampleSpeciesId: boletus-edulis
  - id: wine-red
    label:
      en: Wine red
      fr: Rouge betterave
    hint:
      en: Like beetroot
      fr: Ou lie-de-vin
    helpText:
      en: A dark red or purplish patch fills the bottom of the stem.
      fr: Une tache rouge sombre ou pourprée occupe le bas du pied.
    exampleSpeciesId: suillellus-queletii
    swatchColor: '#7d2238'
  - id: orange
    label:
      en: Orange
      fr: Orange
    hint:
      en: A patch or tiny dots
      fr: Une tache ou de petits points
    helpText:
      en: Carrot-orange specks or an orange zone. The specks can be very small, so look closely.
      fr:
        'Des points rouge carotte ou une zone orangée. Les points sont parfois minuscules : regardez de
        près.'
    exampleSpeciesId: hortiboletus-rubellus
    swatchColor: '#e27428'
  - id: yellow
    label:
      en: Bright yellow
      fr: Jaune vif
    hint:
      en: Brighter than the rest
      fr: Plus vif que le reste
    helpText:
      en: A chrome or golden yellow that stands out from the flesh above.
      fr: Un jaune de chrome ou doré qui tranche sur la chair du dessus.
    exampleSpeciesId: chalciporus-rubinus
    swatchColor: '#ecc51f'
  - id: blue-green
    label:
      en: Blue-green
      fr: Bleu-vert
    hint:
      en: Only at the base
      fr: Seulement à la base
    helpText:
      en: Turquoise or blue-green stains, which can take several minutes or more to appear.
      fr: Des taches turquoise ou bleu-vert, qui peuvent mettre plusieurs minutes ou plus à apparaître.
    exampleSpeciesId: leccinum-variicolor
    swatchColor: '#3c8f8c'
  - id: brown
    label:
      en: Brown
      fr: Brune
    hint:
      en: Tan to rust
      fr: De fauve à rouille
    helpText:
      en: Sound flesh that is tan, pinkish brown or rusty at the base only.
      fr: Une chair saine, fauve, brun rosé ou rouille à la base seulement.
    exampleSpeciesId: xerocomellus-porosporus
    swatchColor: '#8d6240'
