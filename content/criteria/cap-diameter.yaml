id: cap-diameter
edition: lite
order: 11
difficulty: hard
label:
  en: Cap width
  fr: Largeur du chapeau
question:
  en: How wide is the cap?
  fr: Quelle est la largeur du chapeau ?
instruction:
  en: Measure a fully grown one, edge to edge.
  fr: Mesurez un exemplaire adulte, d’un bord à l’autre.
checkLabel:
  en: Measure the cap
  fr: Mesurer le chapeau
helpText:
  en: >-
    Choose a mushroom whose cap has opened and measure straight across it, not over the curve. If
    there is no cap, measure the whole fungus in its longest direction.


    Without a ruler, use a bank card: its short side is just under the first limit. Do not measure a
    young button, which may still double or triple in size; answer “Don’t know” instead.
  fr: >-
    Choisissez un champignon au chapeau ouvert et mesurez en ligne droite, sans suivre la courbure.
    S’il n’y a pas de chapeau, mesurez le champignon entier dans sa plus grande dimension.


    Sans règle, prenez une carte bancaire : son petit côté est juste sous la première limite. Ne
    mesurez pas un tout jeune exemplaire, qui peut encore doubler ou tripler ; répondez plutôt « Je
    ne sais pas ».
answers:
  - id: under-6
    label:
      en: Under 6 cm
      fr: Moins de 6 cm
    imperialLabel:
      en: Under 2½ in
      fr: Moins de 2½ po
    hint:
      en: Smaller than an egg
      fr: Plus petit qu’un œuf
    helpText:
      en: Even fully open, it is hardly wider than the short side of a bank card.
      fr: Même bien ouvert, il ne dépasse guère le petit côté d’une carte bancaire.
    exampleSpeciesId: aureoboletus-gentilis
  - id: 6-to-12
    label:
      en: 6 to 12 cm
      fr: De 6 à 12 cm
    imperialLabel:
      en: 2½ to 4¾ in
      fr: De 2½ à 4¾ po
    hint:
      en: About the palm of a hand
      fr: Environ la paume de la main
    helpText:
      en: Wider than the short side of a bank card, but no wider than a CD.
      fr: Plus large que le petit côté d’une carte bancaire, mais pas plus qu’un CD.
    exampleSpeciesId: imleria-badia
  - id: over-12
    label:
      en: Over 12 cm
      fr: Plus de 12 cm
    imperialLabel:
      en: Over 4¾ in
      fr: Plus de 4¾ po
    hint:
      en: A saucer or larger
      fr: Une soucoupe ou plus
    helpText:
      en: 'Wider than a CD: it hides the whole palm of your hand.'
      fr: 'Plus large qu’un CD : il cache toute la paume de la main.'
    exampleSpeciesId: boletus-edulis
