id: pore-size
edition: lite
order: 9
difficulty: hard
appliesWhen:
  hymenophore: [pores]
label:
  en: Pore size
  fr: Taille des pores
question:
  en: How big are the pores?
  fr: Quelle est la taille des pores ?
instruction:
  en: Look halfway between the stem and the edge.
  fr: Regardez à mi-chemin entre le pied et le bord.
checkLabel:
  en: Check the pore size
  fr: Regarder la taille des pores
helpText:
  en: >-
    Use a fully open mushroom and look at the pores halfway between the stem and the edge of the
    cap. Compare one hole with the tip of a ballpoint pen, which is about a millimetre wide.


    Pores widen with age and are always tight in a young mushroom. Those next to the stem are often
    stretched, so do not judge by them.
  fr: >-
    Prenez un champignon bien ouvert et regardez les pores à mi-chemin entre le pied et le bord du
    chapeau. Comparez un trou à la pointe d’un stylo à bille, large d’environ un millimètre.


    Les pores s’élargissent avec l’âge et sont toujours serrés chez un jeune. Ceux qui touchent le
    pied sont souvent étirés : ne vous y fiez pas.
answers:
  - id: fine
    label:
      en: Fine
      fr: Fins
    hint:
      en: Like pinpricks
      fr: Comme des piqûres d’épingle
    helpText:
      en: Tiny round holes, hard to make out at arm’s length.
      fr: De minuscules trous ronds, difficiles à distinguer à bout de bras.
    exampleSpeciesId: boletus-edulis
  - id: wide
    label:
      en: Wide
      fr: Larges
    hint:
      en: A pen tip would fit
      fr: Une pointe de stylo y entre
    helpText:
      en: Holes about a millimetre wide or more, often angular like a honeycomb.
      fr: Des trous d’environ un millimètre ou plus, souvent anguleux comme un rayon de miel.
    exampleSpeciesId: suillus-bovinus
  - id: maze
    label:
      en: Like a maze
      fr: En labyrinthe
    hint:
      en: Long, winding slots
      fr: De longues fentes sinueuses
    helpText:
      en: The holes stretch into slots and winding passages.
      fr: Les trous s’étirent en fentes et en couloirs sinueux.
    exampleSpeciesId: gyrodon-lividus
