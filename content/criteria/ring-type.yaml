id: ring-type
edition: full
order: 45
difficulty: hard
appliesWhen:
  hymenophore: [gills]
  stipe-position: [central]
  stipe-ring: [present]
  gill-attachment: [free]
label:
  en: Kind of ring
  fr: Type d’anneau
question:
  en: What is the ring like?
  fr: Comment est l’anneau ?
instruction:
  en: On a fully open mushroom, nudge it along the stem.
  fr: Sur un exemplaire bien ouvert, poussez-le le long du pied.
checkLabel:
  en: Check the kind of ring
  fr: Examiner l’anneau
helpText:
  en: >-
    Choose a mushroom whose cap is fully open and whose ring is whole. Look at the ring from the
    side, then push it gently up and down without tearing it. Answer “Don’t know” if it is torn,
    missing, still joined to the cap, or thick but stuck in place.


    The small, deadly dapperlings have only a narrow ring or a woolly band, where the parasol has a
    thick ring that slides. No ring proves that a mushroom is edible: the death cap has a skirt, and
    some poisonous parasols have a sliding ring.
  fr: >-
    Choisissez un exemplaire au chapeau bien ouvert et à l’anneau intact. Regardez l’anneau de
    profil, puis poussez-le doucement de haut en bas, sans le déchirer. Répondez « Je ne sais pas »
    s’il est déchiré, absent, encore relié au chapeau, ou épais mais immobile.


    Les petites lépiotes mortelles n’ont qu’un anneau étroit ou un bracelet laineux, alors que la
    coulemelle a un anneau épais qui coulisse. Aucun anneau ne prouve qu’un champignon est
    comestible : l’amanite phalloïde porte une jupe, et certaines grandes lépiotes toxiques ont un
    anneau coulissant.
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
      en: A sturdy ring, often with two frayed edges, comes loose in one piece and slides along the stem.
      fr:
        Un anneau robuste, souvent à double bord frangé, se libère d’un seul tenant et coulisse sur le
        pied.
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
