id: hebeloma-mesophaeum
edition: full
sciName: Hebeloma mesophaeum
authority: "(Pers.) Quél."
family: Hymenogastraceae
order: Agaricales
synonyms: [Hebeloma bruchetii, Hebeloma caespitosum, Hebeloma cinereum, Hebeloma mammillatum, Hebeloma repandum, Hebeloma strophosum]
commonNames:
  en: [Veiled Poisonpie]
  fr: [Hébélome à centre sombre]
  it: []
  de: [Dunkelscheibiger Fälbling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 1030
fruitingMonths: [8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Suspected of causing stomach upset; its whole genus is listed as poisonous."
  fr: "Soupçonné de causer des troubles digestifs ; tout son genre est classé toxique."
description:
  en: >-
    The slightly sticky cap, 2 to 5 cm wide, has a dark brown centre and a pale edge hung with wisps of veil. A cobweb veil leaves a faint zone on the slender stem, which browns from the base. The clay gills do not weep, and the smell is of radish. It is common with young pines, birches and willows, on sandy or disturbed ground.
  fr: >-
    Chapeau un peu visqueux de 2 à 5 cm, à centre brun sombre et marge pâle garnie de restes de voile. La cortine laisse une faible zone sur le pied grêle, qui brunit depuis la base. Lames argile, non larmoyantes ; odeur de radis. Commun avec les jeunes pins, bouleaux et saules, sur sol sableux ou remué.
summary:
  en: ["Dark-centred cap with a pale edge", "Cobweb veil", "Smell of radish"]
  fr: ["Chapeau à centre sombre et marge pâle", "Cortine", "Odeur de radis"]
lookAlikes:
  - id: hebeloma-pusillum
    distinguishingFeature:
      en: "No veil and weeping gills, under willows."
      fr: "Pas de cortine et des lames larmoyantes, sous saules."
    reverseFeature:
      en: "A cobweb veil and dry gills."
      fr: "Une cortine et des lames sèches."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, dark-brown, white]
  host-tree: [spruce, pine, larch, birch, other-broadleaf, poplar, oak, beech]
  flesh-color: [white, brown]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6]
  stipe-ring: [cobweb, absent]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil, burnt]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, white, gray]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [radish]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3.6, colors: ['#6e462c', '#a88460', '#dccbb0'], features: [viscid, fringed] }
  hymenophore: { color: '#ae9474', attachment: notched, spacing: medium }
  stipe: { height: 5.5, width: 0.5, colors: ['#e6dcc6', '#bfa27c', '#7e5c3c'], ring: cortina, ringColor: '#a88c68' }
