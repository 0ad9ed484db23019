id: mycena-stipata
edition: full
sciName: Mycena stipata
authority: "Maas Geest. & Schwöbel"
family: Mycenaceae
order: Agaricales
synonyms: []
commonNames:
  en: ["Clustered Pine Bonnet"]
  fr: ["Mycène cespiteuse"]
  it: []
  de: [Büscheliger Nitrathelmling, Alkalischer Helmling, Viersporiger Nitrat-Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 656
fruitingMonths: [5, 6, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Reeks of bleach and has no known food use; do not eat."
  fr: "À forte odeur de Javel et sans usage alimentaire connu ; à ne pas consommer."
description:
  en: >-
    Tufts on rotting pine and spruce stumps, together with a strong smell of bleach, point to this bonnet, long known as Mycena alcalina. The bell-shaped cap, 1 to 3 cm wide, is dark grey-brown and lined, paler when dry. The gills are greyish white and the smooth, shiny stem is grey-brown. It fruits from spring to late autumn. Similar species on conifer wood are separated with a microscope.
  fr: >-
    Des touffes sur les souches pourries de pins et d’épicéas et une forte odeur d’eau de Javel désignent cette mycène, longtemps appelée Mycena alcalina. Chapeau campanulé de 1 à 3 cm, strié, gris-brun foncé, plus pâle par le sec. Lames blanc grisâtre ; pied lisse, luisant, gris-brun. Elle fructifie du printemps à la fin de l’automne. Les espèces voisines du bois de conifères s’en séparent au microscope.
summary:
  en: ["Strong smell of bleach", "Dark grey-brown bells", "Tufts on conifer stumps"]
  fr: ["Forte odeur d’eau de Javel", "Cloches gris-brun foncé", "En touffes sur souches de conifères"]
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, gray, light-brown]
  host-tree: [pine, spruce]
  flesh-color-change: [none]
  flesh-color: [white, gray]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [gray, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [fleshy]
  gill-color: [white, gray]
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
  cap: { shape: bell, diameter: 2.3, colors: ['#4c4036','#7c6e5e','#aca08e'], features: [striate] }
  hymenophore: { color: '#d6d2c8', attachment: adnate, spacing: medium }
  stipe: { height: 5.5, width: 0.2, colors: ['#b4ac9e','#7c6c58'] }
