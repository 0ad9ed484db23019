id: parasola-conopilea
edition: full
sciName: Parasola conopilea
authority: "(Fr.) Örstadius & E. Larss."
family: Psathyrellaceae
order: Agaricales
synonyms: [Parasola conopilus, Psathyra conopilea, Psathyrella conopilea, Psathyrella conopilus, Drosophila subatrata, Psathyra elata]
commonNames:
  en: [Conical Brittlestem]
  fr: [Coprin conique, Psathyrelle conique]
  it: []
  de: [Steifstieliger Mürbling, Lederbrauner Faserling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 594
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "No list consulted rates it; it is thin and brittle."
  fr: "Aucune des listes consultées ne l’évalue ; elle est mince et cassante."
description:
  en: >-
    The neatly conical cap, 2 to 5 cm wide, is dark red-brown when moist and dries to a matt pale beige. It has no veil and is never pleated. The gills turn from grey-brown to black without dissolving. The white stem is very long, straight and brittle. It grows in troops on woodchips and litter, along paths and in parks, mostly in autumn.
  fr: >-
    Chapeau régulièrement conique de 2 à 5 cm, brun-rouge sombre à l’état imbu, beige pâle et mat au sec. Dépourvu de voile, il n’est jamais plissé. Les lames passent du gris-brun au noir sans se liquéfier. Pied blanc, très long, droit et cassant. En troupes sur copeaux et litière, le long des chemins et dans les parcs, surtout en automne.
summary:
  en: ["Conical brown cap drying beige", "Very long, straight white stem", "Blackish gills"]
  fr: ["Chapeau conique brun, beige au sec", "Très long pied blanc et droit", "Lames noirâtres"]
lookAlikes:
  - id: psathyrella-corrugis
    distinguishingFeature:
      en: "A smaller, wrinkled cap drying pinkish, and often red-edged gills."
      fr: "Un chapeau plus petit, ridé, rosissant au sec, et des lames souvent bordées de rouge."
    reverseFeature:
      en: "A taller build and a smooth, strictly conical cap."
      fr: "Un port plus élevé et un chapeau lisse, bien conique."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [dark-brown, light-brown, white]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, grassland]
  flesh-color: [brown, white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [brittle]
  gill-color: [black, brown, gray]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [bell]
  cap-margin: [plain, striate]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 3.4, colors: ['#c4a67e', '#84502f', '#70422a'], features: [hygrophanous] }
  hymenophore: { color: '#4e403c', attachment: notched, spacing: crowded }
  stipe: { height: 13, width: 0.32, colors: ['#f0ece2'] }
