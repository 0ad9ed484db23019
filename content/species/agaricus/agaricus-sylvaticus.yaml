id: agaricus-sylvaticus
edition: full
sciName: Agaricus sylvaticus
authority: "Schaeff."
family: Agaricaceae
order: Agaricales
synonyms: [Psalliota sylvatica, Agaricus haemorrhoidarius, Agaricus silvaticus, Psalliota haemorrhoidaria, Psalliota sanguinaria]
commonNames:
  en: [Blushing Wood Mushroom]
  fr: [Agaric des forêts, Psalliote des forêts]
  it: []
  de: [Wald-Champignon, Kleiner Waldchampignon, Kleinsporiger Blut-Egerling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 1108
fruitingMonths: [7,8,9,10,11]
edibility: edible
edibilityNote:
  en: "Edible cooked; the reddening is normal. Reject any scaly mushroom that turns yellow or smells of ink."
  fr: "Comestible cuit ; le rougissement est normal. Rejetez tout agaric squameux qui jaunit ou sent l’encre."
description:
  en: "Fine, flattened, reddish-brown scales cover the cap, which is 5 to 10 cm across. The gills go from greyish pink to dark brown. The fairly slim, whitish stem has a hanging ring and a slightly bulbous base. When scratched or cut, fresh flesh quickly turns red, then brown; the smell is mild. It is typical of spruce litter, in troops from late summer."
  fr: "Chapeau de 5 à 10 cm, couvert de fines squames apprimées brun-roux. Lames gris rosé, puis brun foncé. Le pied, assez grêle et blanchâtre, porte un anneau pendant et se renfle un peu à la base. Grattée ou coupée, la chair fraîche rougit vite, puis brunit ; l’odeur est faible. Espèce typique de la litière d’épicéas, en troupes dès la fin de l’été."
summary:
  en: ["Brown, fibrous scales", "Flesh quickly turning red", "In conifer litter"]
  fr: ["Squames fibrilleuses brunes", "Chair vite rougissante", "Dans la litière de conifères"]
lookAlikes:
  - id: agaricus-impudicus
    distinguishingFeature:
      en: "Flesh that barely changes, and a rubbery smell."
      fr: "Une chair presque immuable et une odeur de caoutchouc."
    reverseFeature:
      en: "Flesh that quickly reddens, and a mild smell."
      fr: "Une chair vite rougissante et une odeur faible."
  - id: agaricus-langei
    distinguishingFeature:
      en: "A stouter stem with no bulb, and larger spores."
      fr: "Un pied plus épais, sans bulbe, et des spores plus grandes."
    reverseFeature:
      en: "A slimmer, slightly bulbous stem."
      fr: "Un pied plus grêle, un peu bulbeux."
  - id: agaricus-bresadolanus
    isExpertOnly: true
    distinguishingFeature:
      en: "A swollen, slightly yellowing base with a root-like cord, and a thin ring; its flesh too can redden a little."
      fr: "Une base renflée, un peu jaunissante, à cordon mycélien, et un anneau mince ; sa chair aussi peut rougir un peu."
    reverseFeature:
      en: "Reddish-brown scales and flesh that quickly turns red, in conifer litter."
      fr: "Des squames brun-roux et une chair vite rougissante, dans la litière de conifères."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, dark-brown]
  host-tree: [spruce, pine, larch, beech, oak]
  flesh-color-change: [pink-red]
  flesh-color: [white, orange-red]
  cap-surface: [scaly, fibrous]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [present]
  stipe-color: [white, gray, brown]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [pink, gray, brown, black]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, bell, umbonate]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth, scaly]
  smell: [mild]
  spore-print: [black, brown]
  ring-type: [skirt, narrow, sliding]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7.5, colors: ['#b89470', '#dcc8ac'], disc: '#70482e', scales: '#8a5c3a' }
  hymenophore: { color: '#8e6a60', youngColor: '#d8bcb4', attachment: free, spacing: crowded }
  stipe: { height: 9, width: 1.2, colors: ['#e8e0d2'], shape: club, ring: skirt }
  flesh: { change: '#cc5440' }
