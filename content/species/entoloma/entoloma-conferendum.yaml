id: entoloma-conferendum
edition: full
sciName: Entoloma conferendum
authority: "(Britzelm.) Noordel."
family: Entolomataceae
order: Agaricales
synonyms: [Entoloma kipukae, Entoloma rickenii, Entoloma staurosporum, Nolanea staurospora, Rhodophyllus rickenii, Rhodophyllus staurosporus]
commonNames:
  en: [Star Pinkgill]
  fr: [Entolome à spores cruciformes, Entolome à spores étoilées]
  it: []
  de: [Kreuzsporiger Glöckling, Kreuzsporiger Filz-Rötling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 699
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Rated suspect, and inseparable by eye from poisonous small pinkgills. Do not eat."
  fr: "Jugé suspect, et inséparable à l’œil nu de petits entolomes toxiques. Ne pas consommer."
description:
  en: "This common little pinkgill has a conical to bell-shaped cap of 2 to 4 cm, dark brown and lined when wet, silky grey-beige when dry. The almost free gills turn from pale to pink. Silvery fibres streak the brittle stem, and the flesh smells floury. It grows in damp grassland and mossy clearings. Only its star-shaped spores, under the microscope, make it certain."
  fr: "Ce petit entolome commun a un chapeau conique à campanulé de 2 à 4 cm, brun sombre et strié une fois imbu, gris-beige soyeux au sec. Les lames presque libres, pâles, rosissent. Des fibrilles argentées rayent le pied cassant ; odeur farineuse. Dans les prés humides et les clairières moussues. Seules ses spores étoilées, au microscope, donnent une certitude."
summary:
  en: ["Brown, lined, bell-shaped cap", "Silver-streaked stem", "Pink gills"]
  fr: ["Chapeau brun strié, en cloche", "Pied rayé d’argent", "Lames roses"]
lookAlikes:
  - id: entoloma-sericeum
    distinguishingFeature:
      en: "A flatter cap, a shorter stem and greyer gills."
      fr: "Un chapeau plus plat, un pied plus court et des lames plus grises."
    reverseFeature:
      en: "A bell-shaped cap and a long, silver-streaked stem."
      fr: "Un chapeau en cloche et un long pied rayé d’argent."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [free, attached]
  latex: [none]
  volva: [none]
  cap-margin: [striate, plain]
  spore-print: [pink]
  cap-color: [dark-brown, light-brown, gray]
  host-tree: [grassland, spruce, pine, birch]
  flesh-color: [brown, gray]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6]
  stipe-color: [gray, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  gill-color: [pink, white]
  gill-spacing: [crowded, distant]
  cap-shape: [bell, umbonate, convex]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [mealy, mild]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 3, colors: ['#54443a', '#786654', '#988874'], features: [striate, hygrophanous] }
  hymenophore: { color: '#d4b0a0', attachment: notched }
  stipe: { height: 6, width: 0.3, colors: ['#a89c88', '#988a74'], fibrils: '#e0dcd0' }
  flesh: { color: '#b0a490' }
