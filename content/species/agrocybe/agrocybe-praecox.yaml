id: agrocybe-praecox
edition: full
sciName: Agrocybe praecox
authority: "(Pers.) Fayod"
family: Strophariaceae
order: Agaricales
synonyms: [Pholiota praecox]
commonNames:
  en: ["Spring Fieldcap"]
  fr: ["Pholiote précoce"]
  it: []
  de: ["Frühlings-Ackerling"]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 638
fruitingMonths: [4, 5, 6, 7, 10]
edibility: unknown
edibilityNote:
  en: "Sources disagree: some people eat it cooked, but it is often bitter and the German list has reservations."
  fr: "Les sources divergent : parfois consommée cuite, elle est souvent amère et la liste allemande émet des réserves."
description:
  en: >-
    A spring mushroom of woodchip beds, parks and woodland edges. The smooth cap, 3 to 8 cm wide, is pale tan and dries to cream, often cracking. The gills turn from whitish to dull brown. The slender white stem has a fragile ring, which may hang in tatters from the cap edge instead, and white cords at its base. It smells of meal.
  fr: >-
    Espèce printanière des paillis de copeaux, des parcs et des lisières. Chapeau lisse de 3 à 8 cm, café au lait, crème au sec, souvent craquelé. Lames blanchâtres puis brun terne. Le pied blanc et élancé porte un anneau fragile, qui reste parfois en lambeaux à la marge, et des cordons blancs à la base. Odeur de farine.
summary:
  en: ["Cream to tan cap", "Fragile ring and dull brown gills", "Mealy smell, in spring"]
  fr: ["Chapeau crème à café au lait", "Anneau fragile et lames brun terne", "Odeur de farine, au printemps"]
lookAlikes:
  - id: amanita-verna
    distinguishingFeature:
      en: "Free gills that stay white, and a sac at the stem base."
      fr: "Des lames libres restant blanches et une volve en sac."
    reverseFeature:
      en: "Attached gills turning brown, and no sac."
      fr: "Des lames adnées brunissantes et pas de volve."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, white, yellow]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, grassland, spruce]
  flesh-color: [white]
  cap-surface: [dry, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [present, absent]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  substrate: [soil, wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [brown, white, gray]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [mealy]
  spore-print: [brown]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  ground: wood-chips
  cap: { shape: convex, diameter: 5.5, colors: ['#cdae78', '#e4d4b0'], features: [hygrophanous] }
  hymenophore: { color: '#a08a6c', attachment: notched, spacing: crowded }
  stipe: { height: 7.5, width: 0.8, colors: ['#eee8d8', '#dccdb0'], ring: skirt, ringColor: '#b8a080', mycelium: '#f2efe6' }
