id: pluteus-pouzarianus
edition: full
sciName: Pluteus pouzarianus
authority: "Singer"
family: Pluteaceae
order: Agaricales
synonyms: []
commonNames:
  en: ["Conifer Shield"]
  fr: []
  it: []
  de: [Fichten-Dachpilz]
  es: []
references: [dgfm-taxref, fongibase, fungid]
franceRecordCount: 254
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Probably often taken for the deer shield, but no consulted source rates it."
  fr: "Sans doute souvent pris pour le plutée couleur de cerf, il n’est évalué par aucune source consultée."
description:
  en: "The conifer counterpart of the deer shield has a smooth, grey-brown to dark brown cap of 5 to 10 cm. Its free gills turn pink and have pale edges. The whitish stem carries a few grey-brown fibres, and the radish smell is weak or absent. It grows on stumps and buried wood of spruce and pine. Only a microscope, showing clamp connections, can confirm it."
  fr: "Sosie du plutée couleur de cerf sur conifères, à chapeau lisse de 5 à 10 cm, gris-brun à brun foncé. Ses lames, libres, rosissent et gardent une arête pâle. Le pied, blanchâtre, porte quelques fibrilles gris-brun ; l’odeur de radis est faible ou nulle. Sur les souches et le bois enfoui d’épicéas et de pins. Seul le microscope, en montrant des boucles, permet de le confirmer."
summary:
  en: ["Smooth brown cap", "Pale-edged pink gills", "On conifer wood"]
  fr: ["Chapeau brun et lisse", "Lames roses à arête pâle", "Sur bois de conifères"]
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown, gray]
  host-tree: [spruce, pine, larch]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [fibrous, dry, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [pink, white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [mild, radish]
  spore-print: [pink]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 7.5, colors: ['#54463a', '#8c7a66'], fibrils: '#504236' }
  hymenophore: { color: '#dfbaa8', youngColor: '#f0eadc', attachment: free, spacing: crowded }
  stipe: { height: 7.5, width: 1, colors: ['#eee9dc'], fibrils: '#948674' }
