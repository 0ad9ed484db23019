id: entoloma-nidorosum
edition: full
sciName: Entoloma nidorosum
authority: "(Fr.) Quél."
family: Entolomataceae
order: Agaricales
synonyms: []
commonNames:
  en: []
  fr: [Entolome à odeur de chlore]
  it: []
  de: [Alkalischer Rötling]
  es: []
references: [dgfm-taxref, fongibase, taxref-v18]
franceRecordCount: 1557
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Causes gastrointestinal poisoning within a few hours, like the wood pinkgill."
  fr: "Responsable de gastro-entérites en quelques heures, comme l’entolome rose-gris."
description:
  en: "A sharp smell of bleach or nitric acid, strongest when freshly picked, marks this fragile pinkgill. The thin, pale grey-brown cap, 3 to 7 cm wide, is lined at the edge when moist and often sunken. Its gills turn pink above a slim whitish stem. It troops in damp woods with willow, birch or alder. Many authors treat it as a form of the wood pinkgill."
  fr: "Une odeur piquante, chlorée ou nitreuse, nette à la cueillette, signale cet entolome fragile. Le chapeau mince, de 3 à 7 cm, gris-brun pâle, souvent déprimé, est strié par temps humide. Lames rosissantes, pied grêle et blanchâtre. En troupes dans les bois humides, sous saules, bouleaux ou aulnes. Beaucoup d’auteurs n’y voient qu’une forme de l’entolome rose-gris."
summary:
  en: ["Smell of bleach", "Thin grey-brown cap", "Pink gills, in damp woods"]
  fr: ["Odeur chlorée", "Chapeau mince gris-brun", "Lames roses, en bois humide"]
lookAlikes:
  - id: entoloma-rhodopolium
    distinguishingFeature:
      en: "A sturdier build and little smell."
      fr: "Un port plus robuste et une odeur faible."
    reverseFeature:
      en: "A slighter build and a smell of bleach."
      fr: "Un port plus grêle et une odeur chlorée."
  - id: lepista-sordida
    distinguishingFeature:
      en: "Lilac tints and crowded gills, with no bleach smell."
      fr: "Des teintes lilas et des lames serrées, sans odeur chlorée."
    reverseFeature:
      en: "A whitish stem, salmon gills and a smell of bleach."
      fr: "Un pied blanchâtre, des lames saumon et une odeur chlorée."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [striate, plain]
  spore-print: [pink]
  cap-color: [light-brown, gray, white]
  host-tree: [birch, other-broadleaf, alder, oak, beech, chestnut, hornbeam, poplar]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-color: [pink, white]
  gill-spacing: [crowded, distant]
  cap-shape: [convex, funnel, umbonate]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [chemical, mild]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 5, colors: ['#9c8c70', '#b4a68c', '#c8bea8'], features: [hygrophanous, striate] }
  hymenophore: { color: '#dcb8a4', attachment: adnate, youngColor: '#e8e0d4' }
  stipe: { height: 7, width: 0.6, colors: ['#ece8dc', '#dcd6c6'] }
