id: inocybe-geophylla
edition: full
sciName: Inocybe geophylla
authority: "(Bull.) P. Kumm."
family: Inocybaceae
order: Agaricales
synonyms: [Inocybe xantholeuca]
commonNames:
  en: [White Fibrecap]
  fr: [Inocybe à lames couleur de terre, Inocybe terreux]
  it: []
  de: [Seidiger Rißpilz]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 3890
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Rich in muscarine: sweating, drooling, vomiting and a slow pulse follow within 15 minutes to 2 hours."
  fr: "Riche en muscarine : sueurs, salivation, vomissements et pouls ralenti surviennent en 15 minutes à 2 heures."
description:
  en: >-
    A small, very common fibrecap with a silky cap of 1 to 4 cm, conical and then flat with a neat boss. It is white, or lilac with an ochre centre in a frequent form. The gills turn from cream to clay brown. The slender stem has a fleeting cobweb veil, and the smell is spermatic, sometimes earthy or mealy. It lines woodland paths under all kinds of trees in summer and autumn.
  fr: >-
    Petit inocybe très commun, à chapeau soyeux de 1 à 4 cm, conique puis étalé et nettement mamelonné. Il est blanc, ou lilas à centre ocre dans une forme fréquente. Lames crème puis couleur de terre. Pied grêle à cortine fugace ; odeur spermatique, parfois terreuse ou farineuse. Le long des chemins forestiers, sous feuillus comme sous conifères, en été et en automne.
summary:
  en: ["Silky white or lilac cap with a boss", "Clay-brown gills", "Small, along woodland paths"]
  fr: ["Chapeau soyeux mamelonné, blanc ou lilas", "Lames couleur de terre", "Petit, au bord des chemins"]
lookAlikes:
  - id: cuphophyllus-virgineus
    distinguishingFeature:
      en: "Thick, spaced white gills running down the stem."
      fr: "Des lames blanches épaisses, espacées et décurrentes."
    reverseFeature:
      en: "A silky cap and crowded gills that do not run down the stem, whitish at first and then clay brown."
      fr: "Un chapeau soyeux et des lames serrées, non décurrentes, d’abord blanchâtres puis argile."
  - id: laccaria-amethystina
    distinguishingFeature:
      en: "Thick, spaced violet gills and white spores."
      fr: "Des lames violettes épaisses, espacées, et une sporée blanche."
    reverseFeature:
      en: "Clay-brown gills and a silky boss, even in the lilac form."
      fr: "Des lames argile et un mamelon soyeux, même chez la forme lilas."
  - id: tricholoma-scalpturatum
    distinguishingFeature:
      en: "A finely scaly cap, white gills that yellow, and white spores."
      fr: "Un chapeau méchuleux, des lames blanches jaunissantes et une sporée blanche."
    reverseFeature:
      en: "A silky cap, whitish gills turning clay brown, and brown spores; its spermatic smell can seem mealy."
      fr: "Un chapeau soyeux, des lames blanchâtres puis argile, une sporée brune ; son odeur spermatique peut sembler farineuse."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [white, purple, yellow, light-brown]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, spruce, pine, larch]
  flesh-color: [white, purple]
  cap-surface: [fibrous, dry, viscid]
  cap-diameter: [under-6]
  stipe-ring: [absent, cobweb]
  stipe-color: [white, purple]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, white, gray, yellow]
  gill-attachment: [attached, free]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, bell, convex]
  cap-margin: [plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [foul, mild, mealy]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: papillate, diameter: 2.8, colors: ['#e2d6b6', '#eeeadd'], fibrils: '#dcd6c6' }
  hymenophore: { color: '#b3a082', attachment: notched, spacing: crowded }
  stipe: { height: 4.5, width: 0.4, colors: ['#efebe0'] }
