id: cap-color
edition: lite
order: 2
difficulty: hard
label:
  en: Cap colour
  fr: Couleur du chapeau
question:
  en: What colour is the cap?
  fr: De quelle couleur est le chapeau ?
instruction:
  en: Choose the main colour, in daylight.
  fr: Choisissez la couleur dominante, à la lumière du jour.
checkLabel:
  en: Check the cap colour
  fr: Regarder la couleur du chapeau
helpText:
  en: >-
    Wipe away leaves and look at the top of the cap in daylight, out of direct sun. Choose the
    colour that covers most of it. If there is no cap, use the colour of the whole fungus.


    Rain darkens a cap; sun and age fade it. Ignore slug bites, finger marks and pale patches where
    a leaf was stuck. If you hesitate between two colours, choose either: a mistake on this question
    counts only half.
  fr: >-
    Ôtez les feuilles et regardez le dessus du chapeau à la lumière du jour, hors du plein soleil.
    Choisissez la couleur qui domine. S’il n’y a pas de chapeau, prenez celle du champignon entier.


    La pluie fonce le chapeau ; le soleil et l’âge le pâlissent. Ignorez les morsures de limace, les
    traces de doigts et les taches claires laissées par une feuille. Entre deux couleurs, choisissez
    l’une ou l’autre : une erreur ne compte ici que pour moitié.
answers:
  - id: white
    label:
      en: White
      fr: Blanc
    hint:
      en: Chalk to cream
      fr: De craie à crème
    helpText:
      en: White, ivory or cream, sometimes a little dirty with age.
      fr: Blanc, ivoire ou crème, parfois un peu sali avec l’âge.
    exampleSpeciesId: leccinum-holopus
    swatchColor: '#f3eee1'
  - id: gray
    label:
      en: Grey
      fr: Gris
    hint:
      en: Ash to slate
      fr: De cendre à ardoise
    helpText:
      en: Pale or dark grey, including a grey with a hint of brown.
      fr: Gris clair ou foncé, y compris un gris à peine teinté de brun.
    exampleSpeciesId: suillus-viscidus
    swatchColor: '#9a968e'
  - id: yellow
    label:
      en: Yellow
      fr: Jaune
    hint:
      en: Lemon to gold
      fr: De citron à doré
    helpText:
      en: Any clear yellow, from straw and lemon to gold.
      fr: Tout jaune franc, du jaune paille ou citron au doré.
    exampleSpeciesId: buchwaldoboletus-sphaerocephalus
    swatchColor: '#e6bf3c'
  - id: orange
    label:
      en: Orange
      fr: Orange
    hint:
      en: Apricot to rust
      fr: D’abricot à rouille
    helpText:
      en: Bright or tawny orange, like an apricot or a fox’s coat.
      fr: Orange vif ou fauve, comme un abricot ou le pelage d’un renard.
    exampleSpeciesId: leccinum-versipelle
    swatchColor: '#dd8434'
  - id: red
    label:
      en: Red
      fr: Rouge
    hint:
      en: Scarlet to brick
      fr: D’écarlate à brique
    helpText:
      en: Scarlet, blood red or brick red over most of the cap, not just in the cracks.
      fr: Écarlate, rouge sang ou brique sur l’essentiel du chapeau, pas seulement dans les craquelures.
    exampleSpeciesId: hortiboletus-rubellus
    swatchColor: '#b5332c'
  - id: pink
    label:
      en: Pink
      fr: Rose
    hint:
      en: Pale pink to raspberry
      fr: De rose pâle à framboise
    helpText:
      en: Pink, salmon or raspberry, sometimes strongest near the edge.
      fr: Rose, saumon ou framboise, parfois plus marqué vers le bord.
    exampleSpeciesId: butyriboletus-regius
    swatchColor: '#dc8f98'
  - id: purple
    label:
      en: Purple
      fr: Violet ou pourpre
    hint:
      en: Lilac to wine
      fr: De lilas à lie-de-vin
    helpText:
      en: Lilac, violet or the colour of red wine.
      fr: Lilas, violet ou couleur de vin rouge.
    exampleSpeciesId: imperator-rhodopurpureus
    swatchColor: '#7b3f62'
  - id: olive
    label:
      en: Olive or green
      fr: Olive ou vert
    hint:
      en: Any greenish tint
      fr: Toute teinte verdâtre
    helpText:
      en: Green, yellow-green or a brown with a clear olive tint. Ignore algae growing on an old cap.
      fr: Vert, jaune-vert ou brun nettement olivacé. Ignorez les algues qui verdissent un vieux chapeau.
    exampleSpeciesId: xerocomus-subtomentosus
    swatchColor: '#83803f'
  - id: light-brown
    label:
      en: Light brown
      fr: Brun clair
    hint:
      en: Beige to hazelnut
      fr: De beige à noisette
    helpText:
      en: Beige, ochre or hazelnut, like a bread crust or milky coffee.
      fr: Beige, ocre ou noisette, comme une croûte de pain ou un café au lait.
    exampleSpeciesId: boletus-reticulatus
    swatchColor: '#bb9362'
  - id: dark-brown
    label:
      en: Dark brown
      fr: Brun foncé
    hint:
      en: Chestnut to chocolate
      fr: De châtain à chocolat
    helpText:
      en: Chestnut, mahogany or dark chocolate.
      fr: Châtain, acajou ou chocolat noir.
    exampleSpeciesId: boletus-aereus
    swatchColor: '#54361f'
  - id: black
    label:
      en: Black
      fr: Noir
    hint:
      en: Soot or charcoal
      fr: Suie ou charbon
    helpText:
      en: Black or nearly so on a fresh specimen. Many mushrooms blacken as they rot, which does not
        count.
      fr:
        Noir ou presque sur un exemplaire frais. Beaucoup de champignons noircissent en pourrissant, ce
        qui ne compte pas.
    exampleSpeciesId: strobilomyces-strobilaceus
    swatchColor: '#262322'
  - id: blue
    label:
      en: Blue
      fr: Bleu
    hint:
      en: Including blue-green
      fr: Y compris bleu-vert
    helpText:
      en: Blue or turquoise before you touch it. A blue bruise does not count.
      fr: Bleu ou turquoise avant tout contact. Une meurtrissure bleue ne compte pas.
    exampleSpeciesId: stropharia-caerulea
    swatchColor: '#4f8ea3'
