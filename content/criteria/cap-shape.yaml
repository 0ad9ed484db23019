id: cap-shape
edition: full
order: 27
difficulty: hard
appliesWhen:
  hymenophore: [gills]
  stipe-position: [central]
label:
  en: Cap shape
  fr: Forme du chapeau
question:
  en: What shape is the cap?
  fr: Quelle est la forme du chapeau ?
instruction:
  en: Look at a grown one from the side.
  fr: Regardez un exemplaire adulte de profil.
checkLabel:
  en: Check the cap shape
  fr: Regarder la forme du chapeau
helpText:
  en: >-
    Hold the mushroom at eye level and look at its outline. Run a finger over the centre to feel for
    a bump or a dip.


    Nearly all caps start rounded, and many curl upwards when very old. If there are several, choose
    one of middle age.
  fr: >-
    Tenez le champignon à hauteur des yeux et regardez sa silhouette. Passez le doigt au centre pour
    sentir une bosse ou un creux.


    Presque tous les chapeaux naissent arrondis, et beaucoup se retroussent en vieillissant. Si vous
    en avez plusieurs, choisissez-en un d’âge moyen.
answers:
  - id: convex
    label:
      en: Rounded or flat
      fr: Bombé ou plat
    hint:
      en: A dome or a plate
      fr: En dôme ou en assiette
    helpText:
      en: An even curve or a flat top, with no clear bump or hollow.
      fr: Une courbe régulière ou un dessus plat, sans bosse ni creux nets.
    exampleSpeciesId: agaricus-campestris
  - id: umbonate
    label:
      en: With a bump
      fr: Mamelonné
    hint:
      en: Raised in the centre
      fr: Une bosse au centre
    helpText:
      en: An open cap with a blunt or pointed bump in the middle.
      fr: Un chapeau étalé, avec au milieu une bosse arrondie ou pointue.
    exampleSpeciesId: macrolepiota-procera
  - id: bell
    label:
      en: Bell or cone
      fr: En cloche ou en cône
    hint:
      en: Also egg-shaped
      fr: Ou en œuf
    helpText:
      en: The cap stays tall, and its sides hang down around the stem.
      fr: Le chapeau reste haut, et ses flancs descendent autour du pied.
    exampleSpeciesId: coprinus-comatus
  - id: funnel
    label:
      en: Funnel or dip
      fr: Creusé
    hint:
      en: Sunken in the centre
      fr: En entonnoir ou en nombril
    helpText:
      en: The centre is lower than its surroundings, from a small navel to a deep funnel.
      fr: Le centre est plus bas que le pourtour, du petit nombril à l’entonnoir profond.
    exampleSpeciesId: infundibulicybe-gibba
