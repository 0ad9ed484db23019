id: woodland-type
edition: lite
order: 33
difficulty: easy
appliesWhen:
  hymenophore: [pores]
label:
  en: Foliage of the trees
  fr: Feuillage des arbres
question:
  en: Do the trees around it have leaves or needles?
  fr: Les arbres voisins ont-ils des feuilles ou des aiguilles ?
instruction:
  en: Look up, then at the ground.
  fr: Regardez en l’air, puis au sol.
checkLabel:
  en: Look at the trees
  fr: Regarder les arbres
helpText:
  en: >-
    You do not need to name the trees. Look at those within about fifteen paces, and at what has fallen
    from them. For a fungus on wood, think only of the tree that the wood came from.


    A single birch among pines, or one pine among oaks, can be the mushroom’s partner. If both kinds
    stand nearby, answer “Don’t know”.
  fr: >-
    Inutile de nommer les arbres. Regardez ceux qui se trouvent à une quinzaine de pas, et ce qui en
    est tombé. Pour un champignon sur bois, ne considérez que l’arbre dont vient ce bois.


    Un seul bouleau parmi des pins, ou un pin parmi des chênes, peut être le partenaire du champignon.
    Si les deux types sont présents, répondez « Je ne sais pas ».
answers:
  - id: broadleaf
    label:
      en: Leaves
      fr: Des feuilles
    hint:
      en: Oak, beech, birch…
      fr: Chêne, hêtre, bouleau…
    helpText:
      en: Trees or shrubs with flat leaves. Evergreens such as holm oak and rockrose count too.
      fr:
        Des arbres ou arbustes à feuilles plates. Ceux qui restent verts, comme le chêne vert et les
        cistes, comptent aussi.
  - id: conifer
    label:
      en: Needles
      fr: Des aiguilles
    hint:
      en: Pine, spruce, fir, larch
      fr: Pin, épicéa, sapin, mélèze
    helpText:
      en: Trees with needles and cones. Larch counts too, although it drops its needles in autumn.
      fr:
        Des arbres à aiguilles et à cônes. Le mélèze en fait partie, bien qu’il perde ses aiguilles
        en automne.
