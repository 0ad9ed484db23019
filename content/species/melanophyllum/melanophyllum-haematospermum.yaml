id: melanophyllum-haematospermum
edition: full
sciName: Melanophyllum haematospermum
authority: "(Bull.) Kreisel"
family: Agaricaceae
order: Agaricales
synonyms: [Agaricus haematophyllus, Lepiota haematosperma, Cystoderma echinatum, Lepiota echinata, Melanophyllum canali, Melanophyllum echinatum]
commonNames:
  en: [Redspored Dapperling]
  fr: [Lépiote à lamelles rouges, Lépiote à lames rouges]
  it: []
  de: [Blutblättriger Zwergschirmling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 274
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Suspected of being poisonous, like many small dapperlings."
  fr: "Suspecte de toxicité, comme beaucoup de petites lépiotes."
description:
  en: "From above, the mealy grey-brown cap of 1 to 3 cm, hung with shreds of veil, is easy to miss. Underneath, the free gills are a startling blood red, darkening to brown. The thin stem is wine-red beneath a greyish powder. Fresh spores are greenish and dry reddish brown. It has a sharp, rubbery smell and grows on rich soil in damp woods, gardens and old fire sites."
  fr: "Vu de dessus, le chapeau de 1 à 3 cm, farineux, gris-brun, bordé de lambeaux de voile, passe inaperçu. Dessous, les lames libres sont d’un surprenant rouge sang, puis brunes. Le pied, grêle, est vineux sous une poudre grisâtre. La sporée, verdâtre à l’état frais, devient brun-rouge en séchant. Odeur forte, de caoutchouc. Sur sol riche, dans les bois humides, les jardins et les anciennes places à feu."
summary:
  en: ["Blood-red, free gills", "Mealy grey-brown cap", "Ragged edge"]
  fr: ["Lames libres rouge sang", "Chapeau farineux gris-brun", "Marge appendiculée"]
lookAlikes:
  - id: agaricus-semotus
    distinguishingFeature:
      en: "A silky cap, greyish-pink gills and an aniseed smell."
      fr: "Un chapeau soyeux, des lames gris rosé, une odeur anisée."
    reverseFeature:
      en: "A mealy cap and blood-red gills."
      fr: "Un chapeau farineux et des lames rouge sang."
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, dark-brown]
  host-tree: [other-broadleaf, poplar, alder, oak, beech, chestnut, hornbeam, birch, spruce]
  flesh-color-change: [none]
  flesh-color: [white, orange-red]
  cap-surface: [dry, scaly]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent, cobweb]
  stipe-color: [red, gray, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil, burnt]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [red, pink, brown]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [scaly, smooth]
  smell: [chemical, fruity, foul]
  spore-print: [brown, green]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 2.4, colors: ['#746454', '#988a78'], features: [granular, fringed] }
  hymenophore: { color: '#92303a', attachment: free, spacing: crowded }
  stipe: { height: 3.6, width: 0.25, colors: ['#94505a', '#80645c'] }
