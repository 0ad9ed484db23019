id: leucocybe-connata
edition: full
sciName: Leucocybe connata
authority: "(Schumach.) Vizzini, P. Alvarado, G. Moreno & Consiglio"
family: Incertae sedis
order: Agaricales
synonyms: [Clitocybe connata, Lyophyllum connatum, Tricholoma connatum]
commonNames:
  en: [White Domecap]
  fr: [Lyophylle conné]
  it: []
  de: [Weißer Rasling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 350
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Formerly eaten, and still rated with reservations by some lists, it contains connatin and lyophyllin, suspected mutagens. It also resembles white funnels that contain muscarine. Do not eat."
  fr: "Autrefois consommé et encore admis avec réserve par certaines listes, il contient connatine et lyophylline, soupçonnées d’être mutagènes. Il ressemble en outre aux clitocybes blancs à muscarine. Ne pas consommer."
description:
  en: "Chalk-white tufts burst from the disturbed ground of forest tracks, ditches and verges. The matt caps, 3 to 10 cm wide, become wavy and look greyish when soaked. Crowded white to cream gills run slightly down the stems, which are joined at the base. The white flesh has a distinctive sweetish, flowery smell. It fruits from late summer to autumn."
  fr: "Ses touffes d’un blanc de craie jaillissent du sol remué des pistes forestières, des fossés et des talus. Les chapeaux mats, de 3 à 10 cm, ondulent et grisonnent une fois imbus. Les lames serrées, blanches à crème, sont un peu décurrentes sur des pieds soudés à la base. Chair blanche, à odeur douceâtre de corydale. De la fin de l’été à l’automne."
summary:
  en: ["Chalk-white tufts", "Crowded pale gills", "Along tracks and verges"]
  fr: ["Touffes d’un blanc de craie", "Lames pâles serrées", "Le long des chemins et talus"]
lookAlikes:
  - id: clitocybe-phyllophila
    distinguishingFeature:
      en: "A frosted cap and cream to pinkish gills, in rings or small clumps in leaf litter."
      fr: "Un chapeau givré et des lames crème à rosâtres, en cercles ou petits bouquets dans la litière."
    reverseFeature:
      en: "Dense chalk-white tufts on disturbed ground."
      fr: "Des touffes denses blanc de craie, sur sol remué."
  - id: lyophyllum-decastes
    distinguishingFeature:
      en: "Brown or grey-brown caps."
      fr: "Des chapeaux bruns ou gris-brun."
    reverseFeature:
      en: "Chalk-white caps and a sweetish smell."
      fr: "Des chapeaux blanc de craie et une odeur douceâtre."
  - id: clitopilus-prunulus
    distinguishingFeature:
      en: "Pink gills and a smell of dough, not in tufts."
      fr: "Des lames roses et une odeur de pâte, sans touffes."
    reverseFeature:
      en: "Tufted stems and gills that stay pale."
      fr: "Des pieds en touffe et des lames restant pâles."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-attachment: [attached, decurrent]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [white, gray]
  host-tree: [oak, beech, chestnut, hornbeam, spruce, pine, alder, birch, other-broadleaf, grassland]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  gill-color: [white]
  gill-spacing: [crowded]
  cap-shape: [convex, funnel]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [fruity, mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 6, colors: ['#e8e6de', '#f2f0e8'], features: [wavy] }
  hymenophore: { color: '#eeead8', attachment: subdecurrent, spacing: crowded }
  stipe: { height: 7, width: 1.1, colors: ['#f0eee4', '#e8e4d4'] }
