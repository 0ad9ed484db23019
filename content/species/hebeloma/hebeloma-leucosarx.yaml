id: hebeloma-leucosarx
edition: full
sciName: Hebeloma leucosarx
authority: "P.D. Orton"
family: Hymenogastraceae
order: Agaricales
synonyms: []
commonNames:
  en: [Pale Poisonpie]
  fr: ["Hébélome à chair blanche"]
  it: []
  de: [Großer Weiden-Fälbling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 371
fruitingMonths: [9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Like other poisonpies, it can cause vomiting and diarrhoea a few hours after eating."
  fr: "Comme les autres hébélomes, il peut causer vomissements et diarrhée quelques heures après le repas."
description:
  en: >-
    A slender poisonpie with a sticky, ochre to tan cap of 3 to 7 cm, often bossed and paler at the edge. The clay gills bear droplets in damp weather. The long white stem is finely powdered and usually swollen at the base, and the smell is of radish. It grows in moist woods with birch or willow. Authors have used the name differently; a microscope is essential.
  fr: >-
    Hébélome élancé, à chapeau visqueux de 3 à 7 cm, ocre à fauve, souvent mamelonné et plus pâle au bord. Lames argile, perlées de gouttelettes par temps humide. Long pied blanc, finement poudré, d’ordinaire renflé à la base ; odeur de radis. Dans les bois humides, avec bouleaux ou saules. Ce nom a été diversement interprété ; le microscope est indispensable.
summary:
  en: ["Sticky ochre cap", "Long white stem with a swollen base", "Radish smell, in damp woods"]
  fr: ["Chapeau ocre visqueux", "Long pied blanc à base renflée", "Odeur de radis, en bois humide"]
lookAlikes:
  - id: hebeloma-crustuliniforme
    distinguishingFeature:
      en: "A stockier build and a coarsely flaky stem top."
      fr: "Un port plus trapu et un sommet de pied à gros flocons."
    reverseFeature:
      en: "A long, finely powdered stem with a bulb."
      fr: "Un long pied bulbeux, finement poudré."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none, clear]
  volva: [none, rimmed-bulb]
  cap-color: [light-brown, yellow, white, dark-brown]
  host-tree: [birch, other-broadleaf, spruce, pine, beech, oak, poplar]
  flesh-color: [white]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [absent]
  stipe-color: [white, brown]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, white, gray]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [umbonate, convex]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth, scaly]
  smell: [radish]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 5, colors: ['#b98e58', '#d4b886', '#e6d8b8'], features: [viscid] }
  hymenophore: { color: '#b49a78', attachment: notched, spacing: crowded, spots: '#86623e' }
  stipe: { height: 7.5, width: 0.8, colors: ['#efeadd'], shape: bulb }
