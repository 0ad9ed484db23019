id: armillaria-ostoyae
edition: full
sciName: Armillaria ostoyae
authority: "(Romagn.) Herink"
family: Physalacriaceae
order: Agaricales
synonyms: [Armillariella ostoyae, Armillaria obscura, Armillaria polymyces, Armillariella obscura, Armillariella polymyces]
commonNames:
  en: ["Dark Honey Fungus"]
  fr: ["Armillaire obscure", "Armillaire à squames foncées"]
  it: []
  de: [Dunkler Hallimasch]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 821
fruitingMonths: [9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Eaten in some regions after long cooking, but poisonous raw or undercooked, and some people suffer stomach upsets however it is prepared."
  fr: "Consommée dans certaines régions après une longue cuisson, elle est toxique crue ou mal cuite, et indigeste pour certains quelle que soit la préparation."
description:
  en: >-
    The honey fungus of conifer forests has a flesh-brown to red-brown cap, 4 to 14 cm wide, strewn with dark, pointed scales. Its cream gills run slightly down the stem and stain brown. The thick, cottony white ring is trimmed with dark brown scales, which continue down the stem. It grows in autumn tufts on stumps and living roots, mainly of spruce and pine.
  fr: >-
    L’armillaire des forêts de conifères a un chapeau de 4 à 14 cm, brun carné à brun-roux, semé de mèches sombres et pointues. Les lames, crème, un peu décurrentes, se tachent de brun. L’anneau, blanc, épais et cotonneux, est bordé d’écailles brun foncé que l’on retrouve sur le pied. Elle vient en touffes, en automne, sur souches et racines vivantes, surtout d’épicéas et de pins.
summary:
  en: ["Red-brown cap with dark scales", "White ring edged with brown scales", "Tufts, mainly on conifers"]
  fr: ["Chapeau brun-roux à mèches sombres", "Anneau blanc bordé d’écailles brunes", "En touffes, surtout sur conifères"]
lookAlikes:
  - id: armillaria-lutea
    distinguishingFeature:
      en: "A bulbous stem with yellow veil traces and a flimsy ring."
      fr: "Un pied bulbeux à restes de voile jaunes et un anneau fugace."
    reverseFeature:
      en: "An even stem and a thick ring with dark scales."
      fr: "Un pied égal et un anneau épais à écailles sombres."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, dark-brown, pink]
  host-tree: [spruce, pine, larch, beech, birch, oak]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [scaly]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-position: [central]
  stipe-ring: [present]
  stipe-color: [brown, white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  substrate: [wood, soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-color: [white, pink, brown]
  gill-attachment: [attached, decurrent]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, funnel]
  cap-margin: [striate, plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [scaly]
  smell: [mild, foul]
  spore-print: [white]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8.5, colors: ['#74482e','#a87852','#c8a480'], scales: '#46291a', scaleKind: erect }
  hymenophore: { color: '#e6d6be', attachment: subdecurrent, spacing: medium }
  stipe: { height: 10, width: 1.6, colors: ['#e4d4bc','#a88462','#6a4c34'], ring: double, scales: '#5e3e28' }
