id: lactarius-aurantiacus
edition: full
sciName: Lactarius aurantiacus
authority: "(Pers.) Gray"
family: Russulaceae
order: Russulales
synonyms: [Lactarius aurantiofulvus, Lactarius mitissimus]
commonNames:
  en: [Orange Milkcap]
  fr: [Lactaire fauve orangé, Lactaire orangé, Lactaire très doux]
  it: []
  de: [Milder Milchling, Bitterer Orange-Milchling, Orangeroter Milchling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1230
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Mild to bitterish and eaten locally, but unrated in the lists consulted."
  fr: "Doux à un peu amer, consommé localement, mais absent des listes consultées."
description:
  en: >-
    A small milkcap of an even, bright orange, with a smooth, slightly greasy cap 2 to 6 cm wide that has no zones and often a little central pimple. The stem is the same colour and the gills are paler. Its plentiful milk is white and stays white. It grows under conifers and broadleaved trees, often in moss and late into autumn.
  fr: >-
    Petit lactaire d’un orange vif uniforme, à chapeau lisse et un peu gras de 2 à 6 cm, sans zones, souvent muni d’une petite papille. Le pied est de même couleur et les lames sont plus pâles. Le lait, abondant, est blanc et le reste. Il pousse sous conifères et feuillus, souvent dans la mousse et jusque tard en automne.
summary:
  en: ["Small, evenly orange cap", "No zones", "Unchanging white milk"]
  fr: ["Petit chapeau orange uniforme", "Aucune zone", "Lait blanc immuable"]
lookAlikes:
  - id: lactarius-fulvissimus
    distinguishingFeature:
      en: "A larger, tawny cap with a darker centre and a rubbery smell."
      fr: "Un chapeau plus grand, fauve à centre sombre, et une odeur de caoutchouc."
    reverseFeature:
      en: "A small, uniformly bright orange cap."
      fr: "Un petit chapeau uniformément orange vif."
traits:
  hymenophore: [gills]
  cap-color: [orange]
  host-tree: [spruce, pine, beech, birch, oak, larch]
  cap-surface: [dry, viscid]
  cap-diameter: [under-6]
  stipe-color: [orange]
  stipe-width: [3-to-10, over-10]
  gill-color: [white, yellow, orange]
  spore-print: [white, yellow]
  smell: [mild]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white, orange-red]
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
  cap: { shape: papillate, diameter: 4.2, colors: ['#d06c20', '#e08c38'] }
  hymenophore: { color: '#ecc894', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded }
  stipe: { height: 4.5, width: 0.8, colors: ['#e09848'] }
