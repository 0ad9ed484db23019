id: russula-firmula
edition: full
sciName: Russula firmula
authority: "Jul. Schäff."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: []
  fr: [Russule petite pomme, Russule âcre et ferme, Russule ferme]
  it: []
  de: [Scharfer Glanztäubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 271
fruitingMonths: [7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Very acrid, and easily gathered by mistake with the Nutty Brittlegill."
  fr: "Très âcre, et facile à récolter par erreur avec la russule intègre."
description:
  en: >-
    A compact species with a glossy cap 3 to 8 cm across, violet, wine or purplish brown, with a smooth margin. The gills ripen a bright ochre yellow. The firm stem is white, without pink, and the very acrid flesh smells slightly fruity. It grows under mountain spruce and fir, chiefly on limestone. A microscope is needed for certainty.
  fr: >-
    Espèce compacte à chapeau luisant de 3 à 8 cm, violet, vineux ou brun pourpré, à marge unie. Les lames deviennent d’un jaune ocre vif. Le pied ferme est blanc, sans trace de rose, et la chair très âcre a une légère odeur fruitée. Elle pousse en montagne sous épicéas et sapins, surtout sur calcaire. Le microscope est nécessaire pour conclure.
summary:
  en: ["Glossy violet-brown cap", "Bright ochre gills", "Firm white stem, mountain conifers"]
  fr: ["Chapeau brun violacé luisant", "Lames ocre vif", "Pied blanc ferme, conifères de montagne"]
lookAlikes:
  - id: russula-integra
    distinguishingFeature:
      en: "A larger, browner cap; only a microscope is conclusive."
      fr: "Un chapeau plus grand et plus brun ; seul le microscope tranche."
    reverseFeature:
      en: "A smaller, more violet cap."
      fr: "Un chapeau plus petit et plus violet."
traits:
  hymenophore: [gills]
  cap-color: [purple, dark-brown, red]
  host-tree: [spruce, pine]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white]
  stipe-width: [over-10]
  gill-color: [yellow]
  spore-print: [yellow]
  smell: [fruity, mild, spicy]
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
  cap: { shape: convex, diameter: 5.5, colors: ['#48282c', '#744050'], features: [viscid] }
  hymenophore: { color: '#e4bc60', attachment: adnate, hasEqualGills: true }
  stipe: { height: 4.5, width: 1.5, colors: ['#f0ece0'] }
