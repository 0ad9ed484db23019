id: lactarius-flavidus
edition: full
sciName: Lactarius flavidus
authority: "Boud."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: []
  fr: [Lactaire jaunâtre]
  it: []
  de: [Hellgelber Violett-Milchling]
  es: []
references: [dgfm-taxref, fongibase, taxref-v18]
franceRecordCount: 315
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Acrid, and not rated by the lists consulted."
  fr: "Âcre, et non évalué par les listes consultées."
description:
  en: >-
    Pale yellow all over, this milkcap stains deep violet wherever it is bruised or cut. The slightly sticky cap is 4 to 10 cm wide, with a hairless margin and at most faint zones. Its gills are crowded and creamy yellow. The white milk turns violet on the flesh. It is uncommon, under oak, hornbeam and beech on chalky clay.
  fr: >-
    Entièrement jaune pâle, ce lactaire se tache de violet foncé à la moindre blessure. Le chapeau, un peu visqueux, de 4 à 10 cm, a une marge glabre et tout au plus des zones indistinctes. Les lames sont serrées, crème jaunâtre. Le lait blanc devient violet au contact de la chair. Peu commun, il vient sous chênes, charmes et hêtres, en sol argilo-calcaire.
summary:
  en: ["Pale yellow all over", "Bruises deep violet", "Hairless cap edge"]
  fr: ["Entièrement jaune pâle", "Se tache de violet foncé", "Marge glabre"]
lookAlikes:
  - id: lactarius-uvidus
    distinguishingFeature:
      en: "A greyish, lilac-brown cap, with birch or willow."
      fr: "Un chapeau gris-brun lilacin, sous bouleaux ou saules."
    reverseFeature:
      en: "A pale yellow cap and stem."
      fr: "Un chapeau et un pied jaune pâle."
traits:
  hymenophore: [gills]
  cap-color: [yellow, white]
  host-tree: [oak, hornbeam, beech]
  cap-surface: [viscid, dry, zoned]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [yellow, white, purple]
  stipe-width: [over-10]
  gill-color: [white, yellow, purple]
  spore-print: [white, yellow]
  smell: [mild, fruity]
  cap-margin: [plain]
  flesh-color-change: [purple, none]
  flesh-color: [white, purple]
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
  cap-shape: [funnel, convex]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 7, colors: ['#dcc878', '#e8dc9c'] }
  hymenophore: { color: '#eee2b0', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded, spots: '#7c5488' }
  stipe: { height: 5, width: 1.6, colors: ['#ece2b4'] }
  flesh: { change: '#906098' }
