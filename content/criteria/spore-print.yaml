id: spore-print
edition: full
order: 32
difficulty: hard
isSlow: true
appliesWhen:
  hymenophore: [gills]
label:
  en: Spore print
  fr: Sporée
question:
  en: What colour is the spore print?
  fr: De quelle couleur est la sporée ?
instruction:
  en: Leave the cap on paper for a few hours.
  fr: Laissez le chapeau quelques heures sur du papier.
checkLabel:
  en: Make a spore print
  fr: Faire une sporée
helpText:
  en: >-
    Cut the stem off a fully open cap, and keep it. Lay the cap gills down, half on white paper and
    half on dark paper or glass. Put a drop of water on top, cover it with a bowl and leave it for
    at least four hours, or overnight, away from food, children and pets.


    Lift the cap, scrape the powder into a small heap and judge its colour in daylight.


    A white print is invisible on white paper, and a damp stain is not a print. Very young, dry or
    chilled caps may drop nothing. The colour of the gills does not always match that of the spores.
  fr: >-
    Coupez le pied d’un chapeau bien ouvert, et conservez-le. Posez le chapeau lames en bas, moitié
    sur du papier blanc, moitié sur du papier sombre ou du verre. Déposez une goutte d’eau dessus,
    couvrez d’un bol et attendez au moins quatre heures, ou une nuit, loin des aliments, des enfants
    et des animaux.


    Soulevez le chapeau, rassemblez la poudre en un petit tas et jugez sa couleur à la lumière du
    jour.


    Une sporée blanche est invisible sur du papier blanc, et une auréole humide n’est pas une
    sporée. Un chapeau trop jeune, sec ou réfrigéré peut ne rien déposer. La couleur des lames n’est
    pas toujours celle des spores.
answers:
  - id: white
    label:
      en: White
      fr: Blanche
    hint:
      en: White to pale cream
      fr: De blanc à crème pâle
    helpText:
      en: It shows clearly on the dark half and hardly at all on the white.
      fr: Elle se voit bien sur la moitié sombre, à peine sur la blanche.
    swatchColor: '#f5f1e6'
  - id: yellow
    label:
      en: Yellow
      fr: Jaune
    hint:
      en: Deep cream to ochre
      fr: De crème foncé à ocre
    helpText:
      en: Clearly yellowish against the white paper.
      fr: Nettement jaunâtre sur le papier blanc.
    swatchColor: '#ddb95e'
  - id: pink
    label:
      en: Pink
      fr: Rose
    hint:
      en: Salmon to pinkish brown
      fr: De saumon à brun rosé
    helpText:
      en: A dull, fleshy pink rather than a bright one.
      fr: Un rose chair terne plutôt qu’un rose vif.
    swatchColor: '#d39c8c'
  - id: green
    label:
      en: Green
      fr: Verte
    hint:
      en: Dull or greyish green
      fr: Vert terne ou gris-vert
    helpText:
      en: Rare in Europe. A large parasol with a green print is poisonous.
      fr: Rare en Europe. Une grande lépiote à sporée verte est toxique.
    swatchColor: '#8a9670'
  - id: brown
    label:
      en: Brown
      fr: Brune
    hint:
      en: Clay to rust
      fr: D’argile à rouille
    helpText:
      en: Clay, tobacco, cinnamon or rust, with no purple in it.
      fr: Argile, tabac, cannelle ou rouille, sans nuance violette.
    swatchColor: '#915b2e'
  - id: black
    label:
      en: Very dark
      fr: Très sombre
    hint:
      en: Purple-brown to black
      fr: De brun violacé à noir
    helpText:
      en: Dark chocolate, purple-brown or black.
      fr: Chocolat noir, brun violacé ou noire.
    swatchColor: '#2d2228'
