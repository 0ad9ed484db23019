id: stipe-interior
edition: lite
order: 16
difficulty: easy
appliesWhen:
  hymenophore: [pores, gills]
  stipe-position: [central]
label:
  en: Inside of the stem
  fr: Intérieur du pied
question:
  en: Is the stem solid or hollow?
  fr: Le pied est-il plein ou creux ?
instruction:
  en: Cut it lengthwise.
  fr: Coupez-le dans la longueur.
checkLabel:
  en: Look inside the stem
  fr: Regarder dans le pied
helpText:
  en: >-
    Slice the stem down its middle, from top to base, and look at the centre along its whole length.


    Maggots and slugs make ragged, stained tunnels, which do not count: a natural hollow is clean
    and follows the centre. Some stems become hollow only with age, so choose a grown mushroom.
  fr: >-
    Fendez le pied par le milieu, du sommet à la base, et regardez le centre sur toute la longueur.


    Les larves et les limaces creusent des galeries irrégulières et tachées, qui ne comptent pas :
    un creux naturel est propre et suit l’axe. Certains pieds ne se creusent qu’avec l’âge :
    choisissez un exemplaire adulte.
answers:
  - id: solid
    label:
      en: Solid
      fr: Plein
    hint:
      en: Flesh all the way through
      fr: De la chair partout
    helpText:
      en: The stem is filled with flesh, firm or soft, with no cavity.
      fr: Le pied est rempli de chair, ferme ou molle, sans cavité.
    exampleSpeciesId: boletus-edulis
  - id: hollow
    label:
      en: Hollow
      fr: Creux
    hint:
      en: A tube, or chambers
      fr: En tube ou à cavernes
    helpText:
      en: The stem has a channel down its centre, or a row of cavities.
      fr: Le pied présente un canal central ou une suite de cavités.
    exampleSpeciesId: gyroporus-castaneus
