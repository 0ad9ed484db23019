id: stipe-ring
edition: lite
order: 13
difficulty: easy
appliesWhen:
  hymenophore: [pores, gills]
  stipe-position: [central]
label:
  en: Ring
  fr: Anneau
question:
  en: Is there a ring on the stem?
  fr: Y a-t-il un anneau sur le pied ?
instruction:
  en: Look at the upper half of the stem.
  fr: Regardez la moitié supérieure du pied.
checkLabel:
  en: Look for a ring
  fr: Chercher un anneau
helpText:
  en: >-
    A ring is what remains of a veil that covered the underside of the young cap. Look all round the
    upper stem before handling it. In a young mushroom the veil may still stretch from the stem to
    the edge of the cap, which counts too.


    Rings shrivel, stick to the stem or fall off, and slugs eat them. Check several mushrooms of
    different ages before deciding that there is none.
  fr: >-
    L’anneau est le reste d’un voile qui couvrait le dessous du jeune chapeau. Faites le tour du
    haut du pied avant de le manipuler. Chez un jeune, le voile peut être encore tendu entre le pied
    et le bord du chapeau : cela compte aussi.


    Un anneau se flétrit, se colle au pied ou tombe, et les limaces le mangent. Regardez plusieurs
    exemplaires d’âges différents avant de conclure qu’il n’y en a pas.
answers:
  - id: present
    label:
      en: A ring
      fr: Un anneau
    hint:
      en: A skirt or a collar
      fr: Une jupe ou une bague
    helpText:
      en: A band of skin, wool or slime circles the stem, even if it has collapsed.
      fr: Une bande membraneuse, laineuse ou gluante entoure le pied, même affaissée.
    exampleSpeciesId: suillus-luteus
  - id: absent
    label:
      en: No ring
      fr: Pas d’anneau
    hint:
      en: Not even a trace
      fr: Pas même une trace
    helpText:
      en: Nothing circles the stem, even in young mushrooms. A band of colour alone is not a ring.
      fr: Rien n’entoure le pied, même chez les jeunes. Une simple zone colorée n’est pas un anneau.
    exampleSpeciesId: boletus-edulis
  - id: cobweb
    label:
      en: Cobweb threads
      fr: Une cortine
    hint:
      en: Or a rusty trace
      fr: Des fils ou une trace rouille
    helpText:
      en: Fine threads link the young cap to the stem. Later they lie on the stem, often stained by
        spores.
      fr:
        De fins fils, en toile d’araignée, relient le jeune chapeau au pied. Ils s’y plaquent ensuite,
        souvent teintés par les spores.
    exampleSpeciesId: cortinarius-violaceus
