id: lactarius-camphoratus
edition: full
sciName: Lactarius camphoratus
authority: "(Bull.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Agaricus camphoratus, Lactarius rutaceus]
commonNames:
  en: [Curry Milkcap]
  fr: [Lactaire à odeur de chicorée, Lactaire camphré]
  it: []
  de: [Kampfer-Milchling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 1903
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Used dried as a seasoning in places, but unrated in the lists consulted, and the toxic Fenugreek Milkcap smells alike."
  fr: "Parfois employé sec en condiment, mais absent des listes consultées ; Lactarius helvus, toxique, a la même odeur."
description:
  en: >-
    A small, dark red-brown milkcap whose dry cap, 2 to 6 cm wide, usually has a central pimple and a finely crimped edge. The gills are pinkish brown and the stem darkens to wine brown below. Its milk is watery white. On drying it smells powerfully of curry or roasted chicory. It grows on acid soil and mossy stumps, under conifers and broadleaved trees.
  fr: >-
    Petit lactaire brun-rouge sombre dont le chapeau sec, de 2 à 6 cm, est d’ordinaire papillé et finement festonné. Les lames sont brun rosé et le pied fonce en brun vineux vers le bas. Le lait est blanc aqueux. En séchant, il sent puissamment le curry ou la chicorée torréfiée. Il vient sur sol acide et souches moussues, sous conifères et feuillus.
summary:
  en: ["Small dark red-brown cap", "Watery white milk", "Curry smell on drying"]
  fr: ["Petit chapeau brun-rouge sombre", "Lait blanc aqueux", "Odeur de curry en séchant"]
lookAlikes:
  - id: lactarius-serifluus
    distinguishingFeature:
      en: "Almost clear milk and yellower gills, under oak."
      fr: "Un lait presque limpide et des lames plus jaunes, sous chênes."
    reverseFeature:
      en: "Whiter milk and a wine-brown stem base."
      fr: "Un lait plus blanc et un pied brun vineux à la base."
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, red, light-brown]
  host-tree: [pine, spruce, oak, beech, chestnut]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-color: [brown, red]
  stipe-width: [3-to-10]
  gill-color: [pink, brown, yellow]
  spore-print: [white, yellow]
  smell: [spicy]
  cap-margin: [plain, striate]
  flesh-color-change: [none]
  flesh-color: [brown, orange-red]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded]
  latex: [white, clear]
  volva: [none]
  cap-shape: [funnel, umbonate, convex]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: papillate, diameter: 4, colors: ['#54241c', '#8c4830'] }
  hymenophore: { color: '#cc9c78', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded }
  stipe: { height: 4.2, width: 0.7, colors: ['#985838', '#5c2820'] }
  flesh: { color: '#c49470' }
