id: flesh-color
edition: lite
order: 8
difficulty: easy
label:
  en: Flesh colour
  fr: Couleur de la chair
question:
  en: What colour is the flesh?
  fr: De quelle couleur est la chair ?
instruction:
  en: Look the moment you cut it.
  fr: Regardez à l’instant de la coupe.
checkLabel:
  en: Check the flesh
  fr: Regarder la chair
helpText:
  en: >-
    The flesh is the inside of the mushroom. Cut from top to bottom with a clean knife and look at
    once at the thickest part of the cap.


    Some flesh changes colour in seconds. If you missed it, cut a fresh slice. Ignore the tubes or
    gills, the thin coloured line under the skin, the base of the stem and any maggot damage.
  fr: >-
    La chair est l’intérieur du champignon. Coupez de haut en bas avec un couteau propre et regardez
    aussitôt la partie la plus épaisse du chapeau.


    Certaines chairs changent de couleur en quelques secondes. Si vous avez manqué l’instant,
    recoupez une tranche. Ignorez les tubes ou les lames, le liseré coloré sous la peau, la base du
    pied et les parties véreuses.
answers:
  - id: white
    label:
      en: White
      fr: Blanche
    hint:
      en: White to cream
      fr: De blanc à crème
    helpText:
      en: White, off-white or cream, like the crumb of white bread.
      fr: Blanche, blanchâtre ou crème, comme de la mie de pain.
    exampleSpeciesId: boletus-edulis
    swatchColor: '#f4efe2'
  - id: yellow
    label:
      en: Yellow
      fr: Jaune
    hint:
      en: Butter to egg yolk
      fr: De beurre à jaune d’œuf
    helpText:
      en: Clearly yellow beside a piece of white paper, even if it then turns blue.
      fr: Nettement jaune à côté d’un papier blanc, même si elle bleuit ensuite.
    exampleSpeciesId: neoboletus-erythropus
    swatchColor: '#ecd35a'
  - id: orange-red
    label:
      en: Orange, pink or red
      fr: Orange, rose ou rouge
    hint:
      en: From the first moment
      fr: Dès le premier instant
    helpText:
      en: Already orange, pink or red as the knife goes through, not after a wait.
      fr: Déjà orange, rose ou rouge au passage du couteau, sans attendre.
    exampleSpeciesId: fistulina-hepatica
    swatchColor: '#cc5f48'
  - id: brown
    label:
      en: Brown
      fr: Brune
    hint:
      en: Tan to rust
      fr: De fauve à rouille
    helpText:
      en: Evenly tan, cinnamon or dark brown in a sound specimen.
      fr: Uniformément fauve, cannelle ou brun sombre sur un exemplaire sain.
    exampleSpeciesId: hapalopilus-rutilans
    swatchColor: '#99693f'
  - id: purple
    label:
      en: Purple
      fr: Violette
    hint:
      en: Lilac to violet
      fr: De lilas à violet
    helpText:
      en: Lilac or violet, sometimes marbled with white.
      fr: Lilas ou violette, parfois marbrée de blanc.
    exampleSpeciesId: laccaria-amethystina
    swatchColor: '#8a68a6'
  - id: gray
    label:
      en: Grey or black
      fr: Grise ou noire
    hint:
      en: Ash to charcoal
      fr: De cendre à charbon
    helpText:
      en: Grey or black from the start, not after darkening in the air.
      fr: Grise ou noire d’emblée, et non après avoir foncé à l’air.
    swatchColor: '#5f5b58'
