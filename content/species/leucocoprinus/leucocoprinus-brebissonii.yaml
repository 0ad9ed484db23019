id: leucocoprinus-brebissonii
edition: full
sciName: Leucocoprinus brebissonii
authority: "(Godey) Locq."
family: Agaricaceae
order: Agaricales
synonyms: [Lepiota brebissonii]
commonNames:
  en: [Skullcap Dapperling]
  fr: [Lépiote de Brébisson]
  it: []
  de: [Schwarzschuppiger Faltenschirmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 289
fruitingMonths: [7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Reported to be poisonous, and similar to small dapperlings that contain amatoxins."
  fr: "Signalée comme toxique, et semblable à de petites lépiotes à amatoxines."
description:
  en: "A delicate white species with a cap of 2 to 4 cm, marked by a sharply defined, dark grey-brown centre and a scatter of tiny dark scales. The edge is paper-thin and grooved. The gills are white and free, and the slender, pure white stem has a small ring that is easily lost. It grows in summer and autumn in the humus of damp broadleaved woods."
  fr: "Délicate espèce blanche, à chapeau de 2 à 4 cm marqué d’un disque gris-brun foncé bien délimité et de minuscules squames sombres. La marge, très mince, est sillonnée. Lames blanches et libres ; le pied, grêle et blanc pur, porte un petit anneau facilement caduc. Elle pousse en été et en automne dans l’humus des bois frais de feuillus."
summary:
  en: ["Dark centre on a white cap", "Grooved edge", "Thin white stem"]
  fr: ["Disque sombre sur chapeau blanc", "Marge sillonnée", "Pied blanc et grêle"]
traits:
  hymenophore: [gills]
  cap-color: [white, gray, black, dark-brown]
  host-tree: [oak, beech, chestnut, hornbeam, birch, other-broadleaf, poplar, alder]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [scaly, dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [striate]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
  ring-type: [narrow, sliding, skirt]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3, colors: ['#e8e4da', '#f2efe6'], disc: '#322c28', scales: '#a09890', features: [grooved] }
  hymenophore: { color: '#f3f0e6', attachment: free, spacing: crowded }
  stipe: { height: 5.5, width: 0.3, colors: ['#f2efe6'], shape: club, ring: band }
