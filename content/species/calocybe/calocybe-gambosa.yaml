id: calocybe-gambosa
edition: full
sciName: Calocybe gambosa
authority: "(Fr.) Donk"
family: Lyophyllaceae
order: Agaricales
synonyms: [Tricholoma gambosum, Calocybe georgii, Gyrophila georgii, Tricholoma georgii]
commonNames:
  en: [St George’s Mushroom]
  fr: [Tricholome de la Saint-Georges, Mousseron de la Saint-Georges]
  it: [Prugnolo]
  de: [Mairitterling, Georgsritterling, Maipilz]
  es: [Perrechico, Seta de San Jorge]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 664
fruitingMonths: [4, 5, 6]
edibility: edible
edibilityNote:
  en: "A prized spring mushroom, eaten cooked. Check each one, as the deadly fibrecap appears in the same places and season."
  fr: "Comestible printanier recherché, à cuire. Vérifiez chaque exemplaire : l’inocybe de Patouillard, mortel, pousse aux mêmes lieux et à la même saison."
description:
  en: "Thick-fleshed and compact, the matt, cream to pale buff cap measures 5 to 12 cm and keeps an inrolled edge for a long time. The narrow, notched gills are very crowded and stay whitish. The stocky stem has neither ring nor sac. It smells powerfully of wet flour and forms rings in pastures, hedges and wood edges from April to June."
  fr: "Épais et compact, le chapeau mat, crème à chamois pâle, mesure 5 à 12 cm et garde longtemps sa marge enroulée. Les lames étroites, échancrées, très serrées, restent blanchâtres. Le pied trapu n’a ni anneau ni volve. Il exhale une puissante odeur de farine mouillée et forme des ronds dans les prés, les haies et les lisières, d’avril à juin."
summary:
  en: ["Fleshy cream cap, in spring", "Very crowded whitish gills", "Powerful floury smell"]
  fr: ["Chapeau crème charnu, au printemps", "Lames blanchâtres très serrées", "Puissante odeur de farine"]
lookAlikes:
  - id: clitocybe-rivulosa
    distinguishingFeature:
      en: "A small, thin, frosted cap, gills running slightly down a slim stem, mostly in autumn."
      fr: "Un petit chapeau mince et givré, des lames un peu décurrentes sur un pied grêle, surtout en automne."
    reverseFeature:
      en: "A thick cap, a stocky stem, notched gills and a powerful floury smell."
      fr: "Un chapeau épais, un pied trapu, des lames échancrées et une puissante odeur de farine."
  - id: clitocybe-nebularis
    distinguishingFeature:
      en: "A grey cap, gills running slightly down and a heavy smell, in autumn."
      fr: "Un chapeau gris, des lames un peu décurrentes et une odeur forte, en automne."
    reverseFeature:
      en: "A cream cap, notched gills and a floury smell, in spring."
      fr: "Un chapeau crème, des lames échancrées et une odeur de farine, au printemps."
    isExpertOnly: true
  - id: tricholoma-filamentosum
    distinguishingFeature:
      en: "A grey, fibrous to scaly cap, in autumn woods."
      fr: "Un chapeau gris, fibrilleux à écailleux, en forêt à l’automne."
    reverseFeature:
      en: "A smooth cream cap, in spring."
      fr: "Un chapeau crème et lisse, au printemps."
    isExpertOnly: true
  - id: tricholoma-josserandii
    distinguishingFeature:
      en: "A velvety grey cap and a rancid smell, in autumn."
      fr: "Un chapeau gris velouté et une odeur rance, en automne."
    reverseFeature:
      en: "A cream cap and very crowded gills, in spring."
      fr: "Un chapeau crème et des lames très serrées, au printemps."
    isExpertOnly: true
  - id: tricholoma-pardinum
    distinguishingFeature:
      en: "Grey scales on the cap and broad gills, in late summer and autumn."
      fr: "Un chapeau à écailles grises et des lames larges, en fin d’été et en automne."
    reverseFeature:
      en: "A smooth cap and narrow, very crowded gills, in spring."
      fr: "Un chapeau lisse et des lames étroites très serrées, au printemps."
    isExpertOnly: true
  - id: clitocybe-phyllophila
    distinguishingFeature:
      en: "A thin, frosted cap and gills running slightly down, in autumn litter."
      fr: "Un chapeau mince et givré, des lames un peu décurrentes, dans la litière en automne."
    reverseFeature:
      en: "A thick, compact cap and notched gills, in spring."
      fr: "Un chapeau épais et compact, des lames échancrées, au printemps."
    isExpertOnly: true
  - id: tricholoma-pessundatum
    isExpertOnly: true
    distinguishingFeature:
      en: "A slimy red-brown cap and rust-stained gills, in autumn."
      fr: "Un chapeau brun-roux visqueux et des lames tachées de rouille, en automne."
    reverseFeature:
      en: "A dry cream cap and very crowded, unstained gills, in spring."
      fr: "Un chapeau crème et sec, des lames très serrées, non tachées, au printemps."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [white, yellow, light-brown]
  host-tree: [grassland, other-broadleaf, oak, beech, chestnut, hornbeam, spruce]
  flesh-color: [white]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-color: [white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-color: [white]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mealy]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8.5, colors: ['#dccca4', '#e8dec4', '#eee8d6'], features: [inrolled] }
  hymenophore: { color: '#eee8d4', attachment: notched, spacing: crowded }
  stipe: { height: 5, width: 2.2, colors: ['#eee8d8', '#e6dcc4'], shape: club }
