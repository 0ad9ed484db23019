id: ring-type
edition: full
order: 45
difficulty: hard
appliesWhen:
  hymenophore: [gills]
  stipe-position: [central]
  stipe-ring: [present]
label:
  en: Kind of ring
  fr: Type d’anneau
question:
  en: What is the ring like?
  fr: Comment est l’anneau ?
instruction:
  en: On a fully open mushroom, nudge the ring. Don’t force it.
  fr: Sur un exemplaire bien ouvert, poussez l’anneau sans forcer.
checkLabel:
  en: Check the kind of ring
  fr: Examiner l’anneau
helpText:
  en: >-
    Choose a mushroom whose cap is fully open and whose ring is whole. Look at the ring from the
    side, then push it gently up and down without tearing it. Answer “Don’t know” if it is torn,
    missing, only cobweb threads, still joined to the cap, or thick but stuck in place.


    The small, deadly dapperlings have a thin ring or a woolly band, where the parasol has a thick
    ring that slides. The ring never proves that a mushroom is edible: the death cap has a skirt,
    and a ring can slide on poisonous parasols and on a small, deadly brown mushroom.
  fr: >-
    Choisissez un exemplaire au chapeau bien ouvert et à l’anneau intact. Regardez l’anneau de
    profil, puis poussez-le doucement de haut en bas, sans le déchirer. Répondez « Je ne sais pas »
    s’il est déchiré, absent, réduit à une cortine, encore relié au chapeau, ou épais mais immobile.


    Les petites lépiotes mortelles ont un anneau mince ou un bracelet laineux, alors que la
    coulemelle a un anneau épais qui coulisse. Aucun anneau ne prouve qu’un champignon est
    comestible : l’amanite phalloïde porte une jupe, et l’anneau peut coulisser chez de grandes
    lépiotes toxiques comme chez un petit champignon brun mortel.
answers:
  - id: skirt
    label:
      en: A wide skirt
      fr: Une large jupe
    hint:
      en: Hanging down
      fr: Qui pend
    helpText:
      en:
        A broad, soft skin is fixed by its upper edge and hangs well down the stem, sometimes lying flat
        against it.
      fr:
        Une membrane ample et souple, fixée par le haut, retombe largement le long du pied, parfois
        plaquée contre lui.
    exampleSpeciesId: amanita-rubescens
  - id: sliding
    label:
      en: Thick and sliding
      fr: Épais et coulissant
    hint:
      en: Moves like a ring on a finger
      fr: Comme une bague sur un doigt
    helpText:
      en:
        A sturdy ring, often with two frayed edges, slides up and down the stem and stays whole. A thin
        ring that tears loose when pushed does not count.
      fr:
        Un anneau robuste, souvent à double bord frangé, coulisse sur le pied en restant entier. Un
        anneau mince qui s’arrache quand on le pousse ne compte pas.
    exampleSpeciesId: macrolepiota-procera
  - id: narrow
    label:
      en: Narrow or woolly
      fr: Étroit ou laineux
    hint:
      en: A small collar or a band
      fr: Une collerette ou un bracelet
    helpText:
      en: A small, thin collar, a ridge or a band of fluff circles the stem. It is often fragile.
      fr: Une petite collerette mince, un bourrelet ou un bracelet pelucheux entoure le pied. Il est
        souvent fragile.
    exampleSpeciesId: lepiota-brunneolilacea
