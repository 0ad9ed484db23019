id: russula-amoena
edition: full
sciName: Russula amoena
authority: "Quél."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: []
  fr: [Russule veloutée, Russule agréable]
  it: []
  de: [Schöner Samttäubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 451
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Mild, but uncommon and not rated by the lists consulted."
  fr: "Douce, mais peu commune et non évaluée par les listes consultées."
description:
  en: >-
    A small, elegant species whose dry cap, 3 to 6 cm across, has a velvety bloom and is carmine to violet. The cream gills are sometimes edged with purple. Its slender, powdery stem is washed pink or violet. The mild flesh smells of Jerusalem artichokes or shellfish. It grows under broadleaved trees and pines; microscopy separates it from its nearest relatives.
  fr: >-
    Petite espèce élégante dont le chapeau sec, de 3 à 6 cm, pruineux et velouté, va du carmin au violet. Les lames crème sont parfois bordées de pourpre. Le pied, svelte et poudré, est lavé de rose ou de violet. La chair douce sent le topinambour ou les crustacés. Elle vient sous feuillus et pins ; le microscope la sépare de ses plus proches voisines.
summary:
  en: ["Small velvety carmine-violet cap", "Powdery pink stem", "Shellfish smell"]
  fr: ["Petit chapeau velouté carmin violacé", "Pied rose pruineux", "Odeur de crustacés"]
lookAlikes:
  - id: russula-violeipes
    distinguishingFeature:
      en: "A sturdier build and usually yellow on the cap."
      fr: "Un port plus robuste et un chapeau d’ordinaire teinté de jaune."
    reverseFeature:
      en: "A small cap with no yellow."
      fr: "Un petit chapeau sans jaune."
traits:
  hymenophore: [gills]
  cap-color: [purple, red]
  host-tree: [oak, chestnut, beech, pine]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-color: [red, purple, white]
  stipe-width: [3-to-10, over-10]
  gill-color: [white, yellow]
  spore-print: [white, yellow]
  smell: [fishy, fruity]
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
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 4.5, colors: ['#682848', '#944060'], features: [velvety] }
  hymenophore: { color: '#eee2bc', attachment: adnate, hasEqualGills: true }
  stipe: { height: 4, width: 1, colors: ['#dca4b4', '#c47c98'] }
