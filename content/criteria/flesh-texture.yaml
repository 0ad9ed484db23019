id: flesh-texture
edition: full
order: 21
difficulty: easy
label:
  en: Flesh texture
  fr: Consistance de la chair
question:
  en: What does the flesh feel like?
  fr: Quelle est la consistance de la chair ?
instruction:
  en: Bend a piece until it breaks.
  fr: Pliez un morceau jusqu’à ce qu’il casse.
checkLabel:
  en: Break a piece
  fr: Casser un morceau
helpText:
  en: >-
    Bend the stem between your fingers until it gives, and look at the broken ends. If there is no
    stem, try a piece of the edge.


    A clean break with no threads is brittle. A stem that splits into strands is fleshy, however
    thin or fragile it is. Use a fresh specimen: drought makes soft flesh tough and shrinks jelly to
    a hard film.
  fr: >-
    Pliez le pied entre vos doigts jusqu’à ce qu’il cède, et regardez la cassure. S’il n’y a pas de
    pied, essayez avec un morceau du bord.


    Une cassure nette, sans fils, indique une chair cassante. Un pied qui s’effiloche est charnu,
    même s’il est fin ou fragile. Prenez un exemplaire frais : la sécheresse durcit les chairs
    tendres et réduit les gelées à une pellicule.
answers:
  - id: fleshy
    label:
      en: Fleshy
      fr: Charnue
    hint:
      en: Soft or fibrous
      fr: Tendre ou fibreuse
    helpText:
      en: It cuts easily and tears into fibres, like a shop-bought mushroom.
      fr: Elle se coupe facilement et se déchire en fibres, comme un champignon de Paris.
  - id: brittle
    label:
      en: Brittle
      fr: Cassante
    hint:
      en: Snaps like chalk
      fr: Casse comme de la craie
    helpText:
      en: It snaps cleanly or crumbles like chalk or wax, leaving no fibres.
      fr: Elle casse net ou s’émiette comme de la craie ou de la cire, sans laisser de fibres.
  - id: leathery
    label:
      en: Leathery
      fr: Coriace
    hint:
      en: Bends without breaking
      fr: Plie sans casser
    helpText:
      en: Flexible and hard to tear, like leather.
      fr: Souple et difficile à déchirer, comme du cuir.
  - id: woody
    label:
      en: Woody or corky
      fr: Dure
    hint:
      en: Hard to cut
      fr: Comme du bois ou du liège
    helpText:
      en: Stiff and hard, so that a fingernail barely marks it.
      fr: Rigide et dure, au point que l’ongle la marque à peine.
  - id: gelatinous
    label:
      en: Like jelly
      fr: Gélatineuse
    hint:
      en: Wobbly or rubbery
      fr: Tremblante ou élastique
    helpText:
      en: Moist, springy and often translucent.
      fr: Humide, élastique et souvent translucide.
