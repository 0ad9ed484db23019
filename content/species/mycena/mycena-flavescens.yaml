id: mycena-flavescens
edition: full
sciName: Mycena flavescens
authority: "Velen."
family: Mycenaceae
order: Agaricales
synonyms: []
commonNames:
  en: []
  fr: [Mycène bordée de jaune, Mycène jaunâtre]
  it: []
  de: [Gelbschneidiger Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 234
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "There is no reliable evidence that it is edible; do not eat."
  fr: "Rien n’établit sérieusement sa comestibilité ; à ne pas consommer."
description:
  en: >-
    The conical cap, 1 to 2 cm wide, is pale with an olive-brown centre and a yellowish wash. Its whitish gills have a faint yellow edge, best seen on young specimens with a lens. The thin stem is grey-brown, sometimes with a violet tint. Crushed flesh smells of raw potato or radish. It grows in litter and mossy grass in autumn; a microscope is needed to be sure.
  fr: >-
    Chapeau conique de 1 à 2 cm, pâle, lavé de jaunâtre, à centre brun olive. Les lames, blanchâtres, ont l’arête faiblement jaune, à chercher à la loupe sur les jeunes sujets. Pied mince, gris-brun, parfois nuancé de violet. La chair froissée sent la pomme de terre crue ou le radis. Elle vient en automne dans la litière et l’herbe moussue ; le microscope est nécessaire pour conclure.
summary:
  en: ["Yellow-washed conical cap", "Faintly yellow gill edges", "Smell of raw potato"]
  fr: ["Chapeau conique lavé de jaune", "Arête des lames jaune pâle", "Odeur de pomme de terre crue"]
traits:
  hymenophore: [gills]
  cap-color: [yellow, olive, gray, light-brown, white]
  host-tree: [beech, oak, spruce, other-broadleaf, grassland]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [gray, brown, purple]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, yellow]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell, umbonate]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [radish]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 1.4, colors: ['#7c7450','#bab484','#e0dcbc'], features: [striate] }
  hymenophore: { color: '#e8e6d4', attachment: notched, spacing: medium, edgeColor: '#e0d684' }
  stipe: { height: 5, width: 0.13, colors: ['#bcb6a4','#8c826c'] }
