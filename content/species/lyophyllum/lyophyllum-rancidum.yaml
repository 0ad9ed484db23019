id: lyophyllum-rancidum
edition: full
sciName: Lyophyllum rancidum
authority: "(Fr.) Singer"
family: Lyophyllaceae
order: Agaricales
synonyms: [Tephrocybe rancida, Collybia rancida]
commonNames:
  en: [Rancid greyling]
  fr: [Collybie à odeur rance]
  it: []
  de: [Wurzel-Graublatt]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, wikipedia-mycomorphbox]
franceRecordCount: 623
fruitingMonths: [9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Rated inedible, with a strong rancid smell and flavour."
  fr: "Classé non comestible, à forte odeur et saveur de rance."
description:
  en: "A powerful smell of rancid flour and a long, tapering root identify this grey mushroom. The bossed cap, 2 to 5 cm across, is lead grey to sooty brown under a whitish bloom. Its crowded gills are grey, although the spores are white. The stiff, straight stem continues deep into the soil. It grows singly in woodland litter in late autumn."
  fr: "Une puissante odeur de farine rance et une longue racine effilée désignent ce champignon gris. Le chapeau mamelonné, de 2 à 5 cm, est gris de plomb à brun fuligineux sous une pruine blanchâtre. Les lames serrées sont grises, bien que la sporée soit blanche. Le pied raide et droit s’enfonce profondément en terre. Isolé dans la litière des bois, en fin d’automne."
summary:
  en: ["Strong smell of rancid flour", "Long rooting stem", "Grey cap and gills"]
  fr: ["Forte odeur de farine rance", "Long pied radicant", "Chapeau et lames gris"]
lookAlikes:
  - id: xerula-radicata
    distinguishingFeature:
      en: "A slimy, wrinkled brown cap, white gills and no smell."
      fr: "Un chapeau brun, visqueux et ridé, des lames blanches, sans odeur."
    reverseFeature:
      en: "Grey gills and a rancid smell."
      fr: "Des lames grises et une odeur rance."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [free, attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [gray, dark-brown, black]
  host-tree: [oak, beech, chestnut, hornbeam, spruce, pine]
  flesh-color: [gray, white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-color: [gray, brown]
  stipe-shape: [rooting]
  stipe-interior: [hollow]
  gill-color: [gray]
  gill-spacing: [crowded]
  cap-shape: [umbonate, convex, bell]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mealy, foul]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3.5, colors: ['#4c4a4c', '#686668', '#8c8a88'] }
  hymenophore: { color: '#949290', attachment: notched, spacing: crowded }
  stipe: { height: 7.5, width: 0.45, colors: ['#94928e', '#7c7874'], shape: rooting }
  flesh: { color: '#b0aca8' }
