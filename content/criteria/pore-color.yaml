id: pore-color
edition: lite
order: 3
difficulty: easy
appliesWhen:
  hymenophore: [pores]
label:
  en: Pore colour
  fr: Couleur des pores
question:
  en: What colour are the pores?
  fr: De quelle couleur sont les pores ?
instruction:
  en: Look at a part that you have not touched.
  fr: Regardez une zone que vous n’avez pas touchée.
checkLabel:
  en: Check the pores
  fr: Regarder les pores
helpText:
  en: >-
    Hold the mushroom by its stem and look straight at the sponge-like surface under the cap, in
    daylight. Judge the surface only: the tubes behind it can be another colour.


    Pores change as the mushroom ages, so answer for the one in your hand. Ignore bruises and mould.
    If the pores are orange or red near the stem and yellow only at the edge, choose orange or red:
    several poisonous boletes look like this.
  fr: >-
    Tenez le champignon par le pied et regardez de face la surface en éponge sous le chapeau, à la
    lumière du jour. Ne jugez que la surface : les tubes, derrière, peuvent être d’une autre
    couleur.


    Les pores changent avec l’âge : répondez pour l’exemplaire que vous tenez. Ignorez les
    meurtrissures et les moisissures. S’ils sont orange ou rouges près du pied et jaunes seulement
    au bord, choisissez orange ou rouge : plusieurs bolets toxiques sont ainsi.
answers:
  - id: white
    label:
      en: White
      fr: Blancs
    hint:
      en: White to cream
      fr: De blanc à crème
    helpText:
      en: White or cream. Many boletes start like this and change colour later.
      fr: Blancs ou crème. Beaucoup de bolets commencent ainsi, puis changent de couleur.
    exampleSpeciesId: boletus-aereus
    swatchColor: '#f3eee1'
  - id: yellow
    label:
      en: Yellow
      fr: Jaunes
    hint:
      en: Butter to gold
      fr: De beurre à doré
    helpText:
      en: Pale, lemon or golden yellow, with no orange or red near the stem.
      fr: Jaune pâle, citron ou doré, sans orange ni rouge près du pied.
    exampleSpeciesId: butyriboletus-appendiculatus
    swatchColor: '#e8c83d'
  - id: olive
    label:
      en: Olive
      fr: Olive
    hint:
      en: Greenish yellow
      fr: Jaune verdâtre
    helpText:
      en: A dull yellow-green, common in older boletes whose spores are ripe.
      fr: Un jaune-vert terne, fréquent chez les bolets âgés dont les spores sont mûres.
    exampleSpeciesId: imleria-badia
    swatchColor: '#99964a'
  - id: orange
    label:
      en: Orange
      fr: Orange
    hint:
      en: Apricot to rust
      fr: D’abricot à rouille
    helpText:
      en: Orange or rusty, sometimes fading to yellow at the edge of the cap.
      fr: Orange ou rouille, passant parfois au jaune vers le bord du chapeau.
    exampleSpeciesId: suillellus-queletii
    swatchColor: '#df7f30'
  - id: red
    label:
      en: Red
      fr: Rouges
    hint:
      en: Brick to blood red
      fr: De brique à rouge sang
    helpText:
      en: A clear red, often only on the surface, over yellow tubes.
      fr: Un rouge franc, souvent limité à la surface, sur des tubes jaunes.
    exampleSpeciesId: neoboletus-erythropus
    swatchColor: '#ad2b24'
  - id: pink
    label:
      en: Pink
      fr: Roses
    hint:
      en: Even a faint blush
      fr: Même à peine rosés
    helpText:
      en: Pale or dirty pink. Hold white paper beside the pores to see a faint tint.
      fr: Rose pâle ou rose sale. Approchez un papier blanc pour déceler une teinte légère.
    exampleSpeciesId: tylopilus-felleus
    swatchColor: '#dcaaa5'
  - id: purple
    label:
      en: Violet
      fr: Violets
    hint:
      en: Lilac to purple
      fr: De lilas à violet
    helpText:
      en: Lilac or violet, often brightest near the edge and fading to brown with age.
      fr: Lilas ou violets, souvent plus vifs près du bord et brunissant avec l’âge.
    exampleSpeciesId: hirschioporus-abietinus
    swatchColor: '#94689c'
  - id: gray
    label:
      en: Grey
      fr: Gris
    hint:
      en: Dirty white to smoky
      fr: De blanc sale à fumée
    helpText:
      en: Greyish or grey-beige, with no yellow or pink in it.
      fr: Grisâtres ou gris-beige, sans jaune ni rose.
    exampleSpeciesId: strobilomyces-strobilaceus
    swatchColor: '#a8a297'
  - id: brown
    label:
      en: Brown
      fr: Bruns
    hint:
      en: Cinnamon to chocolate
      fr: De cannelle à chocolat
    helpText:
      en: Brown all over, even where nothing has touched them.
      fr: Bruns partout, même là où rien ne les a touchés.
    exampleSpeciesId: porphyrellus-porphyrosporus
    swatchColor: '#8a5a36'
