id: lactarius-serifluus
edition: full
sciName: Lactarius serifluus
authority: "(DC.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Agaricus serifluus, Lactarius cimicarius, Lactarius subumbonatus]
commonNames:
  en: [Watery Milkcap]
  fr: [Lactaire chagriné, Lactaire petit-lait, Lactaire à odeur de punaise]
  it: []
  de: [Wässriger Milchling, Glatter Zwerg-Milchling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 735
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Mild but strong-smelling, and not rated by the lists consulted."
  fr: "Doux mais d’odeur forte, et non évalué par les listes consultées."
description:
  en: >-
    The milk of this small species is thin and almost clear, like whey. Its dry, slightly bumpy cap, 2 to 6 cm across, is dark brown to reddish brown, above ochre-orange gills. The stem is tawny and often hairy at the base. It has a strong, oily smell of bugs, more like chicory once dried. It grows mainly under oak.
  fr: >-
    Le lait de cette petite espèce est fluide et presque limpide, comme du petit-lait. Le chapeau sec, un peu chagriné, de 2 à 6 cm, brun sombre à brun-roux, couvre des lames ocre orangé. Le pied fauve est souvent hérissé à la base. Sa forte odeur de punaise tourne à la chicorée en séchant. Il pousse surtout sous les chênes.
summary:
  en: ["Watery, almost clear milk", "Dry, bumpy dark brown cap", "Strong oily smell, under oak"]
  fr: ["Lait aqueux, presque limpide", "Chapeau brun sombre, sec et chagriné", "Odeur de punaise, sous chênes"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown, red]
  host-tree: [oak, beech, hornbeam]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-color: [brown, orange]
  stipe-width: [3-to-10]
  gill-color: [yellow, orange]
  spore-print: [white, yellow]
  smell: [foul, spicy]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [brown, white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded, distant]
  latex: [clear, white]
  volva: [none]
  cap-shape: [funnel, convex, umbonate]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 4.5, colors: ['#4c3020', '#7c5434'], features: [wrinkled] }
  hymenophore: { color: '#d8a868', attachment: subdecurrent, latex: '#e4e2d8' }
  stipe: { height: 4, width: 0.8, colors: ['#b47c4c', '#986038'] }
  flesh: { color: '#d0ac80' }
