id: leucocoprinus-birnbaumii
edition: full
sciName: Leucocoprinus birnbaumii
authority: "(Corda) Singer"
family: Agaricaceae
order: Agaricales
synonyms: [Lepiota lutea, Leucocoprinus flos-sulphuris, Leucocoprinus luteus]
commonNames:
  en: ["Plantpot Dapperling"]
  fr: [Lépiote jaune]
  it: []
  de: [Gelber Faltenschirmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 59
fruitingMonths: [1,2,3,4,5,6,7,8,9,10,11,12]
edibility: toxic
edibilityNote:
  en: "Causes stomach upset if swallowed; keep affected pots away from children and pets."
  fr: "Provoque des troubles digestifs en cas d’ingestion ; tenez les pots hors de portée des enfants et des animaux."
description:
  en: "Bright lemon yellow all over, this tropical species appears in flowerpots and heated greenhouses at any season. The egg-shaped cap opens to a thin bell of 2 to 6 cm, dusted with small scales and grooved at the edge. The gills are free and pale yellow. The powdery stem swells towards the base and has a small ring that often disappears. It withers within a few days."
  fr: "Entièrement jaune citron, cette espèce tropicale apparaît en toute saison dans les pots de fleurs et les serres chauffées. Le chapeau, ovoïde, s’ouvre en une mince cloche de 2 à 6 cm, poudrée de petits flocons et sillonnée à la marge. Lames libres, jaune pâle. Le pied, pruineux, renflé vers la base, porte un petit anneau souvent fugace. Elle se flétrit en quelques jours."
summary:
  en: ["Lemon yellow all over", "Grooved, flaky cap", "In flowerpots"]
  fr: ["Entièrement jaune citron", "Chapeau floconneux et sillonné", "Dans les pots de fleurs"]
lookAlikes:
  - id: leucocoprinus-brebissonii
    distinguishingFeature:
      en: "A white cap with a blackish centre."
      fr: "Un chapeau blanc à centre noirâtre."
    reverseFeature:
      en: "Yellow in every part."
      fr: "Une couleur jaune dans toutes ses parties."
traits:
  hymenophore: [gills]
  cap-color: [yellow]
  host-tree: [grassland, other-broadleaf]
  flesh-color-change: [none]
  flesh-color: [yellow, white]
  cap-surface: [scaly, dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [yellow]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-color: [yellow]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell, umbonate, convex]
  cap-margin: [striate, plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [scaly, smooth]
  smell: [mild]
  spore-print: [white]
  ring-type: [narrow, sliding, skirt]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 3.6, colors: ['#e4c43c', '#f0e078'], scales: '#dcbc3c', features: [grooved] }
  hymenophore: { color: '#f0e490', attachment: free, spacing: crowded }
  stipe: { height: 6.5, width: 0.45, colors: ['#eedc6c'], shape: club, ring: band, ringColor: '#eedc6c' }
  flesh: { color: '#f0e69c' }
