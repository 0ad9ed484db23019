id: stropharia-coronilla
edition: full
sciName: Stropharia coronilla
authority: "(Bull.) Quél."
family: Strophariaceae
order: Agaricales
synonyms: [Geophila coronilla, Psilocybe coronilla]
commonNames:
  en: [Garland Roundhead]
  fr: [Strophaire coronille]
  it: []
  de: [Krönchenträuschling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 666
fruitingMonths: [6, 7, 8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Rated poisonous by the German list, and suspected of causing stomach upset."
  fr: "Classée toxique par la liste allemande, et soupçonnée de causer des troubles digestifs."
description:
  en: >-
    A stocky little grassland mushroom with a pale ochre-yellow cap of 2 to 5 cm, slightly greasy in the wet. The gills are attached to the stem and turn from pale to violet-grey and purple-brown. The short white stem wears a narrow ring, grooved on top, where dark spores draw a tiny crown. It grows in lawns, pastures and dunes in summer and autumn.
  fr: >-
    Petite espèce trapue des prés, à chapeau jaune ocre pâle de 2 à 5 cm, un peu gras par temps humide. Les lames, adnées, passent du beige au gris violeté puis au brun pourpré. Le pied court et blanc porte un anneau étroit, cannelé dessus, où les spores dessinent une petite couronne sombre. Pelouses, pâtures et dunes, en été et en automne.
summary:
  en: ["Pale yellow cap", "Narrow grooved ring", "Violet-grey gills, in grass"]
  fr: ["Chapeau jaune pâle", "Anneau étroit cannelé", "Lames gris violeté, dans l’herbe"]
lookAlikes:
  - id: agaricus-campestris
    distinguishingFeature:
      en: "Free gills, bright pink then chocolate, and a white cap."
      fr: "Des lames libres, rose vif puis chocolat, et un chapeau blanc."
    reverseFeature:
      en: "Attached violet-grey gills and a grooved ring."
      fr: "Des lames adnées gris violeté et un anneau cannelé."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [yellow, white, light-brown]
  host-tree: [grassland]
  flesh-color: [white]
  cap-surface: [dry, viscid]
  cap-diameter: [under-6]
  stipe-ring: [present, absent]
  stipe-color: [white]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [purple, gray, brown, black, white]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [convex]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild, radish]
  spore-print: [black]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 4, colors: ['#d6b866', '#e6d49a'] }
  hymenophore: { color: '#857480', attachment: adnate, spacing: medium }
  stipe: { height: 3.8, width: 0.7, colors: ['#f0ece0'], ring: band, ringColor: '#a0929a' }
