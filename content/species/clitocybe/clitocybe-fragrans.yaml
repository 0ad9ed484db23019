id: clitocybe-fragrans
edition: full
sciName: Clitocybe fragrans
authority: "(With.) P. Kumm."
family: Tricholomataceae
order: Agaricales
synonyms: [Clitocybe deceptiva, Clitocybe depauperata, Clitocybe luffii]
commonNames:
  en: [Fragrant Funnel]
  fr: [Clitocybe anisé strié, Clitocybe parfumé]
  it: []
  de: [Duft-Trichterling, Langstieliger Anistrichterling, Langstieliger Duft-Trichterling]
  es: [Clitocibe fragante]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 678
fruitingMonths: [1, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Listed as causing muscarine poisoning (sweating, salivation, slow pulse) within about 2 hours, despite its pleasant scent."
  fr: "Malgré son parfum agréable, il est classé parmi les responsables du syndrome muscarinien (sueurs, salivation, cœur ralenti), qui survient dans les 2 heures environ."
description:
  en: >-
    A clear scent of aniseed gives away this slender funnel. The thin cap, 1.5 to 5 cm wide, is pale yellowish beige with a darker centre and a lined edge when moist, and dries almost white. Whitish gills run a little way down the long, matching stem. It grows in moss and litter under conifers and broadleaved trees, from autumn into mild winters.
  fr: >-
    Une nette odeur d’anis trahit ce clitocybe élancé. Le chapeau, mince, de 1,5 à 5 cm, est beige jaunâtre à centre plus sombre et à marge striée par temps humide, presque blanc une fois sec. Lames blanchâtres, un peu décurrentes sur un long pied concolore. Dans la mousse et la litière des conifères comme des feuillus, de l’automne aux hivers doux.
summary:
  en: ["Aniseed smell", "Small beige cap, lined when moist, drying white", "Long, slender stem"]
  fr: ["Odeur d’anis", "Petit chapeau beige strié, blanchissant au sec", "Pied long et grêle"]
lookAlikes:
  - id: clitocybe-odora
    distinguishingFeature:
      en: "A fleshier, blue-green cap with no lines at the edge."
      fr: "Un chapeau plus charnu, bleu-vert, à marge non striée."
    reverseFeature:
      en: "A thin, beige to white cap, lined when moist and never green."
      fr: "Un chapeau mince, beige à blanc, strié à l’humidité, jamais vert."
    isExpertOnly: true
  - id: infundibulicybe-gibba
    distinguishingFeature:
      en: "A deep, matt, pinkish-buff funnel with an unlined edge and a faint almond smell."
      fr: "Un entonnoir profond, mat, beige rosé, non strié, à faible odeur d’amande."
    reverseFeature:
      en: "A barely sunken cap, lined when moist, and a clear aniseed smell."
      fr: "Un chapeau à peine déprimé, strié à l’humidité, et une nette odeur d’anis."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  cap-color: [light-brown, white, yellow, gray]
  host-tree: [spruce, pine, beech, oak, birch, larch, other-broadleaf, grassland]
  cap-surface: [dry]
  cap-diameter: [under-6]
  gill-color: [white]
  gill-spacing: [crowded, distant]
  smell: [aniseed]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-attachment: [decurrent, attached]
  cap-shape: [convex, funnel]
  stipe-width: [3-to-10, under-3]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [striate, plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 3.2, colors: ['#ad9670','#d6c6a4','#e2d7bc'], features: [hygrophanous,striate] }
  hymenophore: { color: '#e8dfc8', attachment: subdecurrent }
  stipe: { height: 5.5, width: 0.35, colors: ['#dccdac'], mycelium: '#f0ece0' }
