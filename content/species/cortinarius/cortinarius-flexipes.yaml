id: cortinarius-flexipes
edition: full
sciName: Cortinarius flexipes
authority: "(Pers.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Cortinarius paleifer, Cortinarius paleiferus]
commonNames:
  en: [Pelargonium Webcap]
  fr: [Cortinaire à odeur de géranium]
  it: []
  de: [Pelargonium-Gürtelfuß, Violettlicher Gürtelfuß]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 554
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Listed as inedible: a small, strongly scented webcap among many doubtful ones."
  fr: "Classé non comestible : petit cortinaire très odorant, parmi bien d’autres suspects."
description:
  en: "Crushed pelargonium leaves are just what this small webcap smells of. Its pointed, dark brown cap, 1 to 4 cm wide, is sprinkled with tiny white scales and dries paler. The dark gills may be tinged violet, like the top of the wavy stem, which bears several woolly white belts. It troops in wet moss under spruce and birch in autumn."
  fr: "Ce petit cortinaire sent exactement la feuille de pélargonium froissée. Son chapeau pointu, brun sombre, de 1 à 4 cm, est parsemé de fines mèches blanches et pâlit au sec. Les lames foncées sont parfois violacées, comme le sommet du pied flexueux, orné de plusieurs bracelets blancs laineux. En troupes dans la mousse humide, sous épicéas et bouleaux, en automne."
summary:
  en: ["Smell of pelargonium leaves", "Pointed cap with tiny white scales", "White belts on a thin stem"]
  fr: ["Odeur de pélargonium", "Chapeau pointu à fines mèches blanches", "Pied mince à bracelets blancs"]
lookAlikes:
  - id: cortinarius-hemitrichus
    distinguishingFeature:
      en: "Paler gills and no pelargonium smell."
      fr: "Des lames plus pâles, sans odeur de pélargonium."
    reverseFeature:
      en: "Dark gills and a pelargonium smell."
      fr: "Des lames sombres et une odeur de pélargonium."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent, present]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [dark-brown, light-brown, gray]
  host-tree: [spruce, pine, birch, beech]
  flesh-color: [brown]
  cap-surface: [scaly, fibrous, hairy]
  cap-diameter: [under-6]
  stipe-color: [brown, purple, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-color: [brown, purple]
  gill-spacing: [crowded, distant]
  cap-shape: [bell, umbonate]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [banded, scaly]
  smell: [spicy]
  ring-type: [narrow]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 2.6, colors: ['#3c2a24', '#5c4434', '#7c644c'], scales: '#dcd4c8', features: [hygrophanous] }
  hymenophore: { color: '#6c4838', attachment: adnate, youngColor: '#6c5468' }
  stipe: { height: 6.5, width: 0.4, colors: ['#8c7884', '#745844'], bands: '#e8e2d8', ring: cortina }
  flesh: { color: '#7c604c' }
