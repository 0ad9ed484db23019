id: gill-attachment
edition: full
order: 23
difficulty: hard
appliesWhen:
  hymenophore: [gills]
  stipe-position: [central]
label:
  en: Gills at the stem
  fr: Insertion des lames
question:
  en: How do the gills meet the stem?
  fr: Comment les lames rejoignent-elles le pied ?
instruction:
  en: Cut it in half and look from the side.
  fr: Coupez-le en deux et regardez de profil.
checkLabel:
  en: Check where the gills end
  fr: Regarder l’insertion des lames
helpText:
  en: >-
    Cut the mushroom from top to bottom, exactly through the middle of the stem. Follow one long
    gill from the edge of the cap inwards and see where it ends.


    Some gills dip into a notch just before the stem but still touch it: these are attached. Gills
    can also tear away in an old cap, leaving traces on the stem. Use one that has just opened.
  fr: >-
    Coupez le champignon de haut en bas, exactement par le milieu du pied. Suivez une grande lame
    depuis le bord du chapeau et regardez où elle se termine.


    Certaines lames forment une échancrure juste avant le pied mais le touchent quand même : elles
    sont attachées. Sur un vieux chapeau, elles peuvent se détacher en laissant des traces sur le
    pied. Prenez un exemplaire qui vient de s’ouvrir.
answers:
  - id: free
    label:
      en: Free
      fr: Libres
    hint:
      en: They stop short of the stem
      fr: Elles ne touchent pas le pied
    helpText:
      en: A narrow gap runs round the top of the stem, which often twists out cleanly.
      fr: Un étroit fossé entoure le sommet du pied, qui se sépare souvent proprement du chapeau.
    exampleSpeciesId: macrolepiota-procera
  - id: attached
    label:
      en: Attached
      fr: Attachées
    hint:
      en: They touch the stem
      fr: Elles touchent le pied
    helpText:
      en: The gills join the stem, broadly or by a small notch, without running down it.
      fr: Les lames rejoignent le pied, largement ou par une petite échancrure, sans y descendre.
    exampleSpeciesId: hypholoma-fasciculare
  - id: decurrent
    label:
      en: Running down
      fr: Décurrentes
    hint:
      en: They continue down the stem
      fr: Elles descendent sur le pied
    helpText:
      en: The gills curve down and continue along the top of the stem.
      fr: Les lames s’incurvent et se prolongent sur le haut du pied.
    exampleSpeciesId: infundibulicybe-gibba
