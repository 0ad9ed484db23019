id: lepista-irina
edition: full
sciName: Lepista irina
authority: "(Fr.) H.E. Bigelow"
family: Tricholomataceae
order: Agaricales
synonyms: [Clitocybe irina, Collybia irina, Rhodopaxillus irinus, Tricholoma cyclophilum, Tricholoma irinum]
commonNames:
  en: ["Flowery Blewit"]
  fr: [Tricholome à odeur d’iris, Lépiste à odeur d’iris]
  it: []
  de: [Veilchen-Rötelritterling, Veilchen-Ritterling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 307
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Eaten cooked by some, but stomach upsets are reported and only one of our sources rates it edible."
  fr: "Certains le consomment cuit, mais des troubles digestifs sont signalés et une seule de nos sources le dit comestible."
description:
  en: >-
    A blewit with no violet, best known by its sweet scent of iris root or orange blossom. The smooth, fleshy cap, 5 to 12 cm wide, is cream to pinkish beige, browner in the middle. Its crowded gills turn from cream to flesh-coloured, above a pale, fibrous stem. It forms rings in woods and grassy edges on lime-rich soil, from mid to late autumn.
  fr: >-
    Lépiste dépourvu de violet, reconnaissable à son parfum suave d’iris ou de fleur d’oranger. Chapeau lisse et charnu de 5 à 12 cm, crème à beige rosé, plus brun au centre. Les lames, serrées, passent du crème à l’incarnat ; pied pâle et fibrilleux. Il forme des cercles dans les bois et les lisières herbeuses, sur calcaire, du milieu à la fin de l’automne.
summary:
  en: ["Sweet, flowery scent", "Pinkish-beige, fleshy cap", "Crowded cream to flesh-coloured gills"]
  fr: ["Parfum floral suave", "Chapeau charnu beige rosé", "Lames serrées, crème à incarnates"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [light-brown, white, pink]
  host-tree: [beech, spruce, oak, other-broadleaf, hornbeam, grassland]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6, over-12]
  gill-color: [white, pink]
  gill-spacing: [crowded]
  smell: [fruity]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [pink, yellow, white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 9, colors: ['#c6a686','#dcc6aa','#e8dac4'], features: [wavy] }
  hymenophore: { color: '#e4d0ba', attachment: notched, spacing: crowded }
  stipe: { height: 7, width: 1.7, colors: ['#e4d8c4'], fibrils: '#c4ae92' }
