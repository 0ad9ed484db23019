id: cuphophyllus-pratensis
edition: full
sciName: Cuphophyllus pratensis
authority: "(Pers.) Bon"
family: Hygrophoraceae
order: Agaricales
synonyms: [Camarophyllus pratensis, Hygrocybe pratensis, Hygrophorus pratensis, Hygrocybe ortonii, Hygrophorus ficoides]
commonNames:
  en: [Meadow Waxcap]
  fr: [Hygrophore des prés]
  it: []
  de: [Orange-Ellerling, Orangefarbener Wiesen-Ellerling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 611
fruitingMonths: [9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "Good when cooked. The old pastures that it needs are disappearing and it is protected in some countries, so pick sparingly."
  fr: "Bon comestible cuit. Les vieilles prairies dont il dépend disparaissent et il est protégé dans certains pays : cueillez avec retenue."
description:
  en: "Shaped like a spinning top when mature, this fleshy waxcap has a dry, matt, apricot to buff cap of 3 to 9 cm with a broad boss. Thick, widely spaced, paler gills arch down the stem and are linked by veins. The cream stem tapers below and the smell is mild. It grows in unfertilised pastures and old lawns in late autumn."
  fr: "En forme de toupie à maturité, cet hygrophore charnu a un chapeau sec et mat, abricot à chamois, de 3 à 9 cm, largement mamelonné. Les lames plus pâles, épaisses, espacées et interveinées, descendent en arc sur le pied crème, atténué en bas. Odeur douce. Il pousse en fin d’automne dans les prés non amendés et les vieilles pelouses."
summary:
  en: ["Dry apricot cap", "Thick, spaced gills running down the stem", "In old grassland"]
  fr: ["Chapeau sec abricot", "Lames épaisses, espacées, décurrentes", "Dans les vieilles prairies"]
lookAlikes:
  - id: hygrophorus-nemoreus
    distinguishingFeature:
      en: "A finely fibrous cap and a floury smell, under oak."
      fr: "Un chapeau finement fibrilleux et une odeur de farine, sous chênes."
    reverseFeature:
      en: "A smooth cap, in open grassland."
      fr: "Un chapeau lisse, en prairie."
  - id: omphalotus-olearius
    distinguishingFeature:
      en: "Crowded, bright orange gills, in tufts on wood or roots."
      fr: "Des lames orange vif serrées, en touffes sur bois ou racines."
    reverseFeature:
      en: "Thick, widely spaced pale gills, in grass."
      fr: "Des lames pâles, épaisses et espacées, dans l’herbe."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [decurrent]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [orange, light-brown, yellow]
  host-tree: [grassland]
  flesh-color: [white, orange-red]
  cap-surface: [dry, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, orange]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [white, orange, yellow]
  gill-spacing: [distant]
  cap-shape: [umbonate, convex, funnel]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 6, colors: ['#d08c4c', '#dca468', '#e4bc88'] }
  hymenophore: { color: '#ecd0a4', attachment: decurrent, spacing: distant }
  stipe: { height: 5, width: 1.2, colors: ['#eee0c4', '#e8d4b0'], shape: tapering }
  flesh: { color: '#f0dcbc' }
