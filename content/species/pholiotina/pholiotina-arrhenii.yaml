id: pholiotina-arrhenii
edition: full
sciName: Pholiotina arrhenii
authority: "(Fr.) Singer"
family: Bolbitiaceae
order: Agaricales
synonyms: [Conocybe arrhenii]
commonNames:
  en: [Ringed Conecap]
  fr: []
  it: []
  de: [Kleinsporiger Ring-Glockenschüppling, Rotbräunlicher Glockenschüppling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 295
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Suspect: it cannot be told by eye from a ringed conecap that contains deadly amatoxins."
  fr: "Suspecte : elle ne se distingue pas à l’œil nu d’une espèce voisine contenant des amatoxines mortelles."
description:
  en: >-
    The red-brown cap, 1 to 3 cm wide, is bell-shaped and then flat with a low boss, faintly lined when moist and ochre when dry. The gills are rusty. Halfway up the thin stem, which darkens towards the base, sits a whitish, cuff-like ring with a grooved top. It grows along woodland paths and in parks on rich soil. Identification requires a microscope.
  fr: >-
    Chapeau brun-roux de 1 à 3 cm, campanulé puis étalé à mamelon bas, faiblement strié à l’état imbu, ocre au sec. Lames rouille. À mi-hauteur du pied grêle, qui fonce vers la base, se tient un anneau blanchâtre en manchette, cannelé dessus. Le long des chemins forestiers et dans les parcs, sur sol riche. La détermination exige le microscope.
summary:
  en: ["Small red-brown cap", "Cuff-like grooved ring", "Rich soil beside paths"]
  fr: ["Petit chapeau brun-roux", "Anneau cannelé en manchette", "Sol riche des bords de chemins"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, dark-brown, orange, yellow]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, spruce, grassland]
  flesh-color: [brown]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-ring: [present, absent]
  stipe-color: [brown, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [fleshy, brittle]
  gill-color: [brown, yellow]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [umbonate, bell, convex]
  cap-margin: [striate, plain]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [brown]
  ring-type: [narrow, skirt, sliding]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 2.2, colors: ['#8a4a2a', '#ac7040'], features: [striate, hygrophanous] }
  hymenophore: { color: '#aa7840', attachment: notched, spacing: crowded }
  stipe: { height: 4.2, width: 0.25, colors: ['#dcc8a4', '#a07c54', '#5e422c'], ring: double, ringColor: '#e9dfc8' }
  flesh: { color: '#b08c60' }
