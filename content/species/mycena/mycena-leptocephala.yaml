id: mycena-leptocephala
edition: full
sciName: Mycena leptocephala
authority: "(Pers.) Gillet"
family: Mycenaceae
order: Agaricales
synonyms: [Mycena chlorinella, Mycena kauffmaniana]
commonNames:
  en: [Nitrous Bonnet]
  fr: [Mycène chlorée, Mycène à chair mince]
  it: []
  de: [Stechender Helmling, Ammoniak-Helmling, Grauer Nitrat-Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 987
fruitingMonths: [4, 5, 6, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Smells of bleach and has no known food use; do not eat."
  fr: "À odeur de Javel et sans usage alimentaire connu ; à ne pas consommer."
description:
  en: >-
    A small, uniformly grey bonnet that smells sharply of bleach when crushed. The conical cap, 1 to 2 cm wide, is smoky grey and clearly lined, and the gills are grey with paler edges. The stem is smooth, very fragile and without milk. It grows scattered, not tufted, in short grass, moss and woodland litter, mostly in autumn. Close relatives differ only under the microscope.
  fr: >-
    Petite mycène uniformément grise, à vive odeur d’eau de Javel au froissement. Chapeau conique de 1 à 2 cm, gris fumé, nettement strié ; lames grises à arête plus pâle. Le pied est lisse, très fragile, sans lait. Elle pousse dispersée, non en touffes, dans l’herbe rase, la mousse et la litière des bois, surtout en automne. Ses proches parentes ne s’en distinguent qu’au microscope.
summary:
  en: ["Sharp smell of bleach", "Grey cap, gills and stem", "Scattered on the ground"]
  fr: ["Vive odeur d’eau de Javel", "Chapeau, lames et pied gris", "Dispersée à terre"]
lookAlikes:
  - id: mycena-stipata
    distinguishingFeature:
      en: "Grows in tufts on conifer stumps."
      fr: "Pousse en touffes sur les souches de conifères."
    reverseFeature:
      en: "Grows scattered in grass or litter."
      fr: "Pousse dispersée dans l’herbe ou la litière."
traits:
  hymenophore: [gills]
  cap-color: [gray, dark-brown, light-brown]
  host-tree: [grassland, spruce, pine, larch, oak, beech, hornbeam, chestnut, birch, other-broadleaf, alder, poplar]
  flesh-color-change: [none]
  flesh-color: [gray, white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [gray, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [gray, white]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell, umbonate]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [chemical]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 1.5, colors: ['#524c46','#86807a','#b8b4ac'], features: [striate] }
  hymenophore: { color: '#c4c2bc', attachment: notched, spacing: medium }
  stipe: { height: 5, width: 0.14, colors: ['#b4b0a8','#78726a'] }
  flesh: { color: '#c4c0b8' }
