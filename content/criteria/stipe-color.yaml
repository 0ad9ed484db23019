id: stipe-color
edition: lite
order: 14
difficulty: hard
appliesWhen:
  hymenophore: [pores, gills]
  stipe-position: [central]
label:
  en: Stem colour
  fr: Couleur du pied
question:
  en: What colour is the stem?
  fr: De quelle couleur est le pied ?
instruction:
  en: Look at the whole stem, from top to bottom.
  fr: Regardez tout le pied, de haut en bas.
checkLabel:
  en: Check the stem colour
  fr: Regarder la couleur du pied
helpText:
  en: >-
    Brush off the soil and look at the outside of the stem at arm’s length, in daylight. Choose the
    overall colour. If one part is clearly yellow and another clearly red, there is an answer for
    that.


    Ignore finger marks, which can turn blue or brown, and the fluff at the very base.
  fr: >-
    Ôtez la terre et regardez l’extérieur du pied à bout de bras, à la lumière du jour. Choisissez
    la couleur d’ensemble. Si une partie est nettement jaune et une autre nettement rouge, une
    réponse est prévue.


    Ignorez les traces de doigts, qui peuvent bleuir ou brunir, et le duvet de l’extrême base.
answers:
  - id: white
    label:
      en: White
      fr: Blanc
    hint:
      en: White to cream
      fr: De blanc à crème
    helpText:
      en: White or cream overall, even if it carries darker specks.
      fr: Blanc ou crème dans l’ensemble, même piqueté de plus sombre.
    exampleSpeciesId: leccinum-holopus
    swatchColor: '#f3eee1'
  - id: gray
    label:
      en: Grey
      fr: Gris
    hint:
      en: Pale to smoky
      fr: De pâle à fumée
    helpText:
      en: Grey, or so covered in dark specks that it looks grey.
      fr: Gris, ou si piqueté de sombre qu’il paraît gris.
    exampleSpeciesId: leccinum-scabrum
    swatchColor: '#9a968e'
  - id: yellow
    label:
      en: Yellow
      fr: Jaune
    hint:
      en: With no red
      fr: Sans rouge
    helpText:
      en: Pale to golden yellow, with no clear red zone.
      fr: De jaune pâle à doré, sans zone rouge nette.
    exampleSpeciesId: butyriboletus-appendiculatus
    swatchColor: '#e6c544'
  - id: yellow-and-red
    label:
      en: Yellow and red
      fr: Jaune et rouge
    hint:
      en: Both on one stem
      fr: Les deux sur le même pied
    helpText:
      en: Often yellow at the top and red lower down, or yellow under a red net or red dots.
      fr: Souvent jaune en haut et rouge plus bas, ou jaune sous un réseau ou des points rouges.
    exampleSpeciesId: caloboletus-calopus
    swatchColor: '#d8733a'
  - id: red
    label:
      en: Red or pink
      fr: Rouge ou rose
    hint:
      en: Over most of its length
      fr: Sur presque toute sa longueur
    helpText:
      en: Red or pink dominates, with little or no yellow.
      fr: Le rouge ou le rose domine, avec peu ou pas de jaune.
    exampleSpeciesId: boletinus-asiaticus
    swatchColor: '#b23a36'
  - id: brown
    label:
      en: Brown
      fr: Brun
    hint:
      en: Beige to chocolate
      fr: De beige à chocolat
    helpText:
      en: Any brown, often a paler shade of the cap colour.
      fr: Tout brun, souvent de la teinte du chapeau en plus clair.
    exampleSpeciesId: imleria-badia
    swatchColor: '#946a42'
  - id: orange
    label:
      en: Orange
      fr: Orange
    hint:
      en: Apricot to rust
      fr: D’abricot à rouille
    helpText:
      en: An even orange, rather than separate yellow and red zones.
      fr: Un orange uni, plutôt que des zones jaunes et rouges distinctes.
    exampleSpeciesId: suillus-tridentinus
    swatchColor: '#dd8434'
  - id: purple
    label:
      en: Purple or blue
      fr: Violet ou bleu
    hint:
      en: Lilac to steel blue
      fr: De lilas à bleu acier
    helpText:
      en: Lilac, violet or blue before you touch it, sometimes only near the top.
      fr: Lilas, violet ou bleu avant tout contact, parfois seulement au sommet.
    exampleSpeciesId: laccaria-amethystina
    swatchColor: '#7d5ba0'
  - id: green
    label:
      en: Green
      fr: Vert
    hint:
      en: Olive to blue-green
      fr: D’olive à bleu-vert
    helpText:
      en: Green or olive in itself, not from moss or bruising.
      fr: Vert ou olive par nature, et non à cause de la mousse ou d’un choc.
    exampleSpeciesId: gliophorus-psittacinus
    swatchColor: '#6c9450'
  - id: black
    label:
      en: Black
      fr: Noir
    hint:
      en: Or blackish brown
      fr: Ou brun-noir
    helpText:
      en: Black or almost black, though the top may be paler.
      fr: Noir ou presque, même si le sommet est plus pâle.
    exampleSpeciesId: strobilomyces-strobilaceus
    swatchColor: '#262322'
