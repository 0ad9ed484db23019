id: gill-color
edition: full
order: 22
difficulty: hard
appliesWhen:
  hymenophore: [gills]
label:
  en: Gill colour
  fr: Couleur des lames
question:
  en: What colour are the gills?
  fr: De quelle couleur sont les lames ?
instruction:
  en: Look at an open cap, in daylight.
  fr: Regardez un chapeau ouvert, à la lumière du jour.
checkLabel:
  en: Check the gills
  fr: Regarder les lames
helpText:
  en: >-
    Turn an open cap over and tilt it so that you see the sides of the gills, not only their edges.
    Use daylight, as green leaves overhead and torches both change the colour.


    Gills often darken as the spores ripen, so answer for the mushroom in your hand. Ignore bruises.
    White gills with a ring and a swollen base are the marks of the deadliest mushrooms: keep any
    such find apart from the rest.
  fr: >-
    Retournez un chapeau ouvert et inclinez-le pour voir la face des lames, pas seulement leur
    arête. Placez-vous à la lumière du jour : le feuillage et les lampes faussent les couleurs.


    Les lames foncent souvent quand les spores mûrissent : répondez pour l’exemplaire que vous
    tenez. Ignorez les meurtrissures. Des lames blanches, un anneau et une base renflée signalent
    les champignons les plus dangereux : gardez une telle récolte à l’écart.
answers:
  - id: white
    label:
      en: White
      fr: Blanches
    hint:
      en: White to cream
      fr: De blanc à crème
    helpText:
      en: White, ivory or pale cream.
      fr: Blanches, ivoire ou crème pâle.
    exampleSpeciesId: amanita-phalloides
    swatchColor: '#f3eee1'
  - id: yellow
    label:
      en: Yellow
      fr: Jaunes
    hint:
      en: Lemon to ochre
      fr: De citron à ocre
    helpText:
      en: Clearly yellow or ochre beside white paper.
      fr: Nettement jaunes ou ocre à côté d’un papier blanc.
    exampleSpeciesId: tricholoma-sulphureum
    swatchColor: '#e3c34a'
  - id: orange
    label:
      en: Orange
      fr: Orange
    hint:
      en: Apricot to carrot
      fr: D’abricot à carotte
    helpText:
      en: A clear orange, brighter than rust.
      fr: Un orange franc, plus vif que la rouille.
    exampleSpeciesId: hygrophoropsis-aurantiaca
    swatchColor: '#e48632'
  - id: pink
    label:
      en: Pink
      fr: Roses
    hint:
      en: Flesh to salmon
      fr: De chair à saumon
    helpText:
      en: Pale or deep pink. Some start white and turn pink with age.
      fr: Rose pâle ou soutenu. Certaines naissent blanches et rosissent avec l’âge.
    exampleSpeciesId: pluteus-cervinus
    swatchColor: '#dda7a0'
  - id: red
    label:
      en: Red
      fr: Rouges
    hint:
      en: Scarlet to blood red
      fr: D’écarlate à rouge sang
    helpText:
      en: Red all over, not just spotted or edged with red.
      fr: Entièrement rouges, pas seulement tachées ou bordées de rouge.
    exampleSpeciesId: cortinarius-sanguineus
    swatchColor: '#9f2723'
  - id: purple
    label:
      en: Purple
      fr: Violettes
    hint:
      en: Lilac to violet
      fr: De lilas à violet
    helpText:
      en: Lilac, violet or bluish. The tint may last only in young mushrooms.
      fr: Lilas, violettes ou bleutées. La teinte ne persiste parfois que chez les jeunes.
    exampleSpeciesId: laccaria-amethystina
    swatchColor: '#80589f'
  - id: gray
    label:
      en: Grey
      fr: Grises
    hint:
      en: Ash to smoky
      fr: De cendre à fumée
    helpText:
      en: Pale or smoky grey.
      fr: Gris pâle ou gris fumée.
    exampleSpeciesId: hypholoma-capnoides
    swatchColor: '#9b9792'
  - id: olive
    label:
      en: Olive
      fr: Olive
    hint:
      en: Greenish
      fr: Verdâtres
    helpText:
      en: Greenish yellow to olive green.
      fr: De jaune verdâtre à vert olive.
    exampleSpeciesId: hypholoma-fasciculare
    swatchColor: '#8e9345'
  - id: brown
    label:
      en: Brown
      fr: Brunes
    hint:
      en: Clay to rust
      fr: D’argile à rouille
    helpText:
      en: The colour of milky coffee, cinnamon or rust.
      fr: Couleur de café au lait, de cannelle ou de rouille.
    exampleSpeciesId: galerina-marginata
    swatchColor: '#9a6538'
  - id: black
    label:
      en: Dark brown to black
      fr: Brun sombre à noires
    hint:
      en: Chocolate to ink
      fr: De chocolat à encre
    helpText:
      en: Dark chocolate, purple-black or black, sometimes mottled or melting into ink.
      fr: Chocolat noir, noir violacé ou noires, parfois pommelées ou fondant en encre.
    exampleSpeciesId: agaricus-campestris
    swatchColor: '#33241f'
