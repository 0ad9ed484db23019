id: cap-margin
edition: full
order: 28
difficulty: hard
appliesWhen:
  hymenophore: [gills]
  stipe-position: [central]
label:
  en: Cap edge
  fr: Bord du chapeau
question:
  en: Is the edge of the cap lined?
  fr: Le bord du chapeau est-il strié ?
instruction:
  en: Look from above, against the light.
  fr: Regardez de dessus, à contre-jour.
checkLabel:
  en: Check the cap edge
  fr: Regarder le bord du chapeau
helpText:
  en: >-
    Look at the outer part of the cap from above. Search for short, evenly spaced lines that point
    to the centre. They may be real grooves, or the gills showing through thin, damp flesh.


    Lines of the second kind vanish as the cap dries, so look soon after picking. Splits and
    irregular fibres do not count.
  fr: >-
    Regardez le pourtour du chapeau de dessus. Cherchez de courtes lignes régulières, dirigées vers
    le centre. Ce sont soit de vrais sillons, soit les lames vues à travers une chair mince et
    humide.


    Ces dernières disparaissent quand le chapeau sèche : regardez peu après la cueillette. Les
    fentes et les fibres irrégulières ne comptent pas.
answers:
  - id: plain
    label:
      en: Not lined
      fr: Non strié
    hint:
      en: Like the rest of the cap
      fr: Comme le reste du chapeau
    helpText:
      en: No regular lines, though the edge may be wavy, rolled or fringed.
      fr: Pas de lignes régulières, même si le bord est ondulé, enroulé ou frangé.
    exampleSpeciesId: agaricus-campestris
  - id: striate
    label:
      en: Lined
      fr: Strié
    hint:
      en: Like the teeth of a comb
      fr: Comme les dents d’un peigne
    helpText:
      en: Regular lines or grooves run inwards all round the edge.
      fr: Des lignes ou des sillons réguliers partent du bord, sur tout le pourtour.
    exampleSpeciesId: amanita-fulva
