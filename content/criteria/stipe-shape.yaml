id: stipe-shape
edition: lite
order: 15
difficulty: hard
appliesWhen:
  hymenophore: [pores, gills]
  stipe-position: [central]
label:
  en: Stem shape
  fr: Forme du pied
question:
  en: What shape is the stem?
  fr: Quelle est la forme du pied ?
instruction:
  en: Look at it whole, down to the base.
  fr: Regardez-le en entier, jusqu’à la base.
checkLabel:
  en: Check the stem shape
  fr: Regarder la forme du pied
helpText:
  en: >-
    Ease the whole mushroom out of the ground with a knife and brush the base clean. Hold it upright
    and compare the width of the stem at the top, in the middle and at the bottom.


    A cut stem has lost its most telling part, and a root snaps easily if you pull. Young stems are
    often plumper than old ones, so use a grown mushroom.
  fr: >-
    Dégagez le champignon entier avec un couteau et brossez sa base. Tenez-le droit et comparez la
    largeur du pied en haut, au milieu et en bas.


    Un pied coupé a perdu sa partie la plus parlante, et une racine casse vite si l’on tire. Les
    jeunes pieds sont souvent plus ventrus que les vieux : prenez un exemplaire adulte.
answers:
  - id: swollen
    label:
      en: Swollen
      fr: Renflé
    hint:
      en: A barrel, club or bulb
      fr: En tonneau, massue ou bulbe
    helpText:
      en: Clearly wider in the middle or at the base than under the cap.
      fr: Nettement plus large au milieu ou à la base que sous le chapeau.
    exampleSpeciesId: boletus-edulis
  - id: cylindrical
    label:
      en: Even
      fr: Cylindrique
    hint:
      en: The same width throughout
      fr: De même largeur partout
    helpText:
      en: About the same width from top to bottom, whether straight or curved.
      fr: À peu près de la même largeur de haut en bas, qu’il soit droit ou courbé.
    exampleSpeciesId: imleria-badia
  - id: rooting
    label:
      en: Rooting
      fr: En racine
    hint:
      en: Pointed like a carrot
      fr: Pointu comme une carotte
    helpText:
      en: The base narrows to a point that continues into the soil or wood.
      fr: La base s’amincit en une pointe qui s’enfonce dans le sol ou le bois.
    exampleSpeciesId: alessioporus-ichnusanus
