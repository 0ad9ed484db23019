id: gill-spacing
edition: full
order: 24
difficulty: hard
appliesWhen:
  hymenophore: [gills]
label:
  en: Gill spacing
  fr: Espacement des lames
question:
  en: How close together are the gills?
  fr: Les lames sont-elles serrées ?
instruction:
  en: Look straight at the underside.
  fr: Regardez le dessous bien en face.
checkLabel:
  en: Check the gill spacing
  fr: Regarder l’espacement des lames
helpText:
  en: >-
    Hold an open cap upside down and look halfway between the stem and the edge. See whether the
    flesh of the cap shows between the gills.


    Do not judge at the very edge, where short gills fill the gaps, or on a cap that is still
    closed. If the spacing seems average, either answer will do.
  fr: >-
    Tenez un chapeau ouvert à l’envers et regardez à mi-chemin entre le pied et le bord. Voyez-vous
    la chair du chapeau entre les lames ?


    Ne jugez pas tout au bord, où de petites lames comblent les vides, ni sur un chapeau encore
    fermé. Si l’espacement semble moyen, les deux réponses conviennent.
answers:
  - id: crowded
    label:
      en: Crowded
      fr: Serrées
    hint:
      en: Almost touching
      fr: Elles se touchent presque
    helpText:
      en: So many and so close that you can hardly see between them.
      fr: Si nombreuses et si proches que l’on voit à peine entre elles.
    exampleSpeciesId: clitocybe-nebularis
  - id: distant
    label:
      en: Widely spaced
      fr: Espacées
    hint:
      en: Easy to count
      fr: Faciles à compter
    helpText:
      en: Clear gaps show the underside of the cap between the gills.
      fr: De larges intervalles laissent voir le dessous du chapeau.
    exampleSpeciesId: laccaria-amethystina
