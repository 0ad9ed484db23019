id: laccaria-laccata
edition: full
sciName: Laccaria laccata
authority: "(Scop.) Cooke"
family: Hydnangiaceae
order: Agaricales
synonyms: [Clitocybe laccata, Laccaria farinacea, Laccaria ohiensis, Laccaria vulcanica]
commonNames:
  en: [Deceiver]
  fr: [Laccaire laqué, Clitocybe laqué]
  it: []
  de: [Rötlicher Lacktrichterling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 3426
fruitingMonths: [8, 9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "The cooked caps are edible, though one list finds them worthless. So variable a small brown mushroom is easily confused with dangerous ones."
  fr: "Les chapeaux cuits sont comestibles, bien qu’une liste les juge sans valeur. Un petit champignon roux aussi variable se confond aisément avec des espèces dangereuses."
description:
  en: "So changeable that it earned its name, the deceiver has a cap of 1 to 5 cm, brick pink and lined when moist, pale buff when dry. The constant features are thick, widely spaced, pinkish gills dusted with white spores, and a tough, fibrous, often twisted stem without veil. It is abundant in woods and on heaths from summer to early winter."
  fr: "Très changeant, ce laccaire a un chapeau de 1 à 5 cm, roux rosé et strié par temps humide, beige pâle une fois sec. Ses caractères constants sont des lames épaisses, espacées, rose chair, poudrées de spores blanches, et un pied tenace, fibreux, souvent tordu, sans voile. Il abonde dans les bois et les landes, de l’été au début de l’hiver."
summary:
  en: ["Thick, widely spaced pinkish gills", "Brick-pink cap drying pale", "Tough, fibrous stem"]
  fr: ["Lames rosées, épaisses et espacées", "Chapeau roux rosé pâlissant", "Pied tenace et fibreux"]
lookAlikes:
  - id: mycena-pura
    distinguishingFeature:
      en: "A radish smell, whitish to lilac gills and a smooth, fragile stem."
      fr: "Une odeur de radis, des lames blanchâtres à lilas et un pied lisse, fragile."
    reverseFeature:
      en: "Thick flesh-pink gills, a tough stem and no radish smell."
      fr: "D’épaisses lames rose chair et un pied tenace, sans odeur de radis."
  - id: laccaria-proxima
    distinguishingFeature:
      en: "A larger, scurfy cap and a coarsely fibrous stem."
      fr: "Un chapeau plus grand, pelucheux, et un pied grossièrement fibreux."
    reverseFeature:
      en: "A smaller, almost smooth cap."
      fr: "Un chapeau plus petit, presque lisse."
  - id: galerina-marginata
    distinguishingFeature:
      en: "Crowded brown gills, rusty spores and a ring that often vanishes, on wood that may be buried."
      fr: "Des lames brunes serrées, une sporée rouille et un anneau souvent fugace, sur du bois parfois enterré."
    reverseFeature:
      en: "No ring, and thick pink gills with white spores."
      fr: "Pas d’anneau, et d’épaisses lames roses à sporée blanche."
  - id: armillaria-cepistipes
    distinguishingFeature:
      en: "Dark scales on the cap, veil remains and a bulbous stem."
      fr: "Un chapeau à mèches sombres et un pied bulbeux à restes de voile."
    reverseFeature:
      en: "Thick, spaced pink gills and a thin stem without veil."
      fr: "D’épaisses lames roses espacées et un pied mince sans voile."
    isExpertOnly: true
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
  cap-margin: [striate, plain]
  spore-print: [white]
  cap-color: [orange, light-brown, pink, red]
  host-tree: [oak, beech, chestnut, hornbeam, birch, spruce, pine, other-broadleaf, alder, poplar]
  flesh-color: [orange-red, brown, white]
  cap-surface: [dry, scaly]
  cap-diameter: [under-6]
  stipe-color: [brown, red, orange]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-color: [pink]
  gill-spacing: [distant]
  cap-shape: [convex, funnel]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: umbilicate, diameter: 3.2, colors: ['#b06844', '#c07c58', '#cc9470'], features: [hygrophanous, striate] }
  hymenophore: { color: '#d4a08c', attachment: adnate, spacing: distant }
  stipe: { height: 6, width: 0.45, colors: ['#b87450', '#a86444'], fibrils: '#cc9c7c' }
  flesh: { color: '#d0a084' }
