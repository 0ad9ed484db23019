id: amanita-ceciliae
edition: full
sciName: Amanita ceciliae
authority: "(Berk. & Broome) Bas"
family: Amanitaceae
order: Agaricales
synonyms: [Agaricus ceciliae, Amanita inaurata]
commonNames:
  en: [Snakeskin Grisette]
  fr: [Amanite impériale, Amanite ceinturée]
  it: []
  de: [Riesen-Scheidenstreifling, Doppeltbescheideter Wulstling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 553
fruitingMonths: [6,7,8,9,10]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Edible only thoroughly cooked, and not advised by every source. Its warty brown cap invites confusion with the panthercap."
  fr: "Comestible seulement bien cuite, et déconseillée par certaines sources. Son chapeau brun à plaques expose à la confusion avec l’amanite panthère."
description:
  en: "A tall, robust grisette with a honey-brown to olive-brown cap of 8 to 15 cm, grooved at the edge and laden with thick grey patches. The gills are whitish. The ringless stem has a grey snakeskin pattern, and its crumbly volva leaves two or three slanting grey belts instead of a sac. It is uncommon, preferring clay or chalky soil under oak, hornbeam and beech."
  fr: "Grande amanite robuste, à chapeau de 8 à 15 cm, brun miel à brun olivâtre, cannelé à la marge et chargé d’épaisses plaques grises. Lames blanchâtres. Le pied, sans anneau, est chiné de gris ; la volve, friable, y laisse deux ou trois bourrelets gris et obliques au lieu d’un sac. Peu commune, elle préfère les sols argileux ou calcaires, sous chênes, charmes et hêtres."
summary:
  en: ["Thick grey patches on a grooved cap", "Ringless snakeskin stem", "Grey belts at the base"]
  fr: ["Plaques grises sur un chapeau cannelé", "Pied chiné sans anneau", "Bourrelets gris à la base"]
lookAlikes:
  - id: amanita-pantherina
    isExpertOnly: true
    distinguishingFeature:
      en: "Pure white warts and a white stem with a rimmed bulb."
      fr: "Des flocons blanc pur et un pied blanc à bulbe marginé."
    reverseFeature:
      en: "Grey patches and a grey-patterned stem with no true bulb."
      fr: "Des plaques grises et un pied chiné de gris, sans vrai bulbe."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, dark-brown, olive, gray, yellow]
  host-tree: [oak, beech, chestnut, hornbeam, birch, spruce, other-broadleaf]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [warty, viscid, dry]
  cap-diameter: [6-to-12, over-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [gray, white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [rimmed-bulb, none]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [striate]
  stipe-width: [over-10]
  stipe-surface: [banded, scaly]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 11, colors: ['#73592f', '#a48a50'], patches: '#8c8880', features: [grooved] }
  hymenophore: { color: '#f0ece0', attachment: free, spacing: crowded }
  stipe: { height: 16, width: 2, colors: ['#e4dfd2'], volva: warts, volvaColor: '#8c8880', bands: '#a39c90' }
