id: strobilurus-esculentus
edition: full
sciName: Strobilurus esculentus
authority: "(Wulfen) Singer"
family: Physalacriaceae
order: Agaricales
synonyms: [Collybia esculenta, Pseudohiatula esculenta, Marasmius conigenus]
commonNames:
  en: [Sprucecone Cap]
  fr: [Collybie des cônes d’épicéa]
  it: []
  de: [Fichtenzapfenrübling, Fichtenzapfen-Nagelschwamm]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 398
fruitingMonths: [1, 2, 3, 4, 5, 9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "The tiny caps are edible cooked but hardly worth gathering; other small species, some poisonous, grow among them."
  fr: "Les minuscules chapeaux sont comestibles cuits, mais de peu d’intérêt ; d’autres petites espèces, parfois toxiques, poussent parmi eux."
description:
  en: >-
    Among the first mushrooms of the year, it grows only on fallen or buried spruce cones, from late autumn to spring. The smooth cap, 1 to 3 cm wide, is grey-brown to dark brown, occasionally whitish, over fairly crowded white gills. The supple, smooth stem is white at the top and ochre-yellow below, ending in a woolly root attached to the cone. The smell is faint.
  fr: >-
    Parmi les premiers champignons de l’année, il ne vient que sur les cônes d’épicéa tombés ou enfouis, de la fin de l’automne au printemps. Chapeau lisse de 1 à 3 cm, gris-brun à brun sombre, parfois blanchâtre ; lames blanches assez serrées. Le pied, souple et lisse, blanc au sommet, jaune ocre dessous, rejoint le cône par une racine laineuse. Odeur faible.
summary:
  en: ["On spruce cones, mostly in spring", "Smooth ochre stem with a white top", "Small brown cap and white gills"]
  fr: ["Sur cônes d’épicéa, surtout au printemps", "Pied lisse, ocre, à sommet blanc", "Petit chapeau brun et lames blanches"]
lookAlikes:
  - id: entoloma-vernum
    distinguishingFeature:
      en: "A pointed cap, a grey-brown stem and gills that turn pink; not on cones."
      fr: "Un chapeau pointu, un pied gris-brun et des lames rosissantes ; pas sur cônes."
    reverseFeature:
      en: "White gills and an ochre stem rooted in a spruce cone."
      fr: "Des lames blanches et un pied ocre enraciné dans un cône d’épicéa."
  - id: strobilurus-tenacellus
    distinguishingFeature:
      en: "Grows on pine cones."
      fr: "Pousse sur les cônes de pin."
    reverseFeature:
      en: "Grows on spruce cones."
      fr: "Pousse sur les cônes d’épicéa."
  - id: baeospora-myosura
    distinguishingFeature:
      en: "Extremely crowded gills and a powdery, pinkish-beige stem."
      fr: "Des lames extrêmement serrées et un pied poudré, beige rosé."
    reverseFeature:
      en: "A smooth, yellow-ochre stem."
      fr: "Un pied lisse, jaune ocre."
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown, gray, white]
  host-tree: [spruce]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow, white, brown, orange]
  stipe-shape: [rooting, cylindrical]
  stipe-interior: [hollow]
  substrate: [cone]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, gray]
  gill-attachment: [attached, free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex]
  cap-margin: [plain, striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 2, colors: ['#65492f','#8e7050'] }
  hymenophore: { color: '#ebe7dc', attachment: notched, spacing: crowded }
  stipe: { height: 5, width: 0.18, colors: ['#eee8d6','#d4a850','#b8843c'], shape: rooting }
