id: lepiota-helveola
edition: full
sciName: Lepiota helveola
authority: "Bres."
family: Agaricaceae
order: Agaricales
synonyms: [Lepiota cuprobrunnea]
commonNames:
  en: []
  fr: [Lépiote brune, Lépiote helvéolée]
  it: []
  de: [Fleischrötlicher Schirmling]
  es: []
references: [dgfm-taxref, fongibase, taxref-v18]
franceRecordCount: 50
fruitingMonths: [7, 8, 9, 10, 11]
edibility: deadly
edibilityNote:
  en: "Causes the same liver-destroying amatoxin poisoning as the death cap, after a delay of 6 to 24 hours. Call emergency services at once."
  fr: "Provoque un syndrome phalloïdien, avec destruction du foie, après un délai de 6 à 24 heures. Appelez immédiatement les secours."
description:
  en: "The cap, 2 to 6 cm across, is pinkish ochre to reddish brown, felty at first and then finely scaly. The gills are free and creamy white. The stem, tinted like the cap and sometimes stout, has a small, fragile ring, and the flesh turns slightly pink in the air. It is a rare, mainly southern species of grassy places and open woods. The name has been used for several relatives that only a microscope separates."
  fr: "Chapeau de 2 à 6 cm, ocre incarnat à brun rougeâtre, feutré puis finement écailleux. Lames libres, blanc crème. Le pied, subconcolore et parfois robuste, porte un petit anneau fragile ; la chair rosit légèrement à l’air. Espèce rare, surtout méridionale, des lieux herbeux et des bois clairs. Ce nom a été appliqué à plusieurs lépiotes voisines que seul le microscope sépare."
summary:
  en: ["Small pinkish-ochre, scaly cap", "Small, fragile ring", "Flesh turning slightly pink"]
  fr: ["Petit chapeau écailleux ocre incarnat", "Petit anneau fragile", "Chair un peu rosissante"]
lookAlikes:
  - id: macrolepiota-procera
    distinguishingFeature:
      en: "A far larger size, a snakeskin stem and a sliding ring."
      fr: "Une taille bien supérieure, un pied chiné et un anneau coulissant."
    reverseFeature:
      en: "A small, scaly, pinkish cap, crowded gills and a fragile, fixed ring."
      fr: "Un petit chapeau écailleux incarnat, des lames serrées, un anneau fragile et fixe."
  - id: marasmius-oreades
    distinguishingFeature:
      en: "No scales or ring, and widely spaced gills."
      fr: "Ni écailles ni anneau, et des lames espacées."
    reverseFeature:
      en: "A small, scaly, pinkish cap, crowded gills and a fragile, fixed ring."
      fr: "Un petit chapeau écailleux incarnat, des lames serrées, un anneau fragile et fixe."
  - id: chlorophyllum-olivieri
    distinguishingFeature:
      en: "A large, shaggy, grey-brown cap and a smooth stem with a movable double ring."
      fr: "Un grand chapeau gris-brun pelucheux et un pied lisse à anneau double mobile."
    reverseFeature:
      en: "A small, pinkish-ochre cap and a short stem with a fragile, fixed ring."
      fr: "Un petit chapeau ocre incarnat et un pied court à anneau fragile et fixe."
  - id: macrolepiota-excoriata
    isExpertOnly: true
    distinguishingFeature:
      en: "A cream cap with its skin torn in a star, and a smooth, whitish, ringed stem."
      fr: "Un chapeau crème excorié en étoile et un pied lisse, blanchâtre, annelé."
    reverseFeature:
      en: "A small, pinkish-ochre cap and a short stem with a fragile, fixed ring."
      fr: "Un petit chapeau ocre incarnat et un pied court à anneau fragile et fixe."
  - id: macrolepiota-mastoidea
    isExpertOnly: true
    distinguishingFeature:
      en: "A pointed brown nipple, and a tall, finely speckled stem with a movable ring."
      fr: "Un mamelon brun pointu et un long pied finement moucheté, à anneau mobile."
    reverseFeature:
      en: "A small, pinkish-ochre cap and a short stem with a fragile, fixed ring."
      fr: "Un petit chapeau ocre incarnat et un pied court à anneau fragile et fixe."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, pink, red, dark-brown, orange, white]
  host-tree: [grassland, oak, pine, other-broadleaf, chestnut, cistus]
  flesh-color-change: [pink-red, none]
  flesh-color: [white, orange-red]
  cap-surface: [scaly, dry, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [central]
  stipe-ring: [present, absent, cobweb]
  stipe-color: [white, red, brown, yellow]
  stipe-shape: [cylindrical, swollen, rooting]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, pink]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, under-3, over-10]
  stipe-surface: [smooth, scaly, banded]
  smell: [mild, fruity]
  spore-print: [white]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 4, colors: ['#cfa688', '#e8d6c0'], disc: '#9c6448', scales: '#ad7658' }
  hymenophore: { color: '#f1ead8', attachment: free, spacing: crowded }
  stipe: { height: 4.5, width: 0.5, colors: ['#ead9c8', '#d2ac94'], ring: band }
