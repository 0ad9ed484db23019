id: cortinarius-gentilis
edition: full
sciName: Cortinarius gentilis
authority: "(Fr.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Cortinarius punctatus]
commonNames:
  en: [Conifer webcap]
  fr: [Cortinaire parent]
  it: []
  de: [Goldgelber Raukopf]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 82
fruitingMonths: [7, 8, 9, 10]
edibility: toxic
edibilityNote:
  en: "Listed as poisonous and long suspected of causing delayed kidney damage, like the deadly webcaps that it resembles."
  fr: "Classé toxique et longtemps soupçonné d’atteintes rénales tardives, comme les cortinaires mortels auxquels il ressemble."
description:
  en: "This slender webcap has a pointed cap of 2 to 5 cm, orange-brown when wet and drying to yellow. Its thick cinnamon gills are very widely spaced. The long, often rooting stem is the colour of the cap and girdled with bright yellow veil. Smelling of raw potato, it forms troops in the moss of acid spruce and pine forests."
  fr: "Cortinaire élancé à chapeau pointu de 2 à 5 cm, brun orangé par temps humide, jaune en séchant. Les lames cannelle sont épaisses et très espacées. Le long pied concolore, souvent un peu radicant, est ceinturé de voile jaune vif. Il sent la pomme de terre crue et vient en troupes dans la mousse des pessières et pinèdes acides."
summary:
  en: ["Small pointed cap that dries yellow", "Very widely spaced gills", "Yellow belts on a slender stem"]
  fr: ["Petit chapeau pointu, jaunissant au sec", "Lames très espacées", "Pied grêle ceinturé de jaune"]
lookAlikes:
  - id: cantharellus-tubaeformis
    distinguishingFeature:
      en: "A pierced cap with greyish ridges down the stem."
      fr: "Un chapeau percé et des plis grisâtres décurrents."
    reverseFeature:
      en: "A pointed cap, true gills and yellow belts."
      fr: "Un chapeau pointu, de vraies lames et des ceintures jaunes."
  - id: cortinarius-saniosus
    distinguishingFeature:
      en: "Closer gills, in damp places with broadleaved trees."
      fr: "Des lames moins espacées, en lieux humides sous feuillus."
    reverseFeature:
      en: "Very widely spaced gills, with conifers."
      fr: "Des lames très espacées, sous conifères."
  - id: phylloporus-pelletieri
    distinguishingFeature:
      en: "Golden gills joined by cross-veins, and no veil."
      fr: "Des lames jaune d’or anastomosées, sans voile."
    reverseFeature:
      en: "Cinnamon gills and yellow belts on a long stem."
      fr: "Des lames cannelle et un long pied ceinturé de jaune."
    isExpertOnly: true
  - id: cantharellus-cibarius
    distinguishingFeature:
      en: "A fleshy build, and blunt, forked yellow ridges running down the stem."
      fr: "Un port charnu et des plis jaunes, obtus et fourchus, décurrents."
    reverseFeature:
      en: "A slender, yellow-belted stem and true, widely spaced cinnamon gills."
      fr: "Un pied grêle, guirlandé de jaune, et de vraies lames cannelle, espacées."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [orange, light-brown, yellow, dark-brown]
  host-tree: [spruce, pine]
  flesh-color: [brown, yellow]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-color: [brown, orange, yellow]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid, hollow]
  gill-color: [brown, orange, yellow]
  gill-spacing: [distant]
  cap-shape: [umbonate, bell, convex]
  stipe-width: [3-to-10]
  stipe-surface: [banded, smooth]
  smell: [radish, mild]
morphology:
  form: gilled
  cap: { shape: papillate, diameter: 3.5, colors: ['#a0602a', '#b87830', '#cc9840'], features: [hygrophanous] }
  hymenophore: { color: '#a4642c', attachment: adnate, spacing: distant }
  stipe: { height: 8, width: 0.5, colors: ['#b87c38', '#96582a'], bands: '#e0c040', ring: cortina }
  flesh: { color: '#b8843e' }
