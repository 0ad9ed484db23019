id: cap-shade
edition: lite
order: 39
difficulty: hard
appliesWhen:
  hymenophore: [pores]
label:
  en: Cap shade
  fr: Ton du chapeau
question:
  en: Is the cap pale or deeply coloured?
  fr: Le chapeau est-il pâle ou de couleur soutenue ?
instruction:
  en: Compare it with brown cardboard.
  fr: Comparez-le à du carton brun.
checkLabel:
  en: Check the cap’s shade
  fr: Regarder le ton du chapeau
helpText:
  en: >-
    Look at the top of the cap as a whole, in daylight but out of direct sun, and think of an ordinary
    cardboard box. Ignore cracks, bruises and patches that were hidden under leaves.


    Rain darkens a cap and sun bleaches it. If it is close to the shade of cardboard, answer “Don’t
    know”.
  fr: >-
    Regardez le dessus du chapeau dans son ensemble, à la lumière du jour mais à l’ombre, en pensant
    à un carton d’emballage. Ignorez les craquelures, les meurtrissures et les zones restées sous des
    feuilles.


    La pluie fonce un chapeau et le soleil le décolore. Si son ton est proche de celui du carton, répondez
    « Je ne sais pas ».
answers:
  - id: pale
    label:
      en: Pale
      fr: Pâle
    hint:
      en: Lighter than cardboard
      fr: Plus clair que le carton
    helpText:
      en: Whitish, putty, straw, pale grey, pale beige or faintly pink.
      fr: Blanchâtre, mastic, paille, gris clair, beige pâle ou à peine rosé.
    exampleSpeciesId: caloboletus-radicans
  - id: deep
    label:
      en: Dark or vivid
      fr: Foncé ou vif
    hint:
      en: Darker or brighter
      fr: Plus sombre ou plus éclatant
    helpText:
      en: A full brown, olive or dark grey, or a strong yellow, orange, pink or red.
      fr:
        Un brun franc, un olive ou un gris sombre, ou bien un jaune, un orange, un rose ou un rouge
        soutenu.
    exampleSpeciesId: imleria-badia
