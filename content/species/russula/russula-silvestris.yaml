id: russula-silvestris
edition: full
sciName: Russula silvestris
authority: "(Singer) Reumaux"
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Woodland Brittlegill]
  fr: [Russule émétique des chênes]
  it: []
  de: [Kiefern-Speitäubling]
  es: []
references: [dgfm-taxref, fongibase, fungid, taxref-v18]
franceRecordCount: 976
fruitingMonths: [7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Like the Sickener, it causes vomiting and diarrhoea within a few hours."
  fr: "Comme la russule émétique, elle provoque vomissements et diarrhées en quelques heures."
description:
  en: >-
    This small relative of the Sickener has a thin cap of 3 to 6 cm, light cherry red and often washed out to pink or cream. The skin peels almost entirely and the margin becomes grooved. White, rather spaced gills top a soft white stem. The acrid flesh smells of coconut. It favours mossy, acid, well-drained ground under oak and pine.
  fr: >-
    Cette petite émétique porte un chapeau mince de 3 à 6 cm, rouge cerise clair, souvent délavé de rose ou de crème. La cuticule se pèle presque entièrement et la marge finit cannelée. Lames blanches assez espacées, pied blanc et mou. La chair, âcre, sent la noix de coco. Elle affectionne les sols acides, moussus et drainés, sous chênes et pins.
summary:
  en: ["Small, fading cherry-red cap", "Soft white stem", "Dry acid woods of oak or pine"]
  fr: ["Petit chapeau cerise pâlissant", "Pied blanc et mou", "Bois acides et secs de chênes ou de pins"]
lookAlikes:
  - id: russula-emetica
    distinguishingFeature:
      en: "A larger, deeper red cap, in sphagnum."
      fr: "Un chapeau plus grand, d’un rouge plus soutenu, dans les sphaignes."
    reverseFeature:
      en: "A small fading cap, on drier ground."
      fr: "Un petit chapeau pâlissant, en terrain plus sec."
  - id: russula-vesca
    isExpertOnly: true
    distinguishingFeature:
      en: "A firm, dull ham-pink cap whose skin stops short of the edge, and rust-spotted gills."
      fr: "Un chapeau ferme, vieux rose terne, à cuticule trop courte, et des lames piquées de rouille."
    reverseFeature:
      en: "A small, fragile, cherry-red to faded pink cap that peels almost entirely."
      fr: "Un petit chapeau fragile, rouge cerise à rose délavé, presque entièrement pelable."
  - id: russula-violeipes
    isExpertOnly: true
    distinguishingFeature:
      en: "A velvety cap, often partly yellow, greasy cream gills and a faint shellfish smell."
      fr: "Un chapeau velouté, souvent en partie jaune, des lames crème un peu grasses et une légère odeur de crustacés."
    reverseFeature:
      en: "A small, fragile, cherry-red to faded pink cap that peels almost entirely."
      fr: "Un petit chapeau fragile, rouge cerise à rose délavé, presque entièrement pelable."
  - id: russula-virescens
    isExpertOnly: true
    distinguishingFeature:
      en: "A hard cap cracked into greenish patches, with no red or pink."
      fr: "Un chapeau dur, craquelé en plaques verdâtres, sans rouge ni rose."
    reverseFeature:
      en: "A small, fragile, cherry-red to faded pink cap that peels almost entirely."
      fr: "Un petit chapeau fragile, rouge cerise à rose délavé, presque entièrement pelable."
traits:
  hymenophore: [gills]
  cap-color: [red, pink, white]
  host-tree: [oak, pine, chestnut, beech]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6]
  stipe-color: [white]
  stipe-width: [3-to-10, over-10]
  gill-color: [white]
  spore-print: [white]
  smell: [spicy, fruity, mild]
  cap-margin: [striate, plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 4.5, colors: ['#cc3c38', '#de6e66'], features: [viscid, striate] }
  hymenophore: { color: '#f3f0e6', attachment: adnate, hasEqualGills: true }
  stipe: { height: 4, width: 0.9, colors: ['#f0ece0'] }
