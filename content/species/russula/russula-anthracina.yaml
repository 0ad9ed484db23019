id: russula-anthracina
edition: full
sciName: Russula anthracina
authority: "Romagn."
family: Russulaceae
order: Russulales
synonyms: [Russula fuliginosa]
commonNames:
  en: []
  fr: [Russule anthracite]
  it: []
  de: [Lachsblättriger Täubling, Kohlen-Täubling, Lachsblättriger Schwärz-Täubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 602
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "More or less acrid, and not rated by the lists consulted."
  fr: "Plus ou moins âcre, et non évaluée par les listes consultées."
description:
  en: >-
    A compact brittlegill whose dry cap, 5 to 12 cm wide, passes from whitish to sooty brown and finally black. The crowded gills often have a flesh-pink glow and are acrid. When cut, the hard flesh blackens with little or no reddening. It grows mainly under broadleaved trees. The blackening species form a difficult group that needs a microscope.
  fr: >-
    Russule compacte dont le chapeau sec, de 5 à 12 cm, passe du blanchâtre au brun de suie puis au noir. Les lames, serrées et âcres, ont souvent un reflet carné. À la coupe, la chair dure noircit sans rougir, ou à peine. Elle pousse surtout sous les feuillus. Les espèces noircissantes forment un groupe difficile qui exige le microscope.
summary:
  en: ["Dry sooty cap", "Crowded gills with a pink glow", "Flesh blackening directly"]
  fr: ["Chapeau sec couleur de suie", "Lames serrées à reflet carné", "Chair noircissant directement"]
lookAlikes:
  - id: russula-albonigra
    distinguishingFeature:
      en: "A sharper black and white contrast, and whiter gills."
      fr: "Un contraste noir et blanc plus net, des lames plus blanches."
    reverseFeature:
      en: "A sooty cap and pinkish gills."
      fr: "Un chapeau fuligineux et des lames carnées."
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, gray, black, white]
  host-tree: [oak, beech, hornbeam, spruce]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, black, brown]
  stipe-width: [over-10]
  gill-color: [white, pink]
  spore-print: [white]
  smell: [mild, fruity]
  cap-margin: [plain]
  flesh-color-change: [gray-black]
  flesh-color: [white, gray]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 8.5, colors: ['#403830', '#786c5c'] }
  hymenophore: { color: '#ecdcc8', attachment: adnate, spacing: crowded }
  stipe: { height: 4.5, width: 2.3, colors: ['#e0d8c8', '#70685c'] }
  flesh: { change: '#403c38' }
