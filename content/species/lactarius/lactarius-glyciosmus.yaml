id: lactarius-glyciosmus
edition: full
sciName: Lactarius glyciosmus
authority: "(Fr.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Agaricus glyciosmus, Lactarius conditus]
commonNames:
  en: [Coconut Milkcap]
  fr: [Lactaire à odeur de noix de coco]
  it: []
  de: [Kleiner Duft-Milchling, Kleiner Kokosmilchling, Blasser Duft-Milchling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 763
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Slightly acrid; only one list consulted rates it edible."
  fr: "Un peu âcre ; une seule liste consultée le dit comestible."
description:
  en: >-
    The sweet smell of coconut gives away this small, thin milkcap. Its dry cap, 2 to 6 cm across, is greyish lilac to pinkish buff and often has a tiny central point. The crowded gills are pale flesh-coloured, the stem soft and fragile. The white milk is rather scanty and does not change. It grows with birch, usually in damp places.
  fr: >-
    Une douce odeur de noix de coco trahit ce petit lactaire peu charnu. Le chapeau sec, de 2 à 6 cm, gris lilacin à beige rosé, porte souvent une minuscule papille. Les lames serrées sont carné pâle, le pied tendre et fragile. Le lait blanc, assez peu abondant, ne change pas. Il pousse avec les bouleaux, d’ordinaire en terrain humide.
summary:
  en: ["Smell of coconut", "Small, dry greyish-pink cap", "Under birch"]
  fr: ["Odeur de noix de coco", "Petit chapeau sec gris rosé", "Sous bouleaux"]
lookAlikes:
  - id: lactarius-vietus
    distinguishingFeature:
      en: "A sticky cap, milk that dries grey and no coconut smell."
      fr: "Un chapeau visqueux, un lait séchant en gris, sans odeur de coco."
    reverseFeature:
      en: "A dry cap and a coconut smell."
      fr: "Un chapeau sec et une odeur de coco."
traits:
  hymenophore: [gills]
  cap-color: [gray, pink, light-brown]
  host-tree: [birch]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-color: [white, brown]
  stipe-width: [3-to-10]
  gill-color: [white, pink, yellow]
  spore-print: [white]
  smell: [spicy, fruity]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex, umbonate]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 4, colors: ['#b4a098', '#ccbab0'], features: [velvety] }
  hymenophore: { color: '#e8d0b0', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded }
  stipe: { height: 4.2, width: 0.7, colors: ['#e0d0bc'] }
