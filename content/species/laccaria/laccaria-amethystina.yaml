id: laccaria-amethystina
edition: full
sciName: Laccaria amethystina
authority: "Cooke"
family: Hydnangiaceae
order: Agaricales
synonyms: [Laccaria amethystea, Laccaria hudsonii]
commonNames:
  en: [Amethyst Deceiver]
  fr: [Laccaire améthyste, Laque améthyste]
  it: [Agarico ametistino]
  de: [Violetter Lacktrichterling, Amethystblauer Lacktrichterling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 4500
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Widely eaten and rated edible by two lists, but the Danish atlas rates it poisonous, and it concentrates arsenic. It is therefore not recommended here."
  fr: "Souvent consommé et comestible selon deux listes, il est classé toxique par l’atlas danois et concentre l’arsenic. Il n’est donc pas recommandé ici."
description:
  en: "Deep amethyst in every part when moist, this small mushroom fades to a greyish lilac or almost white as it dries. The cap is 1 to 5 cm across, often with a scurfy navel. Its thick, widely spaced gills stay violet longest, and the stem is tough and fibrous. Nearly odourless, it is abundant in woodland litter, especially under beech."
  fr: "Entièrement améthyste par temps humide, ce petit champignon devient lilas grisâtre ou presque blanc en séchant. Le chapeau, de 1 à 5 cm, est souvent ombiliqué et un peu pelucheux. Les lames épaisses et espacées restent le plus longtemps violettes ; le pied est tenace et fibreux. Presque inodore, il abonde dans la litière des bois, surtout sous les hêtres."
summary:
  en: ["Violet all over, fading when dry", "Thick, widely spaced violet gills", "Tough, fibrous stem"]
  fr: ["Tout violet, pâlissant au sec", "Lames violettes, épaisses et espacées", "Pied tenace et fibreux"]
lookAlikes:
  - id: laccaria-bicolor
    distinguishingFeature:
      en: "A tawny cap, with lilac only on the gills and stem base."
      fr: "Un chapeau fauve, le lilas se limitant aux lames et à la base du pied."
    reverseFeature:
      en: "A violet cap and stem."
      fr: "Un chapeau et un pied violets."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached, decurrent]
  latex: [none]
  volva: [none]
  cap-margin: [plain, striate]
  spore-print: [white]
  cap-color: [purple, gray, white]
  host-tree: [oak, beech, chestnut, hornbeam, birch, spruce, pine]
  flesh-color: [purple]
  cap-surface: [dry, scaly]
  cap-diameter: [under-6]
  stipe-color: [purple]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-color: [purple]
  gill-spacing: [distant]
  cap-shape: [convex, funnel]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: umbilicate, diameter: 3.5, colors: ['#6c4488', '#7c5498', '#9474ac'], features: [hygrophanous] }
  hymenophore: { color: '#74489c', attachment: adnate, spacing: distant }
  stipe: { height: 6, width: 0.5, colors: ['#7c5494', '#8c6ca0'], fibrils: '#bca8cc' }
  flesh: { color: '#a888bc' }
