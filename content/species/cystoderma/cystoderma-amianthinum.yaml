id: cystoderma-amianthinum
edition: full
sciName: Cystoderma amianthinum
authority: "(Scop.) Fayod"
family: Agaricaceae
order: Agaricales
synonyms: [Lepiota amianthina]
commonNames:
  en: ["Earthy Powdercap"]
  fr: [Cystoderme furfuracé, Cystoderme roussi]
  it: []
  de: [Amiant-Körnchenschirmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 2192
fruitingMonths: [8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Of no culinary value, and close in size and shape to deadly small dapperlings."
  fr: "Sans intérêt culinaire, et proche par la taille et l’allure de petites lépiotes mortelles."
description:
  en: "A small ochre-yellow mushroom whose cap, 2 to 5 cm across, is coated in fine granules, often radially wrinkled and fringed at the edge. The whitish gills are attached to the stem. A granular stocking of the cap colour climbs the stem and ends in a ragged ring zone. The smell is earthy. It is common in moss on acid soil, in conifer woods, heaths and old grassland."
  fr: "Petit champignon jaune ocre, à chapeau de 2 à 5 cm finement granuleux, souvent ridé radialement et frangé à la marge. Lames blanchâtres, adnées. Une armille granuleuse, concolore au chapeau, gaine le pied et se termine en une zone annulaire floconneuse. Odeur terreuse. Commun dans la mousse sur sol acide, dans les bois de conifères, les landes et les vieilles pelouses."
summary:
  en: ["Granular ochre cap with a fringe", "Granular stocking on the stem", "Attached whitish gills"]
  fr: ["Chapeau ocre granuleux et frangé", "Armille granuleuse", "Lames blanchâtres adnées"]
lookAlikes:
  - id: lepiota-castanea
    distinguishingFeature:
      en: "Chestnut scales and free gills."
      fr: "Des squames châtain et des lames libres."
    reverseFeature:
      en: "A powdery ochre-yellow cap, attached gills and a ragged ring zone."
      fr: "Un chapeau granuleux jaune ocre, des lames adnées, une zone annulaire floconneuse."
  - id: cystoderma-carcharias
    distinguishingFeature:
      en: "A pinkish-grey cap and a firm, flaring ring."
      fr: "Un chapeau gris rosé et un anneau membraneux évasé."
    reverseFeature:
      en: "A powdery ochre-yellow cap, attached gills and a ragged ring zone."
      fr: "Un chapeau granuleux jaune ocre, des lames adnées, une zone annulaire floconneuse."
  - id: cystodermella-cinnabarina
    distinguishingFeature:
      en: "A fleshier, brick-red cap."
      fr: "Un chapeau plus charnu, rouge brique."
    reverseFeature:
      en: "A powdery ochre-yellow cap, attached gills and a ragged ring zone."
      fr: "Un chapeau granuleux jaune ocre, des lames adnées, une zone annulaire floconneuse."
traits:
  hymenophore: [gills]
  cap-color: [yellow, orange, light-brown]
  host-tree: [spruce, pine, larch, birch, grassland, beech, oak]
  flesh-color-change: [none]
  flesh-color: [yellow, white]
  cap-surface: [dry, scaly]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [present, absent, cobweb]
  stipe-color: [yellow, orange, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, yellow]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [scaly]
  smell: [foul, mild]
  spore-print: [white]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3.3, colors: ['#c48e38', '#dfb860'], features: [granular, wrinkled, fringed] }
  hymenophore: { color: '#f1ead0', attachment: adnate, spacing: crowded }
  stipe: { height: 5.5, width: 0.45, colors: ['#e8d8a8', '#c8964a'], ring: zone, ringColor: '#cc9c48', scales: '#bc8638' }
  flesh: { color: '#ecdca4' }
