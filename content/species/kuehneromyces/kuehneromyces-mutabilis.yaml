id: kuehneromyces-mutabilis
edition: full
sciName: Kuehneromyces mutabilis
authority: "(Schaeff.) Singer & A.H. Sm."
family: Strophariaceae
order: Agaricales
synonyms: [Galerina mutabilis, Pholiota mutabilis]
commonNames:
  en: ["Sheathed Woodtuft"]
  fr: [Pholiote changeante]
  it: []
  de: [Stockschwämmchen, Gemeines Stockschwämmchen]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 2093
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "The caps are good cooked, but the deadly Funeral Bell is almost identical and can grow in the same tuft. Leave it unless an expert has checked every specimen."
  fr: "Les chapeaux sont bons cuits, mais la galère marginée, mortelle, est presque identique et peut se mêler à la touffe. À laisser sans contrôle de chaque exemplaire par un spécialiste."
description:
  en: >-
    Dense tufts cover stumps of broadleaf trees, more rarely conifers, from spring to late autumn. The cinnamon cap, 2 to 7 cm wide, dries from the centre outwards and so looks two-toned. The gills ripen from pale to rust brown. The tough stem is cream above its small ring, dark brown and finely scaly below. The smell is pleasant and never mealy.
  fr: >-
    En touffes denses sur souches de feuillus, plus rarement de conifères, du printemps à la fin de l’automne. Le chapeau cannelle, de 2 à 7 cm, sèche à partir du centre et paraît bicolore. Lames pâles puis brun rouille. Pied tenace, crème au-dessus du petit anneau, brun sombre et gainé de fines écailles en dessous. Odeur agréable, jamais farineuse.
summary:
  en: ["Two-toned cap drying from the centre", "Scaly dark stem below a ring", "Dense tufts on stumps"]
  fr: ["Chapeau bicolore séchant par le centre", "Pied sombre écailleux sous l’anneau", "Touffes denses sur souches"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, yellow, orange, dark-brown]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, spruce]
  flesh-color: [white, brown]
  cap-surface: [dry, viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [present, absent]
  stipe-color: [brown, white, yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [fleshy]
  gill-color: [brown, yellow, white]
  gill-attachment: [attached, decurrent]
  gill-spacing: [crowded]
  cap-shape: [umbonate, convex]
  cap-margin: [striate, plain]
  stipe-width: [3-to-10]
  stipe-surface: [scaly]
  smell: [mild]
  spore-print: [brown]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 5, colors: ['#dcb872', '#dcb872', '#d6ac62', '#8c5426', '#824a22'], features: [hygrophanous] }
  hymenophore: { color: '#b48a52', attachment: adnate, spacing: crowded }
  stipe: { height: 6.5, width: 0.6, colors: ['#dcc79a', '#7d5230', '#4a301e'], ring: band, ringColor: '#96683a', scales: '#b89460' }
  flesh: { color: '#e0cfa8' }
