id: pholiota-squarrosa
edition: full
sciName: Pholiota squarrosa
authority: "(Weigel) P. Kumm."
family: Strophariaceae
order: Agaricales
synonyms: [Dryophila squarrosa, Pholiota verruculosa]
commonNames:
  en: [Shaggy Scalycap]
  fr: [Pholiote écailleuse, Pholiote squarreuse]
  it: []
  de: [Sparriger Schüppling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 591
fruitingMonths: [9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Eaten in places and rated edible by some lists, but it has caused vomiting and diarrhoea, especially with alcohol."
  fr: "Consommée localement et admise par certaines listes, elle a pourtant causé vomissements et diarrhées, surtout avec de l’alcool."
description:
  en: >-
    Pointed, upturned brown scales bristle over the dry, straw-yellow cap, 4 to 12 cm wide, and over the stem below its ragged ring. The crowded gills are pale yellow, then rusty. The firm flesh smells of radish or garlic. Large clumps grow in autumn at the foot of living trees, especially ash, apple and beech, and also on spruce.
  fr: >-
    Des écailles brunes, pointues et retroussées, hérissent le chapeau sec et jaune paille, de 4 à 12 cm, ainsi que le pied sous son anneau déchiqueté. Lames serrées, jaune pâle puis rouille. Chair ferme, à odeur de radis ou d’ail. En grosses touffes à l’automne au pied des arbres vivants, notamment frênes, pommiers et hêtres, mais aussi épicéas.
summary:
  en: ["Dry straw cap with upturned scales", "Equally scaly stem", "Clumps at the foot of trees"]
  fr: ["Chapeau paille sec à écailles retroussées", "Pied tout aussi écailleux", "Touffes au pied des arbres"]
lookAlikes:
  - id: armillaria-ostoyae
    distinguishingFeature:
      en: "Fine scales that rub off, a cottony white ring and white spores."
      fr: "De fines mèches labiles, un anneau blanc cotonneux et une sporée blanche."
    reverseFeature:
      en: "Stiff scales on cap and stem, and brown spores."
      fr: "Des écailles raides sur le chapeau et le pied, et une sporée brune."
  - id: pholiota-adiposa
    distinguishingFeature:
      en: "A slimy golden cap with flat scales."
      fr: "Un chapeau doré visqueux à écailles apprimées."
    reverseFeature:
      en: "A dry cap with upturned scales."
      fr: "Un chapeau sec à écailles retroussées."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [yellow, light-brown, orange]
  host-tree: [other-broadleaf, beech, spruce, oak, poplar, birch]
  flesh-color: [yellow, white]
  cap-surface: [scaly]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-ring: [present, cobweb]
  stipe-color: [yellow, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [wood, soil]
  clustering: [tufted]
  flesh-texture: [fleshy]
  gill-color: [yellow, brown, olive]
  gill-attachment: [attached, decurrent]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [scaly]
  smell: [radish, garlic]
  spore-print: [brown]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8, colors: ['#c8a050', '#dac27c'], scales: '#8a5226', scaleKind: erect }
  hymenophore: { color: '#b89c56', attachment: adnate, spacing: crowded }
  stipe: { height: 10, width: 1.4, colors: ['#e2d294', '#c8a45c', '#8e5e30'], ring: band, ringColor: '#b08a4c', scales: '#8a5226' }
  flesh: { color: '#e9dca6' }
