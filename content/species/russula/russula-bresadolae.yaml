id: russula-bresadolae
edition: full
sciName: Russula bresadolae
authority: "Schulzer"
family: Russulaceae
order: Russulales
synonyms: [Russula atropurpurea, Russula depallescens, Russula krombholzii, Russula undulata]
commonNames:
  en: [Purple Brittlegill]
  fr: [Russule pourpre et noire]
  it: []
  de: [Purpurschwarzer Täubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, wikipedia-mycomorphbox]
franceRecordCount: 2272
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "One list rates it edible cooked, which is not enough; it is somewhat acrid and resembles irritant species."
  fr: "Une seule liste la dit comestible cuite, ce qui ne suffit pas ; un peu âcre, elle ressemble à des espèces irritantes."
description:
  en: >-
    Long known as Russula atropurpurea, this common species has a firm, glossy cap 5 to 11 cm wide, purple-red around an almost black centre and sometimes blotched with ochre. The whitish gills get rusty spots. Its short white stem greys a little when old and wet. The flesh smells of apples. It grows mostly with oak, also beech and pine.
  fr: >-
    Longtemps nommée Russula atropurpurea, cette espèce commune a un chapeau ferme et luisant de 5 à 11 cm, rouge pourpre autour d’un centre presque noir, parfois taché d’ocre. Les lames blanchâtres se piquent de rouille. Le pied court et blanc grisonne un peu avec l’âge et l’humidité. La chair sent la pomme. Elle vient surtout sous chênes, aussi sous hêtres et pins.
summary:
  en: ["Purple-red cap with a black centre", "Whitish gills", "Short white stem, greying slightly"]
  fr: ["Chapeau pourpre à centre noir", "Lames blanchâtres", "Pied blanc court, un peu grisonnant"]
lookAlikes:
  - id: russula-fragilis
    distinguishingFeature:
      en: "A small, frail cap with a lined edge, and toothed gills."
      fr: "Un petit chapeau frêle à marge striée et des lames denticulées."
    reverseFeature:
      en: "A firm, fleshy cap with a smooth edge."
      fr: "Un chapeau ferme et charnu, à marge unie."
  - id: russula-xerampelina
    distinguishingFeature:
      en: "A red stem, ochre gills and a shellfish smell."
      fr: "Un pied rouge, des lames ocre et une odeur de crustacés."
    reverseFeature:
      en: "A white stem and whitish gills."
      fr: "Un pied blanc et des lames blanchâtres."
traits:
  hymenophore: [gills]
  cap-color: [purple, red, black]
  host-tree: [oak, beech, pine, birch, chestnut]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, gray]
  stipe-width: [over-10]
  gill-color: [white]
  spore-print: [white]
  smell: [fruity, mild]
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
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 8, colors: ['#28141c', '#6c1c30', '#943044'], features: [viscid] }
  hymenophore: { color: '#eee8d4', attachment: adnate, hasEqualGills: true, spacing: crowded }
  stipe: { height: 5, width: 2, colors: ['#f0ece0', '#dcd8cc'] }
